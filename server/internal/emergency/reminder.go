package emergency

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"riverpost/server/internal/apperror"
	"riverpost/server/internal/audit"
	"riverpost/server/internal/item"
	"riverpost/server/internal/notification"
	"riverpost/server/internal/user"
)

// MinReminderInterval keeps two admins, or a resent request, from reminding everyone twice.
const MinReminderInterval = 5 * time.Minute

const claimReminderSQL = `
	INSERT INTO check_in_reminders (item_id, sent_at) VALUES (?, ?)
	ON CONFLICT (item_id) DO UPDATE SET sent_at = excluded.sent_at WHERE check_in_reminders.sent_at <= ?`

// The errors of SendCheckInReminder.
var (
	ErrNotActive        = apperror.Conflict("emergency_not_active", "the emergency has expired or ended")
	ErrRemindedRecently = apperror.Conflict("check_in_reminded_recently",
		"the previous reminder was sent less than %s ago", MinReminderInterval)
)

// SendCheckInReminder notifies and emails the people who have not answered the alert with itemID,
// and returns their number.
func (s *Service) SendCheckInReminder(ctx context.Context, actor user.User, itemID uuid.UUID) (int, error) {
	var userIDs []uuid.UUID
	err := s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		alert, err := s.lockAlert(ctx, itemID)
		if err != nil {
			return err
		}
		if err := s.claimReminder(ctx, alert); err != nil {
			return err
		}
		err = s.DB.Session(ctx).Model(&user.User{}).Where(buildUnansweredCondition(alert)).Pluck("id", &userIDs).Error
		if err != nil {
			return fmt.Errorf("list users who have not answered alert %s: %w", itemID, err)
		}
		if err := s.remindUsers(ctx, alert, userIDs); err != nil {
			return err
		}
		return s.Audit.RecordEvent(ctx, actor, audit.Entry{
			Action: ActionCheckInReminded, TargetID: itemID, Details: audit.Details{"recipientCount": len(userIDs)},
		})
	})
	return len(userIDs), err
}

func (s *Service) claimReminder(ctx context.Context, alert item.Item) error {
	now := s.Clock.Now()
	if !alert.CheckInRequested {
		return ErrCheckInNotRequested
	}
	if !now.Before(*alert.ExpiresAt) {
		return ErrNotActive
	}
	claim := s.DB.Session(ctx).Exec(claimReminderSQL, alert.ID, now, now.Add(-MinReminderInterval))
	if claim.Error != nil {
		return fmt.Errorf("store reminder of alert %s: %w", alert.ID, claim.Error)
	}
	if claim.RowsAffected == 0 {
		return ErrRemindedRecently
	}
	return s.refreshAdmins(ctx)
}

func (s *Service) remindUsers(ctx context.Context, alert item.Item, userIDs []uuid.UUID) error {
	message := notification.Message{
		Recipients: notification.ToUsers(userIDs...),
		Kind:       notification.KindCheckInReminder,
		Title:      alert.Title,
		Route:      alert.GetRoute(),
		ItemID:     &alert.ID,
	}
	if err := s.Notifier.Notify(ctx, message); err != nil {
		return err
	}
	// The alert's body is left out, because later updates may have replaced its instructions.
	return s.enqueueMailing(ctx, toUnanswered, email{
		Alert: alert, Kind: message.Kind, Text: "The band office has not heard from you yet.", Route: message.Route,
	})
}
