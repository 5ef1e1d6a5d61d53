package submission

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"riverpost/server/internal/apperror"
	"riverpost/server/internal/audit"
	"riverpost/server/internal/user"
)

// ReviewInput is a reviewer's status change, comment or both.
type ReviewInput struct {
	Status  *Status
	Comment string
	// RevisionNumber, if set, must be the latest, so that nobody decides on answers that they have not seen.
	RevisionNumber *int
}

// ReviewSubmission applies input to a submission of a form that actor reviews, and notifies its owner.
func (s *Service) ReviewSubmission(ctx context.Context, actor user.User, id uuid.UUID, input ReviewInput) (Detail, error) {
	err := s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		current, err := s.findReviewable(ctx, actor, id)
		if err != nil {
			return err
		}
		event, err := input.buildEvent()
		if err != nil {
			return err
		}
		conditions := s.DB.Session(ctx).Where("id = ?", id).Scopes(input.addPreconditions)
		if _, err := s.applyEvent(ctx, actor, conditions, event, map[string]any{}); err != nil {
			return err
		}
		entry := audit.Entry{Action: ActionReviewed, TargetID: id, SubjectID: current.UserID}
		if err := s.Audit.RecordEvent(ctx, actor, entry); err != nil {
			return err
		}
		return s.notifyOwner(ctx, actor, current, input.Status)
	})
	if err != nil {
		return Detail{}, err
	}
	return s.findReviewable(ctx, actor, id)
}

func (s *Service) findReviewable(ctx context.Context, actor user.User, id uuid.UUID) (Detail, error) {
	return s.findDetail(ctx, s.selectReviewable(ctx, actor).Select(submittedColumns), id)
}

func (r ReviewInput) buildEvent() (Event, error) {
	comment := strings.TrimSpace(r.Comment)
	switch {
	case r.Status != nil && reviewSources[*r.Status] == nil:
		return Event{}, ErrInvalidTransition
	case comment != "":
		return Event{Status: r.Status, Comment: &comment}, nil
	case r.Status == nil || *r.Status == StatusReturned:
		return Event{}, apperror.InvalidField("adminComment", "required", "value is required if status is returned or omitted")
	default:
		return Event{Status: r.Status}, nil
	}
}

func (r ReviewInput) addPreconditions(query *gorm.DB) *gorm.DB {
	if r.Status != nil {
		query = query.Where("status IN ?", reviewSources[*r.Status])
	}
	if r.RevisionNumber != nil {
		query = query.Where("revision_number = ?", *r.RevisionNumber)
	}
	return query
}
