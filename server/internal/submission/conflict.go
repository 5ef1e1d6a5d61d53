package submission

import (
	"cmp"
	"context"
	"fmt"
	"reflect"

	"github.com/google/uuid"

	"riverpost/server/internal/form"
)

// conflictsWith reports whether d has changes that the device of input has not seen. A device's
// own last save is not such a change, even if its response was lost.
func (d Draft) conflictsWith(input DraftInput) bool {
	if !d.Exists() || input.BaseDraftVersion == nil || *input.BaseDraftVersion == d.Version {
		return false
	}
	isSameDevice := input.DeviceID != "" && input.DeviceID == d.DeviceID
	return !isSameDevice && !reflect.DeepEqual(input.Answers, d.Answers)
}

// resolveSaveTarget returns current, or the conflict copy in which to save input instead.
func (s *Service) resolveSaveTarget(ctx context.Context, current Submission, input DraftInput) (Submission, error) {
	if !current.Draft.conflictsWith(input) {
		return current, nil
	}
	// A derived id makes a repeated request find the copy that the first one created.
	copyName := fmt.Sprintf("%s/%d", cmp.Or(input.DeviceID, uuid.NewString()), *input.BaseDraftVersion)
	conflictCopy, err := s.lockOrCreate(ctx, newConflictCopy(current, uuid.NewSHA1(current.ID, []byte(copyName))))
	if err != nil {
		return Submission{}, err
	}
	// Another device may have changed that copy in the meantime.
	input.BaseDraftVersion = new(0)
	return s.resolveSaveTarget(ctx, conflictCopy, input)
}

// preserveUnseenDraft moves another device's changes to a conflict copy before input is submitted
// over them.
func (s *Service) preserveUnseenDraft(ctx context.Context, current Submission, input DraftInput) error {
	if !current.Draft.conflictsWith(input) {
		return nil
	}
	version, err := s.Forms.GetVersion(ctx, form.VersionKey{FormID: current.FormID, Number: *current.Draft.FormVersion})
	if err != nil {
		return err
	}
	conflictCopy, err := s.lockOrCreate(ctx, newConflictCopy(current, uuid.New()))
	if err != nil {
		return err
	}
	return s.storeDraft(ctx, conflictCopy, version, DraftInput{Answers: current.Draft.Answers, DeviceID: current.Draft.DeviceID})
}

func newConflictCopy(original Submission, id uuid.UUID) Submission {
	return Submission{ID: id, FormID: original.FormID, UserID: original.UserID, IsConflictCopy: true}
}
