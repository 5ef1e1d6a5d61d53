package paging_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/paging"
)

func encodeTextCursor(key string) string {
	return paging.EncodeCursor(paging.Cursor[string]{Key: key, ID: uuid.Max})
}

func TestDecodeCursorRejectsMalformedInput(t *testing.T) {
	for _, encoded := range []string{"", "not base64", "c2hvcnQ", encodeTextCursor("a\x00"), encodeTextCursor("\xff")} {
		_, err := paging.DecodeCursor[string](encoded)

		assert.ErrorIs(t, err, paging.ErrInvalidCursor, encoded)
	}
}

func TestDecodeCursorRejectsAnotherKeyType(t *testing.T) {
	_, err := paging.DecodeCursor[time.Time](encodeTextCursor("mary joe"))

	assert.ErrorIs(t, err, paging.ErrInvalidCursor)
}

func FuzzDecodeCursor(f *testing.F) {
	for _, key := range []string{"", "ᒣᕆ joe", "-42", "2027-03-01T09:00:00.000001Z", "9999-12-31T23:59:59-07:00"} {
		f.Add(encodeTextCursor(key))
	}
	f.Fuzz(func(t *testing.T, encoded string) {
		assertRejectionOrRoundTrip[time.Time](t, encoded)
		assertRejectionOrRoundTrip[string](t, encoded)
		assertRejectionOrRoundTrip[int64](t, encoded)
	})
}

func assertRejectionOrRoundTrip[K paging.Key](t *testing.T, encoded string) {
	t.Helper()
	cursor, err := paging.DecodeCursor[K](encoded)
	if err != nil {
		require.ErrorIs(t, err, paging.ErrInvalidCursor)
		return
	}
	assert.Equal(t, encoded, paging.EncodeCursor(cursor))
}
