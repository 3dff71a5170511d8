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
)

// blockedPublication is a forecast publication that has stored its forecasts and
// waits for a table lock before it records its notification.
type blockedPublication struct {
	batch           oapi.ForecastBatch
	lockTransaction *gorm.DB
	// status receives the response status, or is closed if the connection fails.
	status chan int
}

func startBlockedPublication(t *testing.T, i *installation, server serverProcess) blockedPublication {
	now := time.Now().UTC()
	forecasts := []oapi.ForecastInput{markettest.NewForecast("WHEAT", now, 210), markettest.NewForecast("CORN", now, 190)}
	publication := blockedPublication{batch: oapi.ForecastBatch{Forecasts: forecasts}, lockTransaction: i.db.Begin(), status: make(chan int, 1)}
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
		i.db.Raw("SELECT true FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'relation'").Scan(&isWaiting)
		return isWaiting
	}, time.Minute, 10*time.Millisecond)
	return publication
}

func countNotifications(client *apitest.Client) int {
	return len(apitest.Decode[oapi.NotificationList](client.Get("/notifications?afterId=0")).Items)
}

func TestKillDuringPublicationStoresNothingAndRepeatSucceeds(t *testing.T) {
	t.Parallel()
	i := newInstallation(t)
	killedServer, otherServer := i.startServer(), i.startServer()
	client := otherServer.SignInNewUser("WHEAT", "CORN")
	expectedRows := databasetest.DumpRows(t, i.db)
	publication := startBlockedPublication(t, i, killedServer)

	require.NoError(t, killedServer.command.Process.Kill())
	require.Zero(t, <-publication.status)
	require.NoError(t, publication.lockTransaction.Rollback().Error)

	assert.Equal(t, expectedRows, databasetest.DumpRows(t, i.db))
	otherServer.Provider.Post("/provider/forecasts", publication.batch).RequireStatus(http.StatusOK)
	assert.Len(t, listForecasts(client), 2)
	assert.Equal(t, 1, countNotifications(client))
}

func TestShutdownCompletesPublicationInProgress(t *testing.T) {
	t.Parallel()
	i := newInstallation(t)
	server := i.startServer()
	publication := startBlockedPublication(t, i, server)

	require.NoError(t, server.command.Process.Signal(syscall.SIGTERM))
	server.Logs.WaitForMatch("shutting down")
	require.NoError(t, publication.lockTransaction.Rollback().Error)

	assert.Equal(t, http.StatusOK, <-publication.status)
	assert.NoError(t, server.command.Wait())
}

func TestSessionsAndJobsSurviveDatabaseOutage(t *testing.T) {
	t.Parallel()
	i := newInstallation(t)
	proxy, proxyURL := databasetest.StartProxy(t, i.environment["DATABASE_URL"])
	i.environment["DATABASE_URL"] = proxyURL
	server := i.startServer()
	client := server.SignInNewUser("WHEAT")

	proxy.StartOutage()
	for range maxConnectionCount {
		client.Get("/me").RequireError(http.StatusServiceUnavailable, oapi.ErrorCodeUnavailable)
	}
	server.Logs.WaitForMatch("periodic job failed")
	proxy.EndOutage()

	client.Post("/me/deletion", nil).RequireStatus(http.StatusOK)
	assert.Equal(t, client.User.Email, i.smtp.ReceiveMessage().To)
}

func TestServerWorksWithoutRedisAndLosesNoMailAcrossRestart(t *testing.T) {
	t.Parallel()
	i := newInstallation(t)
	i.queue.Proxy.StartOutage()
	server := i.startServer()

	client := server.SignInNewUser("WHEAT")
	server.PublishWheatContent(time.Now().UTC())
	client.Post("/me/deletion", nil).RequireStatus(http.StatusOK)
	assert.Len(t, listForecasts(client), 1)
	assert.Equal(t, 2, countNotifications(client))
	require.NoError(t, server.command.Process.Signal(syscall.SIGTERM))
	require.NoError(t, server.command.Wait())

	i.queue.Proxy.EndOutage()
	i.startServer()
	assert.Equal(t, client.User.Email, i.smtp.ReceiveMessage().To)
}

// runDocumentedScript runs the first shell block under heading in docs/deployment.md.
func runDocumentedScript(t *testing.T, i *installation, heading, workingDirectory string) {
	document, err := os.ReadFile(filepath.Join("..", "..", "..", "docs", "deployment.md"))
	require.NoError(t, err)
	match := regexp.MustCompile("(?s)\n" + heading + "\n.*?```sh\n(.*?)```").FindSubmatch(document)
	require.NotNil(t, match, "no shell block under %q", heading)

	command := exec.Command("sh", "-ec", string(match[1]))
	command.Dir = workingDirectory
	command.Env = i.formatEnvironment()
	output, err := command.CombinedOutput()
	require.NoError(t, err, "%s", output)
}

func TestDocumentedBackupAndRestoreBringEverythingBack(t *testing.T) {
	t.Parallel()
	original, restored := newInstallation(t), newInstallationOnDatabase(t, databasetest.CreateEmpty(t))
	server := original.startServer()
	client := server.SignInNewUser("WHEAT")
	pdfPath := "/briefings/" + server.PublishWheatContent(time.Now().UTC()).BriefingID.String() + "/pdf"
	server.Provider.Put("/provider"+pdfPath, apitest.File{Content: briefingtest.UploadedPDF}).RequireStatus(http.StatusNoContent)
	client.CreatePersonalData()
	backupDirectory := t.TempDir()

	runDocumentedScript(t, original, "## Backup", backupDirectory)
	runDocumentedScript(t, restored, "## Restore", backupDirectory)

	assert.Equal(t, databasetest.DumpRows(t, original.db), databasetest.DumpRows(t, restored.db))
	assert.Equal(t, briefingtest.UploadedPDF, string(restored.startServer().NewClient(client.Token).Get(pdfPath).Body))
}
