package roster

import (
	"bytes"
	"encoding/csv"
	"errors"
	"io"
	"net/http"
	"regexp"
	"strings"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

const (
	delimiters           = ",;\t|"
	delimiterSampleBytes = 32 << 10
)

var (
	lineBreakReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")
	// separatorLinePattern matches Excel's "sep=;" directive, which Excel does not count as a row.
	separatorLinePattern = regexp.MustCompile(`(?i)\A"?sep=.*\n`)
)

func readDelimitedText(content []byte) (table, error) {
	decoded, err := decodeText(content)
	if err != nil {
		return table{}, err
	}
	decoded = lineBreakReplacer.Replace(decoded)
	decoded = strings.TrimPrefix(decoded, separatorLinePattern.FindString(decoded))
	return splitRows(decoded, detectDelimiter(decoded))
}

// decodeText accepts UTF-8, and UTF-16 with a byte-order mark. Other encodings cannot be told
// apart reliably, and a misdetection would corrupt names.
func decodeText(content []byte) (string, error) {
	decoded, _, err := transform.Bytes(unicode.BOMOverride(unicode.UTF8.NewDecoder()), content)
	if err == nil && !bytes.ContainsAny(decoded, "\x00\uFFFD") {
		return string(decoded), nil
	}
	mimeType := http.DetectContentType(content)
	if strings.HasPrefix(mimeType, "text/plain") || mimeType == "application/octet-stream" {
		return "", ErrUnsupportedEncoding
	}
	return "", ErrUnsupportedType
}

// detectDelimiter returns the delimiter that gives the header with the most known columns.
func detectDelimiter(content string) rune {
	sample := content[:min(len(content), delimiterSampleBytes)]
	bestDelimiter, bestFieldCount := ',', 0
	for _, delimiter := range delimiters {
		// The sample can end inside a quoted cell. The rows before an error are sufficient.
		candidate, _ := splitRows(sample, delimiter)
		if found, _ := findHeader(candidate.rows); len(found.columns) > bestFieldCount {
			bestDelimiter, bestFieldCount = delimiter, len(found.columns)
		}
	}
	return bestDelimiter
}

// splitRows returns the rows of content, or the rows that precede an error. Quoting is strict,
// because with csv.Reader.LazyQuotes an unclosed quote consumes the following rows silently.
func splitRows(content string, delimiter rune) (table, error) {
	reader := csv.NewReader(strings.NewReader(normalizeQuoting(content, delimiter)))
	reader.Comma = delimiter
	reader.FieldsPerRecord = -1

	result := table{isDelimited: true}
	quotedLineBreakCount := 0
	for {
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return result, nil
		}
		if parseError, ok := errors.AsType[*csv.ParseError](err); ok {
			return result, newInvalidQuoteError(parseError.StartLine - quotedLineBreakCount)
		}
		if err != nil {
			return result, err
		}
		lineNumber, _ := reader.FieldPos(0)
		if err := result.appendRow(lineNumber-quotedLineBreakCount, cells); err != nil {
			return result, err
		}
		for _, cell := range cells {
			quotedLineBreakCount += strings.Count(cell, "\n")
		}
	}
}

// normalizeQuoting repairs two unambiguous forms that csv.Reader rejects: spaces around a quoted
// cell, and quotation marks inside an unquoted cell.
func normalizeQuoting(content string, delimiter rune) string {
	if !strings.Contains(content, `"`) {
		return content
	}
	cellPattern := regexp.MustCompile(`\p{Zs}*(?:"[^"]*")*[^\n` + string(delimiter) + `]*`)
	return cellPattern.ReplaceAllStringFunc(content, func(cell string) string {
		cell = strings.TrimSpace(cell)
		if strings.Index(cell, `"`) > 0 {
			return `"` + strings.ReplaceAll(cell, `"`, `""`) + `"`
		}
		return cell
	})
}
