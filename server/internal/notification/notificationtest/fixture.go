// Package notificationtest lets API tests observe Inboxes, pushes and live connections.
package notificationtest

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/dev/fakepush"
	"riverpost/server/internal/apitest"
	"riverpost/server/internal/application"
	"riverpost/server/internal/notification"
	"riverpost/server/internal/openapi"
	"riverpost/server/internal/outbox"
	"riverpost/server/internal/push"
)

const (
	waitTimeout  = 30 * time.Second
	pollInterval = 5 * time.Millisecond
)

// Fixture is an apitest.Fixture that records its pushes, and delivers them too.
type Fixture struct {
	*apitest.Fixture
	Gateway *fakepush.Gateway

	t testing.TB
}

// New starts an installation as apitest.New does.
func New(t testing.TB, options ...apitest.Option) *Fixture {
	t.Helper()
	gateway := &fakepush.Gateway{}
	recordPushes := func(options *application.Options) { options.WrapPushGateway = gateway.Wrap }
	return &Fixture{Fixture: apitest.New(t, append(options, recordPushes)...), Gateway: gateway, t: t}
}

// StartReplica starts another replica that records to the same Gateway.
func (f *Fixture) StartReplica(options ...apitest.Option) *Fixture {
	f.t.Helper()
	return &Fixture{Fixture: f.Fixture.StartReplica(options...), Gateway: f.Gateway, t: f.t}
}

// DrainOutbox returns when every queue has run its available jobs. A job that failed becomes
// available again only when the test advances the clock.
func (f *Fixture) DrainOutbox() {
	f.t.Helper()
	require.EventuallyWithT(f.t, func(collect *assert.CollectT) {
		f.App.Outbox.WakeQueues()
		var jobs []outbox.Job
		query := f.DB.Session(f.t.Context()).Limit(1).Find(&jobs, "available_at <= ?", f.Clock.Now())
		require.NoError(collect, query.Error)
		assert.Empty(collect, jobs)
	}, waitTimeout, pollInterval)
}

// GetInbox drains the outbox and returns the first page of the Inbox of client.
func (f *Fixture) GetInbox(client *apitest.Client) openapi.NotificationPage {
	f.t.Helper()
	f.DrainOutbox()
	return apitest.Decode[openapi.NotificationPage](f.NewClient(client.Token).Get("/notifications"), http.StatusOK)
}

// ListInboxKinds returns the kinds of the entries of GetInbox, newest first.
func (f *Fixture) ListInboxKinds(client *apitest.Client) []notification.Kind {
	f.t.Helper()
	var kinds []notification.Kind
	for _, entry := range f.GetInbox(client).Items {
		kinds = append(kinds, notification.Kind(entry.Kind))
	}
	return kinds
}

// RegisterDevice registers a device of client and returns its token. Without topics, it has them all.
func (f *Fixture) RegisterDevice(client *apitest.Client, topics ...notification.Kind) string {
	f.t.Helper()
	if len(topics) == 0 {
		topics = notification.TopicKinds
	}
	response := client.Put("/devices", apitest.Object{"platform": "android", "topics": topics})
	return apitest.Decode[openapi.Device](response, http.StatusOK).Token
}

// ListPushes drains the outbox and returns the pushes that were sent to token, oldest first.
func (f *Fixture) ListPushes(token string) []push.Payload {
	f.t.Helper()
	f.DrainOutbox()
	var payloads []push.Payload
	for _, call := range f.Gateway.ListCalls() {
		if slices.Contains(call.Tokens, token) {
			payloads = append(payloads, call.Payload)
		}
	}
	return payloads
}

// FetchRecentPushes drains the outbox and returns what the device with token gets when it catches up.
func (f *Fixture) FetchRecentPushes(token string) []openapi.Push {
	f.t.Helper()
	f.DrainOutbox()
	response := f.Visitor.WithHeader("Device-Token", token).Get("/devices/pushes")
	return apitest.Decode[openapi.ListRecentPushes200JSONResponse](response, http.StatusOK).Items
}

// NotifyUser sends the user of client a personal notification with body.
func (f *Fixture) NotifyUser(client *apitest.Client, body string) {
	f.t.Helper()
	require.NoError(f.t, f.App.Notifier.Notify(f.t.Context(), notification.Message{
		Recipients: notification.ToUsers(client.User.ID),
		Kind:       notification.KindTicketAnswered,
		Body:       body,
		Route:      "/tickets",
	}))
}
