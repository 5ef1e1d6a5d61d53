package submission_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"riverpost/server/internal/apitest"
)

// newConflictFixture returns a draft that the tablet loaded at version 1 and the phone has changed since.
func newConflictFixture(t *testing.T) *fixture {
	f := newFixture(t, nil)
	f.saveDraft(withNotes("Start"), withDevice("phone", 0))
	f.saveDraft(withNotes("From the phone"), withDevice("phone", 1))
	return f
}

func TestTwoDevicesThatChangeOneDraftKeepBothCopies(t *testing.T) {
	t.Parallel()
	f := newConflictFixture(t)

	saved := f.saveDraft(withNotes("From the tablet"), withDevice("tablet", 1))

	assert.NotEqual(t, f.id, saved.ID)
	assert.True(t, saved.IsConflictCopy)
	assert.ElementsMatch(t, []any{"From the phone", "From the tablet"}, f.listDraftNotes())
}

func TestRepeatedConflictingSaveUpdatesOneCopy(t *testing.T) {
	t.Parallel()
	f := newConflictFixture(t)

	f.saveDraft(withNotes("From the"), withDevice("tablet", 1))
	f.saveDraft(withNotes("From the tablet"), withDevice("tablet", 1))

	assert.ElementsMatch(t, []any{"From the phone", "From the tablet"}, f.listDraftNotes())
}

func TestSaveAfterALostResponseIsNotAConflict(t *testing.T) {
	t.Parallel()
	f := newConflictFixture(t)

	f.saveDraft(withNotes("More from the phone"), withDevice("phone", 1))

	assert.Equal(t, []any{"More from the phone"}, f.listDraftNotes())
}

func TestSaveFromAnUpToDateDeviceIsNotAConflict(t *testing.T) {
	t.Parallel()
	f := newConflictFixture(t)

	f.saveDraft(withNotes("From the tablet"), withDevice("tablet", 2))

	assert.Equal(t, []any{"From the tablet"}, f.listDraftNotes())
}

func TestEqualAnswersAreNotAConflict(t *testing.T) {
	t.Parallel()
	f := newConflictFixture(t)

	f.saveDraft(withNotes("From the phone"), withDevice("tablet", 1))

	assert.Len(t, f.listDraftNotes(), 1)
}

func TestSubmitKeepsAnotherDevicesChangesAsADraft(t *testing.T) {
	t.Parallel()
	f := newConflictFixture(t)

	submitted := f.submitForm(withNotes("From the tablet"), withDevice("tablet", 1))

	assert.Equal(t, "From the tablet", submitted.Answers["notes"])
	assert.Equal(t, []any{"From the phone"}, f.listDraftNotes())
}

func TestSimultaneousFirstSavesKeepBothCopies(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)

	apitest.RunConcurrently(
		func() *apitest.Response { return f.sendDraft(withNotes("From the phone"), withDevice("phone", 0)) },
		func() *apitest.Response { return f.sendDraft(withNotes("From the tablet"), withDevice("tablet", 0)) },
	)

	assert.ElementsMatch(t, []any{"From the phone", "From the tablet"}, f.listDraftNotes())
}
