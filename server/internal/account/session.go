package account

import (
	"context"
	"crypto/rand"
	"database/sql"
	"errors"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"sheaf/server/internal/apperror"
	"sheaf/server/internal/oapi"
)

var errInvalidCredentials = apperror.New(oapi.ErrorCodeUnauthenticated, "Email or password incorrect.")

// Login starts a session. clientIP identifies the caller for throttling.
func (s *Service) Login(ctx context.Context, request oapi.LoginRequest, clientIP string) (oapi.Session, error) {
	db := s.db.WithContext(ctx)
	user, err := s.verifyCredentials(db, request, clientIP)
	if err != nil {
		return oapi.Session{}, err
	}

	sessionID, rootTokenID := uuid.New(), rand.Text()
	// The condition fails if the password has changed since it was verified.
	insertion := db.Exec(`
		INSERT INTO sessions (id, user_id, refresh_token_hash, created_at)
		SELECT ?, id, ?, ? FROM users WHERE id = ? AND password_hash = ? FOR SHARE`,
		sessionID, computeHash(rootTokenID), s.now(), user.ID, user.PasswordHash)
	if insertion.Error != nil {
		return oapi.Session{}, insertion.Error
	}
	if insertion.RowsAffected == 0 {
		return oapi.Session{}, errInvalidCredentials
	}
	return s.issueTokens(user, sessionID, rootTokenID)
}

func (s *Service) verifyCredentials(db *gorm.DB, request oapi.LoginRequest, clientIP string) (userRow, error) {
	throttle := s.newThrottle(loginPolicy, request.Email, clientIP)
	if err := throttle.checkLimits(db); err != nil {
		return userRow{}, err
	}
	user, _, err := findEnabledUser(db, request.Email)
	if err != nil {
		return userRow{}, err
	}
	isValid := s.verifyPassword(user, request.Password)

	// Checking again under the lock withholds the outcome of concurrent attempts
	// beyond the limit, without holding a connection while bcrypt runs.
	err = throttle.runWithinLimits(db, func(tx *gorm.DB) error {
		if isValid {
			return throttle.clearAttempts(tx)
		}
		return throttle.recordAttempt(tx)
	})
	if err == nil && !isValid {
		return userRow{}, errInvalidCredentials
	}
	return user, err
}

// RefreshSession rotates the tokens. The session stores only the most recently
// used refresh token, and accepts that token and its direct successors. Using a
// successor therefore revokes its parent and its siblings.
func (s *Service) RefreshSession(ctx context.Context, refreshToken string) (oapi.Session, error) {
	claims, err := s.parseToken(refreshTokenType, refreshToken)
	if err != nil {
		return oapi.Session{}, err
	}
	var user userRow
	tokenHash := computeHash(claims.ID)
	rotation := s.db.WithContext(ctx).Raw(`
		UPDATE sessions SET refresh_token_hash = ?
		FROM users
		WHERE sessions.id = ? AND (refresh_token_hash = ? OR refresh_token_hash = ?)
			AND revoked_at IS NULL AND users.id = user_id AND NOT is_disabled
		RETURNING users.*`,
		tokenHash, claims.SessionID, tokenHash, computeHash(claims.ParentID)).Scan(&user)
	if rotation.Error != nil {
		return oapi.Session{}, rotation.Error
	}
	if rotation.RowsAffected == 0 {
		return oapi.Session{}, errInvalidToken
	}
	return s.issueTokens(user, claims.SessionID, claims.ID)
}

// Logout deletes the session, and by cascade its device and conversations.
func (s *Service) Logout(ctx context.Context, principal Principal) error {
	return s.db.WithContext(ctx).Exec("DELETE FROM sessions WHERE id = ?", principal.SessionID).Error
}

// AuthenticateAccessToken returns the principal of an active session.
func (s *Service) AuthenticateAccessToken(ctx context.Context, accessToken string) (Principal, error) {
	claims, err := s.parseToken(accessTokenType, accessToken)
	if err != nil {
		return Principal{}, err
	}
	principal := Principal{SessionID: claims.SessionID}
	err = s.db.ConnPool.QueryRowContext(ctx, principalQuery, claims.SessionID).
		Scan(&principal.UserID, pq.Array(&principal.Entitlements), &principal.MarketVersion)
	if errors.Is(err, sql.ErrNoRows) {
		return Principal{}, errInvalidToken
	}
	return principal, err
}

// principalQuery runs for every request, so it bypasses GORM's statement builder.
const principalQuery = `
	SELECT users.id, entitlements, (SELECT sha256(string_agg(uuid_send(content_version), '')) FROM commodities)
	FROM sessions JOIN users ON users.id = user_id
	WHERE sessions.id = $1 AND revoked_at IS NULL AND NOT is_disabled`
