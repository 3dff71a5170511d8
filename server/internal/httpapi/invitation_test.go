package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"sheaf/server/internal/httpapi/apitest"
	"sheaf/server/internal/oapi"
)

const invitationLifetime = 7 * 24 * time.Hour

func inviteUser(server *apitest.Server) oapi.User {
	return apitest.Decode[oapi.User](server.Provider.Post(usersPath, newUserInput()))
}

func TestInvitedUserSignsInOnlyAfterSettingPassword(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := inviteUser(server)
	code := receiveCode(t, server)
	postLogin(server.Anonymous, user.Email, replacementPassword).RequireStatus(http.StatusUnauthorized)
	server.Clock.Advance(invitationLifetime - time.Second)

	code.requireAccepted()

	postLogin(server.Anonymous, user.Email, replacementPassword).RequireStatus(http.StatusOK)
}

func TestPasswordResetReplacesExpiredInvitation(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := inviteUser(server)
	code := receiveCode(t, server)

	server.Clock.Advance(invitationLifetime)

	code.requireRefused()
	requestResetCode(t, server, user).requireAccepted()
}

func TestUserWithPasswordReceivesNoInvitation(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.UpdateUser(server.CreateUser(), oapi.UserPatch{Email: new("changed@example.com")})

	assert.Empty(t, server.DeliverMail())
}

func TestEmailChangeRepeatsInvitation(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := inviteUser(server)
	receiveCode(t, server)

	server.UpdateUser(user, oapi.UserPatch{Email: new("corrected@example.com")})

	code := receiveCode(t, server)
	assert.Equal(t, "corrected@example.com", code.email)
	code.requireAccepted()
}

func TestEmailChangeInvalidatesCodeSentToPreviousAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := inviteUser(server)
	code := receiveCode(t, server)

	code.email = server.UpdateUser(user, oapi.UserPatch{Email: new("corrected@example.com")}).Email

	code.requireRefused()
}

func TestPendingInvitationIsDiscardedForDisabledUser(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.UpdateUser(inviteUser(server), oapi.UserPatch{IsDisabled: new(true)})

	assert.Empty(t, server.DeliverMail())
}
