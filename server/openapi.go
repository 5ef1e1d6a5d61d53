// Package server embeds openapi.yaml, the definition of the HTTP API.
package server

import (
	_ "embed"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:generate go tool -modfile=tools/codegen/go.mod oapi-codegen -config tools/codegen/config.yaml openapi.yaml

//go:embed openapi.yaml
var openAPISource []byte

// LoadOpenAPI returns the parsed definition. Callers share it and must not modify it.
var LoadOpenAPI = sync.OnceValues(func() (*openapi3.T, error) {
	loader := openapi3.NewLoader()
	document, err := loader.LoadFromData(openAPISource)
	if err != nil {
		return nil, err
	}
	return document, document.Validate(loader.Context)
})
