package deletion

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"riverpost/server/internal/notification"
	"riverpost/server/internal/user"
)

// RequestDeletion opens a request of actor and notifies the admins, unless one is already open.
// It returns the updated account.
func (s *Service) RequestDeletion(ctx context.Context, actor user.User) (user.User, error) {
	return s.changeRequest(ctx, actor.ID, func(ctx context.Context) error {
		update := s.DB.Session(ctx).Model(&user.User{}).
			Where("id = ? AND deletion_requested_at IS NULL", actor.ID).Update("deletion_requested_at", s.Clock.Now())
		if update.Error != nil || update.RowsAffected == 0 {
			return update.Error
		}
		return s.Notifier.Notify(ctx, notification.Message{
			Recipients:    notification.ToAdmins().Except(actor.ID),
			Kind:          notification.KindDeletionRequested,
			Body:          actor.GetName(),
			Route:         "/admin/deletion-requests",
			SubjectUserID: &actor.ID,
		})
	})
}

// WithdrawRequest closes the request of actor, if any, and removes it from the admins' Inboxes.
// It returns the updated account.
func (s *Service) WithdrawRequest(ctx context.Context, actor user.User) (user.User, error) {
	return s.changeRequest(ctx, actor.ID, func(ctx context.Context) error {
		session := s.DB.Session(ctx)
		if err := session.Model(&user.User{}).Where("id = ?", actor.ID).Update("deletion_requested_at", nil).Error; err != nil {
			return err
		}
		return session.Where("kind = ? AND subject_user_id = ?", notification.KindDeletionRequested, actor.ID).
			Delete(&notification.Notification{}).Error
	})
}

func (s *Service) changeRequest(
	ctx context.Context, userID uuid.UUID, applyChange func(ctx context.Context) error,
) (user.User, error) {
	err := s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		if err := applyChange(ctx); err != nil {
			return err
		}
		if err := s.Notifier.Refresh(ctx, notification.ToUsers(userID), notification.ResourceMe); err != nil {
			return err
		}
		return s.Notifier.Refresh(ctx, notification.ToAdmins(),
			notification.ResourceAdminUsers, notification.ResourceAdminSummary, notification.ResourceNotifications)
	})
	if err != nil {
		return user.User{}, fmt.Errorf("change deletion request of user %s: %w", userID, err)
	}
	return user.Find(ctx, s.DB, userID)
}
