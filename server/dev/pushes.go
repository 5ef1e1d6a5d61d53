package main

import (
	"github.com/gofiber/fiber/v2"

	"riverpost/server/dev/fakepush"
	"riverpost/server/internal/application"
)

// recordPushes adds a push recorder to options and returns the handler of GET /dev/pushes.
func recordPushes(options *application.Options) fiber.Handler {
	recorder := &fakepush.Gateway{}
	options.WrapPushGateway = recorder.Wrap
	return func(c *fiber.Ctx) error { return c.JSON(recorder.ListCalls()) }
}
