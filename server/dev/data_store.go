package main

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"os"
	"path/filepath"
	"strings"

	"riverpost/server/internal/dbadmin"
)

const (
	// defaultDatabaseName is used when neither -database nor DATABASE_URL is set.
	defaultDatabaseName = "riverpost_dev"
	// defaultStorageRoot is relative to the server directory, and has one directory per database.
	defaultStorageRoot = "../dev/.data"
)

// dataStore is where the server keeps its rows and files.
type dataStore struct {
	databaseName     string
	databaseURL      string
	storageDirectory string
}

// prepareDataStore chooses the database and the storage directory, and creates them if they are missing.
func prepareDataStore(ctx context.Context, databaseName string, isTemporary bool) (dataStore, error) {
	data := dataStore{databaseName: databaseName, storageDirectory: os.Getenv("STORAGE_DIRECTORY")}
	switch {
	case isTemporary && databaseName != "":
		return dataStore{}, errors.New("-database and -temporary are mutually exclusive")
	case isTemporary:
		data.databaseName = "riverpost_temporary_" + strings.ToLower(rand.Text())
		data.storageDirectory = filepath.Join(os.TempDir(), data.databaseName)
	case os.Getenv("DATABASE_URL") == "":
		data.databaseName = cmp.Or(databaseName, defaultDatabaseName)
	}

	err := dbadmin.WithConnection(ctx, func(connection dbadmin.Connection) error {
		data.databaseName = cmp.Or(data.databaseName, connection.Config().Database, defaultDatabaseName)
		data.databaseURL = connection.BuildURL(data.databaseName)
		if exists, err := connection.HasDatabase(ctx, data.databaseName); err != nil || exists {
			return err
		}
		return connection.CreateDatabase(ctx, data.databaseName, "template0")
	})
	if err != nil {
		return dataStore{}, err
	}
	data.storageDirectory = cmp.Or(data.storageDirectory, filepath.Join(defaultStorageRoot, data.databaseName))
	return data, os.MkdirAll(data.storageDirectory, 0o700)
}

func removeDataStore(ctx context.Context, data dataStore) error {
	dropError := dbadmin.WithConnection(ctx, func(connection dbadmin.Connection) error {
		return connection.DropDatabase(ctx, data.databaseName)
	})
	return errors.Join(dropError, os.RemoveAll(data.storageDirectory))
}
