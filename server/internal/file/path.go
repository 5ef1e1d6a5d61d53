package file

import (
	"strings"

	"github.com/google/uuid"

	"riverpost/server/internal/apperror"
)

const pathPrefix = "/files/"

// FormatPath returns "/files/{id}".
func FormatPath(id uuid.UUID) string {
	return pathPrefix + id.String()
}

// FormatOptionalPath is FormatPath for a nullable column.
func FormatOptionalPath(id *uuid.UUID) *string {
	if id == nil {
		return nil
	}
	return new(FormatPath(*id))
}

// ParsePath is the inverse of FormatPath. It reports any other path as an
// error on the request field named field.
func ParsePath(field, path string) (uuid.UUID, error) {
	id, err := uuid.Parse(strings.TrimPrefix(path, pathPrefix))
	if err != nil || FormatPath(id) != path {
		return uuid.Nil, apperror.InvalidField(field, "invalid_file", "%s must have the form /files/{id}", field)
	}
	return id, nil
}

// ParsePaths applies ParsePath to each of paths.
func ParsePaths(field string, paths []string) ([]uuid.UUID, error) {
	ids := make([]uuid.UUID, len(paths))
	for index, path := range paths {
		id, err := ParsePath(field, path)
		if err != nil {
			return nil, err
		}
		ids[index] = id
	}
	return ids, nil
}
