package notification

import (
	"context"
	"fmt"

	"sheaf/server/internal/account"
	"sheaf/server/internal/apperror"
	"sheaf/server/internal/oapi"
)

// RegisterDevice stores the device of the principal's session. An earlier
// session of the same installation loses its registration.
func (s *Service) RegisterDevice(ctx context.Context, principal account.Principal, input oapi.DeviceInput) (oapi.DeviceRegistration, error) {
	// FOR SHARE orders the insert with a concurrent logout or revocation.
	result := s.db.WithContext(ctx).Exec(`
		WITH replaced AS (DELETE FROM devices WHERE push_token = @pushToken AND session_id <> @sessionID)
		INSERT INTO devices (session_id, user_id, push_token, platform, registered_at)
		SELECT id, user_id, @pushToken, @platform, @now FROM sessions
		WHERE id = @sessionID AND revoked_at IS NULL FOR SHARE
		ON CONFLICT (session_id) DO UPDATE
		SET push_token = excluded.push_token, platform = excluded.platform, registered_at = excluded.registered_at`,
		map[string]any{"sessionID": principal.SessionID, "pushToken": input.PushToken, "platform": input.Platform, "now": s.now()})
	if result.Error != nil {
		return oapi.DeviceRegistration{}, fmt.Errorf("upsert device: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return oapi.DeviceRegistration{}, apperror.New(oapi.ErrorCodeUnauthenticated, "session has ended")
	}
	return oapi.DeviceRegistration{UserID: principal.UserID, PushToken: input.PushToken, Platform: input.Platform}, nil
}

// UnregisterDevice deletes the device of the principal's session, if any.
func (s *Service) UnregisterDevice(ctx context.Context, principal account.Principal) error {
	if err := s.db.WithContext(ctx).Exec(`DELETE FROM devices WHERE session_id = ?`, principal.SessionID).Error; err != nil {
		return fmt.Errorf("delete device: %w", err)
	}
	return nil
}
