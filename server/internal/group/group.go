// Package group lets admins create, rename and delete the groups that content is addressed to.
package group

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"riverpost/server/internal/apperror"
	"riverpost/server/internal/audit"
	"riverpost/server/internal/database"
	"riverpost/server/internal/notification"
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
	DB       *database.DB
	Notifier *notification.Notifier
	Audit    *audit.Service
}

// ListGroups returns every group, ordered by name. It is not paged, because pickers show them all.
func (s *Service) ListGroups(ctx context.Context) ([]Detail, error) {
	var groups []Detail
	if err := s.selectDetails(ctx).Order("lower(name)").Find(&groups).Error; err != nil {
		return nil, fmt.Errorf("list groups: %w", err)
	}
	return groups, nil
}

func (s *Service) selectDetails(ctx context.Context) *gorm.DB {
	return s.DB.Session(ctx).Table("groups").
		Select("groups.*, (SELECT count(*) FROM user_groups WHERE group_id = groups.id) AS member_count")
}
