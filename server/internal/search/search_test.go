package search_test

import (
	"context"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"riverpost/server/internal/clock/clocktest"
	"riverpost/server/internal/database"
	"riverpost/server/internal/search"
	"riverpost/server/internal/testdb"
	"riverpost/server/internal/user/usertest"
)

const nameCondition = "name LIKE ?"

func createGroups(t *testing.T) *database.DB {
	t.Helper()
	db := testdb.New(t, clocktest.New())
	for _, name := range []string{"youth council", "elders council", "youth camp"} {
		usertest.CreateGroup(t, db, name)
	}
	return db
}

func listNames(t *testing.T, query *gorm.DB) []string {
	t.Helper()
	var names []string
	require.NoError(t, query.Pluck("name", &names).Error)
	return names
}

func TestTwoFiltersMustBothMatch(t *testing.T) {
	t.Parallel()
	query := createGroups(t).Session(t.Context()).Table("groups")

	query = search.Filter(search.Filter(query, nameCondition, "Youth"), nameCondition, "COUNCIL")

	assert.Equal(t, []string{"youth council"}, listNames(t, query))
}

func TestFilteredQueryCanBeASubquery(t *testing.T) {
	t.Parallel()
	session := createGroups(t).Session(t.Context())

	subquery := search.Filter(session.Table("groups").Select("id"), nameCondition, "camp")

	assert.Equal(t, []string{"youth camp"}, listNames(t, session.Table("groups").Where("id IN (?)", subquery)))
}

func TestFilteredQueryIsNotPrepared(t *testing.T) {
	t.Parallel()
	db := createGroups(t)

	// A transaction keeps both queries on one connection.
	require.NoError(t, db.RunInTransaction(t.Context(), func(ctx context.Context) error {
		listNames(t, search.Filter(db.Session(ctx).Table("groups"), nameCondition, "camp"))

		prepared := db.Session(ctx).Table("pg_prepared_statements").Where("strpos(statement, ?) > 0", "name LIKE")
		assert.Empty(t, listNames(t, prepared))
		return nil
	}))
}
