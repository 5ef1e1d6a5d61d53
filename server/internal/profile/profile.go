// Package profile lets signed-in users read and change their own account.
package profile

import (
	"context"
	"fmt"

	"riverpost/server/internal/database"
	"riverpost/server/internal/text"
	"riverpost/server/internal/user"
)

// Profile is a user with their groups, sorted by name.
type Profile struct {
	User   user.User
	Groups []user.Group
}

// Changes lists new values for a profile. A nil field keeps its value.
type Changes struct {
	DisplayName *string
	// Phone removes the number if it is blank.
	Phone *string
}

// Service reads and changes profiles.
type Service struct {
	db *database.DB
}

// NewService returns a Service on db.
func NewService(db *database.DB) *Service {
	return &Service{db: db}
}

// GetProfile returns the profile of account, which was loaded with user.Columns.
func (s *Service) GetProfile(ctx context.Context, account user.User) (Profile, error) {
	var groups []user.Group
	err := s.db.Session(ctx).Where("id = ANY(?)", account.GroupIDs).Order("lower(name)").Find(&groups).Error
	if err != nil {
		return Profile{}, fmt.Errorf("list groups of user %s: %w", account.ID, err)
	}
	return Profile{User: account, Groups: groups}, nil
}

// UpdateProfile applies changes to the account of actor.
func (s *Service) UpdateProfile(ctx context.Context, actor user.User, changes Changes) (Profile, error) {
	var changedFields []string
	var err error
	if changes.DisplayName != nil {
		if actor.DisplayName, err = text.RequireSingleLine("displayName", *changes.DisplayName); err != nil {
			return Profile{}, err
		}
		actor.SearchText = user.BuildSearchText(actor.DisplayName, actor.Email)
		changedFields = append(changedFields, "DisplayName", "SearchText")
	}
	if changes.Phone != nil {
		if actor.Phone, err = user.NormalizePhone(*changes.Phone); err != nil {
			return Profile{}, err
		}
		changedFields = append(changedFields, "Phone")
	}

	if len(changedFields) > 0 {
		if err := s.db.Session(ctx).Select(changedFields).Updates(&actor).Error; err != nil {
			return Profile{}, fmt.Errorf("update profile of user %s: %w", actor.ID, err)
		}
	}
	return s.GetProfile(ctx, actor)
}
