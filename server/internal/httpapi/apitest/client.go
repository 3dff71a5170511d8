package apitest

import (
	"bytes"
	"encoding/json"
	"fmt"
	"net/http"

	"github.com/stretchr/testify/require"

	"sheaf/server/internal/oapi"
)

// Client sends requests with one bearer token. A body of type string or []byte
// is sent unchanged, a File as a multipart form, and any other value as JSON.
type Client struct {
	Token string
	// User and RefreshToken are set by SignIn.
	User         oapi.User
	RefreshToken string

	server *Server
	header http.Header
}

// File is a request body that uploads Content as the form part "file".
type File struct {
	Content string
}

const multipartBoundary = "sheaf-test-boundary"

// NewClient returns a client that sends token, or no credential if it is empty.
func (s *Server) NewClient(token string) *Client {
	return &Client{Token: token, server: s, header: http.Header{"Content-Type": {"application/json"}}}
}

// WithHeader returns a copy of the client that also sends the given header.
func (c *Client) WithHeader(name, value string) *Client {
	clientCopy := *c
	clientCopy.header = c.header.Clone()
	clientCopy.header.Set(name, value)
	return &clientCopy
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response { return c.Send(http.MethodGet, path, nil) }

// Post sends a POST request.
func (c *Client) Post(path string, body any) *Response { return c.Send(http.MethodPost, path, body) }

// Put sends a PUT request.
func (c *Client) Put(path string, body any) *Response { return c.Send(http.MethodPut, path, body) }

// Patch sends a PATCH request.
func (c *Client) Patch(path string, body any) *Response { return c.Send(http.MethodPatch, path, body) }

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response { return c.Send(http.MethodDelete, path, nil) }

// Send sends a request and fails the test if the response violates the contract.
func (c *Client) Send(method, path string, body any) *Response {
	t := c.server.t
	t.Helper()
	httpResponse, err := http.DefaultClient.Do(c.NewRequest(method, path, body))
	require.NoError(t, err)
	defer httpResponse.Body.Close()
	return readResponse(t, httpResponse)
}

// NewRequest returns a request with the headers of the client, without sending it.
func (c *Client) NewRequest(method, path string, body any) *http.Request {
	t := c.server.t
	t.Helper()
	data, err := encodeBody(body)
	require.NoError(t, err)
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.URL+path, bytes.NewReader(data))
	require.NoError(t, err)
	request.Header = c.header.Clone()
	if _, isFile := body.(File); isFile {
		request.Header.Set("Content-Type", "multipart/form-data; boundary="+multipartBoundary)
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	return request
}

func encodeBody(body any) ([]byte, error) {
	switch typed := body.(type) {
	case nil:
		return nil, nil
	case string:
		return []byte(typed), nil
	case []byte:
		return typed, nil
	case File:
		const format = "--%[1]s\r\nContent-Disposition: form-data; name=file; filename=upload\r\n\r\n%[2]s\r\n--%[1]s--\r\n"
		return fmt.Appendf(nil, format, multipartBoundary, typed.Content), nil
	default:
		return json.Marshal(body)
	}
}
