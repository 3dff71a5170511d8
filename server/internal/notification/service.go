package notification

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"sheaf/server/internal/account"
	"sheaf/server/internal/oapi"
)

// recentNotificationCount bounds the list that is returned without afterID.
const recentNotificationCount = 20

// Service reads notifications and stores device registrations.
type Service struct {
	db     *gorm.DB
	now    func() time.Time
	broker *broker
}

// NewService returns a Service. It runs background goroutines only while it has
// subscriptions.
func NewService(db *gorm.DB, now func() time.Time) *Service {
	return &Service{db: db, now: now, broker: newBroker(db)}
}

// ListNotifications returns the next batch after afterID, or the most recent
// notifications if afterID is nil. The items are ordered oldest first.
func (s *Service) ListNotifications(ctx context.Context, principal account.Principal, afterID *int) (oapi.NotificationList, error) {
	// latestID is read first, so that it never covers a notification that
	// commits after the items were read.
	latestID, err := s.findNotificationID(ctx, principal, 0)
	if err != nil {
		return oapi.NotificationList{}, err
	}
	if afterID == nil {
		precedingID, err := s.findNotificationID(ctx, principal, recentNotificationCount)
		if err != nil {
			return oapi.NotificationList{}, err
		}
		afterID = &precedingID
	}
	batches, err := fetchBatches(ctx, s.db, []cursor{{sessionID: principal.SessionID, afterID: *afterID}})
	if err != nil {
		return oapi.NotificationList{}, err
	}
	batch := batches[0]
	if batch.isFull() || batch.getLastID() > latestID {
		latestID = batch.getLastID()
	}
	return oapi.NotificationList{Items: append([]oapi.Notification{}, batch.notifications...), LatestID: latestID}, nil
}

// Subscribe returns a channel of the notifications after afterID, or of new ones
// if afterID is nil. The channel is closed when ctx is done, the session ends,
// the user is disabled or the receiver falls behind.
func (s *Service) Subscribe(ctx context.Context, principal account.Principal, afterID *int) (<-chan []oapi.Notification, error) {
	startID, err := s.findNotificationID(ctx, principal, 0)
	if err != nil {
		return nil, err
	}
	if afterID != nil {
		// afterID can exceed the latest id after a restore from backup.
		startID = min(startID, *afterID)
	}
	return s.broker.subscribe(ctx, cursor{sessionID: principal.SessionID, afterID: startID}), nil
}

// findNotificationID returns the id at offset from the principal's latest
// notification, or 0 if there is none.
func (s *Service) findNotificationID(ctx context.Context, principal account.Principal, offset int) (int, error) {
	var id int
	err := s.db.WithContext(ctx).Raw(`
		SELECT notification_id FROM notification_recipients WHERE user_id = ?
		ORDER BY notification_id DESC OFFSET ? LIMIT 1`, principal.UserID, offset).Scan(&id).Error
	if err != nil {
		return 0, fmt.Errorf("select notification id at offset %d: %w", offset, err)
	}
	return id, nil
}
