package api

import (
	"bufio"
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"mime"
	"net"
	"runtime/debug"
	"time"

	"github.com/gofiber/fiber/v2"
)

// streamResponse sends a body without holding it in memory, as the generated responses would.
// An operation that returns it adds its generated Visit method, which calls send.
type streamResponse struct {
	ContentType string
	// FileName, if set, is sent in Content-Disposition.
	FileName string
	Headers  map[string]string
	// Body is closed when it has been sent or the client has disconnected.
	Body io.ReadCloser
	// Size is the length of Body in bytes, or 0 if it is unknown.
	Size int64
}

func (r streamResponse) send(c *fiber.Ctx) error {
	c.Set(fiber.HeaderContentType, r.ContentType)
	if r.FileName != "" {
		c.Set(fiber.HeaderContentDisposition, mime.FormatMediaType("attachment", map[string]string{"filename": r.FileName}))
	}
	for name, value := range r.Headers {
		c.Set(name, value)
	}

	body := streamedBody{ReadCloser: r.Body, connection: c.Context().Conn(), logger: getLogger(c)}
	if r.Size > 0 {
		return c.SendStream(body, int(r.Size))
	}
	c.Response().ImmediateHeaderFlush = true
	return c.SendStream(body)
}

// streamedBody restarts the write timeout for each chunk, so that a stream lasts while the client
// keeps reading. A read error closes the connection, and the client sees an incomplete response.
type streamedBody struct {
	io.ReadCloser
	connection net.Conn
	logger     *slog.Logger
}

func (b streamedBody) Read(buffer []byte) (int, error) {
	byteCount, err := b.ReadCloser.Read(buffer)
	if err != nil && !errors.Is(err, io.EOF) {
		b.logger.Error("response stream failed", "error", err)
	}
	if err := b.connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return 0, err
	}
	return byteCount, err
}

// pipeBody returns a Body for streamResponse that write produces in its own goroutine. The status
// is sent before write ends, so check access first. The context of write has no deadline, and is
// cancelled when the body is closed.
func pipeBody(ctx context.Context, write func(ctx context.Context, output io.Writer) error) io.ReadCloser {
	ctx, cancel := context.WithCancel(context.WithoutCancel(ctx))
	reader, writer := io.Pipe()
	go func() {
		defer func() {
			if value := recover(); value != nil {
				writer.CloseWithError(fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
			}
		}()
		writer.CloseWithError(write(ctx, writer))
	}()
	return pipedBody{ReadCloser: reader, cancel: cancel}
}

// openExportBody is pipeBody, but waits for the first byte. A failure before it is returned, so
// the client gets an error status instead of an incomplete response.
func openExportBody(ctx context.Context, write func(ctx context.Context, output io.Writer) error) (io.ReadCloser, error) {
	body := pipeBody(ctx, write)
	stopTimeout := context.AfterFunc(ctx, func() { body.Close() })
	defer stopTimeout()

	reader := bufio.NewReader(body)
	if _, err := reader.Peek(1); err != nil {
		return nil, errors.Join(err, ctx.Err(), body.Close())
	}
	return bufferedBody{Reader: reader, Closer: body}, nil
}

type bufferedBody struct {
	io.Reader
	io.Closer
}

type pipedBody struct {
	io.ReadCloser
	cancel context.CancelFunc
}

func (b pipedBody) Close() error {
	b.cancel()
	return b.ReadCloser.Close()
}

// fiberResponse is a response that needs the Fiber context, such as a WebSocket upgrade.
// An operation that returns it adds its generated Visit method, which calls send.
type fiberResponse func(c *fiber.Ctx) error

func (r fiberResponse) send(c *fiber.Ctx) error { return r(c) }
