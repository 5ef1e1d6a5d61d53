// Package profile lets signed-in users read and change their own account.
package profile

import (
	"context"
	"fmt"
	"slices"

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
	DB *database.DB
}

// GetProfile returns the profile of account, which was loaded with user.Columns.
func (s *Service) GetProfile(ctx context.Context, account user.User) (Profile, error) {
	profiles, err := s.ListProfiles(ctx, []user.User{account})
	if err != nil {
		return Profile{}, err
	}
	return profiles[0], nil
}

// ListProfiles is GetProfile for each of accounts, with one query.
func (s *Service) ListProfiles(ctx context.Context, accounts []user.User) ([]Profile, error) {
	var groupIDs database.UUIDArray
	for _, account := range accounts {
		groupIDs = append(groupIDs, account.GroupIDs...)
	}
	var groups []user.Group
	if err := s.DB.Session(ctx).Where("id = ANY(?)", groupIDs).Order("lower(name)").Find(&groups).Error; err != nil {
		return nil, fmt.Errorf("list groups of %d users: %w", len(accounts), err)
	}

	profiles := make([]Profile, len(accounts))
	for index, account := range accounts {
		profiles[index].User = account
		for _, group := range groups {
			if slices.Contains(account.GroupIDs, group.ID) {
				profiles[index].Groups = append(profiles[index].Groups, group)
			}
		}
	}
	return profiles, nil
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
		if err := s.DB.Session(ctx).Select(changedFields).Updates(&actor).Error; err != nil {
			return Profile{}, fmt.Errorf("update profile of user %s: %w", actor.ID, err)
		}
	}
	return s.GetProfile(ctx, actor)
}
