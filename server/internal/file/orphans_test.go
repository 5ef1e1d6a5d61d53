package file_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/file"
	"riverpost/server/internal/file/filetest"
)

const thirtyDays = 30 * 24 * time.Hour

// createReference uses a table that the file package cannot know.
func (f fixture) createReference(storedFile file.File) {
	f.t.Helper()
	f.executeSQL(`CREATE TABLE new_records (scan_id uuid REFERENCES files)`)
	f.executeSQL(`INSERT INTO new_records VALUES (?)`, storedFile.ID)
}

func (f fixture) removeOrphansAfter(duration time.Duration) {
	f.t.Helper()
	f.clock.Advance(duration)
	require.NoError(f.t, f.service.RemoveOrphans(f.t.Context()))
}

// storeContentWithoutRow also aligns the clock with file modification times.
func (f fixture) storeContentWithoutRow() {
	f.t.Helper()
	f.executeSQL(`ALTER TABLE files ADD CHECK (false)`)
	_, err := f.tryUpload(filetest.CreatePDF(100))
	require.Error(f.t, err)
	f.clock.Set(time.Now())
}

func TestUnreferencedFileIsKeptForThirtyDays(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.uploadPDF()

	f.removeOrphansAfter(thirtyDays - time.Second)

	assert.Equal(t, 1, f.countRows())
}

func TestUnreferencedImageAndThumbnailAreRemovedAfterThirtyDays(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.uploadContent(filetest.CreateJPEG(t, 8, 8))

	f.removeOrphansAfter(thirtyDays)

	assert.Zero(t, f.countRows())
	assert.Empty(t, f.listStoredPaths())
}

func TestFileReferencedByAnyTableIsKept(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createReference(f.uploadPDF())

	f.removeOrphansAfter(thirtyDays)

	assert.Equal(t, 1, f.countRows())
	assert.Len(t, f.listStoredPaths(), 1)
}

func TestRetentionStartsWhenTheLastReferenceIsRemoved(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createReference(f.uploadPDF())
	f.removeOrphansAfter(thirtyDays)
	f.executeSQL(`DELETE FROM new_records`)

	f.removeOrphansAfter(time.Hour)
	assert.Equal(t, 1, f.countRows())

	f.removeOrphansAfter(thirtyDays)
	assert.Zero(t, f.countRows())
}

func TestDeletedUsersUnreferencedFileIsRemovedImmediately(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.uploadPDF()
	f.executeSQL(`DELETE FROM users`)

	f.removeOrphansAfter(0)

	assert.Zero(t, f.countRows())
	assert.Empty(t, f.listStoredPaths())
}

func TestDeletedUsersReferencedFileIsKept(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createReference(f.uploadPDF())
	f.executeSQL(`DELETE FROM users`)

	f.removeOrphansAfter(0)

	assert.Len(t, f.listStoredPaths(), 1)
}

func TestContentWhoseRowWasNeverInsertedIsRemoved(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.storeContentWithoutRow()

	f.removeOrphansAfter(2 * time.Hour)

	assert.Empty(t, f.listStoredPaths())
}

func TestContentOfUploadInProgressIsKept(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.storeContentWithoutRow()

	f.removeOrphansAfter(time.Minute)

	assert.NotEmpty(t, f.listStoredPaths())
}
