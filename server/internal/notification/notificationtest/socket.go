package notificationtest

import (
	"slices"
	"strings"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/live"
	"riverpost/server/internal/notification"
)

const markerPrefix = "marker:"

// Socket is a device's open WebSocket.
type Socket struct {
	fixture    *Fixture
	connection *websocket.Conn
}

// Events summarizes the frames that a Socket received.
type Events struct {
	PushTitles []string
	Resources  []notification.Resource
}

// OpenSocket connects the device with token to the replica of f, and waits until it can receive.
func (f *Fixture) OpenSocket(token string) *Socket {
	f.t.Helper()
	dialer := websocket.Dialer{Subprotocols: []string{"riverpost.v1", token}}
	url := strings.Replace(f.URL, "http", "ws", 1) + "/websocket"
	connection, response, err := dialer.DialContext(f.t.Context(), url, nil)
	require.NoError(f.t, err)
	defer response.Body.Close()
	f.t.Cleanup(func() { connection.Close() })

	socket := &Socket{fixture: f, connection: connection}
	socket.WaitForFrame("connected")
	return socket
}

// WaitForFrame returns the next frame of frameType, and discards the frames before it.
func (s *Socket) WaitForFrame(frameType string) live.Frame {
	s.fixture.t.Helper()
	for {
		frame, err := s.readFrame()
		require.NoError(s.fixture.t, err)
		if frame.Type == frameType {
			return frame
		}
	}
}

// ReadEvents drains the outbox and returns what arrived since the previous call. It sends a marker
// to every device and reads up to it, so a test can assert without sleeping that nothing arrived.
func (s *Socket) ReadEvents() (events Events) {
	f := s.fixture
	f.t.Helper()
	f.DrainOutbox()
	marker := notification.Resource(markerPrefix + uuid.NewString())
	require.NoError(f.t, f.App.Notifier.Refresh(f.t.Context(), notification.ToEveryone(), marker))

	for {
		frame, err := s.readFrame()
		require.NoError(f.t, err)
		if slices.Contains(frame.Resources, marker) {
			return events
		}
		if frame.Push != nil {
			events.PushTitles = append(events.PushTitles, frame.Push.Title)
		}
		events.Resources = append(events.Resources, slices.DeleteFunc(frame.Resources, isMarker)...)
	}
}

// RequireClosed fails the test unless the server closes the connection.
func (s *Socket) RequireClosed() {
	s.fixture.t.Helper()
	var err error
	for err == nil {
		_, err = s.readFrame()
	}
	var closeError *websocket.CloseError
	require.ErrorAs(s.fixture.t, err, &closeError)
}

func (s *Socket) readFrame() (frame live.Frame, err error) {
	if err := s.connection.SetReadDeadline(time.Now().Add(waitTimeout)); err != nil {
		return frame, err
	}
	err = s.connection.ReadJSON(&frame)
	return frame, err
}

func isMarker(resource notification.Resource) bool {
	return strings.HasPrefix(string(resource), markerPrefix)
}
