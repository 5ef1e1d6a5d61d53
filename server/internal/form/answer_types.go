package form

import (
	"cmp"
	"regexp"
	"slices"
	"strings"
	"time"

	"riverpost/server/internal/text"
)

const maxNumberLength = 30

var (
	numberPattern = regexp.MustCompile(`^-?(\d+[.,]?\d*|[.,]\d+)$`)
	// In "1,200" the comma is a thousands separator to some people and a decimal separator to others.
	ambiguousNumberPattern = regexp.MustCompile(`^-?[1-9]\d{0,2},\d{3}$`)
)

func (f Field) parseCheckbox(value any) (bool, error) {
	isChecked, isBool := value.(bool)
	if !isBool && !isEmpty(value) {
		return false, f.newError("invalid", "value must be a boolean")
	}
	if f.Required && !isChecked {
		return false, f.newError("required", "value must be true")
	}
	return isChecked, nil
}

func (f Field) parseSelection(value any) ([]any, error) {
	elements, isArray := value.([]any)
	if !isArray {
		return nil, f.newError("invalid", "value must be an array")
	}
	for _, element := range elements {
		if option, _ := element.(string); !slices.Contains(f.Options, option) {
			return nil, f.newError("invalid_option", "value has an element that is not one of the options")
		}
	}
	var selection []any
	for _, option := range f.Options {
		if slices.Contains(elements, any(option)) {
			selection = append(selection, option)
		}
	}
	return selection, nil
}

// parseScalar leaves file paths unchecked: only the file service knows whether they exist.
func (f Field) parseScalar(value any) (any, error) {
	if number, isNumber := value.(float64); isNumber && f.Type == TypeNumber {
		return number, nil
	}
	input, isString := value.(string)
	if !isString {
		return nil, f.newError("invalid", "value must be a string")
	}
	switch f.Type {
	case TypeText, TypeLongText:
		return input, f.validateLength(input)
	case TypeNumber:
		return f.parseNumber(input)
	case TypeDate:
		return input, f.validateDate(input)
	case TypeChoice:
		return input, f.validateOption(input)
	default:
		return input, nil
	}
}

func (f Field) validateLength(input string) error {
	length, maxLength := text.CountCharacters(input), cmp.Or(f.MaxLength, DefaultMaxLength)
	if length > maxLength {
		return f.newError("too_long", "length %d exceeds maximum %d", length, maxLength)
	}
	return nil
}

// parseNumber returns a decimal string, which keeps leading zeros and every digit.
func (f Field) parseNumber(input string) (string, error) {
	if len(input) > maxNumberLength || !numberPattern.MatchString(input) {
		return "", f.newError("invalid_number", "value is not a decimal number of at most %d characters", maxNumberLength)
	}
	if ambiguousNumberPattern.MatchString(input) {
		return "", f.newError("ambiguous_number", "the comma can be a decimal or a thousands separator")
	}
	integer, fraction, _ := strings.Cut(strings.Replace(input, ",", ".", 1), ".")
	if integer == "" || integer == "-" {
		integer += "0"
	}
	return strings.TrimSuffix(integer+"."+fraction, "."), nil
}

func (f Field) validateDate(input string) error {
	if _, err := time.Parse(time.DateOnly, input); err != nil {
		return f.newError("invalid_date", "value is not a date in the format YYYY-MM-DD")
	}
	return nil
}

func (f Field) validateOption(input string) error {
	if !slices.Contains(f.Options, input) {
		return f.newError("invalid_option", "value is not one of the options")
	}
	return nil
}
