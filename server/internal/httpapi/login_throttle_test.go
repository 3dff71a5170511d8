package httpapi_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"sheaf/server/internal/httpapi/apitest"
	"sheaf/server/internal/oapi"
)

const loginFailureLimit = 10

func newForwardedClient(server *apitest.Server, clientIP string) *apitest.Client {
	return server.Anonymous.WithHeader("X-Forwarded-For", clientIP)
}

func failLogins(client *apitest.Client, email string, failureCount int) {
	for range failureCount {
		postLogin(client, email, "incorrect-password").RequireStatus(http.StatusUnauthorized)
	}
}

func TestLoginIsThrottledUntilOldestFailureExpires(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	email := server.CreateUser().Email
	failLogins(server.Anonymous, email, 1)
	server.Clock.Advance(5 * time.Minute)
	failLogins(server.Anonymous, email, loginFailureLimit-1)

	response := postLogin(server.Anonymous, email, apitest.Password)

	assert.Equal(t, "limit reached", response.RequireError(http.StatusTooManyRequests, oapi.ErrorCodeRateLimited).Message)
	assert.Equal(t, "600", response.Header.Get("Retry-After"))
	server.Clock.Advance(600 * time.Second)
	postLogin(server.Anonymous, email, apitest.Password).RequireStatus(http.StatusOK)
}

func TestUnknownEmailIsThrottledAcrossProcesses(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	failLogins(server.Anonymous, "unknown@example.com", loginFailureLimit/2)
	failLogins(server.StartPeer().Anonymous, "UNKNOWN@example.com ", loginFailureLimit/2)

	postLogin(server.Anonymous, "unknown@example.com", apitest.Password).RequireStatus(http.StatusTooManyRequests)
}

func TestSuccessfulLoginClearsFailures(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateUser()
	failLogins(server.Anonymous, user.Email, loginFailureLimit-1)

	server.SignIn(user)

	failLogins(server.Anonymous, user.Email, loginFailureLimit)
}

func TestConcurrentSuccessfulLoginsAreNotThrottled(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	email := server.CreateUser().Email

	countByStatus := countConcurrentStatuses(30, func(int) *apitest.Response {
		return postLogin(server.Anonymous, email, apitest.Password)
	})

	assert.Equal(t, map[int]int{http.StatusOK: 30}, countByStatus)
}

func TestConcurrentFailedLoginsDoNotExceedLimit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	email := server.CreateUser().Email

	countByStatus := countConcurrentStatuses(30, func(int) *apitest.Response {
		return postLogin(server.Anonymous, email, "incorrect-password")
	})

	assert.Equal(t, map[int]int{http.StatusUnauthorized: loginFailureLimit, http.StatusTooManyRequests: 20}, countByStatus)
}

func TestFailuresFromOtherAddressesLowerLimitWithoutLockingUserOut(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	email := server.CreateUser().Email
	for index := range 3 {
		failLogins(newForwardedClient(server, fmt.Sprintf("192.0.2.%d", index)), email, loginFailureLimit)
	}
	thirdParty, owner := newForwardedClient(server, "192.0.2.9"), newForwardedClient(server, "198.51.100.1")

	failLogins(thirdParty, email, 2)
	failLogins(owner, email, 1)

	postLogin(thirdParty, email, apitest.Password).RequireStatus(http.StatusTooManyRequests)
	postLogin(owner, email, apitest.Password).RequireStatus(http.StatusOK)
}

func TestAddressIsThrottledAcrossEmails(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for index := range 100 {
		failLogins(server.Anonymous, fmt.Sprintf("client-%d@example.com", index), 1)
	}

	postLogin(server.Anonymous, "another@example.com", apitest.Password).RequireStatus(http.StatusTooManyRequests)
}

func TestIPv6SubnetCountsAsOneAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	email := server.CreateUser().Email
	failLogins(newForwardedClient(server, "2001:db8:0:1::1"), email, loginFailureLimit)

	postLogin(newForwardedClient(server, "2001:db8:0:1::2"), email, apitest.Password).RequireStatus(http.StatusTooManyRequests)
	postLogin(newForwardedClient(server, "2001:db8:0:2::1"), email, apitest.Password).RequireStatus(http.StatusOK)
}

func TestClientCannotChooseItsAddressBehindProxy(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	email := server.CreateUser().Email
	failLogins(newForwardedClient(server, "192.0.2.1"), email, loginFailureLimit)

	postLogin(newForwardedClient(server, "198.51.100.1, 192.0.2.1"), email, apitest.Password).RequireStatus(http.StatusTooManyRequests)
}
