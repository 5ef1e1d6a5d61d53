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
	firstLane  outbox.Lane[string] = "first"
	secondLane outbox.Lane[string] = "second"

	waitTimeout  = 20 * time.Second
	pollInterval = 5 * time.Millisecond
)

var errHandler = errors.New("simulated handler failure")

type handlers map[outbox.Lane[string]]func(ctx context.Context, payload string) error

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

func (f fixture) startWorker(laneHandlers handlers) (worker *outbox.Worker, stop func()) {
	worker = outbox.NewWorker(f.db, f.clock, slog.New(slog.DiscardHandler))
	for lane, handle := range laneHandlers {
		lane.Register(worker, handle)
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

func (f fixture) enqueue(lane outbox.Lane[string], payloads ...string) {
	require.NoError(f.t, lane.Enqueue(f.t.Context(), f.db, payloads...))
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

func TestRolledBackTransactionLeavesNoJob(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	err := f.db.RunInTransaction(t.Context(), func(ctx context.Context) error {
		require.NoError(t, firstLane.Enqueue(ctx, f.db, "Elders"))
		return errHandler
	})

	require.ErrorIs(t, err, errHandler)
	assert.Zero(t, f.countJobs())
}

func TestTwoWorkersRunEachJobOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	names := make([]string, 50)
	for index := range names {
		names[index] = uuid.NewString()
	}
	f.enqueue(firstLane, names...)
	calls := make(chan string, 2*len(names))
	recordCall := func(ctx context.Context, name string) error {
		calls <- name
		return f.createGroup(ctx, name)
	}

	f.startWorker(handlers{firstLane: recordCall})
	f.startWorker(handlers{firstLane: recordCall})

	f.waitForGroups(names...)
	assert.Len(t, calls, len(names))
	assert.Zero(t, f.countJobs())
}

func TestFailedJobRollsBackItsWrites(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.enqueue(firstLane, "Elders")

	f.startWorker(handlers{firstLane: f.createGroupAndFail})

	f.waitForFailureCount(1)
	f.waitForGroups()
}

func TestRetryDelayDoublesUpToTheMaximum(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.enqueue(firstLane, "Elders")
	worker, _ := f.startWorker(handlers{firstLane: f.createGroupAndFail})

	var delaySeconds []float64
	for failureCount := 1; failureCount <= 11; failureCount++ {
		delay := f.waitForFailureCount(failureCount).AvailableAt.Sub(f.clock.Now())
		delaySeconds = append(delaySeconds, delay.Seconds())
		f.clock.Advance(delay)
		worker.WakeLanes()
	}

	assert.Equal(t, []float64{1, 2, 4, 8, 16, 32, 64, 128, 256, 300, 300}, delaySeconds)
}

func TestFailingJobIsDiscardedAtTheMaximumAge(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.enqueue(firstLane, "Elders")
	f.clock.Advance(outbox.MaxJobAge)

	f.startWorker(handlers{firstLane: f.createGroupAndFail})

	assert.Eventually(t, func() bool { return f.countJobs() == 0 }, waitTimeout, pollInterval)
}

func TestPanickingJobDoesNotBlockLaterJobs(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.enqueue(firstLane, "Elders", "Youth")

	f.startWorker(handlers{firstLane: func(ctx context.Context, name string) error {
		if name == "Elders" {
			panic(errHandler)
		}
		return f.createGroup(ctx, name)
	}})

	f.waitForGroups("Youth")
}

func TestBlockedLaneDoesNotDelayAnotherLane(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.enqueue(firstLane, "Elders")
	started := make(chan struct{})
	worker, _ := f.startWorker(handlers{firstLane: newBlockingHandler(started), secondLane: f.createGroup})
	<-started

	f.enqueue(secondLane, "Youth")
	worker.WakeLanes()

	f.waitForGroups("Youth")
}

func TestJobOfAStoppedWorkerRunsOnAnotherWorker(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.enqueue(firstLane, "Elders")
	started := make(chan struct{})
	_, stopFirstWorker := f.startWorker(handlers{firstLane: newBlockingHandler(started)})
	<-started
	secondWorker, _ := f.startWorker(handlers{firstLane: f.createGroup})

	stopFirstWorker()

	require.Eventually(t, func() bool {
		secondWorker.WakeLanes()
		return f.countJobs() == 0
	}, waitTimeout, pollInterval)
	f.waitForGroups("Elders")
}
