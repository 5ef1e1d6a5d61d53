package file_test

import (
	"bytes"
	"crypto/sha256"
	"fmt"
	"io"
	"os"
	"testing"
	"testing/iotest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/file"
	"riverpost/server/internal/file/filetest"
)

func TestPDFIsStoredByteForByte(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	content := append(filetest.CreatePDF(20), "\x00\xff\r\n"...)

	storedFile := f.uploadContent(content)

	assert.Equal(t, content, f.readContent(storedFile, file.VariantOriginal))
}

func TestSizeAndDigestDescribeTheStoredContent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	storedFile := f.uploadContent(filetest.CreateJPEG(t, 64, 32))

	content := f.readContent(storedFile, file.VariantOriginal)
	assert.Len(t, content, int(storedFile.SizeBytes))
	assert.Equal(t, fmt.Sprintf("%x", sha256.Sum256(content)), storedFile.SHA256)
}

func TestTypeComesFromContentNotName(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	storedFile, err := f.service.UploadFile(t.Context(), f.uploader.ID, "scan.pdf", bytes.NewReader(filetest.CreatePNG(t, 8, 8)))

	require.NoError(t, err)
	assert.Equal(t, file.MIMEPNG, storedFile.MIME)
}

func TestPDFWithAByteOrderMarkAndBlankLineBeforeItsHeaderIsAccepted(t *testing.T) {
	t.Parallel()

	storedFile := newFixture(t).uploadContent(append([]byte("\uFEFF\r\n"), filetest.CreatePDF(100)...))

	assert.Equal(t, file.MIMEPDF, storedFile.MIME)
}

func TestOtherContentIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, content := range []string{"", "plain text", "<html></html>", "GIF89a"} {
		_, err := f.tryUpload([]byte(content))

		assert.ErrorIs(t, err, file.ErrUnsupportedType, "content %q", content)
	}
}

func TestRefusedUploadStoresNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	_, err := f.tryUpload(filetest.CreatePDF(file.MaxSizeBytes + 1))

	require.ErrorIs(t, err, file.ErrTooLarge)
	assert.Empty(t, f.listStoredPaths())
	assert.Zero(t, f.countRows())
}

func TestInterruptedUploadStoresNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	content := io.MultiReader(bytes.NewReader(filetest.CreatePDF(100)), iotest.ErrReader(io.ErrUnexpectedEOF))

	_, err := f.service.UploadFile(t.Context(), f.uploader.ID, "letter.pdf", content)

	require.ErrorIs(t, err, io.ErrUnexpectedEOF)
	assert.Empty(t, f.listStoredPaths())
	assert.Zero(t, f.countRows())
}

// blockDirectory makes path unusable as a directory, for root too.
func blockDirectory(t *testing.T, path string) {
	t.Helper()
	require.NoError(t, os.WriteFile(path, nil, 0o600))
}

func TestUnwritableStorageIsReportedAndCreatesNoRow(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	blockDirectory(t, f.directory)

	_, err := f.tryUpload(filetest.CreatePDF(100))

	require.ErrorIs(t, err, file.ErrStorageUnavailable)
	assert.Zero(t, f.countRows())
}

func TestUploadsResumeWhenStorageRecovers(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	blockDirectory(t, f.directory)
	_, err := f.tryUpload(filetest.CreatePDF(100))
	require.Error(t, err)

	require.NoError(t, os.Remove(f.directory))
	_, err = f.tryUpload(filetest.CreatePDF(100))

	assert.NoError(t, err)
}
