package item

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"riverpost/server/internal/database"
)

// UpdateKind is what an EmergencyUpdate announces.
type UpdateKind string

// The kinds of EmergencyUpdate.
const (
	UpdateKindUpdate    UpdateKind = "update"
	UpdateKindExtension UpdateKind = "extension"
	UpdateKindAllClear  UpdateKind = "all_clear"
)

// EmergencyUpdate is a follow-up that readers see on a published emergency.
type EmergencyUpdate struct {
	ID     uuid.UUID
	ItemID uuid.UUID
	Kind   UpdateKind
	// Text is plain text. Only UpdateKindUpdate requires it.
	Text string
	// ExpiresAt is the expiry that an extension set.
	ExpiresAt *time.Time
	CreatedAt time.Time
}

// ListEmergencyUpdates returns the updates of the items with itemIDs, newest first.
// It does not check visibility.
func (s *Service) ListEmergencyUpdates(ctx context.Context, itemIDs ...uuid.UUID) ([]EmergencyUpdate, error) {
	var updates []EmergencyUpdate
	err := s.DB.Session(ctx).Order("created_at DESC, id DESC").
		Find(&updates, "item_id = ANY(?)", database.UUIDArray(itemIDs)).Error
	if err != nil {
		return nil, fmt.Errorf("list emergency updates: %w", err)
	}
	return updates, nil
}

func (s *Service) loadEmergencyUpdates(ctx context.Context, details []Detail) error {
	var emergencyIDs []uuid.UUID
	detailsByID := map[uuid.UUID]*Detail{}
	for index, detail := range details {
		if detail.IsEmergency {
			emergencyIDs = append(emergencyIDs, detail.ID)
			detailsByID[detail.ID] = &details[index]
		}
	}
	if len(emergencyIDs) == 0 {
		return nil
	}
	updates, err := s.ListEmergencyUpdates(ctx, emergencyIDs...)
	if err != nil {
		return err
	}
	for _, update := range updates {
		detail := detailsByID[update.ItemID]
		detail.Updates = append(detail.Updates, update)
	}
	return nil
}
