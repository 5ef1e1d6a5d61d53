package emergency

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"riverpost/server/internal/database"
	"riverpost/server/internal/item"
	"riverpost/server/internal/mail"
	"riverpost/server/internal/outbox"
	"riverpost/server/internal/user"
)

// Email has its own queues, so a mail outage delays no push and no Inbox entry.
const (
	MailingQueue    outbox.Queue[MailingJob]    = "mailing"
	EmailBatchQueue outbox.Queue[EmailBatchJob] = "email_batch"
)

// EmailBatchSize is the number of messages per SMTP connection, and the most that a crash resends.
const EmailBatchSize = 50

// batchTimeout ends a slow batch before the outbox job times out, which would lose its progress.
const batchTimeout = time.Minute

// MailingJob asks for a mailing to be split into batches.
type MailingJob struct {
	MailingID uuid.UUID `json:"mailingId"`
}

// EmailBatchJob asks for a mailing to be sent to some of its recipients.
type EmailBatchJob struct {
	MailingID uuid.UUID          `json:"mailingId"`
	UserIDs   database.UUIDArray `json:"userIds"`
}

// SplitMailing is the outbox handler of MailingQueue.
func (s *Service) SplitMailing(ctx context.Context, job MailingJob) error {
	_, recipientQuery, err := s.loadMailing(ctx, job.MailingID)
	if err != nil {
		return ignoreCancellation(err)
	}
	var userIDs []uuid.UUID
	if err := recipientQuery.Pluck("users.id", &userIDs).Error; err != nil {
		return fmt.Errorf("list recipients of mailing %s: %w", job.MailingID, err)
	}
	var batches []EmailBatchJob
	for batchUserIDs := range slices.Chunk(userIDs, EmailBatchSize) {
		batches = append(batches, EmailBatchJob{MailingID: job.MailingID, UserIDs: batchUserIDs})
	}
	return EmailBatchQueue.Enqueue(ctx, s.DB, batches...)
}

// SendEmailBatch is the outbox handler of EmailBatchQueue. If every message fails temporarily, it
// returns the error, and the outbox retries with backoff. If only some do, they become a new job,
// so the other recipients get no second copy.
func (s *Service) SendEmailBatch(ctx context.Context, job EmailBatchJob) error {
	source, recipientQuery, err := s.loadMailing(ctx, job.MailingID)
	if err != nil {
		return ignoreCancellation(err)
	}
	var recipients []user.User
	if err := recipientQuery.Select("id", "email").Find(&recipients, "users.id = ANY(?)", job.UserIDs).Error; err != nil {
		return fmt.Errorf("load addresses for mailing %s: %w", job.MailingID, err)
	}

	results := s.sendMessages(ctx, source, recipients)
	retry := EmailBatchJob{MailingID: job.MailingID}
	for index, result := range results {
		if errors.Is(result, mail.ErrRecipientRefused) {
			s.Logger.WarnContext(ctx, "emergency email refused", "userId", recipients[index].ID, "error", result)
		} else if result != nil {
			retry.UserIDs = append(retry.UserIDs, recipients[index].ID)
		}
	}
	switch len(retry.UserIDs) {
	case 0:
		return nil
	case len(recipients):
		return fmt.Errorf("send mailing %s to %d recipients: %w", job.MailingID, len(recipients), results[0])
	default:
		return EmailBatchQueue.Enqueue(ctx, s.DB, retry)
	}
}

func (s *Service) sendMessages(ctx context.Context, source mailing, recipients []user.User) []error {
	messages := make([]mail.Message, len(recipients))
	for index, recipient := range recipients {
		messages[index] = mail.Message{To: recipient.Email, Subject: source.Subject, Body: source.Body}
	}
	ctx, cancel := context.WithTimeout(ctx, batchTimeout)
	defer cancel()
	return s.Mailer.SendBatch(ctx, messages)
}

// loadMailing returns the mailing with mailingID, and the query for its current recipients.
func (s *Service) loadMailing(ctx context.Context, mailingID uuid.UUID) (mailing, *gorm.DB, error) {
	var source mailing
	if err := s.DB.Session(ctx).Take(&source, "id = ?", mailingID).Error; err != nil {
		return mailing{}, nil, fmt.Errorf("load mailing %s: %w", mailingID, err)
	}
	alert, err := s.FindAlert(ctx, source.ItemID)
	if err != nil {
		return mailing{}, nil, err
	}
	return source, s.DB.Session(ctx).Model(&user.User{}).Where(source.Recipients.buildUserCondition(alert)), nil
}

// ignoreCancellation returns nil if err means that the mailing was cancelled or its alert archived.
func ignoreCancellation(err error) error {
	if database.IsNotFound(err) || errors.Is(err, item.ErrNotFound) {
		return nil
	}
	return err
}
