package roster

import (
	"archive/zip"
	"bytes"
	"regexp"
	"strconv"

	"github.com/xuri/excelize/v2"
)

var (
	zipSignature = []byte("PK\x03\x04")
	// compoundFileSignature starts both an .xls workbook and an encrypted .xlsx workbook.
	compoundFileSignature = []byte("\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1")
	// encryptedStreamName is "EncryptedPackage" in UTF-16LE.
	encryptedStreamName = []byte("E\x00n\x00c\x00r\x00y\x00p\x00t\x00e\x00d\x00P\x00a\x00c\x00k\x00a\x00g\x00e\x00")

	scientificNotationPattern = regexp.MustCompile(`^\d\.\d+[Ee]\+?\d{1,3}$`)
)

func getCompoundFileError(content []byte) error {
	if bytes.Contains(content, encryptedStreamName) {
		return ErrEncryptedWorkbook
	}
	return ErrLegacyWorkbook
}

// readWorkbook returns the only visible sheet that has a header.
func readWorkbook(content []byte) (table, error) {
	archive, err := openArchive(content)
	if err != nil {
		return table{}, err
	}
	workbook, err := openWorkbook(content)
	if err != nil {
		return table{}, err
	}
	defer workbook.Close()

	var result table
	for _, sheetName := range workbook.GetSheetList() {
		sheet, err := readSheet(archive, workbook, sheetName)
		switch _, hasHeader := findHeader(sheet.rows); {
		case err != nil:
			return table{}, err
		case hasHeader && result.rows != nil:
			return table{}, ErrMultipleSheets
		case hasHeader:
			result.rows = sheet.rows
		default:
			result.ignoredSheets = append(result.ignoredSheets, sheetName)
		}
	}
	if result.rows == nil {
		return table{}, ErrMissingHeader
	}
	return result, nil
}

func openWorkbook(content []byte) (*excelize.File, error) {
	workbook, err := excelize.OpenReader(bytes.NewReader(content), excelize.Options{
		// A number format can round a phone number or append decimals to it.
		RawCellValue: true,
		// Below this limit excelize writes no personal data to temporary files.
		UnzipXMLSizeLimit: MaxUnpackedBytes,
	})
	if err != nil || len(workbook.GetSheetList()) == 0 {
		return nil, ErrInvalidWorkbook.WithCause(err)
	}
	return workbook, nil
}

// readSheet returns no rows for a hidden sheet.
func readSheet(archive *zip.Reader, workbook *excelize.File, sheetName string) (table, error) {
	if isVisible, err := workbook.GetSheetVisible(sheetName); err == nil && !isVisible {
		return table{}, nil
	}
	sheet, err := readRows(workbook, sheetName)
	if err != nil || len(sheet.rows) == 0 {
		return sheet, err
	}
	references, err := listMergedRanges(archive, sheetName)
	if err != nil {
		return table{}, ErrInvalidWorkbook.WithCause(err)
	}
	for _, reference := range references {
		sheet.fillMergedRange(reference)
	}
	return sheet, nil
}

func readRows(workbook *excelize.File, sheetName string) (table, error) {
	rows, err := workbook.Rows(sheetName)
	if err != nil {
		return table{}, ErrInvalidWorkbook.WithCause(err)
	}
	defer rows.Close()

	var sheet table
	for rowNumber := 1; rows.Next(); rowNumber++ {
		cells, err := rows.Columns()
		if err != nil {
			return table{}, ErrInvalidWorkbook.WithCause(err)
		}
		if len(cells) > MaxColumnCount {
			return table{}, ErrWorkbookTooLarge
		}
		for index, cell := range cells {
			cells[index] = expandScientificNotation(cell)
		}
		if err := sheet.appendRow(rowNumber, cells); err != nil {
			return table{}, err
		}
	}
	if err := rows.Error(); err != nil {
		return table{}, ErrInvalidWorkbook.WithCause(err)
	}
	return sheet, nil
}

// expandScientificNotation converts a number as Google Sheets stores it, such as 2.505550142E9.
// It does not apply to CSV, where that notation is a rounded display value.
func expandScientificNotation(cell string) string {
	if !scientificNotationPattern.MatchString(cell) {
		return cell
	}
	number, err := strconv.ParseFloat(cell, 64)
	if err != nil {
		return cell
	}
	return strconv.FormatFloat(number, 'f', -1, 64)
}
