package form_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/form/formtest"
	"riverpost/server/internal/openapi"
	"riverpost/server/internal/paging"
	"riverpost/server/internal/user"
	"riverpost/server/internal/user/usertest"
)

func listTitles(client *apitest.Client, path string) []string {
	var titles []string
	for _, listed := range apitest.Decode[paging.Page[openapi.Form]](client.Get(path), http.StatusOK).Items {
		titles = append(titles, listed.Title)
	}
	return titles
}

func getAvailability(client *apitest.Client, formID uuid.UUID) openapi.FormAvailability {
	return apitest.Decode[openapi.FormAvailability](client.Get("/forms/"+formID.String()+"/availability"), http.StatusOK)
}

func createGroupForm(admin *apitest.Client, group user.Group) openapi.AdminForm {
	return formtest.Create(admin, apitest.Object{"title": group.Name, "audience": "groups", "groupIds": []uuid.UUID{group.ID}})
}

func TestListHasTheOpenFormsOfTheCallersAudiences(t *testing.T) {
	t.Parallel()
	f := apitest.New(t)
	admin, elders := f.SignInAdmin(), f.CreateGroup("Elders")
	formtest.Create(admin, apitest.Object{"title": "Public", "audience": "public"})
	formtest.Create(admin, apitest.Object{"title": "Members"})
	formtest.Create(admin, apitest.Object{"title": "Closed", "open": false})
	createGroupForm(admin, elders)

	assert.Equal(t, []string{"Public"}, listTitles(f.Visitor, "/forms"))
	assert.Equal(t, []string{"Members", "Public"}, listTitles(f.SignInMember(), "/forms"))
	assert.Equal(t, []string{"Elders", "Members", "Public"}, listTitles(f.SignInMember(elders), "/forms"))
}

func TestListContinuesOnTheNextPage(t *testing.T) {
	t.Parallel()
	admin := apitest.New(t).SignInAdmin()
	for index := range paging.PageSize + 1 {
		formtest.Create(admin, apitest.Object{"title": fmt.Sprintf("Form %02d", index)})
	}

	firstPage := apitest.Decode[paging.Page[openapi.Form]](admin.Get("/forms"), http.StatusOK)

	require.NotNil(t, firstPage.NextCursor)
	assert.Equal(t, []string{"Form 20"}, listTitles(admin, "/forms?cursor="+*firstPage.NextCursor))
}

func TestFormOfAnotherGroupIsNotFound(t *testing.T) {
	t.Parallel()
	f := apitest.New(t)
	created := createGroupForm(f.SignInAdmin(), f.CreateGroup("Elders"))

	f.SignInMember().Get("/forms/"+created.ID.String()).RequireError(http.StatusNotFound, "form_not_found")
}

func TestAvailabilityGivesTheReasonWhyAFormCannotBeOpened(t *testing.T) {
	t.Parallel()
	f := apitest.New(t)
	usertest.RequireApproval(t, f.DB)
	admin, member := f.SignInAdmin(), f.SignInMember()
	unapproved := f.SignIn(usertest.Create(t, f.DB, user.User{}))
	memberForm := formtest.Create(admin, nil)
	publicForm := formtest.Create(admin, apitest.Object{"audience": "public"})
	closedForm := formtest.Create(admin, apitest.Object{"open": false})

	assert.EqualValues(t, "available", getAvailability(member, memberForm.ID).State)
	assert.EqualValues(t, "closed", getAvailability(member, closedForm.ID).State)
	assert.EqualValues(t, "approval_pending", getAvailability(unapproved, memberForm.ID).State)
	assert.EqualValues(t, "sign_in_required", getAvailability(f.Visitor, memberForm.ID).State)
	assert.EqualValues(t, "sign_in_required", getAvailability(f.Visitor, publicForm.ID).State)
}

func TestAvailabilityHidesTheTitleOutsideTheAudience(t *testing.T) {
	t.Parallel()
	f := apitest.New(t)
	created := createGroupForm(f.SignInAdmin(), f.CreateGroup("Elders"))

	assert.Equal(t, openapi.FormAvailability{State: "not_in_audience"}, getAvailability(f.SignInMember(), created.ID))
}

func TestItemCannotLinkToAnUnknownForm(t *testing.T) {
	t.Parallel()

	response := apitest.New(t).SignInAdmin().Post("/admin/items", apitest.Object{
		"category": "form", "title": "Apply now", "audience": "members", "status": "published", "formId": uuid.New(),
	})

	response.RequireFieldError("formId", "invalid")
}

func TestAdminListAppliesItsFilters(t *testing.T) {
	t.Parallel()
	f := apitest.New(t)
	admin := f.SignInAdmin()
	formtest.Create(admin, apitest.Object{"title": "Métis camp", "open": false})
	formtest.Create(admin, formtest.ChooseReviewers(f.SignInAdmin()))

	assert.Equal(t, []string{"Medical travel", "Métis camp"}, listTitles(admin, "/admin/forms"))
	assert.Equal(t, []string{"Medical travel"}, listTitles(admin, "/admin/forms?open=true"))
	assert.Equal(t, []string{"Métis camp"}, listTitles(admin, "/admin/forms?query=METIS"))
	assert.Equal(t, []string{"Métis camp"}, listTitles(admin, "/admin/forms?reviewedByMe=true"))
}

func TestSummaryCountsOpenForms(t *testing.T) {
	t.Parallel()
	f := apitest.New(t)
	admin := f.SignInAdmin()
	formtest.Create(admin, nil)
	formtest.Create(admin, apitest.Object{"open": false})

	summary, err := f.App.Forms.GetSummary(t.Context())

	require.NoError(t, err)
	assert.EqualValues(t, 1, summary.OpenCount)
}
