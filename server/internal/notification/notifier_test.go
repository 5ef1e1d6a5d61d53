package notification_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/notification"
	"riverpost/server/internal/notification/notificationtest"
	"riverpost/server/internal/user/usertest"
)

func buildMessage(recipients notification.Recipients, route string) notification.Message {
	return notification.Message{Recipients: recipients, Kind: notification.KindAdminMessage, Route: route}
}

func listInboxRoutes(f *notificationtest.Fixture, client *apitest.Client) (routes []string) {
	for _, entry := range f.GetInbox(client).Items {
		routes = append(routes, entry.Route)
	}
	return routes
}

func TestEachMessageReachesItsOwnRecipients(t *testing.T) {
	t.Parallel()
	f := notificationtest.New(t)
	admin, member := f.SignInAdmin(), f.SignInMember()

	require.NoError(t, f.App.Notifier.Notify(t.Context(),
		buildMessage(notification.ToAdmins(), "/admins"),
		buildMessage(notification.ToUsers(member.User.ID), "/member"),
		buildMessage(notification.ToUsers(), "/nobody"),
	))

	assert.Equal(t, []string{"/admins"}, listInboxRoutes(f, admin))
	assert.Equal(t, []string{"/member"}, listInboxRoutes(f, member))
}

func TestExceptOmitsOneRecipient(t *testing.T) {
	t.Parallel()
	f := notificationtest.New(t)
	actor, otherAdmin := f.SignInAdmin(), f.SignInAdmin()

	require.NoError(t, f.App.Notifier.Notify(t.Context(), buildMessage(notification.ToAdmins().Except(actor.User.ID), "/")))

	assert.Empty(t, f.GetInbox(actor).Items)
	assert.Len(t, f.GetInbox(otherAdmin).Items, 1)
}

func TestNotifyWithoutMessagesSucceeds(t *testing.T) {
	t.Parallel()

	assert.NoError(t, notificationtest.New(t).App.Notifier.Notify(t.Context()))
}

func TestItemKindWithoutAnItemIsAnError(t *testing.T) {
	t.Parallel()
	f := notificationtest.New(t)

	err := f.App.Notifier.Notify(t.Context(), notification.Message{Kind: notification.KindNews})

	assert.EqualError(t, err, `notification kind "news" requires ItemID`)
}

func TestNotificationIsDeletedWithItsSubject(t *testing.T) {
	t.Parallel()
	f := notificationtest.New(t)
	admin, subject := f.SignInAdmin(), f.SignInMember().User
	message := buildMessage(notification.ToAdmins(), "/")
	message.SubjectUserID = &subject.ID
	require.NoError(t, f.App.Notifier.Notify(t.Context(), message))
	require.Len(t, f.GetInbox(admin).Items, 1)

	require.NoError(t, f.DB.Session(t.Context()).Delete(&subject).Error)

	assert.Empty(t, f.GetInbox(admin).Items)
}

func TestNewAccountThatAwaitsApprovalNotifiesAdmins(t *testing.T) {
	t.Parallel()
	f := notificationtest.New(t)
	admin := f.SignInAdmin()
	usertest.RequireApproval(t, f.DB)
	const email = "mary@example.org"
	f.SignInByEmail(email).RequireStatus(http.StatusOK)

	entries := f.GetInbox(admin).Items
	require.Len(t, entries, 1)
	assert.Equal(t, "Someone is waiting for approval", entries[0].Title)
	assert.Equal(t, email, entries[0].Body)
}

func TestCommunityChangeRefreshesVisitors(t *testing.T) {
	t.Parallel()
	f := notificationtest.New(t)
	socket := f.OpenSocket(f.RegisterDevice(f.Visitor))

	f.SignInAdmin().Patch("/admin/community", apitest.Object{"name": "Cedar River"}).RequireStatus(http.StatusOK)

	assert.Contains(t, socket.ReadEvents().Resources, notification.ResourceCommunity)
}
