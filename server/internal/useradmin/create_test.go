package useradmin_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/audit"
	"riverpost/server/internal/openapi"
	"riverpost/server/internal/user"
	"riverpost/server/internal/useradmin"
)

func (f *fixture) addUser(email string, groups ...user.Group) openapi.User {
	input := withGroups(groups...)
	input["email"] = email
	return apitest.Decode[openapi.User](f.admin.Post("/admin/users", input), http.StatusCreated)
}

func TestAddedUserIsAnApprovedMember(t *testing.T) {
	t.Parallel()

	added := newFixture(t).addUser("mary@example.org")

	assert.Equal(t, openapi.RoleMember, added.Role)
	assert.False(t, added.IsApprovalPending)
}

func TestAddedUserWhoSignsInWithAnotherLetterCaseHasOneAccount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	elders := f.CreateGroup("Elders")
	added := f.addUser(" Mary.Joe@Example.org ", elders)

	session := apitest.Decode[openapi.Session](f.SignInByEmail("MARY.JOE@example.ORG"), http.StatusOK)

	assert.Equal(t, added.ID, session.User.ID)
	assert.Equal(t, []uuid.UUID{elders.ID}, session.User.GroupIDs)
}

func TestEmailInAnotherLetterCaseIsTaken(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.addUser("mary@example.org")

	response := f.admin.Post("/admin/users", apitest.Object{"email": "Mary@Example.org"})

	response.RequireError(http.StatusConflict, "email_taken")
}

func TestInvalidInputIsReportedOnItsFieldAndAddsNobody(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for field, input := range map[string]apitest.Object{
		"email":    {"email": "Mary <mary@example.org>"},
		"phone":    {"email": "mary@example.org", "phone": "555"},
		"groupIds": {"email": "mary@example.org", "groupIds": []uuid.UUID{uuid.New()}},
	} {
		f.admin.Post("/admin/users", input).RequireFieldError(field, "invalid")
	}

	assert.Equal(t, []string{"Test Admin"}, f.listNames(""))
}

func TestAddingAUserIsAuditedWithTheirGroups(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.addUser("mary@example.org", f.CreateGroup("Elders"))

	assert.Equal(t, []audit.Action{useradmin.ActionCreated, useradmin.ActionMemberAdded}, f.listAuditActions())
}
