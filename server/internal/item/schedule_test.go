package item_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"riverpost/server/internal/item/itemtest"
)

func scheduleAt(publishAt time.Time) fields {
	return fields{"status": "scheduled", "publishAt": publishAt}
}

func TestScheduledItemReachesItsGroupAtItsTime(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	elders, publishAt := f.CreateGroup("Elders"), f.Clock.Now().Add(time.Hour)
	f.createItem(itemtest.AddressToGroups(elders), scheduleAt(publishAt))

	f.Clock.Set(publishAt)
	f.RunJobs()

	assert.Len(t, listTitles(f.SignInMember(elders), "/feed"), 1)
}

func TestScheduledEmergencyExpires72HoursAfterItsTime(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	publishAt := f.Clock.Now().Add(time.Hour)
	f.createItem(scheduleAt(publishAt), fields{"isEmergency": true})

	f.Clock.Set(publishAt.Add(time.Minute))
	f.RunJobs()

	assert.Equal(t, publishAt.Add(72*time.Hour), *getPage(f.Visitor, "/feed").PinnedItems[0].ExpiresAt)
}

func TestScheduledItemSavedAsADraftIsNotPublished(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	publishAt := f.Clock.Now().Add(time.Hour)
	f.updateItem(f.createItem(scheduleAt(publishAt)), fields{"status": "draft"})

	f.Clock.Set(publishAt)
	f.RunJobs()

	assert.Empty(t, listTitles(f.Visitor, "/feed"))
}

func TestPublishingWithAFuturePublishAtSchedulesTheItem(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	created := f.createItem(fields{"status": "published", "publishAt": f.Clock.Now().Add(time.Hour)})

	assert.EqualValues(t, "scheduled", created.Status)
}

func TestDraftPublishedWithItsStoredPublishAtIsNotBackdated(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	draft := f.createItem(fields{"status": "draft"})
	f.Clock.Advance(100 * time.Hour)

	published := f.updateItem(draft, fields{"status": "published", "publishAt": draft.PublishAt})

	assert.Equal(t, f.Clock.Now(), published.PublishAt)
}
