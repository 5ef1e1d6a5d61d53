package item

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"riverpost/server/internal/paging"
	"riverpost/server/internal/user"
)

var likeOrder = paging.Order[LikedItem, time.Time]{
	KeyColumn: "likes.created_at", IDColumn: "likes.item_id", Descending: true,
	GetCursor: func(likedItem LikedItem) paging.Cursor[time.Time] {
		return paging.Cursor[time.Time]{Key: likedItem.LikedAt, ID: likedItem.ID}
	},
}

// Like records that a user likes an item.
type Like struct {
	UserID    uuid.UUID `gorm:"primaryKey"`
	ItemID    uuid.UUID `gorm:"primaryKey"`
	CreatedAt time.Time
}

// LikedItem is an entry of a user's list of likes.
type LikedItem struct {
	Summary
	LikedAt time.Time
}

// LikeItem records that actor likes the item with itemID. Repeating it keeps the first time.
// It returns ErrNotFound if actor cannot see the item.
func (s *Service) LikeItem(ctx context.Context, actor user.User, itemID uuid.UUID) error {
	if _, err := s.GetVisibleItem(ctx, actor, itemID); err != nil {
		return err
	}
	like := Like{UserID: actor.ID, ItemID: itemID}
	if err := s.DB.Session(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&like).Error; err != nil {
		return fmt.Errorf("insert like of item %s: %w", itemID, err)
	}
	return nil
}

// UnlikeItem removes actor's like from the item with itemID, if there is one.
func (s *Service) UnlikeItem(ctx context.Context, actor user.User, itemID uuid.UUID) error {
	if err := s.DB.Session(ctx).Delete(&Like{}, "user_id = ? AND item_id = ?", actor.ID, itemID).Error; err != nil {
		return fmt.Errorf("delete like of item %s: %w", itemID, err)
	}
	return nil
}

// ListLikedItems returns the items that actor likes and can still see, newest like first.
func (s *Service) ListLikedItems(ctx context.Context, actor user.User, cursor string) (paging.Page[LikedItem], error) {
	query := s.selectVisibleItems(ctx, actor).
		Select(summaryColumns+", TRUE AS liked, likes.created_at AS liked_at").
		Joins("JOIN likes ON likes.item_id = items.id").
		Where("likes.user_id = ?", actor.ID)
	return likeOrder.FindPage(query, cursor)
}
