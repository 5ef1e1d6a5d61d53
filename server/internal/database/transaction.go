package database

import (
	"context"
	"fmt"

	"gorm.io/gorm"
)

type transactionKey struct{}

// Session returns the transaction that ctx carries, or else the pool. Every query starts here.
func (db *DB) Session(ctx context.Context) *gorm.DB {
	if transaction, ok := getTransaction(ctx); ok {
		return transaction.WithContext(ctx)
	}
	return db.orm.WithContext(ctx)
}

// RunInTransaction calls run with a context that carries a transaction, and commits if run
// returns nil. If ctx already carries a transaction, run joins it and the outermost call commits.
func (db *DB) RunInTransaction(ctx context.Context, run func(ctx context.Context) error) error {
	if _, ok := getTransaction(ctx); ok {
		return run(ctx)
	}
	return db.orm.WithContext(ctx).Transaction(func(transaction *gorm.DB) error {
		return run(context.WithValue(ctx, transactionKey{}, transaction))
	})
}

// Lock acquires the advisory lock called name, which all replicas share, until the transaction
// that ctx carries ends.
func (db *DB) Lock(ctx context.Context, name string) error {
	if _, ok := getTransaction(ctx); !ok {
		return fmt.Errorf("advisory lock %q requires a transaction", name)
	}
	return db.Session(ctx).Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", name).Error
}

func getTransaction(ctx context.Context) (*gorm.DB, bool) {
	transaction, ok := ctx.Value(transactionKey{}).(*gorm.DB)
	return transaction, ok
}
