package document_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/document"
	"riverpost/server/internal/document/documenttest"
	"riverpost/server/internal/openapi"
)

func (f *fixture) sendCorrectedVersion(previousStates ...document.State) openapi.SentDocument {
	return documenttest.Send(f.admin, apitest.Object{"previousDocumentId": f.sent.ID, "previousStates": previousStates})
}

func TestCorrectedVersionIsANewRequestForTheChosenStates(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.answerRequest(f.buildCorrection())

	corrected := f.sendCorrectedVersion(document.StateCorrected)

	assert.EqualValues(t, 1, corrected.RecipientCount)
	assert.Equal(t, openapi.DocumentRequestStatePending, documenttest.GetRequest(t, f.member, corrected.ID).State)
	assert.True(t, f.getRequest(f.otherMember).IsOpen)
}

func TestEarlierResponseIsKeptAndLinksToTheCorrectedVersion(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expected := f.answerRequest(f.buildCorrection())

	corrected := f.sendCorrectedVersion(document.StateCorrected)

	expected.ReplacementID = new(documenttest.GetRequest(t, f.member, corrected.ID).ID)
	assert.Equal(t, expected, f.getRequest(f.member))
}

func TestReplacedRequestRefusesAResponse(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.sendCorrectedVersion(document.StatePending)

	f.postResponse(f.buildAuthorization()).RequireError(http.StatusConflict, "document_replaced")
}

func TestOnlyTheCorrectedVersionIsOpen(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	corrected := f.sendCorrectedVersion(document.StatePending)

	expected := []openapi.DocumentRequest{documenttest.GetRequest(t, f.member, corrected.ID)}
	assert.Equal(t, expected, documenttest.ListRequests(f.member, "isOpen=true"))
}

func TestSecondCorrectedVersionSkipsThoseWhoHaveTheFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.answerRequest(rejection)
	f.sendCorrectedVersion(document.StateRejected)
	documenttest.Respond(f.otherMember, f.getRequest(f.otherMember).ID, rejection)

	second := f.sendCorrectedVersion(document.StateRejected)

	assert.Empty(t, documenttest.ListRequests(f.member, "documentId="+second.ID.String()))
}

func TestCorrectedVersionOfAnUnknownDocumentIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := documenttest.PostDocument(f.admin, documenttest.ChooseRecipients(f.member), apitest.Object{"previousDocumentId": uuid.New()})

	response.RequireError(http.StatusNotFound, "document_not_found")
}
