package application

import (
	"crypto/rand"
	"time"

	"riverpost/server/internal/api"
	"riverpost/server/internal/audit"
	"riverpost/server/internal/auth"
	"riverpost/server/internal/community"
	"riverpost/server/internal/idempotency"
	"riverpost/server/internal/profile"
)

// AccountServices holds the services for sign-in, and those that every other area uses.
type AccountServices struct {
	Audit       *audit.Service
	Auth        *auth.Service
	Community   *community.Service
	Idempotency *idempotency.Service
	Profiles    *profile.Service
}

func (a *Application) wireAccounts() error {
	a.Audit = &audit.Service{DB: a.DB}
	a.Auth = auth.NewService(a.DB, a.Clock, a.Mailer, auth.Options{
		Secret:              []byte(a.Config.JWTSecret),
		BootstrapAdminEmail: a.Config.BootstrapAdminEmail,
		Random:              rand.Reader,
	})
	a.Community = &community.Service{DB: a.DB, Clock: a.Clock, Audit: a.Audit}
	a.Idempotency = &idempotency.Service{DB: a.DB, Clock: a.Clock}
	a.Profiles = &profile.Service{DB: a.DB}

	a.handlers.HealthHandler = api.HealthHandler{DB: a.DB}
	a.handlers.AuthHandler = api.AuthHandler{Auth: a.Auth, Profiles: a.Profiles}
	a.handlers.ProfileHandler = api.ProfileHandler{Profiles: a.Profiles}
	a.handlers.CommunityHandler = api.CommunityHandler{Community: a.Community}

	a.addJob("delete expired sessions and sign-in codes", time.Hour, a.Auth.DeleteExpired)
	a.addJob("delete expired idempotency keys", time.Hour, a.Idempotency.DeleteExpired)
	return nil
}
