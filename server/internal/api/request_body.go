package api

import (
	"context"
	"errors"
	"io"
	"mime/multipart"
	"net/http"
	"time"

	"github.com/gofiber/fiber/v2"

	"riverpost/server/internal/apperror"
)

const (
	maxJSONBodyBytes = 1 << 20
	// maxMultipartBodyBytes is a 10 MiB file plus the multipart framing and fields.
	maxMultipartBodyBytes = 11 << 20
	maxDiscardedBodyBytes = 32 << 20
)

var errBodyIncomplete = fiber.NewError(fiber.StatusRequestTimeout, "request body was not received completely")

type multipartReaderKey struct{}

// openBody detaches the body stream from the request, so that nothing else reads it without a limit.
func openBody(c *fiber.Ctx, maxBytes int) (io.Reader, error) {
	if encoding := c.Get(fiber.HeaderContentEncoding); encoding != "" && encoding != "identity" {
		return nil, apperror.UnsupportedType("unsupported_media_type", "Content-Encoding is not supported in requests")
	}
	if c.Request().Header.ContentLength() > maxBytes {
		return nil, newBodyTooLargeError(maxBytes)
	}
	stream := c.Request().BodyStream()
	if stream == nil {
		return http.NoBody, nil
	}
	return &limitedBody{stream: stream, maxBytes: maxBytes}, c.Request().CloseBodyStream()
}

// limitedBody enforces the size limit on a chunked body, and reports read errors as the client's.
type limitedBody struct {
	stream    io.Reader
	maxBytes  int
	readBytes int
}

func (b *limitedBody) Read(buffer []byte) (int, error) {
	byteCount, err := b.stream.Read(buffer)
	b.readBytes += byteCount
	if b.readBytes > b.maxBytes {
		return 0, newBodyTooLargeError(b.maxBytes)
	}
	if err != nil && !errors.Is(err, io.EOF) {
		return byteCount, errBodyIncomplete
	}
	return byteCount, err
}

func newBodyTooLargeError(maxBytes int) error {
	return apperror.TooLarge("body_too_large", "request body exceeds maximum %d bytes", maxBytes)
}

// openMultipartBody prepares the reader that getMultipartReader returns.
func openMultipartBody(c *fiber.Ctx) error {
	boundary := string(c.Request().Header.MultipartFormBoundary())
	if boundary == "" {
		return apperror.UnsupportedType("unsupported_media_type", "Content-Type must be multipart/form-data with a boundary")
	}
	body, err := openBody(c, maxMultipartBodyBytes)
	if err != nil {
		return err
	}
	if err := c.Context().SetReadDeadline(time.Now().Add(transferTimeout)); err != nil {
		return err
	}
	c.SetUserContext(context.WithValue(c.UserContext(), multipartReaderKey{}, multipart.NewReader(body, boundary)))
	return c.Next()
}

// getMultipartReader returns the body of an upload as it arrives. Handlers use it instead of the
// generated request's Body, which would need the whole upload in memory.
func getMultipartReader(ctx context.Context) *multipart.Reader {
	return ctx.Value(multipartReaderKey{}).(*multipart.Reader)
}

// ignoreBody hides the body of a request whose operation defines none.
func ignoreBody(c *fiber.Ctx) error {
	c.Request().ResetBody()
	return c.Next()
}

// discardUnreadBody reads the rest of a rejected request. Closing a connection with unread data
// resets it, and the client would then report a network error instead of the response.
func discardUnreadBody(c *fiber.Ctx) error {
	stream, contentLength := c.Request().BodyStream(), c.Request().Header.ContentLength()
	err := c.Next()
	if err != nil && stream != nil && contentLength <= maxDiscardedBodyBytes {
		// After a read error, fasthttp closes the connection.
		_, _ = io.CopyN(io.Discard, stream, maxDiscardedBodyBytes)
	}
	return err
}
