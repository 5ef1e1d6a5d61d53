// Package database connects to PostgreSQL and carries transactions in a context, so that
// several services commit together without passing a handle.
package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"riverpost/server/internal/clock"
)

const (
	connectTimeout        = 5 * time.Second
	maxConnectionIdleTime = 5 * time.Minute
)

// DB is a pool of connections to one database.
type DB struct {
	orm              *gorm.DB
	pool             *sql.DB
	connectionConfig *pgx.ConnConfig
}

// Open connects to the database at url. GORM's automatic timestamps come from clk.
func Open(ctx context.Context, url string, maxConnections int, clk clock.Clock) (*DB, error) {
	connectionConfig, err := pgx.ParseConfig(url)
	if err != nil {
		return nil, fmt.Errorf("parse database URL: %w", err)
	}
	if connectionConfig.ConnectTimeout == 0 {
		connectionConfig.ConnectTimeout = connectTimeout
	}

	pool := stdlib.OpenDB(*connectionConfig, stdlib.OptionAfterConnect(scanTimestampsAsUTC))
	pool.SetMaxOpenConns(maxConnections)
	pool.SetMaxIdleConns(maxConnections)
	pool.SetConnMaxIdleTime(maxConnectionIdleTime)
	if err := pool.PingContext(ctx); err != nil {
		return nil, errors.Join(err, pool.Close())
	}

	orm, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		NowFunc: clk.Now,
		// GORM's log contains parameter values, which are personal data. Callers log the returned errors.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
		DisableAutomaticPing:   true,
	})
	if err != nil {
		return nil, errors.Join(err, pool.Close())
	}
	return &DB{orm: orm, pool: pool, connectionConfig: connectionConfig}, nil
}

// Close closes every connection of the pool.
func (db *DB) Close() error {
	return db.pool.Close()
}

// Ping returns an error if the database does not answer.
func (db *DB) Ping(ctx context.Context) error {
	return db.pool.PingContext(ctx)
}

// OpenConnection opens a connection outside the pool, as LISTEN requires. The caller closes it.
func (db *DB) OpenConnection(ctx context.Context) (*pgx.Conn, error) {
	return pgx.ConnectConfig(ctx, db.connectionConfig)
}

// Notify sends payload to the listeners of channel. In a transaction, it is delivered on commit.
func (db *DB) Notify(ctx context.Context, channel, payload string) error {
	return db.Session(ctx).Exec("SELECT pg_notify(?, ?)", channel, payload).Error
}

// scanTimestampsAsUTC replaces pgx's default, the local time zone of the process.
func scanTimestampsAsUTC(_ context.Context, connection *pgx.Conn) error {
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	return nil
}
