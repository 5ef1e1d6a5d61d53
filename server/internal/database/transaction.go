package database

import (
	"context"
	"fmt"

	"gorm.io/gorm"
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

func getTransaction(ctx context.Context) (*gorm.DB, bool) {
	transaction, ok := ctx.Value(transactionKey{}).(*gorm.DB)
	return transaction, ok
}
