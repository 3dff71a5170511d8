package account

import (
	"crypto/rand"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"sheaf/server/internal/apperror"
	"sheaf/server/internal/oapi"
)

var errInvalidToken = apperror.New(oapi.ErrorCodeUnauthenticated, "the token is missing, invalid, expired or revoked")

type tokenType struct {
	audience string
	lifetime time.Duration
}

var (
	accessTokenType  = tokenType{audience: "access", lifetime: 15 * time.Minute}
	refreshTokenType = tokenType{audience: "refresh", lifetime: 30 * 24 * time.Hour}
)

type tokenClaims struct {
	jwt.RegisteredClaims
	SessionID uuid.UUID `json:"sid"`
	// ParentID is the id of the refresh token that this refresh token succeeds.
	ParentID string `json:"parent,omitempty"`
}

func (s *Service) signToken(kind tokenType, claims tokenClaims) (string, error) {
	claims.ID = rand.Text()
	claims.Audience = jwt.ClaimStrings{kind.audience}
	claims.IssuedAt = jwt.NewNumericDate(s.now())
	claims.ExpiresAt = jwt.NewNumericDate(claims.IssuedAt.Add(kind.lifetime))
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.settings.Secret)
}

func (s *Service) parseToken(kind tokenType, token string) (tokenClaims, error) {
	var claims tokenClaims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return s.settings.Secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithAudience(kind.audience),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.now),
	)
	if err != nil {
		return tokenClaims{}, errInvalidToken
	}
	return claims, nil
}

func (s *Service) issueTokens(user userRow, sessionID uuid.UUID, parentID string) (oapi.Session, error) {
	accessToken, err := s.signToken(accessTokenType, tokenClaims{SessionID: sessionID})
	if err != nil {
		return oapi.Session{}, err
	}
	refreshToken, err := s.signToken(refreshTokenType, tokenClaims{SessionID: sessionID, ParentID: parentID})
	return oapi.Session{AccessToken: accessToken, RefreshToken: refreshToken, User: user.toUser()}, err
}
