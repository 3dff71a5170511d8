package processtest

import (
	"bytes"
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

// Installation is the environment that the processes of one test share.
type Installation struct {
	Environment map[string]string
	DB          *gorm.DB
	Queue       *jobstest.Queue
	SMTP        *mailtest.Server
	APIKey      string

	t testing.TB
}

// NewInstallation returns a migrated installation with an API key.
func NewInstallation(t testing.TB) *Installation {
	i := NewInstallationOnDatabase(t, databasetest.CreateMigrated(t))
	i.APIKey = strings.TrimSpace(i.RequireSuccess("api-key", "create", "--name", "terminal"))
	return i
}

// NewInstallationOnDatabase returns an installation without an API key.
func NewInstallationOnDatabase(t testing.TB, databaseURL string) *Installation {
	i := &Installation{t: t, DB: databasetest.OpenURL(t, databaseURL), SMTP: mailtest.StartServer(t)}
	i.Queue = jobstest.OpenQueue(t, i.DB)
	i.Environment = map[string]string{
		"DATABASE_URL":    databaseURL,
		"REDIS_URL":       i.Queue.RedisURL,
		"JWT_SECRET":      strings.Repeat("s", 32),
		"LISTEN_ADDRESS":  "127.0.0.1:0",
		"MEDIA_DIRECTORY": filepath.Join(t.TempDir(), "media"),
		"SMTP_URL":        "smtp://" + i.SMTP.Address,
		"MAIL_FROM":       "Sheaf <sheaf@example.com>",
	}
	return i
}

// NewCommand returns a sheaf-server command that has not been started.
func (i *Installation) NewCommand(args ...string) *exec.Cmd {
	command := exec.CommandContext(i.t.Context(), GetBinaryPath("sheaf-server"), args...)
	command.Dir = i.t.TempDir()
	command.Env = i.FormatEnvironment()
	return command
}

// FormatEnvironment returns the NAME=value entries, with the binary on PATH.
func (i *Installation) FormatEnvironment() []string {
	entries := []string{"PATH=" + binaryDirectory + string(os.PathListSeparator) + os.Getenv("PATH")}
	for name, value := range i.Environment {
		entries = append(entries, name+"="+value)
	}
	return entries
}

// RunCommand runs sheaf-server to completion.
func (i *Installation) RunCommand(args ...string) (stdout, stderr string, err error) {
	var stderrBuffer bytes.Buffer
	command := i.NewCommand(args...)
	command.Stderr = &stderrBuffer
	output, err := command.Output()
	return string(output), stderrBuffer.String(), err
}

// RequireSuccess returns the command's standard output.
func (i *Installation) RequireSuccess(args ...string) string {
	i.t.Helper()
	stdout, stderr, err := i.RunCommand(args...)
	require.NoError(i.t, err, stderr)
	return stdout
}

// RequireFailure returns the command's standard error.
func (i *Installation) RequireFailure(args ...string) string {
	i.t.Helper()
	stdout, stderr, err := i.RunCommand(args...)
	require.EqualError(i.t, err, "exit status 1")
	require.Empty(i.t, stdout)
	return stderr
}

// ServerProcess is a running serve command with its clients.
type ServerProcess struct {
	*apitest.Server
	Command *exec.Cmd
}

// StartServer starts a serve process that is killed when the test ends.
func (i *Installation) StartServer() ServerProcess {
	i.t.Helper()
	logs := logtest.NewBuffer(i.t)
	command := i.NewCommand("serve")
	command.Stderr = logs
	require.NoError(i.t, command.Start())
	i.t.Cleanup(func() { _ = command.Wait() })

	address := logs.WaitForMatch(`"msg":"listening","address":"([^"]+)"`)[1]
	server := apitest.ConnectToProcess(i.t, "http://"+address, i.APIKey)
	server.Logs = logs
	return ServerProcess{Server: server, Command: command}
}
