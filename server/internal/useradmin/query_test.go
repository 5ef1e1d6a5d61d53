package useradmin_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/application"
	"riverpost/server/internal/openapi"
	"riverpost/server/internal/paging"
	"riverpost/server/internal/user"
	"riverpost/server/internal/useradmin"
)

func TestSearchMatchesNameAndEmail(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createUser(user.User{DisplayName: "Zoé Lefèvre", Email: "zl@clinic.example.org"})
	f.createUser(user.User{DisplayName: "ᒣᕆ ᒍ", Email: "mary_joe@example.org"})

	for query, expectedNames := range map[string][]string{
		"ZOE":         {"Zoé Lefèvre"},
		"lefevre zoé": {"Zoé Lefèvre"},
		"@clinic":     {"Zoé Lefèvre"},
		"ᒣᕆ":          {"ᒣᕆ ᒍ"},
		"_":           {"ᒣᕆ ᒍ"},
		"%":           nil,
	} {
		assert.Equal(t, expectedNames, f.listNames("query="+url.QueryEscape(query)), "query %q", query)
	}
}

func TestFiltersSelectByRoleGroupAndStatus(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	elders, now := f.CreateGroup("Elders"), new(f.Clock.Now())
	f.createUser(user.User{DisplayName: "Elder", ApprovedAt: now}, elders)
	f.createUser(user.User{DisplayName: "Pending"})
	f.createUser(user.User{DisplayName: "Suspended", SuspendedAt: now})

	for queryString, expectedNames := range map[string][]string{
		"":                              {"Elder", "Pending", "Suspended", "Test Admin"},
		"role=admin":                    {"Test Admin"},
		"groupId=" + elders.ID.String(): {"Elder"},
		"status=pending":                {"Pending"},
		"status=suspended":              {"Suspended"},
		"status=active&role=member":     {"Elder", "Pending"},
	} {
		assert.Equal(t, expectedNames, f.listNames(queryString), "query string %q", queryString)
	}
}

func TestPagesContainEachUserOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expectedIDs := []uuid.UUID{f.admin.User.ID}
	for range paging.PageSize + 5 {
		expectedIDs = append(expectedIDs, f.createUser(user.User{DisplayName: "Mary Joe"}).ID)
	}

	firstPage := f.getPage("")
	lastPage := f.getPage("cursor=" + *firstPage.NextCursor)

	var ids []uuid.UUID
	for _, account := range append(firstPage.Items, lastPage.Items...) {
		ids = append(ids, account.ID)
	}
	assert.ElementsMatch(t, expectedIDs, ids)
}

func TestListedUserHasOwnGroupsSortedByName(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	staff, elders := f.CreateGroup("Staff"), f.CreateGroup("elders")
	f.createUser(user.User{DisplayName: "Agnes"}, staff, elders)
	f.createUser(user.User{DisplayName: "Ben"}, f.CreateGroup("Youth"))

	expectedGroups := []openapi.GroupReference{{ID: elders.ID, Name: "elders"}, {ID: staff.ID, Name: "Staff"}}
	assert.Equal(t, expectedGroups, f.getPage("").Items[0].Groups)
}

func TestPageOfUsersCostsTwoQueries(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for range paging.PageSize {
		f.createUser(user.User{}, f.CreateGroup(uuid.NewString()))
	}

	queryCount := f.CountQueries(func(app *application.Application) {
		_, err := app.Users.ListUsers(t.Context(), useradmin.Filter{}, "")
		require.NoError(t, err)
	})

	assert.Equal(t, 2, queryCount)
}

func TestUnknownUserIsNotFound(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := "/admin/users/" + uuid.NewString()

	f.admin.Get(path).RequireError(http.StatusNotFound, "user_not_found")
	f.admin.Patch(path, withGroups()).RequireError(http.StatusNotFound, "user_not_found")
	f.admin.Delete(path+"/sessions").RequireError(http.StatusNotFound, "user_not_found")
}

func TestSummaryCountsUsersGroupsAndWaitingUsers(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.SignInMember(f.CreateGroup("Elders"), f.CreateGroup("Staff"))
	f.signInPendingMember()
	f.createUser(user.User{SuspendedAt: new(f.Clock.Now())})

	summary, err := f.App.Users.GetSummary(t.Context())

	require.NoError(t, err)
	assert.Equal(t, useradmin.Summary{UserCount: 4, GroupCount: 2, WaitingCount: 1}, summary)
}
