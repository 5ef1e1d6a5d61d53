package integration

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/application"
	"riverpost/server/internal/testdb"
)

// restoreFromBackup moves the scenario to a new database and storage directory, with the pg_dump
// and pg_restore options of docs/operations.md.
func (s *scenario) restoreFromBackup() {
	t := s.t
	t.Helper()
	dumpPath, databaseURL, storageDirectory := filepath.Join(t.TempDir(), "database.dump"), testdb.CreateEmpty(t), t.TempDir()
	runCommand(t, "pg_dump", "--format=custom", "--file", dumpPath, s.App.Config.DatabaseURL)
	require.NoError(t, os.CopyFS(storageDirectory, os.DirFS(s.App.Config.StorageDirectory)))
	s.Stop()

	runCommand(t, "pg_restore", "--single-transaction", "--no-owner", "--dbname", databaseURL, dumpPath)
	s.Fixture = s.StartReplica(func(options *application.Options) {
		options.Config.DatabaseURL, options.Config.StorageDirectory = databaseURL, storageDirectory
	})
}

func (s *scenario) listRowsByTable() map[string][]string {
	rowsByTable := map[string][]string{}
	for _, table := range s.listTables() {
		rowsByTable[table] = s.listValues("SELECT stored_row::text FROM " + table + " AS stored_row ORDER BY 1")
	}
	return rowsByTable
}

func TestRestoredBackupServesEveryRecordAndFile(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	s.DrainOutbox()
	expectedRows := s.listRowsByTable()

	s.restoreFromBackup()

	assert.Equal(t, expectedRows, s.listRowsByTable())
	s.assertEveryFileOpens()
	s.requireEveryReadSucceeds()
}
