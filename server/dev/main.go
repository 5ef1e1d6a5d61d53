// Command dev is the development server: the production application with a recording mailer, an
// adjustable clock and the /dev routes that expose them. Anyone who can reach it can sign in as
// any user, so it must never serve real data.
package main

import (
	"cmp"
	"context"
	"errors"
	"flag"
	"fmt"
	"io"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/gofiber/fiber/v2"

	"riverpost/server/internal/application"
	"riverpost/server/internal/config"
)

// signingKey is fixed, so that sessions survive a restart.
const signingKey = "riverpost-development-signing-key"

// maxDatabaseConnections is small, because the acceptance tests run several servers at once.
const maxDatabaseConnections = 8

func main() {
	databaseName := flag.String("database", "",
		"use the database with this `name` on the server of DATABASE_URL, and create it if it is missing")
	isTemporary := flag.Bool("temporary", false, "use a new database and storage directory, and remove both on exit")
	flag.Parse()

	if err := runServer(*databaseName, *isTemporary); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(databaseName string, isTemporary bool) (err error) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM, syscall.SIGHUP)
	defer stop()

	data, err := prepareDataStore(ctx, databaseName, isTemporary)
	if err != nil {
		return err
	}
	if isTemporary {
		defer func() { err = errors.Join(err, removeDataStore(context.WithoutCancel(ctx), data)) }()
	}

	app, err := newApplication(ctx, data, os.Stdout)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, app.Close()) }()

	listener, err := net.Listen("tcp", cmp.Or(os.Getenv("LISTEN_ADDRESS"), config.DefaultListenAddress))
	if err != nil {
		return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
	}
	fmt.Printf("listening on http://%s\n", listener.Addr())
	return app.Run(ctx, listener)
}

// newApplication builds the application with the stand-ins. Sign-in codes are printed to output.
func newApplication(ctx context.Context, data dataStore, output io.Writer) (app *application.Application, err error) {
	clock := &offsetClock{}
	mailer := &printingMailer{output: output}
	options := application.Options{
		Config: config.Config{
			DatabaseURL:            data.databaseURL,
			DatabaseMaxConnections: maxDatabaseConnections,
			JWTSecret:              signingKey,
			StorageDirectory:       data.storageDirectory,
		},
		Clock:  clock,
		Mailer: mailer,
		Logger: slog.New(slog.NewTextHandler(os.Stderr, nil)),
	}
	listPushes := recordPushes(&options)
	options.ExtendRouter = func(router fiber.Router) {
		router.Use(allowLoopbackOrigins())
		router.Get("/dev/mail", mailer.listMail)
		router.Get("/dev/pushes", listPushes)
		router.Put("/dev/clock", func(c *fiber.Ctx) error { return clock.setOffset(c, app) })
	}
	return application.New(ctx, options)
}
