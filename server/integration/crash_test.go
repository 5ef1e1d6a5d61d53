package integration

import (
	"crypto/rand"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/application"
	"riverpost/server/internal/clock/clocktest"
	"riverpost/server/internal/config"
	"riverpost/server/internal/mail/smtptest"
	"riverpost/server/internal/testdb"
)

// newProcessScenario returns a scenario whose settings and sessions a serverProcess can use.
func newProcessScenario(t *testing.T) *scenario {
	t.Helper()
	return newScenario(t, func(options *application.Options) {
		options.Clock.(*clocktest.Clock).Set(time.Now())
		options.Config.SMTP = smtptest.StartServer(t).Config
	})
}

// killDuringWrites runs every queue concurrently, and kills process after delay has passed since
// triggerQueue's first acknowledgement.
func (w workload) killDuringWrites(process *serverProcess, triggerQueue *writeQueue, delay time.Duration) {
	serverURL := process.waitForURL(w.t)
	scheduleKill := sync.OnceFunc(func() { time.AfterFunc(delay, process.kill) })

	var writers sync.WaitGroup
	for _, queue := range w.listQueues() {
		writers.Go(func() {
			defer process.kill()
			for {
				result, err := queue.sendNext(serverURL)
				if err != nil || !assert.True(w.t, result.isSuccess(), "%s: %s", queue.operation, result.body) {
					return
				}
				if queue == triggerQueue {
					scheduleKill()
				}
			}
		})
	}
	writers.Wait()
}

// killRepeatedly varies the moment of the kill, so that it interrupts each stage of each write.
func (w workload) killRepeatedly(binaryPath string, killCount int) {
	queues := w.listQueues()
	for index := range killCount {
		process := startServerProcess(w.t, binaryPath, w.App.Config)
		w.killDuringWrites(process, queues[index%len(queues)], time.Duration(index)*time.Millisecond)
	}
}

func TestProductionBinary(t *testing.T) {
	t.Parallel()
	binaryPath := buildServerBinary(t)

	t.Run("loses and duplicates nothing in 50 kills", func(t *testing.T) {
		w := newWorkload(newProcessScenario(t))
		w.Stop()

		w.killRepeatedly(binaryPath, 50)

		w.Fixture = w.StartReplica()
		w.assertWritesAreIntact()
	})

	t.Run("another replica pushes every post of a killed replica", func(t *testing.T) {
		w := newWorkload(newProcessScenario(t))
		w.DrainOutbox()
		socket := w.OpenSocket(w.RegisterDevice(w.owner))

		w.killRepeatedly(binaryPath, 6)

		w.assertWritesAreIntact()
		missingRoutes := map[string]bool{}
		for _, itemID := range w.posts.acknowledgedIDs {
			missingRoutes["/items/"+itemID] = true
		}
		for len(missingRoutes) > 0 {
			delete(missingRoutes, socket.WaitForFrame("push").Push.Route)
		}
	})

	t.Run("two replicas start simultaneously on an empty database", func(t *testing.T) {
		settings := config.Config{
			DatabaseURL:            testdb.CreateEmpty(t),
			DatabaseMaxConnections: testdb.MaxConnections,
			JWTSecret:              rand.Text() + rand.Text(),
			StorageDirectory:       t.TempDir(),
			SMTP:                   smtptest.StartServer(t).Config,
		}

		processes := []*serverProcess{startServerProcess(t, binaryPath, settings), startServerProcess(t, binaryPath, settings)}

		for _, process := range processes {
			result, err := sendRequest(t.Context(), process.waitForURL(t), "", findOperation(t, "getFeed"), request{})
			require.NoError(t, err)
			assert.Equal(t, http.StatusOK, result.status)
		}
	})
}
