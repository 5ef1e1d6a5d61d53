package auditquery_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/form/formtest"
	"riverpost/server/internal/openapi"
)

// reviewFixture has a restricted form, whose reviewer has viewed and returned the submission of member.
type reviewFixture struct {
	reviewer, otherAdmin, member *apitest.Client
	form                         openapi.AdminForm
}

func newReviewFixture(t *testing.T) reviewFixture {
	t.Helper()
	api := apitest.New(t)
	f := reviewFixture{reviewer: api.SignInAdmin(), otherAdmin: api.SignInAdmin(), member: api.SignInMember()}
	f.form = formtest.Create(f.reviewer, formtest.ChooseReviewers(f.reviewer))
	path := "/admin/submissions/" + formtest.Submit(f.member, f.form.ID, apitest.Object{"notes": "dialysis"}).ID.String()
	f.reviewer.Get(path).RequireStatus(http.StatusOK)
	f.reviewer.Patch(path, apitest.Object{"status": "returned", "adminComment": "Which dialysis clinic?"}).
		RequireStatus(http.StatusOK)
	return f
}

func TestReviewerSeesWhoseSubmissionWasViewed(t *testing.T) {
	t.Parallel()
	f := newReviewFixture(t)

	event := getOnlyEvent(t, f.reviewer, "submission_viewed")

	assert.Equal(t, new("Test Member"), event.SubjectName)
	assert.Equal(t, &f.form.Title, event.TargetName)
}

func TestNonReviewerSeesOnlyWhoViewedASubmissionAndWhen(t *testing.T) {
	t.Parallel()
	f := newReviewFixture(t)

	event := getOnlyEvent(t, f.otherAdmin, "submission_viewed")

	assert.Equal(t, openapi.AuditEvent{
		ID:            event.ID,
		CreatedAt:     event.CreatedAt,
		Action:        "submission_viewed",
		ActorID:       &f.reviewer.User.ID,
		ActorName:     new("Test Admin"),
		Details:       map[string]any{},
		ReviewerNames: []string{},
		IsRestricted:  true,
	}, event)
}

func TestUserFilterRevealsASubmitterOnlyToReviewers(t *testing.T) {
	t.Parallel()
	f := newReviewFixture(t)
	queryString := "userId=" + f.member.User.ID.String()

	assert.Equal(t, []string{"submission_reviewed", "submission_viewed"}, listActions(f.reviewer, queryString))
	assert.Empty(t, listActions(f.otherAdmin, queryString))
}

func TestLogContainsNoAnswerOrComment(t *testing.T) {
	t.Parallel()
	f := newReviewFixture(t)

	body := string(f.reviewer.Get("/admin/audit-events").Body)

	assert.Contains(t, body, "submission_reviewed")
	assert.NotContains(t, body, "dialysis")
}
