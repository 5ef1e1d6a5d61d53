// Package document sends files to members for authorization, and stores their responses.
//
// A Document is one file that an admin sent. It has one Request per recipient, which takes one response.
package document

import (
	"time"

	"github.com/google/uuid"

	"riverpost/server/internal/apperror"
	"riverpost/server/internal/audit"
	"riverpost/server/internal/clock"
	"riverpost/server/internal/community"
	"riverpost/server/internal/database"
	"riverpost/server/internal/file"
	"riverpost/server/internal/notification"
	"riverpost/server/internal/signature"
	"riverpost/server/internal/user"
)

// The audit actions.
const (
	ActionSent           audit.Action = "document_sent"
	ActionReminderSent   audit.Action = "document_reminder_sent"
	ActionResponseViewed audit.Action = "document_response_viewed"
)

// Errors that clients can act on.
var (
	ErrNotFound        = apperror.NotFound("document_not_found", "document does not exist")
	ErrRequestNotFound = apperror.NotFound("document_request_not_found", "document request does not exist or is not visible")
	ErrAlreadyAnswered = apperror.Conflict("document_already_answered", "document request state is not pending")
	ErrReplaced        = apperror.Conflict("document_replaced", "document request was replaced by a corrected version")
	ErrNoOpenRequests  = apperror.Conflict("no_open_document_requests", "no request of the document awaits a response")
	ErrReminderTooSoon = apperror.Conflict("document_reminder_too_soon", "the last reminder is less than %s old", MinReminderInterval)
)

// Document is a file that an admin sent for authorization. Only RemindedAt changes afterwards.
type Document struct {
	ID           uuid.UUID
	Title        string
	AttachmentID uuid.UUID
	Attachment   file.File
	// DueAt is a date, represented as midnight UTC.
	DueAt *time.Time
	// SenderID and Sender are nil after the sender's account is deleted.
	SenderID *uuid.UUID
	Sender   *user.User
	// PreviousDocumentID is set if this is the corrected version of another document.
	PreviousDocumentID *uuid.UUID
	SearchText         string
	RemindedAt         *time.Time
	CreatedAt          time.Time
}

// GetSenderName returns nil after the sender's account is deleted.
func (d Document) GetSenderName() *string {
	if d.Sender == nil {
		return nil
	}
	return new(d.Sender.GetName())
}

// Service sends documents, and stores and reads the responses.
type Service struct {
	DB         *database.DB
	Clock      clock.Clock
	Files      *file.Service
	Signatures signature.Verifier
	Notifier   *notification.Notifier
	Audit      *audit.Service
	Community  *community.Service
}
