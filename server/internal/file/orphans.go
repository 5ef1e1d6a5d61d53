package file

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
)

// OrphanRetention is how long a file is kept while nothing refers to it.
const OrphanRetention = 30 * 24 * time.Hour

// pendingRetention exceeds the duration of any upload in progress.
const pendingRetention = time.Hour

// referenceConditionQuery builds a condition on a row of files that holds if
// any foreign key refers to it, so that a new table needs no change here.
const referenceConditionQuery = `
	SELECT coalesce(
		string_agg(format('EXISTS (SELECT 1 FROM %s WHERE %I = files.id)', conrelid::regclass, attname), ' OR '),
		'false')
	FROM pg_constraint
	JOIN pg_attribute ON attrelid = conrelid AND attnum = conkey[1]
	WHERE contype = 'f' AND confrelid = 'files'::regclass`

// RemoveOrphans removes the files that nothing refers to: at once if their
// uploader was deleted, and after OrphanRetention otherwise. It also removes
// content that a crash left without a row. Call it outside any transaction,
// because a rollback cannot restore content.
func (s *Service) RemoveOrphans(ctx context.Context) error {
	var isReferenced string
	if err := s.db.Session(ctx).Raw(referenceConditionQuery).Scan(&isReferenced).Error; err != nil {
		return fmt.Errorf("list foreign keys to files: %w", err)
	}
	if err := s.updateUnreferencedSince(ctx, isReferenced); err != nil {
		return fmt.Errorf("update files.unreferenced_since: %w", err)
	}
	deletedIDs, err := s.deleteOrphanRows(ctx, isReferenced)
	if err != nil {
		return fmt.Errorf("delete orphaned files: %w", err)
	}
	abandonedIDs, err := s.storage.listPending(s.clock.Now().Add(-pendingRetention))
	if err != nil {
		return err
	}
	return s.resolvePending(ctx, append(deletedIDs, abandonedIDs...))
}

func (s *Service) updateUnreferencedSince(ctx context.Context, isReferenced string) error {
	err := s.db.Session(ctx).Exec(`UPDATE files SET unreferenced_since = NULL
		WHERE unreferenced_since IS NOT NULL AND (` + isReferenced + `)`).Error
	if err != nil {
		return err
	}
	return s.db.Session(ctx).Exec(`UPDATE files SET unreferenced_since = ?
		WHERE unreferenced_since IS NULL AND NOT (`+isReferenced+`)`, s.clock.Now()).Error
}

func (s *Service) deleteOrphanRows(ctx context.Context, isReferenced string) ([]uuid.UUID, error) {
	var ids []uuid.UUID
	err := s.db.RunInTransaction(ctx, func(ctx context.Context) error {
		err := s.db.Session(ctx).Raw(`
			DELETE FROM files WHERE id IN (
				SELECT id FROM files
				WHERE (uploader_id IS NULL OR unreferenced_since <= ?) AND NOT (`+isReferenced+`)
				FOR UPDATE SKIP LOCKED)
			RETURNING id`, s.clock.Now().Add(-OrphanRetention)).Scan(&ids).Error
		if err != nil {
			return err
		}
		for _, id := range ids {
			if err := s.storage.markPending(id); err != nil {
				return ErrStorageUnavailable.WithCause(err)
			}
		}
		return nil
	})
	return ids, err
}

// resolvePending keeps the content of the ids that have a row, and discards
// the rest.
func (s *Service) resolvePending(ctx context.Context, ids []uuid.UUID) error {
	filesByID, err := s.GetFiles(ctx, ids)
	if err != nil {
		return err
	}
	for _, id := range ids {
		if _, hasRow := filesByID[id]; hasRow {
			err = s.storage.removePending(id)
		} else {
			err = s.storage.discardContent(id)
		}
		if err != nil {
			return ErrStorageUnavailable.WithCause(err)
		}
	}
	return nil
}
