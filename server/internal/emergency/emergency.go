// Package emergency implements what follows the publishing of an emergency item: its emails,
// updates, extension and all-clear, the reminder before it expires, and the check-in.
package emergency

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"riverpost/server/internal/audit"
	"riverpost/server/internal/clock"
	"riverpost/server/internal/community"
	"riverpost/server/internal/database"
	"riverpost/server/internal/item"
	"riverpost/server/internal/mail"
	"riverpost/server/internal/notification"
)

// The audit actions of emergencies. Their target is the item.
const (
	ActionUpdated          audit.Action = "emergency_updated"
	ActionExtended         audit.Action = "emergency_extended"
	ActionEnded            audit.Action = "emergency_ended"
	ActionCheckInRecorded  audit.Action = "check_in_recorded"
	ActionCheckInReminded  audit.Action = "check_in_reminded"
	ActionCheckInsExported audit.Action = "check_ins_exported"
)

// alertCondition selects the alerts, which are the published emergencies. Each has an expires_at.
const alertCondition = "items.is_emergency AND items.status = 'published'"

// Service manages alerts and their check-ins.
type Service struct {
	DB        *database.DB
	Clock     clock.Clock
	Logger    *slog.Logger
	Mailer    mail.Mailer
	Items     *item.Service
	Notifier  *notification.Notifier
	Audit     *audit.Service
	Community *community.Service
}

// FindAlert returns the published emergency with itemID whatever its audience, or item.ErrNotFound.
func (s *Service) FindAlert(ctx context.Context, itemID uuid.UUID) (item.Item, error) {
	var alert item.Item
	err := s.selectAlerts(ctx).Select(item.Columns).Take(&alert, "items.id = ?", itemID).Error
	if database.IsNotFound(err) {
		return item.Item{}, item.ErrNotFound
	}
	if err != nil {
		return item.Item{}, fmt.Errorf("find alert %s: %w", itemID, err)
	}
	return alert, nil
}

// lockAlert is FindAlert with a row lock that lasts until the transaction that ctx carries ends.
func (s *Service) lockAlert(ctx context.Context, itemID uuid.UUID) (item.Item, error) {
	if _, err := s.Items.LockItem(ctx, itemID); err != nil {
		return item.Item{}, err
	}
	return s.FindAlert(ctx, itemID)
}

func (s *Service) selectAlerts(ctx context.Context) *gorm.DB {
	return s.DB.Session(ctx).Table("items").Where(alertCondition)
}

func (s *Service) refreshAdmins(ctx context.Context) error {
	return s.Notifier.Refresh(ctx, notification.ToAdmins(),
		notification.ResourceEmergencies, notification.ResourceAdminSummary)
}

func getAdminRoute(alert item.Item) string {
	return "/admin/emergencies/" + alert.ID.String()
}
