package document_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/audit"
	"riverpost/server/internal/document"
	"riverpost/server/internal/document/documenttest"
	"riverpost/server/internal/file/filetest"
	"riverpost/server/internal/notification"
	"riverpost/server/internal/openapi"
)

func TestRecipientGetsAPendingRequest(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	request := apitest.Decode[openapi.DocumentRequest](f.member.Get(f.requestPath), http.StatusOK)

	assert.Equal(t, openapi.DocumentRequestStatePending, request.State)
	assert.Equal(t, "Travel consent", request.Title)
	assert.Equal(t, "Consent.pdf", request.Attachment.FileName)
	assert.Equal(t, "2027-01-15", request.DueAt.String())
}

func TestPersonInTwoChosenGroupsGetsOneRequest(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	elders, staff := f.CreateGroup("Elders"), f.CreateGroup("Staff")
	recipient := f.SignInMember(elders, staff)

	sent := documenttest.Send(f.admin, documenttest.ChooseRecipients(recipient), apitest.Object{"groupIds": []uuid.UUID{elders.ID, staff.ID}})

	assert.EqualValues(t, 1, sent.RecipientCount)
	assert.Len(t, documenttest.ListRequests(recipient, ""), 1)
	assert.Len(t, f.GetInbox(recipient).Items, 1)
}

func TestSuspendedGroupMemberGetsNoRequest(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	elders := f.CreateGroup("Elders")
	f.SignInMember(elders)
	f.SuspendUser(f.SignInMember(elders))

	sent := documenttest.Send(f.admin, apitest.Object{"groupIds": []uuid.UUID{elders.ID}})

	assert.EqualValues(t, 1, sent.RecipientCount)
}

func TestInvalidDocumentIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.SuspendUser(f.otherMember)
	image := f.admin.UploadFile("Scan.png", filetest.CreatePNG(t, 8, 8))
	cases := []struct {
		overrides                   apitest.Object
		expectedField, expectedCode string
	}{
		{apitest.Object{"title": "   "}, "title", "required"},
		{apitest.Object{"dueAt": "2027-02-30"}, "dueAt", "invalid"},
		{apitest.Object{"attachmentId": image.ID}, "attachmentId", "unsupported_file_type"},
		{apitest.Object{"attachmentId": documenttest.UploadPDF(f.member).ID}, "attachmentId", "invalid_file"},
		{apitest.Object{"userIds": []uuid.UUID{}, "groupIds": []uuid.UUID{f.CreateGroup("Empty").ID}}, "userIds", "no_recipients"},
		{documenttest.ChooseRecipients(f.member, f.otherMember), "userIds", "invalid_recipient"},
		{apitest.Object{"groupIds": []uuid.UUID{uuid.New()}}, "groupIds", "invalid_recipient"},
	}

	for _, testCase := range cases {
		response := documenttest.PostDocument(f.admin, documenttest.ChooseRecipients(f.member), testCase.overrides)
		response.RequireFieldError(testCase.expectedField, testCase.expectedCode)
	}

	assert.Equal(t, []string{"Travel consent"}, f.listSentTitles(""))
}

func TestRecipientIsNotified(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	entries := f.GetInbox(f.member).Items

	require.Len(t, entries, 1)
	assert.EqualValues(t, notification.KindDocumentRequested, entries[0].Kind)
	assert.Equal(t, "Travel consent", entries[0].Body)
	assert.Equal(t, "/documents/"+f.sent.ID.String(), entries[0].Route)
}

func TestPushOmitsTheTitle(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	recipient := f.SignInMember()
	token := f.RegisterDevice(recipient)

	documenttest.Send(f.admin, documenttest.ChooseRecipients(recipient))

	pushes := f.ListPushes(token)
	require.Len(t, pushes, 1)
	assert.NotContains(t, pushes[0].Title+pushes[0].Body, "Travel")
}

func TestSendingIsAudited(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	event := f.RequireAuditEvent(document.ActionSent)

	assert.Equal(t, &f.sent.ID, event.TargetID)
	assert.Equal(t, audit.Details{"recipientCount": 2.0}, event.Details)
}
