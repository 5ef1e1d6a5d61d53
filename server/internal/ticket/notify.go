package ticket

import (
	"context"

	"riverpost/server/internal/notification"
	"riverpost/server/internal/user"
)

// notifyOtherSide notifies the admins of the owner's change, or the owner of an admin's, and
// refreshes the screens of both.
func (s *Service) notifyOtherSide(ctx context.Context, actor user.User, changed Ticket, kind notification.Kind) error {
	owner, admins := notification.ToUsers(changed.UserID), notification.ToAdmins()
	if err := s.Notifier.Refresh(ctx, owner, notification.ResourceTickets); err != nil {
		return err
	}
	if err := s.Notifier.Refresh(ctx, admins, notification.ResourceTickets, notification.ResourceAdminSummary); err != nil {
		return err
	}

	recipients := owner
	if changed.isOwnedBy(actor) {
		if changed.State == StateClosed {
			// The admins have nothing left to act on.
			return nil
		}
		recipients = admins.Except(actor.ID)
	}
	return s.Notifier.Notify(ctx, notification.Message{
		Recipients:    recipients,
		Kind:          kind,
		Body:          changed.Subject,
		Route:         "/tickets/" + changed.ID.String(),
		SubjectUserID: &changed.UserID,
	})
}
