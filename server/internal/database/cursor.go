package database

import (
	"encoding/base64"
	"encoding/json"

	"machan/server/internal/apperror"
)

// CutPage takes the result of a query for limit+1 rows. It returns the first limit items and, if
// there are more, an opaque cursor that holds the last item's sort key.
func CutPage[Item, Key any](items []Item, limit int, getKey func(Item) Key) ([]Item, *string, error) {
	if len(items) <= limit {
		return items, nil, nil
	}
	encoded, err := json.Marshal(getKey(items[limit-1]))
	return items[:limit], new(base64.RawURLEncoding.EncodeToString(encoded)), err
}

// DecodeCursor returns the sort key in a cursor from CutPage, or nil for the first page.
func DecodeCursor[Key any](cursor *string) (key *Key, err error) {
	if cursor == nil {
		return nil, nil
	}
	encoded, err := base64.RawURLEncoding.DecodeString(*cursor)
	if err != nil || json.Unmarshal(encoded, &key) != nil {
		return nil, apperror.InvalidField("cursor", "is not a nextCursor of this list")
	}
	return key, nil
}
