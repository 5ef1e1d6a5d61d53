package useradmin_test

import (
	"errors"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/item/itemtest"
	"riverpost/server/internal/user"
	"riverpost/server/internal/useradmin"
)

func TestApprovalMakesMemberContentVisible(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	member := f.signInPendingMember()
	itemPath := "/items/" + itemtest.Create(f.admin, apitest.Object{"audience": "members"}).ID.String()
	member.Get(itemPath).RequireStatus(http.StatusNotFound)

	f.updateUser(member, apitest.Object{"isApproved": true})

	member.Get(itemPath).RequireStatus(http.StatusOK)
}

func TestGroupOrRoleApprovesAnAccount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, changes := range []apitest.Object{withGroups(f.CreateGroup("Elders")), {"role": "admin"}, {"role": "member"}} {
		assert.False(t, f.updateUser(f.signInPendingMember(), changes).IsApprovalPending, "changes %v", changes)
	}
}

func TestOtherChangesDoNotApproveAnAccount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, changes := range []apitest.Object{{}, withGroups(), {"displayName": "Mary"}, {"isSuspended": false}} {
		assert.True(t, f.updateUser(f.signInPendingMember(), changes).IsApprovalPending, "changes %v", changes)
	}
}

func TestApprovalCannotBeWithdrawn(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.admin.Patch(getUserPath(f.SignInMember()), apitest.Object{"isApproved": false})

	response.RequireFieldError("isApproved", "invalid")
}

func TestPromotionAppliesToAnExistingSession(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	member := f.SignInMember()

	f.updateUser(member, apitest.Object{"role": "admin"})

	member.Get("/admin/users").RequireStatus(http.StatusOK)
}

func TestDemotionAppliesToAnExistingSession(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	otherAdmin := f.SignInAdmin()

	f.updateUser(otherAdmin, apitest.Object{"role": "member"})

	otherAdmin.Get("/admin/users").RequireError(http.StatusForbidden, "admin_required")
}

func TestLastActiveAdminCannotBeDemotedOrSuspended(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.updateUser(f.SignInAdmin(), apitest.Object{"isSuspended": true})

	for _, changes := range []apitest.Object{{"role": "member"}, {"isSuspended": true}} {
		f.admin.Patch(getUserPath(f.admin), changes).RequireError(http.StatusConflict, "last_admin")
	}
}

func TestAdminsWhoRemoveEachOtherConcurrentlyLeaveOneAdmin(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	remainingAdmin := f.admin.User

	for range 20 {
		first, second := remainingAdmin, f.SignInAdmin().User
		var demotionError, suspensionError error
		var calls sync.WaitGroup
		calls.Go(func() {
			_, demotionError = f.App.Users.UpdateUser(t.Context(), first, second.ID, useradmin.Changes{Role: new(user.RoleMember)})
		})
		calls.Go(func() {
			_, suspensionError = f.App.Users.UpdateUser(t.Context(), second, first.ID, useradmin.Changes{IsSuspended: new(true)})
		})
		calls.Wait()

		require.ErrorIs(t, errors.Join(demotionError, suspensionError), user.ErrLastAdmin)
		var activeAdmins []user.User
		require.NoError(t, f.DB.Session(t.Context()).Where(user.ActiveAdminCondition).Find(&activeAdmins).Error)
		require.Len(t, activeAdmins, 1)
		remainingAdmin = activeAdmins[0]
	}
}

func TestRenamedUserIsFoundByTheNewName(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.updateUser(f.SignInMember(), apitest.Object{"displayName": "Agnès Paul"})

	assert.Equal(t, []string{"Agnès Paul"}, f.listNames("query=agnes"))
}

func TestOmittedFieldsKeepTheirValues(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	otherAdmin := f.SignInAdmin(f.CreateGroup("Staff"))
	expected := f.updateUser(otherAdmin, apitest.Object{"isSuspended": true})
	expected.Phone = new("250-555-0142")

	assert.Equal(t, expected, f.updateUser(otherAdmin, apitest.Object{"phone": "250-555-0142"}))
}
