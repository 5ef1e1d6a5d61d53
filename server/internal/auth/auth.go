// Package auth signs users in with emailed codes and keeps their sessions.
package auth

import (
	"context"
	"fmt"
	"io"

	"riverpost/server/internal/clock"
	"riverpost/server/internal/database"
	"riverpost/server/internal/mail"
	"riverpost/server/internal/user"
)

// Options is the configuration of a Service.
type Options struct {
	// Secret signs session tokens, and keys the hashes of sign-in codes and their addresses.
	Secret []byte
	// BootstrapAdminEmail, if set, is the only address that can create the first account.
	BootstrapAdminEmail string
	// Random is the source of sign-in codes, normally crypto/rand.Reader.
	Random io.Reader
}

// AccountListener is called in the transaction that creates account. An error fails the sign-in.
type AccountListener func(ctx context.Context, account user.User) error

// Service issues and verifies sign-in codes and session tokens.
type Service struct {
	db               *database.DB
	clock            clock.Clock
	mailer           mail.Mailer
	options          Options
	accountListeners []AccountListener
}

// NewService returns a Service that sends codes through mailer.
func NewService(db *database.DB, clk clock.Clock, mailer mail.Mailer, options Options) *Service {
	return &Service{db: db, clock: clk, mailer: mailer, options: options}
}

// AddAccountListener registers listener for the accounts that SignIn creates. Call it before serving.
func (s *Service) AddAccountListener(listener AccountListener) {
	s.accountListeners = append(s.accountListeners, listener)
}

// DeleteExpired deletes the expired sessions, and the codes that no longer count toward a limit.
func (s *Service) DeleteExpired(ctx context.Context) error {
	now := s.clock.Now()
	if err := s.db.Session(ctx).Delete(&sessionRow{}, "expires_at <= ?", now).Error; err != nil {
		return fmt.Errorf("delete expired sessions: %w", err)
	}
	if err := s.db.Session(ctx).Delete(&signInCode{}, "created_at <= ?", now.Add(-codeRetention)).Error; err != nil {
		return fmt.Errorf("delete expired sign-in codes: %w", err)
	}
	return nil
}

// DeleteCodes deletes the sign-in codes of email, which is the result of user.NormalizeEmail.
func (s *Service) DeleteCodes(ctx context.Context, email string) error {
	if err := s.db.Session(ctx).Delete(&signInCode{}, "email_hash = ?", s.hashEmail(email)).Error; err != nil {
		return fmt.Errorf("delete sign-in codes of one address: %w", err)
	}
	return nil
}
