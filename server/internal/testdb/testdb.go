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

// Create returns the URL of a migrated database that exists until the test ends.
func Create(t testing.TB) string {
	t.Helper()
	reserveSlot(t)
	templateName, err := getTemplateName()
	require.NoError(t, err)
	return cloneDatabase(t, templateName)
}

// CreateEmpty returns the URL of a database without tables that exists until the test ends.
func CreateEmpty(t testing.TB) string {
	t.Helper()
	reserveSlot(t)
	return cloneDatabase(t, "template0")
}

// reserveSlot holds a slot until the test ends. A test must call t.Parallel before it, or it would
// hold the slot while it is paused.
func reserveSlot(t testing.TB) {
	t.Helper()
	slot, err := acquireSlot()
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, slot.Unlock()) })
}

func cloneDatabase(t testing.TB, templateName string) string {
	t.Helper()
	// The test's context is cancelled before its cleanup functions run.
	ctx := context.WithoutCancel(t.Context())
	name := buildDatabaseName(time.Now(), strings.ToLower(rand.Text()))

	var url string
	require.NoError(t, dbadmin.WithConnection(ctx, func(connection dbadmin.Connection) error {
		url = connection.BuildURL(name)
		return connection.CreateDatabase(ctx, name, templateName)
	}))
	t.Cleanup(func() {
		require.NoError(t, dbadmin.WithConnection(ctx, func(connection dbadmin.Connection) error {
			return connection.DropDatabase(ctx, name)
		}))
	})
	return url
}
