package database

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

type (
	transactionKey struct{}
	commitHooksKey struct{}
	commitHooks    []func(ctx context.Context)
)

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
	var hooks commitHooks
	err := db.orm.WithContext(ctx).Transaction(func(transaction *gorm.DB) error {
		ctx := context.WithValue(ctx, commitHooksKey{}, &hooks)
		return run(context.WithValue(ctx, transactionKey{}, transaction))
	})
	if err != nil {
		return err
	}
	for _, runHook := range hooks {
		runHook(ctx)
	}
	return nil
}

// RunAfterCommit defers an effect that a rollback cannot undo until the transaction that ctx
// carries has committed. Without a transaction, it calls run at once.
func (db *DB) RunAfterCommit(ctx context.Context, run func(ctx context.Context)) {
	if hooks, ok := ctx.Value(commitHooksKey{}).(*commitHooks); ok {
		*hooks = append(*hooks, run)
		return
	}
	run(ctx)
}

// Lock acquires the advisory lock called name, which all replicas share, until the transaction
// that ctx carries ends.
func (db *DB) Lock(ctx context.Context, name string) error {
	if _, ok := getTransaction(ctx); !ok {
		return fmt.Errorf("advisory lock %q requires a transaction", name)
	}
	return db.Session(ctx).Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", name).Error
}

// LockRow locks the row of table with id, if it exists, until the transaction that ctx carries
// ends. Read the row afterwards: the subqueries of a locking SELECT would return the state from
// before it waited. The lock does not block the insertion of rows that refer to this one.
func (db *DB) LockRow(ctx context.Context, table string, id uuid.UUID) error {
	err := db.Session(ctx).Exec("SELECT FROM ? WHERE id = ? FOR NO KEY UPDATE", clause.Table{Name: table}, id).Error
	if err != nil {
		return fmt.Errorf("lock row %s of %s: %w", id, table, err)
	}
	return nil
}

func getTransaction(ctx context.Context) (*gorm.DB, bool) {
	transaction, ok := ctx.Value(transactionKey{}).(*gorm.DB)
	return transaction, ok
}
