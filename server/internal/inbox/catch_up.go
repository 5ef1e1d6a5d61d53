package inbox

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"riverpost/server/internal/device"
	"riverpost/server/internal/notification"
	"riverpost/server/internal/user"
)

// Limits of ListRecentNotifications. Older notifications are only in the Inbox.
const (
	CatchUpWindow   = 72 * time.Hour
	MaxCatchUpCount = 50
)

// ListRecentNotifications returns the unread notifications that were addressed to recipient,
// newest first. The app discards those it has shown. There is no cursor, because a cursor would
// skip a notification that commits after a newer one.
func (s *Service) ListRecentNotifications(ctx context.Context, recipient device.Device) ([]notification.Notification, error) {
	query, err := s.selectDeviceNotifications(ctx, recipient)
	if err != nil {
		return nil, err
	}
	var notifications []notification.Notification
	err = query.
		Where("notifications.created_at >= ?", s.Clock.Now().Add(-CatchUpWindow)).
		Where("notifications.created_at >= ?", recipient.CreatedAt).
		Where("notifications.kind NOT IN ? OR (notifications.kind = ANY(?) AND notifications.created_at >= ?)",
			notification.TopicKinds, recipient.Topics, recipient.TopicAddedAt).
		Order("notifications.created_at DESC, notifications.id DESC").
		Limit(MaxCatchUpCount).
		Find(&notifications).Error
	if err != nil {
		return nil, fmt.Errorf("list recent notifications: %w", err)
	}
	return notifications, nil
}

func (s *Service) selectDeviceNotifications(ctx context.Context, recipient device.Device) (*gorm.DB, error) {
	if recipient.UserID == nil {
		var visitor user.User
		return s.DB.Session(ctx).Where("notifications.includes_visitors").Where(s.buildVisibleCondition(visitor)), nil
	}
	owner, err := user.Find(ctx, s.DB, *recipient.UserID)
	if err != nil {
		return nil, err
	}
	return s.selectUnreadEntries(ctx, owner), nil
}
