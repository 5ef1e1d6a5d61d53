package submission

import (
	"context"
	"fmt"
	"regexp"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"riverpost/server/internal/paging"
	"riverpost/server/internal/search"
	"riverpost/server/internal/text"
	"riverpost/server/internal/user"
)

const latestRevisionJoin = "JOIN submission_revisions ON submission_revisions.submission_id = submissions.id " +
	"AND submission_revisions.number = submissions.revision_number"

// referencePattern matches a folded query such as "1042", "#1042" or "no. 1042".
var referencePattern = regexp.MustCompile(`^(?:no\.?|#)? ?(\d{1,15})$`)

// Filter restricts a review list or an export. Its zero value matches every submission.
type Filter struct {
	FormID   *uuid.UUID
	Statuses []Status
	// Query is a reference number, or part of the owner's name or email address.
	Query string
}

// ReviewItem is one row of a review list. It has no answers, so listing is not audited.
type ReviewItem struct {
	Submission
	FormTitle string
}

// Summary is what the admin home screen shows about the submissions that await a decision.
type Summary struct {
	WaitingCount      int64
	OldestSubmittedAt *time.Time
}

// ListForReview returns a page of the submissions that match filter among those that actor
// reviews, ordered by SubmittedAt.
func (s *Service) ListForReview(
	ctx context.Context, actor user.User, filter Filter, isOldestFirst bool, cursor string,
) (paging.Page[ReviewItem], error) {
	order := paging.Order[ReviewItem, time.Time]{
		KeyColumn: "submissions.submitted_at", IDColumn: "submissions.id", Descending: !isOldestFirst,
		GetCursor: func(row ReviewItem) paging.Cursor[time.Time] {
			return paging.Cursor[time.Time]{Key: *row.SubmittedAt, ID: row.ID}
		},
	}
	query := s.selectReviewable(ctx, actor).Scopes(filter.addConditions).
		Select(submittedColumns + ", form_versions.title AS form_title").
		Joins(ownerJoin).Joins(latestRevisionJoin).
		Joins("JOIN form_versions ON form_versions.form_id = forms.id AND form_versions.number = submission_revisions.form_version")
	return order.FindPage(query, cursor)
}

// GetSummary describes the submissions that await actor's decision.
func (s *Service) GetSummary(ctx context.Context, actor user.User) (Summary, error) {
	var summary Summary
	err := s.selectReviewable(ctx, actor).Scopes(Filter{Statuses: waitingStatuses}.addConditions).
		Select("count(*) AS waiting_count, min(submissions.submitted_at) AS oldest_submitted_at").Scan(&summary).Error
	if err != nil {
		return Summary{}, fmt.Errorf("count waiting submissions: %w", err)
	}
	return summary, nil
}

func (f Filter) addConditions(query *gorm.DB) *gorm.DB {
	if f.FormID != nil {
		query = query.Where("submissions.form_id = ?", *f.FormID)
	}
	if len(f.Statuses) > 0 {
		query = query.Where("submissions.status IN ?", f.Statuses)
	}
	if match := referencePattern.FindStringSubmatch(text.Fold(f.Query)); match != nil {
		return query.Where("submissions.reference_number = ?::bigint", match[1])
	}
	return search.Filter(query, "submissions.user_id IN (SELECT id FROM users WHERE search_text LIKE ?)", f.Query)
}
