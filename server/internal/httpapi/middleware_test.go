package httpapi_test

import (
	"errors"
	"io"
	"net/http"
	"strings"
	"testing"
	"testing/iotest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/internal/httpapi/apitest"
	"sheaf/server/internal/oapi"
)

const internalErrorJSON = `{"code": "internal", "message": "internal server error"}`

func padBody(body string, byteCount int) string {
	return body + strings.Repeat(" ", byteCount-len(body))
}

func TestClientBodyIsLimitedTo64KB(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).Anonymous
	const body = `{"email": "client@example.com"}`

	client.Post("/auth/password-reset", padBody(body, 64<<10)).RequireStatus(http.StatusAccepted)
	client.Post("/auth/password-reset", padBody(body, 64<<10+1)).RequireError(http.StatusRequestEntityTooLarge, oapi.ErrorCodePayloadTooLarge)
}

func TestProviderBodyOf20MBIsAccepted(t *testing.T) {
	t.Parallel()
	body := padBody(formatPriceBatchJSON(`{"date": "2026-03-02", "value": 200}`), 20<<20)

	apitest.NewServer(t).Provider.Post(wheatPricesPath, body).RequireStatus(http.StatusOK)
}

func TestOversizedContentLengthIsRefusedBeforeBodyIsSent(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request, err := http.NewRequest(http.MethodPost, server.URL+wheatPricesPath, iotest.ErrReader(errors.New("the body was read")))
	require.NoError(t, err)
	request.ContentLength = 20<<20 + 1
	request.Header = http.Header{"Authorization": {"Bearer " + server.Provider.Token}, "Expect": {"100-continue"}}
	transport := http.Transport{ExpectContinueTimeout: time.Minute}

	response, err := transport.RoundTrip(request)

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusRequestEntityTooLarge, response.StatusCode)
}

func TestOversizedChunkedBodyIsRefused(t *testing.T) {
	t.Parallel()
	bodyOfUnknownLength := io.MultiReader(strings.NewReader(padBody("{}", 65<<10)))

	response, err := http.Post(apitest.NewServer(t).URL+"/auth/login", "application/json", bodyOfUnknownLength)

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusRequestEntityTooLarge, response.StatusCode)
}

func TestOnlyLargeJSONResponsesAreCompressed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	content := server.PublishWheatContent(server.Clock.Now())
	client := server.SignInNewUser("WHEAT").WithHeader("Accept-Encoding", "gzip")

	for path, expectedEncoding := range map[string]string{
		"/forecasts": "gzip",
		"/forecasts/" + content.ForecastID.String(): "gzip",
		"/me": "",
		"/briefings/" + content.BriefingID.String() + "/pdf": "",
	} {
		assert.Equal(t, expectedEncoding, client.Get(path).RequireStatus(http.StatusOK).Header.Get("Content-Encoding"), path)
	}
	assert.Empty(t, client.OpenStream(http.MethodGet, "/notifications/stream", nil).Header.Get("Content-Encoding"))
}

func TestCompressionFollowsAcceptEncoding(t *testing.T) {
	t.Parallel()
	provider := apitest.NewServer(t).Provider
	for header, expectedEncoding := range map[string]string{"br, GZIP;q=0.5": "gzip", "gzip;q=0": "", "identity": ""} {
		response := provider.WithHeader("Accept-Encoding", header).Get("/provider/commodities")

		assert.Equal(t, expectedEncoding, response.Header.Get("Content-Encoding"), header)
	}
}

func TestResponsesAreNotCacheable(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "no-store", apitest.NewServer(t).SignInNewUser().Get("/me").Header.Get("Cache-Control"))
}

func TestUnknownRouteIsNotFound(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).Anonymous

	client.Get("/unknown").RequireError(http.StatusNotFound, oapi.ErrorCodeNotFound)
	client.Delete("/healthz").RequireError(http.StatusNotFound, oapi.ErrorCodeNotFound)
}

func TestInternalErrorTextIsLoggedButNotSent(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	require.NoError(t, server.DB.Exec("ALTER TABLE users RENAME TO renamed_users").Error)

	response := server.Provider.Get(usersPath).RequireStatus(http.StatusInternalServerError)

	assert.JSONEq(t, internalErrorJSON, string(response.Body))
	server.Logs.WaitForMatch(`"level":"ERROR".*does not exist`)
}

func TestPanicIsLoggedButNotSent(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Services.Accounts = nil

	response := server.Provider.Get(usersPath).RequireStatus(http.StatusInternalServerError)

	assert.JSONEq(t, internalErrorJSON, string(response.Body))
	server.Logs.WaitForMatch(`"level":"ERROR".*panic: .*ListUsers`)
}

func TestProviderWriteIsLoggedWithKeyNameAndURL(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	path := formatUserPath(server.CreateUser().ID)

	server.Provider.Delete(path)

	server.Logs.WaitForMatch(`"method":"DELETE".*"status":204.*"apiKeyName":"` + apitest.APIKeyName + `","url":"` + path + `"`)
}
