package providerclient

import (
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"strings"

	"sheaf/server/internal/oapi"
)

// APIError is an error response of the server.
type APIError struct {
	Code    oapi.ErrorCode
	Message string
	Details []oapi.ErrorDetail
}

// Error returns one line per detail, or the message if there is none.
func (e *APIError) Error() string {
	if len(e.Details) == 0 {
		return e.Message
	}
	lines := make([]string, len(e.Details))
	for index, detail := range e.Details {
		lines[index] = detail.Field + ": " + detail.Message
	}
	return strings.Join(lines, "\n")
}

// Decode takes the results of a generated method and returns its JSON body.
func Decode[Body any](response *http.Response, err error) (Body, error) {
	var body Body
	content, err := readBody(response, err, http.StatusOK, "application/json")
	if err != nil {
		return body, err
	}
	if err := json.Unmarshal(content, &body); err != nil {
		return body, fmt.Errorf("decode the response of %s: %w", response.Request.URL.Redacted(), err)
	}
	return body, nil
}

// ReadPDF takes the results of a generated method and returns its PDF body.
func ReadPDF(response *http.Response, err error) ([]byte, error) {
	return readBody(response, err, http.StatusOK, "application/pdf")
}

// RequireNoContent takes the results of a generated method that returns 204.
func RequireNoContent(response *http.Response, err error) error {
	_, err = readBody(response, err, http.StatusNoContent, "")
	return err
}

func readBody(response *http.Response, err error, expectedStatus int, expectedMediaType string) ([]byte, error) {
	if err != nil {
		return nil, fmt.Errorf("the request failed: %w", err)
	}
	defer response.Body.Close()
	requestURL := response.Request.URL.Redacted()
	content, err := io.ReadAll(response.Body)
	if err != nil {
		return nil, fmt.Errorf("read the response of %s: %w", requestURL, err)
	}
	if response.StatusCode == expectedStatus && strings.HasPrefix(response.Header.Get("Content-Type"), expectedMediaType) {
		return content, nil
	}
	if target := response.Header.Get("Location"); target != "" {
		return nil, fmt.Errorf("%s redirects to %q, and redirects are not followed; use the server's final URL", requestURL, target)
	}
	var apiError APIError
	if json.Unmarshal(content, &apiError) == nil && apiError.Code != "" {
		return nil, &apiError
	}
	return nil, fmt.Errorf("%s returned %s, which is not a response of the Sheaf API", requestURL, response.Status)
}
