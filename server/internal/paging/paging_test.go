package paging_test

import (
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/clock/clocktest"
	"riverpost/server/internal/database"
	"riverpost/server/internal/paging"
	"riverpost/server/internal/testdb"
)

type entry struct {
	ID        uuid.UUID
	CreatedAt time.Time
}

// createEntries returns a database with rowCount entries that share two times, a microsecond apart.
func createEntries(t *testing.T, rowCount int) *database.DB {
	t.Helper()
	db := testdb.New(t, clocktest.New())
	require.NoError(t, db.Session(t.Context()).Exec("CREATE TABLE entries (id uuid, created_at timestamptz)").Error)
	require.NoError(t, db.Session(t.Context()).Exec(`INSERT INTO entries
		SELECT gen_random_uuid(), timestamptz '2027-01-01' + n % 2 * interval '1 microsecond'
		FROM generate_series(1, ?) AS n`, rowCount).Error)
	return db
}

func listPages(t *testing.T, db *database.DB, isDescending bool) [][]entry {
	t.Helper()
	order := paging.Order[entry, time.Time]{
		KeyColumn: "created_at", IDColumn: "id", Descending: isDescending,
		GetCursor: func(row entry) paging.Cursor[time.Time] {
			return paging.Cursor[time.Time]{Key: row.CreatedAt, ID: row.ID}
		},
	}
	var pages [][]entry
	for cursor := new(""); cursor != nil; {
		page, err := order.FindPage(db.Session(t.Context()), *cursor)
		require.NoError(t, err)
		pages, cursor = append(pages, page.Items), page.NextCursor
	}
	return pages
}

func TestPagesContainEveryRowOnceInOrder(t *testing.T) {
	t.Parallel()
	db := createEntries(t, 45)

	for ordering, isDescending := range map[string]bool{"created_at, id": false, "created_at DESC, id DESC": true} {
		var rows []entry
		require.NoError(t, db.Session(t.Context()).Order(ordering).Find(&rows).Error)

		assert.Equal(t, slices.Collect(slices.Chunk(rows, 20)), listPages(t, db, isDescending), ordering)
	}
}

func TestFullLastPageHasNoNextCursor(t *testing.T) {
	t.Parallel()

	assert.Len(t, listPages(t, createEntries(t, 40), true), 2)
}
