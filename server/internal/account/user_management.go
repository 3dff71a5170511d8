package account

import (
	"context"
	"errors"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sheaf/server/internal/apperror"
	"sheaf/server/internal/oapi"
)

// GetUser returns the user with the given id.
func (s *Service) GetUser(ctx context.Context, id uuid.UUID) (oapi.User, error) {
	user, err := loadUser(s.db.WithContext(ctx), id)
	return user.toUser(), err
}

// ListUsers returns all users, ordered by email.
func (s *Service) ListUsers(ctx context.Context) ([]oapi.User, error) {
	var rows []userRow
	err := s.db.WithContext(ctx).Order("email").Find(&rows).Error
	users := make([]oapi.User, len(rows))
	for index, row := range rows {
		users[index] = row.toUser()
	}
	return users, err
}

// CreateUser creates a user, and invites one who has no password. An identical
// repeat returns the existing user.
func (s *Service) CreateUser(ctx context.Context, input oapi.UserInput) (oapi.User, error) {
	db := s.db.WithContext(ctx)
	fields := oapi.UserPatch{
		Email:        &input.Email,
		DisplayName:  &input.DisplayName,
		Company:      &input.Company,
		Entitlements: &input.Entitlements,
	}
	err := validateUserFields(db, fields)
	if err != nil {
		return oapi.User{}, err
	}
	user := applyPatch(userRow{ID: uuid.New(), CreatedAt: s.now()}, fields)
	if input.Password != nil {
		if user.PasswordHash, err = s.hashPassword(*input.Password); err != nil {
			return oapi.User{}, err
		}
	}

	err = db.Transaction(func(tx *gorm.DB) (err error) {
		insertion := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&user)
		switch {
		case insertion.Error != nil:
			return insertion.Error
		case insertion.RowsAffected == 0:
			user, err = s.loadIdenticalUser(tx, user, input.Password)
			return err
		case input.Password == nil:
			return s.outbox.Add(tx, mailKindInvitation, user.ID)
		default:
			return nil
		}
	})
	return user.toUser(), err
}

// UpdateUser applies patch. A new password revokes the user's sessions.
func (s *Service) UpdateUser(ctx context.Context, id uuid.UUID, patch oapi.UserPatch) (oapi.User, error) {
	var user userRow
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		previous, err := loadUser(tx.Clauses(rowLock), id)
		if err != nil {
			return err
		}
		if err := validateUserFields(tx, patch); err != nil {
			return err
		}
		user = applyPatch(previous, patch)
		if err := tx.Save(&user).Error; err != nil {
			return err
		}
		if patch.Password != nil && !s.verifyPassword(user, *patch.Password) {
			if err := s.replacePassword(tx, &user, *patch.Password); err != nil {
				return err
			}
		}
		if user.Email != previous.Email {
			return s.handleEmailChange(tx, user, previous.Email)
		}
		return nil
	})
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return oapi.User{}, newEmailConflictError(user.Email)
	}
	return user.toUser(), err
}

// handleEmailChange deletes the records that a later erasure could not find, and
// repeats an invitation that has not been accepted.
func (s *Service) handleEmailChange(tx *gorm.DB, user userRow, previousEmail string) error {
	if err := s.deleteThrottleEvents(tx, previousEmail); err != nil {
		return err
	}
	if user.PasswordHash != nil {
		return nil
	}
	return s.outbox.Add(tx, mailKindInvitation, user.ID)
}

func (s *Service) loadIdenticalUser(tx *gorm.DB, requested userRow, password *string) (userRow, error) {
	var existing userRow
	if err := tx.Take(&existing, "email = ?", requested.Email).Error; err != nil {
		return userRow{}, err
	}
	isIdentical := existing.DisplayName == requested.DisplayName &&
		existing.Company == requested.Company &&
		slices.Equal(slices.Sorted(slices.Values(existing.Entitlements)), slices.Sorted(slices.Values(requested.Entitlements))) &&
		(password == nil || s.verifyPassword(existing, *password))
	if !isIdentical {
		return userRow{}, newEmailConflictError(requested.Email)
	}
	return existing, nil
}

func newEmailConflictError(email string) error {
	return apperror.New(oapi.ErrorCodeConflict, "a different user with the email %q already exists", email)
}

// applyPatch returns user with every field of patch except the password.
func applyPatch(user userRow, patch oapi.UserPatch) userRow {
	user.Email = normalizeEmail(getOrDefault(patch.Email, user.Email))
	user.DisplayName = strings.TrimSpace(getOrDefault(patch.DisplayName, user.DisplayName))
	user.Company = strings.TrimSpace(getOrDefault(patch.Company, user.Company))
	user.IsDisabled = getOrDefault(patch.IsDisabled, user.IsDisabled)

	grantedCodes := slices.Concat(getOrDefault(patch.Entitlements, []string(user.Entitlements)), getOrDefault(patch.Grant, nil))
	revokedCodes := getOrDefault(patch.Revoke, nil)
	user.Entitlements = []string{}
	for _, code := range grantedCodes {
		if !slices.Contains(revokedCodes, code) && !slices.Contains(user.Entitlements, code) {
			user.Entitlements = append(user.Entitlements, code)
		}
	}
	return user
}

func getOrDefault[T any](value *T, defaultValue T) T {
	if value == nil {
		return defaultValue
	}
	return *value
}
