package account

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"regexp"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sheaf/server/internal/apperror"
	"sheaf/server/internal/oapi"
)

// apiKeyPrefix lets secret scanners recognize a key.
const apiKeyPrefix = "sheaf_"

var (
	apiKeyNamePattern = regexp.MustCompile(`^[\pL\pN]\PC{0,79}$`)
	errInvalidAPIKey  = apperror.New(oapi.ErrorCodeUnauthenticated, "the API key is missing, invalid or revoked")
)

// APIKey describes a provider credential. The key itself is not stored.
type APIKey struct {
	ID        uuid.UUID
	Name      string
	KeyHash   []byte
	CreatedAt time.Time
	RevokedAt *time.Time
}

// APIKeyService manages the credentials of the provider routes.
type APIKeyService struct {
	db  *gorm.DB
	now func() time.Time
}

// NewAPIKeyService returns an APIKeyService on db.
func NewAPIKeyService(db *gorm.DB, now func() time.Time) *APIKeyService {
	return &APIKeyService{db: db, now: now}
}

// CreateKey returns a new key. name must be unique among the active keys.
func (s *APIKeyService) CreateKey(ctx context.Context, name string) (string, error) {
	if !apiKeyNamePattern.MatchString(name) {
		return "", apperror.InvalidField("name", "%q must start with a letter or digit and have at most 80 printable characters", name)
	}
	key := apiKeyPrefix + rand.Text() + rand.Text()
	err := s.db.WithContext(ctx).Create(&APIKey{ID: uuid.New(), Name: name, KeyHash: computeHash(key), CreatedAt: s.now()}).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return "", apperror.New(oapi.ErrorCodeConflict, "an active API key named %q already exists: revoke it or choose another name", name)
	}
	return key, err
}

// ListKeys returns the active and revoked keys, oldest first.
func (s *APIKeyService) ListKeys(ctx context.Context) ([]APIKey, error) {
	var keys []APIKey
	err := s.db.WithContext(ctx).Order("created_at, name").Find(&keys).Error
	return keys, err
}

// RevokeKey revokes the active key with the given name.
func (s *APIKeyService) RevokeKey(ctx context.Context, name string) error {
	update := s.db.WithContext(ctx).Model(&APIKey{}).
		Where("name = ? AND revoked_at IS NULL", name).Update("revoked_at", s.now())
	if update.Error == nil && update.RowsAffected == 0 {
		return apperror.NotFound(fmt.Sprintf("active API key %q", name))
	}
	return update.Error
}

// AuthenticateKey returns the name of an active key.
func (s *APIKeyService) AuthenticateKey(ctx context.Context, key string) (string, error) {
	var apiKey APIKey
	err := s.db.WithContext(ctx).Take(&apiKey, "key_hash = ? AND revoked_at IS NULL", computeHash(key)).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return "", errInvalidAPIKey
	}
	return apiKey.Name, err
}
