// Command riverpost migrates the database and serves the API. Environment variables configure it;
// package config lists them.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"riverpost/server/internal/application"
	"riverpost/server/internal/clock"
	"riverpost/server/internal/config"
	"riverpost/server/internal/mail"
)

func main() {
	if err := runServer(); err != nil {
		fmt.Fprintln(os.Stderr, "riverpost:", err)
		os.Exit(1)
	}
}

func runServer() (err error) {
	if len(os.Args) > 1 {
		return fmt.Errorf("unexpected argument %q: settings are read from environment variables", os.Args[1])
	}
	settings, err := config.Load(os.Environ())
	if err != nil {
		return err
	}
	mailer, err := mail.NewSMTPMailer(settings.SMTP)
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel}))

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	app, err := application.New(ctx, application.Options{Config: settings, Clock: clock.System{}, Mailer: mailer, Logger: logger})
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, app.Close()) }()

	listener, err := net.Listen("tcp", settings.ListenAddress)
	if err != nil {
		return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
	}
	logger.Info("listening", "address", listener.Addr().String())
	return app.Run(ctx, listener)
}
