// Package fakepush provides a push.Gateway that records its calls in memory.
package fakepush

import (
	"context"
	"slices"
	"sync"

	"riverpost/server/internal/push"
)

// Call is one successful call of Send.
type Call struct {
	Tokens  []string     `json:"tokens"`
	Payload push.Payload `json:"payload"`
}

// Gateway records pushes. Its zero value is ready to use and delivers nothing.
type Gateway struct {
	next push.Gateway

	mutex sync.Mutex
	calls []Call
	err   error
}

// Wrap makes g forward every push to next, and returns g. Call it before the first Send.
func (g *Gateway) Wrap(next push.Gateway) push.Gateway {
	g.next = next
	return g
}

// Send implements push.Gateway.
func (g *Gateway) Send(ctx context.Context, tokens []string, payload push.Payload) error {
	if err := g.recordCall(Call{Tokens: tokens, Payload: payload}); err != nil || g.next == nil {
		return err
	}
	return g.next.Send(ctx, tokens, payload)
}

// SetError makes Send fail with err until it is called with nil.
func (g *Gateway) SetError(err error) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	g.err = err
}

// ListCalls returns the recorded calls, oldest first.
func (g *Gateway) ListCalls() []Call {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	return slices.Clone(g.calls)
}

func (g *Gateway) recordCall(call Call) error {
	g.mutex.Lock()
	defer g.mutex.Unlock()

	if g.err == nil {
		g.calls = append(g.calls, call)
	}
	return g.err
}
