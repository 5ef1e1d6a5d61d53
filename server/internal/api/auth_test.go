package api_test

import (
	"errors"
	"net/http"
	"net/netip"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/application"
	"riverpost/server/internal/openapi"
)

func sendCodeRequest(f *apitest.Fixture, email string) *apitest.Response {
	return f.Visitor.Post("/auth/code", apitest.Object{"email": email})
}

func exhaustSignInLimitPerIP(client *apitest.Client) {
	for range 1000 {
		client.Post("/auth/code", apitest.Object{}).RequireStatus(http.StatusBadRequest)
	}
}

func TestEmailedCodeYieldsATokenForTheNewAccount(t *testing.T) {
	t.Parallel()
	f := apitest.NewEmpty(t)

	session := apitest.Decode[openapi.Session](f.SignInByEmail("chief@example.org"), http.StatusOK)

	me := apitest.Decode[openapi.User](f.NewClient(session.Token).Get("/me"), http.StatusOK)
	assert.Equal(t, session.User, me)
	assert.Equal(t, "chief@example.org", me.Email)
}

func TestIncorrectSignInCodeIsUnauthorized(t *testing.T) {
	t.Parallel()
	f := apitest.New(t)
	sendCodeRequest(f, "mary@example.org").RequireStatus(http.StatusNoContent)

	response := f.Visitor.Post("/auth/verify", apitest.Object{"email": "mary@example.org", "code": "wrong"})

	response.RequireError(http.StatusUnauthorized, "invalid_code")
}

func TestCodeRequestResponseIsIdenticalForKnownAndUnknownAddresses(t *testing.T) {
	t.Parallel()
	f := apitest.New(t)

	known := sendCodeRequest(f, f.SignInMember().User.Email)
	unknown := sendCodeRequest(f, "unknown@example.org")

	assert.Equal(t, known.Status, unknown.Status)
	assert.Equal(t, known.Body, unknown.Body)
}

func TestCodeRequestFailsDuringAMailOutage(t *testing.T) {
	t.Parallel()
	f := apitest.New(t)
	f.Mailer.SetError(errors.New("connection refused"))

	sendCodeRequest(f, "mary@example.org").RequireError(http.StatusServiceUnavailable, "mail_unavailable")
}

func TestBootstrapAdminEmailSettingRestrictsTheFirstSignIn(t *testing.T) {
	t.Parallel()
	f := apitest.NewEmpty(t, func(options *application.Options) { options.Config.BootstrapAdminEmail = "chief@example.org" })

	f.SignInByEmail("unknown@example.org").RequireError(http.StatusForbidden, "bootstrap_restricted")
}

func TestReplicasShareTheCodeLimitPerAddress(t *testing.T) {
	t.Parallel()
	f := apitest.New(t)
	for range 5 {
		sendCodeRequest(f, "mary@example.org").RequireStatus(http.StatusNoContent)
	}
	f.Clock.Advance(time.Minute)

	response := sendCodeRequest(f.StartReplica(), "mary@example.org")

	response.RequireError(http.StatusTooManyRequests, "rate_limited")
	assert.Equal(t, "540", response.Header.Get("Retry-After"))
}

func TestSignInLimitPerIPIgnoresForwardedForFromAnUntrustedPeer(t *testing.T) {
	t.Parallel()
	f := apitest.New(t)
	exhaustSignInLimitPerIP(f.Visitor)

	response := f.Visitor.WithHeader("X-Forwarded-For", "192.0.2.1").Post("/auth/verify", apitest.Object{})

	response.RequireError(http.StatusTooManyRequests, "rate_limited")
	assert.NotEmpty(t, response.Header.Get("Retry-After"))
}

func TestSignInLimitPerIPSeparatesClientsBehindATrustedProxy(t *testing.T) {
	t.Parallel()
	f := apitest.New(t, func(options *application.Options) {
		options.Config.TrustedProxies = []netip.Prefix{netip.MustParsePrefix("127.0.0.1/32")}
	})
	exhaustSignInLimitPerIP(f.Visitor.WithHeader("X-Forwarded-For", "192.0.2.1"))
	otherClient := f.Visitor.WithHeader("X-Forwarded-For", "192.0.2.2")

	otherClient.Post("/auth/code", apitest.Object{"email": "mary@example.org"}).RequireStatus(http.StatusNoContent)
}

func TestSignOutRevokesOnlyThatSession(t *testing.T) {
	t.Parallel()
	f := apitest.New(t)
	phone := f.SignInMember()
	tablet := f.SignIn(phone.User)

	phone.Delete("/auth/session").RequireStatus(http.StatusNoContent)

	phone.Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
	tablet.Get("/me").RequireStatus(http.StatusOK)
}
