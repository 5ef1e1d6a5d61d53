// Package adminthread stores private threads between admins, and the approval requests in them.
package adminthread

import (
	"time"

	"github.com/google/uuid"

	"riverpost/server/internal/apperror"
	"riverpost/server/internal/audit"
	"riverpost/server/internal/clock"
	"riverpost/server/internal/database"
	"riverpost/server/internal/notification"
)

// Approval is the state of a message's approval request.
type Approval string

// The approval states. Only ApprovalRequested can change.
const (
	ApprovalNone      Approval = "none"
	ApprovalRequested Approval = "requested"
	ApprovalApproved  Approval = "approved"
	ApprovalDeclined  Approval = "declined"
)

// The audit actions. The target of each is the thread.
const (
	ActionCreated           audit.Action = "admin_thread_created"
	ActionApprovalRequested audit.Action = "approval_requested"
	ActionApprovalDecided   audit.Action = "approval_decided"
)

// Errors that clients can act on.
var (
	ErrNotFound        = apperror.NotFound("thread_not_found", "thread does not exist or the caller is not a member")
	ErrMessageNotFound = apperror.NotFound("message_not_found", "message does not exist in this thread")
	ErrMessageIDInUse  = apperror.Conflict("message_id_in_use", "id belongs to another admin message")
	ErrOwnRequest      = apperror.Forbidden("own_approval_request", "the author of an approval request cannot decide it")
	ErrNotRequested    = apperror.Conflict("approval_not_requested", "message approval is not requested")
)

// Thread is a conversation as one of its members sees it.
type Thread struct {
	ID      uuid.UUID
	Subject string
	// Version increases with each message and each decision.
	Version   int64
	UpdatedAt time.Time

	// The remaining fields are read-only. They omit members who are no longer active admins.
	MemberAdminIDs       database.UUIDArray `gorm:"->"`
	OtherMemberNames     database.TextArray `gorm:"->"`
	Preview              string             `gorm:"->"`
	IsUnread             bool               `gorm:"->"`
	WaitingApprovalCount int                `gorm:"->"`
}

// TableName implements GORM's schema.Tabler.
func (Thread) TableName() string { return "admin_threads" }

// Message is one message of a thread, which can be an approval request.
type Message struct {
	ID       uuid.UUID
	ThreadID uuid.UUID
	// Version is the thread version that the message created, so it orders messages by commit.
	Version  int64
	Text     string
	Approval Approval
	// AuthorID and DecidedBy are nil after that account is deleted.
	AuthorID  *uuid.UUID
	DecidedBy *uuid.UUID
	DecidedAt *time.Time
	Note      *string
	CreatedAt time.Time

	// AuthorName and DeciderName are read-only.
	AuthorName  *string `gorm:"->"`
	DeciderName *string `gorm:"->"`
}

// TableName implements GORM's schema.Tabler.
func (Message) TableName() string { return "admin_messages" }

// Service reads and writes threads. The actor of every method must be an admin.
type Service struct {
	DB       *database.DB
	Clock    clock.Clock
	Notifier *notification.Notifier
	Audit    *audit.Service
}
