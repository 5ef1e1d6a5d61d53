package form

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"riverpost/server/internal/apperror"
	"riverpost/server/internal/audit"
	"riverpost/server/internal/database"
	"riverpost/server/internal/notification"
	"riverpost/server/internal/user"
)

// ReviewPolicy says which admins can read a form's submissions.
type ReviewPolicy string

// The review policies.
const (
	PolicyAllAdmins    ReviewPolicy = "all_admins"
	PolicyChosenAdmins ReviewPolicy = "chosen_admins"
)

// Reviewer is an admin who was chosen to review a form.
type Reviewer struct {
	ID          uuid.UUID `json:"id"`
	DisplayName string    `json:"displayName"`
	Email       string    `json:"email"`
}

// ReviewerSelection is an admin's choice of who reviews a form.
type ReviewerSelection struct {
	Policy ReviewPolicy
	// UserIDs has no duplicates, and is ignored unless Policy is PolicyChosenAdmins.
	UserIDs []uuid.UUID
}

// BuildReviewerCondition returns the SQL condition for the rows of forms that actor reviews.
func BuildReviewerCondition(actor user.User) clause.Expr {
	if !actor.IsAdmin() {
		return gorm.Expr("FALSE")
	}
	return gorm.Expr(`(forms.review_policy = 'all_admins' OR EXISTS
		(SELECT FROM form_reviewers WHERE form_reviewers.form_id = forms.id AND form_reviewers.user_id = ?))`, actor.ID)
}

// GetReviewerRecipients returns the admins to notify about the submissions of a form.
func (s *Service) GetReviewerRecipients(ctx context.Context, formID uuid.UUID) (notification.Recipients, error) {
	storedForm, err := s.GetForAdmin(ctx, user.User{}, formID)
	if err != nil {
		return notification.Recipients{}, err
	}
	if storedForm.ReviewPolicy == PolicyAllAdmins {
		return notification.ToAdmins(), nil
	}
	return notification.ToUsers(storedForm.listReviewerIDs()...), nil
}

// CanChangeReviewers is true for a reviewer, and for any admin once no active reviewer remains.
func (f AdminForm) CanChangeReviewers() bool {
	return f.IsReviewer || len(f.Reviewers) == 0
}

func (f AdminForm) listReviewerIDs() []uuid.UUID {
	ids := make([]uuid.UUID, len(f.Reviewers))
	for index, reviewer := range f.Reviewers {
		ids[index] = reviewer.ID
	}
	return ids
}

func (f AdminForm) hasReviewers(selection ReviewerSelection) bool {
	if f.ReviewPolicy == PolicyAllAdmins || selection.Policy == PolicyAllAdmins {
		return f.ReviewPolicy == selection.Policy
	}
	isRemoved := func(reviewer Reviewer) bool { return !slices.Contains(selection.UserIDs, reviewer.ID) }
	return len(selection.UserIDs) == len(f.Reviewers) && !slices.ContainsFunc(f.Reviewers, isRemoved)
}

func (s *Service) changeReviewers(ctx context.Context, actor user.User, current AdminForm, selection *ReviewerSelection) error {
	if selection == nil || current.hasReviewers(*selection) {
		return nil
	}
	if !current.CanChangeReviewers() {
		return ErrReviewerRequired
	}
	if err := s.storeReviewers(ctx, current.ID, *selection); err != nil {
		return err
	}
	details := audit.Details{"reviewPolicy": selection.Policy}
	if selection.Policy == PolicyChosenAdmins {
		details["reviewerIds"] = selection.UserIDs
	}
	return s.Audit.RecordEvent(ctx, actor, audit.Entry{Action: ActionReviewersChanged, TargetID: current.ID, Details: details})
}

func (s *Service) storeReviewers(ctx context.Context, formID uuid.UUID, selection ReviewerSelection) error {
	session := s.DB.Session(ctx)
	if err := session.Exec("UPDATE forms SET review_policy = ? WHERE id = ?", selection.Policy, formID).Error; err != nil {
		return fmt.Errorf("set review policy of form %s: %w", formID, err)
	}
	if err := session.Exec("DELETE FROM form_reviewers WHERE form_id = ?", formID).Error; err != nil {
		return fmt.Errorf("delete reviewers of form %s: %w", formID, err)
	}
	if selection.Policy == PolicyAllAdmins {
		return nil
	}
	if len(selection.UserIDs) == 0 {
		return apperror.InvalidField("reviewerIds", "required", "policy %q requires at least one admin", selection.Policy)
	}

	insertion := session.Exec(`INSERT INTO form_reviewers (form_id, user_id)
		SELECT ?::uuid, id FROM users WHERE id = ANY(?) AND `+user.ActiveAdminCondition,
		formID, database.UUIDArray(selection.UserIDs))
	if insertion.Error != nil {
		return fmt.Errorf("insert reviewers of form %s: %w", formID, insertion.Error)
	}
	if insertion.RowsAffected != int64(len(selection.UserIDs)) {
		return apperror.InvalidField("reviewerIds", "invalid_reviewer", "value contains an id that is not an active admin's")
	}
	return nil
}

// RemoveReviewer removes userID from the chosen reviewers of every form.
func (s *Service) RemoveReviewer(ctx context.Context, userID uuid.UUID) error {
	if err := s.DB.Session(ctx).Exec("DELETE FROM form_reviewers WHERE user_id = ?", userID).Error; err != nil {
		return fmt.Errorf("remove reviewer %s: %w", userID, err)
	}
	return nil
}
