package form

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"riverpost/server/internal/audience"
	"riverpost/server/internal/database"
	"riverpost/server/internal/paging"
	"riverpost/server/internal/user"
)

const formColumns = "forms.*, form_versions.title, form_versions.description, form_versions.fields, " +
	"form_versions.requires_signature"

// AvailabilityState says whether someone can fill in a form, or why not.
type AvailabilityState string

// The availability states.
const (
	StateAvailable       AvailabilityState = "available"
	StateClosed          AvailabilityState = "closed"
	StateSignInRequired  AvailabilityState = "sign_in_required"
	StateApprovalPending AvailabilityState = "approval_pending"
	StateNotInAudience   AvailabilityState = "not_in_audience"
)

// Availability is what a reader of an item learns about the form that it links to.
type Availability struct {
	State AvailabilityState
	// Title is nil outside the form's audience.
	Title *string
}

// ListOpen returns a page of the open forms that actor can see.
func (s *Service) ListOpen(ctx context.Context, actor user.User, cursor string) (paging.Page[Form], error) {
	return newTitleOrder(Form.getCursor).FindPage(s.selectVisible(ctx, actor).Where("forms.is_open"), cursor)
}

// GetForm returns a form without an access check.
func (s *Service) GetForm(ctx context.Context, formID uuid.UUID) (Form, error) {
	return takeForm[Form](s.selectForms(ctx), formID)
}

// GetVisible returns a form, open or closed, or ErrNotFound if actor is outside its audience.
func (s *Service) GetVisible(ctx context.Context, actor user.User, formID uuid.UUID) (Form, error) {
	return takeForm[Form](s.selectVisible(ctx, actor), formID)
}

// RequireOpen returns ErrNotFound if actor is outside the form's audience, and ErrClosed if the
// form is closed.
func (s *Service) RequireOpen(ctx context.Context, actor user.User, formID uuid.UUID) error {
	visibleForm, err := s.GetVisible(ctx, actor, formID)
	if err != nil {
		return err
	}
	if !visibleForm.IsOpen {
		return ErrClosed
	}
	return nil
}

// GetAvailability reports whether actor can fill in the form. An unknown formID is treated like
// the id of a hidden form.
func (s *Service) GetAvailability(ctx context.Context, actor user.User, formID uuid.UUID) (Availability, error) {
	visibleForm, err := s.GetVisible(ctx, actor, formID)
	switch {
	case errors.Is(err, ErrNotFound):
		return Availability{State: getHiddenState(actor)}, nil
	case err != nil:
		return Availability{}, err
	case !visibleForm.IsOpen:
		return Availability{State: StateClosed, Title: &visibleForm.Title}, nil
	case actor.IsVisitor():
		return Availability{State: StateSignInRequired, Title: &visibleForm.Title}, nil
	default:
		return Availability{State: StateAvailable, Title: &visibleForm.Title}, nil
	}
}

func getHiddenState(actor user.User) AvailabilityState {
	switch {
	case actor.IsVisitor():
		return StateSignInRequired
	case actor.IsApprovalPending:
		return StateApprovalPending
	default:
		return StateNotInAudience
	}
}

func (s *Service) selectForms(ctx context.Context) *gorm.DB {
	return s.DB.Session(ctx).Table("forms").Select(formColumns).
		Joins("JOIN form_versions ON form_versions.form_id = forms.id AND form_versions.number = forms.version")
}

func (s *Service) selectVisible(ctx context.Context, actor user.User) *gorm.DB {
	return s.selectForms(ctx).Where(audienceTable.BuildVisibleCondition(audience.NewViewer(actor)))
}

func takeForm[T any](query *gorm.DB, formID uuid.UUID) (T, error) {
	var row T
	err := query.Take(&row, "forms.id = ?", formID).Error
	if database.IsNotFound(err) {
		return row, ErrNotFound
	}
	if err != nil {
		return row, fmt.Errorf("load form %s: %w", formID, err)
	}
	return row, nil
}

func newTitleOrder[T any](getCursor func(T) paging.Cursor[string]) paging.Order[T, string] {
	return paging.Order[T, string]{KeyColumn: "forms.search_text", IDColumn: "forms.id", GetCursor: getCursor}
}

func (f Form) getCursor() paging.Cursor[string] {
	return paging.Cursor[string]{Key: f.SearchText, ID: f.ID}
}
