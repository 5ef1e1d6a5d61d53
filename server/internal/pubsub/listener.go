// Package pubsub receives the PostgreSQL notifications that replicas send to each other.
package pubsub

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"

	"riverpost/server/internal/database"
)

const (
	// idleTimeout bounds the time until a connection that died without a TCP reset is detected.
	idleTimeout    = 15 * time.Second
	queryTimeout   = 5 * time.Second
	reconnectDelay = time.Second
)

// Handler receives the payload of one notification. Handlers run one at a time, in commit order.
type Handler func(ctx context.Context, payload string)

// Listener holds one LISTEN connection. Call Subscribe and OnConnect, then Connect, then Run.
type Listener struct {
	db              *database.DB
	logger          *slog.Logger
	handlers        map[string]Handler
	connectHandlers []func()
	connection      *pgx.Conn
}

// NewListener returns a Listener without subscriptions.
func NewListener(db *database.DB, logger *slog.Logger) *Listener {
	return &Listener{db: db, logger: logger, handlers: map[string]Handler{}}
}

// Subscribe sets the handler of channel.
func (l *Listener) Subscribe(channel string, handler Handler) {
	l.handlers[channel] = handler
}

// OnConnect adds a function that runs after every successful Connect. PostgreSQL does not keep
// notifications for a disconnected listener, so this is where a subscriber recovers.
func (l *Listener) OnConnect(handler func()) {
	l.connectHandlers = append(l.connectHandlers, handler)
}

// Connect opens the connection and listens on every subscribed channel.
func (l *Listener) Connect(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()

	connection, err := l.db.OpenConnection(ctx)
	if err != nil {
		return fmt.Errorf("open listener connection: %w", err)
	}
	l.connection = connection
	if err := l.listenOnChannels(ctx); err != nil {
		return errors.Join(err, connection.Close(ctx))
	}
	for _, handler := range l.connectHandlers {
		handler()
	}
	return nil
}

// Run dispatches notifications until ctx ends, and reconnects whenever the connection fails.
func (l *Listener) Run(ctx context.Context) {
	for ctx.Err() == nil {
		err := l.receiveNotifications(ctx)
		err = errors.Join(err, l.connection.Close(ctx))
		if ctx.Err() == nil {
			l.logger.WarnContext(ctx, "listener connection failed", "error", err)
			l.reconnect(ctx)
		}
	}
}

// listenOnChannels is idempotent, so it also serves as the health check of an idle connection.
func (l *Listener) listenOnChannels(ctx context.Context) error {
	for channel := range l.handlers {
		if _, err := l.connection.Exec(ctx, "LISTEN "+pgx.Identifier{channel}.Sanitize()); err != nil {
			return fmt.Errorf("listen on channel %q: %w", channel, err)
		}
	}
	return nil
}

func (l *Listener) reconnect(ctx context.Context) {
	for l.Connect(ctx) != nil {
		select {
		case <-ctx.Done():
			return
		case <-time.After(reconnectDelay):
		}
	}
	l.logger.InfoContext(ctx, "listener connection restored")
}

func (l *Listener) receiveNotifications(ctx context.Context) error {
	for {
		if err := l.receiveNotification(ctx); err != nil {
			return err
		}
	}
}

func (l *Listener) receiveNotification(ctx context.Context) error {
	waitCtx, cancelWait := context.WithTimeout(ctx, idleTimeout)
	defer cancelWait()
	received, err := l.connection.WaitForNotification(waitCtx)

	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	if errors.Is(err, context.DeadlineExceeded) {
		return l.listenOnChannels(ctx)
	}
	if err != nil {
		return err
	}
	l.handlers[received.Channel](ctx, received.Payload)
	return nil
}
