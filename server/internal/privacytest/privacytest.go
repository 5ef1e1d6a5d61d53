// Package privacytest gives one user a record in every feature, for the tests of export and
// deletion. A test of deletion fails until a new foreign key to users gets a row here.
package privacytest

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/document/documenttest"
	"riverpost/server/internal/form/formtest"
	"riverpost/server/internal/item/itemtest"
	"riverpost/server/internal/notification/notificationtest"
	"riverpost/server/internal/openapi"
	"riverpost/server/internal/user"
	"riverpost/server/internal/user/usertest"
)

// Marker is in the subject's name and address, and in every text and file name of their records.
const Marker = "SubjectMarker"

// Phone is the subject's phone number.
const Phone = "250-555-0177"

// Fixture is an installation in which Subject has records, all of which Admin reviews.
type Fixture struct {
	*notificationtest.Fixture
	Admin       *apitest.Client
	Subject     *apitest.Client
	SubjectPath string
	DeviceToken string

	t testing.TB
}

// New starts an installation and creates the records of Subject.
func New(t testing.TB) *Fixture {
	t.Helper()
	f := &Fixture{Fixture: notificationtest.New(t), t: t}
	f.Admin = f.SignInAdmin()
	f.RegisterDevice(f.Admin)
	account := user.User{
		Email: "subjectmarker@example.org", DisplayName: "ᒫᑲᕆᐟ " + Marker, Phone: new(Phone), ApprovedAt: new(f.Clock.Now()),
	}
	f.Subject = f.SignIn(usertest.Create(t, f.DB, account))
	f.SubjectPath = "/admin/users/" + f.Subject.User.ID.String()
	f.DeviceToken = f.RegisterDevice(f.Subject)

	f.createAccountRecords()
	f.createSubmissions()
	f.createDocumentResponse()
	f.createTicket()
	f.createCheckInAndLike()
	f.DrainOutbox()
	return f
}

// WithNewKey returns a copy of client whose response the server stores under an Idempotency-Key.
func WithNewKey(client *apitest.Client) *apitest.Client {
	return client.WithHeader("Idempotency-Key", uuid.NewString())
}

func (f *Fixture) uploadImage(uploader *apitest.Client, label string) string {
	return formtest.UploadPNG(f.t, uploader, Marker+" "+label+".png")
}

func uploadPDF(uploader *apitest.Client, label string) openapi.File {
	return uploader.UploadFile(Marker+" "+label+".pdf", []byte("%PDF-1.7 "+Marker+" "+label))
}

func (f *Fixture) createAccountRecords() {
	changes := apitest.Object{"groupIds": []uuid.UUID{f.CreateGroup("Elders").ID}}
	WithNewKey(f.Admin).Patch(f.SubjectPath, changes).RequireStatus(http.StatusOK)
	WithNewKey(f.Subject).Post("/me/deletion-request", nil).RequireStatus(http.StatusOK)
	f.Visitor.Post("/auth/code", apitest.Object{"email": f.Subject.User.Email}).RequireStatus(http.StatusNoContent)
	f.uploadImage(f.Subject, "unattached")
}

func (f *Fixture) createSubmissions() {
	formID := formtest.Create(f.Admin, formtest.ChooseReviewers(f.Admin)).ID
	f.Subject.Put("/submissions/"+uuid.NewString(), apitest.Object{
		"formId":  formID,
		"answers": apitest.Object{"notes": Marker + " draft", "letter": uploadPDF(f.Subject, "draft letter").Path},
	}).RequireStatus(http.StatusOK)

	submissionID := uuid.New()
	formtest.SendSubmit(f.Subject, submissionID, apitest.Object{
		"formId":        formID,
		"answers":       apitest.Object{"notes": Marker + " answer", "letter": uploadPDF(f.Subject, "letter").Path},
		"signaturePath": f.uploadImage(f.Subject, "form signature"),
	}).RequireStatus(http.StatusOK)
	review := apitest.Object{"status": "returned", "adminComment": Marker + " comment"}
	WithNewKey(f.Admin).Patch("/admin/submissions/"+submissionID.String(), review).RequireStatus(http.StatusOK)
	edit := apitest.Object{"formId": formID, "answers": apitest.Object{"notes": Marker + " unsent edit"}}
	f.Subject.Put("/submissions/"+submissionID.String(), edit).RequireStatus(http.StatusOK)
}

func (f *Fixture) createDocumentResponse() {
	input := apitest.Object{"title": Marker + " consent", "attachmentId": uploadPDF(f.Admin, "document").ID}
	sent := documenttest.Send(WithNewKey(f.Admin), documenttest.ChooseRecipients(f.Subject), input)
	documenttest.Respond(f.Subject, documenttest.GetRequest(f.t, f.Subject, sent.ID).ID, apitest.Object{
		"state":          "corrected",
		"correctionText": Marker + " correction",
		"correctionPath": f.uploadImage(f.Subject, "photo"),
		"signaturePath":  f.uploadImage(f.Subject, "response signature"),
	})
}

func (f *Fixture) createTicket() {
	response := f.Subject.Post("/tickets", apitest.Object{
		"subject": Marker + " ticket", "text": Marker + " question", "imagePath": f.uploadImage(f.Subject, "screenshot"),
	})
	ticketID := apitest.Decode[openapi.Ticket](response, http.StatusCreated).ID
	reply := apitest.Object{"text": Marker + " reply", "imagePath": f.uploadImage(f.Admin, "office screenshot")}
	WithNewKey(f.Admin).Post("/tickets/"+ticketID.String()+"/messages", reply).RequireStatus(http.StatusCreated)
}

func (f *Fixture) createCheckInAndLike() {
	itemPath := "/items/" + itemtest.Create(f.Admin, apitest.Object{"isEmergency": true, "checkInRequested": true}).ID.String()
	f.Subject.Put(itemPath+"/check-in", apitest.Object{"status": "need_help", "note": Marker + " note"}).RequireStatus(http.StatusOK)
	f.Subject.Put(itemPath+"/like", nil).RequireStatus(http.StatusNoContent)
}
