package api

import (
	"context"
	"io"
	"strings"

	"github.com/gofiber/fiber/v2"

	"riverpost/server/internal/device"
	"riverpost/server/internal/live"
	"riverpost/server/internal/openapi"
)

// LiveHandler serves the WebSocket and the event stream.
type LiveHandler struct {
	Devices *device.Service
	Hub     *live.Hub
}

// OpenWebSocket handles GET /websocket.
func (h LiveHandler) OpenWebSocket(
	ctx context.Context, request openapi.OpenWebSocketRequestObject,
) (openapi.OpenWebSocketResponseObject, error) {
	_, token, _ := strings.Cut(request.Params.SecWebSocketProtocol, ",")
	caller, err := h.Devices.Authenticate(ctx, strings.TrimSpace(token))
	if err != nil {
		return nil, err
	}
	return fiberResponse(func(c *fiber.Ctx) error { return upgradeToWebSocket(c, h.Hub, caller.Token) }), nil
}

// OpenEventStream handles GET /event-stream.
func (h LiveHandler) OpenEventStream(
	ctx context.Context, request openapi.OpenEventStreamRequestObject,
) (openapi.OpenEventStreamResponseObject, error) {
	caller, err := h.Devices.Authenticate(ctx, request.Params.DeviceToken)
	if err != nil {
		return nil, err
	}
	return streamResponse{
		ContentType: "text/event-stream; charset=utf-8",
		// Without this header, nginx buffers the stream.
		Headers: map[string]string{"X-Accel-Buffering": "no"},
		Body: pipeBody(ctx, func(ctx context.Context, output io.Writer) error {
			return serveEventStream(ctx, output, h.Hub, caller.Token)
		}),
	}, nil
}

func (r fiberResponse) VisitOpenWebSocketResponse(c *fiber.Ctx) error { return r.send(c) }

func (r streamResponse) VisitOpenEventStreamResponse(c *fiber.Ctx) error { return r.send(c) }
