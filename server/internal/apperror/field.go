package apperror

import (
	"errors"
	"fmt"
	"strings"
)

// FieldError describes why one request field is invalid.
type FieldError struct {
	Field   string
	Code    string
	Message string
}

// InvalidField reports one invalid request field.
func InvalidField(field, code, format string, args ...any) *Error {
	return InvalidFields([]FieldError{{Field: field, Code: code, Message: fmt.Sprintf(format, args...)}})
}

// InvalidFields reports several invalid request fields.
func InvalidFields(fieldErrors []FieldError) *Error {
	descriptions := make([]string, len(fieldErrors))
	for index, fieldError := range fieldErrors {
		descriptions[index] = fieldError.Field + ": " + fieldError.Message
	}
	return &Error{
		Kind:        KindInvalid,
		Code:        "validation_failed",
		Message:     strings.Join(descriptions, "; "),
		FieldErrors: fieldErrors,
	}
}

// GetFieldErrors returns the FieldErrors of the Error in err's chain, or nil if there is none.
func GetFieldErrors(err error) []FieldError {
	if appError, ok := errors.AsType[*Error](err); ok {
		return appError.FieldErrors
	}
	return nil
}
