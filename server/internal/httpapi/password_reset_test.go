package httpapi_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/internal/httpapi/apitest"
	"sheaf/server/internal/mail/mailtest"
	"sheaf/server/internal/oapi"
)

const (
	replacementPassword = "replacement-password"
	// No issued code has seven digits.
	incorrectResetCode = "1234567"
)

func postPasswordReset(client *apitest.Client, email string) {
	client.Post("/auth/password-reset", oapi.PasswordResetRequest{Email: email}).RequireStatus(http.StatusAccepted)
}

func postResetConfirmation(server *apitest.Server, email, code, password string) *apitest.Response {
	return server.Anonymous.Post("/auth/password-reset/confirm", oapi.PasswordResetConfirmation{Email: email, Code: code, Password: password})
}

// mailedCode is a one-time code that has been delivered.
type mailedCode struct {
	server *apitest.Server
	email  string
	digits string
}

func receiveCode(t *testing.T, server *apitest.Server) mailedCode {
	t.Helper()
	messages := server.DeliverMail()
	require.Len(t, messages, 1)
	return mailedCode{server: server, email: messages[0].To, digits: mailtest.ExtractCode(t, messages[0])}
}

func requestResetCode(t *testing.T, server *apitest.Server, user oapi.User) mailedCode {
	t.Helper()
	postPasswordReset(server.Anonymous, user.Email)
	return receiveCode(t, server)
}

func (c mailedCode) submitDigits(digits string) *apitest.Response {
	return postResetConfirmation(c.server, c.email, digits, replacementPassword)
}

func (c mailedCode) requireAccepted() { c.submitDigits(c.digits).RequireStatus(http.StatusNoContent) }
func (c mailedCode) requireRefused()  { c.submitDigits(c.digits).RequireInvalidField("code") }

func TestPasswordResetReplacesPassword(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateUser()

	requestResetCode(t, server, user).requireAccepted()

	postLogin(server.Anonymous, user.Email, apitest.Password).RequireStatus(http.StatusUnauthorized)
	postLogin(server.Anonymous, user.Email, replacementPassword).RequireStatus(http.StatusOK)
}

func TestPasswordResetRevokesSessionsOnConfirmation(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client, otherUser := server.SignInNewUser(), server.SignInNewUser()
	code := requestResetCode(t, server, client.User)
	client.Get("/me").RequireStatus(http.StatusOK)

	code.requireAccepted()

	client.Get("/me").RequireStatus(http.StatusUnauthorized)
	postRefresh(server, client.RefreshToken).RequireStatus(http.StatusUnauthorized)
	otherUser.Get("/me").RequireStatus(http.StatusOK)
}

func TestPasswordResetKeepsConversations(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignInNewUser("WHEAT")
	conversationID := client.CreatePersonalData()

	requestResetCode(t, server, client.User).requireAccepted()

	session := apitest.Decode[oapi.Session](postLogin(server.Anonymous, client.User.Email, replacementPassword))
	server.NewClient(session.AccessToken).Get("/assistant/conversations/" + conversationID.String()).RequireStatus(http.StatusOK)
}

func TestPasswordResetClearsLoginFailures(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateUser()
	failLogins(server.Anonymous, user.Email, loginFailureLimit)

	requestResetCode(t, server, user).requireAccepted()

	postLogin(server.Anonymous, user.Email, replacementPassword).RequireStatus(http.StatusOK)
}

func TestResetConfirmationIgnoresSpacesAndEmailCase(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := requestResetCode(t, server, server.CreateUser())
	code.email = strings.ToUpper(code.email)

	code.submitDigits(" " + code.digits[:4] + " " + code.digits[4:]).RequireStatus(http.StatusNoContent)
}

func TestResetCodeIsAcceptedOnlyOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := requestResetCode(t, server, server.CreateUser())

	countByStatus := countConcurrentStatuses(4, func(int) *apitest.Response { return code.submitDigits(code.digits) })

	assert.Equal(t, map[int]int{http.StatusNoContent: 1, http.StatusUnprocessableEntity: 3}, countByStatus)
}

func TestResetCodeExpires30MinutesAfterDelivery(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	postPasswordReset(server.Anonymous, server.CreateUser().Email)
	server.Clock.Advance(2 * time.Hour)
	delayedCode := receiveCode(t, server)
	otherCode := requestResetCode(t, server, server.CreateUser())

	server.Clock.Advance(30*time.Minute - time.Second)
	delayedCode.requireAccepted()
	server.Clock.Advance(time.Second)
	otherCode.requireRefused()
}

func TestResetCodeAllowsFiveAttempts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for failureCount, expectedStatus := range map[int]int{4: http.StatusNoContent, 5: http.StatusUnprocessableEntity} {
		code := requestResetCode(t, server, server.CreateUser())
		for range failureCount {
			code.submitDigits(incorrectResetCode).RequireInvalidField("code")
		}

		code.submitDigits(code.digits).RequireStatus(expectedStatus)
	}
}

func TestInvalidPasswordDoesNotCountAsCodeAttempt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := requestResetCode(t, server, server.CreateUser())

	for range 5 {
		postResetConfirmation(server, code.email, code.digits, strings.Repeat("ä", 37)).RequireInvalidField("password")
	}

	code.requireAccepted()
}

func TestNewResetCodeReplacesPreviousCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateUser()

	previousCode, currentCode := requestResetCode(t, server, user), requestResetCode(t, server, user)

	previousCode.requireRefused()
	currentCode.requireAccepted()
}

func TestResetRequestsDuringMailOutageProduceOneMail(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateUser()

	postPasswordReset(server.Anonymous, user.Email)
	postPasswordReset(server.Anonymous, user.Email)

	receiveCode(t, server).requireAccepted()
}

func TestResetRequestSendsNoMailToUnknownOrDisabledUser(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	disabledUser := server.UpdateUser(server.CreateUser(), oapi.UserPatch{IsDisabled: new(true)})

	postPasswordReset(server.Anonymous, "unknown@example.com")
	postPasswordReset(server.Anonymous, disabledUser.Email)

	assert.Empty(t, server.DeliverMail())
}

func TestResetConfirmationDoesNotRevealWhetherAccountExists(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := requestResetCode(t, server, server.CreateUser())

	expectedBody := code.submitDigits(incorrectResetCode).Body

	for _, email := range []string{"unknown@example.com", server.CreateUser().Email} {
		assert.Equal(t, expectedBody, postResetConfirmation(server, email, code.digits, replacementPassword).Body)
	}
}

func TestResetMailIsLimitedToThreePerHourAndAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateUser()
	for range 3 {
		requestResetCode(t, server, user)
	}

	postPasswordReset(server.Anonymous, user.Email)
	assert.Empty(t, server.DeliverMail())
	server.Clock.Advance(time.Hour)
	requestResetCode(t, server, user).requireAccepted()
}

func TestResetMailIsLimitedToTenPerHourAcrossAddresses(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	email := server.CreateUser().Email

	var mailCount int
	for index := range 12 {
		postPasswordReset(newForwardedClient(server, fmt.Sprintf("192.0.2.%d", index)), email)
		mailCount += len(server.DeliverMail())
	}

	assert.Equal(t, 10, mailCount)
}
