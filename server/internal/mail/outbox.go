package mail

import (
	"cmp"
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sheaf/server/internal/oapi"
)

const (
	sendTimeout = 30 * time.Second
	// leaseDuration is the time after which the delivery of a crashed process is retried.
	leaseDuration = 2 * sendTimeout
	minRetryDelay = time.Second
	maxRetryDelay = 15 * time.Minute
	// overdueAge is the age at which an entry without any attempt counts as failed.
	overdueAge       = time.Minute
	maxDueBatchSize  = 100
	undeliveredError = "no job worker has delivered the mail: check REDIS_URL"
)

type outboxMessage struct {
	ID            uuid.UUID
	UserID        uuid.UUID
	Kind          Kind
	AttemptCount  int
	LastError     string
	NextAttemptAt time.Time
	CreatedAt     time.Time
}

// Outbox holds the mail that has not been sent yet.
type Outbox struct {
	db  *gorm.DB
	now func() time.Time
}

// NewOutbox returns the outbox of db.
func NewOutbox(db *gorm.DB, now func() time.Time) *Outbox {
	return &Outbox{db: db, now: now}
}

// Add schedules a mail as part of the transaction tx. It replaces a pending mail
// of the same kind, so that an outage does not end in several competing codes.
func (o *Outbox) Add(tx *gorm.DB, kind Kind, userID uuid.UUID) error {
	now := o.now()
	return tx.Clauses(clause.OnConflict{
		Columns: []clause.Column{{Name: "user_id"}, {Name: "kind"}},
		// With a new id, a delivery in progress cannot delete the entry.
		DoUpdates: clause.AssignmentColumns([]string{"id", "next_attempt_at"}),
	}).Create(&outboxMessage{ID: uuid.New(), UserID: userID, Kind: kind, NextAttemptAt: now, CreatedAt: now}).Error
}

// ListDueIDs returns the entries that are ready for a delivery attempt.
func (o *Outbox) ListDueIDs(ctx context.Context) ([]uuid.UUID, error) {
	var ids []uuid.UUID
	err := o.db.WithContext(ctx).Model(&outboxMessage{}).Where("next_attempt_at <= ?", o.now()).
		Order("next_attempt_at").Limit(maxDueBatchSize).Pluck("id", &ids).Error
	return ids, err
}

// Deliver sends an entry and deletes it, or schedules a retry. It does nothing
// unless the entry is due, so concurrent and repeated calls send one mail.
func (o *Outbox) Deliver(ctx context.Context, id uuid.UUID, composer Composer, sender Sender) error {
	var entry outboxMessage
	lease := o.db.WithContext(ctx).Raw(`
		UPDATE outbox_messages SET next_attempt_at = ?, attempt_count = attempt_count + 1
		WHERE id = ? AND next_attempt_at <= ? RETURNING *`,
		o.now().Add(leaseDuration), id, o.now()).Scan(&entry)
	if lease.Error != nil || lease.RowsAffected == 0 {
		return lease.Error
	}

	sendErr := composeAndSend(ctx, entry, composer, sender)
	// The outcome is recorded during a shutdown too.
	db := o.db.WithContext(context.WithoutCancel(ctx))
	if sendErr == nil {
		return db.Delete(&entry).Error
	}
	retry := outboxMessage{
		LastError:     sendErr.Error(),
		NextAttemptAt: o.now().Add(computeRetryDelay(o.now().Sub(entry.CreatedAt))),
	}
	return errors.Join(sendErr, db.Model(&entry).Updates(retry).Error)
}

// ListFailedJobs returns the entries that failed or are overdue, oldest first.
func (o *Outbox) ListFailedJobs(ctx context.Context) ([]oapi.FailedJob, error) {
	var entries []outboxMessage
	err := o.db.WithContext(ctx).Where("last_error <> '' OR created_at <= ?", o.now().Add(-overdueAge)).
		Order("created_at").Find(&entries).Error
	failedJobs := make([]oapi.FailedJob, len(entries))
	for index, entry := range entries {
		failedJobs[index] = oapi.FailedJob{
			Kind:         "mail:" + string(entry.Kind),
			CreatedAt:    entry.CreatedAt,
			AttemptCount: entry.AttemptCount,
			LastError:    cmp.Or(entry.LastError, undeliveredError),
		}
	}
	return failedJobs, err
}

func composeAndSend(ctx context.Context, entry outboxMessage, composer Composer, sender Sender) error {
	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	message, err := composer.ComposeMail(ctx, entry.Kind, entry.UserID)
	if err != nil || message == nil {
		return err
	}
	return sender.Send(ctx, *message)
}

// computeRetryDelay backs off in proportion to the entry's age, so that a short
// outage causes a short delay.
func computeRetryDelay(age time.Duration) time.Duration {
	return min(max(age/4, minRetryDelay), maxRetryDelay)
}
