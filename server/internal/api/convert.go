package api

// mapSlice converts each element of values. The result is never nil, so it encodes as a JSON array.
func mapSlice[From, To any](values []From, convert func(From) To) []To {
	converted := make([]To, len(values))
	for index, value := range values {
		converted[index] = convert(value)
	}
	return converted
}

// getValue returns the value of an optional request field, or the zero value if it is absent.
func getValue[T any](pointer *T) T {
	if pointer == nil {
		var zero T
		return zero
	}
	return *pointer
}
