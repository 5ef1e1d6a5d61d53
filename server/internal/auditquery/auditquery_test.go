package auditquery_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/audit"
	"riverpost/server/internal/form/formtest"
	"riverpost/server/internal/item/itemtest"
	"riverpost/server/internal/openapi"
	"riverpost/server/internal/paging"
)

func getPage(admin *apitest.Client, queryString string) paging.Page[openapi.AuditEvent] {
	return apitest.Decode[paging.Page[openapi.AuditEvent]](admin.Get("/admin/audit-events?"+queryString), http.StatusOK)
}

func getOnlyEvent(t *testing.T, admin *apitest.Client, action string) openapi.AuditEvent {
	t.Helper()
	events := getPage(admin, "action="+action).Items
	require.Len(t, events, 1)
	return events[0]
}

func listActions(admin *apitest.Client, queryString string) []string {
	var actions []string
	for _, event := range getPage(admin, queryString).Items {
		actions = append(actions, event.Action)
	}
	return actions
}

func updateUser(admin, subject *apitest.Client, changes apitest.Object) {
	admin.Patch("/admin/users/"+subject.User.ID.String(), changes).RequireStatus(http.StatusOK)
}

func TestEventsWithOneTimestampArePagedNewestFirst(t *testing.T) {
	t.Parallel()
	f := apitest.New(t)
	admin := f.SignInAdmin()
	for rowCount := range paging.PageSize + 1 {
		entry := audit.Entry{Action: "submissions_exported", Details: audit.Details{"rowCount": rowCount}}
		require.NoError(t, f.App.Audit.RecordEvent(t.Context(), admin.User, entry))
	}

	firstPage := getPage(admin, "")
	lastPage := getPage(admin, "cursor="+*firstPage.NextCursor)

	assert.EqualValues(t, paging.PageSize, firstPage.Items[0].Details["rowCount"])
	require.Len(t, lastPage.Items, 1)
	assert.EqualValues(t, 0, lastPage.Items[0].Details["rowCount"])
}

func TestPublishingEventNamesTheActorAndTheItem(t *testing.T) {
	t.Parallel()
	admin := apitest.New(t).SignInAdmin()
	itemtest.Create(admin, apitest.Object{"title": "Clinic hours"})

	event := getOnlyEvent(t, admin, "item_published")

	assert.Equal(t, new("Test Admin"), event.ActorName)
	assert.Equal(t, new("Clinic hours"), event.TargetName)
}

func TestMembershipEventNamesTheSubjectAndTheGroup(t *testing.T) {
	t.Parallel()
	f := apitest.New(t)
	admin := f.SignInAdmin()
	updateUser(admin, f.SignInMember(), apitest.Object{"groupIds": []any{f.CreateGroup("Elders").ID}})

	event := getOnlyEvent(t, admin, "group_member_added")

	assert.Equal(t, new("Test Member"), event.SubjectName)
	assert.Equal(t, new("Elders"), event.TargetName)
}

func TestReviewerChangeNamesTheNewReviewers(t *testing.T) {
	t.Parallel()
	admin := apitest.New(t).SignInAdmin()
	formtest.Update(admin, formtest.Create(admin, nil).ID, formtest.ChooseReviewers(admin))

	assert.Equal(t, []string{"Test Admin"}, getOnlyEvent(t, admin, "form_reviewers_changed").ReviewerNames)
}

func TestDeletedSubjectHasAnIDAndNoName(t *testing.T) {
	t.Parallel()
	f := apitest.New(t)
	admin, member := f.SignInAdmin(), f.SignInMember()
	updateUser(admin, member, apitest.Object{"isSuspended": true})
	require.NoError(t, f.DB.Session(t.Context()).Delete(&member.User).Error)

	event := getOnlyEvent(t, admin, "user_suspended")

	assert.Equal(t, &member.User.ID, event.SubjectID)
	assert.Nil(t, event.SubjectName)
}

func TestActionFilterMatchesEachListedAction(t *testing.T) {
	t.Parallel()
	f := apitest.New(t)
	admin := f.SignInAdmin()
	itemtest.Create(admin)
	updateUser(admin, f.SignInMember(), apitest.Object{"role": "admin", "isSuspended": true})

	assert.Equal(t, []string{"user_promoted", "item_published"}, listActions(admin, "action=item_published,user_promoted"))
}

func TestUserFilterMatchesActorAndSubject(t *testing.T) {
	t.Parallel()
	f := apitest.New(t)
	admin, clerk := f.SignInAdmin(), f.SignInMember()
	updateUser(admin, clerk, apitest.Object{"role": "admin"})
	updateUser(admin, f.SignInMember(), apitest.Object{"isSuspended": true})
	itemtest.Create(clerk)

	assert.Equal(t, []string{"item_published", "user_promoted"}, listActions(admin, "userId="+clerk.User.ID.String()))
}

func TestUserAndActionFiltersCombine(t *testing.T) {
	t.Parallel()
	f := apitest.New(t)
	admin := f.SignInAdmin()
	itemtest.Create(admin)
	itemtest.Create(f.SignInAdmin())
	updateUser(admin, f.SignInMember(), apitest.Object{"role": "admin"})

	assert.Equal(t, []string{"item_published"}, listActions(admin, "action=item_published&userId="+admin.User.ID.String()))
}
