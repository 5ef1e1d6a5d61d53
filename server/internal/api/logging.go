package api

import (
	"log/slog"
	"runtime/debug"
	"time"

	"github.com/gofiber/fiber/v2"
	fiberrecover "github.com/gofiber/fiber/v2/middleware/recover"
)

type loggerKey struct{}

// logRequests logs successes at level Debug, client errors at Info and server errors at Error.
// URLs and the messages of client errors can contain personal data, so it logs the route's
// pattern and the error's code instead.
func logRequests(logger *slog.Logger) fiber.Handler {
	return func(c *fiber.Ctx) error {
		c.Locals(loggerKey{}, logger)
		startedAt := time.Now()
		err := c.Next()

		attributes := []slog.Attr{
			slog.String("method", c.Method()),
			slog.String("route", c.Route().Path),
			slog.Int64("durationMs", time.Since(startedAt).Milliseconds()),
		}
		level, status := slog.LevelDebug, c.Response().StatusCode()
		if err != nil {
			errorStatus, body := toErrorResponse(err)
			level, status = slog.LevelInfo, errorStatus
			attributes = append(attributes, slog.String("errorCode", body.Code))
		}
		if status >= fiber.StatusInternalServerError {
			level = slog.LevelError
			attributes = append(attributes, slog.Any("error", err))
		}
		logger.LogAttrs(c.UserContext(), level, "request", append(attributes, slog.Int("status", status))...)
		return err
	}
}

// getLogger returns a logger for failures that occur after the handler of c has returned.
func getLogger(c *fiber.Ctx) *slog.Logger {
	return c.Locals(loggerKey{}).(*slog.Logger).With("route", c.Route().Path)
}

// recoverPanics converts a panic to an error, and logs its stack trace.
func recoverPanics(logger *slog.Logger) fiber.Handler {
	return fiberrecover.New(fiberrecover.Config{
		EnableStackTrace: true,
		StackTraceHandler: func(c *fiber.Ctx, _ any) {
			logger.Error("handler panicked", "route", c.Route().Path, "stack", string(debug.Stack()))
		},
	})
}
