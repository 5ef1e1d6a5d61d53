package record_test

import (
	"encoding/base64"
	"html"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/document"
	"riverpost/server/internal/document/documenttest"
	"riverpost/server/internal/openapi"
)

// documentFixture has one pending request of member.
type documentFixture struct {
	*fixture
	requestID uuid.UUID
}

func newDocumentFixture(t *testing.T) documentFixture {
	f := documentFixture{fixture: newFixture(t)}
	sent := documenttest.Send(f.admin, documenttest.ChooseRecipients(f.member))
	f.requestID = documenttest.GetRequest(t, f.member, sent.ID).ID
	f.recordPath = "/document-requests/" + f.requestID.String() + "/record"
	return f
}

func (f documentFixture) answerRequest(input apitest.Object) openapi.DocumentRequest {
	return documenttest.Respond(f.member, f.requestID, input)
}

func (f documentFixture) rejectRequest(reason string) {
	f.answerRequest(apitest.Object{"state": "rejected", "reason": reason})
}

func TestDocumentRecordHasTheContentTheSignerAndTheDigest(t *testing.T) {
	t.Parallel()
	f := newDocumentFixture(t)

	answered := f.answerRequest(apitest.Object{"state": "corrected", "correctionText": "My name is ᐊᓂ.", "correctionPath": f.uploadImage()})

	assertContainsAll(t, f.getRecord(f.member),
		"Travel consent", "Consent.pdf", "Corrected", "My name is ᐊᓂ.", `src="data:image/jpeg;base64,`,
		"Test Member", "By Test Admin", "Not signed", *answered.Sha256)
}

func TestRecordEmbedsTheStoredSignatureImage(t *testing.T) {
	t.Parallel()
	f := newDocumentFixture(t)
	path := f.uploadImage()

	f.answerRequest(apitest.Object{"state": "authorized", "signaturePath": path})

	expectedURL := "data:image/png;base64," + base64.StdEncoding.EncodeToString(f.member.Get(path).Body)
	assert.Contains(t, html.UnescapeString(f.getRecord(f.member)), expectedURL)
}

func TestRecordSaysThatASignatureWasTyped(t *testing.T) {
	t.Parallel()
	f := newDocumentFixture(t)

	f.answerRequest(apitest.Object{"state": "authorized", "signaturePath": f.uploadImage(), "signatureMethod": "typed"})

	assert.Contains(t, f.getRecord(f.member), "Typed name")
}

func TestRecordTimesAreInTheCommunityTimeZone(t *testing.T) {
	t.Parallel()
	f := newDocumentFixture(t)
	f.Clock.Set(time.Date(2027, time.January, 16, 17, 0, 0, 0, time.UTC))

	f.answerRequest(apitest.Object{"state": "authorized", "signaturePath": f.uploadImage(), "signedAt": "2027-01-16T05:30:00Z"})
	f.admin.Patch("/admin/community", apitest.Object{"timeZone": "America/Regina"}).RequireStatus(http.StatusOK)

	assertContainsAll(t, f.getRecord(f.member), "Signed January 15, 2027 at 11:30:00 PM CST", "January 16, 2027 at 11:00:00 AM CST")
}

func TestMarkupInAnAnswerStaysText(t *testing.T) {
	t.Parallel()
	f := newDocumentFixture(t)

	f.rejectRequest("<b>Wrong</b> date")

	assert.Contains(t, f.getRecord(f.member), "&lt;b&gt;Wrong&lt;/b&gt; date")
}

func TestRecordDeclaresUTF8(t *testing.T) {
	t.Parallel()
	f := newDocumentFixture(t)

	f.rejectRequest("Wrong date")

	assert.Equal(t, "text/html; charset=utf-8", f.member.Get(f.recordPath).Header.Get("Content-Type"))
}

func TestPendingRequestHasNoRecord(t *testing.T) {
	t.Parallel()
	f := newDocumentFixture(t)

	f.member.Get(f.recordPath).RequireStatus(http.StatusNotFound)
}

func TestDocumentRecordIsHiddenFromOtherMembers(t *testing.T) {
	t.Parallel()
	f := newDocumentFixture(t)

	f.rejectRequest("Wrong date")

	f.SignInMember().Get(f.recordPath).RequireStatus(http.StatusNotFound)
}

func TestOnlyTheAdminsViewOfADocumentRecordIsAudited(t *testing.T) {
	t.Parallel()
	f := newDocumentFixture(t)
	f.rejectRequest("Wrong date")

	f.getRecord(f.member)
	f.getRecord(f.admin)

	assert.Equal(t, &f.admin.User.ID, f.RequireAuditEvent(document.ActionResponseViewed).ActorID)
}
