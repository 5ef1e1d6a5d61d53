package adminthread

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"riverpost/server/internal/notification"
	"riverpost/server/internal/user"
)

// MarkRead records that actor has read the thread up to version. Later changes stay unread.
func (s *Service) MarkRead(ctx context.Context, actor user.User, threadID uuid.UUID, version int64) error {
	thread, err := s.findThread(ctx, actor, threadID)
	if err != nil || !thread.IsUnread {
		return err
	}
	readVersion := gorm.Expr("GREATEST(read_version, ?)", min(version, thread.Version))
	if err := s.selectMembership(ctx, actor, threadID).Update("read_version", readVersion).Error; err != nil {
		return fmt.Errorf("mark thread %s as read: %w", threadID, err)
	}
	return s.Notifier.Refresh(ctx, notification.ToUsers(actor.ID), threadResources...)
}

// incrementVersion makes a thread of actor unread for its other members, and returns it with the
// new Version. It locks the thread until the transaction that ctx carries ends.
func (s *Service) incrementVersion(ctx context.Context, actor user.User, threadID uuid.UUID) (Thread, error) {
	thread, err := s.findThread(ctx, actor, threadID)
	if err != nil {
		return Thread{}, err
	}
	err = s.DB.Session(ctx).Raw("UPDATE admin_threads SET version = version + 1, updated_at = ? WHERE id = ? RETURNING version",
		s.Clock.Now(), threadID).Scan(&thread.Version).Error
	if err != nil {
		return Thread{}, fmt.Errorf("increment version of thread %s: %w", threadID, err)
	}
	// A message that was queued offline must leave those that arrived meanwhile unread.
	err = s.selectMembership(ctx, actor, threadID).Where("read_version = ?", thread.Version-1).
		Update("read_version", thread.Version).Error
	if err != nil {
		return Thread{}, fmt.Errorf("mark version %d of thread %s as read: %w", thread.Version, threadID, err)
	}
	return thread, nil
}

func (s *Service) selectMembership(ctx context.Context, member user.User, threadID uuid.UUID) *gorm.DB {
	return s.DB.Session(ctx).Table("admin_thread_members").Where("thread_id = ? AND user_id = ?", threadID, member.ID)
}
