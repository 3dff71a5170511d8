package account

import (
	"context"

	"gorm.io/gorm"

	"sheaf/server/internal/apperror"
	"sheaf/server/internal/oapi"
)

var errInvalidCode = apperror.InvalidField("code", "is incorrect or has expired")

// RequestPasswordReset schedules a mail with a one-time code. It also succeeds,
// without a mail, for an unknown email and beyond the rate limit.
func (s *Service) RequestPasswordReset(ctx context.Context, email, clientIP string) error {
	throttle := s.newThrottle(passwordResetPolicy, email, clientIP)
	err := throttle.runWithinLimits(s.db.WithContext(ctx), func(tx *gorm.DB) error {
		if err := throttle.recordAttempt(tx); err != nil {
			return err
		}
		user, isFound, err := findEnabledUser(tx.Clauses(rowLock), email)
		if err != nil || !isFound {
			return err
		}
		return s.outbox.Add(tx, mailKindPasswordReset, user.ID)
	})
	if apperror.CodeOf(err) == oapi.ErrorCodeRateLimited {
		return nil
	}
	return err
}

// ConfirmPasswordReset sets the password with a reset or invitation code. It
// revokes the user's sessions and clears the user's login failures.
func (s *Service) ConfirmPasswordReset(ctx context.Context, confirmation oapi.PasswordResetConfirmation) error {
	if err := validatePassword(confirmation.Password); err != nil {
		return err
	}
	var isCodeValid bool
	// The transaction commits after an incorrect code too, to count the attempt.
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, _, err := findEnabledUser(tx.Clauses(rowLock), confirmation.Email)
		if err != nil {
			return err
		}
		isCodeValid, err = s.verifyPasswordCode(tx, user, confirmation.Code)
		if err != nil || !isCodeValid {
			return err
		}
		if err := s.replacePassword(tx, &user, confirmation.Password); err != nil {
			return err
		}
		return s.deleteThrottleEvents(tx, user.Email)
	})
	if err == nil && !isCodeValid {
		return errInvalidCode
	}
	return err
}
