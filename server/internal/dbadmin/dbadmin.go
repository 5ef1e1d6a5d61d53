// Package dbadmin creates and drops databases for the tests and the development server.
// The production server does not import it.
package dbadmin

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
)

const (
	defaultURL     = "postgres://127.0.0.1:5432/postgres?sslmode=disable"
	connectTimeout = 10 * time.Second
)

// Connection is a connection to the PostgreSQL server that DATABASE_URL names.
type Connection struct {
	*pgx.Conn
	serverURL url.URL
}

// GetServerURL returns DATABASE_URL, or the address of a local server if it is not set.
func GetServerURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), defaultURL)
}

// WithConnection calls run with a Connection that it closes afterwards.
func WithConnection(ctx context.Context, run func(Connection) error) error {
	serverURL, err := url.Parse(GetServerURL())
	if err != nil || serverURL.Scheme == "" {
		return errors.New("DATABASE_URL must have the form postgres://user:password@host:port/database")
	}
	connectContext, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	connection, err := pgx.Connect(connectContext, GetServerURL())
	if err != nil {
		// pgx reports each connection attempt on its own line.
		reason := strings.Join(strings.Fields(err.Error()), " ")
		return fmt.Errorf("PostgreSQL is unreachable; start it or set DATABASE_URL: %s", reason)
	}
	return errors.Join(run(Connection{Conn: connection, serverURL: *serverURL}), connection.Close(ctx))
}

// BuildURL returns the URL of the database called name on the same server.
func (c Connection) BuildURL(name string) string {
	databaseURL := c.serverURL
	databaseURL.Path = "/" + name
	return databaseURL.String()
}

// HasDatabase reports whether the database called name exists.
func (c Connection) HasDatabase(ctx context.Context, name string) (bool, error) {
	var exists bool
	err := c.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists)
	return exists, err
}

// CreateDatabase creates the database called name as a copy of templateName.
func (c Connection) CreateDatabase(ctx context.Context, name, templateName string) error {
	_, err := c.Exec(ctx, "CREATE DATABASE "+quoteName(name)+" TEMPLATE "+quoteName(templateName))
	return err
}

// RenameDatabase renames the database called name to newName.
func (c Connection) RenameDatabase(ctx context.Context, name, newName string) error {
	_, err := c.Exec(ctx, "ALTER DATABASE "+quoteName(name)+" RENAME TO "+quoteName(newName))
	return err
}

// DropDatabase closes the connections to the database called name and drops it, if it exists.
func (c Connection) DropDatabase(ctx context.Context, name string) error {
	_, err := c.Exec(ctx, "DROP DATABASE IF EXISTS "+quoteName(name)+" WITH (FORCE)")
	return err
}

func quoteName(name string) string {
	return pgx.Identifier{name}.Sanitize()
}
