package document_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"riverpost/server/internal/document"
	"riverpost/server/internal/notification"
)

func TestReminderNotifiesOnlyThosePending(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.answerRequest(rejection)

	f.postReminder().RequireStatus(http.StatusOK)

	assert.EqualValues(t, notification.KindDocumentReminder, f.GetInbox(f.otherMember).Items[0].Kind)
	assert.Len(t, f.GetInbox(f.member).Items, 1)
}

func TestSecondReminderWaitsForTheMinimumInterval(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.postReminder().RequireStatus(http.StatusOK)

	f.postReminder().RequireError(http.StatusConflict, "document_reminder_too_soon")

	f.Clock.Advance(document.MinReminderInterval)
	f.postReminder().RequireStatus(http.StatusOK)
}

func TestReminderWithoutOpenRequestsIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.answerRequest(rejection)
	f.sendCorrectedVersion(document.StatePending)

	f.postReminder().RequireError(http.StatusConflict, "no_open_document_requests")
}

func TestReminderIsAudited(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.postReminder().RequireStatus(http.StatusOK)

	f.RequireAuditEvent(document.ActionReminderSent)
}
