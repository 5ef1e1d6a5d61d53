package document

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"riverpost/server/internal/audit"
	"riverpost/server/internal/notification"
	"riverpost/server/internal/user"
)

// MinReminderInterval keeps two admins from reminding the same people twice.
const MinReminderInterval = time.Hour

// SendReminder notifies the recipients whose request for the document with id is open.
func (s *Service) SendReminder(ctx context.Context, actor user.User, id uuid.UUID) (Progress, error) {
	err := s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		sent, err := s.findDocument(ctx, id)
		if err != nil {
			return err
		}
		recipientIDs, err := s.listOpenRecipientIDs(ctx, id)
		if err != nil {
			return err
		}
		if len(recipientIDs) == 0 {
			return ErrNoOpenRequests
		}
		if err := s.setRemindedAt(ctx, id); err != nil {
			return err
		}
		entry := audit.Entry{Action: ActionReminderSent, TargetID: id, Details: audit.Details{"recipientCount": len(recipientIDs)}}
		if err := s.Audit.RecordEvent(ctx, actor, entry); err != nil {
			return err
		}
		return s.notifyRecipients(ctx, notification.KindDocumentReminder, sent, recipientIDs)
	})
	if err != nil {
		return Progress{}, err
	}
	return s.GetProgress(ctx, id)
}

func (s *Service) listOpenRecipientIDs(ctx context.Context, documentID uuid.UUID) ([]uuid.UUID, error) {
	var recipientIDs []uuid.UUID
	err := s.DB.Session(ctx).Model(&Request{}).Where("document_id = ?", documentID).Where(openCondition).
		Pluck("recipient_user_id", &recipientIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list open requests of document %s: %w", documentID, err)
	}
	return recipientIDs, nil
}

func (s *Service) setRemindedAt(ctx context.Context, documentID uuid.UUID) error {
	now := s.Clock.Now()
	update := s.DB.Session(ctx).Model(&Document{}).
		Where("id = ? AND (reminded_at IS NULL OR reminded_at <= ?)", documentID, now.Add(-MinReminderInterval)).
		Update("reminded_at", now)
	if update.Error != nil {
		return fmt.Errorf("set reminded_at of document %s: %w", documentID, update.Error)
	}
	if update.RowsAffected == 0 {
		return ErrReminderTooSoon
	}
	return nil
}
