package submission_test

import (
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/form"
	"riverpost/server/internal/form/formtest"
	"riverpost/server/internal/notification/notificationtest"
	"riverpost/server/internal/openapi"
	"riverpost/server/internal/paging"
	"riverpost/server/internal/submission"
)

// fixture has one form, its reviewer, and one member with the id of their submission.
type fixture struct {
	*notificationtest.Fixture
	t        testing.TB
	reviewer *apitest.Client
	member   *apitest.Client
	formID   uuid.UUID
	id       uuid.UUID
	// ownerPath and reviewPath are the URL paths of the submission with id.
	ownerPath  string
	reviewPath string
}

func newFixture(t testing.TB, formOverrides apitest.Object) *fixture {
	t.Helper()
	f := &fixture{Fixture: notificationtest.New(t), t: t, id: uuid.New()}
	f.reviewer, f.member = f.SignInAdmin(), f.SignInMember()
	f.formID = formtest.Create(f.reviewer, formOverrides).ID
	f.ownerPath, f.reviewPath = "/submissions/"+f.id.String(), "/admin/submissions/"+f.id.String()
	return f
}

func withFields(fields ...form.Field) apitest.Object {
	return apitest.Object{"fields": fields}
}

func withAnswer(key string, value any) apitest.Object {
	return apitest.Object{"answers": apitest.Object{key: value}}
}

func withNotes(notes string) apitest.Object {
	return withAnswer("notes", notes)
}

func withDevice(deviceID string, baseDraftVersion int) apitest.Object {
	return apitest.Object{"deviceId": deviceID, "baseDraftVersion": baseDraftVersion}
}

func decodeSubmission(response *apitest.Response) openapi.Submission {
	return apitest.Decode[openapi.Submission](response, http.StatusOK)
}

func listForReview(admin *apitest.Client, queryString string) []openapi.SubmissionSummary {
	response := admin.Get("/admin/submissions?" + queryString)
	return apitest.Decode[paging.Page[openapi.SubmissionSummary]](response, http.StatusOK).Items
}

func (f *fixture) buildInput(overrides []apitest.Object) apitest.Object {
	input := apitest.Object{"formId": f.formID, "answers": apitest.Object{}}
	for _, override := range overrides {
		maps.Copy(input, override)
	}
	return input
}

func (f *fixture) sendDraft(overrides ...apitest.Object) *apitest.Response {
	return f.member.Put(f.ownerPath, f.buildInput(overrides))
}

func (f *fixture) saveDraft(overrides ...apitest.Object) openapi.Submission {
	return decodeSubmission(f.sendDraft(overrides...))
}

func (f *fixture) sendSubmit(overrides ...apitest.Object) *apitest.Response {
	return formtest.SendSubmit(f.member, f.id, f.buildInput(overrides))
}

func (f *fixture) submitForm(overrides ...apitest.Object) openapi.Submission {
	return decodeSubmission(f.sendSubmit(overrides...))
}

func (f *fixture) sendStatus(status submission.Status) *apitest.Response {
	return f.reviewer.Patch(f.reviewPath, apitest.Object{"status": status, "adminComment": "Please add your letter."})
}

func (f *fixture) setStatus(status submission.Status) openapi.Submission {
	return decodeSubmission(f.sendStatus(status))
}

func (f *fixture) updateForm(overrides apitest.Object) {
	formtest.Update(f.reviewer, f.formID, overrides)
}

func (f *fixture) getOwn() openapi.Submission {
	return decodeSubmission(f.member.Get(f.ownerPath))
}

func (f *fixture) getForReview() openapi.Submission {
	return decodeSubmission(f.reviewer.Get(f.reviewPath))
}

func (f *fixture) listOwn(queryString string) []openapi.Submission {
	return apitest.Decode[paging.Page[openapi.Submission]](f.member.Get("/submissions?"+queryString), http.StatusOK).Items
}

func (f *fixture) listDraftNotes() []any {
	var notes []any
	for _, draft := range f.listOwn("status=draft") {
		notes = append(notes, draft.Answers["notes"])
	}
	return notes
}

func (f *fixture) uploadImage() string {
	return formtest.UploadPNG(f.t, f.member, "Letter.png")
}
