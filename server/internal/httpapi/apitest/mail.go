package apitest

import (
	"context"

	"github.com/stretchr/testify/require"

	"sheaf/server/internal/mail"
)

type recordingSender struct {
	messages []mail.Message
}

func (r *recordingSender) Send(_ context.Context, message mail.Message) error {
	r.messages = append(r.messages, message)
	return nil
}

// DeliverMail delivers the due outbox entries and returns their messages.
func (s *Server) DeliverMail() []mail.Message {
	s.t.Helper()
	ids, err := s.Services.Outbox.ListDueIDs(s.t.Context())
	require.NoError(s.t, err)
	var sender recordingSender
	for _, id := range ids {
		require.NoError(s.t, s.Services.Outbox.Deliver(s.t.Context(), id, s.Services.Accounts, &sender))
	}
	return sender.messages
}
