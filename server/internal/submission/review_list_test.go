package submission_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/form/formtest"
	"riverpost/server/internal/openapi"
	"riverpost/server/internal/paging"
	"riverpost/server/internal/submission"
	"riverpost/server/internal/user"
	"riverpost/server/internal/user/usertest"
)

func listReferenceNumbers(admin *apitest.Client, queryString string) []int64 {
	var numbers []int64
	for _, summary := range listForReview(admin, queryString) {
		numbers = append(numbers, summary.ReferenceNumber)
	}
	return numbers
}

func (f *fixture) submitLater(member *apitest.Client, formID uuid.UUID) {
	f.Clock.Advance(time.Minute)
	formtest.Submit(member, formID, apitest.Object{})
}

func TestReviewListFiltersByFormAndStatus(t *testing.T) {
	t.Parallel()
	f := newFixtureWithStatus(t, submission.StatusAccepted)
	f.submitLater(f.member, f.formID)
	f.submitLater(f.member, formtest.Create(f.reviewer, nil).ID)

	assert.Equal(t, []int64{1003, 1002, 1001}, listReferenceNumbers(f.reviewer, ""))
	assert.Equal(t, []int64{1002, 1001}, listReferenceNumbers(f.reviewer, "formId="+f.formID.String()))
	assert.Equal(t, []int64{1003, 1002}, listReferenceNumbers(f.reviewer, "status=submitted,in_review"))
}

func TestReviewListSearchesByNameOrNumber(t *testing.T) {
	t.Parallel()
	f := newFixtureWithStatus(t, submission.StatusSubmitted)
	f.submitLater(f.SignIn(usertest.Create(t, f.DB, user.User{DisplayName: "Renée ᐊᓂ"})), f.formID)
	expectedNumbers := map[string][]int64{
		"RENEE": {1002}, "ᐊᓂ": {1002}, "1001": {1001}, "No. 1002": {1002}, "#1001": {1001}, "%": nil, "9999": nil,
	}
	for query, expected := range expectedNumbers {
		assert.Equal(t, expected, listReferenceNumbers(f.reviewer, "query="+url.QueryEscape(query)), "query %q", query)
	}
}

func TestReviewListPagesOldestFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	for range paging.PageSize + 1 {
		f.submitLater(f.member, f.formID)
	}

	response := f.reviewer.Get("/admin/submissions?oldestFirst=true")

	firstPage := apitest.Decode[paging.Page[openapi.SubmissionSummary]](response, http.StatusOK)
	assert.EqualValues(t, 1001, firstPage.Items[0].ReferenceNumber)
	assert.Equal(t, []int64{1021}, listReferenceNumbers(f.reviewer, "oldestFirst=true&cursor="+*firstPage.NextCursor))
}

func TestSummaryDescribesTheSubmissionsThatAwaitADecision(t *testing.T) {
	t.Parallel()
	f := newFixtureWithStatus(t, submission.StatusAccepted)
	f.submitLater(f.member, f.formID)
	oldestSubmittedAt := f.Clock.Now()
	f.submitLater(f.member, f.formID)

	summary, err := f.App.Submissions.GetSummary(t.Context(), f.reviewer.User)

	require.NoError(t, err)
	assert.Equal(t, submission.Summary{WaitingCount: 2, OldestSubmittedAt: &oldestSubmittedAt}, summary)
}
