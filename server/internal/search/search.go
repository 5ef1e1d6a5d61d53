// Package search filters queries by the text that a user searches for.
package search

import (
	"github.com/jackc/pgx/v5"
	"gorm.io/gorm"

	"riverpost/server/internal/text"
)

// Filter adds condition to query. The one parameter of condition is a LIKE pattern for the folded
// text that contains term, as in "users.search_text LIKE ?".
func Filter(query *gorm.DB, condition, term string) *gorm.DB {
	return query.Where(condition, text.BuildContainsPattern(term)).Scopes(disablePlanCache)
}

// disablePlanCache runs query as an unnamed statement. After five executions of a prepared one,
// PostgreSQL may keep one plan for every pattern, but a rare term needs the trigram index and a
// common one the index of the sort order.
func disablePlanCache(query *gorm.DB) *gorm.DB {
	// pgx reads the mode from the first argument. GORM builds a subquery with a dry run.
	if len(query.Statement.Vars) == 0 && !query.DryRun {
		query.Statement.Vars = []any{pgx.QueryExecModeCacheDescribe}
	}
	return query
}
