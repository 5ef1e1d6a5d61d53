package api

import (
	"context"

	"riverpost/server/internal/item"
	"riverpost/server/internal/openapi"
)

// FeedHandler serves items to their readers.
type FeedHandler struct {
	Items *item.Service
}

// GetFeed handles GET /feed.
func (h FeedHandler) GetFeed(
	ctx context.Context, request openapi.GetFeedRequestObject,
) (openapi.GetFeedResponseObject, error) {
	feed, err := h.Items.GetFeed(ctx, getActor(ctx), item.FeedFilter{
		Category: item.Category(getValue(request.Params.Category)),
		Query:    request.Params.Query,
		Cursor:   request.Params.Cursor,
	})
	if err != nil {
		return nil, err
	}
	return openapi.GetFeed200JSONResponse{
		PinnedItems: mapSlice(feed.PinnedItems, toItemSummaryResponse),
		Items:       mapSlice(feed.Items, toItemSummaryResponse),
		NextCursor:  feed.NextCursor,
	}, nil
}

// ListItems handles GET /items.
func (h FeedHandler) ListItems(
	ctx context.Context, request openapi.ListItemsRequestObject,
) (openapi.ListItemsResponseObject, error) {
	details, err := h.Items.ListVisibleItems(ctx, getActor(ctx), request.Params.IDs)
	if err != nil {
		return nil, err
	}
	return openapi.ListItems200JSONResponse{Items: mapSlice(details, toItemResponse)}, nil
}

// GetItem handles GET /items/{id}.
func (h FeedHandler) GetItem(
	ctx context.Context, request openapi.GetItemRequestObject,
) (openapi.GetItemResponseObject, error) {
	detail, err := h.Items.GetVisibleItem(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetItem200JSONResponse(toItemResponse(detail)), nil
}
