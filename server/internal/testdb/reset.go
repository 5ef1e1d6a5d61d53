package testdb

import (
	"context"
	"errors"

	"github.com/jackc/pgx/v5"

	"riverpost/server/internal/dbadmin"
)

// fingerprintQuery changes when a schema object is added or dropped, and when the planner's
// statistics are updated.
const fingerprintQuery = `
	SELECT concat_ws(' ', (SELECT count(*) FROM pg_depend), sum(relpages), sum(reltuples))
	FROM pg_class WHERE relnamespace = 'public'::regnamespace`

const saveInitialStateScript = `
	CREATE SCHEMA initial_state;
	CREATE TABLE initial_state.community AS TABLE community;
	CREATE TABLE initial_state.catalog (fingerprint text);
	INSERT INTO initial_state.catalog ` + fingerprintQuery

// One statement deletes from every table, so foreign keys are checked only after the last deletion.
const restoreInitialStateScript = `
	DO $$ BEGIN
		PERFORM pg_terminate_backend(pid, 10000) FROM pg_stat_activity
		WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid();

		IF (` + fingerprintQuery + `) <> (SELECT fingerprint FROM initial_state.catalog) THEN
			RAISE EXCEPTION 'schema or statistics differ from the template';
		END IF;

		ALTER TABLE audit_events DISABLE TRIGGER append_only;
		EXECUTE (
			SELECT 'WITH ' || string_agg(format('%1$I AS (DELETE FROM public.%1$I)', tablename), ', ') || ' SELECT'
			FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations');
		ALTER TABLE audit_events ENABLE TRIGGER append_only;

		INSERT INTO community TABLE initial_state.community;
		PERFORM setval(seqrelid, seqstart, false) FROM pg_sequence;
	END $$`

// resetDatabase makes the database called name equal to templateName. It reuses the database if it
// can, because DROP DATABASE waits for a checkpoint, which takes longer than most tests.
func resetDatabase(ctx context.Context, connection dbadmin.Connection, name, templateName string) error {
	url := connection.BuildURL(name)
	if err := runScript(ctx, url, restoreInitialStateScript); err == nil {
		return nil
	}

	if err := connection.DropDatabase(ctx, name); err != nil {
		return err
	}
	if err := connection.CreateDatabase(ctx, name, templateName); err != nil {
		return err
	}
	return runScript(ctx, url, saveInitialStateScript)
}

func runScript(ctx context.Context, url, script string) error {
	connection, err := pgx.Connect(ctx, url)
	if err != nil {
		return err
	}
	_, err = connection.Exec(ctx, script)
	return errors.Join(err, connection.Close(ctx))
}
