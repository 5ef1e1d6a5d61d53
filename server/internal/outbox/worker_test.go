package outbox_test

import (
	"context"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/outbox"
)

func TestRolledBackTransactionLeavesNoJob(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	err := f.db.RunInTransaction(t.Context(), func(ctx context.Context) error {
		require.NoError(t, firstQueue.Enqueue(ctx, f.db, "Elders"))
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
	f.enqueueJobs(firstQueue, names...)
	calls := make(chan string, 2*len(names))
	recordCall := func(ctx context.Context, name string) error {
		calls <- name
		return f.createGroup(ctx, name)
	}

	f.startWorker(handlers{firstQueue: recordCall})
	f.startWorker(handlers{firstQueue: recordCall})

	f.waitForGroups(names...)
	assert.Len(t, calls, len(names))
	assert.Zero(t, f.countJobs())
}

func TestFailedJobRollsBackItsWrites(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.enqueueJobs(firstQueue, "Elders")

	f.startWorker(handlers{firstQueue: f.createGroupAndFail})

	f.waitForFailureCount(1)
	f.waitForGroups()
}

func TestRetryDelayDoublesUpToTheMaximum(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.enqueueJobs(firstQueue, "Elders")
	worker, _ := f.startWorker(handlers{firstQueue: f.createGroupAndFail})

	var delaySeconds []float64
	for failureCount := 1; failureCount <= 11; failureCount++ {
		delay := f.waitForFailureCount(failureCount).AvailableAt.Sub(f.clock.Now())
		delaySeconds = append(delaySeconds, delay.Seconds())
		f.clock.Advance(delay)
		worker.WakeQueues()
	}

	assert.Equal(t, []float64{1, 2, 4, 8, 16, 32, 64, 128, 256, 300, 300}, delaySeconds)
}

func TestFailingJobIsDiscardedAtTheMaximumAge(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.enqueueJobs(firstQueue, "Elders")
	f.clock.Advance(outbox.MaxJobAge)

	f.startWorker(handlers{firstQueue: f.createGroupAndFail})

	assert.Eventually(t, func() bool { return f.countJobs() == 0 }, waitTimeout, pollInterval)
}

func TestPanickingJobDoesNotBlockLaterJobs(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.enqueueJobs(firstQueue, "Elders", "Youth")

	f.startWorker(handlers{firstQueue: func(ctx context.Context, name string) error {
		if name == "Elders" {
			panic(errHandler)
		}
		return f.createGroup(ctx, name)
	}})

	f.waitForGroups("Youth")
}

func TestBlockedQueueDoesNotDelayAnotherQueue(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.enqueueJobs(firstQueue, "Elders")
	started := make(chan struct{})
	worker, _ := f.startWorker(handlers{firstQueue: newBlockingHandler(started), secondQueue: f.createGroup})
	<-started

	f.enqueueJobs(secondQueue, "Youth")
	worker.WakeQueues()

	f.waitForGroups("Youth")
}

func TestJobOfAStoppedWorkerRunsOnAnotherWorker(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.enqueueJobs(firstQueue, "Elders")
	started := make(chan struct{})
	_, stopFirstWorker := f.startWorker(handlers{firstQueue: newBlockingHandler(started)})
	<-started
	secondWorker, _ := f.startWorker(handlers{firstQueue: f.createGroup})

	stopFirstWorker()

	require.Eventually(t, func() bool {
		secondWorker.WakeQueues()
		return f.countJobs() == 0
	}, waitTimeout, pollInterval)
	f.waitForGroups("Elders")
}
