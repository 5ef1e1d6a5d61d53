package document

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"riverpost/server/internal/audit"
	"riverpost/server/internal/database"
	"riverpost/server/internal/file"
	"riverpost/server/internal/notification"
	"riverpost/server/internal/text"
	"riverpost/server/internal/user"
)

// A subquery is one index lookup per row. As a join this is quadratic, because the planner has no
// statistics on the new document and expects one request.
const linkReplacementsStatement = `
	UPDATE document_requests AS previous SET replacement_id = (
		SELECT id FROM document_requests WHERE document_id = ? AND recipient_user_id = previous.recipient_user_id)
	WHERE document_id = ? AND recipient_user_id = ANY(?) AND replacement_id IS NULL`

// SendInput is what an admin enters to send a document.
type SendInput struct {
	Title        string
	AttachmentID uuid.UUID
	DueAt        *time.Time
	// PreviousDocumentID, if set, makes this a corrected version of that document. Each recipient's
	// request for that document then accepts no response.
	PreviousDocumentID *uuid.UUID
	Recipients         RecipientSelection
}

// SendDocument creates a document and one request per distinct recipient, and notifies the recipients. The
// number of statements does not depend on the number of recipients.
func (s *Service) SendDocument(ctx context.Context, actor user.User, input SendInput) (Progress, error) {
	title, err := text.RequireSingleLine("title", input.Title)
	if err != nil {
		return Progress{}, err
	}
	sent := Document{
		// A version 7 id keeps documents with equal CreatedAt in the order of creation.
		ID:                 uuid.Must(uuid.NewV7()),
		Title:              title,
		AttachmentID:       input.AttachmentID,
		DueAt:              input.DueAt,
		SenderID:           &actor.ID,
		PreviousDocumentID: input.PreviousDocumentID,
		SearchText:         text.Fold(title),
		CreatedAt:          s.Clock.Now(),
	}
	err = s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		if err := s.insertDocument(ctx, actor, sent); err != nil {
			return err
		}
		recipientIDs, err := s.insertRequests(ctx, sent, input.Recipients)
		if err != nil {
			return err
		}
		if err := s.linkReplacements(ctx, sent, recipientIDs); err != nil {
			return err
		}
		entry := audit.Entry{Action: ActionSent, TargetID: sent.ID, Details: audit.Details{"recipientCount": len(recipientIDs)}}
		if err := s.Audit.RecordEvent(ctx, actor, entry); err != nil {
			return err
		}
		return s.notifyRecipients(ctx, notification.KindDocumentRequested, sent, recipientIDs)
	})
	if err != nil {
		return Progress{}, err
	}
	return s.GetProgress(ctx, sent.ID)
}

func (s *Service) insertDocument(ctx context.Context, actor user.User, sent Document) error {
	references := file.References{Field: "attachmentId", FileIDs: []uuid.UUID{sent.AttachmentID}, AllowedTypes: file.DocumentTypes}
	if _, err := s.Files.ValidateReferences(ctx, actor.ID, references); err != nil {
		return err
	}
	err := s.DB.Session(ctx).Omit(clause.Associations).Create(&sent).Error
	// The attachment is locked and the sender is the actor, so the missing row is the previous document.
	if database.IsForeignKeyViolation(err) {
		return ErrNotFound
	}
	if err != nil {
		return fmt.Errorf("insert document %s: %w", sent.ID, err)
	}
	return nil
}

func (s *Service) linkReplacements(ctx context.Context, sent Document, recipientIDs database.UUIDArray) error {
	if sent.PreviousDocumentID == nil {
		return nil
	}
	if err := s.DB.Session(ctx).Exec(linkReplacementsStatement, sent.ID, *sent.PreviousDocumentID, recipientIDs).Error; err != nil {
		return fmt.Errorf("link requests of document %s to their replacements: %w", *sent.PreviousDocumentID, err)
	}
	return nil
}
