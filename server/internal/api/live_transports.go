package api

import (
	"context"
	"fmt"
	"io"
	"net"
	"sync"
	"time"

	"github.com/gofiber/contrib/websocket"
	"github.com/gofiber/fiber/v2"

	"riverpost/server/internal/live"
)

var webSocketConfig = websocket.Config{
	Subprotocols: []string{"riverpost.v1"},
	// Clients send only control frames, and a write buffer is held only during a write.
	ReadBufferSize:  128,
	WriteBufferPool: &sync.Pool{},
}

func serveWebSocket(c *fiber.Ctx, hub *live.Hub, token string) error {
	networkConnection := c.Context().Conn()
	return websocket.New(func(socket *websocket.Conn) {
		release := hub.Connect(token, webSocketTransport{socket: socket, networkConnection: networkConnection})
		defer release()
		// NextReader answers pings, and returns when the connection ends or the client sends a
		// message, which the protocol does not allow.
		_, _, _ = socket.NextReader()
	}, webSocketConfig)(c)
}

type webSocketTransport struct {
	socket            *websocket.Conn
	networkConnection net.Conn
}

func (t webSocketTransport) WriteFrame(frame []byte) error {
	if err := t.socket.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return t.socket.WriteMessage(websocket.TextMessage, frame)
}

// Close uses networkConnection because fasthttp ignores Close on a hijacked connection.
func (t webSocketTransport) Close() {
	t.networkConnection.Close()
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
