// Package csvexport streams CSV that Excel opens as UTF-8 without evaluating any cell.
package csvexport

import (
	"bufio"
	"encoding/csv"
	"errors"
	"io"
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"
)

// ContentType is the media type of the output.
const ContentType = "text/csv; charset=utf-8"

// TimeLayout is a time format that spreadsheets parse in any locale.
const TimeLayout = "2006-01-02 15:04"

const (
	// byteOrderMark makes Excel decode the file as UTF-8 instead of the system's code page.
	byteOrderMark = "\uFEFF"
	// formulaPrefixes lists the characters that start a formula, and their full-width forms.
	formulaPrefixes = "=+-@＝＋－＠"
)

var negativeNumberPattern = regexp.MustCompile(`^-\d+([.,]\d+)?$`)

// Writer writes rows through a fixed-size buffer.
type Writer struct {
	csv    *csv.Writer
	buffer *bufio.Writer
}

// NewWriter starts a file on output, with header as its first row.
func NewWriter(output io.Writer, header []string) (*Writer, error) {
	// The byte order mark is buffered too, so a query that fails at once has written nothing.
	buffer := bufio.NewWriter(output)
	if _, err := buffer.WriteString(byteOrderMark); err != nil {
		return nil, err
	}
	writer := &Writer{csv: csv.NewWriter(buffer), buffer: buffer}
	writer.csv.UseCRLF = true
	return writer, writer.WriteRow(header)
}

// WriteRow writes cells as one row. A cell that would be a formula gets a leading apostrophe.
func (w *Writer) WriteRow(cells []string) error {
	escapedCells := make([]string, len(cells))
	for index, cell := range cells {
		escapedCells[index] = escapeFormula(cell)
	}
	return w.csv.Write(escapedCells)
}

// Flush writes the buffered rows. Call it after the last row.
func (w *Writer) Flush() error {
	w.csv.Flush()
	return errors.Join(w.csv.Error(), w.buffer.Flush())
}

func escapeFormula(cell string) string {
	firstCharacter, _ := utf8.DecodeRuneInString(strings.TrimLeftFunc(cell, unicode.IsSpace))
	if strings.ContainsRune(formulaPrefixes, firstCharacter) && !negativeNumberPattern.MatchString(cell) {
		return "'" + cell
	}
	return cell
}
