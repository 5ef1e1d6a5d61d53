package roster

import (
	"slices"
	"strings"
	"unicode"

	"riverpost/server/internal/text"
)

// invisibleCharacters are the soft hyphen, zero-width space, word joiner and byte-order mark.
const invisibleCharacters = "\u00AD\u200B\u2060\uFEFF"

type row struct {
	// number is the row number that a spreadsheet shows.
	number int
	cells  []string
}

// table holds the non-empty rows of a file.
type table struct {
	rows          []row
	isDelimited   bool
	ignoredSheets []string
}

// appendRow fails as soon as the table is too long for any position of its header.
func (t *table) appendRow(number int, cells []string) error {
	if !slices.ContainsFunc(cells, hasContent) {
		return nil
	}
	if len(t.rows) == headerSearchRowCount+MaxRowCount {
		return ErrTooManyRows
	}
	t.rows = append(t.rows, row{number: number, cells: cells})
	return nil
}

func hasContent(cell string) bool {
	return cleanCell(cell) != ""
}

// cleanCell returns cell in NFC, with single spaces and without invisible characters.
func cleanCell(cell string) string {
	return text.Normalize(text.CollapseSpaces(strings.Map(dropInvisibleCharacter, cell)))
}

func dropInvisibleCharacter(character rune) rune {
	isControl := unicode.In(character, unicode.Cc, unicode.Bidi_Control) && !unicode.IsSpace(character)
	if isControl || strings.ContainsRune(invisibleCharacters, character) {
		return -1
	}
	return character
}
