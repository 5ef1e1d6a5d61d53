package database_test

import (
	"context"
	"errors"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/clock/clocktest"
	"riverpost/server/internal/database"
	"riverpost/server/internal/testdb"
	"riverpost/server/internal/user"
)

func insertGroup(ctx context.Context, db *database.DB, name string) error {
	return db.Session(ctx).Create(&user.Group{ID: uuid.New(), Name: name}).Error
}

func TestNestedTransactionRollsBackWithTheOuterOne(t *testing.T) {
	t.Parallel()
	db := testdb.New(t, clocktest.New())
	outerError := errors.New("outer transaction failed")

	err := db.RunInTransaction(t.Context(), func(ctx context.Context) error {
		require.NoError(t, db.RunInTransaction(ctx, func(ctx context.Context) error { return insertGroup(ctx, db, "Elders") }))
		return outerError
	})

	require.ErrorIs(t, err, outerError)
	assert.True(t, database.IsNotFound(db.Session(t.Context()).Take(&user.Group{}).Error))
}

func TestLockRequiresATransaction(t *testing.T) {
	t.Parallel()
	db := testdb.New(t, clocktest.New())

	assert.ErrorContains(t, db.Lock(t.Context(), "admins"), "requires a transaction")
}

func TestCreatedAtIsTheClocksTimeInUTC(t *testing.T) {
	t.Parallel()
	clock := clocktest.New()
	db := testdb.New(t, clock)
	require.NoError(t, insertGroup(t.Context(), db, "Elders"))

	var group user.Group
	require.NoError(t, db.Session(t.Context()).Take(&group).Error)

	assert.Equal(t, clock.Now(), group.CreatedAt)
	assert.Same(t, time.UTC, group.CreatedAt.Location())
}

func TestDuplicateKeyIsAUniqueViolation(t *testing.T) {
	t.Parallel()
	db := testdb.New(t, clocktest.New())
	require.NoError(t, insertGroup(t.Context(), db, "Elders"))

	err := insertGroup(t.Context(), db, "ELDERS")

	assert.True(t, database.IsUniqueViolation(err))
	assert.False(t, database.IsUnavailable(err))
}

func TestTerminatedConnectionIsReportedAsUnavailable(t *testing.T) {
	t.Parallel()
	db := testdb.New(t, clocktest.New())

	err := db.Session(t.Context()).Exec("SELECT pg_terminate_backend(pg_backend_pid())").Error

	assert.True(t, database.IsUnavailable(err), "error: %v", err)
}

func TestTextArrayRoundTripsSpecialCharacters(t *testing.T) {
	t.Parallel()
	db := testdb.New(t, clocktest.New())
	expected := database.TextArray{"", "NULL", `a,"b"\{c}`, " ᐊ "}

	var actual database.TextArray
	require.NoError(t, db.Session(t.Context()).Raw("SELECT ?::text[]", expected).Row().Scan(&actual))

	assert.Equal(t, expected, actual)
}

func TestNilUUIDArrayIsAnEmptyArray(t *testing.T) {
	t.Parallel()
	db := testdb.New(t, clocktest.New())

	var isEmpty bool
	require.NoError(t, db.Session(t.Context()).Raw("SELECT ?::uuid[] = '{}'", database.UUIDArray(nil)).Row().Scan(&isEmpty))

	assert.True(t, isEmpty)
}
