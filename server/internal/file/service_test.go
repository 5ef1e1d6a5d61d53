package file_test

import (
	"context"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/file"
	"riverpost/server/internal/user"
	"riverpost/server/internal/user/usertest"
)

func createConstantCheck(isReadable bool) file.ReaderCheck {
	return func(context.Context, user.User, uuid.UUID) (bool, error) { return isReadable, nil }
}

func TestOnePassingReaderCheckGrantsAccess(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.service.RegisterReaderCheck(createConstantCheck(false))
	f.service.RegisterReaderCheck(createConstantCheck(true))

	_, err := f.service.GetReadableFile(t.Context(), user.User{}, f.uploadPDF().ID)

	assert.NoError(t, err)
}

func TestVisitorCannotReadTheFileOfADeletedUser(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	storedFile := f.uploadPDF()
	f.executeSQL(`DELETE FROM users`)

	_, err := f.service.GetReadableFile(t.Context(), user.User{}, storedFile.ID)

	assert.ErrorIs(t, err, file.ErrNotFound)
}

func TestListUploadedFilesReturnsOneUploadersFilesOldestFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.uploadPDF()
	f.uploader = usertest.CreateMember(t, f.db)
	older := f.uploadPDF()
	f.clock.Advance(time.Minute)
	newer := f.uploadPDF()

	files, err := f.service.ListUploadedFiles(t.Context(), f.uploader.ID)

	require.NoError(t, err)
	require.Len(t, files, 2)
	assert.Equal(t, []uuid.UUID{older.ID, newer.ID}, []uuid.UUID{files[0].ID, files[1].ID})
}
