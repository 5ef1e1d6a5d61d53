package document

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"riverpost/server/internal/database"
	"riverpost/server/internal/paging"
	"riverpost/server/internal/search"
	"riverpost/server/internal/user"
)

const countColumns = "count(*) AS recipient_count, " +
	"count(*) FILTER (WHERE " + openCondition + ") AS open_count, " +
	"count(*) FILTER (WHERE state = 'authorized') AS authorized_count, " +
	"count(*) FILTER (WHERE state = 'rejected') AS rejected_count, " +
	"count(*) FILTER (WHERE state = 'corrected') AS corrected_count"

var documentOrder = paging.Order[Document, time.Time]{
	KeyColumn: "created_at", IDColumn: "id", Descending: true,
	GetCursor: func(row Document) paging.Cursor[time.Time] {
		return paging.Cursor[time.Time]{Key: row.CreatedAt, ID: row.ID}
	},
}

// Counts are numbers of requests. One that was replaced unanswered is only in RecipientCount.
type Counts struct {
	RecipientCount  int64
	OpenCount       int64
	AuthorizedCount int64
	RejectedCount   int64
	CorrectedCount  int64
}

// GetAnsweredCount returns the number of requests that have a response.
func (c Counts) GetAnsweredCount() int64 {
	return c.AuthorizedCount + c.RejectedCount + c.CorrectedCount
}

// Progress is a Document and the Counts of its requests.
type Progress struct {
	Document
	Counts
}

// Summary is what the admin home screen shows about the documents that have an open request.
type Summary struct {
	RecipientCount int64
	AnsweredCount  int64
}

// ListProgress returns a page of the documents whose title contains searchQuery, newest first.
func (s *Service) ListProgress(ctx context.Context, searchQuery, cursor string) (paging.Page[Progress], error) {
	query := s.DB.Session(ctx).Preload(clause.Associations)
	query = search.Filter(query, "search_text LIKE ?", searchQuery)
	page, err := documentOrder.FindPage(query, cursor)
	if err != nil {
		return paging.Page[Progress]{}, err
	}
	items, err := s.loadCounts(ctx, page.Items)
	return paging.Page[Progress]{Items: items, NextCursor: page.NextCursor}, err
}

// GetProgress returns the document with id, or ErrNotFound.
func (s *Service) GetProgress(ctx context.Context, id uuid.UUID) (Progress, error) {
	sent, err := s.findDocument(ctx, id)
	if err != nil {
		return Progress{}, err
	}
	items, err := s.loadCounts(ctx, []Document{sent})
	if err != nil {
		return Progress{}, err
	}
	return items[0], nil
}

// GetSummary counts the requests of the documents that have an open request, among those that
// actor can read.
func (s *Service) GetSummary(ctx context.Context, actor user.User) (Summary, error) {
	var counts Counts
	openDocumentIDs := s.DB.Session(ctx).Table("documents").Select("id").
		Where("EXISTS (SELECT FROM document_requests WHERE document_id = documents.id AND " + openCondition + ")")
	err := s.DB.Session(ctx).Table("document_requests").Select(countColumns).
		Where("document_id IN (?)", openDocumentIDs).Where(buildReaderCondition(actor)).Scan(&counts).Error
	if err != nil {
		return Summary{}, fmt.Errorf("count requests of open documents: %w", err)
	}
	return Summary{RecipientCount: counts.RecipientCount, AnsweredCount: counts.GetAnsweredCount()}, nil
}

func (s *Service) findDocument(ctx context.Context, id uuid.UUID) (Document, error) {
	var sent Document
	err := s.DB.Session(ctx).Preload(clause.Associations).Take(&sent, "id = ?", id).Error
	if database.IsNotFound(err) {
		return Document{}, ErrNotFound
	}
	if err != nil {
		return Document{}, fmt.Errorf("load document %s: %w", id, err)
	}
	return sent, nil
}

func (s *Service) loadCounts(ctx context.Context, documents []Document) ([]Progress, error) {
	items := make([]Progress, len(documents))
	ids := make(database.UUIDArray, len(documents))
	indexesByID := make(map[uuid.UUID]int, len(documents))
	for index, sent := range documents {
		items[index].Document, ids[index], indexesByID[sent.ID] = sent, sent.ID, index
	}

	var rows []struct {
		DocumentID uuid.UUID
		Counts
	}
	err := s.DB.Session(ctx).Table("document_requests").Select("document_id, "+countColumns).
		Where("document_id = ANY(?)", ids).Group("document_id").Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("count requests of %d documents: %w", len(ids), err)
	}
	for _, row := range rows {
		items[indexesByID[row.DocumentID]].Counts = row.Counts
	}
	return items, nil
}
