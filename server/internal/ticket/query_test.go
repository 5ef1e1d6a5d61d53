package ticket_test

import (
	"net/http"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/openapi"
	"riverpost/server/internal/paging"
	"riverpost/server/internal/ticket"
)

func TestMemberCannotAccessAnotherMembersTicket(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	otherMember := f.SignInMember()

	responses := []*apitest.Response{
		otherMember.Get(f.path),
		otherMember.Post(f.path+"/read", apitest.Object{"version": 1}),
		f.sendReply(otherMember, "Hello"),
		f.sendClose(otherMember),
	}

	for _, response := range responses {
		response.RequireError(http.StatusNotFound, "ticket_not_found")
	}
}

func TestOwnListOmitsOtherUsersTickets(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	assert.Empty(t, listSubjects(f.SignInMember(), "/tickets"))
	assert.Empty(t, listSubjects(f.admin, "/tickets"))
}

func TestOnlyOwnerAndAdminsCanReadImages(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	otherMember := f.SignInMember()
	createTicket(otherMember, "Signing a form")

	for _, imagePath := range []string{f.addImageReply(t, f.owner), f.addImageReply(t, f.admin)} {
		f.owner.Get(imagePath).RequireStatus(http.StatusOK)
		f.admin.Get(imagePath).RequireStatus(http.StatusOK)
		otherMember.Get(imagePath).RequireStatus(http.StatusNotFound)
		f.Visitor.Get(imagePath).RequireStatus(http.StatusNotFound)
	}
}

func TestOnlyAdminsReceiveAuthorNames(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.addReply(f.admin, "Tap Print.")

	assert.Equal(t, new("Test Admin"), f.getTicket(f.admin).Messages[0].AuthorName)
	assert.Nil(t, f.getTicket(f.owner).Messages[0].AuthorName)
}

func TestMessagesArePagedNewestFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for index := range paging.PageSize {
		f.addReply(f.owner, "Reply "+strconv.Itoa(index+1))
	}

	firstPage := f.getTicket(f.owner)
	lastPage := apitest.Decode[openapi.Ticket](f.owner.Get(f.path+"?cursor="+*firstPage.NextCursor), http.StatusOK)

	assert.Equal(t, "Reply 20", firstPage.Messages[0].Text)
	require.Len(t, lastPage.Messages, 1)
	assert.Equal(t, firstText, lastPage.Messages[0].Text)
}

func TestDeskFiltersByState(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.setState(ticket.StateAnswered)
	createTicket(f.SignInMember(), "Signing a form")

	assert.Equal(t, []string{"Signing a form"}, listSubjects(f.admin, "/admin/tickets?state=open"))
	assert.Equal(t, []string{subject}, listSubjects(f.admin, "/admin/tickets?state=answered"))
	assert.Empty(t, listSubjects(f.admin, "/admin/tickets?state=closed"))
	assert.Len(t, listSubjects(f.admin, "/admin/tickets"), 2)
}

func TestFollowUpKeepsOldestOpenTicketFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Clock.Advance(time.Minute)
	createTicket(f.SignInMember(), "Signing a form")
	f.Clock.Advance(time.Minute)

	f.addReply(f.owner, "Is anyone there?")

	assert.Equal(t, []string{subject, "Signing a form"}, listSubjects(f.admin, "/admin/tickets?state=open"))
}

func TestAnswerMovesTicketToTopOfOwnList(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Clock.Advance(time.Minute)
	createTicket(f.owner, "Signing a form")
	f.Clock.Advance(time.Minute)

	f.addReply(f.admin, "Tap Print.")

	assert.Equal(t, []string{subject, "Signing a form"}, listSubjects(f.owner, "/tickets"))
}

func TestSummaryCountsOpenTickets(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.setState(ticket.StateAnswered)
	createTicket(f.owner, "Signing a form")

	summary, err := f.App.Tickets.GetSummary(t.Context(), f.admin.User)

	require.NoError(t, err)
	assert.Equal(t, ticket.Summary{OpenCount: 1}, summary)
}

func TestDeletedAdminsReplyStaysWithoutAuthor(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.addReply(f.admin, "Tap Print.")
	f.DrainOutbox()

	require.NoError(t, f.DB.Session(t.Context()).Delete(&f.admin.User).Error)

	reply := f.getTicket(f.owner).Messages[0]
	assert.Equal(t, "Tap Print.", reply.Text)
	assert.Nil(t, reply.AuthorID)
}
