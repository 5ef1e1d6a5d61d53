package deletion_test

import (
	"context"
	"errors"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/deletion"
	"riverpost/server/internal/privacytest"
)

func getUserPath(client *apitest.Client) string {
	return "/admin/users/" + client.User.ID.String()
}

func deleteSubject(f *privacytest.Fixture) {
	privacytest.WithNewKey(f.Admin).Delete(f.SubjectPath).RequireStatus(http.StatusNoContent)
}

func TestFixtureHasRowForEveryForeignKeyToUsers(t *testing.T) {
	t.Parallel()
	f := privacytest.New(t)

	addAdminWork(t, f)

	assert.Subset(t, findColumns(t, f, f.Subject.User.ID.String()), queryStrings(t, f, userForeignKeysQuery))
}

func TestDeletionLeavesOnlyOpaqueIDInAuditLog(t *testing.T) {
	t.Parallel()
	f := privacytest.New(t)
	addAdminWork(t, f)

	deleteSubject(f)

	assert.Empty(t, findColumns(t, f, "(?i)"+privacytest.Marker+"|"+privacytest.Phone))
	for _, column := range findColumns(t, f, buildPersonalDataPattern(f)) {
		assert.Regexp(t, `^audit_events\.`, column)
	}
}

func TestDeletionRemovesStoredFilesAndThumbnails(t *testing.T) {
	t.Parallel()
	const originalCount, thumbnailCount = 9, 6
	f := privacytest.New(t)
	fileIDs := queryStrings(t, f, "SELECT id::text FROM files WHERE file_name ~ ?", privacytest.Marker)
	pattern := buildPersonalDataPattern(f) + "|" + strings.Join(fileIDs, "|")
	require.Len(t, findStoredFiles(t, f, pattern), originalCount+thumbnailCount)

	deleteSubject(f)

	assert.Empty(t, findStoredFiles(t, f, pattern))
}

func TestRolledBackDeletionKeepsStoredFiles(t *testing.T) {
	t.Parallel()
	f := privacytest.New(t)
	expectedFiles := findStoredFiles(t, f, ".")
	errRollback := errors.New("rollback")

	err := f.DB.RunInTransaction(t.Context(), func(ctx context.Context) error {
		require.NoError(t, f.App.Deletions.DeleteUser(ctx, f.Admin.User, f.Subject.User.ID, false))
		return errRollback
	})

	require.ErrorIs(t, err, errRollback)
	assert.Equal(t, expectedFiles, findStoredFiles(t, f, "."))
}

func TestDeletionRemovesSignInCodes(t *testing.T) {
	t.Parallel()
	const query = "SELECT id::text FROM sign_in_codes"
	f := privacytest.New(t)
	require.NotEmpty(t, queryStrings(t, f, query))

	deleteSubject(f)

	assert.Empty(t, queryStrings(t, f, query))
}

func TestDeletionRemovesIDFromUndeliveredJobs(t *testing.T) {
	t.Parallel()
	f := privacytest.New(t)
	f.Gateway.SetError(errors.New("gateway is unavailable"))
	f.NotifyUser(f.Subject, "Reply")
	f.DrainOutbox()
	require.Contains(t, findColumns(t, f, buildPersonalDataPattern(f)), "outbox_jobs.payload")

	deleteSubject(f)

	assert.NotContains(t, findColumns(t, f, buildPersonalDataPattern(f)), "outbox_jobs.payload")
}

func TestDeletionKeepsUnrelatedStoredResponses(t *testing.T) {
	t.Parallel()
	f := privacytest.New(t)
	member := privacytest.WithNewKey(f.SignInMember())
	input := apitest.Object{"subject": "Printing", "text": "How do I print?"}
	expectedBody := member.Post("/tickets", input).Body

	deleteSubject(f)

	assert.Equal(t, expectedBody, member.Post("/tickets", input).Body)
}

func TestDeletionEndsSessionAndSocket(t *testing.T) {
	t.Parallel()
	f := privacytest.New(t)
	socket := f.OpenSocket(f.DeviceToken)

	deleteSubject(f)

	f.Subject.Get("/me").RequireStatus(http.StatusUnauthorized)
	socket.RequireClosed()
}

func TestDeletionIsAudited(t *testing.T) {
	t.Parallel()
	f := apitest.New(t)
	admin, member := f.SignInAdmin(), f.SignInMember()

	admin.Delete(getUserPath(member)).RequireStatus(http.StatusNoContent)

	event := f.RequireAuditEvent(deletion.ActionUserDeleted)
	assert.Equal(t, admin.User.ID, *event.ActorID)
	assert.Equal(t, member.User.ID, *event.SubjectID)
}

func TestLastAdminCannotBeDeleted(t *testing.T) {
	t.Parallel()
	admin := apitest.New(t).SignInAdmin()

	admin.Delete(getUserPath(admin)).RequireError(http.StatusConflict, "last_admin")
}

func TestAdminCanDeleteOwnAccountIfAnotherAdminRemains(t *testing.T) {
	t.Parallel()
	f := apitest.New(t)
	admin, otherAdmin := f.SignInAdmin(), f.SignInAdmin()

	privacytest.WithNewKey(admin).Delete(getUserPath(admin)).RequireStatus(http.StatusNoContent)

	otherAdmin.Delete(getUserPath(admin)).RequireError(http.StatusNotFound, "user_not_found")
}
