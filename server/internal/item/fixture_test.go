package item_test

import (
	"net/http"
	"testing"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/file/filetest"
	"riverpost/server/internal/item/itemtest"
	"riverpost/server/internal/notification/notificationtest"
	"riverpost/server/internal/openapi"
)

type fields = apitest.Object

type fixture struct {
	*notificationtest.Fixture
	admin *apitest.Client
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	server := notificationtest.New(t)
	return fixture{Fixture: server, admin: server.SignInAdmin()}
}

func (f fixture) createItem(overrides ...fields) openapi.AdminItem {
	return itemtest.Create(f.admin, overrides...)
}

func (f fixture) updateItem(target openapi.AdminItem, overrides ...fields) openapi.AdminItem {
	return itemtest.Update(f.admin, target.ID, overrides...)
}

func (f fixture) postItem(overrides ...fields) *apitest.Response {
	return f.admin.Post("/admin/items", itemtest.BuildInput(overrides...))
}

func (f fixture) archiveItem(target openapi.AdminItem) {
	f.admin.Post(getAdminPath(target)+"/archive", nil).RequireStatus(http.StatusNoContent)
}

func uploadPhoto(t *testing.T, client *apitest.Client) openapi.File {
	t.Helper()
	return client.UploadFile("photo.jpg", filetest.CreateJPEG(t, 8, 8))
}

func uploadPDF(client *apitest.Client, fileName string) openapi.File {
	return client.UploadFile(fileName, filetest.CreatePDF(1024))
}

func getPath(target openapi.AdminItem) string {
	return "/items/" + target.ID.String()
}

func getAdminPath(target openapi.AdminItem) string {
	return "/admin" + getPath(target)
}

// getPage decodes any list of items, all of which have the fields that the tests read.
func getPage(client *apitest.Client, path string) openapi.FeedPage {
	return apitest.Decode[openapi.FeedPage](client.Get(path), http.StatusOK)
}

func listTitles(client *apitest.Client, path string) []string {
	return getTitles(getPage(client, path).Items)
}

func getTitles(summaries []openapi.ItemSummary) []string {
	titles := []string{}
	for _, summary := range summaries {
		titles = append(titles, summary.Title)
	}
	return titles
}

// listPages follows nextCursor from the first page of path, and returns the titles of each page.
func listPages(client *apitest.Client, path string) [][]string {
	page := getPage(client, path)
	pages := [][]string{getTitles(page.Items)}
	for page.NextCursor != nil {
		page = getPage(client, path+"?cursor="+*page.NextCursor)
		pages = append(pages, getTitles(page.Items))
	}
	return pages
}
