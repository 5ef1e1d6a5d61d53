package item

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"riverpost/server/internal/user"
)

// PublishDueItems publishes every scheduled item whose publishAt has passed.
// Replicas may call it at the same time: each item is published, and notifies, once.
func (s *Service) PublishDueItems(ctx context.Context) error {
	var itemIDs []uuid.UUID
	err := s.DB.Session(ctx).Model(&Item{}).
		Where("status = 'scheduled' AND publish_at <= ?", s.Clock.Now()).
		Order("publish_at").Pluck("id", &itemIDs).Error
	if err != nil {
		return fmt.Errorf("list due items: %w", err)
	}
	for _, itemID := range itemIDs {
		err = errors.Join(err, s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
			return s.publishIfDue(ctx, itemID)
		}))
	}
	return err
}

// publishIfDue checks the item again under its lock, because an admin or another replica may have
// changed it since it was listed.
func (s *Service) publishIfDue(ctx context.Context, itemID uuid.UUID) error {
	previous, err := s.LockItem(ctx, itemID)
	if errors.Is(err, ErrNotFound) {
		return nil
	}
	if err != nil {
		return err
	}
	if previous.Status != StatusScheduled || previous.PublishAt.After(s.Clock.Now()) {
		return nil
	}

	next := previous
	next.Status = StatusPublished
	if next.IsEmergency {
		next.ExpiresAt = resolveExpiresAt(previous, next, previous.ExpiresAt)
	}
	if err := s.updateRow(ctx, next); err != nil {
		return fmt.Errorf("publish item %s: %w", itemID, err)
	}
	// The audit event has no actor; the earlier item_scheduled event names the admin.
	return s.announceChange(ctx, user.User{}, change{previous: previous, next: next})
}
