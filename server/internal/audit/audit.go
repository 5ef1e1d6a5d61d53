// Package audit keeps the append-only log of what admins do. It stores ids, actions and counts,
// and never names or answers, because an event outlives the deletion of its user.
package audit

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"riverpost/server/internal/database"
	"riverpost/server/internal/user"
)

// Action is a snake_case noun and past participle, such as "item_published".
// Each package declares the actions that it records.
type Action string

// Details holds the ids, counts and enumeration values that describe an event.
type Details map[string]any

// Entry describes an action for RecordEvent.
type Entry struct {
	Action Action
	// TargetID is the record that was acted on, if any.
	TargetID uuid.UUID
	// SubjectID is the user whose account or records were acted on, if any.
	SubjectID uuid.UUID
	Details   Details
}

// Event is a stored Entry. A trigger rejects every update and deletion.
type Event struct {
	ID uuid.UUID
	// ActorID is nil for an action of the server itself, such as scheduled publishing.
	ActorID   *uuid.UUID
	Action    Action
	TargetID  *uuid.UUID
	SubjectID *uuid.UUID
	Details   Details `gorm:"serializer:json"`
	CreatedAt time.Time
}

// TableName implements GORM's schema.Tabler.
func (Event) TableName() string { return "audit_events" }

// Service writes the audit log.
type Service struct {
	DB *database.DB
}

// RecordEvent appends entry to the log. Call it in the transaction of the action, so that neither
// commits alone. For an action of the server itself, actor is the zero User.
func (s *Service) RecordEvent(ctx context.Context, actor user.User, entry Entry) error {
	// Version 7 ids increase, so events with the same CreatedAt keep their order.
	id, err := uuid.NewV7()
	if err != nil {
		return err
	}
	if entry.Details == nil {
		entry.Details = Details{}
	}
	event := Event{
		ID:        id,
		ActorID:   toNullableID(actor.ID),
		Action:    entry.Action,
		TargetID:  toNullableID(entry.TargetID),
		SubjectID: toNullableID(entry.SubjectID),
		Details:   entry.Details,
	}
	if err := s.DB.Session(ctx).Create(&event).Error; err != nil {
		return fmt.Errorf("record audit event %s: %w", entry.Action, err)
	}
	return nil
}

func toNullableID(id uuid.UUID) *uuid.UUID {
	if id == uuid.Nil {
		return nil
	}
	return &id
}
