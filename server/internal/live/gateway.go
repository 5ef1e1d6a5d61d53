package live

import (
	"context"
	"crypto/rand"
	"encoding/json"
	"fmt"
	"log/slog"
	"strings"
	"time"

	"riverpost/server/internal/clock"
	"riverpost/server/internal/database"
	"riverpost/server/internal/device"
	"riverpost/server/internal/notification"
	"riverpost/server/internal/push"
)

// BroadcastChannel is the PostgreSQL channel on which a replica sends "<replica id>:<broadcast id>".
const BroadcastChannel = "live_broadcast"

// BroadcastRetention is how long the other replicas have to read a broadcast.
const BroadcastRetention = time.Minute

// broadcast carries a frame to the other replicas. It is a row because the payload of a
// PostgreSQL notification is limited to 8,000 bytes.
type broadcast struct {
	ID        int64
	Tokens    database.TextArray
	Frame     []byte
	CreatedAt time.Time
}

func (broadcast) TableName() string { return "live_broadcasts" }

// Gateway is the push.Gateway that delivers over the server's own connections, on every replica.
type Gateway struct {
	db        *database.DB
	clock     clock.Clock
	logger    *slog.Logger
	devices   *device.Service
	hub       *Hub
	replicaID string
}

// NewGateway returns a Gateway for the replica whose connections are in hub.
func NewGateway(db *database.DB, clk clock.Clock, logger *slog.Logger, devices *device.Service, hub *Hub) *Gateway {
	return &Gateway{db: db, clock: clk, logger: logger, devices: devices, hub: hub, replicaID: rand.Text()}
}

// Send implements push.Gateway. A device that is not connected fetches the push later.
func (g *Gateway) Send(ctx context.Context, tokens []string, payload push.Payload) error {
	return g.broadcastFrame(ctx, tokens, Frame{Type: "push", Push: &payload})
}

// SendRefresh is the outbox handler of notification.RefreshQueue.
func (g *Gateway) SendRefresh(ctx context.Context, job notification.RefreshJob) error {
	tokens, err := g.devices.ListTokens(ctx, job.Recipients)
	if err != nil || len(tokens) == 0 {
		return err
	}
	return g.broadcastFrame(ctx, tokens, Frame{Type: "refresh", Resources: job.Resources})
}

// ReceiveBroadcast is the handler of BroadcastChannel.
func (g *Gateway) ReceiveBroadcast(ctx context.Context, payload string) {
	senderID, broadcastID, _ := strings.Cut(payload, ":")
	if senderID == g.replicaID {
		return
	}
	var received broadcast
	if err := g.db.Session(ctx).Take(&received, "id = ?", broadcastID).Error; err != nil {
		g.logger.ErrorContext(ctx, "broadcast could not be read", "broadcastId", broadcastID, "error", err)
		// The recipients are unknown, so every client has to catch up.
		g.hub.DisconnectAll()
		return
	}
	g.hub.DeliverFrame(received.Tokens, received.Frame)
}

// RemoveOldBroadcasts deletes the broadcasts that are older than BroadcastRetention.
func (g *Gateway) RemoveOldBroadcasts(ctx context.Context) error {
	cutoff := g.clock.Now().Add(-BroadcastRetention)
	if err := g.db.Session(ctx).Delete(&broadcast{}, "created_at < ?", cutoff).Error; err != nil {
		return fmt.Errorf("remove old broadcasts: %w", err)
	}
	return nil
}

// broadcastFrame encodes frame once. Local connections go first, so they do not wait for the insert.
func (g *Gateway) broadcastFrame(ctx context.Context, tokens []string, frame Frame) error {
	encoded, err := json.Marshal(frame)
	if err != nil {
		return fmt.Errorf("encode %s frame: %w", frame.Type, err)
	}
	g.hub.DeliverFrame(tokens, encoded)

	sent := broadcast{Tokens: tokens, Frame: encoded}
	if err := g.db.Session(ctx).Create(&sent).Error; err != nil {
		return fmt.Errorf("insert broadcast: %w", err)
	}
	return g.db.Notify(ctx, BroadcastChannel, fmt.Sprintf("%s:%d", g.replicaID, sent.ID))
}
