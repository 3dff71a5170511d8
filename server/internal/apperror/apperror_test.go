package apperror_test

import (
	"errors"
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/internal/apperror"
	"sheaf/server/internal/oapi"
)

func TestCodeOf(t *testing.T) {
	assert.Empty(t, apperror.CodeOf(nil))
	assert.Equal(t, oapi.ErrorCodeInternal, apperror.CodeOf(errors.New("disk failure")))
	assert.Equal(t, oapi.ErrorCodeNotFound, apperror.CodeOf(fmt.Errorf("load: %w", apperror.NotFound("forecast"))))
}

func TestEmptyViolationsAreNoError(t *testing.T) {
	var violations apperror.Violations

	assert.NoError(t, violations.Err())
}

func TestViolationsBeyondLimitAreCountedButNotListed(t *testing.T) {
	var violations apperror.Violations
	for index := range 250 {
		violations.Add(fmt.Sprintf("prices[%d]", index), "must be positive, got %d", -1)
	}

	var appError *apperror.Error
	require.ErrorAs(t, violations.Err(), &appError)
	assert.Equal(t, "prices[0]: must be positive, got -1 (and 249 more)", appError.Message)
	assert.Len(t, appError.Details, apperror.MaxDetailCount)
}
