package adminthread_test

import (
	"net/http"
	"testing"

	"riverpost/server/internal/apitest"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

func TestResentThreadIsCreatedOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	creator := f.SignInAdmin()
	sender := creator.WithHeader("Idempotency-Key", uuid.NewString())

	sendThread(sender, f.approver.User.ID).RequireStatus(http.StatusCreated)
	sendThread(sender, f.approver.User.ID).RequireStatus(http.StatusCreated)

	assert.Len(t, listThreads(creator), 1)
}

func TestResentMessageIsStoredOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	sender := f.approver.WithHeader("Idempotency-Key", uuid.NewString())

	f.addMessage(sender, "Who is it for?")
	f.addMessage(sender, "Who is it for?")

	assert.Len(t, f.getThread(f.requester).Messages, 2)
}

func TestBlankMessageIsRejected(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.sendMessage(f.approver, " \n").RequireFieldError("text", "required")
}

func TestThreadNeedsNoFirstMessage(t *testing.T) {
	t.Parallel()
	f := apitest.New(t)
	otherAdmin := f.SignInAdmin()
	input := apitest.Object{"subject": "Hall rental", "memberAdminIds": []uuid.UUID{otherAdmin.User.ID}}

	f.SignInAdmin().Post("/admin/threads", input).RequireStatus(http.StatusCreated)

	assert.Len(t, listThreads(otherAdmin), 1)
}
