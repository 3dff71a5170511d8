package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/internal/database/databasetest"
	"sheaf/server/internal/httpapi/apitest"
	"sheaf/server/internal/oapi"
)

func TestDeletionCanBeRequestedOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignInNewUser("WHEAT")
	expected := client.User
	expected.DeletionRequestedAt = &apitest.StartTime

	assert.Equal(t, expected, apitest.Decode[oapi.User](client.Post("/me/deletion", nil)))
	server.Clock.Advance(time.Minute)
	client.Post("/me/deletion", nil).RequireError(http.StatusConflict, oapi.ErrorCodeConflict)

	assert.Equal(t, expected, apitest.Decode[oapi.User](client.Get("/me")))
}

func TestDeletionRequestMailsUserAndPrivacyContact(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignInNewUser()

	client.Post("/me/deletion", nil).RequireStatus(http.StatusOK)

	bodyByRecipient := map[string]string{}
	for _, message := range server.DeliverMail() {
		bodyByRecipient[message.To] = message.Body
	}
	assert.Contains(t, bodyByRecipient[client.User.Email], "30 March 2026 at 09:00 UTC")
	assert.Contains(t, bodyByRecipient[apitest.PrivacyEmail], client.User.Email)
}

func TestErasureRemovesEveryRowOfTheUserAndNoOtherRow(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.PublishWheatContent(server.Clock.Now())
	server.SignInNewUser("WHEAT").CreatePersonalData()
	expectedRows := databasetest.DumpRows(t, server.DB)

	client := server.SignInNewUser("WHEAT")
	client.CreatePersonalData()
	require.NoError(t, server.DB.Exec("INSERT INTO notification_recipients SELECT ?, id FROM notifications", client.User.ID).Error)
	failLogins(server.Anonymous, client.User.Email, 1)
	requestResetCode(t, server, client.User)
	client.Post("/me/deletion", nil).RequireStatus(http.StatusOK)

	server.Provider.Delete(formatUserPath(client.User.ID)).RequireStatus(http.StatusNoContent)

	actualRows := databasetest.DumpRows(t, server.DB)
	assert.NotContains(t, actualRows["erased_users"][0], client.User.ID.String())
	delete(actualRows, "erased_users")
	assert.Equal(t, expectedRows, actualRows)
}

func TestErasureIsIdempotent(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	path := formatUserPath(server.CreateUser().ID)

	countByStatus := countConcurrentStatuses(4, func(int) *apitest.Response { return server.Provider.Delete(path) })

	assert.Equal(t, map[int]int{http.StatusNoContent: 4}, countByStatus)
}

func TestErasureRevokesTokens(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignInNewUser()

	server.Provider.Delete(formatUserPath(client.User.ID)).RequireStatus(http.StatusNoContent)

	client.Get("/me").RequireStatus(http.StatusUnauthorized)
	postRefresh(server, client.RefreshToken).RequireStatus(http.StatusUnauthorized)
}

func TestCleanupDeletesOnlyExpiredRecords(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	requestResetCode(t, server, server.CreateUser())
	server.Clock.Advance(time.Hour)
	currentCode := requestResetCode(t, server, server.CreateUser())

	require.NoError(t, server.Services.Accounts.DeleteExpiredRecords(t.Context()))

	rows := databasetest.DumpRows(t, server.DB)
	assert.Len(t, rows["throttle_events"], 1)
	assert.Len(t, rows["password_codes"], 1)
	currentCode.requireAccepted()
}
