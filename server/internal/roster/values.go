package roster

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"riverpost/server/internal/user"
)

const groupSeparators = ",;|\n"

// placeholders are what people and databases write for an absent value.
var placeholders = []string{"-", "--", "–", "—", "?", "n/a", "N/A", "#N/A", "NA", "none", "None", "unknown", "Unknown", "NULL"}

var (
	// namedAddressPattern matches "Mary Joe <mary@example.org>", as copied from a mail program.
	namedAddressPattern = regexp.MustCompile(`^[^<>@]*<([^<>]+)>$`)
	// decimalPhonePattern matches a phone number that was exported as a floating-point number.
	decimalPhonePattern = regexp.MustCompile(`^(\d{7,})[.,]00?$`)
	dashPattern         = regexp.MustCompile(`\p{Pd}`)
)

// parseValue returns the cleaned cell, or "" for a placeholder.
func parseValue(cell string) string {
	value := cleanCell(cell)
	if slices.Contains(placeholders, value) {
		return ""
	}
	return value
}

func parseEmail(value string) (string, error) {
	address := namedAddressPattern.ReplaceAllString(strings.ToLower(value), "$1")
	return user.NormalizeEmail(strings.TrimPrefix(strings.Trim(address, "'"), "mailto:"))
}

func parsePhone(value string) (string, error) {
	// A leading apostrophe tells a spreadsheet that the cell is text.
	value = dashPattern.ReplaceAllString(strings.TrimPrefix(value, "'"), "-")
	phone, err := user.NormalizePhone(decimalPhonePattern.ReplaceAllString(value, "$1"))
	if phone == nil {
		return "", err
	}
	return *phone, nil
}

// isSamePhone ignores punctuation, so that a numeric cell does not replace a formatted number.
func isSamePhone(first, second string) bool {
	return strings.Map(keepDigit, first) == strings.Map(keepDigit, second)
}

func keepDigit(character rune) rune {
	if unicode.IsDigit(character) {
		return character
	}
	return -1
}

func splitGroupNames(cell string) []string {
	isSeparator := func(character rune) bool { return strings.ContainsRune(groupSeparators, character) }
	var names []string
	for part := range strings.FieldsFuncSeq(cell, isSeparator) {
		if name := parseValue(part); name != "" {
			names = append(names, name)
		}
	}
	return names
}
