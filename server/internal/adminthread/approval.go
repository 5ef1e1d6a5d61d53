package adminthread

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"riverpost/server/internal/audit"
	"riverpost/server/internal/user"
)

// Decision is the answer to an approval request.
type Decision struct {
	// Approval is ApprovalApproved or ApprovalDeclined.
	Approval Approval
	Note     string
}

// DecideApproval records decision on a request of another admin, and notifies the other members.
// Every decision after the first returns ErrNotRequested.
func (s *Service) DecideApproval(
	ctx context.Context, actor user.User, threadID, messageID uuid.UUID, decision Decision,
) (Message, error) {
	err := s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		thread, err := s.incrementVersion(ctx, actor, threadID)
		if err != nil {
			return err
		}
		request, err := s.findMessage(ctx, threadID, messageID)
		if err != nil {
			return err
		}
		if request.AuthorID != nil && *request.AuthorID == actor.ID {
			return ErrOwnRequest
		}
		if err := s.storeDecision(ctx, actor, request, decision); err != nil {
			return err
		}
		return s.notifyMembers(ctx, actor, thread, decision.Approval)
	})
	if err != nil {
		return Message{}, err
	}
	return s.findMessage(ctx, threadID, messageID)
}

func (s *Service) storeDecision(ctx context.Context, decider user.User, request Message, decision Decision) error {
	values := Message{Approval: decision.Approval, DecidedBy: &decider.ID, DecidedAt: new(s.Clock.Now())}
	if note := strings.TrimSpace(decision.Note); note != "" {
		values.Note = &note
	}
	update := s.DB.Session(ctx).Where("id = ? AND approval = ?", request.ID, ApprovalRequested).Updates(&values)
	if update.Error != nil {
		return fmt.Errorf("decide approval request %s: %w", request.ID, update.Error)
	}
	if update.RowsAffected == 0 {
		return ErrNotRequested
	}
	return s.Audit.RecordEvent(ctx, decider, audit.Entry{
		Action:   ActionApprovalDecided,
		TargetID: request.ThreadID,
		Details:  audit.Details{"messageId": request.ID, "approval": decision.Approval},
	})
}
