package main

import (
	"encoding/csv"
	"encoding/json"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"sheaf/server/internal/httpapi/apitest"
)

const (
	docsDirectory = "../../../docs"
	wheatFlags    = " --commodity WHEAT --unit t --currency EUR"
)

// fixture runs sheafctl against the real router, in a copy of the example directory.
type fixture struct {
	*apitest.Server
	t           testing.TB
	environment map[string]string
	input       string
}

func newFixture(t testing.TB) *fixture {
	server := apitest.NewServer(t)
	directory := t.TempDir()
	require.NoError(t, os.CopyFS(directory, os.DirFS(docsDirectory+"/examples")))
	t.Chdir(directory)
	return &fixture{Server: server, t: t, environment: map[string]string{serverURLVariable: server.URL, apiKeyVariable: server.Provider.Token}}
}

// runCommand splits commandLine at spaces outside of double quotes.
func (f *fixture) runCommand(commandLine string) (exitCode int, output, errorOutput string) {
	f.t.Helper()
	splitter := csv.NewReader(strings.NewReader(commandLine))
	splitter.Comma = ' '
	args, err := splitter.Read()
	require.NoError(f.t, err)

	var outputBuffer, errorBuffer strings.Builder
	application := &application{
		getenv:  func(name string) string { return f.environment[name] },
		input:   strings.NewReader(f.input),
		printer: printer{output: &outputBuffer, errorOutput: &errorBuffer},
	}
	exitCode = application.execute(f.t.Context(), args)
	return exitCode, outputBuffer.String(), errorBuffer.String()
}

// requireSuccess returns the standard output.
func (f *fixture) requireSuccess(commandLine string) string {
	f.t.Helper()
	exitCode, output, errorOutput := f.runCommand(commandLine)
	require.Zero(f.t, exitCode, "%s: %s", commandLine, errorOutput)
	return output
}

// requireFailure returns the error output.
func (f *fixture) requireFailure(commandLine string) string {
	f.t.Helper()
	exitCode, output, errorOutput := f.runCommand(commandLine)
	require.Equal(f.t, 1, exitCode, commandLine)
	require.Empty(f.t, output)
	return errorOutput
}

func (f *fixture) writeFile(name, content string) {
	require.NoError(f.t, os.WriteFile(name, []byte(content), outputFileMode))
}

func (f *fixture) replaceInFile(name, old, replacement string) {
	f.writeFile(name, strings.ReplaceAll(readFile(f.t, name), old, replacement))
}

func readFile(t testing.TB, path string) string {
	content, err := os.ReadFile(path)
	require.NoError(t, err)
	return string(content)
}

func decodeResult[Result any](f *fixture, commandLine string) (result Result) {
	f.t.Helper()
	require.NoError(f.t, json.Unmarshal([]byte(f.requireSuccess(commandLine+" --json")), &result))
	return result
}
