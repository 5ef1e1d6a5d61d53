package api

import (
	"context"

	"riverpost/server/internal/inbox"
	"riverpost/server/internal/openapi"
)

// NotificationHandler serves the Inbox.
type NotificationHandler struct {
	Inbox *inbox.Service
}

// ListNotifications handles GET /notifications.
func (h NotificationHandler) ListNotifications(
	ctx context.Context, request openapi.ListNotificationsRequestObject,
) (openapi.ListNotificationsResponseObject, error) {
	page, err := h.Inbox.ListEntries(ctx, getActor(ctx), request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	return openapi.ListNotifications200JSONResponse{
		Items:       mapSlice(page.Items, toNotificationResponse),
		NextCursor:  page.NextCursor,
		UnreadCount: page.UnreadCount,
	}, nil
}

// MarkNotificationsRead handles POST /notifications/read.
func (h NotificationHandler) MarkNotificationsRead(
	ctx context.Context, request openapi.MarkNotificationsReadRequestObject,
) (openapi.MarkNotificationsReadResponseObject, error) {
	var err error
	if request.Body.IDs == nil {
		err = h.Inbox.MarkAllRead(ctx, getActor(ctx))
	} else {
		err = h.Inbox.MarkRead(ctx, getActor(ctx), *request.Body.IDs)
	}
	if err != nil {
		return nil, err
	}
	return openapi.MarkNotificationsRead204Response{}, nil
}

func toNotificationResponse(entry inbox.Entry) openapi.NotificationLog {
	return openapi.NotificationLog{
		ID:        entry.ID,
		UserID:    entry.UserID,
		ItemID:    entry.ItemID,
		Kind:      string(entry.Kind),
		Title:     entry.Title,
		Body:      entry.Body,
		Route:     entry.Route,
		CreatedAt: entry.CreatedAt,
		ReadAt:    entry.ReadAt,
	}
}
