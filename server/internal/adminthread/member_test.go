package adminthread_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/adminthread"
	"riverpost/server/internal/apitest"
	"riverpost/server/internal/openapi"
)

func TestOtherAdminCannotAccessThread(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	otherAdmin := f.SignInAdmin()

	responses := []*apitest.Response{
		otherAdmin.Get(f.path),
		otherAdmin.Post(f.path+"/read", apitest.Object{"version": 1}),
		f.sendMessage(otherAdmin, "Hello"),
		f.sendDecision(otherAdmin, f.requestID, adminthread.ApprovalApproved),
	}

	for _, response := range responses {
		response.RequireError(http.StatusNotFound, "thread_not_found")
	}
	assert.Empty(t, listThreads(otherAdmin))
}

func TestDemotedMemberCannotReadThread(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.demoteAdmin(f.approver)

	f.approver.Get(f.path).RequireError(http.StatusForbidden, "admin_required")
}

func TestDemotedMemberIsNotNotified(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.demoteAdmin(f.approver)
	token := f.RegisterDevice(f.approver)

	f.addMessage(f.requester, "Any news?")

	assert.Empty(t, f.ListPushes(token))
}

func TestNotificationLinksToThread(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.addMessage(f.approver, "Who is it for?")

	entries := f.GetInbox(f.requester).Items
	require.Len(t, entries, 1)
	assert.Equal(t, f.path, entries[0].Route)
}

func TestThreadMembersMustBeAdmins(t *testing.T) {
	t.Parallel()
	f := apitest.New(t)
	creator := f.SignInAdmin()

	for _, invalidID := range []uuid.UUID{f.SignInMember().User.ID, uuid.New()} {
		sendThread(creator, f.SignInAdmin().User.ID, invalidID).RequireFieldError("memberAdminIds", "invalid_thread_member")
	}

	assert.Empty(t, listThreads(creator))
}

func TestThreadNeedsAnotherMember(t *testing.T) {
	t.Parallel()
	creator := apitest.New(t).SignInAdmin()

	sendThread(creator, creator.User.ID).RequireFieldError("memberAdminIds", "required")
}

func TestRepeatedMemberIsAddedOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.startThread(f.approver.User.ID, f.approver.User.ID, f.requester.User.ID)

	assert.ElementsMatch(t, []uuid.UUID{f.approver.User.ID, f.requester.User.ID}, f.getThread(f.requester).MemberAdminIDs)
}

func TestDeletedMembersDecisionStaysWithoutDecider(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.approveRequest()
	f.DrainOutbox()

	require.NoError(t, f.DB.Session(t.Context()).Delete(&f.approver.User).Error)

	request := f.getThread(f.requester).Messages[0]
	assert.Equal(t, openapi.ApprovalApproved, request.Approval)
	assert.Nil(t, request.DeciderName)
}
