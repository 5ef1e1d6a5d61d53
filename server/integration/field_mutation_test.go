package integration

import (
	"encoding/json"
	"fmt"
	"maps"
	"slices"

	"github.com/getkin/kin-openapi/openapi3"

	"riverpost/server/internal/apitest"
)

func listFieldMutations(operation apitest.Operation, valid request) (mutations []mutation[request]) {
	if _, isJSON := valid.body.(object); !isJSON {
		return nil
	}
	schema := operation.Definition.RequestBody.Value.Content.Get("application/json").Schema.Value
	for _, change := range listValueMutations(schema, valid.body) {
		mutations = append(mutations, mutation[request]{
			description: "body" + change.description,
			apply:       func(valid request) request { return valid.withBody(change.apply(valid.body)) },
		})
	}
	return mutations
}

// listValueMutations covers valid and every value nested in it. valid is nil for an omitted property.
func listValueMutations(schema *openapi3.Schema, valid any) (mutations []mutation[any]) {
	for _, value := range listEdgeValues(schema) {
		mutations = append(mutations, newReplacement(value))
	}
	if schema.Items != nil {
		return append(mutations, listArrayMutations(schema, valid)...)
	}
	validObject, _ := valid.(object)
	properties := listProperties(schema, validObject)
	for _, name := range slices.Sorted(maps.Keys(properties)) {
		mutations = append(mutations, listPropertyMutations(name, properties[name], validObject[name])...)
	}
	return mutations
}

func newReplacement(value any) mutation[any] {
	encoded, _ := json.Marshal(value)
	return mutation[any]{description: fmt.Sprintf(" = %.60s", encoded), apply: func(any) any { return value }}
}

// listProperties returns the schemas of the declared properties and of the other keys of valid.
func listProperties(schema *openapi3.Schema, valid object) map[string]*openapi3.Schema {
	properties := map[string]*openapi3.Schema{}
	for name := range valid {
		properties[name] = openapi3.NewSchema()
		if additional := schema.AdditionalProperties.Schema; additional != nil {
			properties[name] = additional.Value
		}
	}
	for _, part := range append(openapi3.SchemaRefs{schema.NewRef()}, schema.AllOf...) {
		for name, property := range part.Value.Properties {
			properties[name] = property.Value
		}
	}
	return properties
}

func listPropertyMutations(name string, schema *openapi3.Schema, valid any) (mutations []mutation[any]) {
	addMutation := func(description string, modify func(object)) {
		mutations = append(mutations, mutation[any]{description: "." + name + description, apply: func(parent any) any {
			original, _ := parent.(object)
			changed := object{}
			maps.Copy(changed, original)
			modify(changed)
			return changed
		}})
	}
	if valid != nil {
		addMutation(" omitted", func(parent object) { delete(parent, name) })
	}
	for _, change := range listValueMutations(schema, valid) {
		addMutation(change.description, func(parent object) { parent[name] = change.apply(parent[name]) })
	}
	return mutations
}

// listArrayMutations changes the length of an array, and its last element.
func listArrayMutations(schema *openapi3.Schema, valid any) []mutation[any] {
	elements, _ := valid.([]any)
	if len(elements) == 0 {
		elements = []any{unknownID}
	}
	precedingElements, lastElement := elements[:len(elements)-1], elements[len(elements)-1]

	mutations := []mutation[any]{newReplacement([]any{}), newReplacement([]any{lastElement, lastElement})}
	if schema.MaxItems != nil {
		mutations = append(mutations, newReplacement(slices.Repeat([]any{lastElement}, int(*schema.MaxItems)+1)))
	}
	for _, change := range listValueMutations(schema.Items.Value, lastElement) {
		mutations = append(mutations, mutation[any]{
			description: fmt.Sprintf("[%d]%s", len(precedingElements), change.description),
			apply:       func(any) any { return slices.Concat(precedingElements, []any{change.apply(lastElement)}) },
		})
	}
	return mutations
}
