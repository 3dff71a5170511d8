// Package jobs runs the background work of a server process.
//
// PostgreSQL records which mail is owed and when to retry it. Redis only
// distributes the deliveries, so a task that Redis loses is enqueued again.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"sheaf/server/internal/account"
	"sheaf/server/internal/mail"
	"sheaf/server/internal/notification"
)

const (
	workerCount           = 4
	workerPollInterval    = 250 * time.Millisecond
	workerShutdownTimeout = 5 * time.Second
	outboxPollInterval    = 500 * time.Millisecond
	cleanupInterval       = 10 * time.Minute
)

// Runner delivers mail and deletes expired records. Any number of processes may
// run one on the same database.
type Runner struct {
	Redis redis.Options
	// DatabaseIdentity selects the queue, so that databases can share one Redis.
	DatabaseIdentity string
	Accounts         *account.Service
	Notifications    *notification.Service
	Outbox           *mail.Outbox
	MailSender       mail.Sender
	Logger           *slog.Logger
}

// Run blocks until ctx is done and the running tasks have finished. It outlasts
// outages of Redis, PostgreSQL and the mail server.
func (r Runner) Run(ctx context.Context) error {
	redisClient := redis.NewClient(&r.Redis)
	defer redisClient.Close()

	server := asynq.NewServerFromRedisClient(redisClient, asynq.Config{
		Concurrency:       workerCount,
		Queues:            map[string]int{FormatQueueName(r.DatabaseIdentity): 1},
		TaskCheckInterval: workerPollInterval,
		ShutdownTimeout:   workerShutdownTimeout,
		Logger:            asynqLogger{r.Logger.With("component", "asynq")},
		LogLevel:          asynq.WarnLevel,
	})
	handlers := asynq.NewServeMux()
	handlers.HandleFunc(mailTaskType, r.handleMailTask)
	if err := server.Start(handlers); err != nil {
		return fmt.Errorf("start job workers: %w", err)
	}
	defer server.Shutdown()

	client := asynq.NewClientFromRedisClient(redisClient)
	enqueueMail := func(ctx context.Context) error { return r.enqueueDueMail(ctx, client) }
	var group sync.WaitGroup
	group.Go(func() { r.runPeriodically(ctx, "enqueue mail", outboxPollInterval, enqueueMail) })
	group.Go(func() { r.runPeriodically(ctx, "cleanup", cleanupInterval, r.deleteExpiredRecords) })
	group.Wait()
	return nil
}

func (r Runner) deleteExpiredRecords(ctx context.Context) error {
	return errors.Join(r.Accounts.DeleteExpiredRecords(ctx), r.Notifications.DeleteExpiredNotifications(ctx))
}

// FormatQueueName returns the name of the asynq queue of a database.
func FormatQueueName(databaseIdentity string) string {
	return "sheaf-" + databaseIdentity
}

// runPeriodically logs only the first failure of an outage, and the recovery.
func (r Runner) runPeriodically(ctx context.Context, name string, interval time.Duration, job func(context.Context) error) {
	var isFailing bool
	for {
		err := job(ctx)
		switch {
		case ctx.Err() != nil:
			return
		case err != nil && !isFailing:
			r.Logger.Error("periodic job failed", "job", name, "error", err)
		case err == nil && isFailing:
			r.Logger.Info("periodic job recovered", "job", name)
		}
		isFailing = err != nil

		select {
		case <-ctx.Done():
			return
		case <-time.After(interval):
		}
	}
}
