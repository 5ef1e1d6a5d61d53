package paging

import (
	"encoding/base64"
	"strconv"
	"time"

	"github.com/google/uuid"

	"riverpost/server/internal/apperror"
	"riverpost/server/internal/text"
)

// ErrInvalidCursor is returned for a cursor that EncodeCursor did not produce.
var ErrInvalidCursor = apperror.Invalid("invalid_cursor", "cursor is not a nextCursor value of this list")

// Key is the type of the column that a list is sorted by.
type Key interface {
	time.Time | string | int64
}

// Cursor is the sort position of a row. ID orders the rows that have the same Key.
type Cursor[K Key] struct {
	Key K
	ID  uuid.UUID
}

// EncodeCursor returns cursor as a URL-safe string: the bytes of ID, then Key as text, in base64.
func EncodeCursor[K Key](cursor Cursor[K]) string {
	var keyText string
	switch key := any(cursor.Key).(type) {
	case time.Time:
		keyText = key.UTC().Format(time.RFC3339Nano)
	case int64:
		keyText = strconv.FormatInt(key, 10)
	case string:
		keyText = key
	}
	return base64.RawURLEncoding.EncodeToString(append(cursor.ID[:], keyText...))
}

// DecodeCursor reverses EncodeCursor. Every Cursor that it returns is a valid query parameter.
func DecodeCursor[K Key](encoded string) (Cursor[K], error) {
	var cursor Cursor[K]
	decoded, err := base64.RawURLEncoding.DecodeString(encoded)
	if err != nil || len(decoded) < len(cursor.ID) {
		return Cursor[K]{}, ErrInvalidCursor
	}
	idLength := copy(cursor.ID[:], decoded)
	keyText := string(decoded[idLength:])

	switch key := any(&cursor.Key).(type) {
	case *time.Time:
		*key, err = time.Parse(time.RFC3339Nano, keyText)
	case *int64:
		*key, err = strconv.ParseInt(keyText, 10, 64)
	case *string:
		*key = keyText
	}
	if err != nil || !text.IsStorable(keyText) || EncodeCursor(cursor) != encoded {
		return Cursor[K]{}, ErrInvalidCursor
	}
	return cursor, nil
}
