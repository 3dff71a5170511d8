package tcptest

import (
	"io"
	"net"
	"sync"
	"testing"
)

// Proxy forwards connections to a service, and simulates its outage without
// stopping it.
type Proxy struct {
	// Address is the proxy's host and port.
	Address string

	mutex       sync.Mutex
	isDown      bool
	connections []net.Conn
}

// StartProxy starts a proxy that stops when the test ends.
func StartProxy(t testing.TB, targetNetwork, targetAddress string) *Proxy {
	t.Helper()
	proxy := &Proxy{}
	proxy.Address = StartServer(t, func(client net.Conn) { proxy.forwardConnection(client, targetNetwork, targetAddress) })
	t.Cleanup(proxy.StartOutage)
	return proxy
}

// StartOutage closes the open connections, and each new one until EndOutage.
func (p *Proxy) StartOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDown = true
	for _, connection := range p.connections {
		connection.Close()
	}
	p.connections = nil
}

// EndOutage resumes forwarding.
func (p *Proxy) EndOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDown = false
}

func (p *Proxy) forwardConnection(client net.Conn, targetNetwork, targetAddress string) {
	if !p.registerConnection(client) {
		return
	}
	target, err := net.Dial(targetNetwork, targetAddress)
	if err != nil {
		return
	}
	go func() {
		_, _ = io.Copy(target, client)
		target.Close()
	}()
	_, _ = io.Copy(client, target)
}

// registerConnection returns false during an outage.
func (p *Proxy) registerConnection(client net.Conn) bool {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if !p.isDown {
		p.connections = append(p.connections, client)
	}
	return !p.isDown
}
