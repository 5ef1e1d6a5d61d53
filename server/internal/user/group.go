package user

import (
	"time"

	"github.com/google/uuid"
)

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

// TableName returns the table of Membership.
func (Membership) TableName() string { return "user_groups" }
