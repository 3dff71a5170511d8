package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"sheaf/server/internal/httpapi/apitest"
	"sheaf/server/internal/oapi"
)

const usersPath = "/provider/users"

func newUserInput() oapi.UserInput {
	return oapi.UserInput{
		Email:        "client@example.com",
		DisplayName:  "Test Client",
		Company:      "Test Company",
		Entitlements: []string{"WHEAT", "reaction_lab"},
	}
}

func formatUserPath(id uuid.UUID) string {
	return usersPath + "/" + id.String()
}

func listUsers(server *apitest.Server) []oapi.User {
	return apitest.Decode[oapi.UserList](server.Provider.Get(usersPath)).Items
}

func TestCreateUserNormalizesInput(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	user := apitest.Decode[oapi.User](server.Provider.Post(usersPath, oapi.UserInput{
		Email:        " Client@Example.COM ",
		DisplayName:  " Einkäufer ",
		Entitlements: []string{"WHEAT", "COCOA", "WHEAT"},
	}))

	expected := oapi.User{ID: user.ID, Email: "client@example.com", DisplayName: "Einkäufer", Entitlements: []string{"WHEAT", "COCOA"}}
	assert.Equal(t, expected, user)
	assert.Equal(t, []oapi.User{expected}, listUsers(server))
}

func TestCreateUserRefusesInvalidFields(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, testCase := range []struct {
		field  string
		modify func(input *oapi.UserInput)
	}{
		{"email", func(input *oapi.UserInput) { input.Email = "client" }},
		{"email", func(input *oapi.UserInput) { input.Email = "Client <client@example.com>" }},
		{"email", func(input *oapi.UserInput) { input.Email = "client@example.com\r\nBcc: other@example.com" }},
		{"displayName", func(input *oapi.UserInput) { input.DisplayName = "  " }},
		{"company", func(input *oapi.UserInput) { input.Company = "Line\nbreak" }},
		{"entitlements[1]", func(input *oapi.UserInput) { input.Entitlements = []string{"WHEAT", "wheat"} }},
		{"password", func(input *oapi.UserInput) { input.Password = new("short") }},
		{"password", func(input *oapi.UserInput) { input.Password = new(strings.Repeat("ä", 37)) }},
	} {
		input := newUserInput()
		testCase.modify(&input)

		server.Provider.Post(usersPath, input).RequireInvalidField(testCase.field)
	}
	assert.Empty(t, listUsers(server))
}

func TestConcurrentIdenticalCreationsStoreOneUserAndOneInvitation(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	countByStatus := countConcurrentStatuses(5, func(int) *apitest.Response {
		return server.Provider.Post(usersPath, newUserInput())
	})

	assert.Equal(t, map[int]int{http.StatusOK: 5}, countByStatus)
	assert.Len(t, listUsers(server), 1)
	assert.Len(t, server.DeliverMail(), 1)
}

func TestRepeatedCreationReturnsExistingUser(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	input := newUserInput()
	input.Password = new(apitest.Password)
	user := apitest.Decode[oapi.User](server.Provider.Post(usersPath, input))

	input.Entitlements = []string{"reaction_lab", "WHEAT"}

	assert.Equal(t, user, apitest.Decode[oapi.User](server.Provider.Post(usersPath, input)))
}

func TestCreateUserRefusesDifferentContentForExistingEmail(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Provider.Post(usersPath, newUserInput()).RequireStatus(http.StatusOK)
	withOtherEntitlements, withPassword := newUserInput(), newUserInput()
	withOtherEntitlements.Entitlements = []string{"CORN"}
	withPassword.Password = new(apitest.Password)

	server.Provider.Post(usersPath, withOtherEntitlements).RequireError(http.StatusConflict, oapi.ErrorCodeConflict)
	server.Provider.Post(usersPath, withPassword).RequireError(http.StatusConflict, oapi.ErrorCodeConflict)
}

func TestUpdateUserChangesOnlyGivenFields(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateUser("WHEAT")

	server.UpdateUser(user, oapi.UserPatch{Company: new("")})

	user.Company = ""
	assert.Equal(t, user, server.SignIn(user).User)
}

func TestUpdateUserAppliesGrantAndRevokeAfterReplacement(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	user := server.UpdateUser(server.CreateUser("WHEAT"), oapi.UserPatch{
		Entitlements: &[]string{"CORN", "OATS"},
		Grant:        &[]string{"seasonal", "CORN"},
		Revoke:       &[]string{"OATS"},
	})

	assert.Equal(t, []string{"CORN", "seasonal"}, user.Entitlements)
}

func TestConcurrentGrantsAreAllApplied(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	path := formatUserPath(server.CreateUser().ID)
	codes := []string{"WHEAT", "CORN", "OATS", "RICE", "PORK", "BEEF"}

	countConcurrentStatuses(len(codes), func(index int) *apitest.Response {
		return server.Provider.Patch(path, oapi.UserPatch{Grant: &[]string{codes[index]}})
	})

	assert.ElementsMatch(t, codes, listUsers(server)[0].Entitlements)
}

func TestRefusedUpdateStoresNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateUser("WHEAT")

	for field, patch := range map[string]oapi.UserPatch{
		"grant[0]":  {Grant: &[]string{"WHAET"}},
		"revoke[0]": {Revoke: &[]string{"WHAET"}},
		"password":  {Password: new(strings.Repeat("ä", 37))},
	} {
		patch.Company = new("Other Company")
		server.Provider.Patch(formatUserPath(user.ID), patch).RequireInvalidField(field)
	}

	assert.Equal(t, []oapi.User{user}, listUsers(server))
}

func TestUpdateUserRefusesEmailOfAnotherUser(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	patch := oapi.UserPatch{Email: new(strings.ToUpper(server.CreateUser().Email))}

	server.Provider.Patch(formatUserPath(server.CreateUser().ID), patch).RequireError(http.StatusConflict, oapi.ErrorCodeConflict)
}

func TestUpdateUserRevokesSessionsOnlyIfPasswordChanges(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignInNewUser()

	server.UpdateUser(client.User, oapi.UserPatch{Password: new(apitest.Password)})
	client.Get("/me").RequireStatus(http.StatusOK)
	server.UpdateUser(client.User, oapi.UserPatch{Password: new("another-password")})
	client.Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestReenabledUserCanSignIn(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.UpdateUser(server.CreateUser(), oapi.UserPatch{IsDisabled: new(true)})

	server.UpdateUser(user, oapi.UserPatch{IsDisabled: new(false)})

	assert.False(t, server.SignIn(user).User.IsDisabled)
}

func TestUnknownUserIsNotFound(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.Provider.Patch(formatUserPath(uuid.New()), "{}").RequireError(http.StatusNotFound, oapi.ErrorCodeNotFound)
	server.Provider.Delete(formatUserPath(uuid.New())).RequireError(http.StatusNotFound, oapi.ErrorCodeNotFound)
}
