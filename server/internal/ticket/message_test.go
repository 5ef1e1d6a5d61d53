package ticket_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/file/filetest"
	"riverpost/server/internal/form/formtest"
	"riverpost/server/internal/ticket"
)

func TestInvalidTicketIsNotStored(t *testing.T) {
	t.Parallel()
	member := apitest.New(t).SignInMember()
	cases := []struct{ subject, text, expectedField, expectedCode string }{
		{" \n", firstText, "subject", "required"},
		{strings.Repeat("ᐊ", 101), firstText, "subject", "too_long"},
		{subject, " ", "text", "required"},
		{subject, strings.Repeat("a", 4001), "text", "too_long"},
	}

	for _, testCase := range cases {
		response := member.Post("/tickets", apitest.Object{"subject": testCase.subject, "text": testCase.text})
		response.RequireFieldError(testCase.expectedField, testCase.expectedCode)
	}

	assert.Empty(t, listSubjects(member, "/tickets"))
}

func TestSubjectLengthCountsCodePoints(t *testing.T) {
	t.Parallel()
	member := apitest.New(t).SignInMember()
	longestSubject := strings.Repeat("ᐊ", 100)

	createTicket(member, longestSubject)

	assert.Equal(t, []string{longestSubject}, listSubjects(member, "/tickets"))
}

func TestResentTicketIsCreatedOnce(t *testing.T) {
	t.Parallel()
	member := apitest.New(t).SignInMember()
	sender := member.WithHeader("Idempotency-Key", uuid.NewString())

	firstPath, secondPath := createTicket(sender, subject), createTicket(sender, subject)

	assert.Equal(t, firstPath, secondPath)
	assert.Equal(t, []string{subject}, listSubjects(member, "/tickets"))
}

func TestResentReplyIsStoredAndNotifiedOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	sender := f.admin.WithHeader("Idempotency-Key", uuid.NewString())

	f.addReply(sender, "Tap Print.")
	f.addReply(sender, "Tap Print.")

	assert.Len(t, f.getTicket(f.owner).Messages, 2)
	assert.Len(t, f.GetInbox(f.owner).Items, 1)
}

func TestMessageIDCannotBeReused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.owner.Post(f.path+"/messages", apitest.Object{"id": f.getTicket(f.owner).Messages[0].ID, "text": "Hello"})

	response.RequireError(http.StatusConflict, "message_id_in_use")
}

func TestBlankReplyLeavesStateUnchanged(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.sendReply(f.admin, " \n").RequireFieldError("text", "required")

	assert.EqualValues(t, ticket.StateOpen, f.getTicket(f.owner).State)
}

func TestReplyWithImageNeedsNoText(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	imagePath := f.addImageReply(t, f.owner)

	assert.Equal(t, &imagePath, f.getTicket(f.owner).Messages[0].ImagePath)
}

func TestReplyCannotAttachAnotherUsersImage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	imagePath := formtest.UploadPNG(t, f.SignInMember(), "Private.png")

	response := f.owner.Post(f.path+"/messages", apitest.Object{"text": "Here.", "imagePath": imagePath})

	response.RequireFieldError("imagePath", "invalid_file")
}

func TestReplyCannotAttachPDF(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	pdf := f.owner.UploadFile("Agenda.pdf", filetest.CreatePDF(100))

	response := f.owner.Post(f.path+"/messages", apitest.Object{"text": "Here.", "imagePath": pdf.Path})

	response.RequireFieldError("imagePath", "unsupported_file_type")
}
