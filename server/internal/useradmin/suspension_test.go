package useradmin_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/audit"
	"riverpost/server/internal/useradmin"
)

func (f *fixture) setSuspended(subject *apitest.Client, isSuspended bool) {
	f.updateUser(subject, apitest.Object{"isSuspended": isSuspended})
}

func (f *fixture) revokeSessions(subject *apitest.Client) {
	f.admin.Delete(getUserPath(subject) + "/sessions").RequireStatus(http.StatusNoContent)
}

func TestSuspensionRevokesTheToken(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	member := f.SignInMember()

	f.setSuspended(member, true)

	member.Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestSuspensionClosesASocketOnAnotherReplica(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	member := f.SignInMember()
	socket := f.StartReplica().OpenSocket(f.RegisterDevice(member))

	f.setSuspended(member, true)

	socket.RequireClosed()
}

func TestSuspendedAccountCannotSignIn(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	member := f.SignInMember()

	f.setSuspended(member, true)

	f.SignInByEmail(member.User.Email).RequireError(http.StatusForbidden, "account_suspended")
}

func TestRestoredAccountNeedsANewSignIn(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	member := f.SignInMember()
	f.setSuspended(member, true)

	f.setSuspended(member, false)

	member.Get("/me").RequireStatus(http.StatusUnauthorized)
	f.SignInByEmail(member.User.Email).RequireStatus(http.StatusOK)
}

func TestSessionRevocationAffectsEveryDeviceOfOneUser(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	phone, otherMember := f.SignInMember(), f.SignInMember()
	tablet := f.SignIn(phone.User)

	f.revokeSessions(phone)

	phone.Get("/me").RequireStatus(http.StatusUnauthorized)
	tablet.Get("/me").RequireStatus(http.StatusUnauthorized)
	otherMember.Get("/me").RequireStatus(http.StatusOK)
}

func TestSessionRevocationClosesAnOpenSocket(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	member := f.SignInMember()
	socket := f.OpenSocket(f.RegisterDevice(member))

	f.revokeSessions(member)

	socket.RequireClosed()
}

func TestSessionRevocationIsAudited(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.revokeSessions(f.SignInMember())

	assert.Equal(t, []audit.Action{useradmin.ActionSessionsRevoked}, f.listAuditActions())
}
