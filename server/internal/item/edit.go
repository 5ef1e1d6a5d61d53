package item

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"riverpost/server/internal/apperror"
	"riverpost/server/internal/database"
	"riverpost/server/internal/user"
)

// CreateItem stores a new item with itemID, written by actor.
func (s *Service) CreateItem(ctx context.Context, actor user.User, itemID uuid.UUID, input Input) (Detail, error) {
	err := s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		emptyDraft := Item{ID: itemID, AuthorID: &actor.ID, Status: StatusDraft}
		return s.saveItem(ctx, actor, emptyDraft, input, s.insertRow)
	})
	if err != nil {
		return Detail{}, err
	}
	return s.GetItem(ctx, actor, itemID)
}

// UpdateItem replaces the content, audience and status of the item with itemID.
func (s *Service) UpdateItem(ctx context.Context, actor user.User, itemID uuid.UUID, input Input) (Detail, error) {
	err := s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		previous, err := s.LockItem(ctx, itemID)
		if err != nil {
			return err
		}
		if input.BaseUpdatedAt != nil && !input.BaseUpdatedAt.Equal(previous.UpdatedAt) {
			return ErrChanged
		}
		return s.saveItem(ctx, actor, previous, input, s.updateRow)
	})
	if err != nil {
		return Detail{}, err
	}
	return s.GetItem(ctx, actor, itemID)
}

// LockItem returns the item with itemID, and locks it until the transaction that ctx carries ends.
func (s *Service) LockItem(ctx context.Context, itemID uuid.UUID) (Item, error) {
	if err := s.DB.LockRow(ctx, "items", itemID); err != nil {
		return Item{}, err
	}
	var lockedItem Item
	err := s.DB.Session(ctx).Select(Columns).Take(&lockedItem, "items.id = ?", itemID).Error
	if database.IsNotFound(err) {
		return Item{}, ErrNotFound
	}
	if err != nil {
		return Item{}, fmt.Errorf("find item %s: %w", itemID, err)
	}
	return lockedItem, nil
}

func (s *Service) saveItem(
	ctx context.Context, actor user.User, previous Item, input Input, writeRow func(context.Context, Item) error,
) error {
	next := applyInput(previous, input, s.Clock.Now())
	if err := validateItem(previous, next); err != nil {
		return err
	}
	if next.Status != StatusDraft {
		if err := s.Community.RequireSetUp(ctx); err != nil {
			return err
		}
	}
	if err := s.validateFiles(ctx, actor, previous, next); err != nil {
		return err
	}

	if err := writeRow(ctx, next); err != nil {
		return translateWriteError(err, next.ID)
	}
	if err := AudienceTable.ReplaceGroups(ctx, s.DB, next.ID, next.GetAudience()); err != nil {
		return err
	}
	if err := s.replaceFiles(ctx, next); err != nil {
		return err
	}
	return s.announceChange(ctx, actor, change{previous: previous, next: next, notifyAgain: input.NotifyAgain})
}

func (s *Service) insertRow(ctx context.Context, row Item) error {
	return s.DB.Session(ctx).Create(&row).Error
}

func (s *Service) updateRow(ctx context.Context, row Item) error {
	return s.DB.Session(ctx).Select("*").Updates(&row).Error
}

func translateWriteError(err error, itemID uuid.UUID) error {
	switch {
	case database.IsUniqueViolation(err):
		return apperror.Conflict("item_exists", "an item with id %s already exists", itemID)
	case database.IsForeignKeyViolation(err):
		// The row's other references are the actor and a file that validateFiles has locked.
		return apperror.InvalidField("formId", "invalid", "value is not the id of a form")
	default:
		return fmt.Errorf("write item %s: %w", itemID, err)
	}
}
