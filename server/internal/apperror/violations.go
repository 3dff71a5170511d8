package apperror

import (
	"fmt"

	"sheaf/server/internal/oapi"
)

// MaxDetailCount bounds the size of an error response.
const MaxDetailCount = 100

// Violations collects the invalid fields of a request. The zero value is empty.
type Violations struct {
	details    []oapi.ErrorDetail
	totalCount int
}

// Add records a violation of a field such as "forecasts[0].bands[3]". Beyond
// MaxDetailCount, violations are only counted.
func (v *Violations) Add(field, format string, args ...any) {
	v.totalCount++
	if len(v.details) < MaxDetailCount {
		v.details = append(v.details, oapi.ErrorDetail{Field: field, Message: fmt.Sprintf(format, args...)})
	}
}

// Err returns a validation_failed error, or nil if nothing was added.
func (v *Violations) Err() error {
	return v.ErrWithCode(oapi.ErrorCodeValidationFailed)
}

// ErrWithCode returns an error whose message repeats the first violation, or nil
// if nothing was added.
func (v *Violations) ErrWithCode(code oapi.ErrorCode) error {
	if v.totalCount == 0 {
		return nil
	}
	message := v.details[0].Field + ": " + v.details[0].Message
	if v.totalCount > 1 {
		message += fmt.Sprintf(" (and %d more)", v.totalCount-1)
	}
	return &Error{Code: code, Message: message, Details: v.details}
}
