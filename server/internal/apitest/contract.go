package apitest

import (
	"errors"
	"maps"
	"net/http"
	"regexp"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/require"

	"riverpost/server"
)

var pathParameterPattern = regexp.MustCompile(`\{\w+\}`)

var getRouter = sync.OnceValues(func() (routers.Router, error) {
	document, err := server.LoadOpenAPI()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(document)
})

// Operation is one operation of openapi.yaml.
type Operation struct {
	Method string
	// Path is the template, such as "/items/{id}".
	Path       string
	Definition *openapi3.Operation
	// Parameters includes those that the operation inherits from its path.
	Parameters openapi3.Parameters
}

// String returns the method and the path template.
func (o Operation) String() string { return o.Method + " " + o.Path }

// BuildPath returns Path with value in place of every parameter.
func (o Operation) BuildPath(value string) string {
	return pathParameterPattern.ReplaceAllLiteralString(o.Path, value)
}

// ListOperations returns the operations whose path starts with pathPrefix.
func ListOperations(t testing.TB, pathPrefix string) []Operation {
	t.Helper()
	document, err := server.LoadOpenAPI()
	require.NoError(t, err)
	var operations []Operation
	for _, path := range slices.Sorted(maps.Keys(document.Paths.Map())) {
		pathItem := document.Paths.Value(path)
		definitions := pathItem.Operations()
		for _, method := range slices.Sorted(maps.Keys(definitions)) {
			if strings.HasPrefix(path, pathPrefix) {
				operations = append(operations, Operation{
					Method:     method,
					Path:       path,
					Definition: definitions[method],
					Parameters: slices.Concat(pathItem.Parameters, definitions[method].Parameters),
				})
			}
		}
	}
	require.NotEmpty(t, operations, "no path starts with %q", pathPrefix)
	return operations
}

func validateResponse(request *http.Request, response *Response) error {
	router, err := getRouter()
	if err != nil {
		return err
	}
	route, pathParameters, err := router.FindRoute(request)
	if errors.Is(err, routers.ErrPathNotFound) || errors.Is(err, routers.ErrMethodNotAllowed) {
		return nil
	}
	if err != nil {
		return err
	}
	isJSON := strings.HasPrefix(response.Header.Get("Content-Type"), "application/json")
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParameters, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Options:                &openapi3filter.Options{IncludeResponseStatus: true, ExcludeResponseBody: !isJSON},
	}
	return openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(response.Body))
}
