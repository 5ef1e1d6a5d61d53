package main

import (
	"net"
	"net/url"

	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/cors"
)

const preflightCacheSeconds = 3600

// allowLoopbackOrigins lets the browser preview call the API. The phone app needs no CORS, so the
// production server sends no such headers.
func allowLoopbackOrigins() fiber.Handler {
	return cors.New(cors.Config{
		AllowOriginsFunc: isLoopbackOrigin,
		ExposeHeaders:    "*",
		MaxAge:           preflightCacheSeconds,
	})
}

func isLoopbackOrigin(origin string) bool {
	parsed, err := url.Parse(origin)
	return err == nil && (parsed.Hostname() == "localhost" || net.ParseIP(parsed.Hostname()).IsLoopback())
}
