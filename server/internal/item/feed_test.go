package item_test

import (
	"bytes"
	"compress/gzip"
	"crypto/rand"
	"errors"
	"net/http"
	"slices"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/item/itemtest"
	"riverpost/server/internal/text"
)

func TestEmptyFeedHasEmptyLists(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.Visitor.Get("/feed")

	assert.JSONEq(t, `{"pinnedItems": [], "items": [], "nextCursor": null}`, string(response.Body))
}

func TestItemsWithOnePublishAtArePagedOnceEach(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	var expectedTitles []string
	for index := range 45 {
		expectedTitles = append(expectedTitles, f.createItem(fields{"title": strconv.Itoa(index)}).Title)
	}

	pages := listPages(f.Visitor, "/feed")

	require.Len(t, pages, 3)
	assert.Equal(t, []int{20, 20, 5}, []int{len(pages[0]), len(pages[1]), len(pages[2])})
	assert.ElementsMatch(t, expectedTitles, slices.Concat(pages...))
}

func TestFeedMergesAudiencesAndOverlappingGroupsNewestFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	elders, staff := f.CreateGroup("Elders"), f.CreateGroup("Staff")
	audiences := []fields{
		{"audience": "public"}, {"audience": "members"},
		itemtest.AddressToGroups(elders), itemtest.AddressToGroups(elders, staff),
	}
	var expectedTitles []string
	for index := range 45 {
		f.Clock.Advance(time.Minute)
		created := f.createItem(audiences[index%len(audiences)], fields{"title": strconv.Itoa(index)})
		expectedTitles = slices.Insert(expectedTitles, 0, created.Title)
	}

	pages := listPages(f.SignInMember(elders, staff), "/feed")

	assert.Equal(t, expectedTitles, slices.Concat(pages...))
}

func TestCategoryFilterListsOnlyThatCategory(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createItem(fields{"category": "news"})
	f.createItem(fields{"category": "job", "title": "Nurse"})

	assert.Equal(t, []string{"Nurse"}, listTitles(f.Visitor, "/feed?category=job"))
}

func TestGroupItemMovesToItsNewCategory(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	elders := f.CreateGroup("Elders")
	elder := f.SignInMember(elders)
	created := f.createItem(itemtest.AddressToGroups(elders), fields{"category": "news"})

	f.updateItem(created, itemtest.AddressToGroups(elders), fields{"category": "press"})

	assert.Empty(t, listTitles(elder, "/feed?category=news"))
	assert.Len(t, listTitles(elder, "/feed?category=press"), 1)
}

func TestFeedCardHasAPlainTextExcerpt(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createItem(fields{"body": "**Rides** are [free](https://example.org). " + strings.Repeat("More. ", 100)})

	excerpt := getPage(f.Visitor, "/feed").Items[0].Excerpt

	assert.Regexp(t, `^Rides are free\. More\..*…$`, excerpt)
	assert.LessOrEqual(t, text.CountCharacters(excerpt), 140)
}

func TestUnchangedFeedIsNotModified(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createItem()
	entityTag := f.Visitor.Get("/feed").Header.Get("ETag")
	f.Clock.Advance(time.Hour)

	f.Visitor.WithHeader("If-None-Match", entityTag).Get("/feed").RequireStatus(http.StatusNotModified)
}

func TestFullPageIsAtMost6KBCompressed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	// Random text compresses worse than any post.
	for range 20 {
		f.createItem(fields{
			"title":      rand.Text() + rand.Text(),
			"body":       rand.Text() + rand.Text() + rand.Text() + rand.Text() + rand.Text() + rand.Text(),
			"imagePaths": []string{uploadPhoto(t, f.admin).Path},
		})
	}

	var compressed bytes.Buffer
	writer := gzip.NewWriter(&compressed)
	_, err := writer.Write(f.Visitor.Get("/feed").Body)

	require.NoError(t, errors.Join(err, writer.Close()))
	assert.LessOrEqual(t, compressed.Len(), 6*1024)
}

func TestFeedRefusesAnInvalidCursor(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.Visitor.Get("/feed?cursor=abc").RequireError(http.StatusBadRequest, "invalid_cursor")
}
