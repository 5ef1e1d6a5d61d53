// Package inbox keeps each user's log of notifications and its read state.
package inbox

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"riverpost/server/internal/audience"
	"riverpost/server/internal/clock"
	"riverpost/server/internal/database"
	"riverpost/server/internal/item"
	"riverpost/server/internal/notification"
	"riverpost/server/internal/paging"
	"riverpost/server/internal/user"
)

// MaxUnreadCount limits Page.UnreadCount. The app shows it as "99+".
const MaxUnreadCount = 100

// memberEntryCondition hides what a former admin received in that role: the entries that link to
// an admin screen or are about another user.
const memberEntryCondition = `NOT starts_with(notifications.route, '/admin/')
	AND COALESCE(notifications.subject_user_id, notification_logs.user_id) = notification_logs.user_id`

// Entry is a notification in one user's Inbox.
type Entry struct {
	notification.Notification
	UserID uuid.UUID
	ReadAt *time.Time
}

// Page is one page of an Inbox.
type Page struct {
	paging.Page[Entry]
	// UnreadCount covers all pages.
	UnreadCount int
}

var entryOrder = paging.Order[Entry, time.Time]{
	KeyColumn:  "notification_logs.created_at",
	IDColumn:   "notification_logs.notification_id",
	Descending: true,
	GetCursor: func(entry Entry) paging.Cursor[time.Time] {
		return paging.Cursor[time.Time]{Key: entry.CreatedAt, ID: entry.ID}
	},
}

// Service reads and writes Inboxes.
type Service struct {
	DB       *database.DB
	Clock    clock.Clock
	Notifier *notification.Notifier
}

// ListEntries returns one page of the Inbox of actor, newest first.
// It omits the entries about records that actor can no longer see.
func (s *Service) ListEntries(ctx context.Context, actor user.User, cursor string) (Page, error) {
	entries, err := entryOrder.FindPage(s.selectEntries(ctx, actor), cursor)
	if err != nil {
		return Page{}, err
	}
	var unreadCount int64
	unreadEntries := s.selectUnreadEntries(ctx, actor).Limit(MaxUnreadCount)
	if err := s.DB.Session(ctx).Table("(?) AS entries", unreadEntries).Count(&unreadCount).Error; err != nil {
		return Page{}, fmt.Errorf("count unread entries: %w", err)
	}
	return Page{Page: entries, UnreadCount: int(unreadCount)}, nil
}

func (s *Service) selectEntries(ctx context.Context, actor user.User) *gorm.DB {
	query := s.DB.Session(ctx).Table("notification_logs").
		Select("notifications.*, notification_logs.user_id, notification_logs.read_at").
		Joins("JOIN notifications ON notifications.id = notification_logs.notification_id").
		Where("notification_logs.user_id = ?", actor.ID).
		Where(s.buildVisibleCondition(actor))
	if actor.IsAdmin() {
		return query
	}
	return query.Where(memberEntryCondition)
}

func (s *Service) selectUnreadEntries(ctx context.Context, actor user.User) *gorm.DB {
	return s.selectEntries(ctx, actor).Where("notification_logs.read_at IS NULL")
}

// buildVisibleCondition uses a scalar subquery because PostgreSQL may plan an EXISTS under OR
// as a hash of all visible items.
func (s *Service) buildVisibleCondition(actor user.User) clause.Expr {
	return gorm.Expr("(notifications.item_id IS NULL OR (SELECT ? FROM items WHERE items.id = notifications.item_id))",
		item.BuildVisibleCondition(audience.NewViewer(actor), s.Clock.Now()))
}
