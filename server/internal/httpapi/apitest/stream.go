package apitest

import (
	"bufio"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

// streamTimeout fails a test that waits for an event that never arrives.
const streamTimeout = time.Minute

// Event is a server-sent event.
type Event struct {
	ID   string
	Name string
	Data string
}

// Stream is an open event stream.
type Stream struct {
	Header http.Header

	t      testing.TB
	body   io.Closer
	reader *bufio.Reader
}

// OpenStream sends a request and requires a 200 event stream as the response.
func (c *Client) OpenStream(method, path string, body any) *Stream {
	t := c.server.t
	t.Helper()
	httpClient := http.Client{Timeout: streamTimeout}
	httpResponse, err := httpClient.Do(c.NewRequest(method, path, body))
	require.NoError(t, err)
	t.Cleanup(func() { httpResponse.Body.Close() })
	if httpResponse.StatusCode != http.StatusOK {
		readResponse(t, httpResponse).RequireStatus(http.StatusOK)
	}
	require.Contains(t, httpResponse.Header.Get("Content-Type"), "text/event-stream")
	return &Stream{Header: httpResponse.Header, t: t, body: httpResponse.Body, reader: bufio.NewReader(httpResponse.Body)}
}

// ReadEvent waits for the next event and skips comments. It returns false when
// the server has ended the stream.
func (s *Stream) ReadEvent() (Event, bool) {
	s.t.Helper()
	var event Event
	for {
		line, err := s.reader.ReadString('\n')
		if err != nil {
			require.ErrorIs(s.t, err, io.EOF)
			return Event{}, false
		}
		if line == "\n" && event != (Event{}) {
			return event, true
		}
		field, value, _ := strings.Cut(strings.TrimSuffix(line, "\n"), ":")
		value = strings.TrimPrefix(value, " ")
		switch field {
		case "id":
			event.ID = value
		case "event":
			event.Name = value
		case "data":
			event.Data += value
		}
	}
}

// ReadAllEvents returns the events up to the end of the stream.
func (s *Stream) ReadAllEvents() []Event {
	s.t.Helper()
	var events []Event
	for event, ok := s.ReadEvent(); ok; event, ok = s.ReadEvent() {
		events = append(events, event)
	}
	return events
}

// Close disconnects from the server.
func (s *Stream) Close() {
	require.NoError(s.t, s.body.Close())
}

// DecodeEvent returns the decoded JSON data of event.
func DecodeEvent[T any](t testing.TB, event Event) T {
	t.Helper()
	var value T
	require.NoError(t, json.Unmarshal([]byte(event.Data), &value))
	return value
}
