package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/internal/database"
	"sheaf/server/internal/database/databasetest"
)

func TestRequireCurrentSchemaRefusesEmptyDatabase(t *testing.T) {
	db := databasetest.OpenURL(t, databasetest.CreateEmpty(t))

	assert.ErrorContains(t, database.RequireCurrentSchema(t.Context(), db), "run `sheaf-server migrate`")
}

func TestMigrateIsIdempotent(t *testing.T) {
	db := databasetest.Open(t)

	appliedCount, err := database.Migrate(t.Context(), db)

	require.NoError(t, err)
	assert.Zero(t, appliedCount)
	assert.NoError(t, database.RequireCurrentSchema(t.Context(), db))
}
