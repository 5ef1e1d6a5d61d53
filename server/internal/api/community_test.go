package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/audit"
	"riverpost/server/internal/community"
	"riverpost/server/internal/openapi"
)

func getCommunity(f *apitest.Fixture) openapi.Community {
	return apitest.Decode[openapi.Community](f.Visitor.Get("/community"), http.StatusOK)
}

func TestNewInstallationIsOpenAndNotSetUp(t *testing.T) {
	t.Parallel()
	f := apitest.NewEmpty(t)

	assert.Equal(t, openapi.Community{TimeZone: "UTC", MembershipPolicy: "open"}, getCommunity(f))
	assert.ErrorIs(t, f.App.Community.RequireSetUp(t.Context()), community.ErrNotSetUp)
}

func TestFirstCommunityUpdateSetsItUp(t *testing.T) {
	t.Parallel()
	f := apitest.NewEmpty(t)

	f.SignInAdmin().Patch("/admin/community", apitest.Object{
		"name": "Cedar River", "timeZone": "America/Regina", "officePhone": "306-555-0100", "membershipPolicy": "approval",
	}).RequireStatus(http.StatusOK)

	assert.Equal(t, openapi.Community{
		Name: "Cedar River", TimeZone: "America/Regina", OfficePhone: new("306-555-0100"), MembershipPolicy: "approval", IsSetUp: true,
	}, getCommunity(f))
	assert.NoError(t, f.App.Community.RequireSetUp(t.Context()))
}

func TestCommunitySetUpRequiresAMembershipPolicy(t *testing.T) {
	t.Parallel()
	admin := apitest.NewEmpty(t).SignInAdmin()

	response := admin.Patch("/admin/community", apitest.Object{"name": "Cedar River", "timeZone": "America/Regina"})

	response.RequireFieldError("membershipPolicy", "required")
}

func TestLaterCommunityUpdateKeepsOmittedSettings(t *testing.T) {
	t.Parallel()
	f := apitest.New(t)

	f.SignInAdmin().Patch("/admin/community", apitest.Object{"name": "Renamed"}).RequireStatus(http.StatusOK)

	expected := openapi.Community{Name: "Renamed", TimeZone: "America/Vancouver", MembershipPolicy: "open", IsSetUp: true}
	assert.Equal(t, expected, getCommunity(f))
}

func TestCommunityUpdateRejectsAnUnknownTimeZone(t *testing.T) {
	t.Parallel()
	admin := apitest.New(t).SignInAdmin()

	for _, timeZone := range []string{"America/Nowhere", "Local", ""} {
		admin.Patch("/admin/community", apitest.Object{"timeZone": timeZone}).RequireFieldError("timeZone", "invalid")
	}
}

func TestCommunityUpdateRejectsAnInvalidOfficePhone(t *testing.T) {
	t.Parallel()
	admin := apitest.New(t).SignInAdmin()

	admin.Patch("/admin/community", apitest.Object{"officePhone": "front desk"}).RequireFieldError("officePhone", "invalid")
}

func TestCommunityUpdateIsAudited(t *testing.T) {
	t.Parallel()
	f := apitest.New(t)
	admin := f.SignInAdmin()

	admin.Patch("/admin/community", apitest.Object{"membershipPolicy": "approval"}).RequireStatus(http.StatusOK)

	event := f.RequireAuditEvent(community.ActionUpdated)
	assert.Equal(t, &admin.User.ID, event.ActorID)
	assert.Equal(t, audit.Details{"membershipPolicy": "approval"}, event.Details)
}
