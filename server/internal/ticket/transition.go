package ticket

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"riverpost/server/internal/audit"
	"riverpost/server/internal/notification"
	"riverpost/server/internal/user"
)

// transition is a change to a ticket that is not closed.
type transition struct {
	state            State
	notificationKind notification.Kind
	// auditAction is recorded unless the actor owns the ticket.
	auditAction audit.Action
}

var (
	ownerReply = transition{state: StateOpen, notificationKind: notification.KindTicketMessage}
	adminReply = transition{state: StateAnswered, notificationKind: notification.KindTicketAnswered, auditAction: ActionAnswered}
	closure    = transition{state: StateClosed, notificationKind: notification.KindTicketClosed, auditAction: ActionClosed}
)

// CloseTicket sets the ticket's state to closed. It returns ErrNotFound if ticketID is not visible to actor.
func (s *Service) CloseTicket(ctx context.Context, actor user.User, ticketID uuid.UUID) (Ticket, error) {
	err := s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		current, err := s.findTicket(ctx, actor, ticketID)
		if err != nil {
			return err
		}
		_, err = s.applyTransition(ctx, actor, current, closure)
		return err
	})
	if err != nil {
		return Ticket{}, err
	}
	return s.findTicket(ctx, actor, ticketID)
}

// MarkRead records that the owner has read the ticket up to version. It does nothing for another admin.
func (s *Service) MarkRead(ctx context.Context, actor user.User, ticketID uuid.UUID, version int64) error {
	current, err := s.findTicket(ctx, actor, ticketID)
	if err != nil {
		return err
	}
	version = min(version, current.Version)
	update := s.DB.Session(ctx).Model(&current).Where("user_id = ? AND owner_read_version < ?", actor.ID, version).
		UpdateColumn("owner_read_version", version)
	if update.Error != nil {
		return fmt.Errorf("mark ticket %s as read: %w", ticketID, update.Error)
	}
	if update.RowsAffected == 0 {
		return nil
	}
	return s.Notifier.Refresh(ctx, notification.ToUsers(actor.ID), notification.ResourceTickets)
}

// applyTransition returns the updated row, or ErrClosed. Call it in a transaction.
func (s *Service) applyTransition(ctx context.Context, actor user.User, current Ticket, change transition) (Ticket, error) {
	values := map[string]any{"state": change.state, "version": gorm.Expr("version + 1")}
	if current.isOwnedBy(actor) {
		// A reply that was queued offline must leave an answer that arrived meanwhile unread.
		values["owner_read_version"] = gorm.Expr("CASE owner_read_version WHEN version THEN version + 1 ELSE owner_read_version END")
	}
	var updated Ticket
	update := s.DB.Session(ctx).Model(&updated).Clauses(clause.Returning{}).
		Where("id = ? AND state <> ?", current.ID, StateClosed).Updates(values)
	if update.Error != nil {
		return Ticket{}, fmt.Errorf("set state of ticket %s to %s: %w", current.ID, change.state, update.Error)
	}
	if update.RowsAffected == 0 {
		return Ticket{}, ErrClosed
	}
	if !current.isOwnedBy(actor) {
		entry := audit.Entry{Action: change.auditAction, TargetID: current.ID, SubjectID: current.UserID}
		if err := s.Audit.RecordEvent(ctx, actor, entry); err != nil {
			return Ticket{}, err
		}
	}
	return updated, s.notifyOtherSide(ctx, actor, updated, change.notificationKind)
}
