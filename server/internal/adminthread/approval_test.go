package adminthread_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/adminthread"
	"riverpost/server/internal/apitest"
	"riverpost/server/internal/audit"
	"riverpost/server/internal/notification"
	"riverpost/server/internal/openapi"
	"riverpost/server/internal/paging"
)

func TestDecisionRecordsDeciderTimeAndNote(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Clock.Advance(time.Hour)

	f.sendDecision(f.approver, f.requestID, adminthread.ApprovalDeclined).RequireStatus(http.StatusOK)

	request := f.getThread(f.requester).Messages[0]
	assert.Equal(t, openapi.ApprovalDeclined, request.Approval)
	assert.Equal(t, &f.approver.User.ID, request.DecidedBy)
	assert.Equal(t, new("Test Admin"), request.DeciderName)
	assert.Equal(t, new(f.Clock.Now()), request.DecidedAt)
	assert.Equal(t, new("This once."), request.Note)
}

func TestApprovalIsDecidedOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.approveRequest()

	response := f.sendDecision(f.approver, f.requestID, adminthread.ApprovalDeclined)

	response.RequireError(http.StatusConflict, "approval_not_requested")
	assert.Equal(t, openapi.ApprovalApproved, f.getThread(f.requester).Messages[0].Approval)
}

func TestConcurrentDecisionsSucceedOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	deciders := []*apitest.Client{f.approver, f.SignInAdmin()}
	f.startThread(deciders[0].User.ID, deciders[1].User.ID)

	statuses := apitest.RunConcurrently(
		func() *apitest.Response {
			return f.sendDecision(deciders[0], f.requestID, adminthread.ApprovalApproved)
		},
		func() *apitest.Response {
			return f.sendDecision(deciders[1], f.requestID, adminthread.ApprovalDeclined)
		},
	)

	require.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, statuses)
	expectedDecider := deciders[slices.Index(statuses, http.StatusOK)]
	assert.Equal(t, &expectedDecider.User.ID, f.getThread(f.requester).Messages[0].DecidedBy)
	assert.Len(t, f.GetInbox(f.requester).Items, 1)
}

func TestAdminCannotDecideOwnRequest(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.sendDecision(f.requester, f.requestID, adminthread.ApprovalApproved)

	response.RequireError(http.StatusForbidden, "own_approval_request")
}

func TestPlainMessageCannotBeDecided(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	message := f.addMessage(f.requester, "It is for the Elders’ lunch.")

	response := f.sendDecision(f.approver, message.ID, adminthread.ApprovalApproved)

	response.RequireError(http.StatusConflict, "approval_not_requested")
}

func TestRequestCannotBeDecidedThroughAnotherThread(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	otherThreadRequestID := f.requestID
	otherAdmin := f.SignInAdmin()
	f.startThread(otherAdmin.User.ID)

	response := f.sendDecision(otherAdmin, otherThreadRequestID, adminthread.ApprovalApproved)

	response.RequireError(http.StatusNotFound, "message_not_found")
}

func TestRequestAndDecisionNotifyTheOtherMember(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.approveRequest()

	assert.Equal(t, []notification.Kind{notification.KindApprovalRequested}, f.ListInboxKinds(f.approver))
	assert.Equal(t, []notification.Kind{notification.KindApprovalApproved}, f.ListInboxKinds(f.requester))
}

func TestDecisionIsAuditedWithoutItsNote(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.approveRequest()

	event := f.RequireAuditEvent(adminthread.ActionApprovalDecided)
	assert.Equal(t, audit.Details{"messageId": f.requestID.String(), "approval": "approved"}, event.Details)
}

func TestThreadReturnsWaitingRequestFromOlderPage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for range paging.PageSize {
		f.addMessage(f.requester, "Another detail.")
	}

	thread := f.getThread(f.approver)

	require.NotNil(t, thread.NextCursor)
	require.NotNil(t, thread.OldestWaitingApproval)
	assert.Equal(t, f.requestID, thread.OldestWaitingApproval.ID)
}

func TestRequestWaitsOnlyForOtherMembers(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	assert.Equal(t, adminthread.Summary{UnreadCount: 1, WaitingApprovalCount: 1}, f.getSummary(f.approver))
	assert.Zero(t, f.getSummary(f.requester))
	assert.Zero(t, f.getSummary(f.SignInAdmin()))
}

func TestDecidedRequestIsNotWaiting(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.approveRequest()

	assert.Zero(t, f.getSummary(f.approver).WaitingApprovalCount)
}
