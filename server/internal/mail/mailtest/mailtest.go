// Package mailtest receives the mail that a test sends.
package mailtest

import (
	"bytes"
	"io"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"net/textproto"
	"regexp"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"sheaf/server/internal/mail"
	"sheaf/server/internal/tcptest"
)

const (
	receiveTimeout = time.Minute
	inboxCapacity  = 100
)

var codePattern = regexp.MustCompile(`(?m)^\d{8}$`)

// Server is a loopback SMTP server that accepts every message.
type Server struct {
	// Address is the server's host and port.
	Address string

	t     testing.TB
	inbox chan []byte
}

// StartServer starts a server that stops when the test ends.
func StartServer(t testing.TB) *Server {
	t.Helper()
	server := &Server{t: t, inbox: make(chan []byte, inboxCapacity)}
	server.Address = tcptest.StartServer(t, server.serveConnection)
	return server
}

// NewSender returns a sender for the SMTP server at address.
func NewSender(t testing.TB, address string) mail.SMTPSender {
	t.Helper()
	server, err := mail.ParseSMTPURL("smtp://" + address)
	require.NoError(t, err)
	return mail.SMTPSender{Server: server, From: netmail.Address{Name: "Sheaf", Address: "sheaf@example.com"}}
}

// ReceiveMessage waits for the next message.
func (s *Server) ReceiveMessage() mail.Message {
	s.t.Helper()
	var data []byte
	select {
	case data = <-s.inbox:
	case <-time.After(receiveTimeout):
		s.t.Fatalf("no mail arrived within %s", receiveTimeout)
	}
	parsed, err := netmail.ReadMessage(bytes.NewReader(data))
	require.NoError(s.t, err)
	body, err := io.ReadAll(quotedprintable.NewReader(parsed.Body))
	require.NoError(s.t, err)
	return mail.Message{To: parsed.Header.Get("To"), Subject: parsed.Header.Get("Subject"), Body: string(body)}
}

// CountPendingMessages returns the number of messages not yet received.
func (s *Server) CountPendingMessages() int {
	return len(s.inbox)
}

// ExtractCode returns the one-time code in message.
func ExtractCode(t testing.TB, message mail.Message) string {
	t.Helper()
	require.Regexp(t, codePattern, message.Body)
	return codePattern.FindString(message.Body)
}

func (s *Server) serveConnection(connection net.Conn) {
	session := textproto.NewConn(connection)
	for reply := "220 ready"; session.PrintfLine("%s", reply) == nil; {
		command, err := session.ReadLine()
		if err != nil {
			return
		}
		switch command {
		case "DATA":
			reply = s.readData(session)
		case "QUIT":
			reply = "221 closing"
		default:
			reply = "250 OK"
		}
	}
}

// readData reads one message into the inbox and returns the SMTP reply.
func (s *Server) readData(session *textproto.Conn) string {
	_ = session.PrintfLine("354 send the message")
	data, err := session.ReadDotBytes()
	if err != nil {
		return "451 incomplete message"
	}
	s.inbox <- data
	return "250 OK"
}
