// Package application builds the services, connects them to the API and runs them. Each feature
// area has one file here. The production server, the development server and the API tests all
// use this package, and differ only in the Options that they pass.
package application

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"github.com/gofiber/fiber/v2"

	"riverpost/server/internal/api"
	"riverpost/server/internal/clock"
	"riverpost/server/internal/config"
	"riverpost/server/internal/database"
	"riverpost/server/internal/mail"
	"riverpost/server/internal/migration"
)

// Options lists the settings and dependencies that an entry point chooses.
type Options struct {
	Config config.Config
	Clock  clock.Clock
	Mailer mail.Mailer
	Logger *slog.Logger
	// ExtendRouter, if not nil, registers middleware and routes that precede the API's.
	ExtendRouter func(fiber.Router)
	NotificationOptions
}

// Application is one replica of the server.
type Application struct {
	Options
	DB *database.DB

	AccountServices
	FileServices
	NotificationServices
	FormServices
	PostServices
	SupportServices
	DocumentServices
	EmergencyServices
	PeopleServices
	RosterServices
	PrivacyServices

	handlers   api.Handlers
	httpServer *fiber.App
	jobs       []*job
	startHooks []func(ctx context.Context) error
	workers    []func(ctx context.Context)
	stopHooks  []func()
}

// New connects to the database, migrates it and builds the services. The caller calls Close.
func New(ctx context.Context, options Options) (*Application, error) {
	db, err := database.Open(ctx, options.Config.DatabaseURL, options.Config.DatabaseMaxConnections, options.Clock)
	if err != nil {
		return nil, fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	a := &Application{Options: options, DB: db}
	if err := migration.Run(ctx, db); err != nil {
		return nil, errors.Join(fmt.Errorf("migrate database: %w", err), a.Close())
	}
	if err := a.wireAreas(); err != nil {
		return nil, errors.Join(err, a.Close())
	}
	return a, nil
}

// Close releases the database connections. Call it after Run or Serve has returned.
func (a *Application) Close() error {
	return a.DB.Close()
}

func (a *Application) wireAreas() (err error) {
	// An area can use the services of the areas before it.
	wireFunctions := []func() error{
		a.wireAccounts,
		a.wireFiles,
		a.wireNotifications,
		a.wireForms,
		a.wirePosts,
		a.wireSupport,
		a.wireDocuments,
		a.wireEmergency,
		a.wirePeople,
		a.wireRoster,
		a.wirePrivacy,
		a.wireAdminHome,
	}
	for _, wireArea := range wireFunctions {
		if err := wireArea(); err != nil {
			return err
		}
	}
	a.httpServer, err = api.New(api.Options{
		Handlers:       &a.handlers,
		Auth:           a.Auth,
		Idempotency:    a.Idempotency,
		Logger:         a.Logger,
		TrustedProxies: a.Config.TrustedProxies,
		ExtendRouter:   a.ExtendRouter,
	})
	return err
}
