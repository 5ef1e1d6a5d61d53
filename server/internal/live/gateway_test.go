package live_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/item/itemtest"
	"riverpost/server/internal/live"
	"riverpost/server/internal/notification"
	"riverpost/server/internal/notification/notificationtest"
	"riverpost/server/internal/user"
)

var withNotify = apitest.Object{"notify": true}

func terminateListenerConnections(t *testing.T, f *notificationtest.Fixture) {
	termination := f.DB.Session(t.Context()).Exec(`
		SELECT pg_terminate_backend(pid) FROM pg_stat_activity
		WHERE datname = current_database() AND query LIKE 'LISTEN %'`)
	require.NoError(t, termination.Error)
	require.NotZero(t, termination.RowsAffected)
}

func TestPushReachesSocketsOnEitherReplicaOnce(t *testing.T) {
	t.Parallel()
	f := notificationtest.New(t)
	firstSocket := f.OpenSocket(f.RegisterDevice(f.SignInMember()))
	secondSocket := f.StartReplica().OpenSocket(f.RegisterDevice(f.Visitor))

	published := itemtest.Create(f.SignInAdmin(), withNotify)

	for _, socket := range []*notificationtest.Socket{firstSocket, secondSocket} {
		assert.Equal(t, published.Title, socket.WaitForFrame("push").Push.Title)
		assert.Empty(t, socket.ReadEvents().PushTitles)
	}
}

func TestNotificationRefreshesItsResourcesAndTheInbox(t *testing.T) {
	t.Parallel()
	f := notificationtest.New(t)
	socket := f.OpenSocket(f.RegisterDevice(f.SignInMember()))

	itemtest.Create(f.SignInAdmin(), withNotify)

	expectedResources := []notification.Resource{notification.ResourceFeed, notification.ResourceNotifications}
	assert.Subset(t, socket.ReadEvents().Resources, expectedResources)
}

func TestOpenSocketGetsNothingOfAGroupThatItsUserLeft(t *testing.T) {
	t.Parallel()
	f := notificationtest.New(t)
	elders := f.CreateGroup("Elders")
	member := f.SignInMember(elders)
	socket := f.OpenSocket(f.RegisterDevice(member))
	require.NoError(t, f.DB.Session(t.Context()).Delete(&user.Membership{}, "user_id = ?", member.User.ID).Error)

	itemtest.Create(f.SignInAdmin(), withNotify, itemtest.AddressToGroups(elders))

	assert.Zero(t, socket.ReadEvents())
}

func TestOpenSocketGetsThePushesOfAGroupThatItsUserJoined(t *testing.T) {
	t.Parallel()
	f := notificationtest.New(t)
	elders, member := f.CreateGroup("Elders"), f.SignInMember()
	socket := f.OpenSocket(f.RegisterDevice(member))
	require.NoError(t, f.DB.Session(t.Context()).Create(&user.Membership{UserID: member.User.ID, GroupID: elders.ID}).Error)

	published := itemtest.Create(f.SignInAdmin(), withNotify, itemtest.AddressToGroups(elders))

	assert.Equal(t, []string{published.Title}, socket.ReadEvents().PushTitles)
}

func TestSignOutClosesTheSocketOnAnotherReplica(t *testing.T) {
	t.Parallel()
	f := notificationtest.New(t)
	member := f.SignInMember()
	socket := f.StartReplica().OpenSocket(f.RegisterDevice(member))

	member.Delete("/auth/session").RequireStatus(http.StatusNoContent)

	socket.RequireClosed()
}

func TestRevokingAllSessionsClosesTheSocketsOnEveryReplica(t *testing.T) {
	t.Parallel()
	f := notificationtest.New(t)
	member := f.SignInMember()
	firstSocket := f.OpenSocket(f.RegisterDevice(member))
	secondSocket := f.StartReplica().OpenSocket(f.RegisterDevice(f.SignIn(member.User)))

	require.NoError(t, f.App.Auth.RevokeUserSessions(t.Context(), member.User.ID))

	firstSocket.RequireClosed()
	secondSocket.RequireClosed()
}

func TestLostListenerConnectionMakesClientsCatchUp(t *testing.T) {
	t.Parallel()
	f := notificationtest.New(t)
	member := f.SignInMember()
	token := f.RegisterDevice(member)
	socket := f.OpenSocket(token)

	terminateListenerConnections(t, f)
	f.NotifyUser(member, "Printing")

	socket.RequireClosed()
	assert.Len(t, f.FetchRecentPushes(token), 1)
}

func TestLiveDeliveryResumesAfterTheListenerConnectionIsLost(t *testing.T) {
	t.Parallel()
	f := notificationtest.New(t)
	member := f.SignInMember()
	token := f.RegisterDevice(member)
	firstSocket := f.OpenSocket(token)
	terminateListenerConnections(t, f)
	firstSocket.RequireClosed()
	secondSocket := f.OpenSocket(token)

	f.NotifyUser(member, "Printing")

	assert.Equal(t, "Support replied", secondSocket.WaitForFrame("push").Push.Title)
}

func TestClientOfAStoppedReplicaCatchesUpOnAnother(t *testing.T) {
	t.Parallel()
	f := notificationtest.New(t)
	stoppingReplica, member := f.StartReplica(), f.SignInMember()
	token := f.RegisterDevice(member)
	socket := stoppingReplica.OpenSocket(token)
	const notificationCount = 15
	for range notificationCount {
		stoppingReplica.NotifyUser(member, "Printing")
	}

	stoppingReplica.Stop()

	socket.RequireClosed()
	assert.Len(t, f.FetchRecentPushes(token), notificationCount)
	assert.Len(t, f.GetInbox(member).Items, notificationCount)
}

func TestOldBroadcastsAreRemoved(t *testing.T) {
	t.Parallel()
	f := notificationtest.New(t)
	f.RegisterDevice(f.Visitor)
	for range 2 {
		f.Clock.Advance(2 * live.BroadcastRetention)
		require.NoError(t, f.App.Notifier.Refresh(t.Context(), notification.ToEveryone(), notification.ResourceFeed))
		f.DrainOutbox()
	}

	f.RunJobs()

	assert.Equal(t, 1, f.CountRows("live_broadcasts"))
}
