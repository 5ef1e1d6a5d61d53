// Package form stores forms and their immutable versions, and validates answers against them.
package form

import (
	"time"

	"github.com/google/uuid"

	"riverpost/server/internal/apperror"
	"riverpost/server/internal/audience"
	"riverpost/server/internal/audit"
	"riverpost/server/internal/clock"
	"riverpost/server/internal/database"
	"riverpost/server/internal/notification"
)

// The audit actions. Their target is the form.
const (
	ActionCreated          audit.Action = "form_created"
	ActionUpdated          audit.Action = "form_updated"
	ActionReviewersChanged audit.Action = "form_reviewers_changed"
)

// Errors that clients can act on.
var (
	ErrNotFound         = apperror.NotFound("form_not_found", "form does not exist or is not visible")
	ErrAlreadyExists    = apperror.Conflict("form_exists", "a form with this id exists")
	ErrClosed           = apperror.Conflict("form_closed", "form is closed")
	ErrChanged          = apperror.Conflict("form_changed", "form was updated after baseUpdatedAt")
	ErrReviewerRequired = apperror.Forbidden("reviewer_required", "only a reviewer of the form can change its reviewers")
)

var audienceTable = audience.Table{Name: "forms", GroupTable: "form_groups", ForeignKey: "form_id"}

// Form is a form's settings and the Content of its current version.
type Form struct {
	ID uuid.UUID
	// Version is the Number of the current Version.
	Version      int
	Audience     audience.Audience
	IsOpen       bool
	ReviewPolicy ReviewPolicy
	// SearchText is the folded title. Lists are ordered by it.
	SearchText string
	UpdatedAt  time.Time
	Content
}

// Service reads and edits forms.
type Service struct {
	DB       *database.DB
	Clock    clock.Clock
	Notifier *notification.Notifier
	Audit    *audit.Service
}
