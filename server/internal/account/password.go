package account

import (
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"sheaf/server/internal/apperror"
)

// maxPasswordBytes is the input limit of bcrypt.
const maxPasswordBytes = 72

func validatePassword(password string) error {
	if len(password) > maxPasswordBytes {
		return apperror.InvalidField("password", "must be at most %d bytes in UTF-8", maxPasswordBytes)
	}
	return nil
}

func (s *Service) hashPassword(password string) ([]byte, error) {
	if err := validatePassword(password); err != nil {
		return nil, err
	}
	return bcrypt.GenerateFromPassword([]byte(password), s.settings.PasswordHashCost)
}

// verifyPassword takes the same time whether or not user has a password.
func (s *Service) verifyPassword(user userRow, password string) bool {
	hash := user.PasswordHash
	if hash == nil {
		hash = s.dummyPasswordHash
	}
	// The comparison ignores the bytes beyond maxPasswordBytes.
	return bcrypt.CompareHashAndPassword(hash, []byte(password)) == nil && len(password) <= maxPasswordBytes
}

// replacePassword stores password, and invalidates the user's code and sessions.
func (s *Service) replacePassword(tx *gorm.DB, user *userRow, password string) (err error) {
	if user.PasswordHash, err = s.hashPassword(password); err != nil {
		return err
	}
	if err := tx.Model(user).Update("password_hash", user.PasswordHash).Error; err != nil {
		return err
	}
	if err := tx.Delete(&passwordCode{UserID: user.ID}).Error; err != nil {
		return err
	}
	return tx.Exec("UPDATE sessions SET revoked_at = ? WHERE user_id = ? AND revoked_at IS NULL", s.now(), user.ID).Error
}
