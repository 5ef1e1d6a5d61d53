// Package push sends notifications to devices through a Gateway.
package push

import (
	"context"
	"time"

	"github.com/google/uuid"

	"riverpost/server/internal/notification"
)

const personalBody = "Tap to see the details."

// Gateway delivers pushes to devices.
type Gateway interface {
	// Send delivers payload to the devices with tokens, of which there is at least one.
	// After an error it is called again for all tokens; the app discards a repeated Payload.ID.
	Send(ctx context.Context, tokens []string, payload Payload) error
}

// Payload is the content of a push. It is safe to show on a lock screen.
type Payload struct {
	// ID equals the id of the recipient's Inbox entry.
	ID          uuid.UUID         `json:"id"`
	Kind        notification.Kind `json:"kind"`
	Title       string            `json:"title"`
	Body        string            `json:"body"`
	Route       string            `json:"route"`
	IsEmergency bool              `json:"isEmergency"`
	CreatedAt   time.Time         `json:"createdAt"`
}

// NewPayload returns the push for source. For a personal kind, it has fixed text only.
func NewPayload(source notification.Notification) Payload {
	title, body := source.Title, source.Body
	if source.Kind.IsPersonal() {
		title, body = source.Kind.GetHeadline(), personalBody
	}
	return Payload{
		ID:          source.ID,
		Kind:        source.Kind,
		Title:       title,
		Body:        body,
		Route:       source.Route,
		IsEmergency: source.Kind.IsEmergency(),
		CreatedAt:   source.CreatedAt,
	}
}
