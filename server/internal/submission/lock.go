package submission

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"riverpost/server/internal/apperror"
	"riverpost/server/internal/form"
	"riverpost/server/internal/user"
)

// openForEditing locks actor's submission with id, creating it if necessary, checks that it can be
// changed, and returns it with the form version that input answers.
func (s *Service) openForEditing(
	ctx context.Context, actor user.User, id uuid.UUID, input DraftInput,
) (Submission, form.Version, error) {
	targetForm, err := s.Forms.GetForm(ctx, input.FormID)
	if err != nil {
		return Submission{}, form.Version{}, err
	}
	current, err := s.lockOrCreate(ctx, Submission{ID: id, FormID: input.FormID, UserID: actor.ID})
	if err != nil {
		return Submission{}, form.Version{}, err
	}
	// Returning reopens a submission, whatever has happened to its form since.
	if current.Status != StatusReturned {
		if err := s.Forms.RequireOpen(ctx, actor, input.FormID); err != nil {
			return Submission{}, form.Version{}, err
		}
	}
	key := form.VersionKey{FormID: input.FormID, Number: cmp.Or(input.FormVersion, targetForm.Version)}
	version, err := s.Forms.GetVersion(ctx, key)
	return current, version, err
}

// lockOrCreate returns the editable submission with initial.ID, and inserts initial if there is none.
func (s *Service) lockOrCreate(ctx context.Context, initial Submission) (Submission, error) {
	current, err := s.lockSubmission(ctx, initial.ID)
	switch {
	case err != nil:
		return Submission{}, err
	case initial.ID == uuid.Nil:
		return Submission{}, apperror.InvalidField("id", "invalid", "value must not be the nil UUID")
	case current.ID == uuid.Nil:
		initial.Status = StatusDraft
		if err := s.DB.Session(ctx).Create(&initial).Error; err != nil {
			return Submission{}, fmt.Errorf("insert submission %s: %w", initial.ID, err)
		}
		return initial, nil
	case current.UserID != initial.UserID:
		return Submission{}, ErrNotFound
	case current.FormID != initial.FormID:
		return Submission{}, apperror.InvalidField("formId", "invalid", "submission belongs to form %s", current.FormID)
	case !slices.Contains(editableStatuses, current.Status):
		return Submission{}, ErrAlreadySubmitted
	default:
		return current, nil
	}
}

// lockSubmission returns the zero Submission for an unknown id. The lock is advisory, because two
// devices can also race to create the row.
func (s *Service) lockSubmission(ctx context.Context, id uuid.UUID) (Submission, error) {
	if err := s.DB.Lock(ctx, "submission:"+id.String()); err != nil {
		return Submission{}, err
	}
	var current Submission
	if err := s.DB.Session(ctx).Find(&current, "id = ?", id).Error; err != nil {
		return Submission{}, fmt.Errorf("load submission %s: %w", id, err)
	}
	return current, nil
}
