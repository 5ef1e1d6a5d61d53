package adminthread_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestThreadIsUnreadUntilMarkedRead(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	thread := listThreads(f.approver)[0]
	require.True(t, thread.IsUnread)

	f.markRead(f.approver, thread.Version)

	assert.False(t, listThreads(f.approver)[0].IsUnread)
}

func TestMessageAfterReadVersionStaysUnread(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	displayedVersion := f.getThread(f.approver).Version
	f.addMessage(f.requester, "It is for Friday.")

	f.markRead(f.approver, displayedVersion)

	assert.True(t, f.getThread(f.approver).IsUnread)
}

func TestFutureVersionCannotBeMarkedRead(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.markRead(f.approver, 1000)

	f.addMessage(f.requester, "It is for Friday.")

	assert.True(t, f.getThread(f.approver).IsUnread)
}

func TestDecisionMakesThreadUnreadForRequester(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	require.False(t, f.getThread(f.requester).IsUnread)

	f.approveRequest()

	assert.True(t, f.getThread(f.requester).IsUnread)
}
