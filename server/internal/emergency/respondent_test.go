package emergency_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/openapi"
	"riverpost/server/internal/paging"
	"riverpost/server/internal/user"
)

func (f fixture) getRespondentPage(alert openapi.AdminItem, query string) openapi.ListRespondents200JSONResponse {
	response := f.admin.Get(getAdminPath(alert) + "/check-ins?" + query)
	return apitest.Decode[openapi.ListRespondents200JSONResponse](response, http.StatusOK)
}

func (f fixture) listNames(alert openapi.AdminItem, query string) []string {
	var names []string
	for _, respondent := range f.getRespondentPage(alert, query).Items {
		names = append(names, respondent.DisplayName)
	}
	return names
}

// createAnsweredAlert returns an alert with two safe residents, one who needs help and three
// who have not answered.
func (f fixture) createAnsweredAlert() openapi.AdminItem {
	alert := f.createAlert()
	answerCheckIn(f.signInResident("Zoë"), alert, safe)
	answerCheckIn(f.signInResident("Ann"), alert, safe)
	answerCheckIn(f.signInResident("Mary"), alert, needHelp)
	for _, displayName := range []string{"Zoey", "Ben", "Cora"} {
		f.signInResident(displayName)
	}
	return alert
}

func TestCountsPartitionTheAudience(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	detail := f.getEmergency(f.createAnsweredAlert())

	assert.Equal(t, []int64{2, 1, 3}, []int64{detail.SafeCount, detail.NeedHelpCount, detail.NoAnswerCount})
}

func TestStatusSelectsItsRespondentsByName(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	alert := f.createAnsweredAlert()

	assert.Equal(t, []string{"Ann", "Zoë"}, f.listNames(alert, "status=safe"))
	assert.Equal(t, []string{"Mary"}, f.listNames(alert, "status=need_help"))
	assert.Equal(t, []string{"Ben", "Cora", "Zoey"}, f.listNames(alert, "status=no_answer"))
}

func TestSearchCoversEveryStatusAndIgnoresAccents(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	assert.Equal(t, []string{"Zoë", "Zoey"}, f.listNames(f.createAnsweredAlert(), "query=ZOE"))
}

func TestOldestRequestForHelpIsFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	alert := f.createAlert()

	answerCheckIn(f.signInResident("Zoë"), alert, needHelp)
	f.Clock.Advance(time.Minute)
	answerCheckIn(f.signInResident("Ann"), alert, needHelp)

	assert.Equal(t, []string{"Zoë", "Ann"}, f.listNames(alert, "status=need_help"))
}

func TestRequestForHelpStaysListedAfterLeavingTheAudience(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	resident, alert := f.signInResident("Mary"), f.createAlert()
	answerCheckIn(resident, alert, needHelp)

	require.NoError(t, f.DB.Session(t.Context()).Delete(&user.Membership{}, "user_id = ?", resident.User.ID).Error)

	assert.Equal(t, []string{"Mary"}, f.listNames(alert, "status=need_help"))
}

func TestSuspendedAccountIsNotCountedAsUnanswered(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.SuspendUser(f.signInResident("Mary"))

	assert.Zero(t, f.getEmergency(f.createAlert()).NoAnswerCount)
}

func TestNextCursorContinuesTheRespondents(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	alert := f.createAlert()
	f.createResidents(paging.PageSize)
	f.signInResident("Zoë")

	nextCursor := f.getRespondentPage(alert, "status=no_answer").NextCursor

	require.NotNil(t, nextCursor)
	assert.Equal(t, []string{"Zoë"}, f.listNames(alert, "status=no_answer&cursor="+*nextCursor))
}
