package outbox

import (
	"context"
	"fmt"
	"log/slog"
	"runtime/debug"
	"sync"
	"time"

	"riverpost/server/internal/clock"
	"riverpost/server/internal/database"
)

const (
	// PollInterval is how often to call WakeQueues, which finds the retries that are due and the
	// jobs of a replica that stopped.
	PollInterval = 2 * time.Second
	// MaxRetryDelay limits the backoff, which starts at one second and doubles.
	MaxRetryDelay = 5 * time.Minute
	// MaxJobAge is the age after which a job that fails is discarded.
	MaxJobAge = 72 * time.Hour

	jobTimeout = 2 * time.Minute
)

// The deletion takes effect only if the handler succeeds and the transaction commits.
const claimStatement = `
	DELETE FROM outbox_jobs WHERE id = (
		SELECT id FROM outbox_jobs WHERE queue = ? AND available_at <= ?
		ORDER BY available_at, id LIMIT 1 FOR UPDATE SKIP LOCKED
	) RETURNING *`

// Worker runs the jobs of each registered queue on one goroutine per queue.
type Worker struct {
	db     *database.DB
	clock  clock.Clock
	logger *slog.Logger
	queues map[string]queueRunner
}

type queueRunner struct {
	name        string
	handle      func(ctx context.Context, job Job) error
	wakeSignals chan struct{}
}

// NewWorker returns a Worker without queues.
func NewWorker(db *database.DB, clk clock.Clock, logger *slog.Logger) *Worker {
	return &Worker{db: db, clock: clk, logger: logger, queues: map[string]queueRunner{}}
}

// Run processes jobs until ctx ends. A job that is in progress then stays in the table.
func (w *Worker) Run(ctx context.Context) {
	var group sync.WaitGroup
	for _, queue := range w.queues {
		group.Go(func() { w.runQueue(ctx, queue) })
	}
	group.Wait()
}

// WakeQueue makes the queue called name look for available jobs. It does not block.
func (w *Worker) WakeQueue(name string) {
	select {
	case w.queues[name].wakeSignals <- struct{}{}:
	default:
	}
}

// WakeQueues calls WakeQueue for every queue.
func (w *Worker) WakeQueues() {
	for name := range w.queues {
		w.WakeQueue(name)
	}
}

func (w *Worker) addQueue(name string, handle func(ctx context.Context, job Job) error) {
	w.queues[name] = queueRunner{name: name, handle: handle, wakeSignals: make(chan struct{}, 1)}
}

func (w *Worker) runQueue(ctx context.Context, queue queueRunner) {
	for ctx.Err() == nil {
		hasClaimedJob, err := w.runNextJob(ctx, queue)
		if err != nil && ctx.Err() == nil {
			w.logger.ErrorContext(ctx, "outbox query failed", "queue", queue.name, "error", err)
		}
		if err != nil || !hasClaimedJob {
			select {
			case <-ctx.Done():
			case <-queue.wakeSignals:
			}
		}
	}
}

func (w *Worker) runNextJob(ctx context.Context, queue queueRunner) (hasClaimedJob bool, err error) {
	jobCtx, cancel := context.WithTimeout(ctx, jobTimeout)
	defer cancel()

	var job Job
	err = w.db.RunInTransaction(jobCtx, func(ctx context.Context) error {
		claim := w.db.Session(ctx).Raw(claimStatement, queue.name, w.clock.Now()).Scan(&job)
		if claim.Error != nil || claim.RowsAffected == 0 {
			return claim.Error
		}
		hasClaimedJob = true
		return queue.callHandler(ctx, job)
	})
	if err != nil && hasClaimedJob && ctx.Err() == nil {
		return true, w.recordFailure(ctx, job, err)
	}
	return hasClaimedJob, err
}

func (w *Worker) recordFailure(ctx context.Context, job Job, cause error) error {
	now := w.clock.Now()
	logger := w.logger.With("queue", job.Queue, "jobId", job.ID, "failureCount", job.FailureCount+1, "error", cause)
	if now.Sub(job.CreatedAt) >= MaxJobAge {
		logger.ErrorContext(ctx, "outbox job discarded")
		return w.db.Session(ctx).Delete(&job).Error
	}
	logger.WarnContext(ctx, "outbox job failed")
	retry := Job{FailureCount: job.FailureCount + 1, AvailableAt: now.Add(getRetryDelay(job.FailureCount))}
	return w.db.Session(ctx).Model(&job).Updates(retry).Error
}

// callHandler converts a panic to an error. Otherwise one job would crash every replica in turn.
func (r queueRunner) callHandler(ctx context.Context, job Job) (err error) {
	defer func() {
		if recovered := recover(); recovered != nil {
			err = fmt.Errorf("handler panicked: %v\n%s", recovered, debug.Stack())
		}
	}()
	return r.handle(ctx, job)
}

func getRetryDelay(previousFailureCount int) time.Duration {
	const maxExponent = 16
	return min(time.Second<<min(previousFailureCount, maxExponent), MaxRetryDelay)
}
