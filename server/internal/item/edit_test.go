package item_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/item/itemtest"
	"riverpost/server/internal/openapi"
)

func TestTitleOf120SyllabicsIsAccepted(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	title := strings.Repeat("ᐊ", 120)

	assert.Equal(t, title, f.createItem(fields{"title": title}).Title)
}

func TestInvalidInputIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	past, future := f.Clock.Now().Add(-time.Hour), f.Clock.Now().Add(time.Hour)

	testCases := []struct {
		name          string
		input         fields
		expectedField string
		expectedCode  string
	}{
		{"title of 121 syllabics", fields{"title": strings.Repeat("ᐊ", 121)}, "title", "too_long"},
		{"blank title", fields{"title": "  "}, "title", "required"},
		{"no groups", fields{"audience": "groups"}, "groupIds", "required"},
		{"unknown group", fields{"audience": "groups", "groupIds": []any{uuid.New()}}, "groupIds", "invalid"},
		{"event without a start", fields{"category": "event"}, "eventStart", "required"},
		{
			"event that ends before its start",
			fields{"category": "event", "eventStart": future, "eventEnd": past}, "eventEnd", "event_ends_before_start",
		},
		{"year 10000 in UTC", fields{"category": "event", "eventStart": "9999-12-31T23:00:00-08:00"}, "eventStart", "invalid"},
		{"schedule without a time", fields{"status": "scheduled"}, "publishAt", "not_in_future"},
		{"schedule in the past", scheduleAt(past), "publishAt", "not_in_future"},
		{"expiry in the past", fields{"isEmergency": true, "expiresAt": past}, "expiresAt", "expires_before_publishing"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(*testing.T) {
			f.postItem(testCase.input).RequireFieldError(testCase.expectedField, testCase.expectedCode)
		})
	}
	assert.Empty(t, listTitles(f.admin, "/admin/items"))
}

func TestOnlyDraftsCanBeSavedBeforeTheCommunityIsSetUp(t *testing.T) {
	t.Parallel()
	admin := apitest.NewEmpty(t).SignInAdmin()
	draft := itemtest.Create(admin, fields{"status": "draft"})

	response := admin.Put(getAdminPath(draft), itemtest.BuildInput(fields{"status": "published"}))

	response.RequireError(http.StatusConflict, "community_not_set_up")
}

func TestReaderReceivesTheEventDetails(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	start, end := f.Clock.Now().Add(time.Hour), f.Clock.Now().Add(2*time.Hour)
	created := f.createItem(fields{"category": "event", "eventStart": start, "eventEnd": end, "eventLocation": "Hall"})

	event := apitest.Decode[openapi.Item](f.Visitor.Get(getPath(created)), http.StatusOK)

	assert.Equal(t, []any{start, end, "Hall"}, []any{*event.EventStart, *event.EventEnd, *event.EventLocation})
}

func TestJobClosingDateKeepsItsDay(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.createItem(fields{"category": "job", "jobClosesAt": "2027-03-01"})

	assert.Equal(t, "2027-03-01", getPage(f.Visitor, "/feed").Items[0].JobClosesAt.String())
}

func TestCategoryChangeDiscardsTheEventFields(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	eventFields := fields{"category": "event", "eventStart": f.Clock.Now(), "eventLocation": "Hall"}

	edited := f.updateItem(f.createItem(eventFields), eventFields, fields{"category": "news"})

	assert.Nil(t, edited.EventStart)
	assert.Nil(t, edited.EventLocation)
}

func TestEditKeepsThePositionInTheFeed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	older := f.createItem(fields{"title": "Older"})
	f.Clock.Advance(time.Minute)
	f.createItem(fields{"title": "Newer"})
	f.Clock.Advance(time.Minute)

	f.updateItem(older, fields{"title": "Older, corrected"})

	assert.Equal(t, []string{"Newer", "Older, corrected"}, listTitles(f.Visitor, "/feed"))
}

func TestPublishedItemCannotBecomeADraft(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.admin.Put(getAdminPath(f.createItem()), itemtest.BuildInput(fields{"status": "draft"}))

	response.RequireError(http.StatusConflict, "invalid_item_status")
}

func TestClientGeneratedIDCannotBeUsedTwice(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	input := fields{"id": uuid.New()}
	f.createItem(input)

	f.postItem(input).RequireError(http.StatusConflict, "item_exists")
}
