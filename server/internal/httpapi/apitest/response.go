package apitest

import (
	"bytes"
	"compress/gzip"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/require"

	"sheaf/server/internal/oapi"
)

// Response is a complete response. Body is decompressed.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// Decode requires the status 200 and returns the decoded JSON body.
func Decode[T any](response *Response) T {
	response.t.Helper()
	response.RequireStatus(http.StatusOK)
	var value T
	require.NoError(response.t, json.Unmarshal(response.Body, &value))
	return value
}

// RequireStatus fails the test unless the response has the given status.
func (r *Response) RequireStatus(status int) *Response {
	r.t.Helper()
	require.Equal(r.t, status, r.Status, "response body: %.2000s", r.Body)
	return r
}

// RequireError fails the test unless the response has the given status and code.
func (r *Response) RequireError(status int, code oapi.ErrorCode) oapi.Error {
	r.t.Helper()
	r.RequireStatus(status)
	var body oapi.Error
	require.NoError(r.t, json.Unmarshal(r.Body, &body))
	require.Equal(r.t, code, body.Code)
	return body
}

// RequireInvalidField requires a 422 with a detail for field, and returns the
// message of that detail.
func (r *Response) RequireInvalidField(field string) string {
	r.t.Helper()
	body := r.RequireError(http.StatusUnprocessableEntity, oapi.ErrorCodeValidationFailed)
	require.NotNil(r.t, body.Details, "response body: %s", r.Body)
	for _, detail := range *body.Details {
		if detail.Field == field {
			return detail.Message
		}
	}
	r.t.Fatalf("no detail for field %q in %s", field, r.Body)
	return ""
}

func readResponse(t testing.TB, httpResponse *http.Response) *Response {
	t.Helper()
	var reader io.Reader = httpResponse.Body
	if httpResponse.Header.Get("Content-Encoding") == "gzip" {
		gzipReader, err := gzip.NewReader(reader)
		require.NoError(t, err)
		reader = gzipReader
	}
	body, err := io.ReadAll(reader)
	require.NoError(t, err)
	response := &Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: body, t: t}
	response.requireContractConformance(httpResponse.Request)
	return response
}

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	contract, err := oapi.GetSpec()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(contract)
})

func (r *Response) requireContractConformance(request *http.Request) {
	r.t.Helper()
	router, err := loadContractRouter()
	require.NoError(r.t, err)
	route, _, err := router.FindRoute(request)
	if err != nil {
		r.RequireStatus(http.StatusNotFound)
		return
	}
	isJSON := strings.HasPrefix(r.Header.Get("Content-Type"), "application/json")
	require.NoError(r.t, openapi3filter.ValidateResponse(r.t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 r.Status,
		Header:                 r.Header,
		Body:                   io.NopCloser(bytes.NewReader(r.Body)),
		// PDFs and event streams have no schema.
		Options: &openapi3filter.Options{ExcludeResponseBody: r.Status == http.StatusOK && !isJSON},
	}))
}
