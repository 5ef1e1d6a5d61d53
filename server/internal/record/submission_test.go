package record_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/form"
	"riverpost/server/internal/form/formtest"
	"riverpost/server/internal/openapi"
	"riverpost/server/internal/submission"
)

var travelFields = []form.Field{
	{Key: "notes", Label: "Notes", HelpText: "I confirm that this is true.", Type: form.TypeText},
	{Key: "date", Label: "Appointment date", Type: form.TypeDate},
	{Key: "letter", Label: "Letter", Type: form.TypeFile},
	{Key: "hasEscort", Label: "I have an escort", Type: form.TypeCheckbox},
	{Key: "escort", Label: "Escort signs here", Type: form.TypeSignature, ShowIf: &form.Condition{Key: "hasEscort", Value: true}},
}

// submissionFixture has a form that only admin reviews, and the id of member's submission.
type submissionFixture struct {
	*fixture
	formID uuid.UUID
	id     uuid.UUID
}

func newSubmissionFixture(t *testing.T) submissionFixture {
	f := submissionFixture{fixture: newFixture(t), id: uuid.New()}
	overrides := formtest.ChooseReviewers(f.admin)
	overrides["fields"] = travelFields
	f.formID, f.recordPath = formtest.Create(f.admin, overrides).ID, "/submissions/"+f.id.String()+"/record"
	return f
}

func (f submissionFixture) submitAnswers(answers apitest.Object) openapi.Submission {
	input := apitest.Object{"formId": f.formID, "answers": answers, "signaturePath": f.uploadImage()}
	return apitest.Decode[openapi.Submission](formtest.SendSubmit(f.member, f.id, input), http.StatusOK)
}

func (f submissionFixture) returnSubmission() {
	review := apitest.Object{"status": "returned", "adminComment": "Please add your letter."}
	f.admin.Patch("/admin/submissions/"+f.id.String(), review).RequireStatus(http.StatusOK)
}

func (f submissionFixture) saveDraft(notes string) {
	input := apitest.Object{"formId": f.formID, "answers": apitest.Object{"notes": notes}}
	f.member.Put("/submissions/"+f.id.String(), input).RequireStatus(http.StatusOK)
}

func TestSubmissionRecordHasTheContentTheSignerAndTheDigest(t *testing.T) {
	t.Parallel()
	f := newSubmissionFixture(t)

	submitted := f.submitAnswers(apitest.Object{"notes": "ᐊᓂᔑᓈᐯ x̱", "date": "2027-03-01", "letter": f.uploadImage()})

	assertContainsAll(t, f.getRecord(f.member),
		"Test Nation", "Medical travel", "No. 1001", "I confirm that this is true.", "ᐊᓂᔑᓈᐯ x̱", "March 1, 2027", "Image.png",
		"Test Member", f.member.User.Email, submitted.Revisions[0].Sha256)
}

func TestSubmissionRecordShowsEverySignature(t *testing.T) {
	t.Parallel()
	f := newSubmissionFixture(t)

	f.submitAnswers(apitest.Object{"hasEscort": true, "escort": f.uploadImage()})

	assert.Equal(t, 2, strings.Count(f.getRecord(f.member), `src="data:image/png;base64,`))
}

func TestSubmissionRecordOmitsAHiddenQuestion(t *testing.T) {
	t.Parallel()
	f := newSubmissionFixture(t)

	f.submitAnswers(apitest.Object{"hasEscort": false})

	assert.NotContains(t, f.getRecord(f.member), "Escort signs here")
}

func TestSubmissionRecordHasEveryRevisionAndTheHistory(t *testing.T) {
	t.Parallel()
	f := newSubmissionFixture(t)
	f.submitAnswers(apitest.Object{"notes": "First answer"})
	f.returnSubmission()

	f.submitAnswers(apitest.Object{"notes": "Second answer"})

	assert.Regexp(t, `(?s)Second answer.*First answer.*History.*Returned.*Please add your letter.*By Test Admin`, f.getRecord(f.member))
}

func TestSubmissionRecordOmitsUnsentEdits(t *testing.T) {
	t.Parallel()
	f := newSubmissionFixture(t)
	f.submitAnswers(apitest.Object{})
	f.returnSubmission()

	f.saveDraft("Unsent edit")

	assert.NotContains(t, f.getRecord(f.admin), "Unsent edit")
}

func TestDraftHasNoRecord(t *testing.T) {
	t.Parallel()
	f := newSubmissionFixture(t)

	f.saveDraft("Private")

	f.member.Get(f.recordPath).RequireStatus(http.StatusNotFound)
}

func TestSubmissionRecordIsHiddenFromOtherAdminsAndMembers(t *testing.T) {
	t.Parallel()
	f := newSubmissionFixture(t)

	f.submitAnswers(apitest.Object{})

	f.SignInAdmin().Get(f.recordPath).RequireStatus(http.StatusNotFound)
	f.SignInMember().Get(f.recordPath).RequireStatus(http.StatusNotFound)
}

func TestOnlyTheReviewersViewOfASubmissionRecordIsAudited(t *testing.T) {
	t.Parallel()
	f := newSubmissionFixture(t)
	f.submitAnswers(apitest.Object{})

	f.getRecord(f.member)
	f.getRecord(f.admin)

	assert.Equal(t, &f.admin.User.ID, f.RequireAuditEvent(submission.ActionViewed).ActorID)
}
