package notification

import (
	"context"
	"fmt"
	"time"
)

// retentionPeriod exceeds the lifetime of a refresh token, so that no device
// that is still signed in misses a notification.
const retentionPeriod = 60 * 24 * time.Hour

// DeleteExpiredNotifications deletes the notifications older than retentionPeriod.
func (s *Service) DeleteExpiredNotifications(ctx context.Context) error {
	err := s.db.WithContext(ctx).Exec(`DELETE FROM notifications WHERE created_at < ?`, s.now().Add(-retentionPeriod)).Error
	if err != nil {
		return fmt.Errorf("delete expired notifications: %w", err)
	}
	return nil
}
