package account

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"sheaf/server/internal/database/databasetest"
	"sheaf/server/internal/mail"
	"sheaf/server/internal/oapi"
)

func TestDeletionNoticeIsObsoleteWithoutPrivacyEmail(t *testing.T) {
	db := databasetest.Open(t)
	service, err := NewService(db, time.Now, mail.NewOutbox(db, time.Now), Settings{PasswordHashCost: bcrypt.MinCost})
	require.NoError(t, err)
	user, err := service.CreateUser(t.Context(), oapi.UserInput{Email: "client@example.com", DisplayName: "Test Client"})
	require.NoError(t, err)

	message, err := service.ComposeMail(t.Context(), mailKindDeletionNotice, user.ID)

	require.NoError(t, err)
	assert.Nil(t, message)
}
