// Package account manages users, entitlements, sessions, API keys, password
// resets and data deletion.
package account

import (
	"cmp"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"time"

	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"sheaf/server/internal/mail"
)

// Settings configures a Service.
type Settings struct {
	// Secret signs tokens and keys the stored HMACs.
	Secret []byte
	// PrivacyEmail receives deletion requests. It may be empty.
	PrivacyEmail string
	// PasswordHashCost is the bcrypt cost. Zero selects bcrypt.DefaultCost.
	PasswordHashCost int
}

// Service implements the account operations.
type Service struct {
	db       *gorm.DB
	now      func() time.Time
	outbox   *mail.Outbox
	settings Settings
	// dummyPasswordHash is compared when a user has no hash, so that the response
	// time does not reveal which accounts exist.
	dummyPasswordHash []byte
}

// NewService returns a Service that schedules its mail in outbox.
func NewService(db *gorm.DB, now func() time.Time, outbox *mail.Outbox, settings Settings) (*Service, error) {
	settings.PasswordHashCost = cmp.Or(settings.PasswordHashCost, bcrypt.DefaultCost)
	dummyPasswordHash, err := bcrypt.GenerateFromPassword([]byte(rand.Text()), settings.PasswordHashCost)
	if err != nil {
		return nil, err
	}
	return &Service{db: db, now: now, outbox: outbox, settings: settings, dummyPasswordHash: dummyPasswordHash}, nil
}

// computeHMAC hashes a low-entropy value, which a plain hash would not protect.
// purpose separates the uses of the secret.
func (s *Service) computeHMAC(purpose, value string) []byte {
	mac := hmac.New(sha256.New, s.settings.Secret)
	mac.Write([]byte(purpose + "\x00" + value))
	return mac.Sum(nil)
}

// computeHash hashes a random value.
func computeHash(value string) []byte {
	hash := sha256.Sum256([]byte(value))
	return hash[:]
}
