package item_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"riverpost/server/internal/item/itemtest"
)

func TestEmergencyIsPinnedOnEveryCategoryTab(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createItem(fields{"title": "Boil water", "category": "news", "isEmergency": true})

	assert.Equal(t, []string{"Boil water"}, getTitles(getPage(f.Visitor, "/feed?category=job").PinnedItems))
}

func TestPinnedEmergencyIsNotRepeatedOnAnyPage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	elders := f.CreateGroup("Elders")
	elder := f.SignInMember(elders)
	f.createItem(itemtest.AddressToGroups(elders), fields{"title": "Boil water", "isEmergency": true})
	f.Clock.Advance(time.Minute)
	for range 21 {
		f.createItem()
	}

	firstPage := getPage(elder, "/feed")
	secondPage := getPage(elder, "/feed?cursor="+*firstPage.NextCursor)

	assert.Len(t, firstPage.PinnedItems, 1)
	assert.NotContains(t, getTitles(slices.Concat(firstPage.Items, secondPage.PinnedItems, secondPage.Items)), "Boil water")
}

func TestEmergencyFallsIntoNormalOrderAtItsExpiry(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expiresAt := f.Clock.Now().Add(time.Hour)
	f.createItem(fields{"title": "Boil water", "isEmergency": true, "expiresAt": expiresAt})
	f.Clock.Advance(time.Minute)
	f.createItem(fields{"title": "Later news"})

	f.Clock.Set(expiresAt)
	page := getPage(f.Visitor, "/feed")

	assert.Empty(t, page.PinnedItems)
	assert.Equal(t, []string{"Later news", "Boil water"}, getTitles(page.Items))
}

func TestExpiryDefaultsTo72HoursAfterPublishing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	draft := f.createItem(fields{"isEmergency": true, "status": "draft"})
	f.Clock.Advance(24 * time.Hour)

	published := f.updateItem(draft, fields{"isEmergency": true, "status": "published"})

	assert.Equal(t, f.Clock.Now().Add(72*time.Hour), *published.ExpiresAt)
}

func TestEditWithoutExpiryKeepsTheExpiry(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	created := f.createItem(fields{"isEmergency": true})
	f.Clock.Advance(time.Hour)

	edited := f.updateItem(created, fields{"isEmergency": true})

	assert.Equal(t, created.ExpiresAt, edited.ExpiresAt)
}

func TestOldItemThatBecomesAnEmergencyIsPinned(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	created := f.createItem()
	f.Clock.Advance(100 * time.Hour)

	f.updateItem(created, fields{"isEmergency": true})

	assert.Len(t, getPage(f.Visitor, "/feed").PinnedItems, 1)
}
