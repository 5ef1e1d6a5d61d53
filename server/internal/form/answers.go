package form

import (
	"maps"
	"slices"
	"strings"

	"riverpost/server/internal/apperror"
	"riverpost/server/internal/text"
)

// Answers holds decoded JSON values by Field.Key.
type Answers map[string]any

// FormatErrorField returns the name under which an error in the answer with key is reported.
func FormatErrorField(key string) string { return "answers." + key }

// ValidateAnswers returns the answers to store: normalized, and without empty answers or those of
// hidden fields. The error lists every invalid answer.
//
// The app applies the same rules offline. testdata/answer_cases.json keeps the two equal.
func ValidateAnswers(fields []Field, answers Answers) (Answers, error) {
	normalized := Answers{}
	fieldErrors := listUnknownKeyErrors(fields, answers)
	for _, field := range ListShownFields(fields, answers) {
		value, err := field.parseAnswer(answers[field.Key])
		if err != nil {
			fieldErrors = append(fieldErrors, apperror.GetFieldErrors(err)...)
		} else if !isEmpty(value) {
			normalized[field.Key] = value
		}
	}
	if len(fieldErrors) > 0 {
		return nil, apperror.InvalidFields(fieldErrors)
	}
	return normalized, nil
}

// listUnknownKeyErrors refuses the answers that would otherwise be discarded unnoticed.
func listUnknownKeyErrors(fields []Field, answers Answers) []apperror.FieldError {
	var fieldErrors []apperror.FieldError
	for _, key := range slices.Sorted(maps.Keys(answers)) {
		if !slices.ContainsFunc(fields, func(field Field) bool { return field.Key == key }) {
			fieldErrors = append(fieldErrors, apperror.FieldError{
				Field: FormatErrorField(key), Code: "unknown_field", Message: "form version has no field with this key",
			})
		}
	}
	return fieldErrors
}

func (f Field) parseAnswer(value any) (any, error) {
	if input, isString := value.(string); isString {
		value = text.Normalize(strings.TrimSpace(input))
	}
	switch {
	case f.Type == TypeCheckbox:
		return f.parseCheckbox(value)
	case isEmpty(value) && f.Required:
		return nil, f.newError("required", "value is required")
	case isEmpty(value):
		return value, nil
	case f.Type == TypeMultiChoice:
		return f.parseSelection(value)
	default:
		return f.parseScalar(value)
	}
}

// newError never quotes the answer, because an error may be logged.
func (f Field) newError(code, format string, args ...any) error {
	return apperror.InvalidField(FormatErrorField(f.Key), code, format, args...)
}

func isEmpty(value any) bool {
	selection, isArray := value.([]any)
	return value == nil || value == "" || (isArray && len(selection) == 0)
}
