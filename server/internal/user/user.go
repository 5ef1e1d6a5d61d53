// Package user defines accounts and groups, and the rules that every feature shares about them.
package user

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"riverpost/server/internal/apperror"
	"riverpost/server/internal/database"
	"riverpost/server/internal/text"
)

// Role is the set of actions that an account may perform.
type Role string

// The roles.
const (
	RoleMember Role = "member"
	RoleAdmin  Role = "admin"
)

// ApprovalPendingCondition is the SQL condition for a row of users that awaits an admin's approval.
const ApprovalPendingCondition = "(users.approved_at IS NULL AND (SELECT membership_policy FROM community) = 'approval')"

// Columns is the select list that fills every field of User, the read-only ones included.
const Columns = "users.*, " +
	"ARRAY(SELECT group_id FROM user_groups WHERE user_id = users.id ORDER BY group_id) AS group_ids, " +
	ApprovalPendingCondition + " AS is_approval_pending"

// NameColumn is the SQL expression for User.GetName.
const NameColumn = "COALESCE(NULLIF(users.display_name, ''), users.email)"

// ErrNotFound is returned for a user id that does not exist.
var ErrNotFound = apperror.NotFound("user_not_found", "user does not exist")

// User is an account. The zero User is a visitor who has not signed in.
type User struct {
	ID uuid.UUID
	// Email is the result of NormalizeEmail.
	Email       string
	DisplayName string
	Phone       *string
	Role        Role
	// ApprovedAt is set when an admin approves the account, gives it a group or a role, or imports it.
	ApprovedAt          *time.Time
	SuspendedAt         *time.Time
	DeletionRequestedAt *time.Time
	// SearchText is the result of BuildSearchText.
	SearchText string
	CreatedAt  time.Time

	// GroupIDs and IsApprovalPending are read-only, and filled by a query that selects Columns.
	GroupIDs          database.UUIDArray `gorm:"->"`
	IsApprovalPending bool               `gorm:"->"`
}

// IsVisitor reports whether u has not signed in.
func (u User) IsVisitor() bool { return u.ID == uuid.Nil }

// IsAdmin reports whether u has RoleAdmin.
func (u User) IsAdmin() bool { return u.Role == RoleAdmin }

// GetName returns the display name, or the email address of a user who has not entered one.
func (u User) GetName() string { return cmp.Or(u.DisplayName, u.Email) }

// BuildSearchText returns the value of SearchText. It starts with the name, so it also sorts by name.
func BuildSearchText(displayName, email string) string {
	return text.Fold(displayName + " " + email)
}

// Find returns the user with userID, or ErrNotFound.
func Find(ctx context.Context, db *database.DB, userID uuid.UUID) (User, error) {
	var account User
	err := db.Session(ctx).Select(Columns).Take(&account, "users.id = ?", userID).Error
	if database.IsNotFound(err) {
		return User{}, ErrNotFound
	}
	if err != nil {
		return User{}, fmt.Errorf("find user %s: %w", userID, err)
	}
	return account, nil
}

// FindForUpdate is Find with a row lock that lasts until the transaction that ctx carries ends.
func FindForUpdate(ctx context.Context, db *database.DB, userID uuid.UUID) (User, error) {
	if err := db.LockRow(ctx, "users", userID); err != nil {
		return User{}, err
	}
	return Find(ctx, db, userID)
}
