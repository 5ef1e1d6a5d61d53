package api_test

import (
	"bytes"
	"fmt"
	"log/slog"
	"net/http"
	"testing"

	"github.com/gofiber/fiber/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/application"
	"riverpost/server/internal/dbadmin"
	"riverpost/server/internal/mail/mailtest"
	"riverpost/server/internal/openapi"
)

// startDatabaseOutage closes the connections to the fixture's database and refuses new ones, until
// the returned function is called.
func startDatabaseOutage(t *testing.T, f *apitest.Fixture) (endOutage func()) {
	t.Helper()
	name := f.DB.Session(t.Context()).Migrator().CurrentDatabase()
	executeStatement := func(format string) {
		require.NoError(t, dbadmin.WithConnection(t.Context(), func(connection dbadmin.Connection) error {
			_, err := connection.Exec(t.Context(), fmt.Sprintf(format, name))
			return err
		}))
	}
	executeStatement("ALTER DATABASE %s ALLOW_CONNECTIONS false")
	executeStatement("SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity " +
		"WHERE datname = '%s' AND backend_type = 'client backend'")
	return func() { executeStatement("ALTER DATABASE %s ALLOW_CONNECTIONS true") }
}

func TestRequestsGet503DuringADatabaseOutageAndSucceedAfterIt(t *testing.T) {
	t.Parallel()
	f := apitest.New(t)
	member := f.SignInMember()

	endOutage := startDatabaseOutage(t, f)
	// Each request can remove one closed connection from the pool.
	for range f.App.Config.DatabaseMaxConnections + 1 {
		member.Get("/me").RequireError(http.StatusServiceUnavailable, "database_unavailable")
	}

	endOutage()
	member.Get("/me").RequireStatus(http.StatusOK)
}

func TestDatabaseOutageFailsReadinessButNotLiveness(t *testing.T) {
	t.Parallel()
	f := apitest.New(t)
	f.Visitor.Get("/readyz").RequireStatus(http.StatusOK)

	endOutage := startDatabaseOutage(t, f)
	defer endOutage()

	f.Visitor.Get("/readyz").RequireError(http.StatusServiceUnavailable, "database_unavailable")
	f.Visitor.Get("/healthz").RequireStatus(http.StatusOK)
}

func TestPanicIsAnInternalErrorWithoutDetails(t *testing.T) {
	t.Parallel()
	f := apitest.New(t, func(options *application.Options) {
		options.ExtendRouter = func(router fiber.Router) {
			router.Get("/panic", func(*fiber.Ctx) error { panic("internal detail") })
		}
	})

	response := f.Visitor.Get("/panic")

	response.RequireError(http.StatusInternalServerError, "internal_error")
	assert.NotContains(t, string(response.Body), "internal detail")
}

func TestLogsContainNoCodeTokenOrAddress(t *testing.T) {
	t.Parallel()
	var logs bytes.Buffer
	f := apitest.New(t, func(options *application.Options) {
		options.Logger = slog.New(slog.NewTextHandler(&logs, &slog.HandlerOptions{Level: slog.LevelDebug}))
	})
	session := apitest.Decode[openapi.Session](f.SignInByEmail("mary@example.org"), http.StatusOK)
	client := f.NewClient(session.Token)
	client.Get("/me?query=mary@example.org").RequireStatus(http.StatusOK)
	client.Get("/mary@example.org").RequireStatus(http.StatusNotFound)
	client.Patch("/me", apitest.Object{"phone": "mary@example.org"}).RequireStatus(http.StatusBadRequest)

	f.Stop()

	require.Contains(t, logs.String(), "route=/auth/verify")
	for _, value := range []string{"mary@", session.Token, mailtest.FindSignInCode(f.Mailer.ListMessages("")[0])} {
		assert.NotContains(t, logs.String(), value)
	}
}
