package deletion_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/document/documenttest"
	"riverpost/server/internal/form/formtest"
	"riverpost/server/internal/item/itemtest"
	"riverpost/server/internal/privacytest"
)

// authoredRecord is a resource that must still show text to reader after its author is deleted.
type authoredRecord struct {
	reader *apitest.Client
	path   string
	text   string
}

// createResource posts input to collectionPath, and returns the path of the new resource.
func createResource(client *apitest.Client, collectionPath string, input apitest.Object) string {
	response := privacytest.WithNewKey(client).Post(collectionPath, input)
	return collectionPath + "/" + apitest.Decode[struct{ ID string }](response, http.StatusCreated).ID
}

// addAdminWork promotes the subject, who then publishes, sends, reviews, replies and decides.
func addAdminWork(t *testing.T, f *privacytest.Fixture) []authoredRecord {
	t.Helper()
	f.Admin.Patch(f.SubjectPath, apitest.Object{"role": "admin"}).RequireStatus(http.StatusOK)
	member := f.SignInMember()

	attachment := documenttest.UploadPDF(f.Subject)
	post := itemtest.Create(f.Subject, apitest.Object{"attachmentIds": []uuid.UUID{attachment.ID}})

	request := documenttest.GetRequest(t, member, documenttest.Send(f.Subject, documenttest.ChooseRecipients(member)).ID)
	documenttest.Respond(privacytest.WithNewKey(member), request.ID, apitest.Object{"state": "rejected", "reason": "Wrong date"})

	submitted := formtest.Submit(member, formtest.Create(f.Subject, formtest.ChooseReviewers(f.Subject)).ID, apitest.Object{})
	review := apitest.Object{"status": "accepted", "adminComment": "Ride booked"}
	f.Subject.Patch("/admin/submissions/"+submitted.ID.String(), review).RequireStatus(http.StatusOK)

	ticketPath := createResource(member, "/tickets", apitest.Object{"subject": "Printing", "text": "How do I print?"})
	createResource(f.Subject, ticketPath+"/messages", apitest.Object{"text": "Tap Print"})

	threadPath := addAdminThread(f)
	f.DrainOutbox()
	return []authoredRecord{
		{member, "/items/" + post.ID.String(), post.Title},
		{member, attachment.Path, "%PDF"},
		{member, "/document-requests/" + request.ID.String(), "Wrong date"},
		{member, "/submissions/" + submitted.ID.String(), "Ride booked"},
		{member, ticketPath, "Tap Print"},
		{f.Admin, threadPath, "Fuel is low"},
		{f.Admin, threadPath, "Go ahead"},
	}
}

func addAdminThread(f *privacytest.Fixture) (threadPath string) {
	threadPath = createResource(f.Subject, "/admin/threads", apitest.Object{
		"subject": "Generator", "text": "Fuel is low", "memberAdminIds": []uuid.UUID{f.Admin.User.ID},
	})
	messagePath := createResource(f.Admin, threadPath+"/messages", apitest.Object{"text": "Order more?", "approval": "requested"})
	f.Subject.Post(messagePath+"/decision", apitest.Object{"approval": "approved", "note": "Go ahead"}).RequireStatus(http.StatusOK)
	return threadPath
}

func TestDeletedAdminsWorkOnOtherRecordsStays(t *testing.T) {
	t.Parallel()
	f := privacytest.New(t)
	records := addAdminWork(t, f)

	deleteSubject(f)

	for _, record := range records {
		assert.Contains(t, string(record.reader.Get(record.path).Body), record.text)
	}
}

func TestAdminThreadIsDeletedWithItsLastMember(t *testing.T) {
	t.Parallel()
	f := privacytest.New(t)
	addAdminWork(t, f)
	deleteSubject(f)

	f.SignInAdmin().Delete(getUserPath(f.Admin)).RequireStatus(http.StatusNoContent)

	assert.Empty(t, findColumns(t, f, "Generator|Fuel is low"))
}
