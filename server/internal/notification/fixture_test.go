package notification

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"sheaf/server/internal/account"
	"sheaf/server/internal/account/accounttest"
	"sheaf/server/internal/database/databasetest"
	"sheaf/server/internal/oapi"
)

// receiveTimeout is below pollInterval, so that polling cannot mask a lost signal.
const receiveTimeout = pollInterval - time.Second

type fixture struct {
	t       *testing.T
	db      *gorm.DB
	service *Service
	// reader is entitled to WHEAT and CORN.
	reader account.Principal
}

func newFixture(t *testing.T) fixture {
	t.Parallel()
	db := databasetest.Open(t)
	return fixture{t: t, db: db, service: NewService(db, time.Now), reader: accounttest.CreatePrincipal(t, db, "WHEAT", "CORN")}
}

func newPublication(commodityCodes ...string) Publication {
	publication := Publication{Kind: oapi.NotificationKindForecast, CreatedAt: time.Now()}
	for _, code := range commodityCodes {
		publication.Subjects = append(publication.Subjects, Subject{CommodityCode: code, ItemID: uuid.New()})
	}
	return publication
}

func (f fixture) recordPublication(commodityCodes ...string) Publication {
	publication := newPublication(commodityCodes...)
	require.NoError(f.t, f.db.Transaction(func(tx *gorm.DB) error { return Record(tx, publication) }))
	return publication
}

func (f fixture) recordWheatPublications(publicationCount int) {
	tx := f.db.Begin()
	for range publicationCount {
		require.NoError(f.t, Record(tx, newPublication("WHEAT")))
	}
	require.NoError(f.t, tx.Commit().Error)
}

func (f fixture) executeSQL(statement string, values ...any) {
	require.NoError(f.t, f.db.Exec(statement, values...).Error)
}

func (f fixture) setEntitlements(codes ...string) {
	f.executeSQL("UPDATE users SET entitlements = ?", pq.StringArray(codes))
}

func (f fixture) listNotifications(afterID *int) oapi.NotificationList {
	list, err := f.service.ListNotifications(f.t.Context(), f.reader, afterID)
	require.NoError(f.t, err)
	return list
}

func (f fixture) openSubscription(afterID *int) <-chan []oapi.Notification {
	batches, err := f.service.Subscribe(f.t.Context(), f.reader, afterID)
	require.NoError(f.t, err)
	return batches
}

// receiveBatch returns nil if the subscription has ended.
func (f fixture) receiveBatch(batches <-chan []oapi.Notification) []oapi.Notification {
	select {
	case notifications := <-batches:
		return notifications
	case <-time.After(receiveTimeout):
		f.t.Fatalf("no batch within %s", receiveTimeout)
		return nil
	}
}

// waitForBackendCount waits until expectedCount connections match condition.
func (f fixture) waitForBackendCount(condition string, expectedCount int64) {
	require.Eventually(f.t, func() bool {
		var backendCount int64
		err := f.db.Table("pg_stat_activity").Where("datname = current_database()").Where(condition).Count(&backendCount).Error
		return err == nil && backendCount == expectedCount
	}, receiveTimeout, 10*time.Millisecond)
}

func getIDs(notifications []oapi.Notification) []int {
	var ids []int
	for _, notification := range notifications {
		ids = append(ids, notification.ID)
	}
	return ids
}

func makeIDRange(firstID, lastID int) []int {
	var ids []int
	for id := firstID; id <= lastID; id++ {
		ids = append(ids, id)
	}
	return ids
}
