package inbox

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"riverpost/server/internal/database"
	"riverpost/server/internal/notification"
	"riverpost/server/internal/user"
)

const insertEntriesStatement = `
	INSERT INTO notification_logs (notification_id, user_id, created_at)
	SELECT notifications.id, users.id, notifications.created_at
	FROM notifications, users
	WHERE notifications.id = ? AND ?`

// AddEntries is the outbox handler of notification.InboxQueue. It writes the entry of every
// recipient with one statement.
func (s *Service) AddEntries(ctx context.Context, job notification.DeliveryJob) error {
	insertion := s.DB.Session(ctx).Exec(insertEntriesStatement, job.NotificationID, job.Recipients.BuildUserCondition())
	if insertion.Error != nil {
		return fmt.Errorf("insert entries for notification %s: %w", job.NotificationID, insertion.Error)
	}
	// The push can arrive before these rows commit, so it cannot be what reloads the Inbox.
	return s.Notifier.Refresh(ctx, job.Recipients, append(job.Resources, notification.ResourceNotifications)...)
}

// MarkRead marks the entries of actor with notificationIDs as read. It ignores other ids.
func (s *Service) MarkRead(ctx context.Context, actor user.User, notificationIDs []uuid.UUID) error {
	return s.markRead(ctx, actor, s.DB.Session(ctx).Where("notification_id = ANY(?)", database.UUIDArray(notificationIDs)))
}

// MarkAllRead marks every entry of actor as read.
func (s *Service) MarkAllRead(ctx context.Context, actor user.User) error {
	return s.markRead(ctx, actor, s.DB.Session(ctx))
}

func (s *Service) markRead(ctx context.Context, actor user.User, query *gorm.DB) error {
	update := query.Table("notification_logs").
		Where("user_id = ? AND read_at IS NULL", actor.ID).
		Update("read_at", s.Clock.Now())
	if update.Error != nil {
		return fmt.Errorf("mark entries as read: %w", update.Error)
	}
	if update.RowsAffected == 0 {
		return nil
	}
	return s.Notifier.Refresh(ctx, notification.ToUsers(actor.ID), notification.ResourceNotifications)
}
