package item_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/application"
	"riverpost/server/internal/item"
	"riverpost/server/internal/item/itemtest"
)

func TestFeedQueryCountDoesNotDependOnTheItemCount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	elders := f.CreateGroup("Elders")
	reader := f.SignInMember(elders).User
	loadFeed := func(app *application.Application) {
		_, err := app.Items.GetFeed(t.Context(), reader, item.FeedFilter{})
		require.NoError(t, err)
	}
	emptyFeedQueryCount := f.CountQueries(loadFeed)
	require.Positive(t, emptyFeedQueryCount)

	withPhoto := fields{"imagePaths": []string{uploadPhoto(t, f.admin).Path}}
	for range 20 {
		f.createItem(itemtest.AddressToGroups(elders), withPhoto)
	}

	assert.Equal(t, emptyFeedQueryCount, f.CountQueries(loadFeed))
}
