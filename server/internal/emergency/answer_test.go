package emergency_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/emergency"
	"riverpost/server/internal/notification"
	"riverpost/server/internal/openapi"
)

func TestNewAnswerReplacesThePreviousOne(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	resident, alert := f.signInResident("Mary"), f.createAlert()
	f.admin.Put(getRecordPath(alert, resident), needHelp).RequireStatus(http.StatusOK)

	answerCheckIn(resident, alert, safe)

	assert.Equal(t, &openapi.CheckIn{Status: "safe", AnsweredAt: f.Clock.Now()}, getOwnCheckIn(resident, alert))
}

func TestMemberReadsOnlyTheirOwnAnswer(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	alert := f.createAlert()

	answerCheckIn(f.signInResident("Mary"), alert, needHelp)

	assert.Nil(t, getOwnCheckIn(f.signInResident("Ben"), alert))
}

func TestOlderAnswerDoesNotOverwriteANewerOne(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	resident, alert := f.signInResident("Mary"), f.createAlert()
	queuedAnswer := fields{"status": "safe", "answeredAt": f.Clock.Now()}
	f.Clock.Advance(time.Hour)
	f.admin.Put(getRecordPath(alert, resident), needHelp).RequireStatus(http.StatusOK)

	response := resident.Put(getCheckInPath(alert), queuedAnswer)

	response.RequireError(http.StatusConflict, "check_in_superseded")
	assert.Equal(t, openapi.CheckInStatusNeedHelp, getOwnCheckIn(resident, alert).Status)
}

func TestAnsweredAtIsClampedBetweenPublishingAndNow(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	resident, alert := f.signInResident("Mary"), f.createAlert()
	f.Clock.Advance(time.Hour)

	early := answerCheckIn(resident, alert, fields{"status": "safe", "answeredAt": time.Unix(0, 0)})
	late := answerCheckIn(resident, alert, fields{"status": "safe", "answeredAt": f.Clock.Now().AddDate(1, 0, 0)})

	assert.Equal(t, []time.Time{alert.PublishAt, f.Clock.Now()}, []time.Time{early.AnsweredAt, late.AnsweredAt})
}

func TestAnswerOutsideTheAudienceIsNotFound(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.SignInMember().Put(getCheckInPath(f.createAlert()), safe)

	response.RequireError(http.StatusNotFound, "item_not_found")
}

func TestAnswerRequiresARequestedCheckIn(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	alert := f.createAlert(fields{"checkInRequested": false})

	response := f.signInResident("Mary").Put(getCheckInPath(alert), safe)

	response.RequireError(http.StatusConflict, "check_in_not_requested")
}

func TestRequestForHelpIsAcceptedAfterTheAllClear(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	alert := f.createAlert()
	f.postUpdate(alert, allClear)

	answerCheckIn(f.signInResident("Mary"), alert, needHelp)

	assert.EqualValues(t, 1, f.getEmergency(alert).NeedHelpCount)
}

func TestRequestForHelpNotifiesAnAdminOutsideTheAudience(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	alert := f.createAlert()

	answerCheckIn(f.signInResident("Mary"), alert, needHelp)

	entries := f.GetInbox(f.admin).Items
	require.Len(t, entries, 1)
	assert.Equal(t, []string{"Someone needs help", "Mary", getAdminPath(alert) + "/check-in"},
		[]string{entries[0].Title, entries[0].Body, entries[0].Route})
}

func TestOnlyANewOrChangedRequestForHelpNotifies(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	resident, alert := f.signInResident("Mary"), f.createAlert()

	var notificationCounts []int
	for _, answer := range []fields{safe, needHelp, needHelp, {"status": "need_help", "note": "Water is rising"}} {
		answerCheckIn(resident, alert, answer)
		notificationCounts = append(notificationCounts, len(f.GetInbox(f.admin).Items))
	}

	assert.Equal(t, []int{0, 1, 1, 2}, notificationCounts)
}

func TestAnswerRefreshesTheScreensOfAdmins(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	resident, alert := f.signInResident("Mary"), f.createAlert()
	f.DrainOutbox()
	socket := f.OpenSocket(f.RegisterDevice(f.admin))

	answerCheckIn(resident, alert, safe)

	expectedResources := []notification.Resource{notification.ResourceEmergencies, notification.ResourceAdminSummary}
	assert.Equal(t, expectedResources, socket.ReadEvents().Resources)
}

func TestMemberSeesThatAnAdminRecordedTheirAnswer(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	resident, alert := f.signInResident("Mary"), f.createAlert()

	f.admin.Put(getRecordPath(alert, resident), safe).RequireStatus(http.StatusOK)

	assert.True(t, getOwnCheckIn(resident, alert).IsRecordedByAdmin)
}

func TestRecordingIsAuditedWithoutTheAnswer(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	resident := f.signInResident("Mary")

	f.admin.Put(getRecordPath(f.createAlert(), resident), needHelp).RequireStatus(http.StatusOK)

	event := f.RequireAuditEvent(emergency.ActionCheckInRecorded)
	assert.Equal(t, &resident.User.ID, event.SubjectID)
	assert.Empty(t, event.Details)
}

func TestRecordingForSomeoneOutsideTheAudienceIsNotFound(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.admin.Put(getRecordPath(f.createAlert(), f.SignInMember()), safe)

	response.RequireError(http.StatusNotFound, "user_not_found")
}
