// Package auditquery reads the audit log and resolves its ids to names. It is separate from package
// audit because it depends on the packages that record events.
package auditquery

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"riverpost/server/internal/audit"
	"riverpost/server/internal/database"
	"riverpost/server/internal/form"
	"riverpost/server/internal/paging"
	"riverpost/server/internal/user"
)

const (
	// submissionCondition matches the events whose target is one submission.
	submissionCondition = "starts_with(audit_events.action, 'submission_')"

	selectUserName  = "SELECT " + user.NameColumn + " FROM users WHERE "
	selectFormTitle = "SELECT title FROM forms " +
		"JOIN form_versions ON form_versions.form_id = forms.id AND form_versions.number = forms.version WHERE "

	eventColumns = `audit_events.*,
		(` + selectUserName + `users.id = audit_events.actor_id) AS actor_name,
		(` + selectUserName + `users.id = audit_events.subject_id) AS subject_name,
		ARRAY(` + selectUserName + `users.id = ANY(ARRAY(
			SELECT jsonb_array_elements_text(audit_events.details -> 'reviewerIds')::uuid
		)) ORDER BY search_text) AS reviewer_names,
		CASE WHEN ` + submissionCondition + `
			THEN (` + selectFormTitle + `forms.id = (SELECT form_id FROM submissions WHERE id = audit_events.target_id))
			ELSE coalesce(
				(SELECT name FROM groups WHERE id = audit_events.target_id),
				(SELECT title FROM items WHERE id = audit_events.target_id),
				(SELECT title FROM documents WHERE id = audit_events.target_id),
				(SELECT title FROM documents WHERE id = (SELECT document_id FROM document_requests WHERE id = audit_events.target_id)),
				(` + selectFormTitle + `forms.id = audit_events.target_id))
		END AS target_name,
		? AS is_restricted`

	// eventsByUserTable lists each event under its actor and under its subject. PostgreSQL merges
	// the two index ranges, whereas "actor_id = ? OR subject_id = ?" sorts all of a user's events.
	eventsByUserTable = "(SELECT *, actor_id user_id, TRUE is_actor FROM audit_events " +
		"UNION ALL SELECT *, subject_id, FALSE FROM audit_events) AS audit_events"
)

var newestFirst = paging.Order[Event, time.Time]{
	KeyColumn: "audit_events.created_at", IDColumn: "audit_events.id", Descending: true,
	GetCursor: func(event Event) paging.Cursor[time.Time] {
		return paging.Cursor[time.Time]{Key: event.CreatedAt, ID: event.ID}
	},
}

// Event is an audit.Event as one admin sees it. The name of a deleted record is nil.
type Event struct {
	audit.Event
	ActorName     *string
	SubjectName   *string
	TargetName    *string
	ReviewerNames database.TextArray
	// IsRestricted is true for an event about a submission that the admin does not review. It then
	// has no target, subject or details, because who sent a health form is itself private.
	IsRestricted bool
}

// Filter restricts ListEvents. Its zero value matches every event.
type Filter struct {
	// UserID matches the actor, and the subject of an event that is not restricted.
	UserID  *uuid.UUID
	Actions []string
}

// Service reads the audit log.
type Service struct {
	DB *database.DB
}

// ListEvents returns a page of the events that match filter, newest first, with one query.
func (s *Service) ListEvents(ctx context.Context, actor user.User, filter Filter, cursor string) (paging.Page[Event], error) {
	isRestricted := buildRestrictedCondition(actor)
	query := s.DB.Session(ctx).Select(eventColumns, isRestricted)
	if filter.UserID != nil {
		query = query.Table(eventsByUserTable).Where("audit_events.user_id = ?", *filter.UserID).
			Where("(audit_events.is_actor OR (audit_events.actor_id IS DISTINCT FROM audit_events.user_id AND NOT ?))", isRestricted)
	}
	if len(filter.Actions) > 0 {
		query = query.Where("audit_events.action IN ?", filter.Actions)
	}
	page, err := newestFirst.FindPage(query, cursor)
	for index, event := range page.Items {
		if event.IsRestricted {
			page.Items[index] = redactEvent(event)
		}
	}
	return page, err
}

func buildRestrictedCondition(actor user.User) clause.Expr {
	// OFFSET 0 keeps EXISTS an index lookup per event, instead of a hash of every submission.
	return gorm.Expr(`(`+submissionCondition+` AND NOT EXISTS (
		SELECT FROM submissions JOIN forms ON forms.id = submissions.form_id
		WHERE submissions.id = audit_events.target_id AND ? OFFSET 0))`, form.BuildReviewerCondition(actor))
}

// redactEvent keeps who did what and when.
func redactEvent(event Event) Event {
	return Event{
		Event: audit.Event{
			ID: event.ID, ActorID: event.ActorID, Action: event.Action, Details: audit.Details{}, CreatedAt: event.CreatedAt,
		},
		ActorName:     event.ActorName,
		ReviewerNames: database.TextArray{},
		IsRestricted:  true,
	}
}
