package migration_test

import (
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/clock/clocktest"
	"riverpost/server/internal/migration"
	"riverpost/server/internal/testdb"
)

func TestConcurrentRunsMigrateOnce(t *testing.T) {
	t.Parallel()
	db := testdb.Open(t, testdb.CreateEmpty(t), clocktest.New())

	var runs sync.WaitGroup
	for range 3 {
		runs.Go(func() { assert.NoError(t, migration.Run(t.Context(), db)) })
	}
	runs.Wait()

	var communityRowCount int64
	require.NoError(t, db.Session(t.Context()).Table("community").Count(&communityRowCount).Error)
	assert.EqualValues(t, 1, communityRowCount)
}

func TestEveryForeignKeyToUsersAllowsDeletion(t *testing.T) {
	t.Parallel()
	db := testdb.New(t, clocktest.New())

	var blockingConstraints []string
	require.NoError(t, db.Session(t.Context()).Raw(`SELECT conname FROM pg_constraint
		WHERE contype = 'f' AND confrelid = 'users'::regclass AND confdeltype NOT IN ('c', 'n')`,
	).Scan(&blockingConstraints).Error)

	assert.Empty(t, blockingConstraints, "expected ON DELETE CASCADE or ON DELETE SET NULL")
}

func TestEveryForeignKeyIsIndexed(t *testing.T) {
	t.Parallel()
	db := testdb.New(t, clocktest.New())

	var unindexedConstraints []string
	require.NoError(t, db.Session(t.Context()).Raw(`SELECT conname FROM pg_constraint
		WHERE contype = 'f' AND NOT EXISTS (SELECT FROM pg_index WHERE indrelid = conrelid AND indkey[0] = ANY(conkey))`,
	).Scan(&unindexedConstraints).Error)

	assert.Empty(t, unindexedConstraints)
}
