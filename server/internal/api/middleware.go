package api

import (
	"context"
	"strings"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/compress"
	"github.com/gofiber/fiber/v2/middleware/etag"
)

// listMiddleware returns the middleware of op in the order in which it runs.
func listMiddleware(op operation, options Options, limitSignIns fiber.Handler) []fiber.Handler {
	middleware := []fiber.Handler{setDeadline(handlerTimeout), setResponseHeaders(op)}
	if op.access == accessPublic && strings.HasPrefix(op.path, "/auth/") {
		middleware = append(middleware, limitSignIns)
	}
	if op.access != accessPublic {
		middleware = append(middleware, authorizeRequest(options.Auth, op.access))
		if op.isUpload || op.isStream {
			// Authorization keeps the short timeout, so an unresponsive database is reported promptly.
			middleware = append(middleware, setDeadline(transferTimeout))
		}
	}
	if len(op.parameters) > 0 {
		middleware = append(middleware, validateParameters(op.parameters))
	}

	switch {
	case op.isUpload:
		return append(middleware, openMultipartBody)
	case op.bodySchema != nil:
		middleware = append(middleware, validateJSONBody(op.bodySchema))
	default:
		middleware = append(middleware, ignoreBody)
	}

	switch {
	case op.isStream:
		// The remaining middleware would read the whole response into memory.
		return middleware
	case op.method == fiber.MethodGet:
		return append(middleware,
			compress.New(compress.Config{Level: compress.LevelBestSpeed}), etag.New(etag.Config{Weak: true}))
	default:
		return append(middleware, deduplicateWrites(options.Idempotency))
	}
}

// setDeadline bounds the handler's context, which Fiber does not cancel when the client disconnects.
// It replaces an earlier deadline.
func setDeadline(timeout time.Duration) fiber.Handler {
	return func(c *fiber.Ctx) error {
		ctx, cancel := context.WithTimeout(context.WithoutCancel(c.UserContext()), timeout)
		defer cancel()
		c.SetUserContext(ctx)
		return c.Next()
	}
}

// setResponseHeaders lets the phone's HTTP cache store and revalidate published content, and keeps
// personal records out of it, because that cache persists after sign-out.
func setResponseHeaders(op operation) fiber.Handler {
	cacheControl := "no-store"
	if op.method == fiber.MethodGet && op.access == accessOptionalToken {
		cacheControl = "private, no-cache"
	}
	return func(c *fiber.Ctx) error {
		c.Set(fiber.HeaderCacheControl, cacheControl)
		c.Set(fiber.HeaderXContentTypeOptions, "nosniff")
		return c.Next()
	}
}
