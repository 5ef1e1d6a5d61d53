// Package mail sends plain-text email.
package mail

import (
	"context"
	"errors"
)

// ErrRecipientRefused means that the address is permanently undeliverable, so a retry would fail too.
var ErrRecipientRefused = errors.New("mail server refused the recipient")

// Message is an email to one recipient.
type Message struct {
	To      string
	Subject string
	Body    string
}

// Mailer sends messages. Its errors contain no recipient address, so they can be logged.
type Mailer interface {
	// Send returns when the mail server has accepted message. It does not wait for other calls.
	Send(ctx context.Context, message Message) error
	// SendBatch returns one result per message, in order. A refused message does not stop the rest.
	SendBatch(ctx context.Context, messages []Message) []error
}
