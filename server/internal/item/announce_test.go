package item_test

import (
	"context"
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"riverpost/server/internal/item"
	"riverpost/server/internal/item/itemtest"
	"riverpost/server/internal/notification"
)

var withNotify = fields{"notify": true}

func TestPublishingWithNotifyLinksTheInboxToTheItem(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	member := f.SignInMember()

	created := f.createItem(withNotify)

	entries := f.GetInbox(member).Items
	require.Len(t, entries, 1)
	assert.Equal(t, []string{created.Title, getPath(created)}, []string{entries[0].Title, entries[0].Route})
}

func TestNotificationCountAfterTwoSaves(t *testing.T) {
	t.Parallel()
	testCases := []struct {
		name          string
		firstSave     fields
		secondSave    fields
		expectedCount int
	}{
		{"notify off", fields{"status": "draft"}, fields{"notify": false}, 0},
		{"still a draft", fields{"status": "draft"}, fields{"status": "draft", "notify": true, "notifyAgain": true}, 0},
		{"draft then published", fields{"status": "draft", "notify": true}, withNotify, 1},
		{"edited", withNotify, withNotify, 1},
		{"edited with notifyAgain", withNotify, fields{"notifyAgain": true}, 2},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			member := f.SignInMember()

			f.updateItem(f.createItem(testCase.firstSave), testCase.secondSave)

			assert.Len(t, f.GetInbox(member).Items, testCase.expectedCount)
		})
	}
}

func TestRestoringDoesNotNotifyAgain(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	member := f.SignInMember()
	created := f.createItem(withNotify)
	f.DrainOutbox()
	f.archiveItem(created)

	f.admin.Post(getAdminPath(created)+"/restore", nil).RequireStatus(http.StatusNoContent)

	assert.Len(t, f.GetInbox(member).Items, 1)
}

func TestResentPublishRequestNotifiesOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	member := f.SignInMember()
	admin := f.admin.WithHeader("Idempotency-Key", uuid.NewString())

	itemtest.Create(admin, withNotify)
	itemtest.Create(admin, withNotify)

	assert.Len(t, f.GetInbox(member).Items, 1)
}

func TestTwoReplicasNotifyOncePerScheduledItem(t *testing.T) {
	t.Parallel()
	const itemCount = 10
	f := newFixture(t)
	replica, member, publishAt := f.StartReplica(), f.SignInMember(), f.Clock.Now().Add(time.Hour)
	for range itemCount {
		f.createItem(scheduleAt(publishAt), withNotify)
	}
	f.Clock.Set(publishAt)

	var jobs errgroup.Group
	jobs.Go(func() error { return f.App.Items.PublishDueItems(t.Context()) })
	jobs.Go(func() error { return replica.App.Items.PublishDueItems(t.Context()) })

	require.NoError(t, jobs.Wait())
	assert.Len(t, f.GetInbox(member).Items, itemCount)
}

func TestFailingNotifyHookRollsBackPublishing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	publishAt := f.Clock.Now().Add(time.Hour)
	f.createItem(scheduleAt(publishAt), withNotify)
	hookError := errors.New("hook failed")
	f.App.Items.RegisterNotifyHook(func(context.Context, item.Item) error { return hookError })
	f.Clock.Set(publishAt)

	err := f.App.Items.PublishDueItems(t.Context())

	require.ErrorIs(t, err, hookError)
	assert.Empty(t, listTitles(f.Visitor, "/feed"))
}

func TestPublishingWithoutNotifyRefreshesOnlyTheFeedsOfItsAudience(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	memberSocket := f.OpenSocket(f.RegisterDevice(f.SignInMember()))
	visitorSocket := f.OpenSocket(f.RegisterDevice(f.Visitor))

	f.createItem(fields{"audience": "members", "notify": false})

	assert.Contains(t, memberSocket.ReadEvents().Resources, notification.ResourceFeed)
	assert.Empty(t, visitorSocket.ReadEvents().Resources)
}

func TestNarrowingTheAudienceRefreshesTheFeedsOfFormerReaders(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	created := f.createItem(fields{"audience": "public"})
	f.DrainOutbox()
	visitorSocket := f.OpenSocket(f.RegisterDevice(f.Visitor))

	f.updateItem(created, fields{"audience": "members"})

	assert.Contains(t, visitorSocket.ReadEvents().Resources, notification.ResourceFeed)
}
