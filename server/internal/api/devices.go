package api

import (
	"context"

	"riverpost/server/internal/device"
	"riverpost/server/internal/inbox"
	"riverpost/server/internal/notification"
	"riverpost/server/internal/openapi"
	"riverpost/server/internal/push"
)

// DeviceHandler serves device registration and the pushes that a device missed.
type DeviceHandler struct {
	Devices *device.Service
	Inbox   *inbox.Service
}

// RegisterDevice handles PUT /devices.
func (h DeviceHandler) RegisterDevice(
	ctx context.Context, request openapi.RegisterDeviceRequestObject,
) (openapi.RegisterDeviceResponseObject, error) {
	registration := device.Device{
		Token:    getValue(request.Body.Token),
		Platform: string(request.Body.Platform),
		Topics:   mapSlice(request.Body.Topics, func(topic openapi.ItemCategory) string { return string(topic) }),
	}
	if session := getSession(ctx); !session.User.IsVisitor() {
		registration.SessionID, registration.UserID = &session.ID, &session.User.ID
	}
	registered, err := h.Devices.RegisterDevice(ctx, registration)
	if err != nil {
		return nil, err
	}
	return openapi.RegisterDevice200JSONResponse{
		UserID:    registered.UserID,
		Token:     registered.Token,
		Platform:  request.Body.Platform,
		Topics:    request.Body.Topics,
		UpdatedAt: registered.UpdatedAt,
	}, nil
}

// UnregisterDevice handles POST /devices/unregister.
func (h DeviceHandler) UnregisterDevice(
	ctx context.Context, request openapi.UnregisterDeviceRequestObject,
) (openapi.UnregisterDeviceResponseObject, error) {
	if err := h.Devices.UnregisterDevice(ctx, request.Body.Token); err != nil {
		return nil, err
	}
	return openapi.UnregisterDevice204Response{}, nil
}

// ListRecentPushes handles GET /devices/pushes.
func (h DeviceHandler) ListRecentPushes(
	ctx context.Context, request openapi.ListRecentPushesRequestObject,
) (openapi.ListRecentPushesResponseObject, error) {
	caller, err := h.Devices.Authenticate(ctx, request.Params.DeviceToken)
	if err != nil {
		return nil, err
	}
	notifications, err := h.Inbox.ListRecentNotifications(ctx, caller)
	if err != nil {
		return nil, err
	}
	return openapi.ListRecentPushes200JSONResponse{Items: mapSlice(notifications, toPushResponse)}, nil
}

func toPushResponse(source notification.Notification) openapi.Push {
	payload := push.NewPayload(source)
	return openapi.Push{
		ID:          payload.ID,
		Kind:        string(payload.Kind),
		Title:       payload.Title,
		Body:        payload.Body,
		Route:       payload.Route,
		IsEmergency: payload.IsEmergency,
		CreatedAt:   payload.CreatedAt,
	}
}
