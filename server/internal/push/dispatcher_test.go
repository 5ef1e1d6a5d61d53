package push_test

import (
	"errors"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/item/itemtest"
	"riverpost/server/internal/notification"
	"riverpost/server/internal/notification/notificationtest"
	"riverpost/server/internal/outbox"
	"riverpost/server/internal/user"
	"riverpost/server/internal/user/usertest"
)

var (
	withNotify = apitest.Object{"notify": true}
	errGateway = errors.New("simulated gateway failure")
)

func TestPushGoesOnlyToDevicesWhoseUserCanSeeTheItem(t *testing.T) {
	t.Parallel()
	f := notificationtest.New(t)
	usertest.RequireApproval(t, f.DB)
	elders := f.CreateGroup("Elders")
	expectedTitlesByToken := map[string][]string{
		f.RegisterDevice(f.SignInMember(elders)):                          {"public", "members", "groups"},
		f.RegisterDevice(f.SignInMember(f.CreateGroup("Youth"))):          {"public", "members"},
		f.RegisterDevice(f.SignIn(usertest.Create(t, f.DB, user.User{}))): {"public"},
		f.RegisterDevice(f.Visitor):                                       {"public"},
	}

	for _, audience := range []string{"public", "members", "groups"} {
		itemtest.Create(f.SignInAdmin(), withNotify, itemtest.AddressToGroups(elders),
			apitest.Object{"audience": audience, "title": audience})
	}

	for token, expectedTitles := range expectedTitlesByToken {
		var titles []string
		for _, payload := range f.ListPushes(token) {
			titles = append(titles, payload.Title)
		}
		assert.Equal(t, expectedTitles, titles)
	}
}

func TestPushGoesOnlyToDevicesWhoseTopicsIncludeTheCategory(t *testing.T) {
	t.Parallel()
	f := notificationtest.New(t)
	jobToken := f.RegisterDevice(f.SignInMember(), notification.KindJob)
	eventToken := f.RegisterDevice(f.SignInMember(), notification.KindEvent)
	visitorEventToken := f.RegisterDevice(f.Visitor, notification.KindEvent)

	itemtest.Create(f.SignInAdmin(), withNotify, apitest.Object{"category": "job"})

	assert.Len(t, f.ListPushes(jobToken), 1)
	assert.Empty(t, f.ListPushes(eventToken))
	assert.Empty(t, f.ListPushes(visitorEventToken))
}

func TestEmergencyIgnoresTopics(t *testing.T) {
	t.Parallel()
	f := notificationtest.New(t)
	token := f.RegisterDevice(f.SignInMember(), notification.KindJob)

	itemtest.Create(f.SignInAdmin(), withNotify, apitest.Object{"category": "news", "isEmergency": true})

	pushes := f.ListPushes(token)
	require.Len(t, pushes, 1)
	assert.True(t, pushes[0].IsEmergency)
}

func TestPushAboutAPersonalRecordCarriesNoPrivateText(t *testing.T) {
	t.Parallel()
	f := notificationtest.New(t)
	member := f.SignInMember()
	token := f.RegisterDevice(member)

	require.NoError(t, f.App.Notifier.Notify(t.Context(), notification.Message{
		Recipients: notification.ToUsers(member.User.ID),
		Kind:       notification.KindSubmissionReturned,
		Title:      "Medical travel request",
		Body:       "Please add your appointment letter.",
	}))

	pushes := f.ListPushes(token)
	require.Len(t, pushes, 1)
	assert.Equal(t, "Your form was returned", pushes[0].Title)
	assert.Equal(t, "Tap to see the details.", pushes[0].Body)
}

func TestInboxFillsWhileTheGatewayFails(t *testing.T) {
	t.Parallel()
	f := notificationtest.New(t)
	member := f.SignInMember()
	token := f.RegisterDevice(member)
	f.Gateway.SetError(errGateway)

	itemtest.Create(f.SignInAdmin(), withNotify)

	assert.Len(t, f.GetInbox(member).Items, 1)
	assert.Empty(t, f.ListPushes(token))
}

