package mail

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gopkg.in/gomail.v2"
)

func TestParseSMTPURL(t *testing.T) {
	for smtpURL, expected := range map[string]gomail.Dialer{
		"smtp://mail.example.com":                         {Host: "mail.example.com", Port: 587},
		"smtp://127.0.0.1:2525":                           {Host: "127.0.0.1", Port: 2525},
		"smtps://me%40example.com:p%2Fw@mail.example.com": {Host: "mail.example.com", Port: 465, SSL: true, Username: "me@example.com", Password: "p/w"},
	} {
		server, err := ParseSMTPURL(smtpURL)

		require.NoError(t, err)
		assert.Equal(t, expected, server.dialer)
	}
}

func TestParseSMTPURLRefusesMalformedURL(t *testing.T) {
	for _, smtpURL := range []string{"mail.example.com:25", "https://mail.example.com:25", "smtp://", "smtp://mail.example.com:70000", "smtp://a b"} {
		_, err := ParseSMTPURL(smtpURL)

		assert.ErrorIs(t, err, errInvalidSMTPURL, smtpURL)
	}
}
