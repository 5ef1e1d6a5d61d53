package api

import (
	"cmp"
	"context"

	"github.com/google/uuid"

	"riverpost/server/internal/audience"
	"riverpost/server/internal/item"
	"riverpost/server/internal/openapi"
)

// AdminItemHandler serves the writing and publishing of items.
type AdminItemHandler struct {
	Items *item.Service
}

// ListAdminItems handles GET /admin/items.
func (h AdminItemHandler) ListAdminItems(
	ctx context.Context, request openapi.ListAdminItemsRequestObject,
) (openapi.ListAdminItemsResponseObject, error) {
	page, err := h.Items.ListItems(ctx, item.ListFilter{
		Status: item.Status(getValue(request.Params.Status)),
		Query:  request.Params.Query,
		Cursor: request.Params.Cursor,
	})
	if err != nil {
		return nil, err
	}
	return openapi.ListAdminItems200JSONResponse{
		Items: mapSlice(page.Items, toAdminItemSummaryResponse), NextCursor: page.NextCursor,
	}, nil
}

// CreateItem handles POST /admin/items.
func (h AdminItemHandler) CreateItem(
	ctx context.Context, request openapi.CreateItemRequestObject,
) (openapi.CreateItemResponseObject, error) {
	input, err := toItemInput(request.Body)
	if err != nil {
		return nil, err
	}
	itemID := cmp.Or(getValue(request.Body.ID), uuid.New())
	detail, err := h.Items.CreateItem(ctx, getActor(ctx), itemID, input)
	if err != nil {
		return nil, err
	}
	return openapi.CreateItem201JSONResponse(toAdminItemResponse(detail)), nil
}

// GetAdminItem handles GET /admin/items/{id}.
func (h AdminItemHandler) GetAdminItem(
	ctx context.Context, request openapi.GetAdminItemRequestObject,
) (openapi.GetAdminItemResponseObject, error) {
	detail, err := h.Items.GetItem(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetAdminItem200JSONResponse(toAdminItemResponse(detail)), nil
}

// UpdateItem handles PUT /admin/items/{id}.
func (h AdminItemHandler) UpdateItem(
	ctx context.Context, request openapi.UpdateItemRequestObject,
) (openapi.UpdateItemResponseObject, error) {
	input, err := toItemInput(request.Body)
	if err != nil {
		return nil, err
	}
	detail, err := h.Items.UpdateItem(ctx, getActor(ctx), request.ID, input)
	if err != nil {
		return nil, err
	}
	return openapi.UpdateItem200JSONResponse(toAdminItemResponse(detail)), nil
}

// DeleteItem handles DELETE /admin/items/{id}.
func (h AdminItemHandler) DeleteItem(
	ctx context.Context, request openapi.DeleteItemRequestObject,
) (openapi.DeleteItemResponseObject, error) {
	return openapi.DeleteItem204Response{}, h.Items.DeleteItem(ctx, getActor(ctx), request.ID)
}

// ArchiveItem handles POST /admin/items/{id}/archive.
func (h AdminItemHandler) ArchiveItem(
	ctx context.Context, request openapi.ArchiveItemRequestObject,
) (openapi.ArchiveItemResponseObject, error) {
	return openapi.ArchiveItem204Response{}, h.Items.ArchiveItem(ctx, getActor(ctx), request.ID)
}

// RestoreItem handles POST /admin/items/{id}/restore.
func (h AdminItemHandler) RestoreItem(
	ctx context.Context, request openapi.RestoreItemRequestObject,
) (openapi.RestoreItemResponseObject, error) {
	return openapi.RestoreItem204Response{}, h.Items.RestoreItem(ctx, getActor(ctx), request.ID)
}

// GetRecipientCount handles GET /admin/recipient-count.
func (h AdminItemHandler) GetRecipientCount(
	ctx context.Context, request openapi.GetRecipientCountRequestObject,
) (openapi.GetRecipientCountResponseObject, error) {
	recipientCount, err := h.Items.CountRecipients(ctx, audience.Selection{
		Audience: audience.Audience(request.Params.Audience), GroupIDs: getValue(request.Params.GroupIDs),
	})
	if err != nil {
		return nil, err
	}
	return openapi.GetRecipientCount200JSONResponse{RecipientCount: recipientCount}, nil
}
