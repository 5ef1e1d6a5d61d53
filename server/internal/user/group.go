package user

import (
	"time"

	"riverpost/server/internal/apperror"

	"github.com/google/uuid"
)

// ErrUnknownGroupID is returned for a request whose groupIds names a group that does not exist.
var ErrUnknownGroupID = apperror.InvalidField("groupIds", "invalid", "value contains the id of a group that does not exist")

// Group is a named set of users that content can be addressed to.
type Group struct {
	ID          uuid.UUID
	Name        string
	Description *string
	CreatedAt   time.Time
}

// Membership records that a user belongs to a group.
type Membership struct {
	UserID  uuid.UUID `gorm:"primaryKey"`
	GroupID uuid.UUID `gorm:"primaryKey"`
}

// TableName implements GORM's schema.Tabler.
func (Membership) TableName() string { return "user_groups" }
