package testdb

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"os"
	"os/exec"
	"path/filepath"
	"sync"
	"time"

	"github.com/jackc/pgx/v5"

	"riverpost/server/internal/clock"
	"riverpost/server/internal/database"
	"riverpost/server/internal/dbadmin"
	"riverpost/server/internal/migration"
)

const namePrefix = "riverpost_test_"

// getTemplateName returns the name of the migrated database that tests clone, and creates it if it
// is missing. The name contains a hash of the migrations, so checkouts can share one server.
var getTemplateName = sync.OnceValues(func() (string, error) {
	ctx := context.Background()
	migrationHash, err := hashMigrations()
	if err != nil {
		return "", err
	}
	name := buildDatabaseName(time.Now(), migrationHash)
	return name, dbadmin.WithConnection(ctx, func(connection dbadmin.Connection) error {
		// Each package's tests are a separate process. Closing the connection releases the lock.
		if _, err := connection.Exec(ctx, "SELECT pg_advisory_lock(hashtextextended($1, 0))", name); err != nil {
			return err
		}
		if exists, err := connection.HasDatabase(ctx, name); err != nil || exists {
			return err
		}
		return errors.Join(dropStaleDatabases(ctx, connection), createTemplate(ctx, connection, name))
	})
})

// createTemplate migrates under a temporary name, so that a failed migration leaves no template.
func createTemplate(ctx context.Context, connection dbadmin.Connection, name string) error {
	temporaryName := name + "_partial"
	if err := connection.DropDatabase(ctx, temporaryName); err != nil {
		return err
	}
	if err := connection.CreateDatabase(ctx, temporaryName, "template0"); err != nil {
		return err
	}
	db, err := database.Open(ctx, connection.BuildURL(temporaryName), 1, clock.System{})
	if err != nil {
		return err
	}
	if err := errors.Join(migration.Run(ctx, db), db.Close()); err != nil {
		return err
	}
	return connection.RenameDatabase(ctx, temporaryName, name)
}

// dropStaleDatabases drops the templates and test databases from before yesterday.
func dropStaleDatabases(ctx context.Context, connection dbadmin.Connection) error {
	rows, err := connection.Query(ctx,
		"SELECT datname FROM pg_database WHERE datname ~ $1 AND datname < $2 AND pg_has_role(datdba, 'USAGE')",
		"^"+namePrefix+`\d{8}_`, buildDatabaseName(time.Now().AddDate(0, 0, -1), ""))
	if err != nil {
		return err
	}
	names, err := pgx.CollectRows(rows, pgx.RowTo[string])
	if err != nil {
		return err
	}
	for _, name := range names {
		if err := connection.DropDatabase(ctx, name); err != nil {
			return err
		}
	}
	return nil
}

func buildDatabaseName(createdAt time.Time, suffix string) string {
	return namePrefix + createdAt.UTC().Format("20060102") + "_" + suffix
}

func hashMigrations() (string, error) {
	moduleFilePath, err := exec.Command("go", "env", "GOMOD").Output()
	if err != nil {
		return "", err
	}
	migrationDirectory := filepath.Join(filepath.Dir(string(moduleFilePath)), "internal", "migration")
	entries, err := os.ReadDir(migrationDirectory)
	if err != nil {
		return "", err
	}
	hash := sha256.New()
	for _, entry := range entries {
		source, err := os.ReadFile(filepath.Join(migrationDirectory, entry.Name()))
		if err != nil {
			return "", err
		}
		hash.Write(source)
	}
	return hex.EncodeToString(hash.Sum(nil)[:8]), nil
}
