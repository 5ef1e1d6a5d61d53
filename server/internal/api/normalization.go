package api

import (
	"net/url"

	"github.com/getkin/kin-openapi/openapi3"

	"riverpost/server/internal/apperror"
	"riverpost/server/internal/text"
)

var errUnstorableString = apperror.Invalid("bad_request", "request contains a string with NUL or invalid UTF-8")

// normalizeString returns value in NFC, or an error if PostgreSQL could not store it.
func normalizeString(value string) (string, error) {
	if !text.IsStorable(value) {
		return "", errUnstorableString
	}
	return text.Normalize(value), nil
}

// normalizeQuery parses rawQuery, normalizes its values and drops the empty ones. An empty flag,
// as in "?dryRun", becomes true.
func normalizeQuery(rawQuery string, parameters openapi3.Parameters) (url.Values, error) {
	query, err := url.ParseQuery(rawQuery)
	if err != nil {
		return nil, apperror.Invalid("bad_request", "query string is malformed: %v", err)
	}
	normalizedQuery := make(url.Values, len(query))
	for name, values := range query {
		for _, value := range values {
			normalized, err := normalizeString(value)
			if err != nil {
				return nil, err
			}
			if normalized != "" {
				normalizedQuery.Add(name, normalized)
			} else if isFlag(parameters.GetByInAndName(openapi3.ParameterInQuery, name)) {
				normalizedQuery.Add(name, "true")
			}
		}
	}
	return normalizedQuery, nil
}

func isFlag(parameter *openapi3.Parameter) bool {
	return parameter != nil && parameter.AllowEmptyValue
}

// normalizeJSON normalizes every string and object key of a decoded JSON value.
func normalizeJSON(value any) (any, error) {
	switch value := value.(type) {
	case string:
		return normalizeString(value)
	case []any:
		return normalizeArray(value)
	case map[string]any:
		return normalizeObject(value)
	default:
		return value, nil
	}
}

func normalizeArray(array []any) ([]any, error) {
	normalized := make([]any, len(array))
	for index, element := range array {
		var err error
		if normalized[index], err = normalizeJSON(element); err != nil {
			return nil, err
		}
	}
	return normalized, nil
}

func normalizeObject(object map[string]any) (map[string]any, error) {
	normalized := make(map[string]any, len(object))
	for key, member := range object {
		normalizedKey, err := normalizeString(key)
		if err != nil {
			return nil, err
		}
		if normalized[normalizedKey], err = normalizeJSON(member); err != nil {
			return nil, err
		}
	}
	return normalized, nil
}
