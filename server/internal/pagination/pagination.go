// Package pagination implements keyset pagination. A cursor is the encoded sort
// key of the last row of the previous page.
package pagination

import (
	"encoding/base64"
	"encoding/json"
	"fmt"

	"sheaf/server/internal/apperror"
	"sheaf/server/internal/oapi"
)

var errMalformedCursor = apperror.New(oapi.ErrorCodeInvalidRequest, "cursor is not a nextCursor of this list")

// DecodeCursor returns the sort key in cursor, or nil for the first page.
func DecodeCursor[Key any](cursor *string) (*Key, error) {
	if cursor == nil || *cursor == "" {
		return nil, nil
	}
	keyJSON, err := base64.RawURLEncoding.DecodeString(*cursor)
	if err != nil {
		return nil, errMalformedCursor
	}
	var key Key
	if err := json.Unmarshal(keyJSON, &key); err != nil {
		return nil, errMalformedCursor
	}
	return &key, nil
}

// TrimPage takes the result of a query with LIMIT pageSize+1. It returns the
// page and the cursor of the next page, which is nil on the last page.
func TrimPage[Row, Key any](rows []Row, pageSize int, getKey func(Row) Key) ([]Row, *string, error) {
	if len(rows) <= pageSize {
		return rows, nil, nil
	}
	keyJSON, err := json.Marshal(getKey(rows[pageSize-1]))
	if err != nil {
		return nil, nil, fmt.Errorf("encode cursor: %w", err)
	}
	return rows[:pageSize], new(base64.RawURLEncoding.EncodeToString(keyJSON)), nil
}
