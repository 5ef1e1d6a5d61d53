package roster

import (
	"bytes"
	"slices"
)

// Roster is the content of a file. Each non-empty row below the header is in Entries or in Skipped.
type Roster struct {
	// Entries have distinct email addresses.
	Entries        []Entry
	Skipped        []SkippedRow
	IgnoredColumns []string
	IgnoredSheets  []string
}

// Parse reads content as an .xlsx workbook or as delimited text.
func Parse(content []byte) (Roster, error) {
	source, err := readTable(content)
	if err != nil {
		return Roster{}, err
	}
	if len(source.rows) == 0 {
		return Roster{}, ErrEmpty
	}
	tableHeader, hasHeader := findHeader(source.rows)
	if !hasHeader {
		return Roster{}, ErrMissingHeader
	}
	dataRows := source.rows[tableHeader.rowIndex+1:]
	if len(dataRows) == 0 {
		return Roster{}, ErrEmpty
	}
	if len(dataRows) > MaxRowCount {
		return Roster{}, ErrTooManyRows
	}

	parsed := Roster{IgnoredColumns: tableHeader.ignoredColumns, IgnoredSheets: source.ignoredSheets}
	for _, dataRow := range dataRows {
		if entry, skipped := parseRow(dataRow, tableHeader, source.isDelimited); skipped != nil {
			parsed.Skipped = append(parsed.Skipped, *skipped)
		} else {
			parsed.Entries = append(parsed.Entries, entry)
		}
	}
	parsed.resolveRepeatedEmails()
	slices.SortFunc(parsed.Skipped, func(first, second SkippedRow) int { return first.RowNumber - second.RowNumber })
	return parsed, nil
}

func readTable(content []byte) (table, error) {
	switch {
	case bytes.HasPrefix(content, zipSignature):
		return readWorkbook(content)
	case bytes.HasPrefix(content, compoundFileSignature):
		return table{}, getCompoundFileError(content)
	default:
		return readDelimitedText(content)
	}
}

// resolveRepeatedEmails merges the rows that list one person repeatedly. It skips every row of an
// address that different people share, because the owner of the address is ambiguous.
func (r *Roster) resolveRepeatedEmails() {
	entriesByEmail := make(map[string][]Entry, len(r.Entries))
	for _, entry := range r.Entries {
		entriesByEmail[entry.Email] = append(entriesByEmail[entry.Email], entry)
	}

	var distinctEntries []Entry
	for _, first := range r.Entries {
		entries := entriesByEmail[first.Email]
		if first.RowNumber != entries[0].RowNumber {
			continue
		}
		isOtherPerson := func(entry Entry) bool {
			return entry.DisplayName != first.DisplayName || !isSamePhone(entry.Phone, first.Phone)
		}
		if otherIndex := slices.IndexFunc(entries, isOtherPerson); otherIndex >= 0 {
			r.skipRepeats(entries[:1], ReasonSharedEmail, entries[otherIndex].RowNumber)
			r.skipRepeats(entries[1:], ReasonSharedEmail, first.RowNumber)
			continue
		}
		r.skipRepeats(entries[1:], ReasonDuplicateRow, first.RowNumber)
		for _, duplicate := range entries[1:] {
			first.GroupNames = append(first.GroupNames, duplicate.GroupNames...)
		}
		distinctEntries = append(distinctEntries, first)
	}
	r.Entries = distinctEntries
}

func (r *Roster) skipRepeats(entries []Entry, reason Reason, otherRowNumber int) {
	for _, entry := range entries {
		skipped := newSkippedRow(entry, reason, entry.Email)
		skipped.OtherRowNumber = otherRowNumber
		r.Skipped = append(r.Skipped, *skipped)
	}
}
