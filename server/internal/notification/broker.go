package notification

import (
	"context"
	"log/slog"
	"sync"
	"time"

	"gorm.io/gorm"

	"sheaf/server/internal/oapi"
)

const (
	// pollInterval bounds how long the subscription of an ended session stays
	// open, and the delay while the LISTEN connection is broken undetected.
	pollInterval = 15 * time.Second
	retryDelay   = time.Second
	// maxQueuedBatchCount is how far a receiver may fall behind.
	maxQueuedBatchCount = 32
)

type subscription struct {
	cursor  cursor
	batches chan []oapi.Notification
	// isPending is set if the database may hold notifications after cursor.
	isPending bool
}

// broker serves all subscriptions of a process from one LISTEN connection and
// one query per publication.
type broker struct {
	db *gorm.DB

	// mutex guards the fields below and those of every subscription.
	mutex         sync.Mutex
	subscriptions map[*subscription]bool
	// stopWorkers and dispatchSignal belong to the running goroutines.
	stopWorkers    context.CancelFunc
	dispatchSignal chan struct{}
}

func newBroker(db *gorm.DB) *broker {
	return &broker{db: db, subscriptions: map[*subscription]bool{}}
}

func (b *broker) subscribe(ctx context.Context, start cursor) <-chan []oapi.Notification {
	added := &subscription{cursor: start, batches: make(chan []oapi.Notification, maxQueuedBatchCount)}
	b.mutex.Lock()
	defer b.mutex.Unlock()
	if len(b.subscriptions) == 0 {
		b.startWorkersLocked()
	}
	b.subscriptions[added] = true
	b.markPendingLocked(added)
	context.AfterFunc(ctx, func() {
		b.mutex.Lock()
		defer b.mutex.Unlock()
		b.removeLocked(added)
	})
	return added.batches
}

func (b *broker) startWorkersLocked() {
	ctx, cancel := context.WithCancel(context.Background())
	b.stopWorkers, b.dispatchSignal = cancel, make(chan struct{}, 1)
	go runListener(ctx, b.db, b.markAllPending)
	go b.runDispatcher(ctx, b.dispatchSignal)
}

func (b *broker) removeLocked(subscription *subscription) {
	if !b.subscriptions[subscription] {
		return
	}
	delete(b.subscriptions, subscription)
	close(subscription.batches)
	if len(b.subscriptions) == 0 {
		b.stopWorkers()
	}
}

func (b *broker) markPendingLocked(subscription *subscription) {
	subscription.isPending = true
	select {
	case b.dispatchSignal <- struct{}{}:
	default:
	}
}

func (b *broker) markAllPending() {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	for subscription := range b.subscriptions {
		b.markPendingLocked(subscription)
	}
}

func (b *broker) runDispatcher(ctx context.Context, signal <-chan struct{}) {
	pollTimer := time.NewTimer(pollInterval)
	defer pollTimer.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-pollTimer.C:
			pollTimer.Reset(pollInterval)
			b.markAllPending()
		case <-signal:
			if err := b.dispatchPending(ctx); err != nil && ctx.Err() == nil {
				slog.Warn("notification dispatch failed", "error", err)
				pollTimer.Reset(retryDelay)
			}
		}
	}
}

func (b *broker) dispatchPending(ctx context.Context) error {
	subscriptions, cursors := b.takePending(ctx)
	if len(subscriptions) == 0 {
		return nil
	}
	batches, err := fetchBatches(ctx, b.db, cursors)
	if err != nil {
		return err
	}
	b.mutex.Lock()
	defer b.mutex.Unlock()
	for index, subscription := range subscriptions {
		if b.subscriptions[subscription] {
			b.deliverLocked(subscription, batches[index])
		}
	}
	return nil
}

func (b *broker) takePending(ctx context.Context) (subscriptions []*subscription, cursors []cursor) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	// A stopped dispatcher must not take the subscriptions of its successor.
	if ctx.Err() != nil {
		return nil, nil
	}
	for subscription := range b.subscriptions {
		if subscription.isPending {
			subscription.isPending = false
			subscriptions, cursors = append(subscriptions, subscription), append(cursors, subscription.cursor)
		}
	}
	return subscriptions, cursors
}

func (b *broker) deliverLocked(subscription *subscription, batch batch) {
	if !batch.isSessionActive {
		b.removeLocked(subscription)
		return
	}
	if len(batch.notifications) == 0 {
		return
	}
	select {
	case subscription.batches <- batch.notifications:
		subscription.cursor.afterID = batch.getLastID()
		if batch.isFull() {
			b.markPendingLocked(subscription)
		}
	default:
		// The client reconnects with afterId and receives the rest.
		b.removeLocked(subscription)
	}
}
