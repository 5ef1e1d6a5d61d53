package integration

import (
	"log/slog"
	"net/http"
	"net/url"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/application"
	"riverpost/server/internal/item/itemtest"
	"riverpost/server/internal/notification/notificationtest"
)

// startProxiedReplica starts a replica that reaches the scenario's database through a tcpProxy.
func (s *scenario) startProxiedReplica() (*notificationtest.Fixture, *tcpProxy) {
	s.t.Helper()
	upstream, err := pgconn.ParseConfig(s.App.Config.DatabaseURL)
	require.NoError(s.t, err)
	network, address := pgconn.NetworkAddress(upstream.Host, upstream.Port)
	proxy := startProxy(s.t, network, address)

	proxyURL, err := url.Parse(s.App.Config.DatabaseURL)
	require.NoError(s.t, err)
	query := proxyURL.Query()
	query.Del("host")
	query.Del("port")
	proxyURL.Host, proxyURL.RawQuery = proxy.address.String(), query.Encode()

	replica := s.StartReplica(func(options *application.Options) {
		options.Config.DatabaseURL, options.Logger = proxyURL.String(), slog.New(slog.DiscardHandler)
	})
	return replica, proxy
}

// cutAtEachReply sends from q with a cut at the first database reply, then at the second, and so
// on until requests finish before their cut. Every failure must be a 503.
func (q *writeQueue) cutAtEachReply(proxy *tcpProxy) (failureCount int) {
	// A single success can also mean that the cut hit a worker's connection.
	const requiredSuccessCount = 6
	defer proxy.cancelCut()

	for replyNumber, successCount := 1, 0; successCount < requiredSuccessCount; replyNumber++ {
		proxy.scheduleCut(replyNumber)
		result, err := q.sendNext(q.scenario.URL)
		require.NoError(q.scenario.t, err)
		successCount++
		if !result.isSuccess() {
			require.Equal(q.scenario.t, http.StatusServiceUnavailable, result.status, "%s: %s", q.operation, result.body)
			successCount = 0
			failureCount++
		}
	}
	return failureCount
}

func TestConnectionCutsDuringWritesGive503AndLoseNothing(t *testing.T) {
	t.Parallel()
	w := newWorkload(newScenario(t))
	w.DrainOutbox()
	w.Stop()
	replica, proxy := w.startProxiedReplica()
	w.Fixture = replica

	failureCount := 0
	for _, queue := range w.listQueues() {
		failureCount += queue.cutAtEachReply(proxy)
	}

	require.Positive(t, failureCount)
	w.assertWritesAreIntact()
}

func TestExportThatFailsBeforeItsFirstByteGivesAnErrorStatus(t *testing.T) {
	t.Parallel()
	s := newScenario(t)

	s.ExecuteSQL("ALTER TABLE audit_events ADD CHECK (false) NOT VALID")

	s.admin.Get("/admin/submissions/export").RequireError(http.StatusInternalServerError, "internal_error")
}

func TestLiveDeliveryResumesAfterADatabaseOutage(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	s.DrainOutbox()
	replica, proxy := s.startProxiedReplica()
	deviceToken := s.RegisterDevice(s.owner)
	interruptedSocket := replica.OpenSocket(deviceToken)

	proxy.startOutage()
	// Each request can remove one closed connection from the pool.
	for range replica.App.Config.DatabaseMaxConnections {
		replica.Visitor.Get("/readyz").RequireError(http.StatusServiceUnavailable, "database_unavailable")
	}
	proxy.endOutage()

	interruptedSocket.RequireClosed()
	socket := replica.OpenSocket(deviceToken)
	itemtest.Create(s.admin, object{"title": "After the outage", "notify": true})
	assert.Equal(t, "After the outage", socket.WaitForFrame("push").Push.Title)
}
