package api

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gofiber/fiber/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// sendQuery returns the query that a handler sees after validation, or else the error response.
// The only parameter is called "value".
func sendQuery(t *testing.T, schema *openapi3.Schema, query string) string {
	t.Helper()
	parameters := openapi3.Parameters{{Value: openapi3.NewQueryParameter("value").WithSchema(schema)}}
	app := fiber.New(fiber.Config{ErrorHandler: sendError})
	app.Get("/", validateParameters(parameters), func(c *fiber.Ctx) error { return c.Send(c.Request().URI().QueryString()) })

	response, err := app.Test(httptest.NewRequest(http.MethodGet, "/?"+query, nil), -1)
	require.NoError(t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return string(body)
}

func TestQueryValueIsNormalizedBeforeValidation(t *testing.T) {
	assert.Equal(t, "value=%C3%A9", sendQuery(t, openapi3.NewStringSchema().WithMaxLength(1), "value=e%CC%81"))
}

func TestEmptyQueryValueGetsItsDefault(t *testing.T) {
	assert.Equal(t, "value=open", sendQuery(t, openapi3.NewStringSchema().WithDefault("open"), "value="))
}

func TestInvalidQueryValueIsAFieldError(t *testing.T) {
	for _, schema := range []*openapi3.Schema{openapi3.NewUUIDSchema(), openapi3.NewBoolSchema(), openapi3.NewStringSchema().WithEnum("open")} {
		assert.Contains(t, sendQuery(t, schema, "value=other"), `"code":"invalid","field":"value"`)
	}
}

func TestUnstorableOrMalformedQueryIsABadRequest(t *testing.T) {
	for _, query := range []string{"value=%00", "value=%FF", "value=%"} {
		assert.Contains(t, sendQuery(t, openapi3.NewStringSchema(), query), `"code":"bad_request"`, query)
	}
}
