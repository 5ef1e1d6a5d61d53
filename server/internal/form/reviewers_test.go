package form_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/form"
	"riverpost/server/internal/form/formtest"
	"riverpost/server/internal/openapi"
)

func createWithoutReviewPolicy(admin *apitest.Client, overrides apitest.Object) openapi.AdminForm {
	input := formtest.NewInput(overrides)
	delete(input, "reviewPolicy")
	return apitest.Decode[openapi.AdminForm](admin.Post("/admin/forms", input), http.StatusCreated)
}

func TestFormWithoutReviewSettingsIsReviewedByAllAdmins(t *testing.T) {
	t.Parallel()

	created := createWithoutReviewPolicy(apitest.New(t).SignInAdmin(), nil)

	assert.EqualValues(t, "all_admins", created.ReviewPolicy)
}

func TestReviewerIDsWithoutReviewPolicyRestrictTheForm(t *testing.T) {
	t.Parallel()
	f := apitest.New(t)

	created := createWithoutReviewPolicy(f.SignInAdmin(), formtest.ChooseReviewers(f.SignInAdmin()))

	assert.False(t, created.IsReviewer)
}

func TestChosenReviewersMustNotBeEmpty(t *testing.T) {
	t.Parallel()

	response := apitest.New(t).SignInAdmin().Post("/admin/forms", formtest.NewInput(formtest.ChooseReviewers()))

	response.RequireFieldError("reviewerIds", "required")
}

func TestMemberCannotBeChosenAsReviewer(t *testing.T) {
	t.Parallel()
	f := apitest.New(t)

	response := f.SignInAdmin().Post("/admin/forms", formtest.NewInput(formtest.ChooseReviewers(f.SignInMember())))

	response.RequireFieldError("reviewerIds", "invalid_reviewer")
}

func TestOtherAdminCannotChangeTheReviewers(t *testing.T) {
	t.Parallel()
	f := apitest.New(t)
	reviewer, otherAdmin := f.SignInAdmin(), f.SignInAdmin()
	created := formtest.Create(reviewer, formtest.ChooseReviewers(reviewer))
	changes := []apitest.Object{
		formtest.ChooseReviewers(otherAdmin),
		formtest.ChooseReviewers(reviewer, otherAdmin),
		{"reviewPolicy": "all_admins"},
	}
	for _, change := range changes {
		formtest.SendUpdate(otherAdmin, created.ID, change).RequireError(http.StatusForbidden, "reviewer_required")
	}
}

func TestOtherAdminCanEditAFormWithoutChangingItsReviewers(t *testing.T) {
	t.Parallel()
	f := apitest.New(t)
	reviewer := f.SignInAdmin()
	input := formtest.ChooseReviewers(reviewer)
	created := formtest.Create(reviewer, input)
	input["title"] = "Patient travel"

	updated := formtest.Update(f.SignInAdmin(), created.ID, input)

	assert.Equal(t, "Patient travel", updated.Title)
	assert.False(t, updated.IsReviewer)
	assert.False(t, updated.CanChangeReviewers)
}

func TestAnyAdminChangesTheReviewersOnceNoneIsActive(t *testing.T) {
	t.Parallel()
	f := apitest.New(t)
	otherAdmin := f.SignInAdmin()
	deactivations := []string{
		"UPDATE users SET role = 'member' WHERE id = ?",
		"UPDATE users SET suspended_at = created_at WHERE id = ?",
		"DELETE FROM users WHERE id = ?",
	}
	for _, deactivation := range deactivations {
		reviewer := f.SignInAdmin()
		created := formtest.Create(reviewer, formtest.ChooseReviewers(reviewer))
		f.ExecuteSQL(deactivation, reviewer.User.ID)

		updated := formtest.Update(otherAdmin, created.ID, formtest.ChooseReviewers(otherAdmin))

		assert.True(t, updated.IsReviewer, deactivation)
	}
}

func TestOnlyAnActualReviewerChangeIsAudited(t *testing.T) {
	t.Parallel()
	f := apitest.New(t)
	admin, newReviewer := f.SignInAdmin(), f.SignInAdmin()
	created := formtest.Create(admin, nil)

	formtest.Update(admin, created.ID, formtest.ChooseReviewers(newReviewer))
	formtest.Update(admin, created.ID, formtest.ChooseReviewers(newReviewer))

	event := f.RequireAuditEvent(form.ActionReviewersChanged)
	assert.Equal(t, &admin.User.ID, event.ActorID)
	assert.Equal(t, []any{newReviewer.User.ID.String()}, event.Details["reviewerIds"])
}
