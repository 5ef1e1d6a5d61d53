package roster

import (
	"archive/zip"
	"bytes"
	"io"
)

// openArchive checks the unpacked size and the checksums of a workbook. excelize ignores read
// errors, and would return the rows that precede the damage in a corrupt sheet.
func openArchive(content []byte) (*zip.Reader, error) {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return nil, ErrInvalidWorkbook.WithCause(err)
	}
	remainingBytes := uint64(MaxUnpackedBytes)
	for _, entry := range archive.File {
		// archive/zip reads no further than the declared size.
		if entry.UncompressedSize64 > remainingBytes {
			return nil, ErrWorkbookTooLarge
		}
		remainingBytes -= entry.UncompressedSize64
		if err := verifyChecksum(entry); err != nil {
			return nil, ErrInvalidWorkbook.WithCause(err)
		}
	}
	return archive, nil
}

func verifyChecksum(entry *zip.File) error {
	content, err := entry.Open()
	if err != nil {
		return err
	}
	defer content.Close()
	_, err = io.Copy(io.Discard, content)
	return err
}
