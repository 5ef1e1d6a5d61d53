package useradmin

import (
	"bytes"
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"riverpost/server/internal/database"
	"riverpost/server/internal/group"
	"riverpost/server/internal/user"
)

// AddGroupMembers adds the accounts with userIDs to the group with groupID, or none of them.
func (s *Service) AddGroupMembers(ctx context.Context, actor user.User, groupID uuid.UUID, userIDs []uuid.UUID) error {
	// Locking the accounts in one order keeps concurrent calls from deadlocking.
	sortedIDs := slices.SortedFunc(slices.Values(userIDs), func(a, b uuid.UUID) int { return bytes.Compare(a[:], b[:]) })
	return s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		if err := s.requireGroup(ctx, groupID); err != nil {
			return err
		}
		for _, userID := range sortedIDs {
			if err := s.setMembership(ctx, actor, user.Membership{UserID: userID, GroupID: groupID}, true); err != nil {
				return err
			}
		}
		return nil
	})
}

// RemoveGroupMember ends membership, if it exists.
func (s *Service) RemoveGroupMember(ctx context.Context, actor user.User, membership user.Membership) error {
	return s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		return s.setMembership(ctx, actor, membership, false)
	})
}

func (s *Service) setMembership(ctx context.Context, actor user.User, membership user.Membership, isMember bool) error {
	account, err := user.FindForUpdate(ctx, s.DB, membership.UserID)
	if err != nil {
		return err
	}
	groupIDs := subtractIDs(account.GroupIDs, []uuid.UUID{membership.GroupID})
	if isMember {
		groupIDs = append(groupIDs, membership.GroupID)
	}
	return s.applyChanges(ctx, actor, account, Changes{GroupIDs: &groupIDs})
}

func (s *Service) requireGroup(ctx context.Context, groupID uuid.UUID) error {
	err := s.DB.Session(ctx).Take(&user.Group{}, "id = ?", groupID).Error
	if database.IsNotFound(err) {
		return group.ErrNotFound
	}
	return err
}

func (s *Service) replaceGroups(ctx context.Context, userID uuid.UUID, groupIDs database.UUIDArray) error {
	err := s.DB.Session(ctx).Exec("DELETE FROM user_groups WHERE user_id = ? AND group_id <> ALL(?)", userID, groupIDs).Error
	if err != nil {
		return fmt.Errorf("delete memberships of user %s: %w", userID, err)
	}
	err = s.DB.Session(ctx).Exec(`INSERT INTO user_groups (user_id, group_id)
		SELECT ?::uuid, unnest(?::uuid[]) ON CONFLICT DO NOTHING`, userID, groupIDs).Error
	if database.IsForeignKeyViolation(err) {
		return user.ErrUnknownGroupID
	}
	if err != nil {
		return fmt.Errorf("insert memberships of user %s: %w", userID, err)
	}
	return nil
}

// subtractIDs returns the elements of ids that are not in excludedIDs.
func subtractIDs(ids, excludedIDs []uuid.UUID) []uuid.UUID {
	return slices.DeleteFunc(slices.Clone(ids), func(id uuid.UUID) bool { return slices.Contains(excludedIDs, id) })
}
