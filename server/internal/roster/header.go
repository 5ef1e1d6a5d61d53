package roster

import (
	"regexp"

	"riverpost/server/internal/text"
)

// headerSearchRowCount is the number of non-empty rows among which the header must be.
const headerSearchRowCount = 50

type field int

const (
	fieldEmail field = iota
	fieldName
	fieldFirstName
	fieldLastName
	fieldPhone
	fieldGroups
)

// ignoredHeadingTextPattern matches what headings are compared without: remarks in parentheses, and
// everything but letters.
var ignoredHeadingTextPattern = regexp.MustCompile(`\(.*\)|\PL`)

// headingPatterns match whole headings, so that "Emergency contact phone" is not a member's phone.
var headingPatterns = map[field]*regexp.Regexp{
	fieldEmail: regexp.MustCompile(
		`^((member|user|contact|primary|personal|home|work)?email(s|address|addresses)?|mail|(adresse)?courriel)$`),
	fieldName:      regexp.MustCompile(`^((member|contact)?(full|display)?names?|nomcomplet)$`),
	fieldFirstName: regexp.MustCompile(`^(first|(first|given)names?|prenom)$`),
	fieldLastName:  regexp.MustCompile(`^(last|(last|family|sur)name|nom|nomdefamille)$`),
	fieldPhone: regexp.MustCompile(
		`^((member|contact|primary|home|work|cell|mobile)?(phones?|telephone|tel|cell|mobile)(numbers?|no)?|contactnumber)$`),
	fieldGroups: regexp.MustCompile(`^(member|user)?groupe?(s|names?)?$`),
}

type header struct {
	rowIndex    int
	columnCount int
	// columns holds the column indexes of each field that is present.
	columns        map[field][]int
	ignoredColumns []string
}

// findHeader returns the row that has an email column and the most fields. The first row with an
// email column could be a title such as "Email: office@example.org".
func findHeader(rows []row) (best header, isFound bool) {
	for rowIndex, candidateRow := range rows[:min(len(rows), headerSearchRowCount)] {
		candidate := parseHeader(rowIndex, candidateRow.cells)
		if candidate.columns[fieldEmail] != nil && len(candidate.columns) > len(best.columns) {
			best, isFound = candidate, true
		}
	}
	return best, isFound
}

func parseHeader(rowIndex int, cells []string) header {
	parsed := header{rowIndex: rowIndex, columnCount: len(cells), columns: map[field][]int{}}
	for columnIndex, cell := range cells {
		matched, isKnown := matchHeading(cell)
		isRepeatable := matched == fieldPhone || matched == fieldGroups
		if isKnown && (isRepeatable || parsed.columns[matched] == nil) {
			parsed.columns[matched] = append(parsed.columns[matched], columnIndex)
		} else if hasContent(cell) {
			parsed.ignoredColumns = append(parsed.ignoredColumns, text.Truncate(cleanCell(cell), maxReportedTextLength))
		}
	}
	return parsed
}

func matchHeading(cell string) (matched field, isKnown bool) {
	heading := ignoredHeadingTextPattern.ReplaceAllString(text.Fold(cell), "")
	for candidate, pattern := range headingPatterns {
		if pattern.MatchString(heading) {
			return candidate, true
		}
	}
	return 0, false
}

// listCells returns the cells of dataRow in the columns of target. A short row has fewer.
func (h header) listCells(dataRow row, target field) []string {
	var cells []string
	for _, columnIndex := range h.columns[target] {
		if columnIndex < len(dataRow.cells) {
			cells = append(cells, dataRow.cells[columnIndex])
		}
	}
	return cells
}

// getValue returns the first value of dataRow in the columns of target, or "".
func (h header) getValue(dataRow row, target field) string {
	for _, cell := range h.listCells(dataRow, target) {
		if value := parseValue(cell); value != "" {
			return value
		}
	}
	return ""
}
