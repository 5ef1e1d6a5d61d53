package document

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"riverpost/server/internal/audit"
	"riverpost/server/internal/paging"
	"riverpost/server/internal/user"
)

var ownerOrder = paging.Order[Request, time.Time]{
	KeyColumn: "created_at", IDColumn: "id", Descending: true,
	GetCursor: func(row Request) paging.Cursor[time.Time] {
		return paging.Cursor[time.Time]{Key: row.CreatedAt, ID: row.ID}
	},
}

// OwnFilter restricts ListOwn. Its zero value matches every request.
type OwnFilter struct {
	IsOpen     *bool
	DocumentID *uuid.UUID
}

// ListOwn returns a page of the requests that were sent to actor, newest first.
func (s *Service) ListOwn(ctx context.Context, actor user.User, filter OwnFilter, cursor string) (paging.Page[Request], error) {
	query := s.selectByRecipient(ctx, actor.ID)
	if filter.IsOpen != nil {
		query = query.Where(openCondition+" = ?", *filter.IsOpen)
	}
	if filter.DocumentID != nil {
		query = query.Where("document_id = ?", *filter.DocumentID)
	}
	page, err := ownerOrder.FindPage(query, cursor)
	if err != nil {
		return paging.Page[Request]{}, err
	}
	return page, s.markOverdue(ctx, page.Items)
}

// ListByUser returns every request that was sent to userID, oldest first. The caller checks and
// audits the access.
func (s *Service) ListByUser(ctx context.Context, userID uuid.UUID) ([]Request, error) {
	return s.findRequests(ctx, s.selectByRecipient(ctx, userID).Order("created_at, id"))
}

// GetOwn returns one of the requests that were sent to actor.
func (s *Service) GetOwn(ctx context.Context, actor user.User, id uuid.UUID) (Request, error) {
	return s.findRequest(ctx, s.selectByRecipient(ctx, actor.ID), id)
}

// GetAnswered returns a request that has a response, to its recipient or to an admin. It audits
// the view of another person's response.
func (s *Service) GetAnswered(ctx context.Context, actor user.User, id uuid.UUID) (Request, error) {
	query := s.selectRequests(ctx).Where("state <> ?", StatePending).Where(buildReaderCondition(actor))
	request, err := s.findRequest(ctx, query, id)
	if err != nil || request.RecipientUserID == actor.ID {
		return request, err
	}
	entry := audit.Entry{Action: ActionResponseViewed, TargetID: id, SubjectID: request.RecipientUserID}
	if err := s.Audit.RecordEvent(ctx, actor, entry); err != nil {
		return Request{}, err
	}
	return request, nil
}

// buildReaderCondition returns the SQL condition for the rows of document_requests that actor can read.
func buildReaderCondition(actor user.User) clause.Expr {
	if actor.IsAdmin() {
		return gorm.Expr("TRUE")
	}
	return gorm.Expr("document_requests.recipient_user_id = ?", actor.ID)
}

// selectRequests costs one query per association, whatever the number of rows.
func (s *Service) selectRequests(ctx context.Context) *gorm.DB {
	return s.DB.Session(ctx).Model(&Request{}).
		Preload(clause.Associations).Preload("Document.Attachment").Preload("Document.Sender")
}

func (s *Service) selectByRecipient(ctx context.Context, userID uuid.UUID) *gorm.DB {
	return s.selectRequests(ctx).Where("recipient_user_id = ?", userID)
}

func (s *Service) findRequest(ctx context.Context, query *gorm.DB, id uuid.UUID) (Request, error) {
	requests, err := s.findRequests(ctx, query.Where("id = ?", id))
	if err != nil {
		return Request{}, err
	}
	if len(requests) == 0 {
		return Request{}, ErrRequestNotFound
	}
	return requests[0], nil
}

func (s *Service) findRequests(ctx context.Context, query *gorm.DB) ([]Request, error) {
	var requests []Request
	if err := query.Find(&requests).Error; err != nil {
		return nil, fmt.Errorf("load document requests: %w", err)
	}
	return requests, s.markOverdue(ctx, requests)
}

// markOverdue sets IsOverdue of each of requests, by the community's time zone.
func (s *Service) markOverdue(ctx context.Context, requests []Request) error {
	if len(requests) == 0 {
		return nil
	}
	location, err := s.Community.GetLocation(ctx)
	if err != nil {
		return err
	}
	now := s.Clock.Now().In(location)
	for index, request := range requests {
		requests[index].IsOverdue = request.isOverdueAt(now)
	}
	return nil
}
