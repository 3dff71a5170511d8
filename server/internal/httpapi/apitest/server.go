// Package apitest runs the real router on a loopback listener and its own
// database, and validates every response against the API contract.
package apitest

import (
	"log/slog"
	"net/http/httptest"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"sheaf/server/internal/account"
	"sheaf/server/internal/database/databasetest"
	"sheaf/server/internal/httpapi"
	"sheaf/server/internal/logtest"
	"sheaf/server/internal/oapi"
)

// The fixed values of every test server.
const (
	Password     = "test-password"
	PrivacyEmail = "privacy@example.com"
	APIKeyName   = "test-terminal"
	secret       = "test-secret-with-at-least-32-bytes"
)

// Server is a running API server.
type Server struct {
	URL            string
	DB             *gorm.DB
	Clock          *Clock
	Services       *httpapi.Services
	MediaDirectory string
	Logs           *logtest.Buffer
	// Provider sends an API key, and Anonymous sends no credential.
	Provider  *Client
	Anonymous *Client

	t testing.TB
}

// NewServer starts a server on a new database. It stops when the test ends.
func NewServer(t testing.TB) *Server {
	t.Helper()
	return NewServerOnDatabase(t, databasetest.Open(t))
}

// NewServerOnDatabase starts a server on a migrated database.
func NewServerOnDatabase(t testing.TB, db *gorm.DB) *Server {
	t.Helper()
	server := &Server{t: t, DB: db, Clock: &Clock{}, MediaDirectory: t.TempDir(), Logs: logtest.NewBuffer(t)}
	apiKey, err := account.NewAPIKeyService(db, server.Clock.Now).CreateKey(t.Context(), APIKeyName)
	require.NoError(t, err)
	server.startListener(apiKey)
	return server
}

// StartPeer starts a server that shares the database, the clock and the media
// directory with s, but no service state, like a second process.
func (s *Server) StartPeer() *Server {
	s.t.Helper()
	peer := *s
	peer.startListener(s.Provider.Token)
	return &peer
}

func (s *Server) startListener(apiKey string) {
	s.t.Helper()
	logger := slog.New(slog.NewJSONHandler(s.Logs, nil))
	services, err := httpapi.NewServices(s.DB, s.Clock.Now, httpapi.Settings{
		Account:        account.Settings{Secret: []byte(secret), PrivacyEmail: PrivacyEmail, PasswordHashCost: bcrypt.MinCost},
		MediaDirectory: s.MediaDirectory,
	})
	require.NoError(s.t, err)
	// Trusting loopback lets a test choose its address with X-Forwarded-For.
	router, err := httpapi.NewRouter(s.t.Context(), services, logger, []string{"127.0.0.1"})
	require.NoError(s.t, err)
	listener := httptest.NewServer(router)
	s.t.Cleanup(listener.Close)

	s.Services = services
	s.createClients(listener.URL, apiKey)
}

// ConnectToProcess returns the clients of a server in another process. Only URL,
// Provider and Anonymous are set.
func ConnectToProcess(t testing.TB, serverURL, apiKey string) *Server {
	server := &Server{t: t}
	server.createClients(serverURL, apiKey)
	return server
}

func (s *Server) createClients(serverURL, apiKey string) {
	s.URL, s.Provider, s.Anonymous = serverURL, s.NewClient(apiKey), s.NewClient("")
}

// CreateUser creates a user with a unique email and the password Password.
func (s *Server) CreateUser(entitlements ...string) oapi.User {
	s.t.Helper()
	return Decode[oapi.User](s.Provider.Post("/provider/users", oapi.UserInput{
		Email:        uuid.NewString() + "@example.com",
		DisplayName:  "Test Client",
		Company:      "Test Company",
		Entitlements: append([]string{}, entitlements...),
		Password:     new(Password),
	}))
}

// SignIn starts a new session of user.
func (s *Server) SignIn(user oapi.User) *Client {
	s.t.Helper()
	session := Decode[oapi.Session](s.Anonymous.Post("/auth/login", oapi.LoginRequest{Email: user.Email, Password: Password}))
	client := s.NewClient(session.AccessToken)
	client.User, client.RefreshToken = session.User, session.RefreshToken
	return client
}

// SignInNewUser creates a user and starts a session.
func (s *Server) SignInNewUser(entitlements ...string) *Client {
	s.t.Helper()
	return s.SignIn(s.CreateUser(entitlements...))
}

// UpdateUser applies patch through the provider API.
func (s *Server) UpdateUser(user oapi.User, patch oapi.UserPatch) oapi.User {
	s.t.Helper()
	return Decode[oapi.User](s.Provider.Patch("/provider/users/"+user.ID.String(), patch))
}

// SetEntitlements replaces the entitlements of user.
func (s *Server) SetEntitlements(user oapi.User, entitlements ...string) {
	s.t.Helper()
	s.UpdateUser(user, oapi.UserPatch{Entitlements: new(append([]string{}, entitlements...))})
}
