package group_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/item/itemtest"
	"riverpost/server/internal/notification"
	"riverpost/server/internal/notification/notificationtest"
	"riverpost/server/internal/openapi"
)

func listGroups(admin *apitest.Client) []openapi.AdminGroup {
	return apitest.Decode[openapi.ListGroups200JSONResponse](admin.Get("/admin/groups"), http.StatusOK).Items
}

func TestGroupsAreListedByNameWithMemberCounts(t *testing.T) {
	t.Parallel()
	f := apitest.New(t)
	youth, elders := f.CreateGroup("Youth"), f.CreateGroup("elders")
	f.SignInMember(elders)
	f.SignInMember(elders)

	assert.Equal(t, []openapi.AdminGroup{
		{ID: elders.ID, Name: "elders", MemberCount: 2},
		{ID: youth.ID, Name: "Youth", MemberCount: 0},
	}, listGroups(f.SignInAdmin()))
}

func TestNameInAnotherLetterCaseIsTaken(t *testing.T) {
	t.Parallel()
	f := apitest.New(t)
	f.CreateGroup("Elders")

	response := f.SignInAdmin().Post("/admin/groups", apitest.Object{"name": " ELDERS "})

	response.RequireError(http.StatusConflict, "group_name_taken")
}

func TestBlankNameIsRefused(t *testing.T) {
	t.Parallel()
	admin := apitest.New(t).SignInAdmin()

	admin.Post("/admin/groups", apitest.Object{"name": " "}).RequireFieldError("name", "required")
}

func TestUpdateReplacesNameAndDescription(t *testing.T) {
	t.Parallel()
	admin := apitest.New(t).SignInAdmin()
	response := admin.Post("/admin/groups", apitest.Object{"name": "Seniors", "description": "55 and over"})
	created := apitest.Decode[openapi.AdminGroup](response, http.StatusCreated)

	admin.Put("/admin/groups/"+created.ID.String(), apitest.Object{"name": "Elders"}).RequireStatus(http.StatusOK)

	assert.Equal(t, []openapi.AdminGroup{{ID: created.ID, Name: "Elders"}}, listGroups(admin))
}

func TestUpdateOfAnUnknownGroupIsNotFound(t *testing.T) {
	t.Parallel()
	admin := apitest.New(t).SignInAdmin()

	response := admin.Put("/admin/groups/"+uuid.NewString(), apitest.Object{"name": "Elders"})

	response.RequireError(http.StatusNotFound, "group_not_found")
}

func TestDeletionRemovesTheMemberships(t *testing.T) {
	t.Parallel()
	f := apitest.New(t)
	elders := f.CreateGroup("Elders")
	elder := f.SignInMember(elders)

	f.SignInAdmin().Delete("/admin/groups/" + elders.ID.String()).RequireStatus(http.StatusNoContent)

	assert.Empty(t, apitest.Decode[openapi.User](elder.Get("/me"), http.StatusOK).Groups)
}

func TestGroupInAnAudienceCannotBeDeleted(t *testing.T) {
	t.Parallel()
	f := apitest.New(t)
	admin, elders := f.SignInAdmin(), f.CreateGroup("Elders")
	itemtest.Create(admin, itemtest.AddressToGroups(elders))

	admin.Delete("/admin/groups/"+elders.ID.String()).RequireError(http.StatusConflict, "group_in_use")
}

func TestDeletionRefreshesTheProfilesOfFormerMembers(t *testing.T) {
	t.Parallel()
	f := notificationtest.New(t)
	elders := f.CreateGroup("Elders")
	socket := f.OpenSocket(f.RegisterDevice(f.SignInMember(elders)))

	f.SignInAdmin().Delete("/admin/groups/" + elders.ID.String()).RequireStatus(http.StatusNoContent)

	assert.Contains(t, socket.ReadEvents().Resources, notification.ResourceMe)
}
