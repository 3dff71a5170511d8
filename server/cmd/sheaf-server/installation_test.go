package main

import (
	"bytes"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"sheaf/server/internal/database/databasetest"
	"sheaf/server/internal/httpapi/apitest"
	"sheaf/server/internal/jobs/jobstest"
	"sheaf/server/internal/logtest"
	"sheaf/server/internal/mail/mailtest"
)

// binaryPath is the built command, which every test runs outside the checkout.
var binaryPath string

func TestMain(m *testing.M) {
	directory, err := os.MkdirTemp("", "sheaf-server-test")
	if err != nil {
		panic(err)
	}
	defer os.RemoveAll(directory)
	binaryPath = filepath.Join(directory, "sheaf-server")
	if output, err := exec.Command("go", "build", "-o", binaryPath, ".").CombinedOutput(); err != nil {
		panic(fmt.Sprintf("go build: %v\n%s", err, output))
	}
	m.Run()
}

// installation is the environment that the processes of one test share.
type installation struct {
	t           *testing.T
	environment map[string]string
	db          *gorm.DB
	queue       *jobstest.Queue
	smtp        *mailtest.Server
	apiKey      string
}

// newInstallation returns a migrated installation with an API key.
func newInstallation(t *testing.T) *installation {
	i := newInstallationOnDatabase(t, databasetest.CreateMigrated(t))
	i.apiKey = strings.TrimSpace(i.requireSuccess("api-key", "create", "--name", "terminal"))
	return i
}

func newInstallationOnDatabase(t *testing.T, databaseURL string) *installation {
	i := &installation{t: t, db: databasetest.OpenURL(t, databaseURL), smtp: mailtest.StartServer(t)}
	i.queue = jobstest.OpenQueue(t, i.db)
	i.environment = map[string]string{
		"DATABASE_URL":    databaseURL,
		"REDIS_URL":       i.queue.RedisURL,
		"JWT_SECRET":      strings.Repeat("s", 32),
		"LISTEN_ADDRESS":  "127.0.0.1:0",
		"MEDIA_DIRECTORY": filepath.Join(t.TempDir(), "media"),
		"SMTP_URL":        "smtp://" + i.smtp.Address,
		"MAIL_FROM":       "Sheaf <sheaf@example.com>",
	}
	return i
}

func (i *installation) newCommand(args ...string) *exec.Cmd {
	command := exec.CommandContext(i.t.Context(), binaryPath, args...)
	command.Dir = i.t.TempDir()
	command.Env = i.formatEnvironment()
	return command
}

// formatEnvironment returns the NAME=value entries, with the binary on PATH.
func (i *installation) formatEnvironment() []string {
	entries := []string{"PATH=" + filepath.Dir(binaryPath) + string(os.PathListSeparator) + os.Getenv("PATH")}
	for name, value := range i.environment {
		entries = append(entries, name+"="+value)
	}
	return entries
}

func (i *installation) runCommand(args ...string) (stdout, stderr string, err error) {
	var stderrBuffer bytes.Buffer
	command := i.newCommand(args...)
	command.Stderr = &stderrBuffer
	output, err := command.Output()
	return string(output), stderrBuffer.String(), err
}

// requireSuccess returns the command's standard output.
func (i *installation) requireSuccess(args ...string) string {
	i.t.Helper()
	stdout, stderr, err := i.runCommand(args...)
	require.NoError(i.t, err, stderr)
	return stdout
}

// requireFailure returns the command's standard error.
func (i *installation) requireFailure(args ...string) string {
	i.t.Helper()
	stdout, stderr, err := i.runCommand(args...)
	require.EqualError(i.t, err, "exit status 1")
	require.Empty(i.t, stdout)
	return stderr
}

type serverProcess struct {
	*apitest.Server
	command *exec.Cmd
}

// startServer starts a serve process that is killed when the test ends.
func (i *installation) startServer() serverProcess {
	i.t.Helper()
	logs := logtest.NewBuffer(i.t)
	command := i.newCommand("serve")
	command.Stderr = logs
	require.NoError(i.t, command.Start())
	i.t.Cleanup(func() { _ = command.Wait() })

	address := logs.WaitForMatch(`"msg":"listening","address":"([^"]+)"`)[1]
	server := apitest.ConnectToProcess(i.t, "http://"+address, i.apiKey)
	server.Logs = logs
	return serverProcess{Server: server, command: command}
}
