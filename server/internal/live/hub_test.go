package live_test

import (
	"io"
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/assert"

	"riverpost/server/internal/live"
)

const connectedFrame = `{"type":"connected"}`

// fakeTransport is read only after synctest.Wait, when the hub's goroutines are idle.
type fakeTransport struct {
	frames    []string
	isStalled bool
	writeErr  error
	closed    chan struct{}
	isClosed  bool
}

func (f *fakeTransport) WriteFrame(frame []byte) error {
	if f.isStalled {
		<-f.closed
		return io.ErrClosedPipe
	}
	f.frames = append(f.frames, string(frame))
	return f.writeErr
}

func (f *fakeTransport) Close() {
	f.isClosed = true
	close(f.closed)
}

func connectTransport(t *testing.T, hub *live.Hub, token string, transport fakeTransport) *fakeTransport {
	transport.closed = make(chan struct{})
	t.Cleanup(hub.Connect(token, &transport))
	synctest.Wait()
	return &transport
}

func deliverFrame(hub *live.Hub, frame string, tokens ...string) {
	hub.DeliverFrame(tokens, []byte(frame))
	synctest.Wait()
}

func TestFramesArriveInOrder(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		hub := live.NewHub()
		client := connectTransport(t, hub, "a", fakeTransport{})

		for _, frame := range []string{"1", "2", "3"} {
			hub.DeliverFrame([]string{"a"}, []byte(frame))
		}
		synctest.Wait()

		assert.Equal(t, []string{connectedFrame, "1", "2", "3"}, client.frames)
	})
}

func TestFrameDoesNotReachOtherTokens(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		hub := live.NewHub()
		client := connectTransport(t, hub, "a", fakeTransport{})

		deliverFrame(hub, "1", "b")

		assert.Equal(t, []string{connectedFrame}, client.frames)
	})
}

func TestHeartbeatReachesAnIdleConnection(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		hub := live.NewHub()
		client := connectTransport(t, hub, "a", fakeTransport{})

		hub.SendHeartbeats()
		synctest.Wait()

		assert.Equal(t, []string{connectedFrame, `{"type":"heartbeat"}`}, client.frames)
	})
}

func TestSlowClientIsDroppedWithoutDelayingOthers(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		hub := live.NewHub()
		slowClient := connectTransport(t, hub, "slow", fakeTransport{isStalled: true})
		fastClient := connectTransport(t, hub, "fast", fakeTransport{})
		const frameCount = live.MaxPendingFrameCount + 1

		for range frameCount {
			deliverFrame(hub, "1", "slow", "fast")
		}

		assert.True(t, slowClient.isClosed)
		assert.Len(t, fastClient.frames[1:], frameCount)
	})
}

func TestWriteErrorClosesTheConnection(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		client := connectTransport(t, live.NewHub(), "a", fakeTransport{writeErr: io.ErrClosedPipe})

		assert.True(t, client.isClosed)
	})
}

func TestConnectionPastTheLimitReplacesTheOldest(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		hub := live.NewHub()
		var clients []*fakeTransport

		for range live.MaxConnectionsPerToken + 1 {
			clients = append(clients, connectTransport(t, hub, "a", fakeTransport{}))
		}

		assert.True(t, clients[0].isClosed)
		assert.False(t, clients[1].isClosed)
	})
}

func TestConnectionAfterShutdownIsClosed(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		hub := live.NewHub()
		hub.Shutdown()

		client := connectTransport(t, hub, "a", fakeTransport{})

		assert.True(t, client.isClosed)
	})
}
