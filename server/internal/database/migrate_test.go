package database_test

import (
	"testing"

	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"sheaf/server/internal/database"
	"sheaf/server/internal/database/databasetest"
	"sheaf/server/migrations"
)

func TestRequireCurrentSchemaRefusesOnePendingMigration(t *testing.T) {
	db := databasetest.Open(t)
	require.NoError(t, db.Exec("DELETE FROM goose_db_version WHERE id = (SELECT max(id) FROM goose_db_version)").Error)

	assert.ErrorContains(t, database.RequireCurrentSchema(t.Context(), db), "run `sheaf-server migrate`")
}

func TestConcurrentMigrationsBothSucceed(t *testing.T) {
	db := openEmptyDatabase(t)

	var group errgroup.Group
	for range 2 {
		group.Go(func() error {
			_, err := database.Migrate(t.Context(), db)
			return err
		})
	}

	require.NoError(t, group.Wait())
	assert.NoError(t, database.RequireCurrentSchema(t.Context(), db))
}

func TestMigrationsApplyAgainAfterRollback(t *testing.T) {
	db := databasetest.Open(t)
	pool, err := db.DB()
	require.NoError(t, err)
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files)
	require.NoError(t, err)
	_, err = provider.DownTo(t.Context(), 0)
	require.NoError(t, err)

	appliedCount, err := database.Migrate(t.Context(), db)

	require.NoError(t, err)
	assert.Len(t, provider.ListSources(), appliedCount)
}
