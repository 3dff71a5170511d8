package pagination_test

import (
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/internal/apperror"
	"sheaf/server/internal/oapi"
	"sheaf/server/internal/pagination"
)

func TestTrimPage_EncodesKeyOfLastRow(t *testing.T) {
	page, cursor, err := pagination.TrimPage([]int{9, 8, 7}, 2, strconv.Itoa)
	require.NoError(t, err)
	key, err := pagination.DecodeCursor[string](cursor)
	require.NoError(t, err)

	assert.Equal(t, []int{9, 8}, page)
	assert.Equal(t, "8", *key)
}

func TestTrimPage_OmitsCursorOnFullLastPage(t *testing.T) {
	page, cursor, err := pagination.TrimPage([]int{9, 8}, 2, strconv.Itoa)

	require.NoError(t, err)
	assert.Equal(t, []int{9, 8}, page)
	assert.Nil(t, cursor)
}

func TestDecodeCursor_ReturnsNilForFirstPage(t *testing.T) {
	for _, cursor := range []*string{nil, new("")} {
		key, err := pagination.DecodeCursor[int](cursor)

		require.NoError(t, err)
		assert.Nil(t, key)
	}
}

func TestDecodeCursor_RejectsMalformedCursor(t *testing.T) {
	for name, cursor := range map[string]string{"not base64": "***", "not JSON": "YWJj", "wrong type": "Ijgi"} {
		_, err := pagination.DecodeCursor[int](&cursor)

		assert.Equal(t, oapi.ErrorCodeInvalidRequest, apperror.CodeOf(err), name)
	}
}
