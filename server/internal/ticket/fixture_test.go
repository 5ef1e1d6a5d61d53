package ticket_test

import (
	"net/http"
	"testing"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/form/formtest"
	"riverpost/server/internal/notification/notificationtest"
	"riverpost/server/internal/openapi"
	"riverpost/server/internal/ticket"
)

const (
	subject   = "Printing a document"
	firstText = "How do I print the agenda?"
)

// fixture has one open ticket, its owner and an admin.
type fixture struct {
	*notificationtest.Fixture
	admin *apitest.Client
	owner *apitest.Client
	// path is the URL path of the ticket, and also its link in the app.
	path string
}

func newFixture(t testing.TB) *fixture {
	t.Helper()
	f := &fixture{Fixture: notificationtest.New(t)}
	f.admin, f.owner = f.SignInAdmin(), f.SignInMember()
	f.path = createTicket(f.owner, subject)
	return f
}

// createTicket returns the URL path of the new ticket.
func createTicket(owner *apitest.Client, subject string) string {
	response := owner.Post("/tickets", apitest.Object{"subject": subject, "text": firstText})
	return "/tickets/" + apitest.Decode[openapi.Ticket](response, http.StatusCreated).ID.String()
}

func listSubjects(client *apitest.Client, path string) []string {
	var subjects []string
	for _, row := range apitest.Decode[openapi.TicketPage](client.Get(path), http.StatusOK).Items {
		subjects = append(subjects, row.Subject)
	}
	return subjects
}

func (f *fixture) getTicket(reader *apitest.Client) openapi.Ticket {
	return apitest.Decode[openapi.Ticket](reader.Get(f.path), http.StatusOK)
}

func (f *fixture) sendReply(author *apitest.Client, text string) *apitest.Response {
	return author.Post(f.path+"/messages", apitest.Object{"text": text})
}

func (f *fixture) addReply(author *apitest.Client, text string) {
	f.sendReply(author, text).RequireStatus(http.StatusCreated)
}

// addImageReply returns the URL path of the image.
func (f *fixture) addImageReply(t testing.TB, author *apitest.Client) string {
	t.Helper()
	imagePath := formtest.UploadPNG(t, author, "Screenshot.png")
	author.Post(f.path+"/messages", apitest.Object{"text": "", "imagePath": imagePath}).RequireStatus(http.StatusCreated)
	return imagePath
}

func (f *fixture) sendClose(actor *apitest.Client) *apitest.Response {
	return actor.Post(f.path+"/close", nil)
}

func (f *fixture) markRead(reader *apitest.Client, version int64) {
	reader.Post(f.path+"/read", apitest.Object{"version": version}).RequireStatus(http.StatusNoContent)
}

func (f *fixture) setState(state ticket.State) {
	switch state {
	case ticket.StateAnswered:
		f.addReply(f.admin, "Tap Print.")
	case ticket.StateClosed:
		f.sendClose(f.admin).RequireStatus(http.StatusOK)
	}
}
