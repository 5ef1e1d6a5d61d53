package emergency_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/emergency"
	"riverpost/server/internal/item/itemtest"
)

func TestAllClearUnpinsTheAlert(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	resident, alert := f.signInResident("Mary"), f.createAlert()

	f.postUpdate(alert, allClear)

	assert.Empty(t, listPinnedItems(resident))
	assert.Equal(t, new(f.Clock.Now()), getItem(resident, alert).EndedAt)
}

func TestAllClearIsAudited(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.postUpdate(f.createAlert(), allClear)

	assert.Equal(t, &f.admin.User.ID, f.RequireAuditEvent(emergency.ActionEnded).ActorID)
}

func TestEndedAlertRefusesUpdates(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	alert := f.createAlert()
	f.postUpdate(alert, allClear)

	response := f.admin.Post(getAdminPath(alert)+"/updates", fields{"kind": "update", "text": "Road closed"})

	response.RequireError(http.StatusConflict, "emergency_ended")
}

func TestEditWithoutExpiryKeepsTheAllClear(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	alert := f.createAlert()
	f.postUpdate(alert, allClear)

	itemtest.Update(f.admin, alert.ID, fields{"isEmergency": true})

	assert.NotNil(t, f.getEmergency(alert).EndedAt)
}

func TestEditWithALaterExpiryReopensTheAlert(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	alert := f.createAlert()
	f.postUpdate(alert, allClear)

	itemtest.Update(f.admin, alert.ID, fields{"isEmergency": true, "expiresAt": f.Clock.Now().Add(time.Hour)})

	assert.Nil(t, f.getEmergency(alert).EndedAt)
}

func TestOneOfTwoConcurrentAllClearsSucceeds(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	alert := f.createAlert()
	postAllClear := func() *apitest.Response { return f.admin.Post(getAdminPath(alert)+"/updates", allClear) }

	statuses := apitest.RunConcurrently(postAllClear, postAllClear)

	assert.ElementsMatch(t, []int{http.StatusCreated, http.StatusConflict}, statuses)
}
