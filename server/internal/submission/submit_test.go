package submission_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/form"
	"riverpost/server/internal/form/formtest"
	"riverpost/server/internal/openapi"
	"riverpost/server/internal/submission"
)

func newTravelField(options ...string) form.Field {
	return form.Field{Key: "travel", Label: "Travel", Type: form.TypeChoice, Required: true, Options: options}
}

func TestSubmitNeedsNoEarlierDraft(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)

	submitted := f.submitForm(withNotes("Walker"))

	assert.Equal(t, f.id, submitted.ID)
	assert.EqualValues(t, "submitted", submitted.Status)
	assert.Equal(t, new(f.Clock.Now()), submitted.SubmittedAt)
	assert.Equal(t, openapi.Answers{"notes": "Walker"}, submitted.Answers)
}

func TestEachSubmissionOfAMemberGetsTheNextReferenceNumber(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)

	first := formtest.Submit(f.member, f.formID, apitest.Object{})
	second := formtest.Submit(f.member, f.formID, apitest.Object{})

	assert.EqualValues(t, 1001, *first.ReferenceNumber)
	assert.EqualValues(t, 1002, *second.ReferenceNumber)
}

func TestInvalidSubmitStoresNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t, withFields(newTravelField("Bus")))

	f.sendSubmit().RequireFieldError("answers.travel", "required")

	assert.Empty(t, f.listOwn(""))
}

func TestAnswerToAHiddenFieldIsNotStored(t *testing.T) {
	t.Parallel()
	condition := &form.Condition{Key: "travel", Value: "Van"}
	f := newFixture(t, withFields(
		newTravelField("Bus", "Van"), form.Field{Key: "license", Label: "License", Type: form.TypeFile, ShowIf: condition},
	))
	path := f.uploadImage()
	answers := apitest.Object{"answers": apitest.Object{"travel": "Bus", "license": path}}
	f.saveDraft(answers)

	submitted := f.submitForm(answers)

	assert.Equal(t, openapi.Answers{"travel": "Bus"}, submitted.Answers)
	f.reviewer.Get(path).RequireStatus(http.StatusNotFound)
}

func TestSubmitIsValidatedByItsOwnVersion(t *testing.T) {
	t.Parallel()
	f := newFixture(t, withFields(newTravelField("Bus", "Ferry")))
	f.updateForm(withFields(newTravelField("Bus")))
	ferry := withAnswer("travel", "Ferry")

	f.sendSubmit(ferry, apitest.Object{"formVersion": 2}).RequireFieldError("answers.travel", "invalid_option")
	f.sendSubmit(ferry, apitest.Object{"formVersion": 1}).RequireStatus(http.StatusOK)
}

func TestSubmitToAnUnknownVersionIsRefused(t *testing.T) {
	t.Parallel()

	newFixture(t, nil).sendSubmit(apitest.Object{"formVersion": 2}).RequireFieldError("formVersion", "invalid")
}

func TestSubmitOutsideTheAudienceIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	f.updateForm(apitest.Object{"audience": "groups", "groupIds": []uuid.UUID{f.CreateGroup("Elders").ID}})

	f.sendSubmit().RequireError(http.StatusNotFound, "form_not_found")
}

func TestDraftCannotBeSubmittedToAnotherForm(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	f.saveDraft()

	f.sendSubmit(apitest.Object{"formId": formtest.Create(f.reviewer, nil).ID}).RequireFieldError("formId", "invalid")
}

func TestSubmitAfterTheFormClosedFailsAndLeavesTheDraftReadable(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	f.saveDraft(withNotes("Walker"))
	f.updateForm(apitest.Object{"open": false})

	f.sendSubmit(withNotes("Walker")).RequireError(http.StatusConflict, "form_closed")

	assert.Equal(t, []any{"Walker"}, f.listDraftNotes())
}

func TestReturnedSubmissionCanBeResubmittedAfterTheFormClosed(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	f.submitForm()
	f.updateForm(apitest.Object{"open": false})
	f.setStatus(submission.StatusReturned)

	assert.EqualValues(t, "submitted", f.submitForm().Status)
}

func TestResubmissionKeepsTheReferenceNumberAndClearsTheComment(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	first := f.submitForm()
	f.setStatus(submission.StatusReturned)

	second := f.submitForm()

	assert.Equal(t, first.ReferenceNumber, second.ReferenceNumber)
	assert.Nil(t, second.AdminComment)
}

func TestResentSubmitCreatesOneSubmissionAndOneNotification(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	f.member = f.member.WithHeader("Idempotency-Key", uuid.NewString())

	first, second := f.submitForm(), f.submitForm()

	assert.Equal(t, first, second)
	assert.Len(t, listForReview(f.reviewer, ""), 1)
	assert.Len(t, f.GetInbox(f.reviewer).Items, 1)
}

func TestOneOfTwoSimultaneousSubmitsSucceeds(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	sendSubmit := func() *apitest.Response { return f.sendSubmit() }

	statuses := apitest.RunConcurrently(sendSubmit, sendSubmit)

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, statuses)
	assert.Len(t, f.getOwn().Revisions, 1)
}

func TestFileAnswerMustBeTheMembersOwnUpload(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	for _, path := range []string{formtest.UploadPNG(t, f.SignInMember(), "Private.png"), "Letter.png"} {
		f.sendSubmit(withAnswer("letter", path)).RequireFieldError("answers.letter", "invalid_file")
		f.sendDraft(withAnswer("letter", path)).RequireFieldError("answers.letter", "invalid_file")
	}
}
