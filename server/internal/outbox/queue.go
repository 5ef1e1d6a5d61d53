// Package outbox runs work after the transaction that requested it has committed. A job is a row,
// so it survives a restart, and it is deleted in the same transaction as its handler's writes.
package outbox

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"riverpost/server/internal/database"
)

// Channel is the PostgreSQL channel on which Enqueue sends the name of the queue.
const Channel = "outbox"

const insertBatchSize = 5000

// Job is one unit of pending work.
type Job struct {
	ID           int64
	Queue        string
	Payload      string
	FailureCount int
	AvailableAt  time.Time `gorm:"autoCreateTime"`
	CreatedAt    time.Time
}

// TableName implements GORM's schema.Tabler.
func (Job) TableName() string { return "outbox_jobs" }

// Queue names the jobs that share one handler. Queues run independently, so a slow or failing queue
// delays no other. Payload is stored as JSON, and must contain ids rather than personal data.
type Queue[Payload any] string

// Enqueue adds one job per payload, in the transaction that ctx carries.
func (l Queue[Payload]) Enqueue(ctx context.Context, db *database.DB, payloads ...Payload) error {
	if len(payloads) == 0 {
		return nil
	}
	jobs := make([]Job, len(payloads))
	for index, payload := range payloads {
		encoded, err := json.Marshal(payload)
		if err != nil {
			return fmt.Errorf("encode payload for queue %q: %w", l, err)
		}
		jobs[index] = Job{Queue: string(l), Payload: string(encoded)}
	}
	if err := db.Session(ctx).CreateInBatches(jobs, insertBatchSize).Error; err != nil {
		return fmt.Errorf("insert jobs for queue %q: %w", l, err)
	}
	return db.Notify(ctx, Channel, string(l))
}

// Register sets the handler of the queue; call it before Worker.Run. The context of handle carries
// the job's transaction, so its database writes happen once. Its other effects happen at least once.
// A returned error is logged, and the job is retried with backoff.
func (l Queue[Payload]) Register(worker *Worker, handle func(ctx context.Context, payload Payload) error) {
	worker.addQueue(string(l), func(ctx context.Context, job Job) error {
		var payload Payload
		if err := json.Unmarshal([]byte(job.Payload), &payload); err != nil {
			return fmt.Errorf("decode payload: %w", err)
		}
		return handle(ctx, payload)
	})
}
