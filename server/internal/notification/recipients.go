package notification

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"riverpost/server/internal/audience"
	"riverpost/server/internal/database"
	"riverpost/server/internal/user"
)

// Recipients describes a set of people. It is resolved at delivery, so the cost of a request does
// not depend on the size of the set. Suspended accounts are never included.
type Recipients struct {
	UserIDs        database.UUIDArray  `json:"userIds,omitempty"`
	IsAllAdmins    bool                `json:"isAllAdmins,omitempty"`
	Audience       *audience.Selection `json:"audience,omitempty"`
	ExcludedUserID uuid.UUID           `json:"excludedUserId,omitzero"`
}

var everyone = audience.Selection{Audience: audience.Public}

// ToUsers returns the users with userIDs.
func ToUsers(userIDs ...uuid.UUID) Recipients {
	return Recipients{UserIDs: userIDs}
}

// ToAdmins returns every admin.
func ToAdmins() Recipients {
	return Recipients{IsAllAdmins: true}
}

// ToAudience returns the people who can see content addressed to selection.
func ToAudience(selection audience.Selection) Recipients {
	return Recipients{Audience: &selection}
}

// ToEveryone returns every user and every visitor.
func ToEveryone() Recipients {
	return ToAudience(everyone)
}

// Except returns r without the user with userID, who is usually the actor.
func (r Recipients) Except(userID uuid.UUID) Recipients {
	r.ExcludedUserID = userID
	return r
}

// IncludesVisitors reports whether r includes the devices on which nobody is signed in.
func (r Recipients) IncludesVisitors() bool {
	return r.Audience != nil && r.Audience.Audience == audience.Public
}

// BuildUserCondition returns the SQL condition for the rows of users that r includes.
func (r Recipients) BuildUserCondition() clause.Expr {
	return gorm.Expr("(? AND users.id <> ?)", r.buildInclusionCondition(), r.ExcludedUserID)
}

func (r Recipients) buildInclusionCondition() clause.Expr {
	switch {
	case r.Audience != nil:
		return r.Audience.BuildUserCondition()
	case r.IsAllAdmins:
		return gorm.Expr("? AND users.role = ?", everyone.BuildUserCondition(), user.RoleAdmin)
	default:
		return gorm.Expr("? AND users.id = ANY(?)", everyone.BuildUserCondition(), r.UserIDs)
	}
}
