package account

import (
	"crypto/hmac"
	"crypto/rand"
	"fmt"
	"math/big"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const (
	codeFormat          = "%08d"
	codeValueCount      = 100_000_000
	maxCodeAttemptCount = 5
)

type passwordCode struct {
	UserID       uuid.UUID `gorm:"primaryKey"`
	CodeHMAC     []byte    `gorm:"column:code_hmac"`
	AttemptCount int
	ExpiresAt    time.Time
}

// issuePasswordCode replaces the user's one-time code and returns the new one.
func (s *Service) issuePasswordCode(db *gorm.DB, user userRow, lifetime time.Duration) (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(codeValueCount))
	if err != nil {
		return "", err
	}
	code := fmt.Sprintf(codeFormat, number)
	row := passwordCode{UserID: user.ID, CodeHMAC: s.computeCodeHMAC(user.Email, code), ExpiresAt: s.now().Add(lifetime)}
	return code, db.Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error
}

// verifyPasswordCode counts an attempt and reports whether code is valid.
func (s *Service) verifyPasswordCode(tx *gorm.DB, user userRow, code string) (bool, error) {
	var row passwordCode
	err := tx.Raw(`
		UPDATE password_codes SET attempt_count = attempt_count + 1
		WHERE user_id = ? AND attempt_count < ? AND expires_at > ? RETURNING *`,
		user.ID, maxCodeAttemptCount, s.now()).Scan(&row).Error
	digits := strings.Join(strings.Fields(code), "")
	return hmac.Equal(row.CodeHMAC, s.computeCodeHMAC(user.Email, digits)), err
}

// computeCodeHMAC binds code to its recipient, so an email change invalidates it.
func (s *Service) computeCodeHMAC(email, code string) []byte {
	return s.computeHMAC("code", email+"\x00"+code)
}
