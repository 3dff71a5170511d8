package main

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/internal/database/databasetest"
	"sheaf/server/internal/processtest"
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
	i := processtest.NewInstallationOnDatabase(t, existingURL)
	i.Environment["DATABASE_URL"] = databaseURL.String()

	assert.Contains(t, i.RequireFailure("migrate"), "does not exist")
	assert.Regexp(t, `applied: [1-9]`, i.RequireSuccess("migrate", "--create-database"))
	assert.Contains(t, i.RequireSuccess("migrate", "--create-database"), "applied: 0")
}

func TestCommandsRefuseOutdatedSchema(t *testing.T) {
	t.Parallel()
	i := processtest.NewInstallationOnDatabase(t, databasetest.CreateEmpty(t))

	assert.Contains(t, i.RequireFailure("serve"), "run `sheaf-server migrate`")
	assert.Contains(t, i.RequireFailure("api-key", "list"), "run `sheaf-server migrate`")
}

func TestServeReportsAllInvalidVariables(t *testing.T) {
	t.Parallel()
	i := processtest.NewInstallationOnDatabase(t, databasetest.CreateEmpty(t))
	i.Environment = map[string]string{"JWT_SECRET": "short"}

	stderr := i.RequireFailure("serve")

	assert.Contains(t, stderr, "DATABASE_URL: is required")
	assert.Contains(t, stderr, "JWT_SECRET: must have at least 32 bytes, got 5")
}

func TestAPIKeyCreatePrintsOnlyTheKey(t *testing.T) {
	t.Parallel()

	assert.Regexp(t, `^sheaf_\w{52}\n$`, processtest.NewInstallation(t).RequireSuccess("api-key", "create", "--name", "News desk"))
}

func TestAPIKeyCommandsRefuseInvalidArguments(t *testing.T) {
	t.Parallel()
	i := processtest.NewInstallation(t)

	for expectedMessage, args := range map[string][]string{
		`required flag(s) "name"`:            {"api-key", "create"},
		"must start with a letter or digit":  {"api-key", "create", "--name", " "},
		`"terminal" already exists`:          {"api-key", "create", "--name", "terminal"},
		`active API key "unknown" not found`: {"api-key", "revoke", "--name", "unknown"},
		`unknown command "delete"`:           {"api-key", "delete"},
	} {
		assert.Contains(t, i.RequireFailure(args...), expectedMessage)
	}
}

func TestAPIKeyRevokeTakesEffectOnNextRequest(t *testing.T) {
	t.Parallel()
	i := processtest.NewInstallation(t)
	server := i.StartServer()
	server.Provider.Get("/provider/status").RequireStatus(http.StatusOK)

	i.RequireSuccess("api-key", "revoke", "--name", "terminal")

	server.Provider.Get("/provider/status").RequireStatus(http.StatusUnauthorized)
}

func TestAPIKeyListShowsRevokedKeyAndItsReplacement(t *testing.T) {
	t.Parallel()
	i := processtest.NewInstallation(t)
	i.RequireSuccess("api-key", "revoke", "--name", "terminal")
	i.RequireSuccess("api-key", "create", "--name", "terminal")

	assert.Regexp(t, `^NAME +CREATED +STATUS\nterminal +\S+ +revoked \S+\nterminal +\S+ +active\n$`, i.RequireSuccess("api-key", "list"))
}
