package submission

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"riverpost/server/internal/apperror"
	"riverpost/server/internal/form"
	"riverpost/server/internal/signature"
)

// Revision is what the owner sent in one submit. It never changes.
type Revision struct {
	SubmissionID uuid.UUID
	Number       int
	FormID       uuid.UUID
	FormVersion  int
	// Form is the version that FormID and FormVersion identify.
	Form    form.Version `gorm:"-"`
	Answers form.Answers `gorm:"serializer:json"`
	// Signature is the signature block at the end of the form, if it was signed.
	Signature *signature.Signature `gorm:"serializer:json"`
	// FieldSignatures are those of additional signers, by field key.
	FieldSignatures map[string]signature.Signature `gorm:"serializer:json"`
	// SHA256 is the result of ComputeDigest.
	SHA256     string `gorm:"column:sha256"`
	ReceivedAt time.Time
}

// TableName implements GORM's schema.Tabler.
func (Revision) TableName() string { return "submission_revisions" }

// ComputeDigest returns the SHA-256 of what ownerID signed. attachmentDigests holds the SHA-256 of
// each file answer by field key.
func (r Revision) ComputeDigest(ownerID uuid.UUID, attachmentDigests map[string]string) (string, error) {
	return signature.ComputeDigest(map[string]any{
		"submissionId":      r.SubmissionID,
		"revisionNumber":    r.Number,
		"userId":            ownerID,
		"form":              r.Form,
		"answers":           r.Answers,
		"attachmentDigests": attachmentDigests,
		"signature":         r.Signature,
		"fieldSignatures":   r.FieldSignatures,
	})
}

func (r Revision) getVersionKey() form.VersionKey {
	return form.VersionKey{FormID: r.FormID, Number: r.FormVersion}
}

func (r Revision) listFileIDs() []uuid.UUID {
	fileIDs := listAttachmentIDs(r.Form.Fields, r.Answers)
	for _, fieldSignature := range r.FieldSignatures {
		fileIDs = append(fileIDs, fieldSignature.FileID)
	}
	if r.Signature != nil {
		fileIDs = append(fileIDs, r.Signature.FileID)
	}
	return fileIDs
}

// buildRevision validates input against version, and returns the next revision of current.
func (s *Service) buildRevision(ctx context.Context, current Submission, version form.Version, input SubmitInput) (Revision, error) {
	answers, err := form.ValidateAnswers(version.Fields, input.Answers)
	if err != nil {
		return Revision{}, err
	}
	if version.RequiresSignature && input.Signature.Path == nil {
		return Revision{}, apperror.InvalidField("signaturePath", "required", "form requires a signature")
	}
	attachmentDigests, err := s.validateAttachments(ctx, current.UserID, version.Fields, answers)
	if err != nil {
		return Revision{}, err
	}

	revision := Revision{
		SubmissionID: current.ID,
		Number:       current.RevisionNumber + 1,
		FormID:       version.FormID,
		FormVersion:  version.Number,
		Form:         version,
		Answers:      answers,
	}
	if revision.Signature, err = s.verifyNewSignature(ctx, current, "signaturePath", input.Signature); err != nil {
		return Revision{}, err
	}
	if revision.FieldSignatures, err = s.verifyFieldSignatures(ctx, current, revision, input); err != nil {
		return Revision{}, err
	}
	revision.ReceivedAt = s.Clock.Now()
	revision.SHA256, err = revision.ComputeDigest(current.UserID, attachmentDigests)
	return revision, err
}

func (s *Service) verifyFieldSignatures(
	ctx context.Context, current Submission, revision Revision, input SubmitInput,
) (map[string]signature.Signature, error) {
	signatures := map[string]signature.Signature{}
	for _, field := range revision.Form.Fields {
		path, isAnswered := revision.Answers[field.Key].(string)
		if field.Type != form.TypeSignature || !isAnswered {
			continue
		}
		signatureInput := input.FieldSignatures[field.Key]
		signatureInput.Path = &path
		verified, err := s.verifyNewSignature(ctx, current, form.FormatErrorField(field.Key), signatureInput)
		if err != nil {
			return nil, err
		}
		signatures[field.Key] = *verified
	}
	return signatures, nil
}

// verifyNewSignature refuses an image of an earlier revision, which signed other answers.
func (s *Service) verifyNewSignature(
	ctx context.Context, current Submission, field string, input signature.Input,
) (*signature.Signature, error) {
	verified, err := s.Signatures.Verify(ctx, current.UserID, field, input)
	if err != nil || verified == nil {
		return nil, err
	}
	var useCount int64
	err = s.DB.Session(ctx).Table("submission_files").
		Where("submission_id = ? AND file_id = ? AND is_submitted", current.ID, verified.FileID).Count(&useCount).Error
	if err != nil {
		return nil, fmt.Errorf("count uses of signature file %s: %w", verified.FileID, err)
	}
	if useCount > 0 {
		return nil, apperror.InvalidField(field, "signature_reused", "file %s belongs to an earlier revision", verified.FileID)
	}
	return verified, nil
}
