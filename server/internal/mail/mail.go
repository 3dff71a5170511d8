// Package mail sends mail over SMTP from a transactional outbox.
//
// The outbox stores which mail is owed, not its text. The text is composed at
// delivery, so a one-time code is never stored and is fresh however long the
// delivery was delayed.
package mail

import (
	"context"
	netmail "net/mail"

	"github.com/google/uuid"
)

// Kind identifies the template of a mail.
type Kind string

// Message is a plain-text mail.
type Message struct {
	To      string
	Subject string
	Body    string
}

// Composer writes the mail of an outbox entry. It returns nil if the mail is
// obsolete.
type Composer interface {
	ComposeMail(ctx context.Context, kind Kind, userID uuid.UUID) (*Message, error)
}

// Sender transmits a message.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// IsAddress reports whether text is one email address without a display name.
func IsAddress(text string) bool {
	parsed, err := netmail.ParseAddress(text)
	return err == nil && parsed.Address == text
}
