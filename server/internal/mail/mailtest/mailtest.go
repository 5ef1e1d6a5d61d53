// Package mailtest provides a mailer for the tests and the development server.
package mailtest

import (
	"context"
	"regexp"
	"slices"
	"strings"
	"sync"

	"riverpost/server/internal/mail"
)

var signInCodePattern = regexp.MustCompile(`sign-in code is (\d{6})`)

// Recorder is a mail.Mailer that keeps messages in memory. Its zero value is ready for concurrent use.
type Recorder struct {
	mutex             sync.Mutex
	messages          []mail.Message
	refusedRecipients []string
	sendError         error
}

// Send implements mail.Mailer.
func (r *Recorder) Send(_ context.Context, message mail.Message) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.sendError != nil {
		return r.sendError
	}
	if slices.Contains(r.refusedRecipients, message.To) {
		return mail.ErrRecipientRefused
	}
	r.messages = append(r.messages, message)
	return nil
}

// SendBatch implements mail.Mailer.
func (r *Recorder) SendBatch(ctx context.Context, messages []mail.Message) []error {
	results := make([]error, len(messages))
	for index, message := range messages {
		results[index] = r.Send(ctx, message)
	}
	return results
}

// SetError makes every later send fail with err. A nil err restores delivery.
func (r *Recorder) SetError(err error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.sendError = err
}

// RefuseRecipient makes every later send to address fail with mail.ErrRecipientRefused.
func (r *Recorder) RefuseRecipient(address string) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.refusedRecipients = append(r.refusedRecipients, address)
}

// ListMessages returns the messages sent to recipient, or to anyone if it is "", newest first.
func (r *Recorder) ListMessages(recipient string) []mail.Message {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	var messages []mail.Message
	for _, message := range slices.Backward(r.messages) {
		if recipient == "" || strings.EqualFold(message.To, strings.TrimSpace(recipient)) {
			messages = append(messages, message)
		}
	}
	return messages
}

// FindSignInCode returns the code in message, or "" if it is not a sign-in message.
func FindSignInCode(message mail.Message) string {
	if match := signInCodePattern.FindStringSubmatch(message.Body); match != nil {
		return match[1]
	}
	return ""
}
