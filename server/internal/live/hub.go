// Package live delivers pushes and refresh events to the devices that hold an
// open connection to any replica.
package live

import (
	"slices"
	"sync"
	"time"
)

// HeartbeatInterval is shorter than the idle timeout of common proxies and mobile networks.
const HeartbeatInterval = 25 * time.Second

// MaxConnectionsPerToken allows for a phone's previous connections, which
// stay open on the server for a while after the phone changes networks.
const MaxConnectionsPerToken = 3

// Hub holds the open connections of one replica by device token.
type Hub struct {
	mutex       sync.RWMutex
	connections map[string][]*connection
	isShutDown  bool
}

// NewHub returns a Hub without connections.
func NewHub() *Hub {
	return &Hub{connections: map[string][]*connection{}}
}

// Connect starts delivering the frames for token to transport, beginning with
// the connected frame. The caller must call release when the stream has ended;
// transport is not used after release returns.
func (h *Hub) Connect(token string, transport Transport) (release func()) {
	added := &connection{transport: transport}
	h.addConnection(token, added)

	return func() {
		h.removeConnection(token, added)
		added.close()
		added.writer.Wait()
	}
}

// DeliverFrame queues frame for the connections of tokens. It does not wait for any write.
func (h *Hub) DeliverFrame(tokens []string, frame []byte) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()

	for _, token := range tokens {
		for _, current := range h.connections[token] {
			current.enqueueFrame(frame)
		}
	}
}

// SendHeartbeats lets clients detect a dead connection, and makes TCP detect a dead client.
func (h *Hub) SendHeartbeats() {
	h.forEachConnection(func(current *connection) { current.enqueueFrame(heartbeatFrame) })
}

// Disconnect closes the connections of token.
func (h *Hub) Disconnect(token string) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()

	for _, current := range h.connections[token] {
		current.close()
	}
}

// DisconnectAll closes every connection, which makes the clients reconnect and catch up.
func (h *Hub) DisconnectAll() {
	h.forEachConnection((*connection).close)
}

// Shutdown closes every connection, and every later one as soon as it connects.
func (h *Hub) Shutdown() {
	h.mutex.Lock()
	h.isShutDown = true
	h.mutex.Unlock()

	h.DisconnectAll()
}

func (h *Hub) addConnection(token string, added *connection) {
	h.mutex.Lock()
	defer h.mutex.Unlock()

	if h.isShutDown {
		added.close()
		return
	}
	existing := h.connections[token]
	if len(existing) == MaxConnectionsPerToken {
		existing[0].close()
		existing = existing[1:]
	}
	h.connections[token] = append(existing, added)
	added.enqueueFrame(connectedFrame)
}

func (h *Hub) removeConnection(token string, removed *connection) {
	h.mutex.Lock()
	defer h.mutex.Unlock()

	h.connections[token] = slices.DeleteFunc(h.connections[token], func(current *connection) bool {
		return current == removed
	})
	if len(h.connections[token]) == 0 {
		delete(h.connections, token)
	}
}

func (h *Hub) forEachConnection(visit func(*connection)) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()

	for _, connections := range h.connections {
		for _, current := range connections {
			visit(current)
		}
	}
}
