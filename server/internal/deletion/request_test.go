package deletion_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/notification/notificationtest"
	"riverpost/server/internal/openapi"
	"riverpost/server/internal/paging"
	"riverpost/server/internal/privacytest"
)

const requestPath = "/me/deletion-request"

func requestDeletion(member *apitest.Client) openapi.User {
	return apitest.Decode[openapi.User](member.Post(requestPath, nil), http.StatusOK)
}

func withdrawRequest(member *apitest.Client) openapi.User {
	return apitest.Decode[openapi.User](member.Delete(requestPath), http.StatusOK)
}

func listRequesterIDs(admin *apitest.Client) (ids []uuid.UUID) {
	page := apitest.Decode[paging.Page[openapi.DeletionCandidate]](admin.Get("/admin/deletion-requests"), http.StatusOK)
	for _, requester := range page.Items {
		ids = append(ids, requester.ID)
	}
	return ids
}

func previewDeletion(admin, subject *apitest.Client) openapi.DeletionPreview {
	return apitest.Decode[openapi.DeletionPreview](admin.Get(getUserPath(subject)+"/deletion"), http.StatusOK)
}

func TestRepeatedRequestNotifiesAdminsOnce(t *testing.T) {
	t.Parallel()
	f := notificationtest.New(t)
	admin, member := f.SignInAdmin(), f.SignInMember()

	requestDeletion(member)
	requestDeletion(member)

	entries := f.GetInbox(admin).Items
	require.Len(t, entries, 1)
	assert.Equal(t, "Data deletion requested", entries[0].Title)
	assert.Equal(t, member.User.DisplayName, entries[0].Body)
}

func TestRequestsAreListedByTimeOfFirstRequest(t *testing.T) {
	t.Parallel()
	f := apitest.New(t)
	first, second := f.SignInMember(), f.SignInMember()

	for _, member := range []*apitest.Client{first, second, first} {
		requestDeletion(member)
		f.Clock.Advance(time.Minute)
	}

	assert.Equal(t, []uuid.UUID{first.User.ID, second.User.ID}, listRequesterIDs(f.SignInAdmin()))
}

func TestWithdrawalRemovesRequestFromListAndInbox(t *testing.T) {
	t.Parallel()
	f := notificationtest.New(t)
	admin, member := f.SignInAdmin(), f.SignInMember()
	require.NotNil(t, requestDeletion(member).DeletionRequestedAt)
	f.DrainOutbox()

	account := withdrawRequest(member)

	assert.Nil(t, account.DeletionRequestedAt)
	assert.Empty(t, listRequesterIDs(admin))
	assert.Empty(t, f.GetInbox(admin).Items)
}

func TestDeletionOnRequestIsRefusedAfterWithdrawal(t *testing.T) {
	t.Parallel()
	f := apitest.New(t)
	member := f.SignInMember()
	requestDeletion(member)
	withdrawRequest(member)

	response := f.SignInAdmin().Delete(getUserPath(member) + "?onlyIfRequested=true")

	response.RequireError(http.StatusConflict, "deletion_not_requested")
}

func TestSummaryCountsOpenRequests(t *testing.T) {
	t.Parallel()
	f := apitest.New(t)
	f.SignInMember()
	requestDeletion(f.SignInMember())

	summary, err := f.App.Deletions.GetSummary(t.Context())

	require.NoError(t, err)
	assert.EqualValues(t, 1, summary.RequestCount)
}

func TestPreviewCountsOwnRecordsAndNotAdminWork(t *testing.T) {
	t.Parallel()
	f := privacytest.New(t)
	addAdminWork(t, f)

	assert.Equal(t, openapi.DeletionCounts{
		SubmissionCount: 2, DocumentRequestCount: 1, TicketCount: 1, CheckInCount: 1, FileCount: 7, LikeCount: 1,
		NotificationCount: len(f.GetInbox(f.Subject).Items),
	}, previewDeletion(f.Admin, f.Subject).Counts)
}

func TestPreviewIdentifiesLastAdmin(t *testing.T) {
	t.Parallel()
	f := apitest.New(t)
	admin := f.SignInAdmin()

	assert.True(t, previewDeletion(admin, admin).IsLastAdmin)
	assert.False(t, previewDeletion(admin, f.SignInMember()).IsLastAdmin)
}
