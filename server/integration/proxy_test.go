package integration

import (
	"context"
	"errors"
	"io"
	"net"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"
)

// tcpProxy forwards a loopback port to a dependency of the server, and cuts connections on demand.
type tcpProxy struct {
	address *net.TCPAddr
	t       *testing.T

	// remainingReplyCount is negative while no cut is scheduled.
	remainingReplyCount atomic.Int64

	mutex sync.Mutex
	// connectionContext is cancelled during an outage, which closes every connection.
	connectionContext context.Context
	closeConnections  context.CancelFunc
}

func startProxy(t *testing.T, network, upstreamAddress string) *tcpProxy {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	proxy := &tcpProxy{address: listener.Addr().(*net.TCPAddr), t: t}
	proxy.endOutage()
	t.Cleanup(func() {
		require.NoError(t, listener.Close())
		proxy.startOutage()
	})

	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			go proxy.forwardConnection(client, network, upstreamAddress)
		}
	}()
	return proxy
}

// startOutage closes the open connections, and every new one until endOutage.
func (p *tcpProxy) startOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.closeConnections()
}

func (p *tcpProxy) endOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.connectionContext, p.closeConnections = context.WithCancel(context.WithoutCancel(p.t.Context()))
}

// scheduleCut drops the upstream's reply with replyNumber, counted from 1, and closes its
// connection. The upstream has then executed a command whose result the client never learns.
func (p *tcpProxy) scheduleCut(replyNumber int) {
	p.remainingReplyCount.Store(int64(replyNumber))
}

func (p *tcpProxy) cancelCut() {
	p.remainingReplyCount.Store(-1)
}

func (p *tcpProxy) forwardConnection(client net.Conn, network, upstreamAddress string) {
	p.mutex.Lock()
	ctx, closeConnection := context.WithCancel(p.connectionContext)
	p.mutex.Unlock()
	defer closeConnection()
	defer client.Close()

	upstream, err := new(net.Dialer).DialContext(ctx, network, upstreamAddress)
	if err != nil {
		return
	}
	defer upstream.Close()

	copyStream := func(destination io.Writer, source io.Reader) {
		defer closeConnection()
		_, _ = io.Copy(destination, source)
	}
	go copyStream(upstream, client)
	go copyStream(replyWriter{client: client, proxy: p, getCloseReason: ctx.Err}, upstream)
	<-ctx.Done()
}

type replyWriter struct {
	client net.Conn
	proxy  *tcpProxy
	// getCloseReason stops replies as soon as an outage starts, before the connection is closed.
	getCloseReason func() error
}

func (w replyWriter) Write(reply []byte) (int, error) {
	if err := w.getCloseReason(); err != nil {
		return 0, err
	}
	if w.proxy.remainingReplyCount.Add(-1) == 0 {
		return 0, errors.New("scheduled cut")
	}
	return w.client.Write(reply)
}
