// Package apitest runs the real application on a loopback port for tests. Each fixture has its own
// database, clock and mailer, and every response is validated against openapi.yaml.
package apitest

import (
	"context"
	"crypto/rand"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/application"
	"riverpost/server/internal/clock/clocktest"
	"riverpost/server/internal/community"
	"riverpost/server/internal/config"
	"riverpost/server/internal/database"
	"riverpost/server/internal/mail/mailtest"
	"riverpost/server/internal/testdb"
)

const requestTimeout = time.Minute

// Option changes the options of the application before it starts.
type Option = func(*application.Options)

// Fixture is one running replica. Its workers run, but its periodic jobs run only through RunJobs.
type Fixture struct {
	App    *application.Application
	DB     *database.DB
	Clock  *clocktest.Clock
	Mailer *mailtest.Recorder
	// URL has the form http://127.0.0.1:port.
	URL string
	// Visitor sends requests without a token.
	Visitor *Client

	t          testing.TB
	httpClient *http.Client
	stop       func()
}

// New starts an installation without accounts, whose community is set up with the open policy in
// America/Vancouver.
func New(t testing.TB, options ...Option) *Fixture {
	t.Helper()
	f := NewEmpty(t, options...)
	settings := community.Settings{ID: 1, Name: "Test Nation", TimeZone: "America/Vancouver", SetUpAt: new(f.Clock.Now())}
	require.NoError(t, f.DB.Session(t.Context()).Updates(&settings).Error)
	return f
}

// NewEmpty starts an installation that nobody has set up.
func NewEmpty(t testing.TB, options ...Option) *Fixture {
	t.Helper()
	f := &Fixture{t: t, Clock: clocktest.New(), Mailer: &mailtest.Recorder{}}
	f.startApplication(options, application.Options{
		Config: config.Config{
			DatabaseURL:            testdb.Create(t),
			DatabaseMaxConnections: testdb.MaxConnections,
			JWTSecret:              rand.Text() + rand.Text(),
			StorageDirectory:       t.TempDir(),
		},
		Clock:  f.Clock,
		Mailer: f.Mailer,
		Logger: slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})),
	})
	return f
}

// StartReplica starts another replica with the options of f: the same database, storage directory,
// clock and mailer. After Stop, it is a restart.
func (f *Fixture) StartReplica(options ...Option) *Fixture {
	f.t.Helper()
	replica := &Fixture{t: f.t, Clock: f.Clock, Mailer: f.Mailer}
	replica.startApplication(options, f.App.Options)
	return replica
}

// Stop shuts the replica down and closes DB. It is called when the test ends, if not before.
func (f *Fixture) Stop() {
	f.stop()
}

// RunJobs runs every periodic job once.
func (f *Fixture) RunJobs() {
	f.t.Helper()
	require.NoError(f.t, f.App.RunJobs(f.t.Context()))
}

func (f *Fixture) startApplication(overrides []Option, options application.Options) {
	f.t.Helper()
	for _, override := range overrides {
		override(&options)
	}
	app, err := application.New(f.t.Context(), options)
	require.NoError(f.t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(f.t, err)

	f.App, f.DB, f.URL = app, app.DB, "http://"+listener.Addr().String()
	// Without keep-alives the transport opens no spare connection, which would delay the shutdown.
	f.httpClient = &http.Client{Transport: &http.Transport{DisableKeepAlives: true}, Timeout: requestTimeout}
	f.Visitor = f.NewClient("")

	ctx, cancel := context.WithCancel(context.WithoutCancel(f.t.Context()))
	serveResult := make(chan error, 1)
	go func() { serveResult <- app.Serve(ctx, listener) }()
	f.stop = sync.OnceFunc(func() {
		cancel()
		assert.NoError(f.t, <-serveResult)
		assert.NoError(f.t, app.Close())
	})
	f.t.Cleanup(f.stop)
	// The first response shows that the start hooks have run.
	f.Visitor.Get("/healthz").RequireStatus(http.StatusOK)
}
