package item_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/item/itemtest"
	"riverpost/server/internal/openapi"
	"riverpost/server/internal/user"
	"riverpost/server/internal/user/usertest"
)

func (f fixture) createItemWithFiles(t *testing.T, overrides ...fields) openapi.AdminItem {
	t.Helper()
	return f.createItem(append(overrides, fields{
		"imagePaths":    []any{uploadPhoto(t, f.admin).Path},
		"attachmentIds": []any{uploadPDF(f.admin, "Agenda.pdf").ID},
	})...)
}

// assertVisibility checks every route through which reader could see target, the only item.
func assertVisibility(t *testing.T, reader *apitest.Client, target openapi.AdminItem, expected bool) {
	t.Helper()
	feed := getPage(reader, "/feed")
	isVisibleByRoute := map[string]bool{
		"feed":       len(feed.Items)+len(feed.PinnedItems) > 0,
		"search":     len(listTitles(reader, "/feed?query=meeting")) > 0,
		"prefetch":   len(listTitles(reader, "/items?ids="+target.ID.String())) > 0,
		"id":         reader.Get(getPath(target)).Status == http.StatusOK,
		"image":      reader.Get(target.ImagePaths[0]).Status == http.StatusOK,
		"thumbnail":  reader.Get(target.ImagePaths[0]+"?variant=thumbnail").Status == http.StatusOK,
		"attachment": reader.Get(target.Attachments[0].Path).Status == http.StatusOK,
	}
	for route, isVisible := range isVisibleByRoute {
		assert.Equal(t, expected, isVisible, "visibility by %s", route)
	}
}

func TestPublicItemIsVisibleToAVisitor(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	created := f.createItemWithFiles(t, fields{"audience": "public"})

	assertVisibility(t, f.Visitor, created, true)
}

func TestMembersItemIsVisibleOnlyAfterSignIn(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	created := f.createItemWithFiles(t, fields{"audience": "members"})

	assertVisibility(t, f.Visitor, created, false)
	assertVisibility(t, f.SignInMember(), created, true)
}

func TestGroupItemIsVisibleOnlyToThatGroup(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	elders, youth := f.CreateGroup("Elders"), f.CreateGroup("Youth")

	created := f.createItemWithFiles(t, itemtest.AddressToGroups(elders))

	assertVisibility(t, f.SignInMember(elders), created, true)
	assertVisibility(t, f.SignInMember(youth), created, false)
}

func TestGroupEmergencyIsHiddenFromOtherMembers(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	created := f.createItemWithFiles(t, itemtest.AddressToGroups(f.CreateGroup("Staff")), fields{"isEmergency": true})

	assertVisibility(t, f.SignInMember(), created, false)
}

func TestMembersItemIsHiddenFromAnAccountAwaitingApproval(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	usertest.RequireApproval(t, f.DB)

	created := f.createItemWithFiles(t, fields{"audience": "members"})

	assertVisibility(t, f.SignIn(usertest.Create(t, f.DB, user.User{})), created, false)
}

func TestDraftIsHidden(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	draft := f.createItemWithFiles(t, fields{"status": "draft"})

	assertVisibility(t, f.SignInMember(), draft, false)
}

func TestScheduledItemIsHiddenBeforeItsTime(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	scheduled := f.createItemWithFiles(t, scheduleAt(f.Clock.Now().Add(time.Hour)))

	f.RunJobs()

	assertVisibility(t, f.SignInMember(), scheduled, false)
}

func TestPublishedItemIsHiddenBeforeItsPublishAt(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	published := f.createItemWithFiles(t)

	f.Clock.Set(published.PublishAt.Add(-time.Second))

	assertVisibility(t, f.Visitor, published, false)
}

func TestArchivedItemIsHiddenFromItsGroup(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	elders := f.CreateGroup("Elders")
	created := f.createItemWithFiles(t, itemtest.AddressToGroups(elders))

	f.archiveItem(created)

	assertVisibility(t, f.SignInMember(elders), created, false)
}

func TestHiddenItemIsNotFound(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	created := f.createItem(fields{"audience": "members"})

	f.Visitor.Get(getPath(created)).RequireError(http.StatusNotFound, "item_not_found")
}
