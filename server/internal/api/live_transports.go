package api

import (
	"context"
	"fmt"
	"io"
	"sync"

	"github.com/fasthttp/websocket"
	fiberwebsocket "github.com/gofiber/contrib/websocket"
	"github.com/gofiber/fiber/v2"

	"riverpost/server/internal/live"
)

var webSocketConfig = fiberwebsocket.Config{
	Subprotocols: []string{"riverpost.v1"},
	// Clients send only control frames, and a write buffer is held only during a write.
	ReadBufferSize:  128,
	WriteBufferPool: &sync.Pool{},
}

// upgradeToWebSocket requires the server's KeepHijackedConns. Its handler returns at once, which
// releases the request's memory for the life of the connection.
func upgradeToWebSocket(c *fiber.Ctx, hub *live.Hub, token string) error {
	return fiberwebsocket.New(func(socket *fiberwebsocket.Conn) {
		go serveWebSocket(socket.Conn, hub, token)
	}, webSocketConfig)(c)
}

func serveWebSocket(socket *websocket.Conn, hub *live.Hub, token string) {
	release := hub.Connect(token, webSocketTransport{socket: socket})
	defer release()
	// NextReader answers pings, and returns when the connection ends or the client sends a
	// message, which the protocol does not allow.
	_, _, _ = socket.NextReader()
}

type webSocketTransport struct {
	socket *websocket.Conn
}

// WriteFrame sets no deadline, because those timers cost a tenth of a fan-out. A blocked write ends
// when the hub closes the connection at live.MaxPendingFrameCount, which heartbeats count toward.
func (t webSocketTransport) WriteFrame(frame []byte) error {
	return t.socket.WriteMessage(websocket.TextMessage, frame)
}

func (t webSocketTransport) Close() {
	t.socket.Close()
}

func serveEventStream(ctx context.Context, output io.Writer, hub *live.Hub, token string) error {
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	release := hub.Connect(token, eventStreamTransport{output: output, cancel: cancel})
	<-ctx.Done()
	release()

	_, err := io.WriteString(output, "event: end\ndata: {}\n\n")
	return err
}

type eventStreamTransport struct {
	output io.Writer
	cancel context.CancelFunc
}

func (t eventStreamTransport) WriteFrame(frame []byte) error {
	_, err := fmt.Fprintf(t.output, "data: %s\n\n", frame)
	return err
}

func (t eventStreamTransport) Close() {
	t.cancel()
}
