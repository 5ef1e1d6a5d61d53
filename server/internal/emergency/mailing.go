package emergency

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"riverpost/server/internal/item"
	"riverpost/server/internal/notification"
)

// recipientSet names the people who get a mailing. It is resolved at each delivery attempt, so a
// retry omits anyone who has since been suspended, left the audience or answered.
type recipientSet string

const (
	toAudience   recipientSet = "audience"
	toUnanswered recipientSet = "unanswered"
	toAdmins     recipientSet = "admins"
)

// mailing is the stored text of an email, shared by all its recipients.
type mailing struct {
	ID         uuid.UUID
	ItemID     uuid.UUID
	Recipients recipientSet
	Subject    string
	Body       string
}

func (r recipientSet) buildUserCondition(alert item.Item) clause.Expr {
	switch r {
	case toAdmins:
		return notification.ToAdmins().BuildUserCondition()
	case toUnanswered:
		return buildUnansweredCondition(alert)
	default:
		return alert.GetAudience().BuildUserCondition()
	}
}

// enqueueMailing writes one row and one outbox job, whatever the number of recipients.
func (s *Service) enqueueMailing(ctx context.Context, recipients recipientSet, content email) error {
	settings, err := s.Community.GetSettings(ctx)
	if err != nil {
		return err
	}
	location, err := s.Community.GetLocation(ctx)
	if err != nil {
		return err
	}
	created := mailing{
		ID:         uuid.New(),
		ItemID:     content.Alert.ID,
		Recipients: recipients,
		Subject:    content.formatSubject(),
		Body:       content.formatBody(settings, s.Clock.Now(), location),
	}
	if err := s.DB.Session(ctx).Create(&created).Error; err != nil {
		return fmt.Errorf("insert mailing of alert %s: %w", created.ItemID, err)
	}
	return MailingQueue.Enqueue(ctx, s.DB, MailingJob{MailingID: created.ID})
}

// cancelMailings stops the unsent emails of the alert with itemID.
func (s *Service) cancelMailings(ctx context.Context, itemID uuid.UUID) error {
	if err := s.DB.Session(ctx).Delete(&mailing{}, "item_id = ?", itemID).Error; err != nil {
		return fmt.Errorf("delete mailings of alert %s: %w", itemID, err)
	}
	return nil
}
