package api_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/user"
)

// sendMalformedBody returns the status of a request that only a check before body parsing can
// answer with 401 or 403.
func sendMalformedBody(client *apitest.Client, operation apitest.Operation) int {
	return client.Send(operation.Method, operation.BuildPath(uuid.NewString()), strings.NewReader("{")).Status
}

func TestEveryAdminOperationGives401ToAVisitor(t *testing.T) {
	t.Parallel()
	f := apitest.New(t)

	for _, operation := range apitest.ListOperations(t, "/admin") {
		assert.Equal(t, http.StatusUnauthorized, sendMalformedBody(f.Visitor, operation), operation.String())
	}
}

func TestEveryAdminOperationGives403ToAMember(t *testing.T) {
	t.Parallel()
	member := apitest.New(t).SignInMember()

	for _, operation := range apitest.ListOperations(t, "/admin") {
		assert.Equal(t, http.StatusForbidden, sendMalformedBody(member, operation), operation.String())
	}
}

func TestEveryOperationWithDefaultSecurityGives401ToAVisitor(t *testing.T) {
	t.Parallel()
	f := apitest.New(t)

	for _, operation := range apitest.ListOperations(t, "/") {
		if operation.Definition.Security == nil {
			assert.Equal(t, http.StatusUnauthorized, sendMalformedBody(f.Visitor, operation), operation.String())
		}
	}
}

func TestVariantsOfAnAdminPathAreNotRouted(t *testing.T) {
	t.Parallel()
	member := apitest.New(t).SignInMember()

	for _, path := range []string{"/Admin/community", "/admin/community/", "/me/../admin/community"} {
		member.Patch(path, apitest.Object{"name": "Changed"}).RequireError(http.StatusNotFound, "not_found")
	}
}

func TestDemotionAppliesToAnExistingToken(t *testing.T) {
	t.Parallel()
	f := apitest.New(t)
	admin := f.SignInAdmin()

	require.NoError(t, f.DB.Session(t.Context()).Model(&admin.User).Update("role", user.RoleMember).Error)

	admin.Patch("/admin/community", apitest.Object{}).RequireError(http.StatusForbidden, "admin_required")
}

func TestPublicOperationIgnoresAnInvalidToken(t *testing.T) {
	t.Parallel()
	f := apitest.New(t)

	f.NewClient("expired").Get("/community").RequireStatus(http.StatusOK)
}
