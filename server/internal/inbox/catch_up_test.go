package inbox_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/inbox"
	"riverpost/server/internal/item/itemtest"
	"riverpost/server/internal/notification"
	"riverpost/server/internal/notification/notificationtest"
)

func fetchRecentTitles(f *notificationtest.Fixture, token string) (titles []string) {
	for _, recent := range f.FetchRecentPushes(token) {
		titles = append(titles, recent.Title)
	}
	return titles
}

func registerAgainLater(f *notificationtest.Fixture, token string, topics ...notification.Kind) {
	f.Clock.Advance(time.Minute)
	body := apitest.Object{"token": token, "platform": "android", "topics": topics}
	f.Visitor.Put("/devices", body).RequireStatus(http.StatusOK)
}

func TestCatchUpReturnsThePushThatWasSent(t *testing.T) {
	t.Parallel()
	f := notificationtest.New(t)
	member := f.SignInMember()
	token := f.RegisterDevice(member)

	f.NotifyUser(member, "Private subject")

	sent, fetched := f.ListPushes(token), f.FetchRecentPushes(token)
	require.Len(t, fetched, 1)
	assert.Equal(t, sent[0].ID, fetched[0].ID)
	assert.Equal(t, sent[0].Body, fetched[0].Body)
}

func TestVisitorCatchesUpOnPublicItemsOnly(t *testing.T) {
	t.Parallel()
	f := notificationtest.New(t)
	admin, token := f.SignInAdmin(), f.RegisterDevice(f.Visitor)

	itemtest.Create(admin, withNotify, apitest.Object{"title": "Public"})
	itemtest.Create(admin, withNotify, apitest.Object{"title": "Members", "audience": "members"})
	restricted := itemtest.Create(admin, withNotify, apitest.Object{"title": "No longer public"})
	itemtest.Update(admin, restricted.ID, apitest.Object{"audience": "members"})
	f.NotifyUser(admin, "Personal")

	assert.Equal(t, []string{"Public"}, fetchRecentTitles(f, token))
}

func TestCatchUpAppliesTopicsExceptToEmergencies(t *testing.T) {
	t.Parallel()
	f := notificationtest.New(t)
	admin, token := f.SignInAdmin(), f.RegisterDevice(f.SignInMember(), notification.KindJob)

	itemtest.Create(admin, withNotify, apitest.Object{"title": "Job", "category": "job"})
	itemtest.Create(admin, withNotify, apitest.Object{"title": "News"})
	itemtest.Create(admin, withNotify, apitest.Object{"title": "Emergency", "isEmergency": true})

	assert.Equal(t, []string{"Emergency", "Job"}, fetchRecentTitles(f, token))
}

func TestCatchUpSurvivesRegisteringAgain(t *testing.T) {
	t.Parallel()
	f := notificationtest.New(t)
	token := f.RegisterDevice(f.Visitor, notification.KindNews)
	itemtest.Create(f.SignInAdmin(), withNotify)

	registerAgainLater(f, token, notification.KindNews)

	assert.Len(t, f.FetchRecentPushes(token), 1)
}

func TestCatchUpOmitsItemsFromBeforeTheirTopicWasSwitchedOn(t *testing.T) {
	t.Parallel()
	f := notificationtest.New(t)
	token := f.RegisterDevice(f.Visitor, notification.KindJob)
	itemtest.Create(f.SignInAdmin(), withNotify, apitest.Object{"category": "news"})

	registerAgainLater(f, token, notification.KindJob, notification.KindNews)

	assert.Empty(t, f.FetchRecentPushes(token))
}

func TestCatchUpOmitsNotificationsFromBeforeTheRegistration(t *testing.T) {
	t.Parallel()
	f := notificationtest.New(t)
	member := f.SignInMember()
	f.NotifyUser(member, "Printing")
	f.Clock.Advance(time.Minute)

	token := f.RegisterDevice(member)

	assert.Empty(t, f.FetchRecentPushes(token))
}

func TestCatchUpOmitsReadNotifications(t *testing.T) {
	t.Parallel()
	f := notificationtest.New(t)
	member := f.SignInMember()
	token := f.RegisterDevice(member)
	f.NotifyUser(member, "Printing")
	f.DrainOutbox()

	markRead(member, apitest.Object{})

	assert.Empty(t, f.FetchRecentPushes(token))
}

func TestCatchUpOmitsNotificationsOlderThanItsWindow(t *testing.T) {
	t.Parallel()
	f := notificationtest.New(t)
	member := f.SignInMember()
	token := f.RegisterDevice(member)
	f.NotifyUser(member, "Printing")

	f.Clock.Advance(inbox.CatchUpWindow + time.Second)

	assert.Empty(t, f.FetchRecentPushes(token))
}
