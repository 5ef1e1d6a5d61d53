package form

import (
	"fmt"
	"strconv"
	"strings"
)

// FormatAnswer returns a stored answer to f as text for people. fileNames maps file paths to names.
func (f Field) FormatAnswer(value any, fileNames map[string]string) string {
	switch answer := value.(type) {
	case string:
		return f.formatString(answer, fileNames)
	case float64:
		return strconv.FormatFloat(answer, 'f', -1, 64)
	case bool:
		if answer {
			return "Yes"
		}
		return "No"
	case []any:
		options := make([]string, len(answer))
		for index, option := range answer {
			options[index] = fmt.Sprint(option)
		}
		return strings.Join(options, "; ")
	default:
		return ""
	}
}

func (f Field) formatString(answer string, fileNames map[string]string) string {
	switch f.Type {
	case TypeFile:
		return fileNames[answer]
	case TypeSignature:
		return "Signed"
	default:
		return answer
	}
}
