package item_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/file/filetest"
	"riverpost/server/internal/item/itemtest"
	"riverpost/server/internal/openapi"
)

func TestFeedCardHasOnlyTheFirstImage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	first, second := uploadPhoto(t, f.admin), uploadPhoto(t, f.admin)

	f.createItem(fields{"imagePaths": []string{first.Path, second.Path}})

	assert.Equal(t, []string{first.Path}, getPage(f.Visitor, "/feed").Items[0].ImagePaths)
}

func TestAnotherAdminCanReorderTheImages(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	first, second := uploadPhoto(t, f.admin), uploadPhoto(t, f.admin)
	created := f.createItem(fields{"imagePaths": []string{first.Path, second.Path}})

	edited := itemtest.Update(f.SignInAdmin(), created.ID, fields{"imagePaths": []string{second.Path, first.Path}})

	assert.Equal(t, []string{second.Path, first.Path}, edited.ImagePaths)
}

func TestAnotherAdminCanReadTheFilesOfADraft(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	draft := f.createItemWithFiles(t, fields{"status": "draft"})

	f.SignInAdmin().Get(draft.ImagePaths[0]).RequireStatus(http.StatusOK)
}

func TestRemovedImageIsNoLongerReadable(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	created := f.createItemWithFiles(t)

	f.updateItem(created, fields{"imagePaths": []string{}})

	f.Visitor.Get(created.ImagePaths[0]).RequireStatus(http.StatusNotFound)
}

func TestAnotherUsersUploadCannotBeAttached(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	membersFile := uploadPDF(f.SignInMember(), "Referral.pdf")

	f.postItem(fields{"attachmentIds": []any{membersFile.ID}}).RequireFieldError("attachmentIds", "invalid_file")
}

func TestPDFCannotBeAnImage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	agenda := uploadPDF(f.admin, "Agenda.pdf")

	f.postItem(fields{"imagePaths": []string{agenda.Path}}).RequireFieldError("imagePaths", "unsupported_file_type")
}

func TestPNGCannotBeAnAttachment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	poster := f.admin.UploadFile("Poster.png", filetest.CreatePNG(t, 8, 8))

	f.postItem(fields{"attachmentIds": []any{poster.ID}}).RequireFieldError("attachmentIds", "unsupported_file_type")
}

func TestPrefetchReturnsTheFullContentOfEachItem(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	older := f.createItemWithFiles(t, fields{"body": "**Older**"})
	f.Clock.Advance(time.Minute)
	newer := f.createItemWithFiles(t, fields{"body": "**Newer**"})

	response := f.Visitor.Get("/items?ids=" + older.ID.String() + "," + newer.ID.String())

	items := apitest.Decode[openapi.ListItems200JSONResponse](response, http.StatusOK).Items
	for index, expected := range []openapi.AdminItem{newer, older} {
		assert.Equal(t, expected.Body, items[index].Body)
		assert.Equal(t, expected.Attachments, items[index].Attachments)
	}
}
