package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/internal/database/databasetest"
	"sheaf/server/internal/httpapi/apitest"
	"sheaf/server/internal/oapi"
)

// subscriptionRoute never completes a successful response.
const subscriptionRoute = "GET /notifications/stream"

func assertAllRequestsSucceed(t *testing.T, requests []contractRequest) {
	t.Helper()
	for _, request := range requests {
		if request.route != subscriptionRoute {
			response := request.sendAs(request.client)
			assert.Less(t, response.Status, http.StatusMultipleChoices, "%s: %.300s", request.route, response.Body)
		}
	}
}

func assertAllTokensAreRefused(t *testing.T, server *apitest.Server, requests []contractRequest, tokensByName map[string]string) {
	t.Helper()
	require.NotEmpty(t, requests)
	for _, request := range requests {
		for name, token := range tokensByName {
			assert.Equal(t, http.StatusUnauthorized, request.sendAs(server.NewClient(token)).Status, "%s with %s", request.route, name)
		}
	}
}

func TestEveryRouteAcceptsValidRequest(t *testing.T) {
	t.Parallel()
	assertAllRequestsSucceed(t, newContractFixture(t, apitest.NewServer(t)).requests)
}

func TestContractRequiresCredentialThatMatchesPath(t *testing.T) {
	t.Parallel()
	fixture := newContractFixture(t, apitest.NewServer(t))

	for _, request := range fixture.requests {
		assert.Equal(t, strings.Contains(request.route, " /provider/"), request.client == fixture.server.Provider, request.route)
	}
	for _, request := range fixture.listRequestsOf(fixture.server.Anonymous) {
		assert.Regexp(t, `^GET /(healthz|readyz)$|^POST /auth/(login|refresh|password-reset)`, request.route)
	}
}

func TestEveryClientRouteRequiresActiveAccessToken(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	fixture := newContractFixture(t, server)
	loggedOutClient, disabledClient := server.SignIn(fixture.owner.User), server.SignInNewUser("WHEAT")
	loggedOutClient.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)
	server.UpdateUser(disabledClient.User, oapi.UserPatch{IsDisabled: new(true)})

	assertAllTokensAreRefused(t, server, fixture.listRequestsOf(fixture.owner), map[string]string{
		"no token":                "",
		"an API key":              server.Provider.Token,
		"a refresh token":         fixture.owner.RefreshToken,
		"a logged-out token":      loggedOutClient.Token,
		"a disabled user's token": disabledClient.Token,
	})
}

func TestEveryProviderRouteRequiresActiveAPIKey(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	fixture := newContractFixture(t, server)
	require.NoError(t, server.Services.APIKeys.RevokeKey(t.Context(), apitest.APIKeyName))

	assertAllTokensAreRefused(t, server, fixture.listRequestsOf(server.Provider), map[string]string{
		"no token":        "",
		"invalid UTF-8":   "\xff",
		"an access token": fixture.owner.Token,
		"a revoked key":   server.Provider.Token,
	})
}

func TestNoClientRouteServesNonEntitledContentOrAnotherUsersData(t *testing.T) {
	t.Parallel()
	fixture := newContractFixture(t, apitest.NewServer(t))
	otherUser := fixture.server.SignInNewUser("COCOA", "reaction_lab", "seasonal")

	for _, request := range fixture.listRequestsOf(fixture.owner) {
		if request.route == subscriptionRoute {
			continue
		}
		response := request.sendAs(otherUser)

		assert.NotContains(t, strings.ToUpper(string(response.Body)), "WHEAT", request.route)
		if request.pathValue != "" {
			assert.Contains(t, []int{http.StatusForbidden, http.StatusNotFound}, response.Status, request.route)
		}
	}
}

func TestEveryRouteIsUnavailableDuringDatabaseOutageAndRecovers(t *testing.T) {
	t.Parallel()
	proxy, proxyURL := databasetest.StartProxy(t, databasetest.CreateMigrated(t))
	fixture := newContractFixture(t, apitest.NewServerOnDatabase(t, databasetest.OpenURL(t, proxyURL)))

	proxy.StartOutage()
	for _, request := range fixture.requests {
		response := request.sendAs(request.client)
		if request.route == "GET /healthz" {
			response.RequireStatus(http.StatusNoContent)
			continue
		}
		assert.Equal(t, http.StatusServiceUnavailable, response.Status, request.route)
		assert.JSONEq(t, `{"code": "unavailable", "message": "the service is temporarily unavailable"}`, string(response.Body))
	}

	proxy.EndOutage()
	assertAllRequestsSucceed(t, fixture.requests)
}
