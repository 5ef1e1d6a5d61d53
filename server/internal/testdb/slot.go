package testdb

import (
	"fmt"
	"hash/crc32"
	"os"
	"path/filepath"
	"sync"
	"testing"
	"time"

	"github.com/gofrs/flock"
	"github.com/stretchr/testify/require"
)

const (
	// slotCount limits the test databases in use at one time. A test with two replicas uses up
	// to 13 connections, so the total stays below PostgreSQL's default max_connections of 100.
	slotCount        = 6
	slotPollInterval = 20 * time.Millisecond
)

// pollMutex limits polling to one goroutine per process.
var pollMutex sync.Mutex

// reserveSlot holds a slot until the test ends, and returns its id, which differs between hosts
// that share a PostgreSQL server. Call t.Parallel first, or the paused test holds the slot.
func reserveSlot(t testing.TB) (slotID string) {
	t.Helper()
	slot, err := acquireSlot()
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, slot.Unlock()) })

	hostname, err := os.Hostname()
	require.NoError(t, err)
	return fmt.Sprintf("%08x", crc32.ChecksumIEEE([]byte(hostname+slot.Path())))
}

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
