package record

import (
	"bytes"
	"context"

	"github.com/google/uuid"

	"riverpost/server/internal/document"
	"riverpost/server/internal/user"
)

// RenderDocumentResponse returns the record of an answered document request, to its recipient or
// to an admin.
func (s *Service) RenderDocumentResponse(ctx context.Context, actor user.User, requestID uuid.UUID) (*bytes.Buffer, error) {
	request, err := s.Documents.GetAnswered(ctx, actor, requestID)
	if err != nil {
		return nil, err
	}
	b, err := s.newBuilder(ctx)
	if err != nil {
		return nil, err
	}
	documentRows, err := b.buildDocumentRows(request.Document)
	if err != nil {
		return nil, err
	}
	responseRows, err := b.buildResponseRows(ctx, request)
	if err != nil {
		return nil, err
	}
	return s.renderPage(ctx, b, page{
		Kind:  "Record of a document response",
		Title: request.Document.Title,
		Sections: []section{
			{Heading: "Document", Rows: documentRows},
			{Heading: "Response", Rows: responseRows},
			b.buildRequestHistory(request),
		},
	})
}

func (b builder) buildDocumentRows(sent document.Document) ([]row, error) {
	fileRow, err := b.buildFileRow("File", sent.Attachment)
	if err != nil {
		return nil, err
	}
	rows := []row{fileRow}
	if sent.DueAt != nil {
		rows = append(rows, row{Label: "Due date", Text: sent.DueAt.Format(dateLayout)})
	}
	return rows, nil
}

func (b builder) buildResponseRows(ctx context.Context, request document.Request) ([]row, error) {
	rows := []row{buildPersonRow("Answered by", request.Recipient), {Label: "Answer", Text: request.State.GetLabel()}}
	if request.Reason != nil {
		rows = append(rows, row{Label: "Reason", Text: *request.Reason})
	}
	if request.CorrectionText != nil {
		rows = append(rows, row{Label: "Correction", Text: *request.CorrectionText})
	}
	if request.CorrectionFile != nil {
		photoRow, err := b.buildFileRow("Photo", *request.CorrectionFile)
		if err != nil {
			return nil, err
		}
		rows = append(rows, photoRow)
	}

	signatureRow, err := b.buildSignatureRow(ctx, "Signature", request.Signature)
	if err != nil {
		return nil, err
	}
	receiptRow := row{Label: "Received", Text: b.formatTime(*request.RespondedAt)}
	if request.IsOverdue {
		receiptRow.Note = "After the due date"
	}
	digestRow := row{Label: "Fingerprint", Note: "Covers the title, file, answer and signature.", SHA256: *request.SHA256}
	return append(rows, signatureRow, receiptRow, digestRow), nil
}

func (b builder) buildRequestHistory(request document.Request) section {
	sentRow := row{Label: b.formatTime(request.CreatedAt), Text: "Sent", Note: formatAuthor(request.Document.GetSenderName())}
	if request.Document.PreviousDocumentID != nil {
		sentRow.Text = "Sent as a corrected version"
	}
	rows := []row{
		sentRow,
		{Label: b.formatTime(*request.RespondedAt), Text: request.State.GetLabel(), Note: formatAuthor(new(request.Recipient.GetName()))},
	}
	if request.Replacement != nil {
		rows = append(rows, row{Label: b.formatTime(request.Replacement.CreatedAt), Text: "A corrected version was sent"})
	}
	return section{Heading: "History", Rows: rows}
}
