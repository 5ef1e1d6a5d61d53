package item_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestSearchMatches(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createItem(fields{"title": "Café opening", "body": "Fresh **ban**nock at [the hall](https://example.org)"})
	f.createItem(fields{"title": "ᐊᓂᔑᓈᐯ classes"})
	f.createItem(fields{"title": "50% off", "body": "Code fuel_2027"})

	testCases := []struct {
		name           string
		query          string
		expectedTitles []string
	}{
		{"without case and accents", "CAFE", []string{"Café opening"}},
		{"the body without its markup", "bannock", []string{"Café opening"}},
		{"words of the title and the body in any order", "hall cafe", []string{"Café opening"}},
		{"nothing unless every word occurs", "cafe classes", []string{}},
		{"words without their surrounding punctuation", "“bannock”, fresh?", []string{"Café opening"}},
		{"no link address", "example.org", []string{}},
		{"syllabics", "ᓂᔑᓈ", []string{"ᐊᓂᔑᓈᐯ classes"}},
		{"a percent sign literally", "%", []string{"50% off"}},
		{"an underscore literally", "_", []string{"50% off"}},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, testCase.expectedTitles, listTitles(f.Visitor, "/feed?query="+url.QueryEscape(testCase.query)))
		})
	}
}

func TestSearchAppliesTheCategoryFilter(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createItem(fields{"category": "news", "title": "New nurse"})
	f.createItem(fields{"category": "job", "title": "Nurse"})

	assert.Equal(t, []string{"Nurse"}, listTitles(f.Visitor, "/feed?query=nurse&category=job"))
}

func TestSearchListsAnEmergencyAmongItsResults(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createItem(fields{"title": "Boil water", "isEmergency": true})

	page := getPage(f.Visitor, "/feed?query=water")

	assert.Empty(t, page.PinnedItems)
	assert.Equal(t, []string{"Boil water"}, getTitles(page.Items))
}
