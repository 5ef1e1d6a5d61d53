package item

import (
	"context"
	"fmt"
	"time"

	"riverpost/server/internal/audience"
	"riverpost/server/internal/paging"
	"riverpost/server/internal/search"
	"riverpost/server/internal/user"
)

var adminOrder = paging.Order[Item, time.Time]{
	KeyColumn: "items.publish_at", IDColumn: "items.id", Descending: true,
	GetCursor: func(row Item) paging.Cursor[time.Time] {
		return paging.Cursor[time.Time]{Key: row.PublishAt, ID: row.ID}
	},
}

// ListFilter selects a page of the admins' list. Every field is optional.
type ListFilter struct {
	Status Status
	Query  string
	Cursor string
}

// Counts is what the Admin home shows about items.
type Counts struct {
	DraftCount     int64
	ScheduledCount int64
}

// ListItems returns items of every audience, latest publishAt first.
func (s *Service) ListItems(ctx context.Context, filter ListFilter) (paging.Page[Item], error) {
	query := s.DB.Session(ctx).Select(Columns)
	if filter.Status != "" {
		query = query.Where("items.status = ?", filter.Status)
	}
	query = search.Filter(query, "items.search_text LIKE ?", filter.Query)
	return adminOrder.FindPage(query, filter.Cursor)
}

// GetSummary counts the items that are not yet published.
func (s *Service) GetSummary(ctx context.Context) (Counts, error) {
	var counts Counts
	err := s.DB.Session(ctx).Raw(`SELECT
		(SELECT count(*) FROM items WHERE status = 'draft') AS draft_count,
		(SELECT count(*) FROM items WHERE status = 'scheduled') AS scheduled_count`).Scan(&counts).Error
	if err != nil {
		return Counts{}, fmt.Errorf("count unpublished items: %w", err)
	}
	return counts, nil
}

// CountRecipients returns the number of accounts that an item addressed to selection notifies.
func (s *Service) CountRecipients(ctx context.Context, selection audience.Selection) (int64, error) {
	var recipientCount int64
	err := s.DB.Session(ctx).Model(&user.User{}).Where(selection.BuildUserCondition()).Count(&recipientCount).Error
	if err != nil {
		return 0, fmt.Errorf("count recipients of audience %q: %w", selection.Audience, err)
	}
	return recipientCount, nil
}
