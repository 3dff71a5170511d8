package notification

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"sheaf/server/internal/account/accounttest"
)

// startBlockedPublisher records a publication concurrently and returns once that
// transaction waits for a lock.
func (f fixture) startBlockedPublisher() *errgroup.Group {
	var publisher errgroup.Group
	publisher.Go(func() error {
		return f.db.Transaction(func(tx *gorm.DB) error { return Record(tx, newPublication("CORN")) })
	})
	f.waitForBackendCount("wait_event_type = 'Lock'", 1)
	return &publisher
}

func TestRecord_SkipsUserWhoIsEntitledOnlyLater(t *testing.T) {
	f := newFixture(t)
	f.recordPublication("COCOA")

	f.setEntitlements("COCOA")

	assert.Empty(t, f.listNotifications(new(0)).Items)
}

func TestRecord_SkipsDisabledUser(t *testing.T) {
	f := newFixture(t)
	f.executeSQL("UPDATE users SET is_disabled = true")
	f.recordPublication("WHEAT")

	f.executeSQL("UPDATE users SET is_disabled = false")

	assert.Empty(t, f.listNotifications(new(0)).Items)
}

func TestRecord_RollsBackWithTransaction(t *testing.T) {
	f := newFixture(t)
	tx := f.db.Begin()
	require.NoError(t, Record(tx, newPublication("WHEAT")))

	require.NoError(t, tx.Rollback().Error)

	assert.Empty(t, f.listNotifications(new(0)).Items)
}

func TestRecord_AssignsIDsInCommitOrder(t *testing.T) {
	f := newFixture(t)
	firstTransaction := f.db.Begin()
	defer firstTransaction.Rollback()
	require.NoError(t, Record(firstTransaction, newPublication("WHEAT")))
	secondPublisher := f.startBlockedPublisher()
	afterID := f.listNotifications(new(0)).LatestID

	require.NoError(t, firstTransaction.Commit().Error)
	require.NoError(t, secondPublisher.Wait())

	assert.Equal(t, []int{1, 2}, getIDs(f.listNotifications(&afterID).Items))
}

func TestRecord_SucceedsWhileRecipientIsErased(t *testing.T) {
	f := newFixture(t)
	erasedUserID := accounttest.CreatePrincipal(t, f.db, "CORN").UserID
	erasure := f.db.Begin()
	defer erasure.Rollback()
	require.NoError(t, erasure.Exec("DELETE FROM users WHERE id = ?", erasedUserID).Error)
	publisher := f.startBlockedPublisher()

	require.NoError(t, erasure.Commit().Error)

	require.NoError(t, publisher.Wait())
	assert.Len(t, f.listNotifications(new(0)).Items, 1)
}

func TestWithdraw_RemovesOnlyThatItem(t *testing.T) {
	f := newFixture(t)
	publication := f.recordPublication("WHEAT", "CORN")

	require.NoError(t, Withdraw(f.db, publication.Subjects[0].ItemID))

	assert.Equal(t, []string{"CORN"}, f.listNotifications(nil).Items[0].CommodityCodes)
}
