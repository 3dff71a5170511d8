package account

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sheaf/server/internal/apperror"
	"sheaf/server/internal/oapi"
)

var errDeletionAlreadyRequested = apperror.New(oapi.ErrorCodeConflict, "data deletion has already been requested")

type erasedUser struct {
	IDHash []byte
}

// RequestDeletion records the user's deletion request, and mails the user and
// the privacy contact.
func (s *Service) RequestDeletion(ctx context.Context, principal Principal) (oapi.User, error) {
	var user userRow
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		update := tx.Model(&user).Clauses(clause.Returning{}).
			Where("id = ? AND deletion_requested_at IS NULL", principal.UserID).
			Update("deletion_requested_at", s.now())
		if update.Error != nil {
			return update.Error
		}
		if update.RowsAffected == 0 {
			return errDeletionAlreadyRequested
		}
		if err := s.outbox.Add(tx, mailKindDeletionReceipt, user.ID); err != nil {
			return err
		}
		return s.outbox.Add(tx, mailKindDeletionNotice, user.ID)
	})
	return user.toUser(), err
}

// ListDeletionRequests returns the requests of users who still exist, oldest first.
func (s *Service) ListDeletionRequests(ctx context.Context) ([]oapi.DeletionRequest, error) {
	var users []userRow
	err := s.db.WithContext(ctx).Order("deletion_requested_at").Find(&users, "deletion_requested_at IS NOT NULL").Error
	requests := make([]oapi.DeletionRequest, len(users))
	for index, user := range users {
		requests[index] = oapi.DeletionRequest{
			UserID:      user.ID,
			Email:       user.Email,
			RequestedAt: *user.DeletionRequestedAt,
			AgeDays:     int(s.now().Sub(*user.DeletionRequestedAt) / (24 * time.Hour)),
		}
	}
	return requests, err
}

// EraseUser deletes a user and, by cascade, all of the user's personal data.
// A repeat succeeds; an id that never existed is not_found.
func (s *Service) EraseUser(ctx context.Context, id uuid.UUID) error {
	tombstone := erasedUser{IDHash: computeHash(id.String())}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var user userRow
		deletion := tx.Clauses(clause.Returning{}).Delete(&user, "id = ?", id)
		if deletion.Error != nil {
			return deletion.Error
		}
		if deletion.RowsAffected == 0 {
			return tx.Take(&erasedUser{}, "id_hash = ?", tombstone.IDHash).Error
		}
		if err := s.deleteThrottleEvents(tx, user.Email); err != nil {
			return err
		}
		return tx.Create(&tombstone).Error
	})
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return errUserNotFound
	}
	return err
}

// DeleteExpiredRecords deletes expired throttle events and one-time codes.
func (s *Service) DeleteExpiredRecords(ctx context.Context) error {
	db := s.db.WithContext(ctx)
	return errors.Join(
		db.Delete(&throttleEvent{}, "expires_at <= ?", s.now()).Error,
		db.Delete(&passwordCode{}, "expires_at <= ?", s.now()).Error,
	)
}
