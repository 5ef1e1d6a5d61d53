package roster_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/encoding/unicode/utf32"
	"golang.org/x/text/unicode/norm"

	"riverpost/server/internal/apperror"
	"riverpost/server/internal/file/filetest"
	"riverpost/server/internal/roster"
)

const semicolonCSV = "email;name;phone;groups\nmary@example.org;Joe, Mary;2505550142;Elders, Staff\nrene@example.org;René ᒫᑲᕆᐟ;;\n"

func encodeText(t testing.TB, target encoding.Encoding, content string) string {
	encoded, err := target.NewEncoder().String(content)
	require.NoError(t, err)
	return encoded
}

func replaceHeader(header string) string {
	return strings.Replace(cleanCSV, headerLine, header+"\n", 1)
}

func TestTextVariationGivesEntriesOfCleanFile(t *testing.T) {
	tabSeparated := strings.ReplaceAll(semicolonCSV, ";", "\t")
	variations := map[string]string{
		"clean":                  cleanCSV,
		"byte-order mark":        "\uFEFF" + replaceHeader(`"email",name,phone,groups`),
		"CRLF":                   strings.ReplaceAll(cleanCSV, "\n", "\r\n"),
		"CR":                     strings.ReplaceAll(cleanCSV, "\n", "\r"),
		"no final line break":    strings.TrimSuffix(cleanCSV, "\n"),
		"semicolons":             semicolonCSV,
		"tabs":                   tabSeparated,
		"separator directive":    "sep=;\r\n" + semicolonCSV,
		"UTF-16LE":               encodeText(t, unicode.UTF16(unicode.LittleEndian, unicode.UseBOM), tabSeparated),
		"UTF-16BE":               encodeText(t, unicode.UTF16(unicode.BigEndian, unicode.UseBOM), cleanCSV),
		"decomposed accents":     norm.NFD.String(cleanCSV),
		"title":                  "Members, Elders, and staff\n\n" + semicolonCSV,
		"title with quotes":      "Members of \"Cedar River\"\n" + cleanCSV,
		"title with email label": "Email:,office@example.org\n" + cleanCSV,
		"empty rows":             strings.ReplaceAll(cleanCSV, "\n", "\n\n,,,\n \n"),
		"heading case":           replaceHeader("EMAIL,Name,PHONE,Groups"),
		"heading punctuation":    replaceHeader("E-mail*,Name:,Phone #,Group(s)"),
		"heading synonyms":       replaceHeader("Email address,Full name,Cell phone (optional),Group"),
		"extra spaces":           strings.NewReplacer(", ", ",  ", ",", " , ", "\n", " \n ").Replace(cleanCSV),
		"non-breaking spaces":    strings.NewReplacer(" ", "\u00A0", ".org", ".org\u00A0\u200B").Replace(cleanCSV),
		"short row":              strings.Replace(cleanCSV, ",,\n", "\n", 1),
		"trailing delimiters":    strings.Replace(cleanCSV, ",,\n", ",,,,,\n", 1),
		"extra column":           strings.ReplaceAll(cleanCSV, "\n", ",Band number\n"),
		"placeholders":           strings.Replace(cleanCSV, ",,\n", ",N/A,-\n", 1),
		"email case":             strings.Replace(cleanCSV, "mary@example", "Mary@EXAMPLE", 1),
		"mailto link":            strings.Replace(cleanCSV, "mary@", "mailto:mary@", 1),
		"named address":          strings.Replace(cleanCSV, "mary@example.org", "Mary <mary@example.org>", 1),
		"decimal phone":          strings.Replace(cleanCSV, "0142", "0142.0", 1),
		"groups on two lines":    strings.Replace(cleanCSV, "Elders, ", "Elders\n", 1),
		"column order": "groups;phone;name;email\n" +
			"Elders, Staff;2505550142;Joe, Mary;mary@example.org\n;;René ᒫᑲᕆᐟ;rene@example.org",
		"repeated columns": "Email;Name;Home phone;Cell;Group 1;Group 2\n" +
			"mary@example.org;Joe, Mary;;2505550142;Elders;Staff\nrene@example.org;René ᒫᑲᕆᐟ",
	}
	for name, content := range variations {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, cleanEntries, parseEntries(t, content))
		})
	}
}

func TestUnreadableTextIsRefusedWithItsCause(t *testing.T) {
	const latinCSV = "email,name\nrene@example.org,René\n"
	cases := map[string]struct {
		content       string
		expectedError error
	}{
		"Windows-1252": {encodeText(t, charmap.Windows1252, latinCSV), roster.ErrUnsupportedEncoding},
		"Mac OS Roman": {encodeText(t, charmap.Macintosh, latinCSV), roster.ErrUnsupportedEncoding},
		"UTF-32":       {encodeText(t, utf32.UTF32(utf32.LittleEndian, utf32.UseBOM), latinCSV), roster.ErrUnsupportedEncoding},
		"UTF-16 without byte-order mark": {
			encodeText(t, unicode.UTF16(unicode.LittleEndian, unicode.IgnoreBOM), headerLine), roster.ErrUnsupportedEncoding,
		},
		"image":         {string(filetest.CreatePNG(t, 4, 4)), roster.ErrUnsupportedType},
		"no content":    {"", roster.ErrEmpty},
		"only a header": {headerLine, roster.ErrEmpty},
		"no header":     {strings.TrimPrefix(cleanCSV, headerLine), roster.ErrMissingHeader},
		"too many rows": {"email\n" + strings.Repeat("x\n", roster.MaxRowCount+1), roster.ErrTooManyRows},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			_, err := roster.Parse([]byte(testCase.content))

			assert.ErrorIs(t, err, testCase.expectedError)
		})
	}
}

func TestUnclosedQuoteIsRefusedWithItsRowNumber(t *testing.T) {
	_, err := roster.Parse([]byte("email,name\n\nmary@example.org,\"Mary\nrene@example.org,\"Paul, René\"\n"))

	require.Equal(t, "roster_invalid_quote", apperror.GetCode(err))
	assert.Equal(t, "rows.3", apperror.GetFieldErrors(err)[0].Field)
}

func TestQuotesInsideNameAreKept(t *testing.T) {
	for _, cell := range []string{`Robert "Bob" Paul`, `"Robert ""Bob"" Paul"`} {
		entries := parseEntries(t, "email,name\nbob@example.org,"+cell)

		assert.Equal(t, `Robert "Bob" Paul`, entries[0].DisplayName)
	}
}

func TestRowNumbersAreThoseOfSpreadsheet(t *testing.T) {
	parsed := parseContent(t, "sep=,\nTitle\n\nemail,notes\nmary@example.org,\"two\nlines\"\n\nrene@example.org,\n")

	assert.Equal(t, []int{4, 6}, []int{parsed.Entries[0].RowNumber, parsed.Entries[1].RowNumber})
}
