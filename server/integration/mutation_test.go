package integration

import (
	"encoding/json"
	"fmt"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/file"
)

// mutation makes one change to a valid T, and leaves the original unmodified.
type mutation[T any] struct {
	description string
	apply       func(T) T
}

func listParameterMutations(operation apitest.Operation, _ request) (mutations []mutation[request]) {
	for _, reference := range operation.Parameters {
		parameter := reference.Value
		for _, value := range listParameterValues(parameter) {
			mutations = append(mutations, mutation[request]{
				description: fmt.Sprintf("%s = %.60q", parameter.Name, value),
				apply:       func(valid request) request { return valid.withParameter(parameter.Name, value) },
			})
		}
	}
	return mutations
}

func listParameterValues(parameter *openapi3.Parameter) []string {
	schema := parameter.Schema.Value
	if schema.Items != nil {
		schema = schema.Items.Value
	}
	values := listEdgeValues(schema)
	if parameter.Name == "cursor" {
		values = edgeCursors
	}
	texts := []string{"\xff\xfe", strings.Repeat(unknownID+",", 50) + unknownID}
	for _, value := range values {
		text := fmt.Sprint(value)
		_, isJSONOnly := value.(json.RawMessage)
		// net/http does not send control characters in a header.
		isSendable := parameter.In != openapi3.ParameterInHeader || !strings.ContainsAny(text, "\x00\n")
		if !isJSONOnly && isSendable {
			texts = append(texts, text)
		}
	}
	return texts
}

func listEncodingMutations(operation apitest.Operation, valid request) (mutations []mutation[request]) {
	if operation.Definition.RequestBody == nil {
		return nil
	}
	var bodies []any
	for _, body := range malformedBodies {
		bodies = append(bodies, body)
	}
	if validUpload, isUpload := valid.body.(upload); isUpload {
		for _, fileName := range []string{"", "a%00b", "\xff\xfe", "../..", buildLongString(1000)} {
			bodies = append(bodies, upload{fileName: fileName, content: validUpload.content})
		}
		truncatedContent := validUpload.content[:len(validUpload.content)/2]
		extendedContent := slices.Concat(validUpload.content, []byte("\x00\xff"))
		for _, content := range [][]byte{nil, truncatedContent, extendedContent, make([]byte, file.MaxSizeBytes+1)} {
			bodies = append(bodies, upload{fileName: validUpload.fileName, content: content})
		}
	}
	for _, body := range bodies {
		mutations = append(mutations, mutation[request]{
			description: fmt.Sprintf("body = %.60q", body),
			apply:       func(valid request) request { return valid.withBody(body) },
		})
	}
	return mutations
}
