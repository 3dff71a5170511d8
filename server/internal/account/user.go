package account

import (
	"errors"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sheaf/server/internal/apperror"
	"sheaf/server/internal/oapi"
)

var errUserNotFound = apperror.NotFound("user")

// rowLock serializes changes to a user without blocking foreign key checks.
var rowLock = clause.Locking{Strength: "NO KEY UPDATE"}

type userRow struct {
	ID                  uuid.UUID
	Email               string
	DisplayName         string
	Company             string
	Entitlements        pq.StringArray `gorm:"type:text[]"`
	PasswordHash        []byte
	IsDisabled          bool
	DeletionRequestedAt *time.Time
	CreatedAt           time.Time
}

func (userRow) TableName() string { return "users" }

func (u userRow) toUser() oapi.User {
	return oapi.User{
		ID:                  u.ID,
		Email:               u.Email,
		DisplayName:         u.DisplayName,
		Company:             u.Company,
		Entitlements:        u.Entitlements,
		IsDisabled:          u.IsDisabled,
		DeletionRequestedAt: u.DeletionRequestedAt,
	}
}

func loadUser(db *gorm.DB, id uuid.UUID) (userRow, error) {
	var user userRow
	err := db.Take(&user, "id = ?", id).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return userRow{}, errUserNotFound
	}
	return user, err
}

func findEnabledUser(db *gorm.DB, email string) (user userRow, isFound bool, err error) {
	result := db.Find(&user, "email = ? AND NOT is_disabled", normalizeEmail(email))
	return user, result.RowsAffected > 0, result.Error
}

func normalizeEmail(email string) string {
	return strings.ToLower(strings.TrimSpace(email))
}
