package useradmin_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/audit"
	"riverpost/server/internal/notification"
	"riverpost/server/internal/useradmin"
)

func TestEachChangeIsAudited(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	member := f.signInPendingMember()
	steps := []struct {
		changes        apitest.Object
		expectedAction audit.Action
	}{
		{apitest.Object{"isApproved": true}, useradmin.ActionApproved},
		{withGroups(f.CreateGroup("Elders")), useradmin.ActionMemberAdded},
		{withGroups(), useradmin.ActionMemberRemoved},
		{apitest.Object{"role": "admin"}, useradmin.ActionPromoted},
		{apitest.Object{"role": "member"}, useradmin.ActionDemoted},
		{apitest.Object{"isSuspended": true}, useradmin.ActionSuspended},
		{apitest.Object{"isSuspended": false}, useradmin.ActionRestored},
		{apitest.Object{"phone": "250-555-0142"}, useradmin.ActionProfileUpdated},
	}

	var expectedActions []audit.Action
	for _, step := range steps {
		f.updateUser(member, step.changes)
		expectedActions = append(expectedActions, step.expectedAction)
	}

	assert.Equal(t, expectedActions, f.listAuditActions())
}

func TestAccessChangeNotifiesItsSubjectOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	elders := f.CreateGroup("Elders")
	testCases := []struct {
		subject       *apitest.Client
		changes       apitest.Object
		expectedTitle string
	}{
		{f.signInPendingMember(), apitest.Object{"isApproved": true}, "Your account was approved"},
		{f.signInPendingMember(), withGroups(elders), "Your account was approved"},
		{f.SignInMember(), withGroups(elders), "Your groups were changed"},
		{f.SignInMember(), apitest.Object{"role": "admin"}, "You are now an admin"},
		{f.SignInAdmin(), apitest.Object{"role": "member"}, "You are no longer an admin"},
	}

	for _, testCase := range testCases {
		f.updateUser(testCase.subject, testCase.changes)
		assert.Equal(t, []string{testCase.expectedTitle}, f.listInboxTitles(testCase.subject))
	}
}

func TestAdminIsNotNotifiedOfTheirOwnChange(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.updateUser(f.admin, withGroups(f.CreateGroup("Staff")))

	assert.Empty(t, f.listInboxTitles(f.admin))
}

func TestUnchangedValuesAreNeitherAuditedNorAnnounced(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	member := f.SignInMember(f.CreateGroup("Elders"))

	f.updateUser(member, apitest.Object{
		"role": "member", "groupIds": member.User.GroupIDs, "isApproved": true, "isSuspended": false,
	})

	assert.Empty(t, f.listAuditActions())
	assert.Empty(t, f.listInboxTitles(member))
}

func TestAccessChangeRefreshesTheOpenAppOfItsSubject(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, changes := range []apitest.Object{{"isApproved": true}, {"role": "admin"}, withGroups(f.CreateGroup("Elders"))} {
		member := f.signInPendingMember()
		socket := f.OpenSocket(f.RegisterDevice(member))

		f.updateUser(member, changes)

		assert.Subset(t, socket.ReadEvents().Resources, notification.AccessResources, "changes %v", changes)
	}
}

func TestChangeRefreshesAdminsAndNoOtherMember(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	adminSocket := f.OpenSocket(f.RegisterDevice(f.SignInAdmin()))
	memberSocket := f.OpenSocket(f.RegisterDevice(f.SignInMember()))

	f.updateUser(f.signInPendingMember(), apitest.Object{"isApproved": true})

	expectedResources := []notification.Resource{notification.ResourceAdminUsers, notification.ResourceAdminSummary}
	assert.Subset(t, adminSocket.ReadEvents().Resources, expectedResources)
	assert.Empty(t, memberSocket.ReadEvents().Resources)
}
