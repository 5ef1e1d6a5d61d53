package document_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/document"
	"riverpost/server/internal/document/documenttest"
)

func (f *fixture) deleteUser(client *apitest.Client) {
	f.DrainOutbox()
	f.ExecuteSQL("DELETE FROM users WHERE id = ?", client.User.ID)
	require.NoError(f.t, f.App.Files.RemoveOrphans(f.t.Context()))
}

func TestOnlyTheRecipientReadsOrAnswersARequest(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, client := range []*apitest.Client{f.otherMember, f.admin} {
		client.Get(f.requestPath).RequireStatus(http.StatusNotFound)
		documenttest.PostResponse(client, f.request.ID, rejection).RequireStatus(http.StatusNotFound)
	}
}

func TestOnlyRecipientsAndAdminsReadTheAttachment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := f.sent.Attachment.Path

	f.member.Get(path).RequireStatus(http.StatusOK)
	f.SignInAdmin().Get(path).RequireStatus(http.StatusOK)
	f.SignInMember().Get(path).RequireStatus(http.StatusNotFound)
	f.Visitor.Get(path).RequireStatus(http.StatusNotFound)
}

func TestOnlyTheSignerAndAdminsReadTheFilesOfAResponse(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	answered := f.answerRequest(f.buildCorrection())

	for _, path := range []string{*answered.SignaturePath, *answered.CorrectionPath} {
		f.member.Get(path).RequireStatus(http.StatusOK)
		f.admin.Get(path).RequireStatus(http.StatusOK)
		f.otherMember.Get(path).RequireStatus(http.StatusNotFound)
		f.Visitor.Get(path).RequireStatus(http.StatusNotFound)
	}
}

func TestAdminsViewOfAResponseIsAudited(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.answerRequest(rejection)

	f.admin.Get("/admin" + f.requestPath).RequireStatus(http.StatusOK)

	event := f.RequireAuditEvent(document.ActionResponseViewed)
	assert.Equal(t, &f.admin.User.ID, event.ActorID)
	assert.Equal(t, &f.member.User.ID, event.SubjectID)
}

func TestDocumentStaysWhileItHasARecipient(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.deleteUser(f.member)

	assert.EqualValues(t, 1, f.getSentDocument().RecipientCount)
	f.otherMember.Get(f.sent.Attachment.Path).RequireStatus(http.StatusOK)
}

func TestEveryVersionAndItsFileAreDeletedWithTheLastRecipient(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	corrected := f.sendCorrectedVersion(document.StatePending)

	f.deleteUser(f.member)
	f.deleteUser(f.otherMember)

	assert.Empty(t, f.listSentTitles(""))
	f.admin.Get(f.sent.Attachment.Path).RequireStatus(http.StatusNotFound)
	f.admin.Get(corrected.Attachment.Path).RequireStatus(http.StatusNotFound)
}

func TestRequestOfADeletedSenderStaysWithoutAName(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.deleteUser(f.admin)

	assert.Nil(t, f.getRequest(f.member).SenderName)
	f.member.Get(f.sent.Attachment.Path).RequireStatus(http.StatusOK)
}
