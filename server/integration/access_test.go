package integration

import (
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/user"
	"riverpost/server/internal/user/usertest"
)

// The columns of accessTable.
const (
	roleVisitor = iota
	roleOwner
	// roleOtherMember is outside the owner's group.
	roleOtherMember
	roleSuspended
	roleAdmin
	// roleNonReviewingAdmin is outside the owner's group, the form's reviewers and the admin thread.
	roleNonReviewingAdmin
	roleCount
)

// assertAccess compares the column role of accessTable with the responses of send.
func assertAccess(t *testing.T, role int, send func(apitest.Operation) response) {
	t.Helper()
	for _, operation := range apitest.ListOperations(t, "/") {
		operationID, result := operation.Definition.OperationID, send(operation)
		assert.Equal(t, accessTable[operationID][role], result.status, "%s: %.200q", operationID, result.body)
	}
}

func TestAccessTableListsEveryOperation(t *testing.T) {
	t.Parallel()
	var operationIDs []string
	for _, operation := range apitest.ListOperations(t, "/") {
		operationIDs = append(operationIDs, operation.Definition.OperationID)
	}

	assert.ElementsMatch(t, operationIDs, slices.Collect(maps.Keys(accessTable)))
}

func TestAccessOfSignedInUsers(t *testing.T) {
	t.Parallel()
	for name, role := range map[string]int{
		"owner": roleOwner, "other member": roleOtherMember, "admin": roleAdmin, "non-reviewing admin": roleNonReviewingAdmin,
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			s := newScenario(t)
			account := map[int]user.User{
				roleOwner:             s.owner.User,
				roleOtherMember:       usertest.CreateMember(t, s.DB),
				roleAdmin:             s.admin.User,
				roleNonReviewingAdmin: usertest.CreateAdmin(t, s.DB),
			}[role]

			assertAccess(t, role, func(operation apitest.Operation) response {
				sender := s.SignIn(account)
				return s.send(sender, operation, s.buildValidRequest(operation, sender))
			})
		})
	}
}

func TestAccessOfAVisitor(t *testing.T) {
	t.Parallel()
	s := newScenario(t)

	assertAccess(t, roleVisitor, func(operation apitest.Operation) response {
		author := s.Visitor
		if operation.Definition.Security == nil {
			// A visitor cannot create the records that this request refers to.
			author = s.signInAuthorizedSender(operation)
		}
		return s.send(s.Visitor, operation, s.buildValidRequest(operation, author))
	})
}

func TestAccessOfAnAccountSuspendedAfterSignIn(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	setSuspended := func(account user.User, isSuspended bool) {
		s.threadAuthor.Patch("/admin/users/"+account.ID.String(), object{"isSuspended": isSuspended}).RequireStatus(http.StatusOK)
	}

	assertAccess(t, roleSuspended, func(operation apitest.Operation) response {
		sender := s.signInAuthorizedSender(operation)
		input := s.buildValidRequest(operation, sender)
		setSuspended(sender.User, true)

		result := s.send(sender, operation, input)

		setSuspended(sender.User, false)
		s.owner, s.admin = s.SignIn(s.owner.User), s.SignIn(s.admin.User)
		return result
	})
}
