package httpapi

import (
	"context"
	"errors"
	"fmt"
	"math"
	"net/http"
	"runtime/debug"
	"strconv"

	"github.com/gin-gonic/gin"

	"sheaf/server/internal/apperror"
	"sheaf/server/internal/database"
	"sheaf/server/internal/oapi"
)

// statusClientClosedRequest appears only in the log, as in nginx.
const statusClientClosedRequest = 499

var statusByErrorCode = map[oapi.ErrorCode]int{
	oapi.ErrorCodeInvalidRequest:      http.StatusBadRequest,
	oapi.ErrorCodeUnauthenticated:     http.StatusUnauthorized,
	oapi.ErrorCodeNotEntitled:         http.StatusForbidden,
	oapi.ErrorCodeNotFound:            http.StatusNotFound,
	oapi.ErrorCodeConflict:            http.StatusConflict,
	oapi.ErrorCodePayloadTooLarge:     http.StatusRequestEntityTooLarge,
	oapi.ErrorCodeValidationFailed:    http.StatusUnprocessableEntity,
	oapi.ErrorCodeInsufficientHistory: http.StatusUnprocessableEntity,
	oapi.ErrorCodeRateLimited:         http.StatusTooManyRequests,
	oapi.ErrorCodeInternal:            http.StatusInternalServerError,
	oapi.ErrorCodeUnavailable:         http.StatusServiceUnavailable,
}

// abortWithError writes the error response. The text of an internal error goes
// to the log only; that of a client error, which may quote personal data, goes
// to the client only.
func abortWithError(c *gin.Context, err error) {
	c.Abort()
	clientError := toClientError(err)
	status := statusByErrorCode[clientError.Code]
	if status >= http.StatusInternalServerError {
		_ = c.Error(err)
	}
	if c.Writer.Written() {
		return
	}
	if errors.Is(err, context.Canceled) && c.Request.Context().Err() != nil {
		c.Status(statusClientClosedRequest)
		return
	}

	switch clientError.Code {
	case oapi.ErrorCodeRateLimited:
		c.Header("Retry-After", strconv.Itoa(max(1, int(math.Ceil(clientError.RetryAfter.Seconds())))))
	case oapi.ErrorCodeUnauthenticated:
		c.Header("WWW-Authenticate", "Bearer")
	}
	body := oapi.Error{Code: clientError.Code, Message: clientError.Message}
	if len(clientError.Details) > 0 {
		body.Details = &clientError.Details
	}
	c.JSON(status, body)
}

// toClientError returns the part of err that a client may see.
func toClientError(err error) *apperror.Error {
	if appError, ok := errors.AsType[*apperror.Error](err); ok {
		return appError
	}
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		message := fmt.Sprintf("the request body exceeds the limit of %d bytes", sizeError.Limit)
		return &apperror.Error{Code: oapi.ErrorCodePayloadTooLarge, Message: message}
	}
	if database.IsUnavailable(err) || errors.Is(err, context.DeadlineExceeded) {
		return &apperror.Error{Code: oapi.ErrorCodeUnavailable, Message: "the service is temporarily unavailable"}
	}
	return &apperror.Error{Code: oapi.ErrorCodeInternal, Message: "internal server error"}
}

func abortWithPanic(c *gin.Context, recovered any) {
	abortWithError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}
