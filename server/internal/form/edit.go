package form

import (
	"cmp"
	"context"
	"fmt"
	"reflect"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"riverpost/server/internal/audience"
	"riverpost/server/internal/audit"
	"riverpost/server/internal/database"
	"riverpost/server/internal/notification"
	"riverpost/server/internal/text"
	"riverpost/server/internal/user"
)

// Input is a form as an admin saves it.
type Input struct {
	// ID is the client-generated id of a new form, or uuid.Nil.
	ID       uuid.UUID
	Content  Content
	Audience audience.Selection
	// IsOpen defaults to true for a new form, and to the current state otherwise.
	IsOpen *bool
	// Reviewers defaults to all admins for a new form, and to the current reviewers otherwise.
	Reviewers *ReviewerSelection
	// BaseUpdatedAt, if set, must equal the stored UpdatedAt.
	BaseUpdatedAt *time.Time
}

// CreateForm stores a new form at version 1.
func (s *Service) CreateForm(ctx context.Context, actor user.User, input Input) (AdminForm, error) {
	reviewers := ReviewerSelection{Policy: PolicyAllAdmins}
	if input.Reviewers != nil {
		reviewers = *input.Reviewers
	}
	newForm := Form{
		ID: cmp.Or(input.ID, uuid.New()), Audience: input.Audience.Audience, IsOpen: true, ReviewPolicy: reviewers.Policy,
	}

	err := s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		insertion := s.DB.Session(ctx).Omit("Title", "Description", "Fields", "RequiresSignature").Create(&newForm)
		if database.IsUniqueViolation(insertion.Error) {
			return ErrAlreadyExists
		}
		if insertion.Error != nil {
			return fmt.Errorf("insert form: %w", insertion.Error)
		}
		if err := s.storeReviewers(ctx, newForm.ID, reviewers); err != nil {
			return err
		}
		if err := s.applyInput(ctx, newForm, input); err != nil {
			return err
		}
		return s.recordChange(ctx, actor, ActionCreated, newForm.ID, input.Audience)
	})
	if err != nil {
		return AdminForm{}, err
	}
	return s.GetForAdmin(ctx, actor, newForm.ID)
}

// UpdateForm replaces a form's settings, and adds a version if its Content differs.
func (s *Service) UpdateForm(ctx context.Context, actor user.User, formID uuid.UUID, input Input) (AdminForm, error) {
	err := s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		if err := s.DB.Lock(ctx, "form:"+formID.String()); err != nil {
			return err
		}
		current, err := s.GetForAdmin(ctx, actor, formID)
		if err != nil {
			return err
		}
		if input.BaseUpdatedAt != nil && !input.BaseUpdatedAt.Equal(current.UpdatedAt) {
			return ErrChanged
		}
		if err := s.changeReviewers(ctx, actor, current, input.Reviewers); err != nil {
			return err
		}
		if err := s.applyInput(ctx, current.Form, input); err != nil {
			return err
		}
		previousAudience := audience.Selection{Audience: current.Audience, GroupIDs: current.GroupIDs}
		return s.recordChange(ctx, actor, ActionUpdated, formID, previousAudience, input.Audience)
	})
	if err != nil {
		return AdminForm{}, err
	}
	return s.GetForAdmin(ctx, actor, formID)
}

func (s *Service) applyInput(ctx context.Context, current Form, input Input) error {
	content, err := normalizeContent(input.Content)
	if err != nil {
		return err
	}
	changes := map[string]any{
		"audience":    input.Audience.Audience,
		"search_text": text.Fold(content.Title),
		"updated_at":  s.Clock.Now(),
	}
	if input.IsOpen != nil {
		changes["is_open"] = *input.IsOpen
	}
	if !reflect.DeepEqual(content, current.Content) {
		version := Version{VersionKey: VersionKey{FormID: current.ID, Number: current.Version + 1}, Content: content}
		if err := s.DB.Session(ctx).Create(&version).Error; err != nil {
			return fmt.Errorf("insert version %d of form %s: %w", version.Number, current.ID, err)
		}
		changes["version"] = version.Number
	}
	if err := s.DB.Session(ctx).Table("forms").Where("id = ?", current.ID).Updates(changes).Error; err != nil {
		return fmt.Errorf("update form %s: %w", current.ID, err)
	}
	return audienceTable.ReplaceGroups(ctx, s.DB, current.ID, input.Audience)
}

func normalizeContent(content Content) (Content, error) {
	var err error
	if content.Title, err = text.RequireSingleLine("title", content.Title); err != nil {
		return Content{}, err
	}
	if content.Fields, err = normalizeFields(content.Fields); err != nil {
		return Content{}, err
	}
	content.Description = strings.TrimSpace(content.Description)
	return content, nil
}

// recordChange writes the audit event, and refreshes the screens of admins and of audiences.
func (s *Service) recordChange(
	ctx context.Context, actor user.User, action audit.Action, formID uuid.UUID, audiences ...audience.Selection,
) error {
	if err := s.Audit.RecordEvent(ctx, actor, audit.Entry{Action: action, TargetID: formID}); err != nil {
		return err
	}
	for _, selection := range slices.CompactFunc(audiences, isSameAudience) {
		recipients := notification.ToAudience(selection)
		if err := s.Notifier.Refresh(ctx, recipients, notification.ResourceForms, notification.ResourceSubmissions); err != nil {
			return err
		}
	}
	return s.Notifier.Refresh(ctx, notification.ToAdmins(),
		notification.ResourceAdminForms, notification.ResourceAdminSubmissions, notification.ResourceAdminSummary)
}

func isSameAudience(first, second audience.Selection) bool {
	return first.Audience == second.Audience && slices.Equal(first.GroupIDs, second.GroupIDs)
}
