package main

import (
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"sheaf/server/internal/briefing/briefingtest"
	"sheaf/server/internal/database/databasetest"
	"sheaf/server/internal/httpapi/apitest"
	"sheaf/server/internal/market/markettest"
	"sheaf/server/internal/oapi"
	"sheaf/server/internal/processtest"
)

// blockedPublication is a forecast publication that has stored its forecasts and
// waits for a table lock before it records its notification.
type blockedPublication struct {
	batch           oapi.ForecastBatch
	lockTransaction *gorm.DB
	// status receives the response status, or is closed if the connection fails.
	status chan int
}

func startBlockedPublication(t *testing.T, i *processtest.Installation, server processtest.ServerProcess) blockedPublication {
	now := time.Now().UTC()
	forecasts := []oapi.ForecastInput{markettest.NewForecast("WHEAT", now, 210), markettest.NewForecast("CORN", now, 190)}
	publication := blockedPublication{batch: oapi.ForecastBatch{Forecasts: forecasts}, lockTransaction: i.DB.Begin(), status: make(chan int, 1)}
	require.NoError(t, publication.lockTransaction.Exec("LOCK TABLE notifications IN SHARE MODE").Error)

	request := server.Provider.NewRequest(http.MethodPost, "/provider/forecasts", publication.batch)
	go func() {
		defer close(publication.status)
		if response, err := http.DefaultClient.Do(request); err == nil {
			response.Body.Close()
			publication.status <- response.StatusCode
		}
	}()
	require.Eventually(t, func() (isWaiting bool) {
		i.DB.Raw("SELECT true FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'relation'").Scan(&isWaiting)
		return isWaiting
	}, time.Minute, 10*time.Millisecond)
	return publication
}

func countNotifications(client *apitest.Client) int {
	return len(apitest.Decode[oapi.NotificationList](client.Get("/notifications?afterId=0")).Items)
}

func TestKillDuringPublicationStoresNothingAndRepeatSucceeds(t *testing.T) {
	t.Parallel()
	i := processtest.NewInstallation(t)
	killedServer, otherServer := i.StartServer(), i.StartServer()
	client := otherServer.SignInNewUser("WHEAT", "CORN")
	expectedRows := databasetest.DumpRows(t, i.DB)
	publication := startBlockedPublication(t, i, killedServer)

	require.NoError(t, killedServer.Command.Process.Kill())
	require.Zero(t, <-publication.status)
	require.NoError(t, publication.lockTransaction.Rollback().Error)

	assert.Equal(t, expectedRows, databasetest.DumpRows(t, i.DB))
	otherServer.Provider.Post("/provider/forecasts", publication.batch).RequireStatus(http.StatusOK)
	assert.Len(t, listForecasts(client), 2)
	assert.Equal(t, 1, countNotifications(client))
}

func TestShutdownCompletesPublicationInProgress(t *testing.T) {
	t.Parallel()
	i := processtest.NewInstallation(t)
	server := i.StartServer()
	publication := startBlockedPublication(t, i, server)

	require.NoError(t, server.Command.Process.Signal(syscall.SIGTERM))
	server.Logs.WaitForMatch("shutting down")
	require.NoError(t, publication.lockTransaction.Rollback().Error)

	assert.Equal(t, http.StatusOK, <-publication.status)
	assert.NoError(t, server.Command.Wait())
}

func TestSessionsAndJobsSurviveDatabaseOutage(t *testing.T) {
	t.Parallel()
	i := processtest.NewInstallation(t)
	proxy, proxyURL := databasetest.StartProxy(t, i.Environment["DATABASE_URL"])
	i.Environment["DATABASE_URL"] = proxyURL
	server := i.StartServer()
	client := server.SignInNewUser("WHEAT")

	proxy.StartOutage()
	for range maxConnectionCount {
		client.Get("/me").RequireError(http.StatusServiceUnavailable, oapi.ErrorCodeUnavailable)
	}
	server.Logs.WaitForMatch("periodic job failed")
	proxy.EndOutage()

	client.Post("/me/deletion", nil).RequireStatus(http.StatusOK)
	assert.Equal(t, client.User.Email, i.SMTP.ReceiveMessage().To)
}

func TestServerWorksWithoutRedisAndLosesNoMailAcrossRestart(t *testing.T) {
	t.Parallel()
	i := processtest.NewInstallation(t)
	i.Queue.Proxy.StartOutage()
	server := i.StartServer()

	client := server.SignInNewUser("WHEAT")
	server.PublishWheatContent(time.Now().UTC())
	client.Post("/me/deletion", nil).RequireStatus(http.StatusOK)
	assert.Len(t, listForecasts(client), 1)
	assert.Equal(t, 2, countNotifications(client))
	require.NoError(t, server.Command.Process.Signal(syscall.SIGTERM))
	require.NoError(t, server.Command.Wait())

	i.Queue.Proxy.EndOutage()
	i.StartServer()
	assert.Equal(t, client.User.Email, i.SMTP.ReceiveMessage().To)
}

// runDocumentedScript runs the first shell block under heading in docs/deployment.md.
func runDocumentedScript(t *testing.T, i *processtest.Installation, heading, workingDirectory string) {
	document, err := os.ReadFile(filepath.Join("..", "..", "..", "docs", "deployment.md"))
	require.NoError(t, err)
	match := regexp.MustCompile("(?s)\n" + heading + "\n.*?```sh\n(.*?)```").FindSubmatch(document)
	require.NotNil(t, match, "no shell block under %q", heading)

	command := exec.Command("sh", "-ec", string(match[1]))
	command.Dir = workingDirectory
	command.Env = i.FormatEnvironment()
	output, err := command.CombinedOutput()
	require.NoError(t, err, "%s", output)
}

func TestDocumentedBackupAndRestoreBringEverythingBack(t *testing.T) {
	t.Parallel()
	original, restored := processtest.NewInstallation(t), processtest.NewInstallationOnDatabase(t, databasetest.CreateEmpty(t))
	server := original.StartServer()
	client := server.SignInNewUser("WHEAT")
	pdfPath := "/briefings/" + server.PublishWheatContent(time.Now().UTC()).BriefingID.String() + "/pdf"
	server.Provider.Put("/provider"+pdfPath, apitest.File{Content: briefingtest.UploadedPDF}).RequireStatus(http.StatusNoContent)
	client.CreatePersonalData()
	backupDirectory := t.TempDir()

	runDocumentedScript(t, original, "## Backup", backupDirectory)
	runDocumentedScript(t, restored, "## Restore", backupDirectory)

	assert.Equal(t, databasetest.DumpRows(t, original.DB), databasetest.DumpRows(t, restored.DB))
	assert.Equal(t, briefingtest.UploadedPDF, string(restored.StartServer().NewClient(client.Token).Get(pdfPath).Body))
}

func TestNotificationListenerLogsOutageAsJSON(t *testing.T) {
	t.Parallel()
	i := processtest.NewInstallation(t)
	proxy, proxyURL := databasetest.StartProxy(t, i.Environment["DATABASE_URL"])
	i.Environment["DATABASE_URL"] = proxyURL
	server := i.StartServer()
	stream := server.SignInNewUser("WHEAT").OpenStream(http.MethodGet, "/notifications/stream", nil)
	defer stream.Close()

	proxy.StartOutage()

	assert.Contains(t, server.Logs.WaitForMatch(".*notification listener reconnects")[0], `"level":"WARN"`)
}
