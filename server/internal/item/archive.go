package item

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"riverpost/server/internal/audit"
	"riverpost/server/internal/user"
)

// ArchiveItem hides a published item from every reader.
func (s *Service) ArchiveItem(ctx context.Context, actor user.User, itemID uuid.UUID) error {
	return s.changeStatus(ctx, actor, itemID, StatusPublished, StatusArchived)
}

// RestoreItem publishes an archived item again at its original publishAt, without notifying.
func (s *Service) RestoreItem(ctx context.Context, actor user.User, itemID uuid.UUID) error {
	return s.changeStatus(ctx, actor, itemID, StatusArchived, StatusPublished)
}

// DeleteItem deletes an item that has never been published.
func (s *Service) DeleteItem(ctx context.Context, actor user.User, itemID uuid.UUID) error {
	return s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		deletedItem, err := s.LockItem(ctx, itemID)
		if err != nil {
			return err
		}
		if deletedItem.hasBeenPublished() {
			return newStatusError(deletedItem.Status, "deleted")
		}
		if err := s.DB.Session(ctx).Delete(&deletedItem).Error; err != nil {
			return fmt.Errorf("delete item %s: %w", itemID, err)
		}
		return s.announceToAdmins(ctx, actor, audit.Entry{Action: ActionDeleted, TargetID: itemID})
	})
}

func (s *Service) changeStatus(ctx context.Context, actor user.User, itemID uuid.UUID, from, to Status) error {
	return s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		previous, err := s.LockItem(ctx, itemID)
		if err != nil {
			return err
		}
		if previous.Status != from {
			return newStatusError(previous.Status, string(to))
		}
		next := previous
		next.Status = to
		if err := s.updateRow(ctx, next); err != nil {
			return fmt.Errorf("set status of item %s to %q: %w", itemID, to, err)
		}
		return s.announceChange(ctx, actor, change{previous: previous, next: next})
	})
}
