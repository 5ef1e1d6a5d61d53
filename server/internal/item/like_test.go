package item_test

import (
	"net/http"
	"slices"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/item/itemtest"
	"riverpost/server/internal/openapi"
)

func (f fixture) likeInOrder(member *apitest.Client, targets ...openapi.AdminItem) {
	for _, target := range targets {
		f.Clock.Advance(time.Second)
		member.Put(getPath(target)+"/like", nil).RequireStatus(http.StatusNoContent)
	}
}

func TestLikesAreListedNewestLikeFirstAcrossPages(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	member := f.SignInMember()
	var expectedTitles []string
	for index := range 25 {
		created := f.createItem(fields{"title": strconv.Itoa(index), "publishAt": f.Clock.Now().AddDate(0, 0, -index)})
		f.likeInOrder(member, created)
		expectedTitles = slices.Insert(expectedTitles, 0, created.Title)
	}

	assert.Equal(t, expectedTitles, slices.Concat(listPages(member, "/likes")...))
}

func TestRepeatedLikeKeepsItsPosition(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	member := f.SignInMember()
	first, second := f.createItem(fields{"title": "First"}), f.createItem(fields{"title": "Second"})

	f.likeInOrder(member, first, second, first)

	assert.Equal(t, []string{"Second", "First"}, listTitles(member, "/likes"))
}

func TestLikedFlagIsSetOnlyForTheMemberWhoLikes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	member, created := f.SignInMember(), f.createItem()

	f.likeInOrder(member, created)

	for _, path := range []string{"/feed", "/feed?query=meeting", "/items?ids=" + created.ID.String()} {
		assert.True(t, getPage(member, path).Items[0].Liked, path)
		assert.False(t, getPage(f.admin, path).Items[0].Liked, path)
	}
}

func TestUnlikeRemovesOnlyTheCallersLike(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	member, created := f.SignInMember(), f.createItem()
	f.likeInOrder(member, created)
	f.likeInOrder(f.admin, created)

	member.Delete(getPath(created) + "/like").RequireStatus(http.StatusNoContent)

	assert.Empty(t, listTitles(member, "/likes"))
	assert.Len(t, listTitles(f.admin, "/likes"), 1)
}

func TestLikedItemLeavesTheListOnceHidden(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	member, created := f.SignInMember(), f.createItem()
	f.likeInOrder(member, created)

	f.updateItem(created, itemtest.AddressToGroups(f.CreateGroup("Staff")))

	assert.Empty(t, listTitles(member, "/likes"))
}

func TestHiddenItemCannotBeLiked(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	created := f.createItem(itemtest.AddressToGroups(f.CreateGroup("Staff")))

	f.SignInMember().Put(getPath(created)+"/like", nil).RequireError(http.StatusNotFound, "item_not_found")
}

func TestVisitorCannotLike(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.Visitor.Put(getPath(f.createItem())+"/like", nil).RequireStatus(http.StatusUnauthorized)
}
