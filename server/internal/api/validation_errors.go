package api

import (
	"cmp"
	"errors"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"

	"riverpost/server/internal/apperror"
)

const maxFieldErrorCount = 50

// fieldErrorCodes maps a violated JSON Schema keyword to its code. Any other keyword is "invalid".
var fieldErrorCodes = map[string]string{
	"required":  "required",
	"minLength": "too_short",
	"minItems":  "too_short",
	"maxLength": "too_long",
	"maxItems":  "too_long",
}

// newParameterError converts kin-openapi's error for the parameter called name.
func newParameterError(name string, err error) error {
	fieldError := toFieldError(err)
	fieldError.Field = name
	return apperror.InvalidFields([]apperror.FieldError{fieldError})
}

// newBodyError converts kin-openapi's error for a request body.
func newBodyError(err error) error {
	causes := flattenErrors(err)
	return apperror.InvalidFields(mapSlice(causes[:min(len(causes), maxFieldErrorCount)], toFieldError))
}

func flattenErrors(err error) []error {
	multiError, ok := errors.AsType[openapi3.MultiError](err)
	if !ok {
		return []error{err}
	}
	var causes []error
	for _, cause := range multiError {
		causes = append(causes, flattenErrors(cause)...)
	}
	return causes
}

// toFieldError uses only the Reason of a SchemaError, because its full text contains the value.
func toFieldError(err error) apperror.FieldError {
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		return apperror.FieldError{
			Field:   strings.Join(schemaError.JSONPointer(), "."),
			Code:    cmp.Or(fieldErrorCodes[schemaError.SchemaField], "invalid"),
			Message: schemaError.Reason,
		}
	}
	if errors.Is(err, openapi3filter.ErrInvalidRequired) {
		return apperror.FieldError{Code: "required", Message: "value is required"}
	}
	return apperror.FieldError{Code: "invalid", Message: "value does not match its schema"}
}
