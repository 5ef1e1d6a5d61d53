// Package api serves the HTTP API that openapi.yaml defines.
//
// A handler decodes its request, calls one service method and encodes the result. Timeouts,
// authorization, validation, idempotency and error mapping are middleware, which listMiddleware
// selects for each operation from its definition.
package api

import (
	"fmt"
	"log/slog"
	"net/netip"
	"time"

	"github.com/gofiber/fiber/v2"

	"riverpost/server"
	"riverpost/server/internal/auth"
	"riverpost/server/internal/idempotency"
)

const (
	// readTimeout limits the transfer of a request, and writeTimeout that of a response or, in a
	// streamed response, of one chunk.
	readTimeout  = 30 * time.Second
	writeTimeout = time.Minute
	idleTimeout  = 2 * time.Minute
	// handlerTimeout equals the app's request timeout, after which the client has aborted the request.
	handlerTimeout = 15 * time.Second
	// transferTimeout replaces readTimeout and handlerTimeout for an upload or a download.
	transferTimeout = 10 * time.Minute
)

// Options lists what New needs.
type Options struct {
	Handlers    *Handlers
	Auth        *auth.Service
	Idempotency *idempotency.Service
	Logger      *slog.Logger
	// TrustedProxies lists the networks whose X-Forwarded-For header is used.
	TrustedProxies []netip.Prefix
	// ExtendRouter, if not nil, registers middleware and routes that precede the API's.
	ExtendRouter func(fiber.Router)
}

// New returns a Fiber app that serves every operation of openapi.yaml.
func New(options Options) (*fiber.App, error) {
	document, err := server.LoadOpenAPI()
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	app := fiber.New(fiber.Config{
		ErrorHandler:          sendError,
		ReadTimeout:           readTimeout,
		WriteTimeout:          writeTimeout,
		IdleTimeout:           idleTimeout,
		CaseSensitive:         true,
		StrictRouting:         true,
		Immutable:             true,
		DisableStartupMessage: true,
		// Bodies are read only after authorization, and uploads are not buffered. In this mode
		// Fiber does not enforce BodyLimit; openBody does.
		StreamRequestBody:            true,
		DisablePreParseMultipartForm: true,
	})
	app.Server().CloseOnShutdown = true
	app.Server().KeepHijackedConns = true

	app.Use(logRequests(options.Logger), discardUnreadBody, recoverPanics(options.Logger))
	if options.ExtendRouter != nil {
		options.ExtendRouter(app)
	}
	registerOperations(app, document, options)
	return app, nil
}
