// Package search filters queries by the text that a user searches for.
package search

import (
	"cmp"
	"strings"

	"github.com/jackc/pgx/v5"
	"gorm.io/gorm"

	"riverpost/server/internal/text"
)

// ignoredPunctuation is trimmed from both ends of a search word.
const ignoredPunctuation = `,.;:!?"“”`

// Filter adds condition to query once for each word of searchQuery, so the words match in any
// order. The one parameter of condition is a LIKE pattern for the folded text that contains the
// word, as in "users.search_text LIKE ?". A blank searchQuery adds nothing.
func Filter(query *gorm.DB, condition, searchQuery string) *gorm.DB {
	for word := range strings.FieldsSeq(searchQuery) {
		// "Joe, Mary" must match "Mary Joe".
		word = cmp.Or(strings.Trim(word, ignoredPunctuation), word)
		query = query.Where(condition, text.BuildContainsPattern(word)).Scopes(disablePlanCache)
	}
	return query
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
