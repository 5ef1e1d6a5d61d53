package main

import (
	"sync/atomic"
	"time"

	"github.com/gofiber/fiber/v2"

	"riverpost/server/internal/apperror"
	"riverpost/server/internal/application"
	"riverpost/server/internal/clock"
)

// offsetClock runs at the speed of the system clock, ahead of it or behind it.
type offsetClock struct {
	offsetNanoseconds atomic.Int64
}

// Now implements clock.Clock.
func (o *offsetClock) Now() time.Time {
	return clock.System{}.Now().Add(time.Duration(o.offsetNanoseconds.Load()))
}

// setOffset handles PUT /dev/clock {offsetSeconds}. It runs the periodic jobs before it responds,
// so that whatever became due has happened.
func (o *offsetClock) setOffset(c *fiber.Ctx, app *application.Application) error {
	var body struct {
		OffsetSeconds *float64 `json:"offsetSeconds"`
	}
	if err := c.BodyParser(&body); err != nil || body.OffsetSeconds == nil {
		return apperror.InvalidField("offsetSeconds", "invalid", "value must be a number")
	}
	offset := time.Duration(*body.OffsetSeconds * float64(time.Second)).Truncate(time.Microsecond)
	o.offsetNanoseconds.Store(offset.Nanoseconds())
	if err := app.RunJobs(c.UserContext()); err != nil {
		return err
	}
	return c.JSON(fiber.Map{"now": o.Now()})
}
