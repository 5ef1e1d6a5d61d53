package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"math/big"
	"time"

	"riverpost/server/internal/apperror"
	"riverpost/server/internal/mail"
	"riverpost/server/internal/user"
)

const (
	codeLifetime  = 10 * time.Minute
	codeRetention = 24 * time.Hour
)

// codeLimits bounds the codes sent to one address since its last sign-in. Together with
// maxFailedAttempts, it allows 100 attempts per day against 1,000,000 codes.
var codeLimits = []struct {
	maxCount int
	window   time.Duration
}{
	{maxCount: 5, window: 10 * time.Minute},
	{maxCount: 20, window: codeRetention},
}

// ErrMailUnavailable is returned when the mail server does not accept a sign-in message.
var ErrMailUnavailable = apperror.Unavailable("mail_unavailable", "the mail server did not accept the message")

// signInCode stores keyed hashes only, so the table reveals neither codes nor addresses.
type signInCode struct {
	ID                 int64
	EmailHash          []byte
	CodeHash           []byte
	FailedAttemptCount int
	InvalidatedAt      *time.Time
	CreatedAt          time.Time
}

// SendCode emails a new sign-in code, which replaces earlier ones. It does not read the users
// table, so its result does not reveal whether email has an account.
func (s *Service) SendCode(ctx context.Context, email string) error {
	email, err := user.NormalizeEmail(email)
	if err != nil {
		return err
	}
	number, err := rand.Int(s.options.Random, big.NewInt(1_000_000))
	if err != nil {
		return fmt.Errorf("generate sign-in code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)
	codeID, err := s.storeCode(ctx, email, code)
	if err != nil {
		return err
	}

	sendError := s.mailer.Send(ctx, buildCodeMessage(email, code))
	if sendError == nil {
		return nil
	}
	cause := errors.Join(sendError, s.deleteUnsentCode(context.WithoutCancel(ctx), codeID))
	if errors.Is(sendError, mail.ErrRecipientRefused) {
		return apperror.InvalidField("email", "invalid", "the mail server refused this address").WithCause(cause)
	}
	return ErrMailUnavailable.WithCause(cause)
}

func (s *Service) storeCode(ctx context.Context, email, code string) (int64, error) {
	row := signInCode{EmailHash: s.hashEmail(email), CodeHash: s.hashCode(email, code)}
	err := s.db.RunInTransaction(ctx, func(ctx context.Context) error {
		codes, err := s.lockCodes(ctx, email)
		if err != nil {
			return err
		}
		if delay := getSendDelay(codes, s.clock.Now()); delay > 0 {
			return apperror.RateLimited(delay)
		}
		return s.db.Session(ctx).Create(&row).Error
	})
	return row.ID, err
}

// deleteUnsentCode keeps a mail outage from consuming the limits and from replacing a delivered
// code. A code with a failed attempt is kept, so that every attempt counts.
func (s *Service) deleteUnsentCode(ctx context.Context, codeID int64) error {
	return s.db.Session(ctx).Delete(&signInCode{}, "id = ? AND failed_attempt_count = 0", codeID).Error
}

// lockCodes returns the codes of email, newest first, and blocks other requests for that address
// until the transaction ends.
func (s *Service) lockCodes(ctx context.Context, email string) ([]signInCode, error) {
	emailHash := s.hashEmail(email)
	if err := s.db.Lock(ctx, fmt.Sprintf("sign-in:%x", emailHash)); err != nil {
		return nil, err
	}
	var codes []signInCode
	if err := s.db.Session(ctx).Where("email_hash = ?", emailHash).Order("id DESC").Find(&codes).Error; err != nil {
		return nil, fmt.Errorf("list sign-in codes: %w", err)
	}
	return codes, nil
}

// getSendDelay returns the time until codeLimits allows another code. codes is sorted newest first.
func getSendDelay(codes []signInCode, now time.Time) time.Duration {
	var delay time.Duration
	for _, limit := range codeLimits {
		if len(codes) >= limit.maxCount {
			delay = max(delay, codes[limit.maxCount-1].CreatedAt.Add(limit.window).Sub(now))
		}
	}
	return delay
}

func buildCodeMessage(email, code string) mail.Message {
	return mail.Message{
		To:      email,
		Subject: "Your Riverpost sign-in code",
		Body: fmt.Sprintf("Your Riverpost sign-in code is %s\n\n"+
			"Enter it in the app within %.0f minutes. It works once. Do not share it with anyone.\n\n"+
			"If you did not ask for a code, you can ignore this email.\n", code, codeLifetime.Minutes()),
	}
}

func (s *Service) hashEmail(email string) []byte {
	return s.computeHMAC("email:" + email)
}

func (s *Service) hashCode(email, code string) []byte {
	return s.computeHMAC("code:" + email + ":" + code)
}

func (s *Service) computeHMAC(message string) []byte {
	hash := hmac.New(sha256.New, s.options.Secret)
	hash.Write([]byte(message))
	return hash.Sum(nil)
}
