package apitest

import (
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"riverpost/server/internal/application"
)

// CountQueries returns the number of read queries that run sends through app. That replica does
// not serve, so no worker adds to the count.
func (f *Fixture) CountQueries(run func(app *application.Application)) int {
	f.t.Helper()
	app, err := application.New(f.t.Context(), f.App.Options)
	require.NoError(f.t, err)
	defer func() { require.NoError(f.t, app.Close()) }()

	queryCount := 0
	countQuery := func(query *gorm.DB) {
		// GORM builds a subquery with a dry run.
		if !query.DryRun {
			queryCount++
		}
	}
	callbacks := app.DB.Session(f.t.Context()).Callback()
	require.NoError(f.t, callbacks.Query().Register("count_query", countQuery))
	require.NoError(f.t, callbacks.Row().Register("count_query", countQuery))

	run(app)
	return queryCount
}
