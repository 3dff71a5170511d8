package jobs

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
)

const (
	mailTaskType = "mail:deliver"
	// uniquenessTTL is the time after which a waiting entry is enqueued again.
	uniquenessTTL = 30 * time.Second
)

func (r Runner) enqueueDueMail(ctx context.Context, client *asynq.Client) error {
	ids, err := r.Outbox.ListDueIDs(ctx)
	if err != nil {
		return err
	}
	for _, id := range ids {
		_, err := client.EnqueueContext(ctx, asynq.NewTask(mailTaskType, []byte(id.String())),
			asynq.Queue(FormatQueueName(r.DatabaseIdentity)), asynq.Unique(uniquenessTTL), asynq.MaxRetry(0))
		if err != nil && !errors.Is(err, asynq.ErrDuplicateTask) {
			return fmt.Errorf("enqueue task in Redis: %w", err)
		}
	}
	return nil
}

// handleMailTask completes the task after a failed delivery too, because the
// outbox schedules the retry.
func (r Runner) handleMailTask(ctx context.Context, task *asynq.Task) error {
	id, err := uuid.ParseBytes(task.Payload())
	if err != nil {
		return fmt.Errorf("parse outbox id: %w", err)
	}
	if err := r.Outbox.Deliver(ctx, id, r.Accounts, r.MailSender); err != nil {
		r.Logger.Warn("mail delivery failed", "outboxId", id, "error", err)
	}
	return nil
}
