package file

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"riverpost/server/internal/apperror"
)

// References are the files that one request field attaches to a record.
type References struct {
	// Field is the name under which an error is reported.
	Field   string
	FileIDs []uuid.UUID
	// ExistingIDs are already attached to the record, and can stay whoever
	// uploaded them.
	ExistingIDs  []uuid.UUID
	AllowedTypes []string
}

// ValidateReferences checks that actorID uploaded every newly attached file,
// and returns the files in the order of references.FileIDs. Call it in the
// transaction that stores the references: it locks out RemoveOrphans.
func (s *Service) ValidateReferences(ctx context.Context, actorID uuid.UUID, references References) ([]File, error) {
	filesByID, err := findByIDs(s.db.Session(ctx).Clauses(clause.Locking{Strength: "KEY SHARE"}), references.FileIDs)
	if err != nil {
		return nil, err
	}
	files := make([]File, len(references.FileIDs))
	for index, id := range references.FileIDs {
		storedFile, exists := filesByID[id]
		isAttachable := storedFile.isUploadedBy(actorID) || slices.Contains(references.ExistingIDs, id)
		if !exists || !isAttachable {
			return nil, apperror.InvalidField(references.Field, "invalid_file",
				"file %s does not exist or has another uploader", id)
		}
		if !slices.Contains(references.AllowedTypes, storedFile.MIME) {
			return nil, apperror.InvalidField(references.Field, "unsupported_file_type",
				"file %s has type %s, expected one of %v", id, storedFile.MIME, references.AllowedTypes)
		}
		files[index] = storedFile
	}
	return files, nil
}

// ValidateOptionalPath is ValidateReferences for a field that newly attaches at
// most one file. The returned id is nil when path is nil.
func (s *Service) ValidateOptionalPath(
	ctx context.Context, actorID uuid.UUID, field string, path *string, allowedTypes []string,
) (*uuid.UUID, error) {
	if path == nil {
		return nil, nil //nolint:nilnil // The id is the value of a nullable column.
	}
	id, err := ParsePath(field, *path)
	if err != nil {
		return nil, err
	}
	references := References{Field: field, FileIDs: []uuid.UUID{id}, AllowedTypes: allowedTypes}
	if _, err := s.ValidateReferences(ctx, actorID, references); err != nil {
		return nil, err
	}
	return &id, nil
}
