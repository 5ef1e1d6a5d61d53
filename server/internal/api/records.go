package api

import (
	"bytes"
	"context"
	"io"

	"github.com/gofiber/fiber/v2"

	"riverpost/server/internal/openapi"
	"riverpost/server/internal/record"
)

// RecordHandler serves printable records.
type RecordHandler struct {
	Records *record.Service
}

// GetSubmissionRecord handles GET /submissions/{id}/record.
func (h RecordHandler) GetSubmissionRecord(
	ctx context.Context, request openapi.GetSubmissionRecordRequestObject,
) (openapi.GetSubmissionRecordResponseObject, error) {
	html, err := h.Records.RenderSubmission(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return newHTMLResponse(html), nil
}

// GetDocumentResponseRecord handles GET /document-requests/{id}/record.
func (h RecordHandler) GetDocumentResponseRecord(
	ctx context.Context, request openapi.GetDocumentResponseRecordRequestObject,
) (openapi.GetDocumentResponseRecordResponseObject, error) {
	html, err := h.Records.RenderDocumentResponse(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return newHTMLResponse(html), nil
}

func newHTMLResponse(html *bytes.Buffer) streamResponse {
	return streamResponse{ContentType: fiber.MIMETextHTMLCharsetUTF8, Body: io.NopCloser(html), Size: int64(html.Len())}
}

func (r streamResponse) VisitGetSubmissionRecordResponse(c *fiber.Ctx) error { return r.send(c) }

func (r streamResponse) VisitGetDocumentResponseRecordResponse(c *fiber.Ctx) error { return r.send(c) }
