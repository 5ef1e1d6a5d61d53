package document_test

import (
	"net/http"
	"testing"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/document/documenttest"
	"riverpost/server/internal/form/formtest"
	"riverpost/server/internal/notification/notificationtest"
	"riverpost/server/internal/openapi"
)

var rejection = apitest.Object{"state": "rejected", "reason": "Wrong date"}

// fixture has one document, due on 2027-01-15, that admin sent to member and otherMember.
type fixture struct {
	*notificationtest.Fixture
	t           testing.TB
	admin       *apitest.Client
	member      *apitest.Client
	otherMember *apitest.Client
	sent        openapi.SentDocument
	// request is that of member.
	request openapi.DocumentRequest
	// documentPath is the URL path of sent, and requestPath that of request.
	documentPath string
	requestPath  string
}

func newFixture(t testing.TB) *fixture {
	t.Helper()
	f := &fixture{Fixture: notificationtest.New(t), t: t}
	f.admin, f.member, f.otherMember = f.SignInAdmin(), f.SignInMember(), f.SignInMember()
	f.sent = documenttest.Send(f.admin, documenttest.ChooseRecipients(f.member, f.otherMember), apitest.Object{"dueAt": "2027-01-15"})
	f.request = f.getRequest(f.member)
	f.documentPath, f.requestPath = "/admin/documents/"+f.sent.ID.String(), "/document-requests/"+f.request.ID.String()
	return f
}

func (f *fixture) getRequest(recipient *apitest.Client) openapi.DocumentRequest {
	return documenttest.GetRequest(f.t, recipient, f.sent.ID)
}

func (f *fixture) uploadImage() string {
	return formtest.UploadPNG(f.t, f.member, "Image.png")
}

func (f *fixture) buildAuthorization() apitest.Object {
	return apitest.Object{"state": "authorized", "signaturePath": f.uploadImage()}
}

func (f *fixture) buildCorrection() apitest.Object {
	return apitest.Object{
		"state": "corrected", "correctionText": "My name is ᐊᓂ.", "correctionPath": f.uploadImage(), "signaturePath": f.uploadImage(),
	}
}

func (f *fixture) postResponse(input apitest.Object) *apitest.Response {
	return documenttest.PostResponse(f.member, f.request.ID, input)
}

func (f *fixture) answerRequest(input apitest.Object) openapi.DocumentRequest {
	return documenttest.Respond(f.member, f.request.ID, input)
}

func (f *fixture) getSentDocument() openapi.SentDocument {
	return apitest.Decode[openapi.SentDocument](f.admin.Get(f.documentPath), http.StatusOK)
}

func (f *fixture) postReminder() *apitest.Response {
	return f.admin.Post(f.documentPath+"/reminders", nil)
}
