package api

import (
	"context"
	"io"

	"github.com/gofiber/fiber/v2"
	"github.com/google/uuid"

	"riverpost/server/internal/dataexport"
	"riverpost/server/internal/deletion"
	"riverpost/server/internal/openapi"
	"riverpost/server/internal/profile"
	"riverpost/server/internal/user"
)

// PrivacyHandler serves the download and deletion of personal data.
type PrivacyHandler struct {
	DataExports *dataexport.Service
	Deletions   *deletion.Service
	Profiles    *profile.Service
}

// RequestDeletion handles POST /me/deletion-request.
func (h PrivacyHandler) RequestDeletion(
	ctx context.Context, _ openapi.RequestDeletionRequestObject,
) (openapi.RequestDeletionResponseObject, error) {
	account, err := h.Deletions.RequestDeletion(ctx, getActor(ctx))
	if err != nil {
		return nil, err
	}
	me, err := h.Profiles.GetProfile(ctx, account)
	return openapi.RequestDeletion200JSONResponse(toUserResponse(me)), err
}

// WithdrawDeletionRequest handles DELETE /me/deletion-request.
func (h PrivacyHandler) WithdrawDeletionRequest(
	ctx context.Context, _ openapi.WithdrawDeletionRequestRequestObject,
) (openapi.WithdrawDeletionRequestResponseObject, error) {
	account, err := h.Deletions.WithdrawRequest(ctx, getActor(ctx))
	if err != nil {
		return nil, err
	}
	me, err := h.Profiles.GetProfile(ctx, account)
	return openapi.WithdrawDeletionRequest200JSONResponse(toUserResponse(me)), err
}

// ListDeletionRequests handles GET /admin/deletion-requests.
func (h PrivacyHandler) ListDeletionRequests(
	ctx context.Context, request openapi.ListDeletionRequestsRequestObject,
) (openapi.ListDeletionRequestsResponseObject, error) {
	page, err := h.Deletions.ListRequests(ctx, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	return openapi.ListDeletionRequests200JSONResponse{
		Items: mapSlice(page.Items, toDeletionCandidate), NextCursor: page.NextCursor,
	}, nil
}

// PreviewDeletion handles GET /admin/users/{id}/deletion.
func (h PrivacyHandler) PreviewDeletion(
	ctx context.Context, request openapi.PreviewDeletionRequestObject,
) (openapi.PreviewDeletionResponseObject, error) {
	preview, err := h.Deletions.PreviewDeletion(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.PreviewDeletion200JSONResponse{
		User:        toDeletionCandidate(preview.Account),
		IsLastAdmin: preview.IsLastAdmin,
		Counts:      openapi.DeletionCounts(preview.Counts),
	}, nil
}

// DeleteUser handles DELETE /admin/users/{id}.
func (h PrivacyHandler) DeleteUser(
	ctx context.Context, request openapi.DeleteUserRequestObject,
) (openapi.DeleteUserResponseObject, error) {
	err := h.Deletions.DeleteUser(ctx, getActor(ctx), request.ID, getValue(request.Params.OnlyIfRequested))
	return openapi.DeleteUser204Response{}, err
}

// ExportOwnData handles GET /me/export.
func (h PrivacyHandler) ExportOwnData(
	ctx context.Context, _ openapi.ExportOwnDataRequestObject,
) (openapi.ExportOwnDataResponseObject, error) {
	return h.streamArchive(ctx, getActor(ctx).ID)
}

// ExportUserData handles GET /admin/users/{id}/export.
func (h PrivacyHandler) ExportUserData(
	ctx context.Context, request openapi.ExportUserDataRequestObject,
) (openapi.ExportUserDataResponseObject, error) {
	return h.streamArchive(ctx, request.ID)
}

func (h PrivacyHandler) streamArchive(ctx context.Context, userID uuid.UUID) (streamResponse, error) {
	export, err := h.DataExports.CollectData(ctx, getActor(ctx), userID)
	if err != nil {
		return streamResponse{}, err
	}
	body, err := openExportBody(ctx, func(_ context.Context, output io.Writer) error {
		return h.DataExports.WriteArchive(export, output)
	})
	if err != nil {
		return streamResponse{}, err
	}
	return streamResponse{ContentType: dataexport.ContentType, FileName: "Riverpost data.zip", Body: body}, nil
}

func (r streamResponse) VisitExportOwnDataResponse(c *fiber.Ctx) error  { return r.send(c) }
func (r streamResponse) VisitExportUserDataResponse(c *fiber.Ctx) error { return r.send(c) }

func toDeletionCandidate(account user.User) openapi.DeletionCandidate {
	return openapi.DeletionCandidate{
		ID: account.ID, DisplayName: account.DisplayName, Email: account.Email, DeletionRequestedAt: account.DeletionRequestedAt,
	}
}
