package jobs_test

import (
	"context"
	"fmt"
	"log/slog"
	"testing"
	"time"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"sheaf/server/internal/account"
	"sheaf/server/internal/database/databasetest"
	"sheaf/server/internal/jobs"
	"sheaf/server/internal/jobs/jobstest"
	"sheaf/server/internal/logtest"
	"sheaf/server/internal/mail"
	"sheaf/server/internal/mail/mailtest"
	"sheaf/server/internal/notification"
	"sheaf/server/internal/oapi"
	"sheaf/server/internal/tcptest"
)

const recipient = "client@example.com"

type fixture struct {
	t      *testing.T
	db     *gorm.DB
	queue  *jobstest.Queue
	smtp   *mailtest.Server
	logs   *logtest.Buffer
	runner jobs.Runner
}

func newFixture(t *testing.T) *fixture {
	t.Parallel()
	db := databasetest.Open(t)
	f := &fixture{t: t, db: db, queue: jobstest.OpenQueue(t, db), smtp: mailtest.StartServer(t), logs: logtest.NewBuffer(t)}
	outbox := mail.NewOutbox(db, time.Now)
	accounts, err := account.NewService(db, time.Now, outbox, account.Settings{Secret: []byte("secret"), PasswordHashCost: bcrypt.MinCost})
	require.NoError(t, err)
	redisOptions, err := redis.ParseURL(f.queue.RedisURL)
	require.NoError(t, err)
	f.runner = jobs.Runner{
		Redis:            *redisOptions,
		DatabaseIdentity: f.queue.DatabaseIdentity,
		Accounts:         accounts,
		Notifications:    notification.NewService(db, time.Now),
		Outbox:           outbox,
		MailSender:       mailtest.NewSender(t, f.smtp.Address),
		Logger:           slog.New(slog.NewTextHandler(f.logs, nil)),
	}
	return f
}

func (f *fixture) startRunner() {
	result := make(chan error, 1)
	go func() { result <- f.runner.Run(f.t.Context()) }()
	f.t.Cleanup(func() { assert.NoError(f.t, <-result) })
}

func (f *fixture) inviteUser(email string) {
	_, err := f.runner.Accounts.CreateUser(f.t.Context(), oapi.UserInput{Email: email, DisplayName: "Test Client"})
	require.NoError(f.t, err)
}

func (f *fixture) inviteUsers(userCount int) {
	for index := range userCount {
		f.inviteUser(fmt.Sprintf("client-%d@example.com", index))
	}
}

func (f *fixture) waitUntil(condition func() bool) {
	f.t.Helper()
	require.Eventually(f.t, condition, time.Minute, 20*time.Millisecond)
}

func (f *fixture) waitUntilTableIsEmpty(tableName string) {
	f.t.Helper()
	f.waitUntil(func() bool {
		var rowCount int64
		return f.db.Table(tableName).Count(&rowCount).Error == nil && rowCount == 0
	})
}

func TestMailedInvitationCodeSetsPassword(t *testing.T) {
	f := newFixture(t)
	f.startRunner()

	f.inviteUser(recipient)

	message := f.smtp.ReceiveMessage()
	confirmation := oapi.PasswordResetConfirmation{Email: message.To, Code: mailtest.ExtractCode(t, message), Password: "new-password"}
	assert.NoError(t, f.runner.Accounts.ConfirmPasswordReset(t.Context(), confirmation))
}

func TestMailIsSentAfterRedisOutage(t *testing.T) {
	f := newFixture(t)
	f.queue.Proxy.StartOutage()
	f.startRunner()
	f.inviteUser(recipient)
	f.logs.WaitForMatch("enqueue task in Redis")

	f.queue.Proxy.EndOutage()

	assert.Equal(t, recipient, f.smtp.ReceiveMessage().To)
}

func TestMailIsSentAfterSMTPOutage(t *testing.T) {
	f := newFixture(t)
	smtpProxy := tcptest.StartProxy(t, "tcp", f.smtp.Address)
	smtpProxy.StartOutage()
	f.runner.MailSender = mailtest.NewSender(t, smtpProxy.Address)
	f.startRunner()
	f.inviteUser(recipient)
	f.logs.WaitForMatch("mail delivery failed")

	smtpProxy.EndOutage()

	assert.Equal(t, recipient, f.smtp.ReceiveMessage().To)
}

// blockingSender occupies its worker until release is closed.
type blockingSender struct {
	mail.Sender
	release chan struct{}
}

func (s blockingSender) Send(ctx context.Context, message mail.Message) error {
	<-s.release
	return s.Sender.Send(ctx, message)
}

func TestEachMailIsSentOnceAfterRedisLosesItsTasks(t *testing.T) {
	const mailCount = 10
	f := newFixture(t)
	sender := blockingSender{Sender: f.runner.MailSender, release: make(chan struct{})}
	f.runner.MailSender = sender
	f.inviteUsers(mailCount)
	f.startRunner()
	f.waitUntil(func() bool { return f.queue.CountTasks() == mailCount })

	f.queue.DeleteKeys()
	close(sender.release)

	f.waitUntilTableIsEmpty("outbox_messages")
	assert.Equal(t, mailCount, f.smtp.CountPendingMessages())
}

func TestTwoRunnersSendEachMailOnce(t *testing.T) {
	const mailCount = 20
	f := newFixture(t)
	f.inviteUsers(mailCount)

	f.startRunner()
	f.startRunner()

	f.waitUntilTableIsEmpty("outbox_messages")
	assert.Equal(t, mailCount, f.smtp.CountPendingMessages())
}

func TestRunnerDeletesExpiredThrottleEvents(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.db.Exec(`
		INSERT INTO throttle_events (action, email_hmac, address_hmac, expires_at)
		VALUES ('login', '', '', now() - interval '1 minute')`).Error)

	f.startRunner()

	f.waitUntilTableIsEmpty("throttle_events")
}

func TestRunnerDeletesExpiredNotifications(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.db.Exec(`INSERT INTO notifications (kind, created_at) VALUES ('forecast', now() - interval '1 year')`).Error)

	f.startRunner()

	f.waitUntilTableIsEmpty("notifications")
}
