package document

import (
	"time"

	"github.com/google/uuid"

	"riverpost/server/internal/file"
	"riverpost/server/internal/signature"
	"riverpost/server/internal/user"
)

// State is the recipient's answer to a Request. It changes once, from StatePending.
type State string

// The states.
const (
	StatePending    State = "pending"
	StateAuthorized State = "authorized"
	StateRejected   State = "rejected"
	StateCorrected  State = "corrected"
)

// openCondition is the SQL form of Request.IsOpen.
const openCondition = "(document_requests.state = 'pending' AND document_requests.replacement_id IS NULL)"

var stateLabels = map[State]string{
	StatePending:    "No answer",
	StateAuthorized: "Authorized",
	StateRejected:   "Rejected",
	StateCorrected:  "Corrected",
}

// GetLabel returns the state as users read it.
func (s State) GetLabel() string { return stateLabels[s] }

// Request asks one recipient to answer a Document, and holds the response.
type Request struct {
	ID               uuid.UUID
	DocumentID       uuid.UUID
	Document         Document
	RecipientUserID  uuid.UUID
	Recipient        user.User `gorm:"foreignKey:RecipientUserID"`
	State            State
	Reason           *string
	CorrectionText   *string
	CorrectionFileID *uuid.UUID
	CorrectionFile   *file.File
	// SignatureFileID repeats Signature.FileID as a foreign key.
	SignatureFileID *uuid.UUID
	Signature       *signature.Signature `gorm:"serializer:json"`
	// SHA256 is the result of ComputeDigest.
	SHA256 *string `gorm:"column:sha256"`
	// RespondedAt is the time at which the server received the response.
	RespondedAt *time.Time
	// ReplacementID is the same recipient's request for the corrected version of Document.
	ReplacementID *uuid.UUID
	Replacement   *Request
	CreatedAt     time.Time

	// IsOverdue is true if the due date ended before the response arrived, or while the request is open.
	IsOverdue bool `gorm:"-"`
}

// TableName implements GORM's schema.Tabler.
func (Request) TableName() string { return "document_requests" }

// IsOpen reports whether r accepts a response.
func (r Request) IsOpen() bool {
	return r.State == StatePending && r.ReplacementID == nil
}

// ComputeDigest returns the SHA-256 of the document together with the response to it.
func (r Request) ComputeDigest() (string, error) {
	var correctionDigest *string
	if r.CorrectionFile != nil {
		correctionDigest = &r.CorrectionFile.SHA256
	}
	return signature.ComputeDigest(map[string]any{
		"requestId":        r.ID,
		"userId":           r.RecipientUserID,
		"title":            r.Document.Title,
		"attachmentDigest": r.Document.Attachment.SHA256,
		"state":            r.State,
		"reason":           r.Reason,
		"correctionText":   r.CorrectionText,
		"correctionDigest": correctionDigest,
		"signature":        r.Signature,
	})
}

// isOverdueAt takes the end of the due date in the location of now.
func (r Request) isOverdueAt(now time.Time) bool {
	if r.Document.DueAt == nil {
		return false
	}
	dueDate := r.Document.DueAt.Format(time.DateOnly)
	if r.RespondedAt != nil {
		return r.RespondedAt.In(now.Location()).Format(time.DateOnly) > dueDate
	}
	return r.IsOpen() && now.Format(time.DateOnly) > dueDate
}
