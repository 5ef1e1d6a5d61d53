package roster

import (
	"archive/zip"
	"encoding/xml"
	"errors"
	"io/fs"
	"path"
	"regexp"
	"slices"
	"strings"

	"github.com/xuri/excelize/v2"
)

var mergedRangePattern = regexp.MustCompile(`mergeCell ref="(\w+:\w+)"`)

// listMergedRanges returns references such as "D2:D20". excelize's GetMergeCells would allocate
// every cell of the sheet's grid, which the limit on the unpacked size does not bound.
func listMergedRanges(archive *zip.Reader, sheetName string) ([]string, error) {
	sheetPath, err := findSheetPath(archive, sheetName)
	if err != nil {
		return nil, err
	}
	content, err := fs.ReadFile(archive, sheetPath)
	if err != nil {
		return nil, err
	}
	var references []string
	for _, match := range mergedRangePattern.FindAllSubmatch(content, -1) {
		references = append(references, string(match[1]))
	}
	return references, nil
}

func findSheetPath(archive *zip.Reader, sheetName string) (string, error) {
	var index struct {
		Sheets []struct {
			Name           string `xml:"name,attr"`
			RelationshipID string `xml:"id,attr"`
		} `xml:"sheets>sheet"`
		Relationships []struct {
			ID     string `xml:"Id,attr"`
			Target string `xml:"Target,attr"`
		} `xml:"Relationship"`
	}
	for _, indexPath := range []string{"xl/workbook.xml", "xl/_rels/workbook.xml.rels"} {
		content, err := fs.ReadFile(archive, indexPath)
		if err := errors.Join(err, xml.Unmarshal(content, &index)); err != nil {
			return "", err
		}
	}
	for _, sheet := range index.Sheets {
		for _, relationship := range index.Relationships {
			if sheet.Name == sheetName && relationship.ID == sheet.RelationshipID {
				return path.Join("xl", strings.TrimPrefix(relationship.Target, "/xl/")), nil
			}
		}
	}
	return "", fs.ErrNotExist
}

// fillMergedRange copies the value of a merged cell, which only its first row stores, to its other
// rows. It ignores a malformed reference.
func (t *table) fillMergedRange(reference string) {
	firstCell, lastCell, _ := strings.Cut(reference, ":")
	columnNumber, firstRowNumber, firstError := excelize.CellNameToCoordinates(firstCell)
	_, lastRowNumber, lastError := excelize.CellNameToCoordinates(lastCell)
	compareNumber := func(candidate row, number int) int { return candidate.number - number }
	firstIndex, isFound := slices.BinarySearchFunc(t.rows, firstRowNumber, compareNumber)
	if firstError != nil || lastError != nil || !isFound || columnNumber > len(t.rows[firstIndex].cells) {
		return
	}
	for index := firstIndex + 1; index < len(t.rows) && t.rows[index].number <= lastRowNumber; index++ {
		target := &t.rows[index]
		target.cells = append(target.cells, make([]string, max(columnNumber-len(target.cells), 0))...)
		target.cells[columnNumber-1] = t.rows[firstIndex].cells[columnNumber-1]
	}
}
