package api

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"net/url"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gofiber/fiber/v2"
	"github.com/google/uuid"

	"riverpost/server/internal/apperror"
)

const (
	// validatedBodyKey is the Fiber local from which the generated code binds the body. Without it,
	// that code decodes the body again and accepts unvalidated keys in another letter case.
	validatedBodyKey = "x-oapi-codegen-validated-body"
	// maxFullyReportedBodyBytes bounds the memory of error lists: validation of a larger body
	// stops at its first error.
	maxFullyReportedBodyBytes = 16 << 10
)

var (
	withUUIDFormat   = openapi3.WithStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate))
	parameterOptions = &openapi3filter.Options{SchemaValidationOptions: []openapi3.SchemaValidationOption{withUUIDFormat}}
)

// validateParameters checks the path, query and header parameters. Later handlers see the query
// normalized and with its defaults.
func validateParameters(parameters openapi3.Parameters) fiber.Handler {
	return func(c *fiber.Ctx) error {
		query, err := normalizeQuery(string(c.Request().URI().QueryString()), parameters)
		if err != nil {
			return err
		}
		request := &http.Request{URL: &url.URL{RawQuery: query.Encode()}, Header: http.Header{}}
		input := &openapi3filter.RequestValidationInput{
			Request: request, PathParams: c.AllParams(), QueryParams: query, Options: parameterOptions,
		}
		for _, reference := range parameters {
			parameter := reference.Value
			if parameter.In == openapi3.ParameterInHeader && c.Get(parameter.Name) != "" {
				request.Header.Set(parameter.Name, c.Get(parameter.Name))
			}
			if err := openapi3filter.ValidateParameter(c.UserContext(), input, parameter); err != nil {
				return newParameterError(parameter.Name, err)
			}
		}
		c.Request().URI().SetQueryString(request.URL.RawQuery)
		return c.Next()
	}
}

// validateJSONBody checks the body against schema. Later handlers see it normalized, with its
// defaults and with sorted keys.
func validateJSONBody(schema *openapi3.Schema) fiber.Handler {
	return func(c *fiber.Ctx) error {
		content, err := readJSONBody(c)
		if err != nil {
			return err
		}
		value, err := decodeJSON(content)
		if err != nil {
			return err
		}
		options := []openapi3.SchemaValidationOption{openapi3.VisitAsRequest(), openapi3.DefaultsSet(func() {}), withUUIDFormat}
		if len(content) <= maxFullyReportedBodyBytes {
			options = append(options, openapi3.MultiErrors())
		}
		if err := schema.VisitJSON(value, options...); err != nil {
			return newBodyError(err)
		}

		canonicalContent, err := json.Marshal(value)
		if err != nil {
			return err
		}
		c.Request().SetBodyRaw(canonicalContent)
		c.Locals(validatedBodyKey, value)
		return c.Next()
	}
}

// readJSONBody returns an empty object for an omitted body.
func readJSONBody(c *fiber.Ctx) ([]byte, error) {
	body, err := openBody(c, maxJSONBodyBytes)
	if err != nil {
		return nil, err
	}
	content, err := io.ReadAll(body)
	switch {
	case err != nil:
		return nil, err
	case len(content) == 0:
		return []byte("{}"), nil
	case !c.Is("json"):
		return nil, apperror.UnsupportedType("unsupported_media_type", "Content-Type must be application/json")
	default:
		return content, nil
	}
}

func decodeJSON(content []byte) (any, error) {
	decoder := json.NewDecoder(bytes.NewReader(content))
	decoder.UseNumber()
	var value any
	if err := decoder.Decode(&value); err != nil {
		return nil, apperror.Invalid("bad_request", "request body is not valid JSON: %v", err)
	}
	if len(bytes.TrimSpace(content[decoder.InputOffset():])) > 0 {
		return nil, apperror.Invalid("bad_request", "request body has data after its JSON value")
	}
	return normalizeJSON(value)
}
