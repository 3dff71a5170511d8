// Package tcptest provides loopback TCP servers for tests.
package tcptest

import (
	"net"
	"testing"

	"github.com/stretchr/testify/require"
)

// StartServer accepts connections until the test ends, and returns its host and
// port. A connection is closed when serveConnection returns.
func StartServer(t testing.TB, serveConnection func(connection net.Conn)) string {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { listener.Close() })
	go func() {
		for {
			connection, err := listener.Accept()
			if err != nil {
				return
			}
			go func() {
				defer connection.Close()
				serveConnection(connection)
			}()
		}
	}()
	return listener.Addr().String()
}
