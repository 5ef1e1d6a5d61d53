package useradmin_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/item/itemtest"
)

func (f *fixture) sendNewMembers(groupID uuid.UUID, userIDs ...uuid.UUID) *apitest.Response {
	return f.admin.Post("/admin/groups/"+groupID.String()+"/members", apitest.Object{"userIds": userIDs})
}

func TestGroupIDsReplaceTheMemberships(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	staff := f.CreateGroup("Staff")

	updated := f.updateUser(f.SignInMember(f.CreateGroup("Youth")), withGroups(staff, staff))

	assert.Equal(t, []uuid.UUID{staff.ID}, updated.GroupIDs)
}

func TestUnknownGroupRollsBackTheWholeUpdate(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	member := f.SignInMember(f.CreateGroup("Youth"))
	expected := f.getUser(member)

	response := f.admin.Patch(getUserPath(member), apitest.Object{"role": "admin", "groupIds": []uuid.UUID{uuid.New()}})

	response.RequireFieldError("groupIds", "invalid")
	assert.Equal(t, expected, f.getUser(member))
}

func TestOpenSocketReceivesOnlyThePostsOfTheNewGroup(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	youth, staff := f.CreateGroup("Youth"), f.CreateGroup("Staff")
	member := f.SignInMember(youth)
	socket := f.OpenSocket(f.RegisterDevice(member))
	f.updateUser(member, withGroups(staff))
	socket.ReadEvents()

	itemtest.Create(f.admin, itemtest.AddressToGroups(youth), apitest.Object{"title": "For youth", "notify": true})
	itemtest.Create(f.admin, itemtest.AddressToGroups(staff), apitest.Object{"title": "For staff", "notify": true})

	assert.Equal(t, []string{"For staff"}, socket.ReadEvents().PushTitles)
}

func TestConcurrentAdditionsToDifferentGroupsAreAllKept(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	member := f.SignInMember()
	groupIDs := []uuid.UUID{f.CreateGroup("Elders").ID, f.CreateGroup("Parents").ID, f.CreateGroup("Staff").ID}

	var requests sync.WaitGroup
	for _, groupID := range groupIDs {
		requests.Go(func() { f.sendNewMembers(groupID, member.User.ID) })
	}
	requests.Wait()

	assert.Equal(t, groupIDs, f.getUser(member).GroupIDs)
}

func TestAddingAMemberApprovesTheAccount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	member := f.signInPendingMember()

	f.sendNewMembers(f.CreateGroup("Elders").ID, member.User.ID).RequireStatus(http.StatusNoContent)

	assert.False(t, f.getUser(member).IsApprovalPending)
}

func TestOneUnknownUserPreventsEveryAddition(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	member := f.SignInMember()

	response := f.sendNewMembers(f.CreateGroup("Elders").ID, member.User.ID, uuid.Max)

	response.RequireError(http.StatusNotFound, "user_not_found")
	assert.Empty(t, f.getUser(member).GroupIDs)
}

func TestAddingToAnUnknownGroupIsNotFound(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.sendNewMembers(uuid.New(), f.admin.User.ID).RequireError(http.StatusNotFound, "group_not_found")
}

func TestRemovingAMemberKeepsTheirOtherGroups(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	youth, staff := f.CreateGroup("Youth"), f.CreateGroup("Staff")
	member := f.SignInMember(youth, staff)

	response := f.admin.Delete("/admin/groups/" + youth.ID.String() + "/members/" + member.User.ID.String())

	response.RequireStatus(http.StatusNoContent)
	assert.Equal(t, []uuid.UUID{staff.ID}, f.getUser(member).GroupIDs)
}
