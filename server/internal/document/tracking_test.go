package document_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/document"
	"riverpost/server/internal/document/documenttest"
	"riverpost/server/internal/openapi"
	"riverpost/server/internal/paging"
	"riverpost/server/internal/user"
	"riverpost/server/internal/user/usertest"
)

func (f *fixture) listSentTitles(queryString string) []string {
	var titles []string
	response := f.admin.Get("/admin/documents?" + queryString)
	for _, sent := range apitest.Decode[paging.Page[openapi.SentDocument]](response, http.StatusOK).Items {
		titles = append(titles, sent.Title)
	}
	return titles
}

func (f *fixture) listRecipients(documentID uuid.UUID, queryString string) paging.Page[openapi.DocumentRequestSummary] {
	response := f.admin.Get("/admin/documents/" + documentID.String() + "/requests?" + queryString)
	return apitest.Decode[paging.Page[openapi.DocumentRequestSummary]](response, http.StatusOK)
}

// sendToNumberedMembers sends a document to "Member 01", "Member 02" and so on.
func (f *fixture) sendToNumberedMembers(memberCount int) uuid.UUID {
	userIDs := make([]uuid.UUID, memberCount)
	for index := range userIDs {
		userIDs[index] = usertest.Create(f.t, f.DB, user.User{DisplayName: fmt.Sprintf("Member %02d", memberCount-index)}).ID
	}
	return documenttest.Send(f.admin, apitest.Object{"userIds": userIDs}).ID
}

func TestSentDocumentCountsItsResponses(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.answerRequest(rejection)

	expected := f.sent
	expected.RecipientCount, expected.OpenCount, expected.AnsweredCount, expected.RejectedCount = 2, 1, 1, 1
	assert.Equal(t, expected, f.getSentDocument())
}

func TestSentDocumentsAreListedNewestFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	documenttest.Send(f.admin, documenttest.ChooseRecipients(f.member), apitest.Object{"title": "Lease"})

	assert.Equal(t, []string{"Lease", "Travel consent"}, f.listSentTitles(""))
}

func TestSentDocumentSearchIgnoresCaseAndAccents(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	documenttest.Send(f.admin, documenttest.ChooseRecipients(f.member), apitest.Object{"title": "Résolution"})

	assert.Equal(t, []string{"Résolution"}, f.listSentTitles("query=RESOL"))
}

func TestRecipientListFiltersByState(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.answerRequest(rejection)

	rejected := f.listRecipients(f.sent.ID, "state=rejected").Items

	require.Len(t, rejected, 1)
	assert.Equal(t, f.member.User.ID, rejected[0].Recipient.ID)
}

func TestRecipientListSearchesByName(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	matches := f.listRecipients(f.sendToNumberedMembers(3), "query=member+02").Items

	require.Len(t, matches, 1)
	assert.Equal(t, "Member 02", matches[0].Recipient.DisplayName)
}

func TestRecipientListPagesByName(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	documentID := f.sendToNumberedMembers(paging.PageSize + 1)

	firstPage := f.listRecipients(documentID, "")
	secondPage := f.listRecipients(documentID, "cursor="+*firstPage.NextCursor)

	assert.Equal(t, "Member 01", firstPage.Items[0].Recipient.DisplayName)
	require.Len(t, secondPage.Items, 1)
	assert.Equal(t, "Member 21", secondPage.Items[0].Recipient.DisplayName)
}

func TestSummaryOmitsDocumentsThatEveryoneAnswered(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.answerRequest(rejection)
	completed := documenttest.Send(f.admin, documenttest.ChooseRecipients(f.member))
	documenttest.Respond(f.member, documenttest.GetRequest(t, f.member, completed.ID).ID, rejection)

	summary, err := f.App.Documents.GetSummary(t.Context(), f.admin.User)

	require.NoError(t, err)
	assert.Equal(t, document.Summary{RecipientCount: 2, AnsweredCount: 1}, summary)
}
