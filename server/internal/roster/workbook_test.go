package roster_test

import (
	"archive/zip"
	"errors"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"riverpost/server/internal/roster"
)

func addSheet(workbook *excelize.File, name, firstCell string) error {
	_, err := workbook.NewSheet(name)
	return errors.Join(err, workbook.SetCellStr(name, "A1", firstCell))
}

func encodeChangedWorkbook(t *testing.T, applyChange func(*excelize.File) error) string {
	workbook := newWorkbook(t)
	require.NoError(t, applyChange(workbook))
	return encodeWorkbook(t, workbook)
}

func createArchive(t *testing.T, declaredSizeBytes uint64) string {
	var content strings.Builder
	archive := zip.NewWriter(&content)
	_, err := archive.CreateRaw(&zip.FileHeader{Name: "content.xml", UncompressedSize64: declaredSizeBytes})
	require.NoError(t, errors.Join(err, archive.Close()))
	return content.String()
}

// corruptSheet changes one byte of the first sheet's compressed content.
func corruptSheet(content string) string {
	const sheetPath, offsetBytes = "xl/worksheets/sheet1.xml", 250
	corrupted := []byte(content)
	corrupted[strings.Index(content, sheetPath)+len(sheetPath)+offsetBytes]++
	return string(corrupted)
}

func TestWorkbookVariationGivesEntriesOfCleanFile(t *testing.T) {
	variations := map[string]func(*excelize.File) error{
		"clean":            func(*excelize.File) error { return nil },
		"empty column":     func(w *excelize.File) error { return w.InsertCols(sheetName, "A", 2) },
		"unlabelled note":  func(w *excelize.File) error { return w.SetCellStr(sheetName, "G2", "Moved in May") },
		"numeric phone":    func(w *excelize.File) error { return w.SetCellInt(sheetName, "C2", 2505550142) },
		"scientific phone": func(w *excelize.File) error { return w.SetCellDefault(sheetName, "C2", "2.505550142E9") },
		"phone with a number format": func(w *excelize.File) error {
			style, err := w.NewStyle(&excelize.Style{CustomNumFmt: new("#,##0.00")})
			return errors.Join(err, w.SetCellInt(sheetName, "C2", 2505550142), w.SetCellStyle(sheetName, "C2", "C2", style))
		},
		"hyperlink": func(w *excelize.File) error {
			return w.SetCellHyperLink(sheetName, "A2", "mailto:mary@example.org", "External")
		},
		"rich text": func(w *excelize.File) error {
			return w.SetCellRichText(sheetName, "B2", []excelize.RichTextRun{{Text: "Joe, "}, {Text: "Mary"}})
		},
		"merged title": func(w *excelize.File) error {
			return errors.Join(w.InsertRows(sheetName, 1, 3), w.SetCellStr(sheetName, "A1", "Members"), w.MergeCell(sheetName, "A1", "D1"))
		},
		"cover sheet": func(w *excelize.File) error {
			return errors.Join(addSheet(w, "Notes", "Updated in May"), w.MoveSheet("Notes", sheetName))
		},
		"hidden sheet": func(w *excelize.File) error {
			return errors.Join(addSheet(w, "Old", "Email"), w.SetSheetVisible("Old", false))
		},
	}
	for name, applyChange := range variations {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, cleanEntries, parseEntries(t, encodeChangedWorkbook(t, applyChange)))
		})
	}
}

func TestUnreadableWorkbookIsRefusedWithItsCause(t *testing.T) {
	clean := encodeWorkbook(t, newWorkbook(t))
	encrypted, err := excelize.Encrypt([]byte(clean), &excelize.Options{Password: "secret"})
	require.NoError(t, err)
	addRoster := func(w *excelize.File) error { return addSheet(w, "Youth", "Email") }
	fillLastColumn := func(w *excelize.File) error { return w.SetCellStr(sheetName, "XFD2", "x") }
	cases := map[string]struct {
		content       string
		expectedError error
	}{
		"password":      {string(encrypted), roster.ErrEncryptedWorkbook},
		"xls":           {"\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1\x00\x00", roster.ErrLegacyWorkbook},
		"truncated":     {clean[:len(clean)/2], roster.ErrInvalidWorkbook},
		"corrupt sheet": {corruptSheet(clean), roster.ErrInvalidWorkbook},
		"other archive": {createArchive(t, 0), roster.ErrInvalidWorkbook},
		"unpacked size": {createArchive(t, roster.MaxUnpackedBytes+1), roster.ErrWorkbookTooLarge},
		"column count":  {encodeChangedWorkbook(t, fillLastColumn), roster.ErrWorkbookTooLarge},
		"two rosters":   {encodeChangedWorkbook(t, addRoster), roster.ErrMultipleSheets},
		"no header":     {encodeWorkbook(t, excelize.NewFile()), roster.ErrMissingHeader},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			_, err := roster.Parse([]byte(testCase.content))

			assert.ErrorIs(t, err, testCase.expectedError)
		})
	}
}

func TestMergedCellAppliesToEachOfItsRows(t *testing.T) {
	content := encodeChangedWorkbook(t, func(w *excelize.File) error {
		return errors.Join(w.MergeCell(sheetName, "D2", "D3"), w.SetCellStr(sheetName, "A4", "ann@example.org"))
	})

	entries := parseEntries(t, content)

	assert.Equal(t, []string{"Elders", "Staff"}, entries[1].GroupNames)
	assert.Empty(t, entries[2].GroupNames)
}

func TestSheetWithoutHeaderIsReported(t *testing.T) {
	content := encodeChangedWorkbook(t, func(w *excelize.File) error { return addSheet(w, "Notes", "Updated in May") })

	assert.Equal(t, []string{"Notes"}, parseContent(t, content).IgnoredSheets)
}

func TestWorkbookRowNumbersCountEmptyRows(t *testing.T) {
	content := encodeChangedWorkbook(t, func(w *excelize.File) error { return w.InsertRows(sheetName, 3, 4) })

	assert.Equal(t, 7, parseContent(t, content).Entries[1].RowNumber)
}
