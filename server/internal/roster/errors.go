package roster

import (
	"fmt"

	"riverpost/server/internal/apperror"
)

// The limits of one import, in addition to file.MaxSizeBytes.
const (
	MaxRowCount      = 50_000
	MaxNewGroupCount = 200
	MaxUnpackedBytes = 64 << 20
	MaxColumnCount   = 256
)

// The errors that refuse a whole file.
var (
	ErrTooManyRows      = apperror.TooLarge("roster_too_many_rows", "row count exceeds maximum %d; split the file", MaxRowCount)
	ErrTooManyGroups    = apperror.Invalid("roster_too_many_groups", "new group count exceeds maximum %d", MaxNewGroupCount)
	ErrWorkbookTooLarge = apperror.TooLarge("roster_workbook_too_large",
		"workbook exceeds maximum %d unpacked bytes or %d columns; save it as CSV UTF-8", MaxUnpackedBytes, MaxColumnCount)
	ErrUnsupportedType     = apperror.UnsupportedType("roster_unsupported_type", "file content is neither CSV nor .xlsx")
	ErrUnsupportedEncoding = apperror.UnsupportedType("roster_unsupported_encoding",
		"text encoding is neither UTF-8 nor UTF-16 with a byte-order mark; save the file as CSV UTF-8 or .xlsx")
	ErrLegacyWorkbook = apperror.UnsupportedType("roster_legacy_workbook",
		"the .xls format is not supported; save the file as .xlsx")
	ErrEncryptedWorkbook = apperror.UnsupportedType("roster_encrypted_workbook",
		"workbook is password-protected; save a copy without a password")
	ErrInvalidWorkbook = apperror.Invalid("roster_invalid_workbook",
		"archive is damaged or is not an .xlsx workbook; save the file as .xlsx or CSV UTF-8")
	ErrMultipleSheets = apperror.Invalid("roster_multiple_sheets",
		"more than one sheet has an email column; import each sheet as its own file")
	ErrMissingHeader = apperror.Invalid("roster_missing_header",
		"none of the first %d rows has an Email heading; add a header row", headerSearchRowCount)
	ErrEmpty = apperror.Invalid("roster_empty", "file has no data rows")
)

func newInvalidQuoteError(rowNumber int) error {
	err := apperror.InvalidField(fmt.Sprintf("rows.%d", rowNumber), "invalid",
		"row has an unclosed or unescaped quotation mark; close or remove it")
	err.Code = "roster_invalid_quote"
	return err
}
