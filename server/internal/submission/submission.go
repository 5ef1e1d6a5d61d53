// Package submission stores members' drafts and submitted forms, and their review.
//
// A row of submissions holds the status and the owner's private draft. What the owner sends is an
// immutable Revision, and reviewers read nothing else.
package submission

import (
	"time"

	"github.com/google/uuid"

	"riverpost/server/internal/apperror"
	"riverpost/server/internal/audit"
	"riverpost/server/internal/clock"
	"riverpost/server/internal/community"
	"riverpost/server/internal/database"
	"riverpost/server/internal/file"
	"riverpost/server/internal/form"
	"riverpost/server/internal/notification"
	"riverpost/server/internal/signature"
)

// The audit actions.
const (
	ActionViewed   audit.Action = "submission_viewed"
	ActionReviewed audit.Action = "submission_reviewed"
	ActionExported audit.Action = "submissions_exported"
)

// Errors that clients can act on.
var (
	ErrNotFound          = apperror.NotFound("submission_not_found", "submission does not exist or is not visible")
	ErrAlreadySubmitted  = apperror.Conflict("already_submitted", "submission status is neither draft nor returned")
	ErrInvalidTransition = apperror.Conflict("invalid_submission_status",
		"the submission's current status or revision does not permit this change")
)

// Submission is one member's response to a form.
type Submission struct {
	ID     uuid.UUID
	FormID uuid.UUID
	UserID uuid.UUID
	Status Status
	// ReferenceNumber is assigned by the first submit.
	ReferenceNumber *int64
	// RevisionNumber is the Number of the latest Revision, or 0 for StatusDraft.
	RevisionNumber int
	// AdminComment is the comment of the latest Event.
	AdminComment *string
	Draft        Draft `gorm:"embedded;embeddedPrefix:draft_"`
	// IsConflictCopy marks a draft that was split off because two devices changed one draft.
	IsConflictCopy bool
	SubmittedAt    *time.Time
	UpdatedAt      time.Time

	// UserName and IsFormOpen are read-only, and filled in a Detail.
	UserName   string `gorm:"->"`
	IsFormOpen bool   `gorm:"->"`
}

// Service saves, submits, reviews and exports submissions.
type Service struct {
	DB         *database.DB
	Clock      clock.Clock
	Forms      *form.Service
	Files      *file.Service
	Signatures signature.Verifier
	Notifier   *notification.Notifier
	Audit      *audit.Service
	Community  *community.Service
}
