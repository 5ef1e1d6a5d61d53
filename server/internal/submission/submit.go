package submission

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"riverpost/server/internal/signature"
	"riverpost/server/internal/user"
)

// SubmitInput is the final copy of the answers, with its signatures.
type SubmitInput struct {
	DraftInput
	Signature signature.Input
	// FieldSignatures describes the signature fields by key. Their paths are in Answers.
	FieldSignatures map[string]signature.Input
}

// SubmitForm validates input and stores it as the next revision of actor's submission with id, which
// is a draft, is returned, or does not exist yet.
func (s *Service) SubmitForm(ctx context.Context, actor user.User, id uuid.UUID, input SubmitInput) (Detail, error) {
	err := s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		current, version, err := s.openForEditing(ctx, actor, id, input.DraftInput)
		if err != nil {
			return err
		}
		revision, err := s.buildRevision(ctx, current, version, input)
		if err != nil {
			return err
		}
		if err := s.preserveUnseenDraft(ctx, current, input.DraftInput); err != nil {
			return err
		}
		submitted, err := s.storeRevision(ctx, actor, revision)
		if err != nil {
			return err
		}
		return s.notifyReviewers(ctx, submitted, version.Title)
	})
	if err != nil {
		return Detail{}, err
	}
	return s.GetOwn(ctx, actor, id)
}

func (s *Service) storeRevision(ctx context.Context, actor user.User, revision Revision) (Submission, error) {
	if err := s.DB.Session(ctx).Create(&revision).Error; err != nil {
		return Submission{}, fmt.Errorf("insert revision %d of submission %s: %w", revision.Number, revision.SubmissionID, err)
	}
	if err := s.addSubmittedFiles(ctx, revision.SubmissionID, revision.listFileIDs()); err != nil {
		return Submission{}, err
	}
	conditions := s.DB.Session(ctx).Where("id = ? AND status IN ?", revision.SubmissionID, editableStatuses)
	return s.applyEvent(ctx, actor, conditions, Event{Status: new(StatusSubmitted)}, map[string]any{
		"reference_number":   gorm.Expr("COALESCE(reference_number, nextval('submission_reference_numbers'))"),
		"revision_number":    revision.Number,
		"submitted_at":       revision.ReceivedAt,
		"draft_answers":      gorm.Expr("NULL"),
		"draft_form_version": nil,
		"is_conflict_copy":   false,
	})
}
