package form

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"riverpost/server/internal/apperror"
)

// Content is everything that a member reads before signing, so a change to it is a new Version.
type Content struct {
	Title             string  `json:"title"`
	Description       string  `json:"description"`
	Fields            []Field `json:"fields" gorm:"serializer:json"`
	RequiresSignature bool    `json:"requiresSignature"`
}

// VersionKey identifies a Version.
type VersionKey struct {
	FormID uuid.UUID `json:"formId"`
	Number int       `json:"number"`
}

// Version is one state of a form's Content. It never changes.
type Version struct {
	VersionKey
	Content
}

// TableName implements GORM's schema.Tabler.
func (Version) TableName() string { return "form_versions" }

// GetVersion returns one version without an access check, or an error for the field "formVersion".
func (s *Service) GetVersion(ctx context.Context, key VersionKey) (Version, error) {
	versions, err := s.GetVersions(ctx, []VersionKey{key})
	if err != nil {
		return Version{}, err
	}
	version, exists := versions[key]
	if !exists {
		return Version{}, apperror.InvalidField("formVersion", "invalid", "form %s has no version %d", key.FormID, key.Number)
	}
	return version, nil
}

// GetVersions returns the existing versions among keys, in one query and without an access check.
func (s *Service) GetVersions(ctx context.Context, keys []VersionKey) (map[VersionKey]Version, error) {
	versionsByKey := map[VersionKey]Version{}
	if len(keys) == 0 {
		return versionsByKey, nil
	}
	tuples := make([][]any, len(keys))
	for index, key := range keys {
		tuples[index] = []any{key.FormID, key.Number}
	}
	var versions []Version
	if err := s.DB.Session(ctx).Where("(form_id, number) IN ?", tuples).Find(&versions).Error; err != nil {
		return nil, fmt.Errorf("load %d form versions: %w", len(keys), err)
	}
	for _, version := range versions {
		versionsByKey[version.VersionKey] = version
	}
	return versionsByKey, nil
}
