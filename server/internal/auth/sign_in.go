package auth

import (
	"context"
	"crypto/hmac"
	"strings"
	"time"

	"riverpost/server/internal/apperror"
	"riverpost/server/internal/user"
)

const (
	maxFailedAttempts = 5
	// lockoutDuration is how long attempts at an invalidated code are answered as rate-limited.
	lockoutDuration = time.Minute
)

// The errors of SignIn.
var (
	ErrInvalidCode      = apperror.Unauthorized("invalid_code", "code is incorrect, expired or already used")
	ErrAccountSuspended = apperror.Forbidden("account_suspended", "account is suspended")
)

// SignInResult is a new session's token and its user.
type SignInResult struct {
	Token string
	User  user.User
}

// SignIn exchanges the newest code sent to email for a session, and creates the account if needed.
// White space in code is ignored.
func (s *Service) SignIn(ctx context.Context, email, code string) (SignInResult, error) {
	email, err := user.NormalizeEmail(email)
	if err != nil {
		return SignInResult{}, err
	}
	code = strings.Join(strings.Fields(code), "")

	var result SignInResult
	var isCodeValid bool
	err = s.db.RunInTransaction(ctx, func(ctx context.Context) (err error) {
		// An incorrect code is not an error here, because the count of failed attempts must commit.
		if isCodeValid, err = s.consumeCode(ctx, email, code); err != nil || !isCodeValid {
			return err
		}
		if result.User, err = s.findOrCreateAccount(ctx, email); err != nil {
			return err
		}
		if result.User.SuspendedAt != nil {
			return ErrAccountSuspended
		}
		result.Token, err = s.CreateSession(ctx, result.User.ID)
		return err
	})
	if err != nil {
		return SignInResult{}, err
	}
	if !isCodeValid {
		return SignInResult{}, ErrInvalidCode
	}
	return result, nil
}

// consumeCode reports whether code is valid. If so, it deletes the codes of email; if not, it
// records the failed attempt.
func (s *Service) consumeCode(ctx context.Context, email, code string) (bool, error) {
	codes, err := s.lockCodes(ctx, email)
	if err != nil || len(codes) == 0 {
		return false, err
	}
	newest, now := codes[0], s.clock.Now()
	switch {
	case newest.InvalidatedAt != nil && now.Sub(*newest.InvalidatedAt) < lockoutDuration:
		return false, apperror.RateLimited(newest.InvalidatedAt.Add(lockoutDuration).Sub(now))
	case newest.InvalidatedAt != nil, now.Sub(newest.CreatedAt) >= codeLifetime:
		return false, nil
	case !hmac.Equal(newest.CodeHash, s.hashCode(email, code)):
		return false, s.recordFailedAttempt(ctx, newest)
	default:
		return true, s.db.Session(ctx).Delete(&codes).Error
	}
}

func (s *Service) recordFailedAttempt(ctx context.Context, code signInCode) error {
	code.FailedAttemptCount++
	if code.FailedAttemptCount >= maxFailedAttempts {
		code.InvalidatedAt = new(s.clock.Now())
	}
	return s.db.Session(ctx).Select("FailedAttemptCount", "InvalidatedAt").Updates(&code).Error
}
