package ticket_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/notification"
)

func TestAdminsAreNotifiedOfOwnersMessages(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.addReply(f.owner, "I found it.")
	f.sendClose(f.owner).RequireStatus(http.StatusOK)

	assert.Equal(t, []notification.Kind{notification.KindTicketMessage, notification.KindTicketOpened}, f.ListInboxKinds(f.admin))
}

func TestOwnerIsNotifiedOfAnswerAndClosure(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.addReply(f.admin, "Tap Print.")
	f.sendClose(f.admin).RequireStatus(http.StatusOK)

	assert.Equal(t, []notification.Kind{notification.KindTicketClosed, notification.KindTicketAnswered}, f.ListInboxKinds(f.owner))
}

func TestPushLinksToTicketWithoutItsContent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	token := f.RegisterDevice(f.owner)

	f.addReply(f.admin, "Tap Print.")

	pushes := f.ListPushes(token)
	require.Len(t, pushes, 1)
	assert.Equal(t, f.path, pushes[0].Route)
	assert.NotContains(t, pushes[0].Title+pushes[0].Body, "Print")
}

func TestDeletingOwnerRemovesTicketAndItsNotifications(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	require.NotEmpty(t, f.GetInbox(f.admin).Items)

	require.NoError(t, f.DB.Session(t.Context()).Delete(&f.owner.User).Error)

	f.admin.Get(f.path).RequireStatus(http.StatusNotFound)
	assert.Empty(t, f.GetInbox(f.admin).Items)
}
