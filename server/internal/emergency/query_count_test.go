package emergency_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/application"
	"riverpost/server/internal/audience"
	"riverpost/server/internal/emergency"
	"riverpost/server/internal/item"
	"riverpost/server/internal/outbox"
)

func TestCheckInQueryCountDoesNotDependOnTheRespondentCount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	alert := f.createAlert()
	loadCheckIn := func(app *application.Application) {
		_, err := app.Emergencies.GetDetail(t.Context(), alert.ID)
		require.NoError(t, err)
		for _, status := range []emergency.Status{emergency.StatusNeedHelp, emergency.StatusNoAnswer, emergency.StatusSafe} {
			_, err := app.Emergencies.ListRespondents(t.Context(), alert.ID, emergency.RespondentFilter{Status: status})
			require.NoError(t, err)
		}
	}
	emptyListQueryCount := f.CountQueries(loadCheckIn)
	require.Positive(t, emptyListQueryCount)

	for range 5 {
		answerCheckIn(f.signInResident("Ann"), alert, safe)
		answerCheckIn(f.signInResident("Ben"), alert, needHelp)
		f.signInResident("Cora")
	}

	assert.Equal(t, emptyListQueryCount, f.CountQueries(loadCheckIn))
}

func TestPublishingEnqueuesOneEmailJobForAnyAudienceSize(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createResidents(emergency.EmailBatchSize + 1)
	f.Stop()
	// This replica does not serve, so no worker claims the jobs.
	app, err := application.New(t.Context(), f.App.Options)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, app.Close()) })

	_, err = app.Items.CreateItem(t.Context(), f.admin.User, uuid.New(), item.Input{
		Category: item.CategoryNews, Title: "Evacuation order", Status: item.StatusPublished,
		Audience: audience.Selection{Audience: audience.Members}, IsEmergency: true, Notify: true,
	})

	require.NoError(t, err)
	var emailJobs []outbox.Job
	query := app.DB.Session(t.Context()).Where("queue IN (?, ?)", emergency.MailingQueue, emergency.EmailBatchQueue)
	require.NoError(t, query.Find(&emailJobs).Error)
	assert.Len(t, emailJobs, 1)
}
