// Package formtest creates forms and submissions through the API, for tests.
package formtest

import (
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/file/filetest"
	"riverpost/server/internal/form"
	"riverpost/server/internal/openapi"
)

// DefaultFields are the fields of a form that does not override them. None is required.
var DefaultFields = []form.Field{
	{Key: "notes", Label: "Notes", Type: form.TypeText},
	{Key: "letter", Label: "Letter", Type: form.TypeFile},
}

// NewInput returns the FormInput of a form for all members that all admins review.
func NewInput(overrides apitest.Object) apitest.Object {
	input := apitest.Object{
		"title": "Medical travel", "fields": DefaultFields, "audience": "members", "reviewPolicy": "all_admins",
	}
	maps.Copy(input, overrides)
	return input
}

// ChooseReviewers returns the overrides that make admins the only reviewers.
func ChooseReviewers(admins ...*apitest.Client) apitest.Object {
	ids := make([]uuid.UUID, len(admins))
	for index, admin := range admins {
		ids[index] = admin.User.ID
	}
	return apitest.Object{"reviewPolicy": "chosen_admins", "reviewerIds": ids}
}

// Create creates the form that NewInput describes.
func Create(admin *apitest.Client, overrides apitest.Object) openapi.AdminForm {
	return apitest.Decode[openapi.AdminForm](admin.Post("/admin/forms", NewInput(overrides)), http.StatusCreated)
}

// Update replaces a form with the one that NewInput describes.
func Update(admin *apitest.Client, formID uuid.UUID, overrides apitest.Object) openapi.AdminForm {
	return apitest.Decode[openapi.AdminForm](SendUpdate(admin, formID, overrides), http.StatusOK)
}

// SendUpdate is Update for a request that may fail.
func SendUpdate(admin *apitest.Client, formID uuid.UUID, overrides apitest.Object) *apitest.Response {
	return admin.Put("/admin/forms/"+formID.String(), NewInput(overrides))
}

// Submit submits answers to the current version of a form, under a new id.
func Submit(member *apitest.Client, formID uuid.UUID, answers apitest.Object) openapi.Submission {
	response := SendSubmit(member, uuid.New(), apitest.Object{"formId": formID, "answers": answers})
	return apitest.Decode[openapi.Submission](response, http.StatusOK)
}

// SendSubmit sends input as the SubmitInput of the submission with id.
func SendSubmit(member *apitest.Client, id uuid.UUID, input apitest.Object) *apitest.Response {
	return member.Post("/submissions/"+id.String()+"/submit", input)
}

// UploadPNG returns the path of a new image called fileName, for a file answer or a signature.
func UploadPNG(t testing.TB, member *apitest.Client, fileName string) string {
	t.Helper()
	return member.UploadFile(fileName, filetest.CreatePNG(t, 40, 20)).Path
}
