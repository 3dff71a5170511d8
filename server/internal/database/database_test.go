package database_test

import (
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"sheaf/server/internal/database"
	"sheaf/server/internal/database/databasetest"
)

func openEmptyDatabase(t *testing.T) *gorm.DB {
	return databasetest.OpenURL(t, databasetest.CreateEmpty(t))
}

func TestRunTransactionCommitsOnlySuccessfulRealRun(t *testing.T) {
	db := openEmptyDatabase(t)
	for _, testCase := range []struct {
		isDryRun    bool
		writeErr    error
		isCommitted bool
	}{
		{isDryRun: true},
		{isDryRun: true, writeErr: errors.New("refused")},
		{writeErr: errors.New("refused")},
		{isCommitted: true},
	} {
		err := database.RunTransaction(t.Context(), db, testCase.isDryRun, func(tx *gorm.DB) error {
			require.NoError(t, tx.Exec("CREATE TABLE items (id integer)").Error)
			return testCase.writeErr
		})

		assert.Equal(t, testCase.writeErr, err)
		assert.Equal(t, testCase.isCommitted, db.Migrator().HasTable("items"))
	}
}

func TestTimestampsAreScannedAsUTC(t *testing.T) {
	var timestamp time.Time

	require.NoError(t, openEmptyDatabase(t).Raw("SELECT '2026-03-29 01:30+02'::timestamptz").Scan(&timestamp).Error)

	assert.Equal(t, time.Date(2026, time.March, 28, 23, 30, 0, 0, time.UTC), timestamp)
}

func TestIdentityDependsOnDatabaseButNotOnURL(t *testing.T) {
	loadIdentity := func(databaseURL string) string {
		identity, err := database.LoadIdentity(t.Context(), databasetest.OpenURL(t, databaseURL))
		require.NoError(t, err)
		return identity
	}
	databaseURL := databasetest.CreateEmpty(t)
	_, proxyURL := databasetest.StartProxy(t, databaseURL)

	assert.Equal(t, loadIdentity(databaseURL), loadIdentity(proxyURL))
	assert.NotEqual(t, loadIdentity(databaseURL), loadIdentity(databasetest.CreateEmpty(t)))
}

func TestIsUnavailableDistinguishesTerminationFromRefusedQuery(t *testing.T) {
	db := openEmptyDatabase(t)

	assert.False(t, database.IsUnavailable(db.Exec("SELECT 1 / 0").Error))
	assert.True(t, database.IsUnavailable(db.Exec("SELECT pg_terminate_backend(pg_backend_pid())").Error))
}

func TestIsUnavailableAfterConnectionLossInTransaction(t *testing.T) {
	proxy, proxyURL := databasetest.StartProxy(t, databasetest.CreateEmpty(t))
	tx := databasetest.OpenURL(t, proxyURL).Begin()
	require.NoError(t, tx.Error)

	proxy.StartOutage()

	for _, err := range []error{tx.Exec("SELECT 1").Error, tx.Exec("SELECT 2").Error, tx.Commit().Error} {
		assert.True(t, database.IsUnavailable(err), "error: %v", err)
	}
}
