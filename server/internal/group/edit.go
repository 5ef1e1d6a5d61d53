package group

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"riverpost/server/internal/audit"
	"riverpost/server/internal/database"
	"riverpost/server/internal/notification"
	"riverpost/server/internal/text"
	"riverpost/server/internal/user"
)

// CreateGroup stores a group without members.
func (s *Service) CreateGroup(ctx context.Context, actor user.User, input Input) (Detail, error) {
	row, err := newGroup(uuid.New(), input)
	if err != nil {
		return Detail{}, err
	}
	err = s.applyWrite(ctx, actor, audit.Entry{Action: ActionCreated, TargetID: row.ID}, func(tx *gorm.DB) *gorm.DB {
		return tx.Create(&row)
	})
	return Detail{Group: row}, err
}

// UpdateGroup replaces the name and description of the group with groupID.
func (s *Service) UpdateGroup(ctx context.Context, actor user.User, groupID uuid.UUID, input Input) (Detail, error) {
	row, err := newGroup(groupID, input)
	if err != nil {
		return Detail{}, err
	}
	err = s.applyWrite(ctx, actor, audit.Entry{Action: ActionUpdated, TargetID: groupID}, func(tx *gorm.DB) *gorm.DB {
		return tx.Select("name", "description").Where("id = ?", groupID).Updates(&row)
	})
	if err != nil {
		return Detail{}, err
	}
	var detail Detail
	if err := s.selectDetails(ctx).Take(&detail, "id = ?", groupID).Error; err != nil {
		return Detail{}, fmt.Errorf("find group %s: %w", groupID, err)
	}
	return detail, nil
}

// DeleteGroup deletes the group with groupID and its memberships, or returns ErrInUse.
func (s *Service) DeleteGroup(ctx context.Context, actor user.User, groupID uuid.UUID) error {
	return s.applyWrite(ctx, actor, audit.Entry{Action: ActionDeleted, TargetID: groupID}, func(tx *gorm.DB) *gorm.DB {
		return tx.Delete(&user.Group{}, "id = ?", groupID)
	})
}

// applyWrite runs a statement that changes one group, and records entry, in one transaction.
func (s *Service) applyWrite(
	ctx context.Context, actor user.User, entry audit.Entry, runStatement func(tx *gorm.DB) *gorm.DB,
) error {
	return s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		if err := s.refreshMembers(ctx, entry.TargetID); err != nil {
			return err
		}
		switch result := runStatement(s.DB.Session(ctx)); {
		case database.IsUniqueViolation(result.Error):
			return ErrNameTaken
		case database.IsForeignKeyViolation(result.Error):
			return ErrInUse
		case result.Error != nil:
			return fmt.Errorf("write group %s: %w", entry.TargetID, result.Error)
		case result.RowsAffected == 0:
			return ErrNotFound
		}
		if err := s.Audit.RecordEvent(ctx, actor, entry); err != nil {
			return err
		}
		return s.Notifier.Refresh(ctx, notification.ToAdmins(),
			notification.ResourceGroups, notification.ResourceAdminUsers, notification.ResourceAdminSummary)
	})
}

// refreshMembers makes the members of a group reload their profile, which lists it, once the
// transaction commits. Call it before a deletion, which removes the memberships.
func (s *Service) refreshMembers(ctx context.Context, groupID uuid.UUID) error {
	var memberIDs []uuid.UUID
	err := s.DB.Session(ctx).Model(&user.Membership{}).Where("group_id = ?", groupID).Pluck("user_id", &memberIDs).Error
	if err != nil {
		return fmt.Errorf("list members of group %s: %w", groupID, err)
	}
	return s.Notifier.Refresh(ctx, notification.ToUsers(memberIDs...), notification.ResourceMe)
}

func newGroup(groupID uuid.UUID, input Input) (user.Group, error) {
	name, err := text.RequireSingleLine("name", input.Name)
	if err != nil {
		return user.Group{}, err
	}
	row := user.Group{ID: groupID, Name: name}
	if description := strings.TrimSpace(input.Description); description != "" {
		row.Description = &description
	}
	return row, nil
}
