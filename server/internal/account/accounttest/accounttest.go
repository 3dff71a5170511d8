// Package accounttest creates users for the tests of other domain packages.
package accounttest

import (
	"testing"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"sheaf/server/internal/account"
)

// CreatePrincipal inserts a user with one session.
func CreatePrincipal(t testing.TB, db *gorm.DB, entitlements ...string) account.Principal {
	t.Helper()
	principal := account.Principal{
		UserID:       uuid.New(),
		SessionID:    uuid.New(),
		Entitlements: append([]string{}, entitlements...),
	}
	require.NoError(t, db.Exec(
		"INSERT INTO users (id, email, display_name, company, entitlements) VALUES (?, ?, 'Test Client', 'Test Company', ?)",
		principal.UserID, principal.UserID.String()+"@example.com", pq.StringArray(principal.Entitlements)).Error)
	require.NoError(t, db.Exec("INSERT INTO sessions (id, user_id, refresh_token_hash) VALUES (?, ?, '')",
		principal.SessionID, principal.UserID).Error)
	return principal
}
