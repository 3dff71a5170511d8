package notification

import (
	"context"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"sheaf/server/internal/account/accounttest"
)

const isListeningCondition = "query = 'LISTEN " + listenChannel + "'"

func TestSubscribe_DeliversOnlyNewNotifications(t *testing.T) {
	for name, afterID := range map[string]*int{"without afterID": nil, "with afterID beyond the latest id": new(500)} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.recordPublication("WHEAT")
			batches := f.openSubscription(afterID)

			f.recordPublication("CORN")

			assert.Equal(t, []int{2}, getIDs(f.receiveBatch(batches)))
		})
	}
}

func TestSubscribe_DeliversBacklogInSeveralBatches(t *testing.T) {
	f := newFixture(t)
	f.recordWheatPublications(maxBatchSize + 5)

	batches := f.openSubscription(new(2))

	assert.Equal(t, makeIDRange(3, maxBatchSize+5), getIDs(append(f.receiveBatch(batches), f.receiveBatch(batches)...)))
}

func TestSubscribe_AppliesEntitlementsPerSubscriber(t *testing.T) {
	f := newFixture(t)
	cornBatches := f.openSubscription(nil)
	f.setEntitlements("CORN")
	f.reader = accounttest.CreatePrincipal(t, f.db, "COCOA")
	cocoaBatches := f.openSubscription(nil)

	f.recordPublication("WHEAT", "CORN", "COCOA")

	assert.Equal(t, []string{"CORN"}, f.receiveBatch(cornBatches)[0].CommodityCodes)
	assert.Equal(t, []string{"COCOA"}, f.receiveBatch(cocoaBatches)[0].CommodityCodes)
}

func TestSubscribe_EndsWithSession(t *testing.T) {
	for name, statement := range map[string]string{
		"logout":     "DELETE FROM sessions",
		"revocation": "UPDATE sessions SET revoked_at = now()",
		"disabling":  "UPDATE users SET is_disabled = true",
		"erasure":    "DELETE FROM users",
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			batches := f.openSubscription(nil)

			f.executeSQL(statement)
			f.recordPublication("WHEAT")

			assert.Nil(t, f.receiveBatch(batches))
		})
	}
}

func TestSubscribe_DeliversPublicationMissedWhileListenerReconnects(t *testing.T) {
	f := newFixture(t)
	batches := f.openSubscription(nil)
	f.waitForBackendCount(isListeningCondition, 1)
	f.executeSQL("SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = current_database() AND " + isListeningCondition)

	f.recordPublication("WHEAT")

	assert.Equal(t, []int{1}, getIDs(f.receiveBatch(batches)))
}

func TestSubscribe_ListensOnlyWhileSubscriptionsExist(t *testing.T) {
	f := newFixture(t)
	ctx, cancel := context.WithCancel(t.Context())
	_, err := f.service.Subscribe(ctx, f.reader, nil)
	require.NoError(t, err)
	f.waitForBackendCount(isListeningCondition, 1)

	cancel()
	f.waitForBackendCount(isListeningCondition, 0)

	f.openSubscription(nil)
	f.waitForBackendCount(isListeningCondition, 1)
}

func TestSubscribe_EndsBlockedSubscriptionWithoutDelayingOthers(t *testing.T) {
	f := newFixture(t)
	blockedBatches, activeBatches := f.openSubscription(nil), f.openSubscription(nil)

	for range maxQueuedBatchCount + 2 {
		f.recordPublication("WHEAT")
		require.Len(t, f.receiveBatch(activeBatches), 1)
	}

	for range maxQueuedBatchCount {
		require.NotEmpty(t, f.receiveBatch(blockedBatches))
	}
	assert.Nil(t, f.receiveBatch(blockedBatches))
}

func TestSubscribe_SharesQueriesAndOneListenerAmongSubscriptions(t *testing.T) {
	f := newFixture(t)
	var queryCount atomic.Int64
	require.NoError(t, f.db.Callback().Query().Register("count", func(*gorm.DB) { queryCount.Add(1) }))
	var receivers []func() []int
	for range 200 {
		batches := f.openSubscription(nil)
		receivers = append(receivers, func() []int { return getIDs(f.receiveBatch(batches)) })
	}
	f.waitForBackendCount(isListeningCondition, 1)
	queryCount.Store(0)

	f.recordPublication("WHEAT")

	for _, receiveIDs := range receivers {
		require.Equal(t, []int{1}, receiveIDs())
	}
	// Besides the publication's query, those of the last subscriptions may be in flight.
	assert.InDelta(t, 2, queryCount.Load(), 1)
}
