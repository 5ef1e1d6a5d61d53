package useradmin_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/audit"
	"riverpost/server/internal/notification/notificationtest"
	"riverpost/server/internal/openapi"
	"riverpost/server/internal/paging"
	"riverpost/server/internal/user"
	"riverpost/server/internal/user/usertest"
)

// fixture has one admin, called "Test Admin", and the approval policy.
type fixture struct {
	*notificationtest.Fixture
	t     testing.TB
	admin *apitest.Client
}

func newFixture(t testing.TB) *fixture {
	t.Helper()
	f := &fixture{Fixture: notificationtest.New(t), t: t}
	usertest.RequireApproval(t, f.DB)
	f.admin = f.SignInAdmin()
	return f
}

func getUserPath(subject *apitest.Client) string {
	return "/admin/users/" + subject.User.ID.String()
}

func withGroups(groups ...user.Group) apitest.Object {
	groupIDs := []uuid.UUID{}
	for _, group := range groups {
		groupIDs = append(groupIDs, group.ID)
	}
	return apitest.Object{"groupIds": groupIDs}
}

func (f *fixture) createUser(account user.User, groups ...user.Group) user.User {
	return usertest.Create(f.t, f.DB, account, groups...)
}

func (f *fixture) signInPendingMember() *apitest.Client {
	return f.SignIn(f.createUser(user.User{DisplayName: "Pending Member"}))
}

func (f *fixture) getUser(subject *apitest.Client) openapi.User {
	return apitest.Decode[openapi.User](f.admin.Get(getUserPath(subject)), http.StatusOK)
}

func (f *fixture) updateUser(subject *apitest.Client, changes apitest.Object) openapi.User {
	return apitest.Decode[openapi.User](f.admin.Patch(getUserPath(subject), changes), http.StatusOK)
}

func (f *fixture) getPage(queryString string) paging.Page[openapi.User] {
	return apitest.Decode[paging.Page[openapi.User]](f.admin.Get("/admin/users?"+queryString), http.StatusOK)
}

func (f *fixture) listNames(queryString string) []string {
	var names []string
	for _, account := range f.getPage(queryString).Items {
		names = append(names, account.DisplayName)
	}
	return names
}

func (f *fixture) listInboxTitles(client *apitest.Client) []string {
	var titles []string
	for _, entry := range f.GetInbox(client).Items {
		titles = append(titles, entry.Title)
	}
	return titles
}

func (f *fixture) listAuditActions() []audit.Action {
	var actions []audit.Action
	require.NoError(f.t, f.DB.Session(f.t.Context()).Model(&audit.Event{}).Order("id").Pluck("action", &actions).Error)
	return actions
}
