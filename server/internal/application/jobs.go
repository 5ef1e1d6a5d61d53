package application

import (
	"context"
	"errors"
	"fmt"
	"sync"
	"time"

	"github.com/go-co-op/gocron/v2"
	"github.com/google/uuid"
)

// jobTimeout keeps a run on an unresponsive connection from blocking every later run.
const jobTimeout = 10 * time.Minute

type job struct {
	name     string
	interval time.Duration
	task     func(ctx context.Context) error
	// mutex makes RunJobs wait for a scheduled run, whose effects would otherwise be uncommitted.
	mutex sync.Mutex
}

// addJob registers task to run at start-up and then once per interval. Every replica runs it, so
// it must be safe to run concurrently.
func (a *Application) addJob(name string, interval time.Duration, task func(ctx context.Context) error) {
	a.jobs = append(a.jobs, &job{name: name, interval: interval, task: task})
}

// RunJobs runs every periodic job once, in the order of registration.
func (a *Application) RunJobs(ctx context.Context) error {
	var err error
	for _, registered := range a.jobs {
		err = errors.Join(err, registered.runTask(ctx))
	}
	return err
}

func (j *job) runTask(ctx context.Context) error {
	j.mutex.Lock()
	defer j.mutex.Unlock()
	ctx, cancel := context.WithTimeout(ctx, jobTimeout)
	defer cancel()
	if err := j.task(ctx); err != nil {
		return fmt.Errorf("job %q: %w", j.name, err)
	}
	return nil
}

func (a *Application) startScheduler() (gocron.Scheduler, error) {
	logError := func(_ uuid.UUID, name string, err error) {
		if !errors.Is(err, context.Canceled) {
			a.Logger.Error("job failed", "job", name, "error", err)
		}
	}
	// gocron recovers from a panic only if this listener is registered.
	logPanic := func(_ uuid.UUID, name string, value any) {
		a.Logger.Error("job panicked", "job", name, "panic", value)
	}
	scheduler, err := gocron.NewScheduler(gocron.WithGlobalJobOptions(
		gocron.WithSingletonMode(gocron.LimitModeReschedule),
		gocron.WithStartAt(gocron.WithStartImmediately()),
		gocron.WithEventListeners(gocron.AfterJobRunsWithError(logError), gocron.AfterJobRunsWithPanic(logPanic)),
	))
	if err != nil {
		return nil, err
	}
	for _, registered := range a.jobs {
		schedule, task := gocron.DurationJob(registered.interval), gocron.NewTask(registered.runTask)
		if _, err := scheduler.NewJob(schedule, task, gocron.WithName(registered.name)); err != nil {
			return nil, errors.Join(err, scheduler.Shutdown())
		}
	}
	scheduler.Start()
	return scheduler, nil
}
