// Package testdb gives each test its own migrated database on the PostgreSQL server that
// DATABASE_URL names. A test fails if that server is unreachable.
package testdb

import (
	"context"
	"crypto/rand"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"riverpost/server/internal/clock"
	"riverpost/server/internal/database"
	"riverpost/server/internal/dbadmin"
)

// MaxConnections is the pool size of a test. It is small because tests run in parallel.
const MaxConnections = 5

// New creates a database and connects to it.
func New(t testing.TB, clk clock.Clock) *database.DB {
	t.Helper()
	return Open(t, Create(t), clk)
}

// Open connects to the database at url until the test ends.
func Open(t testing.TB, url string, clk clock.Clock) *database.DB {
	t.Helper()
	db, err := database.Open(t.Context(), url, MaxConnections, clk)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, db.Close()) })
	return db
}

// Create returns the URL of a migrated database that only this test uses until it ends.
func Create(t testing.TB) (url string) {
	t.Helper()
	slotID := reserveSlot(t)
	templateName, err := getTemplateName()
	require.NoError(t, err)

	name := templateName + "_" + slotID
	require.NoError(t, dbadmin.WithConnection(t.Context(), func(connection dbadmin.Connection) error {
		url = connection.BuildURL(name)
		return resetDatabase(t.Context(), connection, name, templateName)
	}))
	return url
}

// CreateEmpty returns the URL of a database without tables that exists until the test ends.
func CreateEmpty(t testing.TB) (url string) {
	t.Helper()
	reserveSlot(t)
	// The test's context is cancelled before its cleanup functions run.
	ctx := context.WithoutCancel(t.Context())

	name := buildDatabaseName(time.Now(), strings.ToLower(rand.Text()))
	require.NoError(t, dbadmin.WithConnection(ctx, func(connection dbadmin.Connection) error {
		url = connection.BuildURL(name)
		return connection.CreateDatabase(ctx, name, "template0")
	}))
	t.Cleanup(func() {
		require.NoError(t, dbadmin.WithConnection(ctx, func(connection dbadmin.Connection) error {
			return connection.DropDatabase(ctx, name)
		}))
	})
	return url
}
