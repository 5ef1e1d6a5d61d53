package submission

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"riverpost/server/internal/audit"
	"riverpost/server/internal/form"
	"riverpost/server/internal/paging"
	"riverpost/server/internal/user"
)

const (
	// submittedColumns omits the draft, so a reviewer's query cannot return it.
	submittedColumns = "submissions.id, submissions.form_id, submissions.user_id, submissions.status, " +
		"submissions.reference_number, submissions.revision_number, submissions.admin_comment, " +
		"submissions.submitted_at, submissions.updated_at, forms.is_open AS is_form_open, " +
		user.NameColumn + " AS user_name"
	ownerColumns = submittedColumns + ", submissions.draft_answers, submissions.draft_form_version, " +
		"submissions.draft_version, submissions.is_conflict_copy"
	submittedCondition = "submissions.status <> 'draft'"
	ownerJoin          = "JOIN users ON users.id = submissions.user_id"
)

var ownerOrder = paging.Order[Submission, time.Time]{
	KeyColumn: "submissions.updated_at", IDColumn: "submissions.id", Descending: true,
	GetCursor: func(row Submission) paging.Cursor[time.Time] {
		return paging.Cursor[time.Time]{Key: row.UpdatedAt, ID: row.ID}
	},
}

// ListOwn returns a page of actor's submissions. Empty statuses match every status.
func (s *Service) ListOwn(ctx context.Context, actor user.User, statuses []Status, cursor string) (paging.Page[Detail], error) {
	query := s.selectOwn(ctx, actor).Select(ownerColumns).Joins(ownerJoin).Scopes(Filter{Statuses: statuses}.addConditions)
	page, err := ownerOrder.FindPage(query, cursor)
	if err != nil {
		return paging.Page[Detail]{}, err
	}
	details, err := s.loadDetails(ctx, page.Items)
	return paging.Page[Detail]{Items: details, NextCursor: page.NextCursor}, err
}

// GetOwn returns one of actor's submissions, with its draft.
func (s *Service) GetOwn(ctx context.Context, actor user.User, id uuid.UUID) (Detail, error) {
	return s.findDetail(ctx, s.selectOwn(ctx, actor).Select(ownerColumns), id)
}

// GetForReview returns a submission of a form that actor reviews, and audits the view.
func (s *Service) GetForReview(ctx context.Context, actor user.User, id uuid.UUID) (Detail, error) {
	return s.viewSubmitted(ctx, actor, s.selectReviewable(ctx, actor), id)
}

// GetSubmitted is GetForReview for either a reviewer or the owner.
func (s *Service) GetSubmitted(ctx context.Context, actor user.User, id uuid.UUID) (Detail, error) {
	query := s.selectSubmissions(ctx).Where(submittedCondition).
		Where("(submissions.user_id = ? OR ?)", actor.ID, form.BuildReviewerCondition(actor))
	return s.viewSubmitted(ctx, actor, query, id)
}

// ListByUser returns the submissions of userID that actor can read, oldest first: all of actor's
// own, drafts included, and of anyone else those that actor reviews. The caller audits the access.
func (s *Service) ListByUser(ctx context.Context, actor user.User, userID uuid.UUID) ([]Detail, error) {
	query := s.selectOwn(ctx, actor).Select(ownerColumns)
	if actor.ID != userID {
		query = s.selectReviewable(ctx, actor).Select(submittedColumns).Where("submissions.user_id = ?", userID)
	}
	return s.findDetails(ctx, query.Order("submissions.reference_number, submissions.updated_at"))
}

func (s *Service) viewSubmitted(ctx context.Context, actor user.User, query *gorm.DB, id uuid.UUID) (Detail, error) {
	detail, err := s.findDetail(ctx, query.Select(submittedColumns), id)
	if err != nil || detail.UserID == actor.ID {
		return detail, err
	}
	if err := s.Audit.RecordEvent(ctx, actor, audit.Entry{Action: ActionViewed, TargetID: id, SubjectID: detail.UserID}); err != nil {
		return Detail{}, err
	}
	return detail, nil
}

func (s *Service) selectSubmissions(ctx context.Context) *gorm.DB {
	return s.DB.Session(ctx).Table("submissions").Joins("JOIN forms ON forms.id = submissions.form_id")
}

func (s *Service) selectOwn(ctx context.Context, actor user.User) *gorm.DB {
	return s.selectSubmissions(ctx).Where("submissions.user_id = ?", actor.ID)
}

func (s *Service) selectReviewable(ctx context.Context, actor user.User) *gorm.DB {
	return s.selectSubmissions(ctx).Where(submittedCondition).Where(form.BuildReviewerCondition(actor))
}

func (s *Service) findDetail(ctx context.Context, query *gorm.DB, id uuid.UUID) (Detail, error) {
	details, err := s.findDetails(ctx, query.Where("submissions.id = ?", id))
	if err != nil {
		return Detail{}, err
	}
	if len(details) == 0 {
		return Detail{}, ErrNotFound
	}
	return details[0], nil
}

func (s *Service) findDetails(ctx context.Context, query *gorm.DB) ([]Detail, error) {
	var submissions []Submission
	if err := query.Joins(ownerJoin).Find(&submissions).Error; err != nil {
		return nil, fmt.Errorf("load submissions: %w", err)
	}
	return s.loadDetails(ctx, submissions)
}
