package httpapi_test

import (
	"encoding/hex"
	"fmt"
	"net/http"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/internal/database/databasetest"
	"sheaf/server/internal/httpapi/apitest"
)

// createSecrets makes the server handle every kind of secret, and returns them.
func createSecrets(t *testing.T, server *apitest.Server, client *apitest.Client) []string {
	client.Get("/me?token=" + client.Token).RequireStatus(http.StatusOK)
	var refreshClaims jwt.RegisteredClaims
	_, _, err := jwt.NewParser().ParseUnverified(client.RefreshToken, &refreshClaims)
	require.NoError(t, err)
	return []string{
		apitest.Password, server.Provider.Token, client.Token, client.RefreshToken, refreshClaims.ID,
		rotateRefreshToken(server, client.RefreshToken), requestResetCode(t, server, client.User).digits,
	}
}

func TestDatabaseContainsNoSecret(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	secrets := createSecrets(t, server, server.SignInNewUser())

	dump := fmt.Sprint(databasetest.DumpRows(t, server.DB))

	for _, secret := range secrets {
		assert.NotContains(t, dump, secret)
		assert.NotContains(t, dump, hex.EncodeToString([]byte(secret)))
	}
}

func TestLogContainsNoSecretOrEmail(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignInNewUser()
	conflictingInput := newUserInput()
	conflictingInput.Email = client.User.Email
	server.Provider.Post(usersPath, conflictingInput).RequireStatus(http.StatusConflict)

	for _, secret := range append(createSecrets(t, server, client), client.User.Email) {
		assert.NotContains(t, server.Logs.String(), secret)
	}
}
