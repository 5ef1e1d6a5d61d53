package application

import (
	"context"
	"errors"
	"fmt"
	"net"
	"sync"
	"time"

	"golang.org/x/sync/errgroup"
)

// shutdownTimeout is how long requests in progress have to finish after a shutdown begins.
const shutdownTimeout = 20 * time.Second

// addStartHook registers hook to run before the first request. An error stops the server.
func (a *Application) addStartHook(hook func(ctx context.Context) error) {
	a.startHooks = append(a.startHooks, hook)
}

// addWorker registers worker to run in its own goroutine. Its context is cancelled after the last
// request has finished, and Serve waits for it to return.
func (a *Application) addWorker(worker func(ctx context.Context)) {
	a.workers = append(a.workers, worker)
}

// addStopHook registers hook to run when a shutdown begins. It ends the responses that would
// otherwise never finish, such as event streams.
func (a *Application) addStopHook(hook func()) {
	a.stopHooks = append(a.stopHooks, hook)
}

// Run is Serve with the periodic jobs running on their schedules.
func (a *Application) Run(ctx context.Context, listener net.Listener) error {
	scheduler, err := a.startScheduler()
	if err != nil {
		return fmt.Errorf("start job scheduler: %w", err)
	}
	return errors.Join(a.Serve(ctx, listener), scheduler.Shutdown())
}

// Serve runs the workers and serves the API on listener until ctx is cancelled, and then shuts
// down gracefully.
func (a *Application) Serve(ctx context.Context, listener net.Listener) error {
	var runningWorkers sync.WaitGroup
	defer runningWorkers.Wait()
	workerContext, stopWorkers := context.WithCancel(context.WithoutCancel(ctx))
	defer stopWorkers()

	for _, hook := range a.startHooks {
		if err := hook(workerContext); err != nil {
			return errors.Join(err, listener.Close())
		}
	}
	for _, worker := range a.workers {
		runningWorkers.Go(func() { worker(workerContext) })
	}

	group, groupContext := errgroup.WithContext(ctx)
	group.Go(func() error { return a.httpServer.Listener(listener) })
	group.Go(func() error {
		<-groupContext.Done()
		return a.stopServing(listener)
	})
	return group.Wait()
}

func (a *Application) stopServing(listener net.Listener) error {
	// Closing the listener first keeps a client from reconnecting after the stop hooks have run.
	closeError := listener.Close()
	for _, hook := range a.stopHooks {
		hook()
	}
	// Fiber closes the listener again.
	if err := a.httpServer.ShutdownWithTimeout(shutdownTimeout); err != nil && !errors.Is(err, net.ErrClosed) {
		return fmt.Errorf("shut down HTTP server: %w", err)
	}
	return closeError
}
