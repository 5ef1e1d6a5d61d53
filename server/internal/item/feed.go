package item

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"riverpost/server/internal/audience"
	"riverpost/server/internal/paging"
	"riverpost/server/internal/search"
	"riverpost/server/internal/text"
	"riverpost/server/internal/user"
)

var searchOrder = paging.Order[Summary, time.Time]{
	KeyColumn: "items.publish_at", IDColumn: "items.id", Descending: true, GetCursor: Summary.getCursor,
}

// FeedFilter selects a page of the feed. Every field is optional.
type FeedFilter struct {
	Category Category
	Query    string
	Cursor   string
}

// Feed is one page of the feed, newest first.
type Feed struct {
	paging.Page[Summary]
	// PinnedItems holds the unexpired emergencies of every category, which no page repeats.
	// It is empty after the first page, and in a search.
	PinnedItems []Summary
}

// GetFeed returns a page of the items that actor can see. It runs one query.
func (s *Service) GetFeed(ctx context.Context, actor user.User, filter FeedFilter) (Feed, error) {
	if text.Fold(filter.Query) != "" {
		page, err := s.searchFeed(ctx, actor, filter)
		return Feed{Page: page}, err
	}

	now := s.Clock.Now()
	upperBound, err := decodeUpperBound(filter.Cursor, now)
	if err != nil {
		return Feed{}, err
	}
	summaries := make([]Summary, 0, paging.PageSize+1)
	query := buildFeedQuery(actor, filter.Category, upperBound, now)
	if err := s.DB.Session(ctx).Raw("?", query).Find(&summaries).Error; err != nil {
		return Feed{}, fmt.Errorf("query feed: %w", err)
	}

	var pinned []Summary
	for _, summary := range summaries {
		if filter.Cursor == "" && summary.isPinned(now) {
			pinned = append(pinned, summary)
		}
	}
	unpinned := slices.DeleteFunc(summaries, func(summary Summary) bool { return summary.isPinned(now) })
	return Feed{Page: paging.NewPage(unpinned, Summary.getCursor), PinnedItems: pinned}, nil
}

func (s *Service) searchFeed(ctx context.Context, actor user.User, filter FeedFilter) (paging.Page[Summary], error) {
	query := s.selectVisibleItems(ctx, actor).Select(summaryColumns+", "+likedColumn, actor.ID)
	query = search.Filter(query, "items.search_text LIKE ?", filter.Query)
	if filter.Category != "" {
		query = query.Where("items.category = ?", filter.Category)
	}
	return searchOrder.FindPage(query, filter.Cursor)
}

func (s *Service) selectVisibleItems(ctx context.Context, actor user.User) *gorm.DB {
	return s.DB.Session(ctx).Table("items").Where(BuildVisibleCondition(audience.NewViewer(actor), s.Clock.Now()))
}

// decodeUpperBound returns the position that a page starts below, which is never after now.
func decodeUpperBound(encodedCursor string, now time.Time) (paging.Cursor[time.Time], error) {
	latest := paging.Cursor[time.Time]{Key: now, ID: uuid.Max}
	if encodedCursor == "" {
		return latest, nil
	}
	cursor, err := paging.DecodeCursor[time.Time](encodedCursor)
	if err != nil || cursor.Key.After(now) {
		return latest, err
	}
	return cursor, nil
}
