package integration

import (
	"encoding/json"
	"math"
	"slices"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"riverpost/server/internal/paging"
)

const unknownID = "7b1f4c52-9d0e-4a3b-8c6d-2e5f8a9b0c1d"

var (
	valuesOfEveryType = []any{nil, true, 1, "text", []any{nil}, object{"key": nil}}

	edgeStrings = []any{
		"", " \t\u00a0", "a\x00b", "line\r\nbreak", "\u0301", `%_\'"?@name`,
		json.RawMessage("\"\xff\xfe\""), json.RawMessage(`"\ud800"`),
	}
	edgeNumbers = []any{
		0, -1, 1.5, math.MaxInt32, math.MaxInt32 + 1, math.MaxInt64,
		json.Number("9223372036854775808"), json.Number("1.0"), json.Number("1e400"), json.Number("1e-400"),
	}
	edgeValuesByFormat = map[string][]any{
		"uuid": {
			"", "a\x00b", unknownID, uuid.Nil.String(),
			"urn:uuid:" + unknownID, "{" + unknownID + "}", strings.ReplaceAll(unknownID, "-", ""),
		},
		"date": {"", "0000-01-01", "0001-01-01", "9999-12-31", "2027-02-30"},
		"date-time": {
			"", "0000-01-01T00:00:00+23:59", "0001-01-01T00:00:00Z", "9999-12-31T23:59:59-23:59",
			"2999-12-31T23:59:59.999999999Z", "2027-02-30T00:00:00Z", "2027-06-30T23:59:60Z",
		},
	}
	edgeCursors = []any{
		"not base64", encodeCursor(""), encodeCursor("a\x00b"), encodeCursor("\xff"),
		encodeCursor[int64](math.MinInt64), encodeCursor[int64](math.MaxInt64),
		encodeCursor(time.Date(0, 1, 1, 0, 0, 0, 0, time.UTC)),
		encodeCursor(time.Date(9999, 12, 31, 23, 59, 59, 999_999_999, time.UTC)),
	}

	malformedBodies = []rawBody{
		{"application/json", ""},
		{"application/json", "{"},
		{"application/json", "{} {}"},
		{"application/json", "\xff\x00"},
		{"application/json", `{"a\u0000b": 1}`},
		{"application/json", strings.Repeat("[", 20_000)},
		{"application/json", strings.Repeat(" ", 1<<20+1)},
		{"text/plain", "{}"},
		{"multipart/form-data", "text"},
		{"multipart/form-data; boundary=b", "--b--\r\n"},
		{"multipart/form-data; boundary=b", "--b\r\nContent-Disposition: form-data; name=\"file\"\r\n\r\n%PDF-1.7"},
	}
)

func encodeCursor[K paging.Key](key K) string {
	return paging.EncodeCursor(paging.Cursor[K]{Key: key, ID: uuid.Max})
}

// listEdgeValues returns values that violate schema, and values at its limits, which pass
// validation and reach the handler.
func listEdgeValues(schema *openapi3.Schema) []any {
	var values []any
	switch {
	case len(schema.Enum) > 0:
		values = schema.Enum
	case edgeValuesByFormat[schema.Format] != nil:
		values = edgeValuesByFormat[schema.Format]
	case schema.Type.Is(openapi3.TypeString):
		values = listEdgeStrings(schema)
	case schema.Type.Is(openapi3.TypeInteger), schema.Type.Is(openapi3.TypeNumber):
		values = edgeNumbers
	case schema.Type.Is(openapi3.TypeBoolean):
		values = []any{false}
	case schema.Type == nil && len(schema.AllOf) == 0:
		values = slices.Concat(listEdgeStrings(schema), edgeNumbers, edgeValuesByFormat["date"], []any{buildLongString(10_001)})
	}
	return slices.Concat(valuesOfEveryType, values)
}

func listEdgeStrings(schema *openapi3.Schema) []any {
	values := slices.Concat(edgeStrings, []any{"/files/" + unknownID})
	if schema.MaxLength != nil {
		values = append(values, buildLongString(int(*schema.MaxLength)), buildLongString(int(*schema.MaxLength)+1))
	}
	return values
}

// buildLongString returns four-byte characters that do not repeat, so PostgreSQL cannot compress
// them to fit an index entry.
func buildLongString(length int) string {
	const firstIdeograph, ideographCount, stride = 0x20000, 42_711, 7919
	characters := make([]rune, length)
	for index := range characters {
		characters[index] = rune(firstIdeograph + index*stride%ideographCount)
	}
	return string(characters)
}
