package adminthread

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"riverpost/server/internal/apperror"
	"riverpost/server/internal/database"
	"riverpost/server/internal/notification"
	"riverpost/server/internal/user"
)

var (
	threadResources = []notification.Resource{notification.ResourceAdminThreads, notification.ResourceAdminSummary}
	approvalKinds   = map[Approval]notification.Kind{
		ApprovalNone:      notification.KindAdminMessage,
		ApprovalRequested: notification.KindApprovalRequested,
		ApprovalApproved:  notification.KindApprovalApproved,
		ApprovalDeclined:  notification.KindApprovalDeclined,
	}
)

// insertMembers adds creator and adminIDs, which must be active admins and include another than creator.
func (s *Service) insertMembers(ctx context.Context, creator user.User, threadID uuid.UUID, adminIDs []uuid.UUID) error {
	var memberIDs []uuid.UUID
	err := s.DB.Session(ctx).Raw(`INSERT INTO admin_thread_members (thread_id, user_id, read_version)
		SELECT ?::uuid, id, 0 FROM users WHERE id = ANY(?) AND `+user.ActiveAdminCondition+` RETURNING user_id`,
		threadID, append(database.UUIDArray{creator.ID}, adminIDs...)).Scan(&memberIDs).Error
	if err != nil {
		return fmt.Errorf("insert members of thread %s: %w", threadID, err)
	}
	for _, adminID := range adminIDs {
		if !slices.Contains(memberIDs, adminID) {
			return apperror.InvalidField("memberAdminIds", "invalid_thread_member", "user %s is not an active admin", adminID)
		}
	}
	if len(memberIDs) < 2 {
		return apperror.InvalidField("memberAdminIds", "required", "value must contain an admin other than the caller")
	}
	return nil
}

// notifyMembers reports a message of actor, or a decision, whose approval state is now approval.
func (s *Service) notifyMembers(ctx context.Context, actor user.User, thread Thread, approval Approval) error {
	members := notification.ToUsers(thread.MemberAdminIDs...)
	if err := s.Notifier.Refresh(ctx, members, threadResources...); err != nil {
		return err
	}
	return s.Notifier.Notify(ctx, notification.Message{
		Recipients: members.Except(actor.ID),
		Kind:       approvalKinds[approval],
		Body:       thread.Subject,
		Route:      "/admin/threads/" + thread.ID.String(),
	})
}
