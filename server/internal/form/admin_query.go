package form

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"riverpost/server/internal/database"
	"riverpost/server/internal/paging"
	"riverpost/server/internal/search"
	"riverpost/server/internal/user"
)

const adminFormColumns = formColumns + `,
	ARRAY(SELECT group_id FROM form_groups WHERE form_id = forms.id ORDER BY group_id) AS group_ids,
	(SELECT jsonb_agg(jsonb_build_object('id', users.id, 'displayName', display_name, 'email', email)
			ORDER BY users.search_text)
		FROM form_reviewers JOIN users ON users.id = form_reviewers.user_id
		WHERE form_reviewers.form_id = forms.id AND ` + user.ActiveAdminCondition + `) AS reviewers,
	? AS is_reviewer`

// AdminForm is a Form as one admin sees it.
type AdminForm struct {
	Form
	GroupIDs database.UUIDArray
	// Reviewers are the chosen reviewers who are active: still admins, and not suspended.
	Reviewers []Reviewer `gorm:"serializer:json"`
	// IsReviewer is true if that admin reviews the form's submissions.
	IsReviewer bool
}

// AdminFilter restricts ListForAdmin. Its zero value matches every form.
type AdminFilter struct {
	IsOpen            *bool
	IsReviewedByActor bool
	// Query is part of a title.
	Query string
}

// Summary is what the admin home screen shows about forms.
type Summary struct {
	OpenCount int64
}

// ListForAdmin returns a page of the forms that match filter, whatever their audience.
func (s *Service) ListForAdmin(
	ctx context.Context, actor user.User, filter AdminFilter, cursor string,
) (paging.Page[AdminForm], error) {
	query := s.selectAdminForms(ctx, actor)
	if filter.IsOpen != nil {
		query = query.Where("forms.is_open = ?", *filter.IsOpen)
	}
	if filter.IsReviewedByActor {
		query = query.Where(BuildReviewerCondition(actor))
	}
	query = search.Filter(query, "forms.search_text LIKE ?", filter.Query)
	return newTitleOrder(AdminForm.getCursor).FindPage(query, cursor)
}

// GetForAdmin returns a form, whatever its audience.
func (s *Service) GetForAdmin(ctx context.Context, actor user.User, formID uuid.UUID) (AdminForm, error) {
	return takeForm[AdminForm](s.selectAdminForms(ctx, actor), formID)
}

// GetSummary counts the open forms.
func (s *Service) GetSummary(ctx context.Context) (Summary, error) {
	var summary Summary
	if err := s.DB.Session(ctx).Table("forms").Where("is_open").Count(&summary.OpenCount).Error; err != nil {
		return Summary{}, fmt.Errorf("count open forms: %w", err)
	}
	return summary, nil
}

func (s *Service) selectAdminForms(ctx context.Context, actor user.User) *gorm.DB {
	return s.selectForms(ctx).Select(adminFormColumns, BuildReviewerCondition(actor))
}
