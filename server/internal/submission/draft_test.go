package submission_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/form"
	"riverpost/server/internal/form/formtest"
	"riverpost/server/internal/openapi"
	"riverpost/server/internal/submission"
)

func TestDraftKeepsIncompleteAndInvalidAnswers(t *testing.T) {
	t.Parallel()
	f := newFixture(t, withFields(
		form.Field{Key: "name", Label: "Name", Type: form.TypeText, Required: true},
		form.Field{Key: "nights", Label: "Nights", Type: form.TypeNumber},
	))

	f.saveDraft(withAnswer("nights", "two"))

	drafts := f.listOwn("status=draft")
	require.Len(t, drafts, 1)
	assert.Equal(t, openapi.Answers{"nights": "two"}, drafts[0].Answers)
}

func TestDateSavedThreeTimesInVancouverIsUnchanged(t *testing.T) {
	t.Parallel()
	f := newFixture(t, withFields(form.Field{Key: "day", Label: "Day", Type: form.TypeDate}))
	var date any = "2027-03-01"
	for range 3 {
		date = f.saveDraft(withAnswer("day", date)).Answers["day"]
	}

	f.submitForm(withAnswer("day", date))

	assert.Equal(t, "2027-03-01", f.getForReview().Answers["day"])
	assert.Equal(t, []string{"2027-03-01"}, exportColumns(t, f.reviewer, "")["Day"])
}

func TestDraftOmitsSignatureAnswers(t *testing.T) {
	t.Parallel()
	f := newFixture(t, withFields(witnessField))

	draft := f.saveDraft(withAnswer("witness", f.uploadImage()))

	assert.Empty(t, draft.Answers)
}

func TestDraftKeepsItsOwnFormVersion(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	f.saveDraft(withNotes("Walker"))

	f.updateForm(withFields(witnessField))

	assert.Equal(t, formtest.DefaultFields, f.getOwn().Form.Fields)
}

func TestDraftOfAClosedFormIsReadOnly(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	f.saveDraft(withNotes("Walker"))
	f.updateForm(apitest.Object{"open": false})

	f.sendDraft(withNotes("Cane")).RequireError(http.StatusConflict, "form_closed")

	draft := f.getOwn()
	assert.Equal(t, "Walker", draft.Answers["notes"])
	assert.False(t, draft.IsFormOpen)
}

func TestLateAutosaveDoesNotChangeSubmittedAnswers(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	f.submitForm(withNotes("Final"))

	f.sendDraft(withNotes("Fin")).RequireError(http.StatusConflict, "already_submitted")

	assert.Equal(t, "Final", f.getOwn().Answers["notes"])
}

func TestDeletingADraftCanBeRepeated(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	f.saveDraft()

	f.member.Delete(f.ownerPath).RequireStatus(http.StatusNoContent)
	f.member.Delete(f.ownerPath).RequireStatus(http.StatusNoContent)

	assert.Empty(t, f.listOwn(""))
}

func TestSubmittedFormCannotBeDeleted(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	f.submitForm()

	f.member.Delete(f.ownerPath).RequireError(http.StatusConflict, "already_submitted")
}

func TestDeletingEditsToAReturnedSubmissionRestoresTheSentAnswers(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	f.submitForm(withNotes("Sent"))
	f.setStatus(submission.StatusReturned)
	f.saveDraft(withNotes("Edited"))

	f.member.Delete(f.ownerPath).RequireStatus(http.StatusNoContent)

	assert.Equal(t, "Sent", f.getOwn().Answers["notes"])
}
