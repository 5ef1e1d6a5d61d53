// Package notification is how features notify people and refresh open screens. It records the
// request in the caller's transaction; packages inbox, push and live deliver it afterwards.
package notification

import (
	"cmp"
	"fmt"
	"time"

	"github.com/google/uuid"

	"riverpost/server/internal/text"
)

const maxTextLength = 200

// Message is a request to notify Recipients.
type Message struct {
	Recipients Recipients
	Kind       Kind
	// Title defaults to the headline of Kind.
	Title string
	// Body is the second line. Unless Kind is personal, it defaults to the headline of Kind.
	Body string
	// Route is the app's link path, such as "/tickets/{id}".
	Route string
	// ItemID limits the notification to those who can see that item. Only a personal Kind may omit it.
	ItemID *uuid.UUID
	// SubjectUserID is the user whose name or text is in Title or Body.
	// Deleting that user deletes the notification.
	SubjectUserID *uuid.UUID
	// Resources are refreshed for Recipients together with their Inbox.
	Resources []Resource
}

// Notification is the stored content of a Message, shared by all its recipients.
type Notification struct {
	ID               uuid.UUID
	Kind             Kind
	Title            string
	Body             string
	Route            string
	ItemID           *uuid.UUID
	SubjectUserID    *uuid.UUID
	IncludesVisitors bool
	CreatedAt        time.Time
}

func newNotification(message Message) (Notification, error) {
	headline := message.Kind.GetHeadline()
	if headline == "" {
		return Notification{}, fmt.Errorf("notification kind %q is unknown", message.Kind)
	}
	body := message.Body
	if !message.Kind.IsPersonal() {
		if message.ItemID == nil {
			return Notification{}, fmt.Errorf("notification kind %q requires ItemID", message.Kind)
		}
		body = cmp.Or(body, headline)
	}
	return Notification{
		// A version 7 id keeps notifications with equal CreatedAt in the order of creation.
		ID:               uuid.Must(uuid.NewV7()),
		Kind:             message.Kind,
		Title:            text.Truncate(cmp.Or(message.Title, headline), maxTextLength),
		Body:             text.Truncate(body, maxTextLength),
		Route:            message.Route,
		ItemID:           message.ItemID,
		SubjectUserID:    message.SubjectUserID,
		IncludesVisitors: message.Recipients.IncludesVisitors(),
	}, nil
}
