package file

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestSanitizeName(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct{ name, mimeType, expected string }{
		"keeps syllabics, accents and spaces": {"ᐊᓂᔑᓈᐯ réunion 1.pdf", MIMEPDF, "ᐊᓂᔑᓈᐯ réunion 1.pdf"},
		"keeps combining marks":               {"Nəxʷsƛ̕ay̓əmúcən.pdf", MIMEPDF, "Nəxʷsƛ̕ay̓əmúcən.pdf"},
		"keeps an alternative extension":      {"Photo.JPEG", MIMEJPEG, "Photo.JPEG"},
		"composes accents":                    {"re\u0301union.pdf", MIMEPDF, "r\u00e9union.pdf"},
		"removes directories":                 {`../..\notes/agenda.pdf`, MIMEPDF, "agenda.pdf"},
		"removes control characters":          {"a\x00\r\n\u202eb.pdf", MIMEPDF, "ab.pdf"},
		"removes invalid UTF-8":               {"a\xffb.pdf", MIMEPDF, "ab.pdf"},
		"appends the extension of the type":   {"page.html", MIMEPDF, "page.html.pdf"},
		"replaces an empty name":              {" ", MIMEPNG, "Attachment.png"},
		"replaces a name of dots":             {"..", MIMEPNG, "Attachment.png"},
		"truncates between characters":        {strings.Repeat("ᐊ", 100) + ".pdf", MIMEPDF, strings.Repeat("ᐊ", 83) + ".pdf"},
	}
	for description, testCase := range testCases {
		t.Run(description, func(t *testing.T) {
			t.Parallel()
			assert.Equal(t, testCase.expected, sanitizeName(testCase.name, testCase.mimeType))
		})
	}
}
