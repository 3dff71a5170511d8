package mail_test

import (
	"context"
	"net"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/internal/mail"
	"sheaf/server/internal/mail/mailtest"
	"sheaf/server/internal/tcptest"
)

func TestSendPreservesBodyText(t *testing.T) {
	server := mailtest.StartServer(t)
	message := mail.Message{To: "client@example.com", Subject: "Test", Body: "Grüße <b>=\n.\n" + strings.Repeat("€", 200) + "\n"}

	require.NoError(t, mailtest.NewSender(t, server.Address).Send(t.Context(), message))

	assert.Equal(t, message, server.ReceiveMessage())
}

func TestSendToUnresponsiveServerEndsWithContext(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	address := tcptest.StartServer(t, func(net.Conn) {
		cancel()
		<-t.Context().Done()
	})

	err := mailtest.NewSender(t, address).Send(ctx, mail.Message{To: "client@example.com"})

	assert.ErrorIs(t, err, context.Canceled)
}
