package roster

import (
	"cmp"
	"slices"
	"strings"

	"riverpost/server/internal/text"
)

// The first two equal the limits that openapi.yaml sets on a display name and a group name.
const (
	maxNameLength         = 100
	maxGroupNameLength    = 60
	maxReportedTextLength = 80
)

// Entry is one valid row. An empty DisplayName or Phone keeps the account's value.
type Entry struct {
	RowNumber   int
	Email       string
	DisplayName string
	Phone       string
	GroupNames  []string
}

// Reason is why a row is skipped.
type Reason string

// The reasons.
const (
	ReasonMissingEmail Reason = "missing_email"
	ReasonInvalidEmail Reason = "invalid_email"
	// ReasonSharedEmail is for rows with the same address and different names or phone numbers.
	ReasonSharedEmail Reason = "shared_email"
	// ReasonDuplicateRow is for a repeat of an earlier row, which receives its groups.
	ReasonDuplicateRow     Reason = "duplicate_row"
	ReasonInvalidPhone     Reason = "invalid_phone"
	ReasonNameTooLong      Reason = "name_too_long"
	ReasonGroupNameTooLong Reason = "group_name_too_long"
	// ReasonExtraCells is for a row wider than the header, in which an unquoted delimiter may have
	// moved values to other columns.
	ReasonExtraCells Reason = "extra_cells"
)

// SkippedRow is a row that is not imported.
type SkippedRow struct {
	RowNumber   int
	Reason      Reason
	DisplayName string
	// Value is the cell that Reason refers to.
	Value string
	// OtherRowNumber is another row with the same email address, or 0.
	OtherRowNumber int
}

// parseRow returns the entry of dataRow, or else why it is skipped.
func parseRow(dataRow row, tableHeader header, isDelimited bool) (Entry, *SkippedRow) {
	entry := Entry{RowNumber: dataRow.number, DisplayName: getDisplayName(dataRow, tableHeader)}
	extraCells := dataRow.cells[min(len(dataRow.cells), tableHeader.columnCount):]
	if index := slices.IndexFunc(extraCells, hasContent); isDelimited && index >= 0 {
		return Entry{}, newSkippedRow(entry, ReasonExtraCells, cleanCell(extraCells[index]))
	}

	var err error
	email, phone := tableHeader.getValue(dataRow, fieldEmail), tableHeader.getValue(dataRow, fieldPhone)
	if email == "" {
		return Entry{}, newSkippedRow(entry, ReasonMissingEmail, "")
	}
	if entry.Email, err = parseEmail(email); err != nil {
		return Entry{}, newSkippedRow(entry, ReasonInvalidEmail, email)
	}
	if entry.Phone, err = parsePhone(phone); err != nil {
		return Entry{}, newSkippedRow(entry, ReasonInvalidPhone, phone)
	}
	if text.CountCharacters(entry.DisplayName) > maxNameLength {
		return Entry{}, newSkippedRow(entry, ReasonNameTooLong, "")
	}
	for _, cell := range tableHeader.listCells(dataRow, fieldGroups) {
		entry.GroupNames = append(entry.GroupNames, splitGroupNames(cell)...)
	}
	for _, groupName := range entry.GroupNames {
		if text.CountCharacters(groupName) > maxGroupNameLength {
			return Entry{}, newSkippedRow(entry, ReasonGroupNameTooLong, groupName)
		}
	}
	return entry, nil
}

// getDisplayName prefers a full name. Beside only a last name, a "Name" column holds first names.
func getDisplayName(dataRow row, tableHeader header) string {
	name := tableHeader.getValue(dataRow, fieldName)
	firstName, lastName := tableHeader.getValue(dataRow, fieldFirstName), tableHeader.getValue(dataRow, fieldLastName)
	if name != "" && (firstName != "" || strings.Contains(name, lastName)) {
		return name
	}
	return strings.TrimSpace(cmp.Or(firstName, name) + " " + lastName)
}

func newSkippedRow(entry Entry, reason Reason, value string) *SkippedRow {
	return &SkippedRow{
		RowNumber:   entry.RowNumber,
		Reason:      reason,
		DisplayName: text.Truncate(entry.DisplayName, maxReportedTextLength),
		Value:       text.Truncate(value, maxReportedTextLength),
	}
}
