package emergency_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/emergency"
	"riverpost/server/internal/openapi"
)

func (f fixture) postReminder(alert openapi.AdminItem) *apitest.Response {
	return f.admin.Post(getAdminPath(alert)+"/reminders", nil)
}

func TestReminderReachesThoseWhoHaveNotAnswered(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	resident := f.signInResident("Mary")

	response := f.postReminder(f.createAlert())

	assert.JSONEq(t, `{"recipientCount": 1}`, string(response.Body))
	assert.Len(t, f.GetInbox(resident).Items, 1)
	assert.Equal(t, []string{"Please tell us if you are safe: Evacuation order"}, f.listSubjects(resident))
}

func TestReminderSkipsThoseWhoHaveAnswered(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	resident, alert := f.signInResident("Mary"), f.createAlert()
	answerCheckIn(resident, alert, safe)

	f.postReminder(alert).RequireStatus(http.StatusOK)

	assert.Empty(t, f.GetInbox(resident).Items)
	assert.Empty(t, f.listSubjects(resident))
}

func TestSecondReminderRequiresTheMinimumInterval(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	alert := f.createAlert()
	f.postReminder(alert).RequireStatus(http.StatusOK)

	f.postReminder(alert).RequireError(http.StatusConflict, "check_in_reminded_recently")
	f.Clock.Advance(emergency.MinReminderInterval)
	f.postReminder(alert).RequireStatus(http.StatusOK)

	assert.Equal(t, new(f.Clock.Now()), f.getEmergency(alert).RemindedAt)
}

func TestEndedAlertRefusesReminders(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	alert := f.createAlert()

	f.postUpdate(alert, allClear)

	f.postReminder(alert).RequireError(http.StatusConflict, "emergency_not_active")
}
