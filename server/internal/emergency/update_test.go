package emergency_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/notification"
	"riverpost/server/internal/openapi"
)

func getItem(client *apitest.Client, alert openapi.AdminItem) openapi.Item {
	return apitest.Decode[openapi.Item](client.Get(getItemPath(alert)), http.StatusOK)
}

func listPinnedItems(client *apitest.Client) []openapi.ItemSummary {
	return apitest.Decode[openapi.FeedPage](client.Get("/feed"), http.StatusOK).PinnedItems
}

func TestReadersSeeUpdatesNewestFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	alert := f.createAlert()

	f.postUpdate(alert, fields{"kind": "update", "text": "Road closed"})
	f.postUpdate(alert, fields{"kind": "update", "text": " Road open "})

	updates := getItem(f.signInResident("Mary"), alert).Updates
	require.Len(t, updates, 2)
	assert.Equal(t, []string{"Road open", "Road closed"}, []string{updates[0].Text, updates[1].Text})
}

func TestUpdateChangesUpdatedAtInTheFeed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	alert := f.createAlert()
	f.Clock.Advance(time.Minute)

	f.postUpdate(alert, fields{"kind": "update", "text": "Road closed"})

	assert.Equal(t, f.Clock.Now(), listPinnedItems(f.signInResident("Mary"))[0].UpdatedAt)
}

func TestUpdateWithNotifyReachesInboxAndEmail(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct{ expectedBody, expectedSubject string }{
		"update":    {"Emergency update: Stay tuned", "Emergency update: Evacuation order"},
		"extension": {"Emergency update: Extended until Friday, January 22", "Emergency update: Evacuation order"},
		"all_clear": {"All clear: Stay tuned", "All clear: Evacuation order"},
	}
	for kind, testCase := range testCases {
		t.Run(kind, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			resident, nextWeek := f.signInResident("Mary"), f.Clock.Now().AddDate(0, 0, 7)

			f.postUpdate(f.createAlert(), fields{"kind": kind, "text": "Stay tuned", "expiresAt": nextWeek, "notify": true})

			entries := f.GetInbox(resident).Items
			require.Len(t, entries, 1)
			assert.Contains(t, entries[0].Body, testCase.expectedBody)
			assert.Equal(t, []string{testCase.expectedSubject}, f.listSubjects(resident))
		})
	}
}

func TestUpdateWithoutNotifyOnlyRefreshesReaders(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	resident, alert := f.signInResident("Mary"), f.createAlert()
	f.DrainOutbox()
	socket := f.OpenSocket(f.RegisterDevice(resident))

	f.postUpdate(alert, fields{"kind": "update", "text": "Road closed"})

	events := socket.ReadEvents()
	assert.Contains(t, events.Resources, notification.ResourceItem)
	assert.Empty(t, events.PushTitles)
	assert.Empty(t, f.listSubjects(resident))
}

func TestResentUpdateIsPostedOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	alert := f.createAlert()
	admin := f.admin.WithHeader("Idempotency-Key", uuid.NewString())

	for range 2 {
		admin.Post(getAdminPath(alert)+"/updates", allClear).RequireStatus(http.StatusCreated)
	}

	assert.Len(t, f.getEmergency(alert).Updates, 1)
}

func TestInvalidUpdateNamesItsField(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	alert, now := f.createAlert(), f.Clock.Now()
	testCases := []struct {
		input                       fields
		expectedField, expectedCode string
	}{
		{fields{"kind": "update", "text": " "}, "text", "required"},
		{fields{"kind": "extension"}, "expiresAt", "required"},
		{fields{"kind": "extension", "expiresAt": now}, "expiresAt", "not_in_future"},
		{fields{"kind": "extension", "expiresAt": alert.ExpiresAt}, "expiresAt", "not_after_expiry"},
		{fields{"kind": "extension", "expiresAt": now.AddDate(2, 0, 0)}, "expiresAt", "extension_too_long"},
	}

	for _, testCase := range testCases {
		response := f.admin.Post(getAdminPath(alert)+"/updates", testCase.input)
		response.RequireFieldError(testCase.expectedField, testCase.expectedCode)
	}
}

func TestOnlyAPublishedEmergencyTakesUpdates(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, overrides := range []fields{{"status": "draft"}, {"isEmergency": false}} {
		response := f.admin.Post(getAdminPath(f.createAlert(overrides))+"/updates", allClear)
		response.RequireError(http.StatusNotFound, "item_not_found")
	}
}

func TestExtensionPinsAnExpiredAlertAgain(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	alert := f.createAlert()
	f.Clock.Set(alert.ExpiresAt.Add(time.Hour))

	f.postUpdate(alert, fields{"kind": "extension", "expiresAt": f.Clock.Now().Add(time.Hour)})

	assert.Len(t, listPinnedItems(f.signInResident("Mary")), 1)
}
