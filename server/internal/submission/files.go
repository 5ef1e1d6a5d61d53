package submission

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"riverpost/server/internal/database"
	"riverpost/server/internal/file"
	"riverpost/server/internal/form"
	"riverpost/server/internal/user"
)

// CanReadFile is the file.ReaderCheck for reviewers. It excludes the files of drafts.
func (s *Service) CanReadFile(ctx context.Context, actor user.User, fileID uuid.UUID) (bool, error) {
	if !actor.IsAdmin() {
		return false, nil
	}
	var referenceCount int64
	err := s.selectReviewable(ctx, actor).
		Joins("JOIN submission_files ON submission_files.submission_id = submissions.id").
		Where("submission_files.file_id = ? AND submission_files.is_submitted", fileID).
		Count(&referenceCount).Error
	return referenceCount > 0, err
}

// validateAttachments checks that ownerID uploaded the file of every file answer, and returns the
// SHA-256 of those files by field key.
func (s *Service) validateAttachments(
	ctx context.Context, ownerID uuid.UUID, fields []form.Field, answers form.Answers,
) (map[string]string, error) {
	digests := map[string]string{}
	for _, field := range fields {
		path, _ := answers[field.Key].(string)
		if field.Type != form.TypeFile || path == "" {
			continue
		}
		errorField := form.FormatErrorField(field.Key)
		fileID, err := file.ParsePath(errorField, path)
		if err != nil {
			return nil, err
		}
		references := file.References{Field: errorField, FileIDs: []uuid.UUID{fileID}, AllowedTypes: file.AllTypes}
		files, err := s.Files.ValidateReferences(ctx, ownerID, references)
		if err != nil {
			return nil, err
		}
		digests[field.Key] = files[0].SHA256
	}
	return digests, nil
}

// listAttachmentIDs returns the files of the file answers, which validateAttachments has accepted.
func listAttachmentIDs(fields []form.Field, answers form.Answers) []uuid.UUID {
	var fileIDs []uuid.UUID
	for _, field := range fields {
		if field.Type != form.TypeFile {
			continue
		}
		path, _ := answers[field.Key].(string)
		if fileID, err := file.ParsePath(field.Key, path); err == nil {
			fileIDs = append(fileIDs, fileID)
		}
	}
	return fileIDs
}

// replaceDraftFiles records the files that the draft refers to, which protects them from orphan
// removal. The files of revisions stay.
func (s *Service) replaceDraftFiles(ctx context.Context, submissionID uuid.UUID, fileIDs []uuid.UUID) error {
	session := s.DB.Session(ctx)
	err := session.Exec("DELETE FROM submission_files WHERE submission_id = ? AND NOT is_submitted", submissionID).Error
	if err != nil {
		return fmt.Errorf("delete draft files of submission %s: %w", submissionID, err)
	}
	err = session.Exec(`INSERT INTO submission_files (submission_id, file_id, is_submitted)
		SELECT ?::uuid, unnest(?::uuid[]), FALSE ON CONFLICT DO NOTHING`, submissionID, database.UUIDArray(fileIDs)).Error
	if err != nil {
		return fmt.Errorf("insert draft files of submission %s: %w", submissionID, err)
	}
	return nil
}

// addSubmittedFiles replaces the draft's files with fileIDs, and makes those readable by reviewers.
func (s *Service) addSubmittedFiles(ctx context.Context, submissionID uuid.UUID, fileIDs []uuid.UUID) error {
	if err := s.replaceDraftFiles(ctx, submissionID, fileIDs); err != nil {
		return err
	}
	err := s.DB.Session(ctx).Exec("UPDATE submission_files SET is_submitted = TRUE WHERE submission_id = ?", submissionID).Error
	if err != nil {
		return fmt.Errorf("mark files of submission %s as submitted: %w", submissionID, err)
	}
	return nil
}
