package api

import (
	"context"

	"riverpost/server/internal/openapi"
	"riverpost/server/internal/submission"
)

// SubmissionHandler serves a member's own drafts and submissions.
type SubmissionHandler struct {
	Submissions *submission.Service
}

// ListSubmissions handles GET /submissions.
func (h SubmissionHandler) ListSubmissions(
	ctx context.Context, request openapi.ListSubmissionsRequestObject,
) (openapi.ListSubmissionsResponseObject, error) {
	page, err := h.Submissions.ListOwn(ctx, getActor(ctx), toSubmissionStatuses(request.Params.Status), request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	return openapi.ListSubmissions200JSONResponse{
		Items: mapSlice(page.Items, toSubmissionListItem), NextCursor: page.NextCursor,
	}, nil
}

// GetSubmission handles GET /submissions/{id}.
func (h SubmissionHandler) GetSubmission(
	ctx context.Context, request openapi.GetSubmissionRequestObject,
) (openapi.GetSubmissionResponseObject, error) {
	detail, err := h.Submissions.GetOwn(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetSubmission200JSONResponse(toSubmissionResponse(detail)), nil
}

// SaveDraft handles PUT /submissions/{id}.
func (h SubmissionHandler) SaveDraft(
	ctx context.Context, request openapi.SaveDraftRequestObject,
) (openapi.SaveDraftResponseObject, error) {
	detail, err := h.Submissions.SaveDraft(ctx, getActor(ctx), request.ID, toDraftInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.SaveDraft200JSONResponse(toSubmissionResponse(detail)), nil
}

// DeleteDraft handles DELETE /submissions/{id}.
func (h SubmissionHandler) DeleteDraft(
	ctx context.Context, request openapi.DeleteDraftRequestObject,
) (openapi.DeleteDraftResponseObject, error) {
	if err := h.Submissions.DeleteDraft(ctx, getActor(ctx), request.ID); err != nil {
		return nil, err
	}
	return openapi.DeleteDraft204Response{}, nil
}

// SubmitForm handles POST /submissions/{id}/submit.
func (h SubmissionHandler) SubmitForm(
	ctx context.Context, request openapi.SubmitFormRequestObject,
) (openapi.SubmitFormResponseObject, error) {
	detail, err := h.Submissions.SubmitForm(ctx, getActor(ctx), request.ID, toSubmitInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.SubmitForm200JSONResponse(toSubmissionResponse(detail)), nil
}
