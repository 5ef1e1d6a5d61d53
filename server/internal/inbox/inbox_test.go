package inbox_test

import (
	"net/http"
	"slices"
	"strconv"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/inbox"
	"riverpost/server/internal/item/itemtest"
	"riverpost/server/internal/notification"
	"riverpost/server/internal/notification/notificationtest"
	"riverpost/server/internal/openapi"
	"riverpost/server/internal/user"
)

var withNotify = apitest.Object{"notify": true}

func markRead(client *apitest.Client, body apitest.Object) {
	client.Post("/notifications/read", body).RequireStatus(http.StatusNoContent)
}

func TestEntryLinksToThePublishedItem(t *testing.T) {
	t.Parallel()
	f := notificationtest.New(t)
	member := f.SignInMember()

	job := itemtest.Create(f.SignInAdmin(), withNotify, apitest.Object{"category": "job", "title": "ᐊ nurse"})

	entries := f.GetInbox(member).Items
	require.Len(t, entries, 1)
	assert.Equal(t, openapi.NotificationLog{
		ID: entries[0].ID, UserID: member.User.ID, ItemID: &job.ID, Kind: "job", Title: "ᐊ nurse",
		Body: "New job posting", Route: "/items/" + job.ID.String(), CreatedAt: f.Clock.Now(),
	}, entries[0])
}

func TestInboxFillsForATopicThatIsSwitchedOff(t *testing.T) {
	t.Parallel()
	f := notificationtest.New(t)
	member := f.SignInMember()
	f.RegisterDevice(member, notification.KindJob)

	itemtest.Create(f.SignInAdmin(), withNotify, apitest.Object{"category": "news"})

	assert.Len(t, f.GetInbox(member).Items, 1)
}

func TestEntriesWithEqualTimesPageNewestFirstAndOnce(t *testing.T) {
	t.Parallel()
	f := notificationtest.New(t)
	member := f.SignInMember()
	var expectedBodies []string
	for index := range 25 {
		f.NotifyUser(member, strconv.Itoa(index))
		expectedBodies = slices.Insert(expectedBodies, 0, strconv.Itoa(index))
	}

	firstPage := f.GetInbox(member)
	require.NotNil(t, firstPage.NextCursor)
	response := member.Get("/notifications?cursor=" + *firstPage.NextCursor)
	secondPage := apitest.Decode[openapi.NotificationPage](response, http.StatusOK)

	var bodies []string
	for _, entry := range slices.Concat(firstPage.Items, secondPage.Items) {
		bodies = append(bodies, entry.Body)
	}
	assert.Equal(t, expectedBodies, bodies)
	assert.Nil(t, secondPage.NextCursor)
}

func TestUnreadCountStopsAtItsMaximum(t *testing.T) {
	t.Parallel()
	f := notificationtest.New(t)
	member := f.SignInMember()

	for range inbox.MaxUnreadCount + 1 {
		f.NotifyUser(member, "Printing")
	}

	assert.Equal(t, inbox.MaxUnreadCount, f.GetInbox(member).UnreadCount)
}

func TestEntryIsHiddenOnceTheUserCannotSeeTheItem(t *testing.T) {
	t.Parallel()
	f := notificationtest.New(t)
	elders := f.CreateGroup("Elders")
	member := f.SignInMember(elders)
	itemtest.Create(f.SignInAdmin(), withNotify, itemtest.AddressToGroups(elders))
	require.Len(t, f.GetInbox(member).Items, 1)

	require.NoError(t, f.DB.Session(t.Context()).Delete(&user.Membership{}, "user_id = ?", member.User.ID).Error)

	page := f.GetInbox(member)
	assert.Empty(t, page.Items)
	assert.Zero(t, page.UnreadCount)
}

func TestDemotedAdminKeepsOnlyTheEntriesAboutThemselves(t *testing.T) {
	t.Parallel()
	f := notificationtest.New(t)
	admin, otherAdmin := f.SignInAdmin(), f.SignInAdmin()
	f.SignInMember().Post("/tickets", apitest.Object{"subject": "Dialysis form", "text": "Help"}).RequireStatus(http.StatusCreated)
	thread := apitest.Object{"subject": "Staffing", "text": "Hello", "memberAdminIds": []uuid.UUID{admin.User.ID}}
	otherAdmin.Post("/admin/threads", thread).RequireStatus(http.StatusCreated)
	require.Len(t, f.GetInbox(admin).Items, 2)

	otherAdmin.Patch("/admin/users/"+admin.User.ID.String(), apitest.Object{"role": "member"}).RequireStatus(http.StatusOK)

	assert.Equal(t, []notification.Kind{notification.KindAdminRevoked}, f.ListInboxKinds(admin))
}

func TestMarkReadChangesOnlyTheListedEntry(t *testing.T) {
	t.Parallel()
	f := notificationtest.New(t)
	member := f.SignInMember()
	f.NotifyUser(member, "Older")
	f.NotifyUser(member, "Newer")

	markRead(member, apitest.Object{"ids": []uuid.UUID{f.GetInbox(member).Items[0].ID}})

	page := f.GetInbox(member)
	assert.Equal(t, new(f.Clock.Now()), page.Items[0].ReadAt)
	assert.Equal(t, 1, page.UnreadCount)
}

func TestMarkReadWithAnEmptyListChangesNothing(t *testing.T) {
	t.Parallel()
	f := notificationtest.New(t)
	member := f.SignInMember()
	f.NotifyUser(member, "Printing")
	f.DrainOutbox()

	markRead(member, apitest.Object{"ids": []uuid.UUID{}})

	assert.Equal(t, 1, f.GetInbox(member).UnreadCount)
}

func TestMarkAllReadChangesOnlyTheCallersInbox(t *testing.T) {
	t.Parallel()
	f := notificationtest.New(t)
	member, otherMember := f.SignInMember(), f.SignInMember()
	itemtest.Create(f.SignInAdmin(), withNotify)
	itemtest.Create(f.SignInAdmin(), withNotify)
	f.DrainOutbox()

	markRead(member, apitest.Object{})

	assert.Zero(t, f.GetInbox(member).UnreadCount)
	assert.Equal(t, 2, f.GetInbox(otherMember).UnreadCount)
}

func TestMarkReadRefreshesTheUsersOtherDevice(t *testing.T) {
	t.Parallel()
	f := notificationtest.New(t)
	member := f.SignInMember()
	f.NotifyUser(member, "Printing")
	f.DrainOutbox()
	otherDevice := f.OpenSocket(f.RegisterDevice(f.SignIn(member.User)))

	markRead(member, apitest.Object{})

	assert.Equal(t, []notification.Resource{notification.ResourceNotifications}, otherDevice.ReadEvents().Resources)
}
