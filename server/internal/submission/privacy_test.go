package submission_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/form/formtest"
	"riverpost/server/internal/submission"
)

// newRestrictedFixture returns a form that only f.reviewer reviews, and another admin.
func newRestrictedFixture(t *testing.T) (*fixture, *apitest.Client) {
	f := newFixture(t, nil)
	f.updateForm(formtest.ChooseReviewers(f.reviewer))
	return f, f.SignInAdmin()
}

func TestDraftIsHiddenFromReviewers(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	path := f.uploadImage()

	f.saveDraft(withAnswer("letter", path))

	assert.Empty(t, listForReview(f.reviewer, "status=draft"))
	assert.Empty(t, exportColumns(t, f.reviewer, "")["Number"])
	f.reviewer.Get(f.reviewPath).RequireStatus(http.StatusNotFound)
	f.reviewer.Get(f.ownerPath).RequireStatus(http.StatusNotFound)
	f.reviewer.Get(path).RequireStatus(http.StatusNotFound)
}

func TestUnsentEditsToAReturnedSubmissionAreHiddenFromReviewers(t *testing.T) {
	t.Parallel()
	f := newFixtureWithStatus(t, submission.StatusReturned)
	path := f.uploadImage()

	f.saveDraft(withAnswer("letter", path))

	assert.Equal(t, path, f.getOwn().Answers["letter"])
	assert.NotContains(t, fmt.Sprint(f.getForReview()), path)
	f.reviewer.Get(path).RequireStatus(http.StatusNotFound)
}

func TestAnotherMemberCannotReadOrChangeADraft(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	f.saveDraft(withNotes("Private"))
	otherMember, input := f.SignInMember(), f.buildInput(nil)

	otherMember.Get(f.ownerPath).RequireStatus(http.StatusNotFound)
	otherMember.Put(f.ownerPath, input).RequireStatus(http.StatusNotFound)
	formtest.SendSubmit(otherMember, f.id, input).RequireStatus(http.StatusNotFound)
	otherMember.Delete(f.ownerPath)

	assert.Equal(t, []any{"Private"}, f.listDraftNotes())
}

func TestOtherAdminCannotReadOrReviewASubmission(t *testing.T) {
	t.Parallel()
	f, otherAdmin := newRestrictedFixture(t)

	f.submitForm()

	assert.Len(t, listForReview(f.reviewer, ""), 1)
	assert.Empty(t, listForReview(otherAdmin, ""))
	otherAdmin.Get(f.reviewPath).RequireStatus(http.StatusNotFound)
	otherAdmin.Patch(f.reviewPath, apitest.Object{"status": "accepted"}).RequireStatus(http.StatusNotFound)
}

func TestOnlyReviewersReadSubmittedFiles(t *testing.T) {
	t.Parallel()
	f, otherAdmin := newRestrictedFixture(t)
	letterPath, signaturePath := f.uploadImage(), f.uploadImage()

	f.submitForm(withAnswer("letter", letterPath), withSignature(signaturePath))

	for _, path := range []string{letterPath, signaturePath} {
		f.reviewer.Get(path).RequireStatus(http.StatusOK)
		otherAdmin.Get(path).RequireStatus(http.StatusNotFound)
		f.SignInMember().Get(path).RequireStatus(http.StatusNotFound)
	}
}

func TestOtherAdminExportsNoRows(t *testing.T) {
	t.Parallel()
	f, otherAdmin := newRestrictedFixture(t)

	f.submitForm()

	assert.Empty(t, exportColumns(t, otherAdmin, "formId="+f.formID.String())["Number"])
}

func TestOnlyReviewersAreNotified(t *testing.T) {
	t.Parallel()
	f, otherAdmin := newRestrictedFixture(t)

	f.submitForm()

	entries := f.GetInbox(f.reviewer).Items
	require.Len(t, entries, 1)
	assert.Equal(t, f.reviewPath, entries[0].Route)
	assert.Empty(t, f.GetInbox(otherAdmin).Items)
}

func TestRemovedReviewerLosesAccess(t *testing.T) {
	t.Parallel()
	f, otherAdmin := newRestrictedFixture(t)
	f.submitForm()

	f.updateForm(formtest.ChooseReviewers(otherAdmin))

	f.reviewer.Get(f.reviewPath).RequireStatus(http.StatusNotFound)
	otherAdmin.Get(f.reviewPath).RequireStatus(http.StatusOK)
}

func TestDemotedReviewerDoesNotRegainAccessWhenPromotedAgain(t *testing.T) {
	t.Parallel()
	f, otherAdmin := newRestrictedFixture(t)
	f.submitForm()

	for _, role := range []string{"member", "admin"} {
		otherAdmin.Patch("/admin/users/"+f.reviewer.User.ID.String(), apitest.Object{"role": role}).RequireStatus(http.StatusOK)
	}

	f.reviewer.Get(f.reviewPath).RequireStatus(http.StatusNotFound)
}

func TestSubmissionsStayPrivateWhenNoReviewerRemains(t *testing.T) {
	t.Parallel()
	f, otherAdmin := newRestrictedFixture(t)
	require.NoError(t, f.DB.Session(t.Context()).Delete(&f.reviewer.User).Error)

	f.submitForm()

	otherAdmin.Get(f.reviewPath).RequireStatus(http.StatusNotFound)
}

func TestGetSubmittedAdmitsOnlyTheOwnerAndReviewers(t *testing.T) {
	t.Parallel()
	f, otherAdmin := newRestrictedFixture(t)
	f.submitForm()
	expectedErrors := map[*apitest.Client]error{
		f.member: nil, f.reviewer: nil, otherAdmin: submission.ErrNotFound, f.SignInMember(): submission.ErrNotFound,
	}
	for client, expectedError := range expectedErrors {
		_, err := f.App.Submissions.GetSubmitted(t.Context(), client.User, f.id)

		assert.ErrorIs(t, err, expectedError)
	}
}

func TestListByUserGivesAdminsOnlyWhatTheyReview(t *testing.T) {
	t.Parallel()
	f, otherAdmin := newRestrictedFixture(t)
	f.saveDraft()
	f.submitLater(f.member, f.formID)
	for client, expectedCount := range map[*apitest.Client]int{f.member: 2, f.reviewer: 1, otherAdmin: 0} {
		details, err := f.App.Submissions.ListByUser(t.Context(), client.User, f.member.User.ID)

		require.NoError(t, err)
		assert.Len(t, details, expectedCount)
	}
}

func TestReviewersViewIsAudited(t *testing.T) {
	t.Parallel()
	f := newFixtureWithStatus(t, submission.StatusSubmitted)

	f.getForReview()

	event := f.RequireAuditEvent(submission.ActionViewed)
	assert.Equal(t, &f.reviewer.User.ID, event.ActorID)
	assert.Equal(t, &f.id, event.TargetID)
	assert.Equal(t, &f.member.User.ID, event.SubjectID)
}
