package mail

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	netmail "net/mail"
	"net/url"
	"strconv"
	"strings"

	"github.com/google/uuid"
	"gopkg.in/gomail.v2"
)

var defaultPortByScheme = map[string]string{"smtp": "587", "smtps": "465"}

// The error omits the URL because it may contain a password.
var errInvalidSMTPURL = errors.New("must have the format smtp[s]://[user:password@]host[:port]")

// SMTPServer is the address and the credentials of a mail server.
type SMTPServer struct {
	dialer gomail.Dialer
}

// ParseSMTPURL parses an smtp:// URL (STARTTLS if the server offers it) or an
// smtps:// URL (implicit TLS).
func ParseSMTPURL(smtpURL string) (SMTPServer, error) {
	parsed, err := url.Parse(smtpURL)
	if err != nil {
		return SMTPServer{}, errInvalidSMTPURL
	}
	defaultPort, isKnownScheme := defaultPortByScheme[parsed.Scheme]
	port, err := strconv.ParseUint(cmp.Or(parsed.Port(), defaultPort), 10, 16)
	if err != nil || !isKnownScheme || parsed.Hostname() == "" {
		return SMTPServer{}, errInvalidSMTPURL
	}
	password, _ := parsed.User.Password()
	return SMTPServer{dialer: gomail.Dialer{
		Host:     parsed.Hostname(),
		Port:     int(port),
		Username: parsed.User.Username(),
		Password: password,
		SSL:      parsed.Scheme == "smtps",
	}}, nil
}

// SMTPSender sends each message over its own SMTP connection.
type SMTPSender struct {
	Server SMTPServer
	From   netmail.Address
}

// Send implements Sender.
func (s SMTPSender) Send(ctx context.Context, message Message) error {
	senderDomain := s.From.Address[strings.LastIndex(s.From.Address, "@")+1:]
	mimeMessage := gomail.NewMessage()
	mimeMessage.SetAddressHeader("From", s.From.Address, s.From.Name)
	mimeMessage.SetAddressHeader("To", message.To, "")
	mimeMessage.SetHeader("Subject", message.Subject)
	mimeMessage.SetHeader("Message-ID", fmt.Sprintf("<%s@%s>", uuid.New(), senderDomain))
	mimeMessage.SetBody("text/plain", message.Body)

	// gomail accepts no context and sets no timeout on an open connection.
	result := make(chan error, 1)
	go func() { result <- s.Server.dialer.DialAndSend(mimeMessage) }()
	select {
	case err := <-result:
		return err
	case <-ctx.Done():
		return fmt.Errorf("wait for SMTP server: %w", ctx.Err())
	}
}
