package useradmin

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"riverpost/server/internal/audit"
	"riverpost/server/internal/database"
	"riverpost/server/internal/profile"
	"riverpost/server/internal/text"
	"riverpost/server/internal/user"
)

// Input is what an admin enters for a new account. Only Email is required.
type Input struct {
	Email       string
	DisplayName string
	Phone       string
	GroupIDs    []uuid.UUID
}

// CreateUser stores an approved member, or returns ErrEmailTaken.
func (s *Service) CreateUser(ctx context.Context, actor user.User, input Input) (profile.Profile, error) {
	account, err := s.buildAccount(input)
	if err != nil {
		return profile.Profile{}, err
	}
	err = s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		if err := s.insertAccount(ctx, account, input.GroupIDs); err != nil {
			return err
		}
		if account, err = user.Find(ctx, s.DB, account.ID); err != nil {
			return err
		}
		entries := []audit.Entry{{Action: ActionCreated, SubjectID: account.ID}}
		return s.recordEntries(ctx, actor, append(entries, transition{next: account}.listMembershipEntries()...))
	})
	if err != nil {
		return profile.Profile{}, err
	}
	return s.Profiles.GetProfile(ctx, account)
}

func (s *Service) buildAccount(input Input) (user.User, error) {
	email, err := user.NormalizeEmail(input.Email)
	if err != nil {
		return user.User{}, err
	}
	phone, err := user.NormalizePhone(input.Phone)
	if err != nil {
		return user.User{}, err
	}
	displayName := text.CollapseSpaces(input.DisplayName)
	return user.User{
		ID:          uuid.New(),
		Email:       email,
		DisplayName: displayName,
		Phone:       phone,
		Role:        user.RoleMember,
		ApprovedAt:  new(s.Clock.Now()),
		SearchText:  user.BuildSearchText(displayName, email),
	}, nil
}

func (s *Service) insertAccount(ctx context.Context, account user.User, groupIDs []uuid.UUID) error {
	err := s.DB.Session(ctx).Create(&account).Error
	if database.IsUniqueViolation(err) {
		return ErrEmailTaken
	}
	if err != nil {
		return fmt.Errorf("create user: %w", err)
	}
	return s.replaceGroups(ctx, account.ID, groupIDs)
}
