package file

import (
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"time"

	"github.com/google/uuid"
)

const (
	directoryPermissions = 0o700
	filePermissions      = 0o600
)

// storage is the directory that holds file content:
//
//	<first two digits of id>/<id>.<variant>
//	pending/<id>
//
// A pending file exists while content is being uploaded or deleted. After a
// crash it identifies the content that may have no row. No other content is
// ever treated as orphaned, so connecting the wrong database removes nothing.
type storage struct {
	directory string
}

func (s storage) getContentPath(id uuid.UUID, variant Variant) string {
	name := id.String()
	return filepath.Join(s.directory, name[:2], name+"."+string(variant))
}

func (s storage) getPendingDirectory() string {
	return filepath.Join(s.directory, "pending")
}

func (s storage) getPendingPath(id uuid.UUID) string {
	return filepath.Join(s.getPendingDirectory(), id.String())
}

func (s storage) createPending(id uuid.UUID) (*os.File, error) {
	return createFile(s.getPendingPath(id))
}

func (s storage) markPending(id uuid.UUID) error {
	pendingFile, err := s.createPending(id)
	if err != nil {
		return err
	}
	return pendingFile.Close()
}

func (s storage) removePending(id uuid.UUID) error {
	return removeIfExists(s.getPendingPath(id))
}

// listPending returns the ids of the pending files last written before cutoff.
func (s storage) listPending(cutoff time.Time) ([]uuid.UUID, error) {
	entries, err := os.ReadDir(s.getPendingDirectory())
	if err != nil && !errors.Is(err, fs.ErrNotExist) {
		return nil, fmt.Errorf("list pending files: %w", err)
	}
	var ids []uuid.UUID
	for _, entry := range entries {
		id, parseErr := uuid.Parse(entry.Name())
		info, statErr := entry.Info()
		if parseErr == nil && statErr == nil && info.ModTime().Before(cutoff) {
			ids = append(ids, id)
		}
	}
	return ids, nil
}

// writeContent returns when content and its directory entries are synced.
func (s storage) writeContent(id uuid.UUID, variant Variant, content io.Reader) (sizeBytes int64, err error) {
	path := s.getContentPath(id, variant)
	destination, err := createFile(path)
	if err != nil {
		return 0, err
	}
	sizeBytes, err = io.Copy(destination, content)
	return sizeBytes, errors.Join(err, destination.Sync(), destination.Close(),
		syncDirectory(filepath.Dir(path)), syncDirectory(s.directory))
}

// discardContent removes the content of id, and then its pending file.
func (s storage) discardContent(id uuid.UUID) error {
	for _, variant := range []Variant{VariantOriginal, VariantThumbnail} {
		if err := removeIfExists(s.getContentPath(id, variant)); err != nil {
			return err
		}
	}
	return s.removePending(id)
}

func createFile(path string) (*os.File, error) {
	if err := os.MkdirAll(filepath.Dir(path), directoryPermissions); err != nil {
		return nil, err
	}
	return os.OpenFile(path, os.O_RDWR|os.O_CREATE|os.O_TRUNC, filePermissions)
}

func syncDirectory(path string) error {
	directory, err := os.Open(path)
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}

func removeIfExists(path string) error {
	if err := os.Remove(path); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	return nil
}
