package main

import (
	"crypto/x509"
	"encoding/pem"
	"fmt"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"strings"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/internal/httpapi/apitest"
	"sheaf/server/internal/oapi"
	"sheaf/server/internal/pdf/pdftest"
	"sheaf/server/internal/processtest"
)

func writePEMFile(t *testing.T, blockType string, data []byte) string {
	path := filepath.Join(t.TempDir(), "file.pem")
	require.NoError(t, os.WriteFile(path, pem.EncodeToMemory(&pem.Block{Type: blockType, Bytes: data}), 0o600))
	return path
}

func TestServeTerminatesTLS(t *testing.T) {
	t.Parallel()
	// This server only supplies a certificate and a client that trusts it.
	certificateSource := httptest.NewTLSServer(nil)
	defer certificateSource.Close()
	privateKey, err := x509.MarshalPKCS8PrivateKey(certificateSource.TLS.Certificates[0].PrivateKey)
	require.NoError(t, err)
	i := processtest.NewInstallation(t)
	i.Environment["TLS_CERT_FILE"] = writePEMFile(t, "CERTIFICATE", certificateSource.Certificate().Raw)
	i.Environment["TLS_KEY_FILE"] = writePEMFile(t, "PRIVATE KEY", privateKey)

	response, err := certificateSource.Client().Get(strings.Replace(i.StartServer().URL, "http", "https", 1) + "/readyz")

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusNoContent, response.StatusCode)
}

func TestServeRendersPDFOutsideCheckout(t *testing.T) {
	t.Parallel()
	server := processtest.NewInstallation(t).StartServer()
	content := server.PublishWheatContent(time.Now().UTC())

	response := server.SignInNewUser("WHEAT").Get("/briefings/" + content.BriefingID.String() + "/pdf")

	assert.Contains(t, pdftest.ExtractText(t, response.RequireStatus(http.StatusOK).Body), "Freight rates eased this week.")
}

func TestShutdownEndsOpenStreams(t *testing.T) {
	t.Parallel()
	server := processtest.NewInstallation(t).StartServer()
	stream := server.SignInNewUser("WHEAT").OpenStream(http.MethodGet, "/notifications/stream", nil)

	require.NoError(t, server.Command.Process.Signal(syscall.SIGTERM))

	assert.Empty(t, stream.ReadAllEvents())
	assert.NoError(t, server.Command.Wait())
}

func TestLoginLimitSpansProcessesAndIgnoresUntrustedForwardedFor(t *testing.T) {
	t.Parallel()
	i := processtest.NewInstallation(t)
	servers := []processtest.ServerProcess{i.StartServer(), i.StartServer()}
	postLogin := func(index int) *apitest.Response {
		client := servers[index%2].Anonymous.WithHeader("X-Forwarded-For", fmt.Sprintf("192.0.2.%d", index))
		return client.Post("/auth/login", oapi.LoginRequest{Email: "client@example.com", Password: "incorrect-password"})
	}

	for index := range 10 {
		postLogin(index).RequireStatus(http.StatusUnauthorized)
	}

	postLogin(10).RequireStatus(http.StatusTooManyRequests)
}

func TestPublicationReachesStreamAndCacheOfAnotherProcess(t *testing.T) {
	t.Parallel()
	i := processtest.NewInstallation(t)
	publisher, client := i.StartServer(), i.StartServer().SignInNewUser("WHEAT")
	stream := client.OpenStream(http.MethodGet, "/notifications/stream", nil)
	require.Empty(t, listForecasts(client))

	content := publisher.PublishWheatContent(time.Now().UTC())

	event, _ := stream.ReadEvent()
	assert.Equal(t, oapi.NotificationKindForecast, apitest.DecodeEvent[oapi.Notification](t, event).Kind)
	assert.Equal(t, content.ForecastID, listForecasts(client)[0].ID)
}

func TestRevokedEntitlementTakesEffectInAnotherProcess(t *testing.T) {
	t.Parallel()
	i := processtest.NewInstallation(t)
	publisher, client := i.StartServer(), i.StartServer().SignInNewUser("WHEAT", "CORN")
	publisher.PublishWheatContent(time.Now().UTC())
	require.Len(t, listForecasts(client), 1)

	publisher.SetEntitlements(client.User, "CORN")

	assert.Empty(t, listForecasts(client))
}

func listForecasts(client *apitest.Client) []oapi.Forecast {
	return apitest.Decode[oapi.ForecastList](client.Get("/forecasts")).Items
}
