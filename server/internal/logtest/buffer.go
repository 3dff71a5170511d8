// Package logtest captures log output in tests.
package logtest

import (
	"bytes"
	"regexp"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const (
	matchTimeout      = time.Minute
	matchPollInterval = 10 * time.Millisecond
)

// Buffer is an io.Writer that is safe for concurrent use.
type Buffer struct {
	t      testing.TB
	mutex  sync.Mutex
	output bytes.Buffer
}

// NewBuffer returns a buffer whose content is printed if the test fails.
func NewBuffer(t testing.TB) *Buffer {
	buffer := &Buffer{t: t}
	t.Cleanup(func() {
		if t.Failed() {
			t.Log(buffer)
		}
	})
	return buffer
}

func (b *Buffer) Write(record []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.output.Write(record)
}

func (b *Buffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.output.String()
}

// WaitForMatch waits until the output matches pattern, and returns the submatches.
func (b *Buffer) WaitForMatch(pattern string) []string {
	b.t.Helper()
	expression := regexp.MustCompile(pattern)
	require.Eventually(b.t, func() bool { return expression.MatchString(b.String()) },
		matchTimeout, matchPollInterval, "the log does not match %q", pattern)
	return expression.FindStringSubmatch(b.String())
}
