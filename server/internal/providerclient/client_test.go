package providerclient

import (
	"bytes"
	"fmt"
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/internal/oapi"
)

func newStubClient(t *testing.T, handler http.HandlerFunc) *Client {
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	client, err := New(server.URL, "test-key")
	require.NoError(t, err)
	return client
}

func TestValidateServerURL_AcceptsHTTPSAndLoopback(t *testing.T) {
	for _, serverURL := range []string{"https://sheaf.example.com/api", "http://localhost:8080", "http://127.0.0.1:8080", "http://[::1]:8080"} {
		assert.NoError(t, validateServerURL(serverURL))
	}
}

func TestValidateServerURL_RefusesPlainHTTPOffLoopback(t *testing.T) {
	for _, serverURL := range []string{"http://sheaf.example.com", "HTTP://192.0.2.1", "http://localhost.example.com", "http://127.0.0.1@example.com"} {
		assert.ErrorContains(t, validateServerURL(serverURL), "would send the API key unencrypted")
	}
}

func TestValidateServerURL_RefusesOtherText(t *testing.T) {
	for _, serverURL := range []string{"sheaf.example.com", "localhost:8080", "ftp://example.com", "https://"} {
		assert.ErrorContains(t, validateServerURL(serverURL), "is not a URL")
	}
}

func TestClient_DoesNotFollowRedirects(t *testing.T) {
	var targetRequestCount atomic.Int32
	target := newStubClient(t, func(http.ResponseWriter, *http.Request) { targetRequestCount.Add(1) })
	client := newStubClient(t, http.RedirectHandler(target.Server, http.StatusTemporaryRedirect).ServeHTTP)

	_, err := Decode[oapi.UserList](client.ListUsers(t.Context()))

	assert.ErrorContains(t, err, "redirects are not followed")
	assert.Zero(t, targetRequestCount.Load())
}

func TestClient_RefusesAnOversizedRequest(t *testing.T) {
	client := newStubClient(t, http.NotFound)
	body := bytes.NewReader(make([]byte, maxRequestByteCount+1))

	_, err := Decode[oapi.NewsList](client.PublishNewsWithBody(t.Context(), nil, "application/json", body))

	assert.ErrorContains(t, err, "the server accepts 20 MB")
}

func TestRequireNoContent_RefusesAWebPage(t *testing.T) {
	client := newStubClient(t, func(writer http.ResponseWriter, _ *http.Request) { fmt.Fprint(writer, "<html>Sign in</html>") })

	err := RequireNoContent(client.EraseUser(t.Context(), uuid.New()))

	assert.ErrorContains(t, err, "200 OK, which is not a response of the Sheaf API")
}

func TestFindNewsID_ReadsLaterPages(t *testing.T) {
	expectedID := uuid.New()
	client := newStubClient(t, func(writer http.ResponseWriter, request *http.Request) {
		writer.Header().Set("Content-Type", "application/json")
		if request.FormValue("cursor") == "second" {
			fmt.Fprintf(writer, `{"items": [{"id": %q, "url": "https://example.com/b"}]}`, expectedID)
		} else {
			fmt.Fprint(writer, `{"items": [{"url": "https://example.com/a"}], "nextCursor": "second"}`)
		}
	})

	id, err := client.FindNewsID(t.Context(), "https://example.com/b")

	require.NoError(t, err)
	assert.Equal(t, expectedID, id)
}
