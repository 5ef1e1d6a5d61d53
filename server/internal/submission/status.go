package submission

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"riverpost/server/internal/user"
)

// Status is the state of a Submission.
type Status string

// The statuses.
const (
	StatusDraft     Status = "draft"
	StatusSubmitted Status = "submitted"
	StatusInReview  Status = "in_review"
	StatusAccepted  Status = "accepted"
	StatusReturned  Status = "returned"
)

var (
	// editableStatuses are those from which the owner can submit.
	editableStatuses = []Status{StatusDraft, StatusReturned}
	// waitingStatuses are those that await a reviewer's decision.
	waitingStatuses = []Status{StatusSubmitted, StatusInReview}
	// reviewSources lists, for each status that a reviewer can set, the statuses that lead to it.
	reviewSources = map[Status][]Status{
		StatusInReview: {StatusSubmitted},
		StatusAccepted: waitingStatuses,
		StatusReturned: waitingStatuses,
	}
	statusLabels = map[Status]string{
		StatusDraft:     "Draft",
		StatusSubmitted: "Submitted",
		StatusInReview:  "In review",
		StatusAccepted:  "Accepted",
		StatusReturned:  "Returned",
	}
)

// GetLabel returns the status as users read it.
func (s Status) GetLabel() string { return statusLabels[s] }

// Event is one entry of a submission's history: a status change, a comment or both.
type Event struct {
	ID           int64
	SubmissionID uuid.UUID
	// AuthorID and AuthorName are nil after the author's account is deleted.
	AuthorID       *uuid.UUID
	AuthorName     *string `gorm:"->"`
	RevisionNumber int
	Status         *Status
	Comment        *string
	CreatedAt      time.Time
}

// TableName implements GORM's schema.Tabler.
func (Event) TableName() string { return "submission_events" }

// applyEvent writes event's status and comment, and the columns in changes, to the submission that
// conditions match, and appends event to its history. The write is one conditional update, so the
// loser of a race matches no row and gets ErrInvalidTransition.
func (s *Service) applyEvent(
	ctx context.Context, actor user.User, conditions *gorm.DB, event Event, changes map[string]any,
) (Submission, error) {
	changes["admin_comment"] = event.Comment
	if event.Status != nil {
		changes["status"] = *event.Status
	}
	var updated Submission
	update := conditions.Model(&updated).Clauses(clause.Returning{}).Updates(changes)
	if update.Error != nil {
		return Submission{}, fmt.Errorf("update submission status: %w", update.Error)
	}
	if update.RowsAffected == 0 {
		return Submission{}, ErrInvalidTransition
	}

	event.SubmissionID, event.RevisionNumber, event.AuthorID = updated.ID, updated.RevisionNumber, &actor.ID
	if err := s.DB.Session(ctx).Create(&event).Error; err != nil {
		return Submission{}, fmt.Errorf("insert event of submission %s: %w", updated.ID, err)
	}
	return updated, nil
}
