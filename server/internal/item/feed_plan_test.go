package item_test

import (
	"context"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/item"
)

// With these statistics, a planner that sees the current time expects no pinned item.
const insertExpiredAlertsSQL = `
	INSERT INTO items (id, category, title, excerpt, body, search_text, audience, status, publish_at, updated_at,
		notify, is_emergency, check_in_requested, expires_at)
	SELECT gen_random_uuid(), 'news', 'Notice', '', repeat('word ', 100), '', 'public', 'published', to_timestamp(n),
		to_timestamp(n), FALSE, n % 20 = 0, FALSE, CASE WHEN n % 20 = 0 THEN to_timestamp(n) END
	FROM generate_series(1, 2000) AS n`

func TestFeedQueryReusesAGenericPlan(t *testing.T) {
	t.Parallel()
	// PostgreSQL plans the first five executions of a statement separately.
	const executionCount = 6
	f := newFixture(t)
	f.ExecuteSQL(insertExpiredAlertsSQL + "; ANALYZE items")

	// A transaction keeps every query on one connection.
	var genericPlanCount int
	require.NoError(t, f.App.DB.RunInTransaction(t.Context(), func(ctx context.Context) error {
		for range executionCount {
			_, err := f.App.Items.GetFeed(ctx, f.admin.User, item.FeedFilter{})
			require.NoError(t, err)
		}
		return f.App.DB.Session(ctx).Table("pg_prepared_statements").Select("generic_plans").
			Where("strpos(statement, ?) > 0", "WITH pinned").Scan(&genericPlanCount).Error
	}))

	assert.Positive(t, genericPlanCount)
}
