package main

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/internal/database/databasetest"
)

func TestMigrateCreatesDatabaseOnlyOnRequest(t *testing.T) {
	t.Parallel()
	existingURL := databasetest.CreateEmpty(t)
	db := databasetest.OpenURL(t, existingURL)
	databaseName := "sheaf-test-" + uuid.NewString()
	t.Cleanup(func() { assert.NoError(t, db.Exec(`DROP DATABASE IF EXISTS "`+databaseName+`"`).Error) })
	databaseURL, err := url.Parse(existingURL)
	require.NoError(t, err)
	databaseURL.Path = databaseName
	i := &installation{t: t, environment: map[string]string{"DATABASE_URL": databaseURL.String()}}

	assert.Contains(t, i.requireFailure("migrate"), "does not exist")
	assert.Regexp(t, `applied: [1-9]`, i.requireSuccess("migrate", "--create-database"))
	assert.Contains(t, i.requireSuccess("migrate", "--create-database"), "applied: 0")
}

func TestCommandsRefuseOutdatedSchema(t *testing.T) {
	t.Parallel()
	i := newInstallationOnDatabase(t, databasetest.CreateEmpty(t))

	assert.Contains(t, i.requireFailure("serve"), "run `sheaf-server migrate`")
	assert.Contains(t, i.requireFailure("api-key", "list"), "run `sheaf-server migrate`")
}

func TestServeReportsAllInvalidVariables(t *testing.T) {
	t.Parallel()
	i := &installation{t: t, environment: map[string]string{"JWT_SECRET": "short"}}

	stderr := i.requireFailure("serve")

	assert.Contains(t, stderr, "DATABASE_URL: is required")
	assert.Contains(t, stderr, "JWT_SECRET: must have at least 32 bytes, got 5")
}

func TestAPIKeyCreatePrintsOnlyTheKey(t *testing.T) {
	t.Parallel()

	assert.Regexp(t, `^sheaf_\w{52}\n$`, newInstallation(t).requireSuccess("api-key", "create", "--name", "News desk"))
}

func TestAPIKeyCommandsRefuseInvalidArguments(t *testing.T) {
	t.Parallel()
	i := newInstallation(t)

	for expectedMessage, args := range map[string][]string{
		`required flag(s) "name"`:            {"api-key", "create"},
		"must start with a letter or digit":  {"api-key", "create", "--name", " "},
		`"terminal" already exists`:          {"api-key", "create", "--name", "terminal"},
		`active API key "unknown" not found`: {"api-key", "revoke", "--name", "unknown"},
		`unknown command "delete"`:           {"api-key", "delete"},
	} {
		assert.Contains(t, i.requireFailure(args...), expectedMessage)
	}
}

func TestAPIKeyRevokeTakesEffectOnNextRequest(t *testing.T) {
	t.Parallel()
	i := newInstallation(t)
	server := i.startServer()
	server.Provider.Get("/provider/status").RequireStatus(http.StatusOK)

	i.requireSuccess("api-key", "revoke", "--name", "terminal")

	server.Provider.Get("/provider/status").RequireStatus(http.StatusUnauthorized)
}

func TestAPIKeyListShowsRevokedKeyAndItsReplacement(t *testing.T) {
	t.Parallel()
	i := newInstallation(t)
	i.requireSuccess("api-key", "revoke", "--name", "terminal")
	i.requireSuccess("api-key", "create", "--name", "terminal")

	assert.Regexp(t, `^NAME +CREATED +STATUS\nterminal +\S+ +revoked \S+\nterminal +\S+ +active\n$`, i.requireSuccess("api-key", "list"))
}
