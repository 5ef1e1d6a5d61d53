// Package fakepush provides a push.Gateway that records its calls in memory.
package fakepush

import (
	"context"
	"sync"

	"riverpost/server/internal/push"
)

// Call is one successful call of Send.
type Call struct {
	Tokens  []string     `json:"tokens"`
	Payload push.Payload `json:"payload"`
}

// Gateway records pushes instead of delivering them. Its zero value is ready to use.
type Gateway struct {
	mutex sync.Mutex
	calls []Call
	err   error
}

// Send implements push.Gateway.
func (g *Gateway) Send(_ context.Context, tokens []string, payload push.Payload) error {
	g.mutex.Lock()
	defer g.mutex.Unlock()

	if g.err == nil {
		g.calls = append(g.calls, Call{Tokens: tokens, Payload: payload})
	}
	return g.err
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
	return append([]Call{}, g.calls...)
}

// Wrap returns a gateway that records each push in g and then delivers it through next.
func (g *Gateway) Wrap(next push.Gateway) push.Gateway {
	return forwardingGateway{recorder: g, next: next}
}

type forwardingGateway struct {
	recorder *Gateway
	next     push.Gateway
}

func (f forwardingGateway) Send(ctx context.Context, tokens []string, payload push.Payload) error {
	if err := f.recorder.Send(ctx, tokens, payload); err != nil {
		return err
	}
	return f.next.Send(ctx, tokens, payload)
}
