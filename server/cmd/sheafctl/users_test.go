package main

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"sheaf/server/internal/httpapi/apitest"
	"sheaf/server/internal/oapi"
)

func TestUsersCreate_ReadsThePasswordFromInput(t *testing.T) {
	f := newFixture(t)
	f.input = apitest.Password + "\r\n"

	user := decodeResult[oapi.User](f, "users create buyer@example.com --name Buyer --password-stdin")

	assert.Equal(t, user.ID, f.SignIn(user).User.ID)
	assert.Empty(t, f.DeliverMail())
}

func TestUsersCreate_RefusesAnUndecodablePassword(t *testing.T) {
	f := newFixture(t)
	f.input = "M\xFChlenstra\xDFe\n"

	assert.Contains(t, f.requireFailure("users create buyer@example.com --name Buyer --password-stdin"), "is not UTF-8")
}

func TestUsersGrantAndRevoke_IgnoreLetterCase(t *testing.T) {
	f := newFixture(t)
	email := strings.ToUpper(f.CreateUser("WHEAT").Email)

	f.requireSuccess("users grant " + email + " corn,Seasonal reaction-lab")
	user := decodeResult[oapi.User](f, "users revoke "+email+" wheat")

	assert.ElementsMatch(t, []string{"CORN", "seasonal", "reaction_lab"}, user.Entitlements)
}

func TestUsersGrant_RefusesAnUnknownEntitlement(t *testing.T) {
	f := newFixture(t)

	assert.Contains(t, f.requireFailure("users grant "+f.CreateUser().Email+" RYE"), `"RYE" is not a commodity code`)
}

func TestUsersDisableAndEnable_ByID(t *testing.T) {
	f := newFixture(t)
	id := f.CreateUser().ID.String()

	assert.True(t, decodeResult[oapi.User](f, "users disable "+id).IsDisabled)
	assert.False(t, decodeResult[oapi.User](f, "users enable "+id).IsDisabled)
}

func TestUsersErase_KeepsTheUserWithoutConfirmation(t *testing.T) {
	f := newFixture(t)
	email := f.CreateUser().Email

	for _, answer := range []string{"", "\n", "no\n"} {
		f.input = answer
		assert.Contains(t, f.requireFailure("users erase "+email), "Erase "+email)
	}
	assert.Contains(t, f.requireSuccess("users list"), email)
}

func TestUsersErase_AfterConfirmation(t *testing.T) {
	f := newFixture(t)

	f.requireSuccess("users erase --yes " + f.CreateUser().Email)
	f.input = "yes\n"
	f.requireSuccess("users erase " + f.CreateUser().Email)

	assert.Equal(t, "None.\n", f.requireSuccess("users list"))
}

func TestUsersList_EscapesFormulas(t *testing.T) {
	f := newFixture(t)
	f.UpdateUser(f.CreateUser(), oapi.UserPatch{DisplayName: new("=1+1"), Company: new("@SUM(A1)")})

	assert.Regexp(t, ` '=1\+1 +'@SUM`, f.requireSuccess("users list"))
}
