package submission_test

import (
	"fmt"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/notification"
	"riverpost/server/internal/openapi"
	"riverpost/server/internal/submission"
)

var allStatuses = []submission.Status{"draft", "submitted", "in_review", "accepted", "returned"}

func newFixtureWithStatus(t *testing.T, status submission.Status) *fixture {
	f := newFixture(t, nil)
	f.saveDraft()
	if status != submission.StatusDraft {
		f.submitForm()
	}
	if status != submission.StatusDraft && status != submission.StatusSubmitted {
		f.setStatus(status)
	}
	return f
}

func TestReviewerTransitions(t *testing.T) {
	t.Parallel()
	legalTargets := map[submission.Status][]submission.Status{
		"submitted": {"in_review", "accepted", "returned"},
		"in_review": {"accepted", "returned"},
	}
	for _, source := range allStatuses {
		for _, target := range allStatuses {
			expectedHTTPStatus, expectedStatus := http.StatusConflict, source
			if slices.Contains(legalTargets[source], target) {
				expectedHTTPStatus, expectedStatus = http.StatusOK, target
			} else if source == submission.StatusDraft {
				expectedHTTPStatus = http.StatusNotFound
			}
			t.Run(fmt.Sprintf("%s to %s gives %d", source, target, expectedHTTPStatus), func(t *testing.T) {
				t.Parallel()
				f := newFixtureWithStatus(t, source)

				f.sendStatus(target).RequireStatus(expectedHTTPStatus)

				assert.EqualValues(t, expectedStatus, f.getOwn().Status)
			})
		}
	}
}

func TestMemberTransitions(t *testing.T) {
	t.Parallel()
	expectedHTTPStatuses := map[submission.Status]int{
		"draft":     http.StatusOK,
		"returned":  http.StatusOK,
		"submitted": http.StatusConflict,
		"in_review": http.StatusConflict,
		"accepted":  http.StatusConflict,
	}
	for source, expectedHTTPStatus := range expectedHTTPStatuses {
		t.Run(fmt.Sprintf("%s to submitted gives %d", source, expectedHTTPStatus), func(t *testing.T) {
			t.Parallel()

			newFixtureWithStatus(t, source).sendSubmit().RequireStatus(expectedHTTPStatus)
		})
	}
}

func TestOneOfTwoSimultaneousDecisionsSucceeds(t *testing.T) {
	t.Parallel()
	f := newFixtureWithStatus(t, submission.StatusSubmitted)

	statuses := apitest.RunConcurrently(
		func() *apitest.Response { return f.sendStatus(submission.StatusAccepted) },
		func() *apitest.Response { return f.sendStatus(submission.StatusReturned) },
	)

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, statuses)
	assert.Len(t, f.GetInbox(f.member).Items, 1)
}

func TestDecisionOnAnOutdatedRevisionIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixtureWithStatus(t, submission.StatusReturned)
	f.submitForm()

	response := f.reviewer.Patch(f.reviewPath, apitest.Object{"status": "accepted", "revisionNumber": 1})

	response.RequireError(http.StatusConflict, "invalid_submission_status")
}

func TestReturningNeedsAComment(t *testing.T) {
	t.Parallel()
	f := newFixtureWithStatus(t, submission.StatusSubmitted)

	response := f.reviewer.Patch(f.reviewPath, apitest.Object{"status": "returned", "adminComment": "   "})

	response.RequireFieldError("adminComment", "required")
}

func TestMemberSeesTheCommentOfAReturnedSubmission(t *testing.T) {
	t.Parallel()

	returned := newFixtureWithStatus(t, submission.StatusReturned).getOwn()

	assert.Equal(t, new("Please add your letter."), returned.AdminComment)
}

func TestHistoryKeepsEveryStatusChangeAndComment(t *testing.T) {
	t.Parallel()
	f := newFixtureWithStatus(t, submission.StatusReturned)
	f.submitForm()
	f.reviewer.Patch(f.reviewPath, apitest.Object{"adminComment": "Thank you."}).RequireStatus(http.StatusOK)
	memberName, reviewerName, now := new(f.member.User.GetName()), new(f.reviewer.User.GetName()), f.Clock.Now()
	submitted, returned := new(openapi.SubmissionStatusSubmitted), new(openapi.SubmissionStatusReturned)

	assert.Equal(t, []openapi.SubmissionEvent{
		{ID: 1, RevisionNumber: 1, CreatedAt: now, AuthorName: memberName, Status: submitted},
		{ID: 2, RevisionNumber: 1, CreatedAt: now, AuthorName: reviewerName, Status: returned, Comment: new("Please add your letter.")},
		{ID: 3, RevisionNumber: 2, CreatedAt: now, AuthorName: memberName, Status: submitted},
		{ID: 4, RevisionNumber: 2, CreatedAt: now, AuthorName: reviewerName, Comment: new("Thank you.")},
	}, f.getOwn().History)
}

func TestDecisionOfADeletedReviewerStaysWithoutAnAuthor(t *testing.T) {
	t.Parallel()
	f := newFixtureWithStatus(t, submission.StatusAccepted)

	require.NoError(t, f.DB.Session(t.Context()).Delete(&f.reviewer.User).Error)

	decision := f.getOwn().History[1]
	assert.Equal(t, new(openapi.SubmissionStatusAccepted), decision.Status)
	assert.Nil(t, decision.AuthorName)
}

func TestStatusChangeNotifiesTheMember(t *testing.T) {
	t.Parallel()
	f := newFixtureWithStatus(t, submission.StatusReturned)

	entries := f.GetInbox(f.member).Items

	require.Len(t, entries, 1)
	assert.EqualValues(t, notification.KindSubmissionReturned, entries[0].Kind)
	assert.Equal(t, "Medical travel · No. 1001", entries[0].Body)
	assert.Equal(t, f.ownerPath, entries[0].Route)
}

func TestPushHasNeitherTheFormTitleNorTheComment(t *testing.T) {
	t.Parallel()
	f := newFixtureWithStatus(t, submission.StatusSubmitted)
	token := f.RegisterDevice(f.member)

	f.setStatus(submission.StatusReturned)

	pushes := f.ListPushes(token)
	require.Len(t, pushes, 1)
	assert.NotRegexp(t, "Medical|letter", pushes[0].Title+pushes[0].Body)
}
