package item

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"riverpost/server/internal/database"
	"riverpost/server/internal/file"
	"riverpost/server/internal/user"
)

// Detail is an Item with what its screen shows beside it.
type Detail struct {
	Item
	Liked       bool
	Attachments []file.File       `gorm:"-"`
	Updates     []EmergencyUpdate `gorm:"-"`
}

// GetVisibleItem returns the item with itemID, or ErrNotFound if actor cannot see it.
func (s *Service) GetVisibleItem(ctx context.Context, actor user.User, itemID uuid.UUID) (Detail, error) {
	query := s.selectVisibleItems(ctx, actor).Where("items.id = ?", itemID)
	return s.findDetail(ctx, actor, query)
}

// ListVisibleItems returns those items with itemIDs that actor can see, newest first.
func (s *Service) ListVisibleItems(ctx context.Context, actor user.User, itemIDs []uuid.UUID) ([]Detail, error) {
	query := s.selectVisibleItems(ctx, actor).
		Where("items.id = ANY(?)", database.UUIDArray(itemIDs)).
		Order("items.publish_at DESC, items.id DESC")
	return s.findDetails(ctx, actor, query)
}

// GetItem returns the item with itemID whatever its status and audience. The actor is an admin.
func (s *Service) GetItem(ctx context.Context, actor user.User, itemID uuid.UUID) (Detail, error) {
	return s.findDetail(ctx, actor, s.DB.Session(ctx).Table("items").Where("items.id = ?", itemID))
}

// CanReadFile is the file.ReaderCheck of items. An admin can edit every item, and so reads its files.
func (s *Service) CanReadFile(ctx context.Context, actor user.User, fileID uuid.UUID) (bool, error) {
	items := s.selectVisibleItems(ctx, actor)
	if actor.IsAdmin() {
		items = s.DB.Session(ctx).Table("items")
	}
	items = items.Where("items.id IN (SELECT item_id FROM item_files WHERE file_id = ?)", fileID)

	var isReadable bool
	if err := s.DB.Session(ctx).Raw("SELECT EXISTS (?)", items).Scan(&isReadable).Error; err != nil {
		return false, fmt.Errorf("find items that refer to file %s: %w", fileID, err)
	}
	return isReadable, nil
}

func (s *Service) findDetail(ctx context.Context, actor user.User, query *gorm.DB) (Detail, error) {
	details, err := s.findDetails(ctx, actor, query)
	if err != nil {
		return Detail{}, err
	}
	if len(details) == 0 {
		return Detail{}, ErrNotFound
	}
	return details[0], nil
}

func (s *Service) findDetails(ctx context.Context, actor user.User, query *gorm.DB) ([]Detail, error) {
	var details []Detail
	if err := query.Select(Columns+", "+likedColumn, actor.ID).Find(&details).Error; err != nil {
		return nil, fmt.Errorf("find items: %w", err)
	}
	if err := s.loadEmergencyUpdates(ctx, details); err != nil {
		return nil, err
	}
	return details, s.loadAttachments(ctx, details)
}

func (s *Service) loadAttachments(ctx context.Context, details []Detail) error {
	var attachmentIDs []uuid.UUID
	for _, detail := range details {
		attachmentIDs = append(attachmentIDs, detail.AttachmentIDs...)
	}
	if len(attachmentIDs) == 0 {
		return nil
	}
	filesByID, err := s.Files.GetFiles(ctx, attachmentIDs)
	if err != nil {
		return err
	}
	for index, detail := range details {
		for _, attachmentID := range detail.AttachmentIDs {
			details[index].Attachments = append(details[index].Attachments, filesByID[attachmentID])
		}
	}
	return nil
}
