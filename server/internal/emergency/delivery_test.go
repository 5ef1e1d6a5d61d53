package emergency_test

import (
	"context"
	"errors"
	"net/http"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/application"
	"riverpost/server/internal/emergency"
	"riverpost/server/internal/mail"
	"riverpost/server/internal/openapi"
	"riverpost/server/internal/outbox"
)

var errMailUnavailable = errors.New("connection refused")

type sendBatchFunc func(ctx context.Context, recorder mail.Mailer, messages []mail.Message) []error

// interceptingMailer replaces SendBatch of the fixture's recorder.
type interceptingMailer struct {
	mail.Mailer
	sendBatch sendBatchFunc
}

func (m interceptingMailer) SendBatch(ctx context.Context, messages []mail.Message) []error {
	return m.sendBatch(ctx, m.Mailer, messages)
}

func interceptBatches(sendBatch sendBatchFunc) apitest.Option {
	return func(options *application.Options) {
		options.Mailer = interceptingMailer{Mailer: options.Mailer, sendBatch: sendBatch}
	}
}

func (f fixture) createAlertDuringMailOutage() openapi.AdminItem {
	f.Mailer.SetError(errMailUnavailable)
	alert := f.createAlert(withNotify)
	f.DrainOutbox()
	return alert
}

func (f fixture) endMailOutage() {
	f.Mailer.SetError(nil)
	f.Clock.Advance(outbox.MaxRetryDelay)
}

func TestMailOutageAffectsNeitherPushNorInbox(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	resident := f.signInResident("Mary")
	token := f.RegisterDevice(resident)

	f.createAlertDuringMailOutage()

	assert.Len(t, f.ListPushes(token), 1)
	assert.Len(t, f.GetInbox(resident).Items, 1)
}

func TestEmailIsSentOnceAfterAMailOutage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	resident := f.signInResident("Mary")
	f.createAlertDuringMailOutage()
	require.Empty(t, f.listSubjects(resident))

	f.endMailOutage()

	assert.Equal(t, []string{"Emergency: Evacuation order"}, f.listSubjects(resident))
}

func TestDelayedEmailSkipsAnAccountThatWasSuspendedMeanwhile(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	resident := f.signInResident("Mary")
	f.createAlertDuringMailOutage()

	f.SuspendUser(resident)
	f.endMailOutage()

	assert.Empty(t, f.listSubjects(resident))
}

func TestAllClearCancelsDelayedEmails(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	resident := f.signInResident("Mary")
	alert := f.createAlertDuringMailOutage()

	f.postUpdate(alert, fields{"kind": "all_clear", "notify": true})
	f.DrainOutbox()
	f.endMailOutage()

	assert.Equal(t, []string{"All clear: Evacuation order"}, f.listSubjects(resident))
}

func TestArchivingCancelsDelayedEmails(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	resident := f.signInResident("Mary")
	alert := f.createAlertDuringMailOutage()

	f.admin.Post("/admin"+getItemPath(alert)+"/archive", nil).RequireStatus(http.StatusNoContent)
	f.endMailOutage()

	assert.Empty(t, f.listSubjects(resident))
}

func TestRefusedAddressDoesNotStopTheRest(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	first, refused, last := f.signInResident("Ann"), f.signInResident("Ben"), f.signInResident("Cora")
	f.Mailer.RefuseRecipient(refused.User.Email)

	f.createAlert(withNotify)

	assert.Len(t, f.listSubjects(first), 1)
	assert.Len(t, f.listSubjects(last), 1)
}

func TestRefusedAddressIsNotRetried(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Mailer.RefuseRecipient(f.signInResident("Ben").User.Email)

	f.createAlert(withNotify)

	f.DrainOutbox()
	var pendingJobs []outbox.Job
	require.NoError(t, f.DB.Session(t.Context()).Find(&pendingJobs).Error)
	assert.Empty(t, pendingJobs)
}

func TestInterruptedBatchResendsOnlyItsFailedMessages(t *testing.T) {
	t.Parallel()
	var isInterrupted atomic.Bool
	f := newFixture(t, interceptBatches(func(ctx context.Context, recorder mail.Mailer, messages []mail.Message) []error {
		if isInterrupted.CompareAndSwap(false, true) {
			return []error{recorder.Send(ctx, messages[0]), errMailUnavailable}
		}
		return recorder.SendBatch(ctx, messages)
	}))
	first, second := f.signInResident("Ann"), f.signInResident("Ben")

	f.createAlert(withNotify)

	assert.Len(t, f.listSubjects(first), 1)
	assert.Len(t, f.listSubjects(second), 1)
}

func TestLargeAudienceIsSplitIntoFullBatches(t *testing.T) {
	t.Parallel()
	var batchCount atomic.Int32
	f := newFixture(t, interceptBatches(func(ctx context.Context, recorder mail.Mailer, messages []mail.Message) []error {
		batchCount.Add(1)
		return recorder.SendBatch(ctx, messages)
	}))
	f.createResidents(emergency.EmailBatchSize + 1)

	f.createAlert(withNotify)

	f.DrainOutbox()
	assert.Len(t, f.Mailer.ListMessages(""), emergency.EmailBatchSize+1)
	assert.EqualValues(t, 2, batchCount.Load())
}

func TestSignInCodeIsSentWhileABatchIsBlocked(t *testing.T) {
	t.Parallel()
	batchStarted, resumeBatch := make(chan struct{}), make(chan struct{})
	f := newFixture(t, interceptBatches(func(ctx context.Context, recorder mail.Mailer, messages []mail.Message) []error {
		close(batchStarted)
		<-resumeBatch
		return recorder.SendBatch(ctx, messages)
	}))
	defer close(resumeBatch)
	f.signInResident("Mary")
	f.createAlert(withNotify)
	<-batchStarted

	f.Visitor.Post("/auth/code", fields{"email": "new@example.org"})

	assert.Len(t, f.Mailer.ListMessages("new@example.org"), 1)
}
