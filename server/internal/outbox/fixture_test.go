package outbox_test

import (
	"context"
	"errors"
	"log/slog"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/clock/clocktest"
	"riverpost/server/internal/database"
	"riverpost/server/internal/outbox"
	"riverpost/server/internal/testdb"
	"riverpost/server/internal/user"
)

const (
	firstQueue  outbox.Queue[string] = "first"
	secondQueue outbox.Queue[string] = "second"

	waitTimeout  = 20 * time.Second
	pollInterval = 5 * time.Millisecond
)

var errHandler = errors.New("simulated handler failure")

type handlers map[outbox.Queue[string]]func(ctx context.Context, payload string) error

// fixture observes jobs through the groups that its handlers create, one per payload.
type fixture struct {
	t     *testing.T
	db    *database.DB
	clock *clocktest.Clock
}

func newFixture(t *testing.T) fixture {
	clk := clocktest.New()
	return fixture{t: t, db: testdb.New(t, clk), clock: clk}
}

func (f fixture) startWorker(queueHandlers handlers) (worker *outbox.Worker, stop func()) {
	worker = outbox.NewWorker(f.db, f.clock, slog.New(slog.DiscardHandler))
	for queue, handle := range queueHandlers {
		queue.Register(worker, handle)
	}
	ctx, cancel := context.WithCancel(f.t.Context())
	var group sync.WaitGroup
	group.Go(func() { worker.Run(ctx) })
	stop = func() {
		cancel()
		group.Wait()
	}
	f.t.Cleanup(stop)
	return worker, stop
}

func (f fixture) enqueueJobs(queue outbox.Queue[string], payloads ...string) {
	require.NoError(f.t, queue.Enqueue(f.t.Context(), f.db, payloads...))
}

func (f fixture) createGroup(ctx context.Context, name string) error {
	return f.db.Session(ctx).Create(&user.Group{ID: uuid.New(), Name: name}).Error
}

func (f fixture) createGroupAndFail(ctx context.Context, name string) error {
	return errors.Join(f.createGroup(ctx, name), errHandler)
}

func (f fixture) waitForGroups(expectedNames ...string) {
	require.EventuallyWithT(f.t, func(collect *assert.CollectT) {
		var names []string
		require.NoError(collect, f.db.Session(f.t.Context()).Model(&user.Group{}).Pluck("name", &names).Error)
		assert.ElementsMatch(collect, expectedNames, names)
	}, waitTimeout, pollInterval)
}

func (f fixture) waitForFailureCount(expectedCount int) (job outbox.Job) {
	require.Eventually(f.t, func() bool {
		return f.db.Session(f.t.Context()).Take(&job, "failure_count = ?", expectedCount).Error == nil
	}, waitTimeout, pollInterval)
	return job
}

func (f fixture) countJobs() (jobCount int64) {
	assert.NoError(f.t, f.db.Session(f.t.Context()).Model(&outbox.Job{}).Count(&jobCount).Error)
	return jobCount
}

func newBlockingHandler(started chan<- struct{}) func(ctx context.Context, payload string) error {
	return func(ctx context.Context, _ string) error {
		close(started)
		<-ctx.Done()
		return ctx.Err()
	}
}
