package application

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// newBareApplication returns an Application without a database or areas, and a listener for it.
func newBareApplication(t *testing.T) (*Application, net.Listener) {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	return &Application{
		Options:    Options{Logger: slog.New(slog.DiscardHandler)},
		httpServer: fiber.New(fiber.Config{DisableStartupMessage: true}),
	}, listener
}

func TestShutdownLetsARequestInProgressFinish(t *testing.T) {
	app, listener := newBareApplication(t)
	ctx, beginShutdown := context.WithCancel(t.Context())
	defer beginShutdown()
	shutdownBegan := make(chan struct{})
	app.addStopHook(func() { close(shutdownBegan) })
	app.httpServer.Get("/", func(c *fiber.Ctx) error {
		beginShutdown()
		<-shutdownBegan
		return c.SendStatus(http.StatusNoContent)
	})
	serveResult := make(chan error)
	go func() { serveResult <- app.Serve(ctx, listener) }()

	response, err := http.Get("http://" + listener.Addr().String())

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusNoContent, response.StatusCode)
	assert.NoError(t, <-serveResult)
}

func TestServeWaitsForItsWorkers(t *testing.T) {
	app, listener := newBareApplication(t)
	ctx, beginShutdown := context.WithCancel(t.Context())
	defer beginShutdown()
	hasWorkerReturned := false
	app.addWorker(func(ctx context.Context) {
		beginShutdown()
		<-ctx.Done()
		hasWorkerReturned = true
	})

	require.NoError(t, app.Serve(ctx, listener))

	assert.True(t, hasWorkerReturned)
}

func TestScheduledJobRunsAgainAfterAPanic(t *testing.T) {
	app, listener := newBareApplication(t)
	ctx, beginShutdown := context.WithCancel(t.Context())
	defer beginShutdown()
	var runCount atomic.Int64
	app.addJob("panic once", time.Millisecond, func(context.Context) error {
		if runCount.Add(1) == 1 {
			panic("first run")
		}
		beginShutdown()
		return nil
	})

	require.NoError(t, app.Run(ctx, listener))

	assert.Greater(t, runCount.Load(), int64(1))
}
