// Package migration creates and upgrades the database schema.
//
// Migrations are append-only: change the schema of a released version by adding a numbered file.
// Each declares its own structs, so that a later change to a model does not alter it.
package migration

import (
	"context"
	"fmt"

	"github.com/go-gormigrate/gormigrate/v2"
	"gorm.io/gorm"

	"riverpost/server/internal/database"
)

var migrations = []*gormigrate.Migration{
	{ID: "0001_accounts", Migrate: migrateAccounts},
	{ID: "0002_files", Migrate: migrateFiles},
	{ID: "0003_forms", Migrate: migrateForms},
	{ID: "0004_items", Migrate: migrateItems},
	{ID: "0005_notifications", Migrate: migrateNotifications},
	{ID: "0006_tickets", Migrate: migrateTickets},
	{ID: "0007_admin_threads", Migrate: migrateAdminThreads},
	{ID: "0008_documents", Migrate: migrateDocuments},
	{ID: "0009_emergencies", Migrate: migrateEmergencies},
}

// Run applies the pending migrations in one transaction. Replicas that start together wait for
// the first one's lock, and then find nothing pending.
func Run(ctx context.Context, db *database.DB) error {
	return db.RunInTransaction(ctx, func(ctx context.Context) error {
		if err := db.Lock(ctx, "migration"); err != nil {
			return err
		}
		return gormigrate.New(db.Session(ctx), &gormigrate.Options{}, migrations).Migrate()
	})
}

// createTables creates the tables of models, in order, and then executes statements, which add
// what struct tags cannot express.
func createTables(tx *gorm.DB, models []any, statements ...string) error {
	for _, model := range models {
		if err := tx.AutoMigrate(model); err != nil {
			return fmt.Errorf("create table for %T: %w", model, err)
		}
	}
	for _, statement := range statements {
		if err := tx.Exec(statement).Error; err != nil {
			return fmt.Errorf("execute %q: %w", statement, err)
		}
	}
	return nil
}