func TestFailedPushIsRetriedWithoutASecondInboxEntry(t *testing.T) {
	t.Parallel()
	f := notificationtest.New(t)
	member := f.SignInMember()
	token := f.RegisterDevice(member)
	f.Gateway.SetError(errGateway)
	itemtest.Create(f.SignInAdmin(), withNotify)

	restoreGateway(f)

	assert.Len(t, f.ListPushes(token), 1)
	assert.Len(t, f.GetInbox(member).Items, 1)
}

func TestRetryDoesNotPushAnItemThatWasArchived(t *testing.T) {
	t.Parallel()
	f := notificationtest.New(t)
	admin, token := f.SignInAdmin(), f.RegisterDevice(f.Visitor)
	f.Gateway.SetError(errGateway)
	published := itemtest.Create(admin, withNotify)
	admin.Post("/admin/items/"+published.ID.String()+"/archive", nil).RequireStatus(http.StatusNoContent)

	restoreGateway(f)

	assert.Empty(t, f.ListPushes(token))
}

func TestRetryUsesTheCurrentAudienceOfTheItem(t *testing.T) {
	t.Parallel()
	f := notificationtest.New(t)
	admin, token := f.SignInAdmin(), f.RegisterDevice(f.Visitor)
	f.Gateway.SetError(errGateway)
	published := itemtest.Create(admin, withNotify)
	itemtest.Update(admin, published.ID, apitest.Object{"audience": "members"})

	restoreGateway(f)

	assert.Empty(t, f.ListPushes(token))
}

func TestRescheduledItemNotifiesOnceAtItsNewTimeAfterARestart(t *testing.T) {
	t.Parallel()
	f := notificationtest.New(t)
	admin, member := f.SignInAdmin(), f.SignInMember()
	token := f.RegisterDevice(member)
	firstTime := f.Clock.Now().Add(time.Hour)
	newTime := firstTime.Add(time.Hour)
	scheduled := itemtest.Create(admin, withNotify, apitest.Object{"status": "scheduled", "publishAt": firstTime})
	itemtest.Update(admin, scheduled.ID, withNotify, apitest.Object{"status": "scheduled", "publishAt": newTime})
	f.Stop()
	restarted := f.StartReplica()

	var pushCounts []int
	for _, now := range []time.Time{firstTime, newTime, newTime.Add(time.Hour)} {
		restarted.Clock.Set(now)
		restarted.RunJobs()
		pushCounts = append(pushCounts, len(restarted.ListPushes(token)))
	}

	assert.Equal(t, []int{0, 1, 1}, pushCounts)
	assert.Len(t, restarted.GetInbox(member).Items, 1)
}

func TestTwoReplicasNotifyOnceForAScheduledItem(t *testing.T) {
	t.Parallel()
	f := notificationtest.New(t)
	replicas := []*notificationtest.Fixture{f, f.StartReplica()}
	member := f.SignInMember()
	token := f.RegisterDevice(member)
	itemtest.Create(f.SignInAdmin(), withNotify,
		apitest.Object{"status": "scheduled", "publishAt": f.Clock.Now().Add(time.Hour)})
	f.Clock.Advance(time.Hour)

	var jobRuns sync.WaitGroup
	for _, replica := range replicas {
		jobRuns.Go(func() { assert.NoError(t, replica.App.RunJobs(t.Context())) })
	}
	jobRuns.Wait()

	assert.Len(t, f.ListPushes(token), 1)
	assert.Len(t, f.GetInbox(member).Items, 1)
}

// restoreGateway lets the pending pushes fail, and then makes their retries due and successful.
func restoreGateway(f *notificationtest.Fixture) {
	f.DrainOutbox()
	f.Gateway.SetError(nil)
	f.Clock.Advance(outbox.MaxRetryDelay)
}
