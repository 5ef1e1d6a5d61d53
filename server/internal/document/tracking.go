package document

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"riverpost/server/internal/paging"
	"riverpost/server/internal/search"
)

var recipientOrder = paging.Order[Request, string]{
	KeyColumn: "users.search_text", IDColumn: "users.id",
	GetCursor: func(row Request) paging.Cursor[string] {
		return paging.Cursor[string]{Key: row.Recipient.SearchText, ID: row.RecipientUserID}
	},
}

// TrackingFilter restricts ListByDocument. Its zero value matches every request.
type TrackingFilter struct {
	State State
	// Query is part of the recipient's name or email address.
	Query string
}

// ListByDocument returns a page of the requests of one document, ordered by the recipient's name.
// It loads no reason, correction or signature, so listing is not audited.
func (s *Service) ListByDocument(
	ctx context.Context, documentID uuid.UUID, filter TrackingFilter, cursor string,
) (paging.Page[Request], error) {
	query := s.DB.Session(ctx).Model(&Request{}).Preload("Document").Preload("Recipient").
		Omit("reason", "correction_text", "correction_file_id", "signature", "signature_file_id").
		Joins("JOIN users ON users.id = document_requests.recipient_user_id").
		Where("document_requests.document_id = ?", documentID).Scopes(filter.addConditions)
	page, err := recipientOrder.FindPage(query, cursor)
	if err != nil {
		return paging.Page[Request]{}, err
	}
	return page, s.markOverdue(ctx, page.Items)
}

func (f TrackingFilter) addConditions(query *gorm.DB) *gorm.DB {
	if f.State != "" {
		query = query.Where("document_requests.state = ?", f.State)
	}
	return search.Filter(query, "users.search_text LIKE ?", f.Query)
}
