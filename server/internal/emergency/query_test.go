package emergency_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/emergency"
	"riverpost/server/internal/openapi"
)

func TestListHasPublishedEmergenciesWithActiveOnesFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createAlert(fields{"title": "Active"})
	f.postUpdate(f.createAlert(fields{"title": "Ended"}), allClear)
	f.createAlert(fields{"status": "draft"})
	f.createAlert(fields{"isEmergency": false})

	page := apitest.Decode[openapi.ListEmergencies200JSONResponse](f.admin.Get("/admin/emergencies"), http.StatusOK)

	require.Len(t, page.Items, 2)
	assert.Equal(t, []string{"Active", "Ended"}, []string{page.Items[0].Title, page.Items[1].Title})
}

func TestSummaryHasActiveAlertsWithTheirRequestsForHelp(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.postUpdate(f.createAlert(), allClear)
	alert := f.createAnsweredAlert()

	summaries, err := f.App.Emergencies.GetSummary(t.Context())

	require.NoError(t, err)
	assert.Equal(t, []emergency.Summary{
		{ID: alert.ID, Title: alert.Title, ExpiresAt: *alert.ExpiresAt, CheckInRequested: true, NeedHelpCount: 1},
	}, summaries)
}
