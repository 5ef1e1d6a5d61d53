// Package ticket stores support tickets: conversations between one user and the admins.
package ticket

import (
	"time"

	"github.com/google/uuid"

	"riverpost/server/internal/apperror"
	"riverpost/server/internal/audit"
	"riverpost/server/internal/database"
	"riverpost/server/internal/file"
	"riverpost/server/internal/notification"
	"riverpost/server/internal/user"
)

// State says who acts next on a ticket.
type State string

// The states. StateClosed is final.
const (
	StateOpen     State = "open"
	StateAnswered State = "answered"
	StateClosed   State = "closed"
)

// The audit actions, which are recorded when an admin acts on another user's ticket.
const (
	ActionAnswered audit.Action = "ticket_answered"
	ActionClosed   audit.Action = "ticket_closed"
)

// Errors that clients can act on.
var (
	ErrNotFound       = apperror.NotFound("ticket_not_found", "ticket does not exist or is not visible")
	ErrClosed         = apperror.Conflict("ticket_closed", "ticket state is closed")
	ErrMessageIDInUse = apperror.Conflict("message_id_in_use", "id belongs to another ticket message")
)

// Ticket is one user's request for help.
type Ticket struct {
	ID      uuid.UUID
	UserID  uuid.UUID
	Subject string
	State   State
	// Version increases with each message and with closing.
	Version          int64
	OwnerReadVersion int64
	CreatedAt        time.Time
	UpdatedAt        time.Time

	// UserName and Preview are read-only. Preview is the start of the newest message.
	UserName string `gorm:"->"`
	Preview  string `gorm:"->"`
}

// IsUnreadBy reports whether reader owns t and has not read its current version.
func (t Ticket) IsUnreadBy(reader user.User) bool {
	return t.isOwnedBy(reader) && t.OwnerReadVersion < t.Version
}

func (t Ticket) isOwnedBy(account user.User) bool {
	return t.UserID == account.ID
}

// Message is the first message of a ticket or a reply.
type Message struct {
	ID       uuid.UUID
	TicketID uuid.UUID
	// Version is the ticket version that the message created, so it orders messages by commit.
	Version int64
	// AuthorID is nil after the author's account is deleted.
	AuthorID  *uuid.UUID
	Text      string
	ImageID   *uuid.UUID
	CreatedAt time.Time

	// AuthorName is read-only, and filled only for an admin.
	AuthorName *string `gorm:"->"`
}

// TableName implements GORM's schema.Tabler.
func (Message) TableName() string { return "ticket_messages" }

// Service opens, answers, closes and lists tickets.
type Service struct {
	DB       *database.DB
	Files    *file.Service
	Notifier *notification.Notifier
	Audit    *audit.Service
}
