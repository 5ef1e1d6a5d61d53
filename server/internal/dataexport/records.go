package dataexport

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"riverpost/server/internal/document"
	"riverpost/server/internal/emergency"
	"riverpost/server/internal/signature"
	"riverpost/server/internal/ticket"
)

// DocumentRequest is a document that was sent to the user, and their response.
type DocumentRequest struct {
	ID               uuid.UUID            `json:"id"`
	Title            string               `json:"title"`
	FileID           uuid.UUID            `json:"fileId"`
	State            document.State       `json:"state"`
	Reason           *string              `json:"reason"`
	CorrectionText   *string              `json:"correctionText"`
	CorrectionFileID *uuid.UUID           `json:"correctionFileId"`
	Signature        *signature.Signature `json:"signature"`
	SHA256           *string              `json:"sha256"`
	CreatedAt        time.Time            `json:"createdAt"`
	RespondedAt      *time.Time           `json:"respondedAt"`
}

// Ticket is one of the user's support tickets.
type Ticket struct {
	ID        uuid.UUID       `json:"id"`
	Subject   string          `json:"subject"`
	State     ticket.State    `json:"state"`
	CreatedAt time.Time       `json:"createdAt"`
	Messages  []TicketMessage `json:"messages"`
}

// TicketMessage is a message of the user or, unless IsFromUser, of the band office.
type TicketMessage struct {
	TicketID   uuid.UUID  `json:"-"`
	IsFromUser bool       `json:"isFromUser"`
	Text       string     `json:"text"`
	ImageID    *uuid.UUID `json:"fileId"`
	CreatedAt  time.Time  `json:"createdAt"`
}

// CheckIn is the user's answer during an emergency.
type CheckIn struct {
	AlertTitle        string           `json:"alertTitle"`
	Status            emergency.Status `json:"status"`
	Note              string           `json:"note"`
	IsRecordedByAdmin bool             `json:"isRecordedByAdmin"`
	AnsweredAt        time.Time        `json:"answeredAt"`
}

func (c *collector) collectDocumentRequests(ctx context.Context) error {
	requests, err := c.Documents.ListByUser(ctx, c.subject.ID)
	if err != nil {
		return err
	}
	c.export.DocumentRequests = make([]DocumentRequest, len(requests))
	for index, request := range requests {
		c.export.DocumentRequests[index] = DocumentRequest{
			ID:               request.ID,
			Title:            request.Document.Title,
			FileID:           request.Document.AttachmentID,
			State:            request.State,
			Reason:           request.Reason,
			CorrectionText:   request.CorrectionText,
			CorrectionFileID: request.CorrectionFileID,
			Signature:        request.Signature,
			SHA256:           request.SHA256,
			CreatedAt:        request.CreatedAt,
			RespondedAt:      request.RespondedAt,
		}
		c.addFiles(&request.Document.AttachmentID, request.CorrectionFileID, request.SignatureFileID)
	}
	return nil
}

func (c *collector) collectTickets(ctx context.Context) error {
	selectMessages := func(query *gorm.DB) *gorm.DB {
		return query.Select("*, author_id IS NOT DISTINCT FROM ? AS is_from_user", c.subject.ID).Order("version")
	}
	err := c.DB.Session(ctx).Preload("Messages", selectMessages).
		Order("created_at, id").Find(&c.export.Tickets, "user_id = ?", c.subject.ID).Error
	if err != nil {
		return err
	}
	for _, ownTicket := range c.export.Tickets {
		for _, message := range ownTicket.Messages {
			c.addFiles(message.ImageID)
		}
	}
	return nil
}

func (c *collector) collectCheckIns(ctx context.Context) error {
	return c.DB.Session(ctx).Select("check_ins.*, items.title AS alert_title").Joins("JOIN items ON items.id = item_id").
		Order("answered_at").Find(&c.export.CheckIns, "user_id = ?", c.subject.ID).Error
}
