package submission

import (
	"context"
	"fmt"
	"maps"

	"github.com/google/uuid"

	"riverpost/server/internal/form"
	"riverpost/server/internal/user"
)

// Draft is the owner's unsent work: a new response, or edits to a returned one.
type Draft struct {
	// Answers and FormVersion are nil if there is no unsent work.
	Answers     form.Answers `gorm:"serializer:json"`
	FormVersion *int
	// Version counts the saves.
	Version int
	// DeviceID identifies the device of the latest save.
	DeviceID string
}

// DraftInput is one device's copy of the answers.
type DraftInput struct {
	FormID uuid.UUID
	// FormVersion is 0 for the form's current version.
	FormVersion int
	Answers     form.Answers
	// BaseDraftVersion is the Draft.Version that the device last received. Nil never conflicts.
	BaseDraftVersion *int
	DeviceID         string
}

// Exists reports whether d holds unsent work.
func (d Draft) Exists() bool { return d.FormVersion != nil }

// SaveDraft stores input, unvalidated, under the client-generated id. If that would overwrite
// another device's changes, it stores input as a conflict copy, and the result has another ID.
func (s *Service) SaveDraft(ctx context.Context, actor user.User, id uuid.UUID, input DraftInput) (Detail, error) {
	err := s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		current, version, err := s.openForEditing(ctx, actor, id, input)
		if err != nil {
			return err
		}
		target, err := s.resolveSaveTarget(ctx, current, input)
		if err != nil {
			return err
		}
		id = target.ID
		return s.storeDraft(ctx, target, version, input)
	})
	if err != nil {
		return Detail{}, err
	}
	return s.GetOwn(ctx, actor, id)
}

// DeleteDraft deletes actor's draft, or discards the edits to a returned submission.
// An unknown id is not an error, so that a device can repeat the request.
func (s *Service) DeleteDraft(ctx context.Context, actor user.User, id uuid.UUID) error {
	return s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		current, err := s.lockSubmission(ctx, id)
		switch {
		case err != nil:
			return err
		case current.UserID != actor.ID:
			return nil
		case current.Status == StatusDraft:
			return s.DB.Session(ctx).Delete(&current).Error
		case current.Status == StatusReturned:
			return s.replaceDraft(ctx, current, Draft{}, nil)
		default:
			return ErrAlreadySubmitted
		}
	})
}

func (s *Service) storeDraft(ctx context.Context, target Submission, version form.Version, input DraftInput) error {
	answers := omitSignatures(version.Fields, input.Answers)
	if _, err := s.validateAttachments(ctx, target.UserID, version.Fields, answers); err != nil {
		return err
	}
	draft := Draft{Answers: answers, FormVersion: &version.Number, DeviceID: input.DeviceID}
	return s.replaceDraft(ctx, target, draft, listAttachmentIDs(version.Fields, answers))
}

func (s *Service) replaceDraft(ctx context.Context, target Submission, draft Draft, fileIDs []uuid.UUID) error {
	draft.Version = target.Draft.Version + 1
	err := s.DB.Session(ctx).Model(&target).
		Select("draft_answers", "draft_form_version", "draft_version", "draft_device_id").
		Updates(Submission{Draft: draft}).Error
	if err != nil {
		return fmt.Errorf("update draft of submission %s: %w", target.ID, err)
	}
	return s.replaceDraftFiles(ctx, target.ID, fileIDs)
}

// omitSignatures keeps signatures out of drafts: a signature is stored only with what it signs.
func omitSignatures(fields []form.Field, answers form.Answers) form.Answers {
	unsigned := maps.Clone(answers)
	for _, field := range fields {
		if field.Type == form.TypeSignature {
			delete(unsigned, field.Key)
		}
	}
	return unsigned
}
