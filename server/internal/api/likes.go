package api

import (
	"context"

	"riverpost/server/internal/item"
	"riverpost/server/internal/openapi"
)

// LikeHandler serves the caller's likes.
type LikeHandler struct {
	Items *item.Service
}

// LikeItem handles PUT /items/{id}/like.
func (h LikeHandler) LikeItem(
	ctx context.Context, request openapi.LikeItemRequestObject,
) (openapi.LikeItemResponseObject, error) {
	return openapi.LikeItem204Response{}, h.Items.LikeItem(ctx, getActor(ctx), request.ID)
}

// UnlikeItem handles DELETE /items/{id}/like.
func (h LikeHandler) UnlikeItem(
	ctx context.Context, request openapi.UnlikeItemRequestObject,
) (openapi.UnlikeItemResponseObject, error) {
	return openapi.UnlikeItem204Response{}, h.Items.UnlikeItem(ctx, getActor(ctx), request.ID)
}

// ListLikedItems handles GET /likes.
func (h LikeHandler) ListLikedItems(
	ctx context.Context, request openapi.ListLikedItemsRequestObject,
) (openapi.ListLikedItemsResponseObject, error) {
	page, err := h.Items.ListLikedItems(ctx, getActor(ctx), request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	summaries := mapSlice(page.Items, func(likedItem item.LikedItem) openapi.ItemSummary {
		return toItemSummaryResponse(likedItem.Summary)
	})
	return openapi.ListLikedItems200JSONResponse{Items: summaries, NextCursor: page.NextCursor}, nil
}
