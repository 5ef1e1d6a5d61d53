package device_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/device"
	"riverpost/server/internal/item/itemtest"
	"riverpost/server/internal/notification/notificationtest"
)

func registerWithoutTopics(client *apitest.Client, token string) *apitest.Response {
	return client.Put("/devices", apitest.Object{"token": token, "platform": "ios", "topics": []string{}})
}

func requestRecentPushes(f *notificationtest.Fixture, token string) *apitest.Response {
	return f.Visitor.WithHeader("Device-Token", token).Get("/devices/pushes")
}

func TestServerIssuesADifferentTokenForEachRegistration(t *testing.T) {
	t.Parallel()
	f := notificationtest.New(t)

	assert.NotEqual(t, f.RegisterDevice(f.Visitor), f.RegisterDevice(f.Visitor))
}

func TestShortTokenIsRefused(t *testing.T) {
	t.Parallel()
	f := notificationtest.New(t)

	registerWithoutTopics(f.Visitor, "abc").RequireFieldError("token", "too_short")
}

func TestRegisteringAgainReplacesTheTopics(t *testing.T) {
	t.Parallel()
	f := notificationtest.New(t)
	member := f.SignInMember()
	token := f.RegisterDevice(member)

	registerWithoutTopics(member, token).RequireStatus(http.StatusOK)

	itemtest.Create(f.SignInAdmin(), apitest.Object{"notify": true})
	assert.Empty(t, f.ListPushes(token))
}

func TestRegisteringAgainKeepsTheSocketOpen(t *testing.T) {
	t.Parallel()
	f := notificationtest.New(t)
	member := f.SignInMember()
	token := f.RegisterDevice(member)
	socket := f.OpenSocket(token)

	registerWithoutTopics(member, token).RequireStatus(http.StatusOK)

	f.NotifyUser(member, "Printing")
	assert.Equal(t, []string{"Support replied"}, socket.ReadEvents().PushTitles)
}

func TestTokenRegisteredByAnotherAccountGetsNothingForTheFirst(t *testing.T) {
	t.Parallel()
	f := notificationtest.New(t)
	firstMember := f.SignInMember()
	token := f.RegisterDevice(firstMember)

	registerWithoutTopics(f.SignInMember(), token).RequireStatus(http.StatusOK)

	f.NotifyUser(firstMember, "Printing")
	assert.Empty(t, f.ListPushes(token))
	assert.Empty(t, f.FetchRecentPushes(token))
}

func TestDeviceGetsNoPushAfterSignOut(t *testing.T) {
	t.Parallel()
	f := notificationtest.New(t)
	member := f.SignInMember()
	token := f.RegisterDevice(member)

	member.Delete("/auth/session").RequireStatus(http.StatusNoContent)

	f.NotifyUser(member, "Printing")
	assert.Empty(t, f.ListPushes(token))
}

func TestUnregisteredTokenIsRejectedByEveryDeviceOperation(t *testing.T) {
	t.Parallel()
	f := notificationtest.New(t)
	token := f.RegisterDevice(f.SignInMember())

	f.Visitor.Post("/devices/unregister", apitest.Object{"token": token}).RequireStatus(http.StatusNoContent)

	client := f.Visitor.WithHeader("Device-Token", token).WithHeader("Sec-WebSocket-Protocol", "riverpost.v1, "+token)
	for _, path := range []string{"/devices/pushes", "/websocket", "/event-stream"} {
		client.Get(path).RequireError(http.StatusUnauthorized, "unknown_device_token")
	}
}

func TestTokenOfAnExpiredSessionIsRejected(t *testing.T) {
	t.Parallel()
	f := notificationtest.New(t)
	member := f.SignInMember()
	token := f.RegisterDevice(member)
	session, err := f.App.Auth.Authenticate(t.Context(), member.Token)
	require.NoError(t, err)

	f.Clock.Set(session.ExpiresAt)

	requestRecentPushes(f, token).RequireStatus(http.StatusUnauthorized)
}

func TestOnlyIdleDevicesAreRemoved(t *testing.T) {
	t.Parallel()
	f := notificationtest.New(t)
	idleToken, activeToken := f.RegisterDevice(f.Visitor), f.RegisterDevice(f.Visitor)
	f.Clock.Advance(device.MaxIdleTime + time.Second)
	registerWithoutTopics(f.Visitor, activeToken).RequireStatus(http.StatusOK)

	f.RunJobs()

	requestRecentPushes(f, idleToken).RequireStatus(http.StatusUnauthorized)
	requestRecentPushes(f, activeToken).RequireStatus(http.StatusOK)
}
