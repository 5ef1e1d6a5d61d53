package integration

import (
	"net"
	"net/http"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/application"
	"riverpost/server/internal/item/itemtest"
	"riverpost/server/internal/mail/smtptest"
	"riverpost/server/internal/notification/notificationtest"
	"riverpost/server/internal/outbox"
)

// startWithProxiedSMTP starts an installation whose production mailer connects through a tcpProxy.
func startWithProxiedSMTP(t *testing.T, options ...apitest.Option) (*notificationtest.Fixture, *smtptest.Server, *tcpProxy) {
	t.Helper()
	mailServer := smtptest.StartServer(t)
	proxy := startProxy(t, "tcp", net.JoinHostPort(mailServer.Config.Host, strconv.Itoa(mailServer.Config.Port)))
	mailServer.Config.Port = proxy.address.Port
	useMailer := func(options *application.Options) { options.Mailer = mailServer.NewMailer(t) }
	return notificationtest.New(t, append(options, useMailer)...), mailServer, proxy
}

func TestSignInCodeGives503DuringAnSMTPOutageAndIsSentAfterIt(t *testing.T) {
	t.Parallel()
	f, mailServer, proxy := startWithProxiedSMTP(t)
	input := object{"email": "mary@example.org"}

	proxy.startOutage()
	f.Visitor.Post("/auth/code", input).RequireError(http.StatusServiceUnavailable, "mail_unavailable")

	proxy.endOutage()
	f.Visitor.Post("/auth/code", input).RequireStatus(http.StatusNoContent)
	assert.Len(t, mailServer.ListDeliveries(), 1)
}

func TestEmergencyPublishedDuringAnSMTPOutageIsEmailedAfterIt(t *testing.T) {
	t.Parallel()
	f, mailServer, proxy := startWithProxiedSMTP(t)
	proxy.startOutage()
	itemtest.Create(f.SignInAdmin(), object{"isEmergency": true, "notify": true})
	f.DrainOutbox()
	require.Empty(t, mailServer.ListDeliveries())

	proxy.endOutage()
	f.Clock.Advance(outbox.MaxRetryDelay)
	f.DrainOutbox()

	assert.Len(t, mailServer.ListDeliveries(), 1)
}
