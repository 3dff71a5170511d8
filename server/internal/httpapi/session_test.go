package httpapi_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/internal/httpapi/apitest"
	"sheaf/server/internal/oapi"
)

func postLogin(client *apitest.Client, email, password string) *apitest.Response {
	return client.Post("/auth/login", oapi.LoginRequest{Email: email, Password: password})
}

func postRefresh(server *apitest.Server, refreshToken string) *apitest.Response {
	return server.Anonymous.Post("/auth/refresh", oapi.RefreshRequest{RefreshToken: refreshToken})
}

func rotateRefreshToken(server *apitest.Server, refreshToken string) string {
	return apitest.Decode[oapi.Session](postRefresh(server, refreshToken)).RefreshToken
}

func TestLoginReturnsUserAndUsableAccessToken(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateUser("WHEAT", "seasonal")

	client := server.SignIn(user)

	assert.Equal(t, []string{"WHEAT", "seasonal"}, client.User.Entitlements)
	assert.Equal(t, user, apitest.Decode[oapi.User](client.Get("/me")))
}

func TestLoginIgnoresEmailCaseAndSurroundingWhitespace(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateUser()

	postLogin(server.Anonymous, " "+strings.ToUpper(user.Email)+"\n", apitest.Password).RequireStatus(http.StatusOK)
}

func TestLoginFailuresAreIndistinguishable(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	disabledUser := server.UpdateUser(server.CreateUser(), oapi.UserPatch{IsDisabled: new(true)})

	for _, response := range []*apitest.Response{
		postLogin(server.Anonymous, server.CreateUser().Email, "incorrect-password"),
		postLogin(server.Anonymous, "unknown@example.com", apitest.Password),
		postLogin(server.Anonymous, disabledUser.Email, apitest.Password),
	} {
		response.RequireStatus(http.StatusUnauthorized)
		assert.JSONEq(t, `{"code": "unauthenticated", "message": "Email or password incorrect."}`, string(response.Body))
	}
}

func TestLoginRefusesPasswordThatOnlyStartsWithTheCorrectOne(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	password := strings.Repeat("p", 72)
	user := server.UpdateUser(server.CreateUser(), oapi.UserPatch{Password: &password})

	postLogin(server.Anonymous, user.Email, password+"suffix").RequireStatus(http.StatusUnauthorized)
	postLogin(server.Anonymous, user.Email, password).RequireStatus(http.StatusOK)
}

func TestAccessTokenExpiresAfter15Minutes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignInNewUser()

	server.Clock.Advance(15*time.Minute - time.Second)
	client.Get("/me").RequireStatus(http.StatusOK)
	server.Clock.Advance(time.Second)
	client.Get("/me").RequireError(http.StatusUnauthorized, oapi.ErrorCodeUnauthenticated)
}

func TestRefreshTokenExpires30DaysAfterIssue(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignInNewUser()

	server.Clock.Advance(30*24*time.Hour - time.Second)
	successor := rotateRefreshToken(server, client.RefreshToken)
	server.Clock.Advance(time.Second)

	postRefresh(server, client.RefreshToken).RequireStatus(http.StatusUnauthorized)
	postRefresh(server, successor).RequireStatus(http.StatusOK)
}

func TestRefreshReturnsCurrentUserAndUsableAccessToken(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignInNewUser("WHEAT")
	server.SetEntitlements(client.User, "COCOA")
	server.Clock.Advance(time.Hour)

	session := apitest.Decode[oapi.Session](postRefresh(server, client.RefreshToken))

	assert.Equal(t, []string{"COCOA"}, session.User.Entitlements)
	server.NewClient(session.AccessToken).Get("/me").RequireStatus(http.StatusOK)
}

func TestRefreshTokenStaysValidUntilSuccessorIsUsed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	parent := server.SignInNewUser().RefreshToken
	rotateRefreshToken(server, parent)

	successor := rotateRefreshToken(server, parent)
	rotateRefreshToken(server, successor)

	postRefresh(server, parent).RequireStatus(http.StatusUnauthorized)
}

func TestUsingRefreshTokenRevokesOnlyItsSiblings(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	parent := server.SignInNewUser().RefreshToken
	successor, sibling := rotateRefreshToken(server, parent), rotateRefreshToken(server, parent)

	descendant := rotateRefreshToken(server, successor)

	postRefresh(server, sibling).RequireStatus(http.StatusUnauthorized)
	postRefresh(server, descendant).RequireStatus(http.StatusOK)
}

// countConcurrentStatuses calls send concurrently and counts the responses by status.
func countConcurrentStatuses(requestCount int, send func(index int) *apitest.Response) map[int]int {
	statuses := make([]int, requestCount)
	var group sync.WaitGroup
	for index := range requestCount {
		group.Go(func() { statuses[index] = send(index).Status })
	}
	group.Wait()
	countByStatus := map[int]int{}
	for _, status := range statuses {
		countByStatus[status]++
	}
	return countByStatus
}

func TestExactlyOneOfConcurrentSiblingRefreshesSucceeds(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	parent := server.SignInNewUser().RefreshToken
	siblings := make([]string, 6)
	for index := range siblings {
		siblings[index] = rotateRefreshToken(server, parent)
	}

	countByStatus := countConcurrentStatuses(len(siblings), func(index int) *apitest.Response {
		return postRefresh(server, siblings[index])
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnauthorized: 5}, countByStatus)
}

func TestAccessAndRefreshTokensAreNotInterchangeable(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignInNewUser()

	server.NewClient(client.RefreshToken).Get("/me").RequireStatus(http.StatusUnauthorized)
	postRefresh(server, client.Token).RequireStatus(http.StatusUnauthorized)
}

func TestAccessTokenWithInvalidSignatureIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	claims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(server.SignInNewUser().Token, claims)
	require.NoError(t, err)

	for method, key := range map[jwt.SigningMethod]any{
		jwt.SigningMethodHS256: []byte("another-secret-with-at-least-32-bytes"),
		jwt.SigningMethodNone:  jwt.UnsafeAllowNoneSignatureType,
	} {
		token, err := jwt.NewWithClaims(method, claims).SignedString(key)
		require.NoError(t, err)
		server.NewClient(token).Get("/me").RequireStatus(http.StatusUnauthorized)
	}
}

func TestLogoutRevokesBothTokensInEveryProcess(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	peer := server.StartPeer()
	client := server.SignInNewUser()
	peer.NewClient(client.Token).Get("/me").RequireStatus(http.StatusOK)

	client.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	peer.NewClient(client.Token).Get("/me").RequireStatus(http.StatusUnauthorized)
	postRefresh(peer, client.RefreshToken).RequireStatus(http.StatusUnauthorized)
}

func TestLogoutKeepsOtherSessionsOfTheUser(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignInNewUser()
	otherSession := server.SignIn(client.User)

	client.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	otherSession.Get("/me").RequireStatus(http.StatusOK)
}

func TestDisablingUserTakesEffectOnNextRequest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignInNewUser()

	server.UpdateUser(client.User, oapi.UserPatch{IsDisabled: new(true)})

	client.Get("/me").RequireStatus(http.StatusUnauthorized)
	postRefresh(server, client.RefreshToken).RequireStatus(http.StatusUnauthorized)
}
