// Package group lets admins create, rename and delete the groups that content is addressed to.
package group

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"riverpost/server/internal/apperror"
	"riverpost/server/internal/audit"
	"riverpost/server/internal/database"
	"riverpost/server/internal/notification"
	"riverpost/server/internal/text"
	"riverpost/server/internal/user"
)

// The audit actions of groups.
const (
	ActionCreated audit.Action = "group_created"
	ActionUpdated audit.Action = "group_updated"
	ActionDeleted audit.Action = "group_deleted"
)

// The errors of this package.
var (
	ErrNotFound  = apperror.NotFound("group_not_found", "group does not exist")
	ErrNameTaken = apperror.Conflict("group_name_taken", "another group has this name")
	ErrInUse     = apperror.Conflict("group_in_use", "group is in the audience of an item or a form")
)

// Detail is a group and its size.
type Detail struct {
	user.Group
	MemberCount int64
}

// Input is what an admin enters. Description is optional.
type Input struct {
	Name        string
	Description string
}

// Service reads and writes groups.
type Service struct {
	db       *database.DB
	notifier *notification.Notifier
	audit    *audit.Service
}

// NewService returns a Service.
func NewService(db *database.DB, notifier *notification.Notifier, auditService *audit.Service) *Service {
	return &Service{db: db, notifier: notifier, audit: auditService}
}

// ListGroups returns every group, ordered by name. It is not paged, because pickers show them all.
func (s *Service) ListGroups(ctx context.Context) ([]Detail, error) {
	var groups []Detail
	if err := s.queryDetails(ctx).Order("lower(name)").Find(&groups).Error; err != nil {
		return nil, fmt.Errorf("list groups: %w", err)
	}
	return groups, nil
}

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
	if err := s.queryDetails(ctx).Take(&detail, "id = ?", groupID).Error; err != nil {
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
	return s.db.RunInTransaction(ctx, func(ctx context.Context) error {
		if err := s.refreshMembers(ctx, entry.TargetID); err != nil {
			return err
		}
		switch result := runStatement(s.db.Session(ctx)); {
		case database.IsUniqueViolation(result.Error):
			return ErrNameTaken
		case database.IsForeignKeyViolation(result.Error):
			return ErrInUse
		case result.Error != nil:
			return fmt.Errorf("write group %s: %w", entry.TargetID, result.Error)
		case result.RowsAffected == 0:
			return ErrNotFound
		}
		if err := s.audit.Record(ctx, actor, entry); err != nil {
			return err
		}
		return s.notifier.Refresh(ctx, notification.ToAdmins(),
			notification.ResourceGroups, notification.ResourceAdminUsers, notification.ResourceAdminSummary)
	})
}

// refreshMembers makes the members of a group reload their profile, which lists it, once the
// transaction commits. Call it before a deletion, which removes the memberships.
func (s *Service) refreshMembers(ctx context.Context, groupID uuid.UUID) error {
	var memberIDs []uuid.UUID
	err := s.db.Session(ctx).Model(&user.Membership{}).Where("group_id = ?", groupID).Pluck("user_id", &memberIDs).Error
	if err != nil {
		return fmt.Errorf("list members of group %s: %w", groupID, err)
	}
	return s.notifier.Refresh(ctx, notification.ToUsers(memberIDs...), notification.ResourceMe)
}

func (s *Service) queryDetails(ctx context.Context) *gorm.DB {
	return s.db.Session(ctx).Table("groups").
		Select("groups.*, (SELECT count(*) FROM user_groups WHERE group_id = groups.id) AS member_count")
}

func newGroup(groupID uuid.UUID, input Input) (user.Group, error) {
	name, err := text.RequireNonBlank("name", input.Name)
	if err != nil {
		return user.Group{}, err
	}
	row := user.Group{ID: groupID, Name: name}
	if description := strings.TrimSpace(input.Description); description != "" {
		row.Description = &description
	}
	return row, nil
}
