// Package text normalizes, measures and folds the text that users enter.
package text

import (
	"cmp"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"

	"riverpost/server/internal/apperror"
)

var likeEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)

// baseCharacters maps the lowercase variants that Unicode does not decompose, such as those in
// Tłı̨chǫ and SENĆOŦEN, to what an English keyboard has.
var baseCharacters = map[rune]rune{
	'‘': '\'', '’': '\'', 'ʼ': '\'',
	'ⱥ': 'a', 'ȼ': 'c', 'đ': 'd', 'ı': 'i', 'ɨ': 'i', 'ł': 'l', 'ƚ': 'l', 'ɫ': 'l', 'ɬ': 'l',
	'ø': 'o', 'ŧ': 't', 'ⱦ': 't', 'ʉ': 'u',
}

// Normalize returns value in Unicode normalization form C.
func Normalize(value string) string {
	return norm.NFC.String(value)
}

// IsStorable reports whether PostgreSQL accepts value as text: valid UTF-8 without NUL.
func IsStorable(value string) bool {
	return utf8.ValidString(value) && !strings.ContainsRune(value, 0)
}

// CountCharacters returns the number of code points in value after Normalize. The app uses the same rule.
func CountCharacters(value string) int {
	return utf8.RuneCountInString(Normalize(value))
}

// Truncate returns value if it has at most maxLength code points, and otherwise a prefix with an
// ellipsis that together fit in maxLength. It never separates a letter from its combining marks.
func Truncate(value string, maxLength int) string {
	codePoints := []rune(value)
	if len(codePoints) <= maxLength {
		return value
	}
	end := max(maxLength-1, 0)
	for end > 0 && unicode.IsMark(codePoints[end]) {
		end--
	}
	return strings.TrimRightFunc(string(codePoints[:end]), unicode.IsSpace) + "…"
}

// RequireNonBlank returns value without surrounding white space, or a field error if that is empty.
func RequireNonBlank(field, value string) (string, error) {
	trimmed := strings.TrimSpace(value)
	if trimmed == "" {
		return "", apperror.InvalidField(field, "required", "value must not be blank")
	}
	return trimmed, nil
}

// RequireSingleLine is RequireNonBlank for a name or a title: it also applies CollapseSpaces.
func RequireSingleLine(field, value string) (string, error) {
	return RequireNonBlank(field, CollapseSpaces(value))
}

// CollapseSpaces trims value and replaces each run of white space, line breaks included, with one space.
func CollapseSpaces(value string) string {
	return strings.Join(strings.Fields(value), " ")
}

// Fold returns the form of value that searches compare: no case, no accents, one kind of apostrophe
// and single spaces. Modifier letters become plain ones, so "kw" matches "kʷ".
func Fold(value string) string {
	decomposed := cases.Fold().String(norm.NFKD.String(value))
	return CollapseSpaces(strings.Map(foldCodePoint, decomposed))
}

// BuildContainsPattern returns a LIKE pattern that matches folded text containing query.
// "%" and "_" in query match only themselves.
func BuildContainsPattern(query string) string {
	return "%" + likeEscaper.Replace(Fold(query)) + "%"
}

func foldCodePoint(codePoint rune) rune {
	if unicode.Is(unicode.Mn, codePoint) {
		return -1
	}
	return cmp.Or(baseCharacters[codePoint], codePoint)
}
