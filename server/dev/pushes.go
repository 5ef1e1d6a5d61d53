package main

import (
	"github.com/gofiber/fiber/v2"

	"riverpost/server/internal/application"
)

// recordPushes adds a push recorder to options and returns the handler of GET /dev/pushes.
func recordPushes(_ *application.Options) fiber.Handler {
	return func(*fiber.Ctx) error { return fiber.ErrNotFound }
}
