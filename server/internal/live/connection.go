package live

import "sync"

// MaxPendingFrameCount is the number of unwritten frames at which a client is
// dropped as too slow. It catches up over HTTP when it reconnects.
const MaxPendingFrameCount = 64

// Transport is the write side of one client's WebSocket or event stream.
type Transport interface {
	// WriteFrame writes one JSON frame. It is never called concurrently.
	WriteFrame(frame []byte) error
	// Close ends the stream without blocking. It is called once.
	Close()
}

// connection queues frames for one Transport. Its writer goroutine exists only
// while frames are pending, so an idle connection holds no stack for writing.
type connection struct {
	transport Transport
	writer    sync.WaitGroup

	mutex         sync.Mutex
	pendingFrames [][]byte
	isWriting     bool
	isClosed      bool
}

func (c *connection) enqueueFrame(frame []byte) {
	c.mutex.Lock()
	defer c.mutex.Unlock()

	if len(c.pendingFrames) == MaxPendingFrameCount {
		c.closeLocked()
	}
	if c.isClosed {
		return
	}
	c.pendingFrames = append(c.pendingFrames, frame)
	if !c.isWriting {
		c.isWriting = true
		c.writer.Go(c.writePendingFrames)
	}
}

func (c *connection) writePendingFrames() {
	for frame := c.dequeueFrame(); frame != nil; frame = c.dequeueFrame() {
		if err := c.transport.WriteFrame(frame); err != nil {
			c.close()
		}
	}
}

// dequeueFrame returns nil, and marks the writer as stopped, when no frame is pending.
func (c *connection) dequeueFrame() []byte {
	c.mutex.Lock()
	defer c.mutex.Unlock()

	if len(c.pendingFrames) == 0 {
		c.pendingFrames = nil
		c.isWriting = false
		return nil
	}
	frame := c.pendingFrames[0]
	c.pendingFrames = c.pendingFrames[1:]
	return frame
}

func (c *connection) close() {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.closeLocked()
}

func (c *connection) closeLocked() {
	if !c.isClosed {
		c.isClosed = true
		c.pendingFrames = nil
		c.transport.Close()
	}
}
