package document_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"riverpost/server/internal/application"
	"riverpost/server/internal/document"
	"riverpost/server/internal/document/documenttest"
	"riverpost/server/internal/testdb"
)

// countSendStatements sends a document to a new group of recipientCount people.
func (f *fixture) countSendStatements(recipientCount int) (statementCount int) {
	group := f.CreateGroup(uuid.NewString())
	f.ExecuteSQL(`WITH created AS (
			INSERT INTO users (id, email, display_name, role, search_text, created_at)
			SELECT gen_random_uuid(), gen_random_uuid() || '@example.org', '', 'member', '', now()
			FROM generate_series(1, ?::int) RETURNING id)
		INSERT INTO user_groups (user_id, group_id) SELECT id, ?::uuid FROM created`, recipientCount, group.ID)

	// A separate pool keeps the statements of the outbox workers out of the count.
	service := *f.App.Documents
	service.DB = testdb.Open(f.t, f.App.Config.DatabaseURL, f.Clock)
	callbacks, countStatement := service.DB.Session(f.t.Context()).Callback(), func(*gorm.DB) { statementCount++ }
	for _, register := range []func(string, func(*gorm.DB)) error{
		callbacks.Create().Register, callbacks.Query().Register, callbacks.Update().Register,
		callbacks.Row().Register, callbacks.Raw().Register,
	} {
		require.NoError(f.t, register("count_statement", countStatement))
	}

	sent, err := service.SendDocument(f.t.Context(), f.admin.User, document.SendInput{
		Title: "Election code", AttachmentID: f.sent.Attachment.ID, Recipients: document.RecipientSelection{GroupIDs: []uuid.UUID{group.ID}},
	})
	require.NoError(f.t, err)
	require.EqualValues(f.t, recipientCount, sent.RecipientCount)
	return statementCount
}

func TestStatementCountDoesNotDependOnTheRecipientCount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	expectedCount := f.countSendStatements(2)

	assert.Positive(t, expectedCount)
	assert.Equal(t, expectedCount, f.countSendStatements(6000))
}

func TestListQueryCountDoesNotDependOnTheRowCount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	loadLists := func(app *application.Application) {
		_, err := app.Documents.ListOwn(t.Context(), f.member.User, document.OwnFilter{}, "")
		require.NoError(t, err)
		_, err = app.Documents.ListProgress(t.Context(), "", "")
		require.NoError(t, err)
	}
	expectedCount := f.CountQueries(loadLists)

	for range 5 {
		documenttest.Send(f.admin, documenttest.ChooseRecipients(f.member))
	}

	assert.Equal(t, expectedCount, f.CountQueries(loadLists))
}
