// Package useradmin lets admins find, add, approve, group, promote and suspend accounts.
package useradmin

import (
	"riverpost/server/internal/apperror"
	"riverpost/server/internal/audit"
	"riverpost/server/internal/auth"
	"riverpost/server/internal/clock"
	"riverpost/server/internal/database"
	"riverpost/server/internal/form"
	"riverpost/server/internal/notification"
	"riverpost/server/internal/profile"
)

// The audit actions of accounts.
const (
	ActionCreated         audit.Action = "user_created"
	ActionApproved        audit.Action = "user_approved"
	ActionPromoted        audit.Action = "user_promoted"
	ActionDemoted         audit.Action = "user_demoted"
	ActionSuspended       audit.Action = "user_suspended"
	ActionRestored        audit.Action = "user_restored"
	ActionProfileUpdated  audit.Action = "user_profile_updated"
	ActionSessionsRevoked audit.Action = "user_sessions_revoked"
	ActionMemberAdded     audit.Action = "group_member_added"
	ActionMemberRemoved   audit.Action = "group_member_removed"
)

// ErrEmailTaken is returned by CreateUser for an address that already has an account.
var ErrEmailTaken = apperror.Conflict("email_taken", "an account with this email address exists")

// Service reads and changes accounts on behalf of admins.
type Service struct {
	DB       *database.DB
	Clock    clock.Clock
	Auth     *auth.Service
	Forms    *form.Service
	Profiles *profile.Service
	Notifier *notification.Notifier
	Audit    *audit.Service
}
