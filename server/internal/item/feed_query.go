package item

import (
	"strconv"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"riverpost/server/internal/audience"
	"riverpost/server/internal/database"
	"riverpost/server/internal/paging"
	"riverpost/server/internal/user"
)

// feedSQL returns the pinned items and one page of the others. Filtering all items by visibility
// would scan the whole table for a reader who sees few of them. Instead, it reads at most one page
// from the index range of each of the reader's audiences and groups, and merges those.
//
// Planning takes three times as long as execution. PostgreSQL reuses one generic plan only if the
// arguments do not lower the estimated cost, so hideFromPlanner wraps them and the limit is a literal.
const feedSQL = `
	WITH pinned AS (
		SELECT id FROM items WHERE is_emergency AND expires_at > @now AND @isVisible
	), page AS (
		SELECT newest.* FROM unnest(@audiences) AS reader (audience), LATERAL (
			SELECT publish_at, id FROM items
			WHERE audience = reader.audience AND status = 'published' AND @isInCategory
				AND (publish_at, id) < (@publishAt, @id) AND id NOT IN (SELECT id FROM pinned)
			ORDER BY publish_at DESC, id DESC LIMIT @limit
		) AS newest
		UNION
		SELECT newest.* FROM unnest(@groupIDs) AS reader (group_id), LATERAL (
			SELECT publish_at, item_id FROM item_groups
			WHERE group_id = reader.group_id AND status = 'published' AND @isInCategory
				AND (publish_at, item_id) < (@publishAt, @id) AND item_id NOT IN (SELECT id FROM pinned)
			ORDER BY publish_at DESC, item_id DESC LIMIT @limit
		) AS newest
		ORDER BY publish_at DESC, id DESC LIMIT @limit
	)
	SELECT ` + summaryColumns + `, @liked
	FROM items
	WHERE id = ANY (ARRAY(SELECT id FROM pinned UNION ALL SELECT id FROM page))
	ORDER BY publish_at DESC, id DESC`

func buildFeedQuery(
	actor user.User, category Category, upperBound paging.Cursor[time.Time], now time.Time,
) clause.NamedExpr {
	viewer := audience.NewViewer(actor)
	audiences := make(database.TextArray, len(viewer.Audiences))
	for index, value := range viewer.Audiences {
		audiences[index] = string(value)
	}
	isInCategory := gorm.Expr("TRUE")
	if category != "" {
		isInCategory = gorm.Expr("category = ?", hideFromPlanner(category, "text"))
	}

	return clause.NamedExpr{SQL: feedSQL, Vars: []any{map[string]any{
		"now":          hideFromPlanner(now, "timestamptz"),
		"isVisible":    BuildVisibleCondition(viewer, now),
		"audiences":    hideFromPlanner(audiences, "text[]"),
		"groupIDs":     hideFromPlanner(viewer.GroupIDs, "uuid[]"),
		"isInCategory": isInCategory,
		"publishAt":    hideFromPlanner(upperBound.Key, "timestamptz"),
		"id":           upperBound.ID,
		"limit":        gorm.Expr(strconv.Itoa(paging.PageSize + 1)),
		"liked":        gorm.Expr(likedColumn, actor.ID),
	}}}
}

// hideFromPlanner binds value in a subquery, whose result PostgreSQL does not use for estimates.
func hideFromPlanner(value any, sqlType string) clause.Expr {
	return gorm.Expr("(SELECT CAST(? AS "+sqlType+"))", value)
}
