package api

import (
	"bytes"
	"context"
	"crypto/sha256"
	"regexp"

	"github.com/gofiber/fiber/v2"

	"riverpost/server/internal/apperror"
	"riverpost/server/internal/idempotency"
)

const idempotencyKeyHeader = "Idempotency-Key"

var idempotencyKeyPattern = regexp.MustCompile(`^[[:print:]]{1,200}$`)

// deduplicateWrites runs the handler at most once per user and Idempotency-Key. The handler's
// context then carries the transaction that stores the key.
func deduplicateWrites(service *idempotency.Service) fiber.Handler {
	return func(c *fiber.Ctx) error {
		key, actor := c.Get(idempotencyKeyHeader), getActor(c.UserContext())
		if key == "" || actor.IsVisitor() {
			return c.Next()
		}
		if !idempotencyKeyPattern.MatchString(key) {
			return apperror.InvalidField(idempotencyKeyHeader, "invalid", "value must be at most 200 printable ASCII characters")
		}

		request := idempotency.Request{UserID: actor.ID, Key: key, Hash: hashRequest(c)}
		response, err := service.RunOnce(c.UserContext(), request, func(ctx context.Context) (idempotency.Response, error) {
			c.SetUserContext(ctx)
			if err := c.Next(); err != nil {
				return idempotency.Response{}, err
			}
			return idempotency.Response{Status: c.Response().StatusCode(), Body: bytes.Clone(c.Response().Body())}, nil
		})
		if err != nil {
			return err
		}
		if len(response.Body) > 0 {
			c.Set(fiber.HeaderContentType, fiber.MIMEApplicationJSON)
		}
		return c.Status(response.Status).Send(response.Body)
	}
}

func hashRequest(c *fiber.Ctx) []byte {
	hash := sha256.New()
	hash.Write([]byte(c.Method() + " " + c.OriginalURL() + "\n"))
	hash.Write(c.Request().Body())
	return hash.Sum(nil)
}
