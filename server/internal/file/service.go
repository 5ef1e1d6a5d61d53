package file

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"riverpost/server/internal/clock"
	"riverpost/server/internal/database"
	"riverpost/server/internal/user"
)

// ReaderCheck reports whether actor can read a record that refers to fileID.
type ReaderCheck func(ctx context.Context, actor user.User, fileID uuid.UUID) (bool, error)

// Service stores files and controls access to them.
type Service struct {
	db           *database.DB
	clock        clock.Clock
	storage      storage
	images       imageProcessor
	readerChecks []ReaderCheck
}

// NewService returns a Service that keeps content under storageDirectory.
func NewService(db *database.DB, clk clock.Clock, storageDirectory string) *Service {
	return &Service{db: db, clock: clk, storage: storage{directory: storageDirectory}, images: newImageProcessor()}
}

// RegisterReaderCheck adds the check of one kind of record. Call it at
// start-up only: it is not safe for concurrent use.
func (s *Service) RegisterReaderCheck(check ReaderCheck) {
	s.readerChecks = append(s.readerChecks, check)
}

// GetReadableFile returns the file if actor uploaded it or passes a
// ReaderCheck, and ErrNotFound otherwise.
func (s *Service) GetReadableFile(ctx context.Context, actor user.User, id uuid.UUID) (File, error) {
	var storedFile File
	err := s.db.Session(ctx).Take(&storedFile, "id = ?", id).Error
	if database.IsNotFound(err) {
		return File{}, ErrNotFound
	}
	if err != nil {
		return File{}, fmt.Errorf("load file %s: %w", id, err)
	}
	if storedFile.isUploadedBy(actor.ID) {
		return storedFile, nil
	}
	for _, check := range s.readerChecks {
		isReadable, err := check(ctx, actor, id)
		if err != nil {
			return File{}, fmt.Errorf("check access to file %s: %w", id, err)
		}
		if isReadable {
			return storedFile, nil
		}
	}
	return File{}, ErrNotFound
}

// GetFiles returns the existing files among ids, without an access check.
func (s *Service) GetFiles(ctx context.Context, ids []uuid.UUID) (map[uuid.UUID]File, error) {
	return findByIDs(s.db.Session(ctx), ids)
}

// ListUploadedFiles returns the files of one uploader, oldest first.
func (s *Service) ListUploadedFiles(ctx context.Context, uploaderID uuid.UUID) ([]File, error) {
	var files []File
	if err := s.db.Session(ctx).Order("created_at, id").Find(&files, "uploader_id = ?", uploaderID).Error; err != nil {
		return nil, fmt.Errorf("list files of uploader %s: %w", uploaderID, err)
	}
	return files, nil
}

func findByIDs(query *gorm.DB, ids []uuid.UUID) (map[uuid.UUID]File, error) {
	filesByID := make(map[uuid.UUID]File, len(ids))
	if len(ids) == 0 {
		return filesByID, nil
	}
	var files []File
	if err := query.Find(&files, "id = ANY(?)", database.UUIDArray(ids)).Error; err != nil {
		return nil, fmt.Errorf("load %d files: %w", len(ids), err)
	}
	for _, storedFile := range files {
		filesByID[storedFile.ID] = storedFile
	}
	return filesByID, nil
}
