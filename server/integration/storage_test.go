//go:build unix

package integration

import (
	"net/http"
	"os"
	"path/filepath"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/application"
	"riverpost/server/internal/file/filetest"
)

const fileSizeLimitBytes = 4 << 20

// uploadToFullStorage makes the write of an upload fail partway, as a full disk does. The limit
// applies to the whole process, so a test that calls this must not be parallel.
func uploadToFullStorage(t *testing.T, uploader *apitest.Client) *apitest.Response {
	t.Helper()
	var original syscall.Rlimit
	require.NoError(t, syscall.Getrlimit(syscall.RLIMIT_FSIZE, &original))
	require.NoError(t, syscall.Setrlimit(syscall.RLIMIT_FSIZE, &syscall.Rlimit{Cur: fileSizeLimitBytes, Max: original.Max}))
	defer func() { require.NoError(t, syscall.Setrlimit(syscall.RLIMIT_FSIZE, &original)) }()
	return uploadLargeFile(uploader)
}

func uploadLargeFile(uploader *apitest.Client) *apitest.Response {
	return uploader.Upload("/files", "Letter.pdf", filetest.CreatePDF(2*fileSizeLimitBytes))
}

// blockStorageWrites replaces the directory in which every write starts with a regular file.
// Permissions would not stop a test that runs as root.
func (s *scenario) blockStorageWrites() (unblockWrites func()) {
	s.t.Helper()
	pendingDirectory := filepath.Join(s.App.Config.StorageDirectory, "pending")
	require.NoError(s.t, os.Remove(pendingDirectory))
	require.NoError(s.t, os.WriteFile(pendingDirectory, nil, 0o400))
	return func() { require.NoError(s.t, os.Remove(pendingDirectory)) }
}

func listStoredFiles(t *testing.T, app *application.Application, namePattern string) []string {
	t.Helper()
	paths, err := filepath.Glob(filepath.Join(app.Config.StorageDirectory, "*", namePattern))
	require.NoError(t, err)
	return paths
}

func TestUploadGives503WhileStorageIsFullAndSucceedsAfterwards(t *testing.T) {
	member := apitest.New(t).SignInMember()

	uploadToFullStorage(t, member).RequireError(http.StatusServiceUnavailable, "storage_unavailable")

	uploadLargeFile(member).RequireStatus(http.StatusCreated)
}

func TestUploadToFullStorageLeavesNoPartialFile(t *testing.T) {
	f := apitest.New(t)

	uploadToFullStorage(t, f.SignInMember())

	assert.Empty(t, listStoredFiles(t, f.App, "*"))
}

func TestUploadGives503WhileStorageIsReadOnlyAndSucceedsAfterwards(t *testing.T) {
	t.Parallel()
	s := newScenario(t)

	unblockWrites := s.blockStorageWrites()
	uploadLargeFile(s.owner).RequireError(http.StatusServiceUnavailable, "storage_unavailable")

	unblockWrites()
	uploadLargeFile(s.owner).RequireStatus(http.StatusCreated)
}

func TestReadOnlyStorageStillServesFiles(t *testing.T) {
	t.Parallel()
	s := newScenario(t)

	s.blockStorageWrites()

	s.assertEveryFileOpens()
}

func TestFilesOfAUserDeletedWhileStorageIsReadOnlyAreRemovedAfterwards(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	namePattern := filepath.Base(s.ownerImagePath) + ".*"
	unblockWrites := s.blockStorageWrites()
	s.admin.Delete("/admin/users/" + s.owner.User.ID.String()).RequireStatus(http.StatusNoContent)
	require.NotEmpty(t, listStoredFiles(t, s.App, namePattern))

	unblockWrites()
	s.RunJobs()

	assert.Empty(t, listStoredFiles(t, s.App, namePattern))
}
