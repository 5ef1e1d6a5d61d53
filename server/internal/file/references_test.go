package file_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/apperror"
	"riverpost/server/internal/file"
	"riverpost/server/internal/user/usertest"
)

func createReferences(fileIDs ...uuid.UUID) file.References {
	return file.References{Field: "attachment", FileIDs: fileIDs, AllowedTypes: file.AllTypes}
}

func requireFieldError(t *testing.T, err error, expectedCode string) {
	t.Helper()
	fieldErrors := apperror.GetFieldErrors(err)
	require.Len(t, fieldErrors, 1)
	require.Equal(t, "attachment", fieldErrors[0].Field)
	require.Equal(t, expectedCode, fieldErrors[0].Code)
}

func TestOwnUploadsAreAttachedInRequestOrder(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	first, second := f.uploadPDF(), f.uploadPDF()

	files, err := f.service.ValidateReferences(t.Context(), f.uploader.ID, createReferences(second.ID, first.ID))

	require.NoError(t, err)
	assert.Equal(t, []uuid.UUID{second.ID, first.ID}, []uuid.UUID{files[0].ID, files[1].ID})
}

func TestAnotherUsersUploadCannotBeNewlyAttached(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	admin := usertest.CreateAdmin(t, f.db)

	_, err := f.service.ValidateReferences(t.Context(), admin.ID, createReferences(f.uploadPDF().ID))

	requireFieldError(t, err, "invalid_file")
}

func TestAnotherUsersUploadCanStayAttached(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	references := createReferences(f.uploadPDF().ID)
	references.ExistingIDs = references.FileIDs

	_, err := f.service.ValidateReferences(t.Context(), usertest.CreateAdmin(t, f.db).ID, references)

	assert.NoError(t, err)
}

func TestMissingFileCannotBeAttached(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	_, err := f.service.ValidateReferences(t.Context(), f.uploader.ID, createReferences(uuid.New()))

	requireFieldError(t, err, "invalid_file")
}

func TestPDFCannotBeAttachedAsImage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	_, err := f.service.ValidateOptionalPath(t.Context(), f.uploader.ID, "attachment", new(f.uploadPDF().Path()), file.ImageTypes)

	requireFieldError(t, err, "unsupported_file_type")
}

func TestParsePathInvertsFormatPath(t *testing.T) {
	t.Parallel()
	expectedID := uuid.New()

	id, err := file.ParsePath("attachment", file.FormatPath(expectedID))

	require.NoError(t, err)
	assert.Equal(t, expectedID, id)
}

func TestParsePathRefusesOtherForms(t *testing.T) {
	t.Parallel()
	id := uuid.NewString()

	for _, path := range []string{"", id, "/files/", "/files/urn:uuid:" + id, "/files/" + id + "/metadata"} {
		_, err := file.ParsePath("attachment", path)

		requireFieldError(t, err, "invalid_file")
	}
}
