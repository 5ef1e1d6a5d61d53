package auth

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"riverpost/server/internal/apperror"
	"riverpost/server/internal/database"
	"riverpost/server/internal/user"
)

// ErrBootstrapRestricted is returned when another address than Options.BootstrapAdminEmail signs
// in to an installation without accounts.
var ErrBootstrapRestricted = apperror.Forbidden("bootstrap_restricted",
	"only BOOTSTRAP_ADMIN_EMAIL can create the first account")

func (s *Service) findOrCreateAccount(ctx context.Context, email string) (user.User, error) {
	account, err := s.findAccount(ctx, email)
	if !database.IsNotFound(err) {
		return account, err
	}
	if err := s.createAccount(ctx, email); err != nil {
		return user.User{}, err
	}
	if account, err = s.findAccount(ctx, email); err != nil {
		return user.User{}, err
	}
	for _, listener := range s.accountListeners {
		if err := listener(ctx, account); err != nil {
			return user.User{}, err
		}
	}
	return account, nil
}

// findAccount locks the row, so that a concurrent suspension either is seen or revokes the new session.
func (s *Service) findAccount(ctx context.Context, email string) (user.User, error) {
	var account user.User
	err := s.db.Session(ctx).Select(user.Columns).Clauses(clause.Locking{Strength: clause.LockingStrengthShare}).
		Take(&account, "email = ?", email).Error
	return account, err
}

// createAccount makes the first account an admin. The lock lets only one sign-in be the first.
func (s *Service) createAccount(ctx context.Context, email string) error {
	if err := s.db.Lock(ctx, "bootstrap"); err != nil {
		return err
	}
	var isFirstAccount bool
	if err := s.db.Session(ctx).Raw("SELECT NOT EXISTS (SELECT FROM users)").Scan(&isFirstAccount).Error; err != nil {
		return fmt.Errorf("check for existing accounts: %w", err)
	}

	account := user.User{ID: uuid.New(), Email: email, Role: user.RoleMember, SearchText: user.BuildSearchText("", email)}
	if isFirstAccount {
		if s.options.BootstrapAdminEmail != "" && email != s.options.BootstrapAdminEmail {
			return ErrBootstrapRestricted
		}
		account.Role, account.ApprovedAt = user.RoleAdmin, new(s.clock.Now())
	}
	// An admin may import the same address concurrently.
	if err := s.db.Session(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&account).Error; err != nil {
		return fmt.Errorf("create account: %w", err)
	}
	return nil
}
