// Package audience is the only implementation of the visibility rule:
//
//   - Everyone sees public content.
//   - A member also sees content for all members, and content for any of the member's groups.
//   - An account that is suspended or awaits approval is not a member.
//
// The rule is expressed in SQL in both directions: the rows that a Viewer sees, and the users
// that a Selection includes. A role grants no additional visibility.
package audience

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"riverpost/server/internal/database"
	"riverpost/server/internal/user"
)

// Audience is the kind of reader that content is addressed to.
type Audience string

// The audiences.
const (
	Public  Audience = "public"
	Members Audience = "members"
	Groups  Audience = "groups"
)

const (
	activeCondition = "users.suspended_at IS NULL"
	memberCondition = activeCondition + " AND NOT " + user.ApprovalPendingCondition
	groupCondition  = "users.id IN (SELECT user_id FROM user_groups WHERE group_id = ANY(?))"
)

// Viewer is what one person may see.
type Viewer struct {
	// Audiences lists the audiences whose content is visible regardless of groups.
	Audiences []Audience
	// GroupIDs lists the groups whose content is visible.
	GroupIDs database.UUIDArray
}

// NewViewer returns the Viewer of account, which is a visitor or was loaded with user.Columns.
func NewViewer(account user.User) Viewer {
	if account.IsVisitor() || account.SuspendedAt != nil || account.IsApprovalPending {
		return Viewer{Audiences: []Audience{Public}}
	}
	return Viewer{Audiences: []Audience{Public, Members}, GroupIDs: account.GroupIDs}
}

// Selection is the audience that an admin chose for one record.
type Selection struct {
	Audience Audience
	// GroupIDs is ignored unless Audience is Groups.
	GroupIDs []uuid.UUID
}

// BuildUserCondition returns the SQL condition for the rows of users that s includes.
// It excludes suspended accounts, because they cannot sign in.
func (s Selection) BuildUserCondition() clause.Expr {
	switch s.Audience {
	case Public:
		return gorm.Expr("(" + activeCondition + ")")
	case Members:
		return gorm.Expr("(" + memberCondition + ")")
	default:
		return gorm.Expr("("+memberCondition+" AND "+groupCondition+")", database.UUIDArray(s.GroupIDs))
	}
}
