package api

import (
	"context"

	"riverpost/server/internal/document"
	"riverpost/server/internal/openapi"
)

// DocumentHandler serves document requests to their recipients, and sent documents to admins.
type DocumentHandler struct {
	Documents *document.Service
}

// ListDocumentRequests handles GET /document-requests.
func (h DocumentHandler) ListDocumentRequests(
	ctx context.Context, request openapi.ListDocumentRequestsRequestObject,
) (openapi.ListDocumentRequestsResponseObject, error) {
	filter := document.OwnFilter{IsOpen: request.Params.IsOpen, DocumentID: request.Params.DocumentID}
	page, err := h.Documents.ListOwn(ctx, getActor(ctx), filter, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	return openapi.ListDocumentRequests200JSONResponse{
		Items: mapSlice(page.Items, toDocumentRequest), NextCursor: page.NextCursor,
	}, nil
}

// GetDocumentRequest handles GET /document-requests/{id}.
func (h DocumentHandler) GetDocumentRequest(
	ctx context.Context, request openapi.GetDocumentRequestRequestObject,
) (openapi.GetDocumentRequestResponseObject, error) {
	stored, err := h.Documents.GetOwn(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetDocumentRequest200JSONResponse(toDocumentRequest(stored)), nil
}

// RespondToDocumentRequest handles POST /document-requests/{id}/response.
func (h DocumentHandler) RespondToDocumentRequest(
	ctx context.Context, request openapi.RespondToDocumentRequestRequestObject,
) (openapi.RespondToDocumentRequestResponseObject, error) {
	answered, err := h.Documents.RespondToRequest(ctx, getActor(ctx), request.ID, toDocumentResponseInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.RespondToDocumentRequest200JSONResponse(toDocumentRequest(answered)), nil
}

// SendDocument handles POST /admin/document-requests.
func (h DocumentHandler) SendDocument(
	ctx context.Context, request openapi.SendDocumentRequestObject,
) (openapi.SendDocumentResponseObject, error) {
	sent, err := h.Documents.SendDocument(ctx, getActor(ctx), toSendDocumentInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.SendDocument201JSONResponse(toSentDocument(sent)), nil
}

// GetAnsweredDocumentRequest handles GET /admin/document-requests/{id}.
func (h DocumentHandler) GetAnsweredDocumentRequest(
	ctx context.Context, request openapi.GetAnsweredDocumentRequestRequestObject,
) (openapi.GetAnsweredDocumentRequestResponseObject, error) {
	answered, err := h.Documents.GetAnswered(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetAnsweredDocumentRequest200JSONResponse(toDocumentRequest(answered)), nil
}

// ListSentDocuments handles GET /admin/documents.
func (h DocumentHandler) ListSentDocuments(
	ctx context.Context, request openapi.ListSentDocumentsRequestObject,
) (openapi.ListSentDocumentsResponseObject, error) {
	page, err := h.Documents.ListProgress(ctx, request.Params.Query, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	return openapi.ListSentDocuments200JSONResponse{Items: mapSlice(page.Items, toSentDocument), NextCursor: page.NextCursor}, nil
}

// GetSentDocument handles GET /admin/documents/{id}.
func (h DocumentHandler) GetSentDocument(
	ctx context.Context, request openapi.GetSentDocumentRequestObject,
) (openapi.GetSentDocumentResponseObject, error) {
	sent, err := h.Documents.GetProgress(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetSentDocument200JSONResponse(toSentDocument(sent)), nil
}

// ListSentDocumentRequests handles GET /admin/documents/{id}/requests.
func (h DocumentHandler) ListSentDocumentRequests(
	ctx context.Context, request openapi.ListSentDocumentRequestsRequestObject,
) (openapi.ListSentDocumentRequestsResponseObject, error) {
	filter := document.TrackingFilter{State: document.State(getValue(request.Params.State)), Query: request.Params.Query}
	page, err := h.Documents.ListByDocument(ctx, request.ID, filter, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	return openapi.ListSentDocumentRequests200JSONResponse{
		Items: mapSlice(page.Items, toDocumentRequestSummary), NextCursor: page.NextCursor,
	}, nil
}

// SendDocumentReminder handles POST /admin/documents/{id}/reminders.
func (h DocumentHandler) SendDocumentReminder(
	ctx context.Context, request openapi.SendDocumentReminderRequestObject,
) (openapi.SendDocumentReminderResponseObject, error) {
	sent, err := h.Documents.SendReminder(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.SendDocumentReminder200JSONResponse(toSentDocument(sent)), nil
}
