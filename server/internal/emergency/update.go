package emergency

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"riverpost/server/internal/apperror"
	"riverpost/server/internal/audit"
	"riverpost/server/internal/item"
	"riverpost/server/internal/user"
)

// maxExtension keeps a mistyped year from pinning an alert indefinitely.
const maxExtension = 366 * 24 * time.Hour

// ErrEnded is returned for an update to an alert that has had its all-clear.
var ErrEnded = apperror.Conflict("emergency_ended", "the emergency has ended with an all-clear")

var updateActions = map[item.UpdateKind]audit.Action{
	item.UpdateKindUpdate:    ActionUpdated,
	item.UpdateKindExtension: ActionExtended,
	item.UpdateKindAllClear:  ActionEnded,
}

// UpdateInput is what an admin enters. Its other fields are described on item.EmergencyUpdate.
type UpdateInput struct {
	Kind      item.UpdateKind
	Text      string
	ExpiresAt *time.Time
	// Notify is whether the audience gets a notification and an email.
	Notify bool
}

// PostUpdate adds an update, an extension or the all-clear to the alert with itemID.
func (s *Service) PostUpdate(ctx context.Context, actor user.User, itemID uuid.UUID, input UpdateInput) (Detail, error) {
	input.Text = strings.TrimSpace(input.Text)
	err := s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		alert, err := s.lockAlert(ctx, itemID)
		if err != nil {
			return err
		}
		now := s.Clock.Now()
		if err := validateUpdate(alert, input, now); err != nil {
			return err
		}
		alert, update := applyUpdate(alert, input, now)
		if err := s.storeUpdate(ctx, alert, update); err != nil {
			return err
		}
		if err := s.Audit.RecordEvent(ctx, actor, audit.Entry{Action: updateActions[update.Kind], TargetID: itemID}); err != nil {
			return err
		}
		return s.announceUpdate(ctx, alert, update, input.Notify)
	})
	if err != nil {
		return Detail{}, err
	}
	return s.GetDetail(ctx, itemID)
}

func validateUpdate(alert item.Item, input UpdateInput, now time.Time) error {
	switch {
	case alert.EndedAt != nil:
		return ErrEnded
	case input.Kind == item.UpdateKindUpdate && input.Text == "":
		return apperror.InvalidField("text", "required", "kind %q requires text", input.Kind)
	case input.Kind == item.UpdateKindExtension:
		return validateExtension(alert, input.ExpiresAt, now)
	default:
		return nil
	}
}

func validateExtension(alert item.Item, expiresAt *time.Time, now time.Time) error {
	switch {
	case expiresAt == nil:
		return apperror.InvalidField("expiresAt", "required", "an extension requires expiresAt")
	case !expiresAt.After(now):
		return apperror.InvalidField("expiresAt", "not_in_future", "value must be in the future")
	case !expiresAt.After(*alert.ExpiresAt):
		return apperror.InvalidField("expiresAt", "not_after_expiry",
			"value must be after the current expiry %s", alert.ExpiresAt.Format(time.RFC3339))
	case expiresAt.After(now.Add(maxExtension)):
		return apperror.InvalidField("expiresAt", "extension_too_long", "value must be within 366 days")
	default:
		return nil
	}
}

// applyUpdate returns alert as input changes it, and the update that readers see.
func applyUpdate(alert item.Item, input UpdateInput, now time.Time) (item.Item, item.EmergencyUpdate) {
	update := item.EmergencyUpdate{
		// A version 7 id keeps updates with equal CreatedAt in the order of creation.
		ID: uuid.Must(uuid.NewV7()), ItemID: alert.ID, Kind: input.Kind, Text: input.Text, CreatedAt: now,
	}
	// A new UpdatedAt makes each phone replace its offline copy of the item.
	alert.UpdatedAt = now
	switch input.Kind {
	case item.UpdateKindExtension:
		alert.ExpiresAt, update.ExpiresAt = input.ExpiresAt, input.ExpiresAt
	case item.UpdateKindAllClear:
		alert.EndedAt = &now
		if alert.ExpiresAt.After(now) {
			alert.ExpiresAt = &now
		}
	}
	return alert, update
}

func (s *Service) storeUpdate(ctx context.Context, alert item.Item, update item.EmergencyUpdate) error {
	if err := s.DB.Session(ctx).Select("expires_at", "ended_at", "updated_at").Updates(&alert).Error; err != nil {
		return fmt.Errorf("update alert %s: %w", alert.ID, err)
	}
	if err := s.DB.Session(ctx).Create(&update).Error; err != nil {
		return fmt.Errorf("insert update of alert %s: %w", alert.ID, err)
	}
	return nil
}
