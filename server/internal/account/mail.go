package account

import (
	"context"
	"embed"
	"fmt"
	"strings"
	"text/template"
	"time"

	"github.com/google/uuid"

	"sheaf/server/internal/mail"
)

// Each kind has a body in templates/, which also states the code's lifetime.
const (
	mailKindInvitation      mail.Kind = "invitation"
	mailKindPasswordReset   mail.Kind = "password_reset"
	mailKindDeletionReceipt mail.Kind = "deletion_receipt"
	mailKindDeletionNotice  mail.Kind = "deletion_notice"
)

var mailDefinitions = map[mail.Kind]struct {
	subject string
	// codeLifetime is zero for a mail without a one-time code.
	codeLifetime time.Duration
}{
	mailKindInvitation:      {subject: "Your Sheaf account is ready", codeLifetime: 7 * 24 * time.Hour},
	mailKindPasswordReset:   {subject: "Reset your Sheaf password", codeLifetime: 30 * time.Minute},
	mailKindDeletionReceipt: {subject: "We received your data deletion request"},
	mailKindDeletionNotice:  {subject: "A Sheaf user requested data deletion"},
}

//go:embed templates/*.txt
var mailTemplateFiles embed.FS

var mailTemplates = template.Must(template.ParseFS(mailTemplateFiles, "templates/*.txt"))

// ComposeMail implements mail.Composer. It issues the mail's one-time code.
func (s *Service) ComposeMail(ctx context.Context, kind mail.Kind, userID uuid.UUID) (*mail.Message, error) {
	db := s.db.WithContext(ctx)
	user, err := loadUser(db, userID)
	if err != nil {
		return nil, err
	}
	definition := mailDefinitions[kind]
	hasCode := definition.codeLifetime > 0
	recipient := user.Email
	if kind == mailKindDeletionNotice {
		recipient = s.settings.PrivacyEmail
	}
	if recipient == "" || (hasCode && user.IsDisabled) {
		return nil, nil
	}

	var code string
	if hasCode {
		if code, err = s.issuePasswordCode(db, user, definition.codeLifetime); err != nil {
			return nil, err
		}
	}
	var body strings.Builder
	templateData := map[string]any{"User": user.toUser(), "Code": code}
	if err := mailTemplates.ExecuteTemplate(&body, string(kind)+".txt", templateData); err != nil {
		return nil, fmt.Errorf("render mail of kind %q: %w", kind, err)
	}
	return &mail.Message{To: recipient, Subject: definition.subject, Body: body.String()}, nil
}
