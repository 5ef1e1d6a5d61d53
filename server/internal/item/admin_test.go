package item_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/audit"
	"riverpost/server/internal/item"
	"riverpost/server/internal/item/itemtest"
	"riverpost/server/internal/openapi"
)

func TestAdminListFiltersByStatusAndQuery(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createItem(fields{"title": "Clinic hours", "status": "published"})
	f.createItem(fields{"title": "Clinic closure", "status": "draft"})
	f.createItem(fields{"title": "Feast", "status": "draft"})

	assert.Equal(t, []string{"Clinic closure"}, listTitles(f.admin, "/admin/items?status=draft&query=clinic"))
}

func TestAdminListIncludesGroupsThatTheAdminIsNotIn(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.createItem(itemtest.AddressToGroups(f.CreateGroup("Elders")))

	assert.Len(t, listTitles(f.admin, "/admin/items"), 1)
}

func TestRestoredItemReturnsToItsPositionInTheFeed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	older := f.createItem(fields{"title": "Older"})
	f.archiveItem(older)
	f.Clock.Advance(time.Minute)
	f.createItem(fields{"title": "Newer"})
	f.Clock.Advance(time.Minute)

	f.admin.Post(getAdminPath(older)+"/restore", nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"Newer", "Older"}, listTitles(f.Visitor, "/feed"))
}

func TestDraftCannotBeArchivedOrRestored(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	draft := f.createItem(fields{"status": "draft"})

	f.admin.Post(getAdminPath(draft)+"/archive", nil).RequireError(http.StatusConflict, "invalid_item_status")
	f.admin.Post(getAdminPath(draft)+"/restore", nil).RequireError(http.StatusConflict, "invalid_item_status")
}

func TestDeletedDraftIsNotFound(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	draft := f.createItemWithFiles(t, itemtest.AddressToGroups(f.CreateGroup("Elders")), fields{"status": "draft"})

	f.admin.Delete(getAdminPath(draft)).RequireStatus(http.StatusNoContent)

	f.admin.Get(getAdminPath(draft)).RequireStatus(http.StatusNotFound)
}

func TestPublishedItemCannotBeDeleted(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.admin.Delete(getAdminPath(f.createItem())).RequireError(http.StatusConflict, "invalid_item_status")
}

func TestRecipientCountIncludesAPersonInTwoGroupsOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	elders, staff := f.CreateGroup("Elders"), f.CreateGroup("Staff")
	f.SignInMember(elders, staff)
	f.SignInMember(staff)
	f.SignInMember()

	response := f.admin.Get("/admin/recipient-count?audience=groups&groupIds=" + elders.ID.String() + "," + staff.ID.String())

	assert.EqualValues(t, 2, apitest.Decode[openapi.GetRecipientCount200JSONResponse](response, http.StatusOK).RecipientCount)
}

func TestSummaryCountsDraftsAndScheduledItems(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createItem(fields{"status": "draft"})
	f.createItem(fields{"status": "draft"})
	f.createItem(scheduleAt(f.Clock.Now().Add(time.Hour)))
	f.createItem(fields{"status": "published"})

	counts, err := f.App.Items.GetSummary(t.Context())

	require.NoError(t, err)
	assert.Equal(t, item.Counts{DraftCount: 2, ScheduledCount: 1}, counts)
}

func TestEachStatusChangeIsAudited(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	created := f.createItem(fields{"status": "draft"})
	f.updateItem(created, scheduleAt(f.Clock.Now().Add(time.Hour)))
	for _, status := range []string{"published", "published", "archived", "published"} {
		f.updateItem(created, fields{"status": status})
	}

	var actions []audit.Action
	err := f.DB.Session(t.Context()).Model(&audit.Event{}).
		Where("target_id = ? AND actor_id = ?", created.ID, f.admin.User.ID).Order("id").Pluck("action", &actions).Error

	require.NoError(t, err)
	assert.Equal(t, []audit.Action{
		item.ActionDrafted, item.ActionScheduled, item.ActionPublished,
		item.ActionEdited, item.ActionArchived, item.ActionRestored,
	}, actions)
}
