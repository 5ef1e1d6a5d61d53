package item

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"riverpost/server/internal/file"
	"riverpost/server/internal/user"
)

type itemFile struct {
	ItemID   uuid.UUID
	Kind     string
	Position int
	FileID   uuid.UUID
}

func (s *Service) validateFiles(ctx context.Context, actor user.User, previous, next Item) error {
	images := file.References{
		Field: "imagePaths", FileIDs: next.ImageIDs, ExistingIDs: previous.ImageIDs, AllowedTypes: file.ImageTypes,
	}
	if _, err := s.Files.ValidateReferences(ctx, actor.ID, images); err != nil {
		return err
	}
	attachments := file.References{
		Field: "attachmentIds", FileIDs: next.AttachmentIDs, ExistingIDs: previous.AttachmentIDs,
		AllowedTypes: file.DocumentTypes,
	}
	_, err := s.Files.ValidateReferences(ctx, actor.ID, attachments)
	return err
}

func (s *Service) replaceFiles(ctx context.Context, owner Item) error {
	if err := s.DB.Session(ctx).Delete(&itemFile{}, "item_id = ?", owner.ID).Error; err != nil {
		return fmt.Errorf("delete files of item %s: %w", owner.ID, err)
	}
	var rows []itemFile
	for position, fileID := range owner.ImageIDs {
		rows = append(rows, itemFile{ItemID: owner.ID, Kind: "image", Position: position, FileID: fileID})
	}
	for position, fileID := range owner.AttachmentIDs {
		rows = append(rows, itemFile{ItemID: owner.ID, Kind: "attachment", Position: position, FileID: fileID})
	}
	if len(rows) == 0 {
		return nil
	}
	if err := s.DB.Session(ctx).Create(rows).Error; err != nil {
		return fmt.Errorf("insert files of item %s: %w", owner.ID, err)
	}
	return nil
}
