package file_test

import (
	"bytes"
	"image"
	"io"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"riverpost/server/internal/clock/clocktest"
	"riverpost/server/internal/database"
	"riverpost/server/internal/file"
	"riverpost/server/internal/file/filetest"
	"riverpost/server/internal/testdb"
	"riverpost/server/internal/user"
	"riverpost/server/internal/user/usertest"
)

type fixture struct {
	t         *testing.T
	db        *database.DB
	clock     *clocktest.Clock
	directory string
	service   *file.Service
	uploader  user.User
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	clk := clocktest.New()
	db := testdb.New(t, clk)
	directory := filepath.Join(t.TempDir(), "storage")
	return fixture{
		t: t, db: db, clock: clk, directory: directory,
		service:  file.NewService(db, clk, directory),
		uploader: usertest.CreateMember(t, db),
	}
}

func (f fixture) tryUpload(content []byte) (file.File, error) {
	return f.service.UploadFile(f.t.Context(), f.uploader.ID, "upload", bytes.NewReader(content))
}

func (f fixture) uploadContent(content []byte) file.File {
	f.t.Helper()
	storedFile, err := f.tryUpload(content)
	require.NoError(f.t, err)
	return storedFile
}

func (f fixture) uploadPDF() file.File {
	f.t.Helper()
	return f.uploadContent(filetest.CreatePDF(100))
}

func (f fixture) readContent(storedFile file.File, variant file.Variant) []byte {
	f.t.Helper()
	content, err := f.service.OpenContent(storedFile, variant)
	require.NoError(f.t, err)
	data, err := io.ReadAll(content)
	require.NoError(f.t, err)
	require.NoError(f.t, content.Close())
	return data
}

func (f fixture) decodeContent(storedFile file.File, variant file.Variant) image.Image {
	f.t.Helper()
	decoded, _, err := image.Decode(bytes.NewReader(f.readContent(storedFile, variant)))
	require.NoError(f.t, err)
	return decoded
}

func (f fixture) listStoredPaths() []string {
	f.t.Helper()
	paths, err := filepath.Glob(filepath.Join(f.directory, "*", "*"))
	require.NoError(f.t, err)
	return paths
}

func (f fixture) countRows() int {
	f.t.Helper()
	var rowCount int64
	require.NoError(f.t, f.db.Session(f.t.Context()).Model(&file.File{}).Count(&rowCount).Error)
	return int(rowCount)
}

func (f fixture) executeSQL(statement string, values ...any) {
	f.t.Helper()
	require.NoError(f.t, f.db.Session(f.t.Context()).Exec(statement, values...).Error)
}
