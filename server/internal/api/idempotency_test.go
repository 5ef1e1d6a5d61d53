package api_test

import (
	"context"
	"errors"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/community"
)

// renameCommunityWithKey is a write that appends one audit event each time that it runs.
func renameCommunityWithKey(admin *apitest.Client, name string) *apitest.Response {
	return admin.WithHeader("Idempotency-Key", "key-1").Patch("/admin/community", apitest.Object{"name": name})
}

func TestResentWriteReturnsTheFirstResponseWithoutRunningAgain(t *testing.T) {
	t.Parallel()
	f := apitest.New(t)
	admin := f.SignInAdmin()
	first := renameCommunityWithKey(admin, "Cedar River")

	second := renameCommunityWithKey(admin, "Cedar River")

	second.RequireStatus(http.StatusOK)
	assert.Equal(t, first.Body, second.Body)
	f.RequireAuditEvent(community.ActionUpdated)
}

func TestConcurrentWritesWithOneIdempotencyKeyRunOnce(t *testing.T) {
	t.Parallel()
	f := apitest.New(t)
	admin := f.SignInAdmin()

	var requests sync.WaitGroup
	for range 10 {
		requests.Go(func() { assert.Equal(t, http.StatusOK, renameCommunityWithKey(admin, "Cedar River").Status) })
	}
	requests.Wait()

	f.RequireAuditEvent(community.ActionUpdated)
}

func TestIdempotencyKeyWithAnotherBodyIsAConflict(t *testing.T) {
	t.Parallel()
	admin := apitest.New(t).SignInAdmin()
	renameCommunityWithKey(admin, "Cedar River").RequireStatus(http.StatusOK)

	renameCommunityWithKey(admin, "Birch Lake").RequireError(http.StatusConflict, "idempotency_key_reused")
}

func TestIdempotencyKeyWithAnotherPathIsAConflict(t *testing.T) {
	t.Parallel()
	admin := apitest.New(t).SignInAdmin().WithHeader("Idempotency-Key", "key-1")
	admin.Patch("/me", apitest.Object{}).RequireStatus(http.StatusOK)

	admin.Patch("/admin/community", apitest.Object{}).RequireError(http.StatusConflict, "idempotency_key_reused")
}

func TestIdempotencyIgnoresTheOrderOfJSONKeys(t *testing.T) {
	t.Parallel()
	member := apitest.New(t).SignInMember().WithHeader("Idempotency-Key", "key-1")
	member.Patch("/me", strings.NewReader(`{"displayName": "Mary", "phone": ""}`)).RequireStatus(http.StatusOK)

	member.Patch("/me", strings.NewReader(`{"phone":"","displayName":"Mary"}`)).RequireStatus(http.StatusOK)
}

func TestIdempotencyKeysAreScopedToTheUser(t *testing.T) {
	t.Parallel()
	f := apitest.New(t)
	renameCommunityWithKey(f.SignInAdmin(), "Cedar River").RequireStatus(http.StatusOK)

	renameCommunityWithKey(f.SignInAdmin(), "Birch Lake").RequireStatus(http.StatusOK)

	assert.Equal(t, "Birch Lake", getCommunity(f).Name)
}

func TestRefusedWriteDoesNotStoreItsIdempotencyKey(t *testing.T) {
	t.Parallel()
	admin := apitest.New(t).SignInAdmin()
	renameCommunityWithKey(admin, " ").RequireStatus(http.StatusBadRequest)

	renameCommunityWithKey(admin, "Cedar River").RequireStatus(http.StatusOK)
}

func TestFailedIdempotentWriteIsRolledBack(t *testing.T) {
	t.Parallel()
	f := apitest.New(t)
	f.App.Community.AddChangeListener(func(context.Context) error { return errors.New("failure after the update") })

	renameCommunityWithKey(f.SignInAdmin(), "Cedar River").RequireStatus(http.StatusInternalServerError)

	assert.Equal(t, "Test Nation", getCommunity(f).Name)
}

func TestIdempotencyKeyIsKeptFor90Days(t *testing.T) {
	t.Parallel()
	f := apitest.New(t)
	admin := f.SignInAdmin()
	renameCommunityWithKey(admin, "Cedar River").RequireStatus(http.StatusOK)

	f.Clock.Advance(89 * 24 * time.Hour)
	f.RunJobs()
	renameCommunityWithKey(admin, "Birch Lake").RequireStatus(http.StatusConflict)

	f.Clock.Advance(24 * time.Hour)
	f.RunJobs()
	renameCommunityWithKey(admin, "Birch Lake").RequireStatus(http.StatusOK)
}

func TestOverlongIdempotencyKeyIsRejected(t *testing.T) {
	t.Parallel()
	member := apitest.New(t).SignInMember().WithHeader("Idempotency-Key", strings.Repeat("k", 201))

	member.Patch("/me", apitest.Object{}).RequireFieldError("Idempotency-Key", "invalid")
}
