package api

import (
	"context"
	"strings"

	"github.com/gofiber/fiber/v2"

	"riverpost/server/internal/apperror"
	"riverpost/server/internal/auth"
	"riverpost/server/internal/user"
)

var errAdminRequired = apperror.Forbidden("admin_required", "operation requires the admin role")

type sessionKey struct{}

// authorizeRequest rejects a request that does not meet access, and stores its session in the context.
func authorizeRequest(authService *auth.Service, access accessLevel) fiber.Handler {
	return func(c *fiber.Ctx) error {
		header := c.Get(fiber.HeaderAuthorization)
		if header == "" && access == accessOptionalToken {
			return c.Next()
		}
		scheme, token, _ := strings.Cut(header, " ")
		if !strings.EqualFold(scheme, "Bearer") {
			return auth.ErrUnauthenticated
		}
		session, err := authService.Authenticate(c.UserContext(), token)
		if err != nil {
			return err
		}
		if access == accessAdmin && !session.User.IsAdmin() {
			return errAdminRequired
		}
		c.SetUserContext(context.WithValue(c.UserContext(), sessionKey{}, session))
		return c.Next()
	}
}

// getSession returns the request's session, which is the zero Session for a visitor.
func getSession(ctx context.Context) auth.Session {
	session, _ := ctx.Value(sessionKey{}).(auth.Session)
	return session
}

// getActor returns the user who sent the request, which is the zero User for a visitor.
func getActor(ctx context.Context) user.User {
	return getSession(ctx).User
}
