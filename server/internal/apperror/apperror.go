// Package apperror defines the errors that clients may see. Any other error is
// internal: it is logged, and its text never leaves the server.
package apperror

import (
	"errors"
	"fmt"
	"time"

	"sheaf/server/internal/oapi"
)

// Error is an error with a code from the API contract.
type Error struct {
	Code    oapi.ErrorCode
	Message string
	Details []oapi.ErrorDetail
	// RetryAfter is set for the code rate_limited.
	RetryAfter time.Duration
}

func (e *Error) Error() string { return e.Message }

// New returns an error with the given code and formatted message.
func New(code oapi.ErrorCode, format string, args ...any) error {
	return &Error{Code: code, Message: fmt.Sprintf(format, args...)}
}

// NotFound returns a not_found error for a resource such as "forecast".
func NotFound(resource string) error {
	return New(oapi.ErrorCodeNotFound, "%s not found", resource)
}

// RateLimited returns a rate_limited error.
func RateLimited(retryAfter time.Duration) error {
	return &Error{Code: oapi.ErrorCodeRateLimited, Message: "limit reached", RetryAfter: retryAfter}
}

// InvalidField returns a validation_failed error for a single field.
func InvalidField(field, format string, args ...any) error {
	var violations Violations
	violations.Add(field, format, args...)
	return violations.Err()
}

// CodeOf returns the code of err: empty for nil, and internal for an error that
// does not wrap an *Error.
func CodeOf(err error) oapi.ErrorCode {
	if err == nil {
		return ""
	}
	if appError, ok := errors.AsType[*Error](err); ok {
		return appError.Code
	}
	return oapi.ErrorCodeInternal
}
