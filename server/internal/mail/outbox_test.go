package mail_test

import (
	"context"
	"errors"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"sheaf/server/internal/account/accounttest"
	"sheaf/server/internal/database/databasetest"
	"sheaf/server/internal/mail"
	"sheaf/server/internal/oapi"
)

var errMailboxFull = errors.New("452 mailbox full")

// outboxFixture holds an outbox with one entry. It is its own Composer.
type outboxFixture struct {
	t      *testing.T
	db     *gorm.DB
	now    time.Time
	userID uuid.UUID
	outbox *mail.Outbox
}

type senderFunc func() error

func (send senderFunc) Send(context.Context, mail.Message) error { return send() }

func newOutboxFixture(t *testing.T) *outboxFixture {
	t.Parallel()
	f := &outboxFixture{t: t, db: databasetest.Open(t), now: time.Date(2026, time.March, 30, 9, 0, 0, 0, time.UTC)}
	f.userID = accounttest.CreatePrincipal(t, f.db).UserID
	f.outbox = mail.NewOutbox(f.db, func() time.Time { return f.now })
	require.NoError(t, f.addEntry())
	return f
}

func (f *outboxFixture) ComposeMail(context.Context, mail.Kind, uuid.UUID) (*mail.Message, error) {
	return &mail.Message{}, nil
}

func (f *outboxFixture) addEntry() error {
	return f.outbox.Add(f.db, "invitation", f.userID)
}

func (f *outboxFixture) listDueIDs() []uuid.UUID {
	ids, err := f.outbox.ListDueIDs(f.t.Context())
	require.NoError(f.t, err)
	return ids
}

func (f *outboxFixture) deliverEntry(send senderFunc) error {
	return f.outbox.Deliver(f.t.Context(), f.listDueIDs()[0], f, send)
}

func (f *outboxFixture) assertDueAfter(delay time.Duration) {
	f.t.Helper()
	f.now = f.now.Add(delay - time.Millisecond)
	assert.Empty(f.t, f.listDueIDs())
	f.now = f.now.Add(time.Millisecond)
	assert.Len(f.t, f.listDueIDs(), 1)
}

func TestFailedDeliveryIsRetriedWithGrowingBoundedDelay(t *testing.T) {
	f := newOutboxFixture(t)
	createdAt := f.now
	for _, retry := range []struct{ age, expectedDelay time.Duration }{
		{0, time.Second}, {4 * time.Minute, time.Minute}, {72 * time.Hour, 15 * time.Minute},
	} {
		f.now = createdAt.Add(retry.age)

		require.ErrorIs(t, f.deliverEntry(func() error { return errMailboxFull }), errMailboxFull)

		f.assertDueAfter(retry.expectedDelay)
	}
}

func TestFailedDeliveryIsListedWithItsError(t *testing.T) {
	f := newOutboxFixture(t)
	require.Error(t, f.deliverEntry(func() error { return errMailboxFull }))

	failedJobs, err := f.outbox.ListFailedJobs(t.Context())

	require.NoError(t, err)
	assert.Equal(t, []oapi.FailedJob{{Kind: "mail:invitation", CreatedAt: f.now, AttemptCount: 1, LastError: "452 mailbox full"}}, failedJobs)
}

func TestInterruptedDeliveryIsDueAfterItsLease(t *testing.T) {
	f := newOutboxFixture(t)

	require.Panics(t, func() { _ = f.deliverEntry(func() error { panic("worker crashed") }) })

	f.assertDueAfter(time.Minute)
}

func TestEntryAddedDuringDeliveryIsKept(t *testing.T) {
	f := newOutboxFixture(t)

	require.NoError(t, f.deliverEntry(f.addEntry))

	assert.Len(t, f.listDueIDs(), 1)
}
