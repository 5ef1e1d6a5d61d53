package useradmin

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"riverpost/server/internal/audit"
	"riverpost/server/internal/profile"
	"riverpost/server/internal/user"
)

// Changes lists new values for an account. A nil field keeps its value.
type Changes struct {
	Profile     profile.Changes
	Role        *user.Role
	GroupIDs    *[]uuid.UUID
	IsSuspended *bool
	// IsApproved approves the account, as a Role or a non-empty GroupIDs also does.
	IsApproved bool
}

func (c Changes) grantsApproval() bool {
	return c.IsApproved || c.Role != nil || (c.GroupIDs != nil && len(*c.GroupIDs) > 0)
}

func (c Changes) suspendsAccount() bool {
	return c.IsSuspended != nil && *c.IsSuspended
}

func (c Changes) removesAdminRole() bool {
	return c.Role != nil && *c.Role != user.RoleAdmin
}

// UpdateUser applies changes to the account with userID. It returns user.ErrLastAdmin if that
// would leave no active admin. Repeating a call records and announces nothing.
func (s *Service) UpdateUser(ctx context.Context, actor user.User, userID uuid.UUID, changes Changes) (profile.Profile, error) {
	err := s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		if changes.suspendsAccount() || changes.removesAdminRole() {
			if err := user.RequireAnotherAdmin(ctx, s.DB, userID); err != nil {
				return err
			}
		}
		account, err := user.FindForUpdate(ctx, s.DB, userID)
		if err != nil {
			return err
		}
		return s.applyChanges(ctx, actor, account, changes)
	})
	if err != nil {
		return profile.Profile{}, err
	}
	return s.GetUser(ctx, userID)
}

// RevokeSessions signs the account with userID out on every device. It can sign in again.
func (s *Service) RevokeSessions(ctx context.Context, actor user.User, userID uuid.UUID) error {
	return s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		if _, err := user.FindForUpdate(ctx, s.DB, userID); err != nil {
			return err
		}
		if err := s.Auth.RevokeUserSessions(ctx, userID); err != nil {
			return err
		}
		return s.Audit.RecordEvent(ctx, actor, audit.Entry{Action: ActionSessionsRevoked, SubjectID: userID})
	})
}

// applyChanges stores and announces changes to previous, which is the result of user.FindForUpdate.
func (s *Service) applyChanges(ctx context.Context, actor, previous user.User, changes Changes) error {
	if _, err := s.Profiles.UpdateProfile(ctx, previous, changes.Profile); err != nil {
		return err
	}
	if err := s.storeAccess(ctx, previous, changes); err != nil {
		return err
	}
	// No screen lists a demoted reviewer, so a later promotion must not restore their access.
	if changes.removesAdminRole() {
		if err := s.Forms.RemoveReviewer(ctx, previous.ID); err != nil {
			return err
		}
	}
	if changes.GroupIDs != nil {
		if err := s.replaceGroups(ctx, previous.ID, *changes.GroupIDs); err != nil {
			return err
		}
	}
	next, err := user.Find(ctx, s.DB, previous.ID)
	if err != nil {
		return err
	}
	return s.announceTransition(ctx, actor, transition{previous: previous, next: next})
}

// storeAccess writes the role, approval and suspension of account.
func (s *Service) storeAccess(ctx context.Context, account user.User, changes Changes) error {
	now := s.Clock.Now()
	if changes.Role != nil {
		account.Role = *changes.Role
	}
	if changes.grantsApproval() && account.ApprovedAt == nil {
		account.ApprovedAt = &now
	}
	if changes.IsSuspended != nil && !*changes.IsSuspended {
		account.SuspendedAt = nil
	}
	if changes.suspendsAccount() && account.SuspendedAt == nil {
		account.SuspendedAt = &now
		if err := s.Auth.RevokeUserSessions(ctx, account.ID); err != nil {
			return err
		}
	}
	if err := s.DB.Session(ctx).Select("Role", "ApprovedAt", "SuspendedAt").Updates(&account).Error; err != nil {
		return fmt.Errorf("update access of user %s: %w", account.ID, err)
	}
	return nil
}
