package api_test

import (
	"bufio"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/notification"
	"riverpost/server/internal/notification/notificationtest"
)

// openEventStream connects a visitor's device and returns the function that reads its next event.
func openEventStream(t *testing.T, f *notificationtest.Fixture) (readEvent func() string) {
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, f.URL+"/event-stream", nil)
	require.NoError(t, err)
	request.Header.Set("Device-Token", f.RegisterDevice(f.Visitor))
	client := http.Client{Timeout: time.Minute}
	response, err := client.Do(request)
	require.NoError(t, err)
	t.Cleanup(func() { response.Body.Close() })

	scanner := bufio.NewScanner(response.Body)
	readEvent = func() string {
		var lines []string
		for scanner.Scan() && scanner.Text() != "" {
			lines = append(lines, scanner.Text())
		}
		require.NoError(t, scanner.Err())
		return strings.Join(lines, "\n")
	}
	require.Equal(t, `data: {"type":"connected"}`, readEvent())
	return readEvent
}

func TestEventStreamDeliversFrames(t *testing.T) {
	t.Parallel()
	f := notificationtest.New(t)
	readEvent := openEventStream(t, f)

	require.NoError(t, f.App.Notifier.Refresh(t.Context(), notification.ToEveryone(), notification.ResourceFeed))

	assert.Equal(t, `data: {"type":"refresh","resources":["feed"]}`, readEvent())
}

func TestPeriodicJobSendsAHeartbeat(t *testing.T) {
	t.Parallel()
	f := notificationtest.New(t)
	readEvent := openEventStream(t, f)

	f.RunJobs()

	assert.Equal(t, `data: {"type":"heartbeat"}`, readEvent())
}

func TestEventStreamAnnouncesItsEndAtShutdown(t *testing.T) {
	t.Parallel()
	f := notificationtest.New(t)
	readEvent := openEventStream(t, f)

	f.Stop()

	assert.Equal(t, "event: end\ndata: {}", readEvent())
}

func TestWebSocketRequestWithoutUpgradeHeadersIsRefused(t *testing.T) {
	t.Parallel()
	f := notificationtest.New(t)
	client := f.Visitor.WithHeader("Sec-WebSocket-Protocol", "riverpost.v1,"+f.RegisterDevice(f.Visitor))

	client.Get("/websocket").RequireStatus(http.StatusUpgradeRequired)
}
