package api

import (
	"context"
	"errors"
	"math"
	"net/http"
	"strconv"
	"strings"

	"github.com/gofiber/fiber/v2"

	"riverpost/server/internal/apperror"
	"riverpost/server/internal/database"
	"riverpost/server/internal/openapi"
)

var statusByKind = map[apperror.Kind]int{
	apperror.KindInvalid:         fiber.StatusBadRequest,
	apperror.KindUnauthorized:    fiber.StatusUnauthorized,
	apperror.KindForbidden:       fiber.StatusForbidden,
	apperror.KindNotFound:        fiber.StatusNotFound,
	apperror.KindConflict:        fiber.StatusConflict,
	apperror.KindTooLarge:        fiber.StatusRequestEntityTooLarge,
	apperror.KindUnsupportedType: fiber.StatusUnsupportedMediaType,
	apperror.KindRateLimited:     fiber.StatusTooManyRequests,
	apperror.KindUnavailable:     fiber.StatusServiceUnavailable,
}

// sendError is Fiber's error handler: every error response is written here.
func sendError(c *fiber.Ctx, err error) error {
	if appError, ok := errors.AsType[*apperror.Error](err); ok && appError.RetryAfter > 0 {
		c.Set(fiber.HeaderRetryAfter, strconv.Itoa(int(math.Ceil(appError.RetryAfter.Seconds()))))
	}
	c.Set(fiber.HeaderCacheControl, "no-store")
	status, body := toErrorResponse(err)
	return c.Status(status).JSON(body)
}

// toErrorResponse maps err to a status and a body. The text of an unexpected error is not sent.
func toErrorResponse(err error) (int, openapi.APIError) {
	if appError, ok := errors.AsType[*apperror.Error](err); ok {
		return statusByKind[appError.Kind], openapi.APIError{
			Code:        appError.Code,
			Message:     appError.Message,
			FieldErrors: mapSlice(appError.FieldErrors, toFieldErrorResponse),
		}
	}
	if fiberError, ok := errors.AsType[*fiber.Error](err); ok {
		code := strings.ToLower(strings.ReplaceAll(http.StatusText(fiberError.Code), " ", "_"))
		return fiberError.Code, openapi.APIError{Code: code, Message: fiberError.Message}
	}
	switch {
	case database.IsUnavailable(err):
		return fiber.StatusServiceUnavailable, openapi.APIError{Code: "database_unavailable", Message: "database is unavailable"}
	case errors.Is(err, context.DeadlineExceeded):
		return fiber.StatusServiceUnavailable, openapi.APIError{Code: "timeout", Message: "request deadline exceeded"}
	default:
		return fiber.StatusInternalServerError, openapi.APIError{Code: "internal_error", Message: "internal server error"}
	}
}

func toFieldErrorResponse(fieldError apperror.FieldError) openapi.FieldError {
	return openapi.FieldError{Field: fieldError.Field, Code: fieldError.Code, Message: fieldError.Message}
}
