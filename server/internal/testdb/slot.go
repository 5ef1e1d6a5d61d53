package testdb

import (
	"fmt"
	"os"
	"path/filepath"
	"sync"
	"time"

	"github.com/gofrs/flock"
)

const (
	// slotCount limits the test databases that exist at one time. A test with two replicas uses up
	// to 13 connections, so the total stays below PostgreSQL's default max_connections of 100.
	slotCount        = 6
	slotPollInterval = 50 * time.Millisecond
)

// pollMutex limits polling to one goroutine per process.
var pollMutex sync.Mutex

// acquireSlot blocks until it holds one of slotCount file locks. The limit must span processes,
// because go test runs GOMAXPROCS packages at once, each with GOMAXPROCS parallel tests.
func acquireSlot() (*flock.Flock, error) {
	pollMutex.Lock()
	defer pollMutex.Unlock()
	for {
		for index := range slotCount {
			slot := flock.New(filepath.Join(os.TempDir(), fmt.Sprintf("%s%d_%d.lock", namePrefix, os.Getuid(), index)))
			if isLocked, err := slot.TryLock(); isLocked || err != nil {
				return slot, err
			}
		}
		time.Sleep(slotPollInterval)
	}
}
