package api

import (
	"context"
	"io"

	"github.com/gofiber/fiber/v2"

	"riverpost/server/internal/csvexport"
	"riverpost/server/internal/openapi"
	"riverpost/server/internal/submission"
)

// ReviewHandler serves the review of submissions.
type ReviewHandler struct {
	Submissions *submission.Service
}

// ListSubmissionsForReview handles GET /admin/submissions.
func (h ReviewHandler) ListSubmissionsForReview(
	ctx context.Context, request openapi.ListSubmissionsForReviewRequestObject,
) (openapi.ListSubmissionsForReviewResponseObject, error) {
	params := request.Params
	filter := submission.Filter{FormID: params.FormID, Statuses: toSubmissionStatuses(params.Status), Query: params.Query}
	page, err := h.Submissions.ListForReview(ctx, getActor(ctx), filter, getValue(params.OldestFirst), params.Cursor)
	if err != nil {
		return nil, err
	}
	return openapi.ListSubmissionsForReview200JSONResponse{
		Items: mapSlice(page.Items, toSubmissionSummary), NextCursor: page.NextCursor,
	}, nil
}

// GetSubmissionForReview handles GET /admin/submissions/{id}.
func (h ReviewHandler) GetSubmissionForReview(
	ctx context.Context, request openapi.GetSubmissionForReviewRequestObject,
) (openapi.GetSubmissionForReviewResponseObject, error) {
	detail, err := h.Submissions.GetForReview(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetSubmissionForReview200JSONResponse(toSubmissionResponse(detail)), nil
}

// ReviewSubmission handles PATCH /admin/submissions/{id}.
func (h ReviewHandler) ReviewSubmission(
	ctx context.Context, request openapi.ReviewSubmissionRequestObject,
) (openapi.ReviewSubmissionResponseObject, error) {
	detail, err := h.Submissions.ReviewSubmission(ctx, getActor(ctx), request.ID, submission.ReviewInput{
		Status:         (*submission.Status)(request.Body.Status),
		Comment:        getValue(request.Body.AdminComment),
		RevisionNumber: request.Body.RevisionNumber,
	})
	if err != nil {
		return nil, err
	}
	return openapi.ReviewSubmission200JSONResponse(toSubmissionResponse(detail)), nil
}

// ExportSubmissions handles GET /admin/submissions/export.
func (h ReviewHandler) ExportSubmissions(
	ctx context.Context, request openapi.ExportSubmissionsRequestObject,
) (openapi.ExportSubmissionsResponseObject, error) {
	params := request.Params
	filter := submission.Filter{FormID: params.FormID, Statuses: toSubmissionStatuses(params.Status), Query: params.Query}
	body, err := openExportBody(ctx, func(ctx context.Context, output io.Writer) error {
		return h.Submissions.ExportCSV(ctx, getActor(ctx), filter, output)
	})
	if err != nil {
		return nil, err
	}
	return streamResponse{ContentType: csvexport.ContentType, FileName: "Submissions.csv", Body: body}, nil
}

func (r streamResponse) VisitExportSubmissionsResponse(c *fiber.Ctx) error { return r.send(c) }
