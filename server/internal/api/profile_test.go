package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/openapi"
	"riverpost/server/internal/user"
	"riverpost/server/internal/user/usertest"
)

func getMe(client *apitest.Client) openapi.User {
	return apitest.Decode[openapi.User](client.Get("/me"), http.StatusOK)
}

func TestMeListsOwnGroupsSortedByName(t *testing.T) {
	t.Parallel()
	f := apitest.New(t)
	youth, elders := f.CreateGroup("Youth"), f.CreateGroup("elders")
	f.CreateGroup("Staff")

	me := getMe(f.SignInMember(youth, elders))

	assert.Equal(t, []openapi.GroupReference{{ID: elders.ID, Name: "elders"}, {ID: youth.ID, Name: "Youth"}}, me.Groups)
}

func TestAccountFromBeforeTheApprovalPolicyAwaitsApproval(t *testing.T) {
	t.Parallel()
	f := apitest.New(t)
	client := f.SignIn(usertest.Create(t, f.DB, user.User{}))
	require.False(t, getMe(client).IsApprovalPending)

	f.SignInAdmin().Patch("/admin/community", apitest.Object{"membershipPolicy": "approval"}).RequireStatus(http.StatusOK)

	assert.True(t, getMe(client).IsApprovalPending)
}

func TestUpdateMeChangesOnlyTheGivenField(t *testing.T) {
	t.Parallel()
	member := apitest.New(t).SignInMember()
	member.Patch("/me", apitest.Object{"phone": "(250) 555-0142"}).RequireStatus(http.StatusOK)

	member.Patch("/me", apitest.Object{"displayName": " ᒣᕆ\nJoe "}).RequireStatus(http.StatusOK)

	me := getMe(member)
	assert.Equal(t, "ᒣᕆ Joe", me.DisplayName)
	assert.Equal(t, new("(250) 555-0142"), me.Phone)
}

func TestUpdateMeMakesTheNewNameSearchable(t *testing.T) {
	t.Parallel()
	f := apitest.New(t)
	member := f.SignInMember()

	member.Patch("/me", apitest.Object{"displayName": "Thérèse"}).RequireStatus(http.StatusOK)

	account, err := user.Find(t.Context(), f.DB, member.User.ID)
	require.NoError(t, err)
	assert.Contains(t, account.SearchText, "therese")
}

func TestUpdateMeRemovesThePhoneNumberForAnEmptyString(t *testing.T) {
	t.Parallel()
	member := apitest.New(t).SignInMember()
	member.Patch("/me", apitest.Object{"phone": "250 555 0142"}).RequireStatus(http.StatusOK)

	member.Patch("/me", apitest.Object{"phone": ""}).RequireStatus(http.StatusOK)

	assert.Nil(t, getMe(member).Phone)
}

func TestUpdateMeRejectsABlankName(t *testing.T) {
	t.Parallel()
	member := apitest.New(t).SignInMember()

	member.Patch("/me", apitest.Object{"displayName": "  "}).RequireFieldError("displayName", "required")
}

func TestUpdateMeCannotChangeTheRole(t *testing.T) {
	t.Parallel()
	member := apitest.New(t).SignInMember()

	member.Patch("/me", apitest.Object{"role": "admin"}).RequireStatus(http.StatusOK)

	assert.Equal(t, openapi.RoleMember, getMe(member).Role)
}
