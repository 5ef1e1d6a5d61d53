package ticket_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/audit"
	"riverpost/server/internal/ticket"
)

var actions = []struct {
	name          string
	send          func(*fixture) *apitest.Response
	expectedState ticket.State
}{
	{"admin replies", func(f *fixture) *apitest.Response { return f.sendReply(f.admin, "Tap Print.") }, ticket.StateAnswered},
	{"owner replies", func(f *fixture) *apitest.Response { return f.sendReply(f.owner, "Where?") }, ticket.StateOpen},
	{"admin closes", func(f *fixture) *apitest.Response { return f.sendClose(f.admin) }, ticket.StateClosed},
	{"owner closes", func(f *fixture) *apitest.Response { return f.sendClose(f.owner) }, ticket.StateClosed},
}

func TestNewTicketIsOpen(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	assert.EqualValues(t, ticket.StateOpen, f.getTicket(f.owner).State)
}

func TestEachActionSetsItsState(t *testing.T) {
	t.Parallel()
	for _, initialState := range []ticket.State{ticket.StateOpen, ticket.StateAnswered} {
		for _, action := range actions {
			t.Run(action.name+" when "+string(initialState), func(t *testing.T) {
				t.Parallel()
				f := newFixture(t)
				f.setState(initialState)

				require.Less(t, action.send(f).Status, http.StatusMultipleChoices)

				assert.EqualValues(t, action.expectedState, f.getTicket(f.owner).State)
			})
		}
	}
}

func TestClosedTicketIsReadOnly(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.setState(ticket.StateClosed)
	closed := f.getTicket(f.owner)

	for _, action := range actions {
		action.send(f).RequireError(http.StatusConflict, "ticket_closed")
	}

	assert.Equal(t, closed, f.getTicket(f.owner))
}

func TestConcurrentClosesSucceedOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	statuses := apitest.RunConcurrently(
		func() *apitest.Response { return f.sendClose(f.owner) },
		func() *apitest.Response { return f.sendClose(f.admin) },
	)

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, statuses)
}

func TestAdminReplyToOwnTicketKeepsItOpen(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.path = createTicket(f.admin, "Exporting submissions")

	f.addReply(f.admin, "It also fails on Wi-Fi.")

	assert.EqualValues(t, ticket.StateOpen, f.getTicket(f.admin).State)
}

func TestOnlyAdminActionsAreAudited(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.addReply(f.admin, "Tap Print.")
	f.addReply(f.owner, "Thank you.")
	f.sendClose(f.admin).RequireStatus(http.StatusOK)

	var auditActions []audit.Action
	query := f.DB.Session(t.Context()).Model(&audit.Event{}).Where("subject_id = ?", f.owner.User.ID)
	require.NoError(t, query.Order("id").Pluck("action", &auditActions).Error)
	assert.Equal(t, []audit.Action{ticket.ActionAnswered, ticket.ActionClosed}, auditActions)
}

func TestAnswerIsUnreadUntilOwnerReadsIt(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.addReply(f.admin, "Tap Print.")
	answered := f.getTicket(f.owner)
	require.True(t, answered.IsUnread)

	f.markRead(f.owner, answered.Version)

	assert.False(t, f.getTicket(f.owner).IsUnread)
}

func TestAdminCannotMarkTicketReadForOwner(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.addReply(f.admin, "Tap Print.")

	f.markRead(f.admin, f.getTicket(f.admin).Version)

	assert.True(t, f.getTicket(f.owner).IsUnread)
}

func TestOwnReplyIsNotUnread(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.addReply(f.owner, "It is the January agenda.")

	assert.False(t, f.getTicket(f.owner).IsUnread)
}

func TestOwnReplyLeavesEarlierAnswerUnread(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.addReply(f.admin, "Tap Print.")

	f.addReply(f.owner, "Is anyone there?")

	assert.True(t, f.getTicket(f.owner).IsUnread)
}
