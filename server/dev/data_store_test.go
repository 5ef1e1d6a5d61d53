package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/dbadmin"
)

func hasDatabase(t *testing.T, name string) (exists bool) {
	t.Helper()
	require.NoError(t, dbadmin.WithConnection(t.Context(), func(connection dbadmin.Connection) (err error) {
		exists, err = connection.HasDatabase(t.Context(), name)
		return err
	}))
	return exists
}

func TestTemporaryDataStoreIsRemovedCompletely(t *testing.T) {
	data, err := prepareDataStore(t.Context(), "", true)
	require.NoError(t, err)
	require.True(t, hasDatabase(t, data.databaseName))

	require.NoError(t, removeDataStore(t.Context(), data))

	assert.False(t, hasDatabase(t, data.databaseName))
	assert.NoDirExists(t, data.storageDirectory)
}

func TestTemporaryDataStoreLeavesTheConfiguredStorageDirectory(t *testing.T) {
	configuredDirectory := t.TempDir()
	t.Setenv("STORAGE_DIRECTORY", configuredDirectory)
	data, err := prepareDataStore(t.Context(), "", true)
	require.NoError(t, err)

	require.NoError(t, removeDataStore(t.Context(), data))

	assert.DirExists(t, configuredDirectory)
}

func TestUnreachableDatabaseIsOneLineThatNamesTheVariable(t *testing.T) {
	directoryWithoutSocket := t.TempDir()
	t.Setenv("DATABASE_URL", "postgres:///postgres?host="+directoryWithoutSocket)

	_, err := prepareDataStore(t.Context(), "", false)

	require.ErrorContains(t, err, "DATABASE_URL")
	assert.NotContains(t, err.Error(), "\n")
}
