package api

import (
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gofiber/fiber/v2"
)

// accessLevel is who may call an operation. The zero value is the most restrictive.
type accessLevel int

const (
	accessAdmin accessLevel = iota
	accessSignedIn
	// accessOptionalToken admits visitors, and authenticates a request that has a token.
	accessOptionalToken
	// accessPublic ignores the token.
	accessPublic
)

// operation is what the middleware needs from the definition of one operation.
type operation struct {
	method     string
	path       string
	access     accessLevel
	parameters openapi3.Parameters
	// bodySchema is nil unless the request has a JSON body.
	bodySchema *openapi3.Schema
	isUpload   bool
	// isStream is true if a response is a protocol upgrade or has content other than JSON.
	isStream bool
}

func newOperation(document *openapi3.T, method, path string) operation {
	pathItem := document.Paths.Value(path)
	definition := pathItem.GetOperation(method)
	result := operation{
		method:     method,
		path:       path,
		access:     getAccessLevel(path, definition.Security),
		parameters: slices.Concat(pathItem.Parameters, definition.Parameters),
		isStream:   hasStreamResponse(definition.Responses),
	}
	if definition.RequestBody != nil {
		content := definition.RequestBody.Value.Content
		result.isUpload = content[fiber.MIMEMultipartForm] != nil
		if mediaType := content[fiber.MIMEApplicationJSON]; mediaType != nil {
			result.bodySchema = mediaType.Schema.Value
		}
	}
	return result
}

func getAccessLevel(path string, security *openapi3.SecurityRequirements) accessLevel {
	isEmpty := func(requirement openapi3.SecurityRequirement) bool { return len(requirement) == 0 }
	switch {
	case strings.HasPrefix(path, "/admin"):
		return accessAdmin
	case security == nil:
		return accessSignedIn
	case len(*security) == 0:
		return accessPublic
	case slices.ContainsFunc(*security, isEmpty):
		return accessOptionalToken
	default:
		return accessSignedIn
	}
}

func hasStreamResponse(responses *openapi3.Responses) bool {
	for _, response := range responses.Map() {
		for contentType := range response.Value.Content {
			if contentType != fiber.MIMEApplicationJSON {
				return true
			}
		}
	}
	return responses.Status(fiber.StatusSwitchingProtocols) != nil
}
