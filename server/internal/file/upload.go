package file

import (
	"bytes"
	"context"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"net/http"
	"os"
	"slices"

	"github.com/google/uuid"
)

// sniffBytes is the length of the prefix that http.DetectContentType examines.
const sniffBytes = 512

// UploadFile stores content and returns its row. The content is synced to disk
// before the row is inserted, and is never held in memory while it arrives.
func (s *Service) UploadFile(ctx context.Context, uploaderID uuid.UUID, fileName string, content io.Reader) (File, error) {
	id := uuid.New()
	storedFile, err := s.storeContent(ctx, id, content)
	if err != nil {
		return File{}, errors.Join(err, s.storage.discardContent(id))
	}

	storedFile.UploaderID = &uploaderID
	storedFile.FileName = sanitizeName(fileName, storedFile.MIME)
	storedFile.UnreferencedSince = new(s.clock.Now())
	if err := s.db.Session(ctx).Create(&storedFile).Error; err != nil {
		// The row may exist despite a connection error, so the content stays
		// pending until RemoveOrphans looks for the row.
		return File{}, fmt.Errorf("insert file %s: %w", id, err)
	}
	if err := s.storage.removePending(id); err != nil {
		return File{}, ErrStorageUnavailable.WithCause(err)
	}
	return storedFile, nil
}

func (s *Service) storeContent(ctx context.Context, id uuid.UUID, content io.Reader) (storedFile File, err error) {
	pendingFile, err := s.storage.createPending(id)
	if err != nil {
		return File{}, ErrStorageUnavailable.WithCause(err)
	}
	defer func() { err = errors.Join(err, pendingFile.Close()) }()

	received, err := receiveContent(pendingFile, content)
	if err != nil {
		return File{}, err
	}
	mimeType, err := detectType(received)
	if err != nil {
		return File{}, err
	}
	if mimeType == MIMEPDF {
		return s.storeOriginal(id, mimeType, received)
	}

	encoded, err := s.images.processImage(ctx, mimeType, received)
	if err != nil {
		return File{}, err
	}
	if _, err := s.storage.writeContent(id, VariantThumbnail, bytes.NewReader(encoded.thumbnail)); err != nil {
		return File{}, ErrStorageUnavailable.WithCause(err)
	}
	return s.storeOriginal(id, mimeType, bytes.NewReader(encoded.original))
}

func (s *Service) storeOriginal(id uuid.UUID, mimeType string, content io.Reader) (File, error) {
	digest := sha256.New()
	sizeBytes, err := s.storage.writeContent(id, VariantOriginal, io.TeeReader(content, digest))
	if err != nil {
		return File{}, ErrStorageUnavailable.WithCause(err)
	}
	return File{ID: id, MIME: mimeType, SizeBytes: sizeBytes, SHA256: hex.EncodeToString(digest.Sum(nil))}, nil
}

func receiveContent(destination *os.File, content io.Reader) (*io.SectionReader, error) {
	sizeBytes, err := io.Copy(destination, io.LimitReader(content, MaxSizeBytes+1))
	if _, isWriteError := errors.AsType[*fs.PathError](err); isWriteError {
		return nil, ErrStorageUnavailable.WithCause(err)
	}
	if err != nil {
		return nil, ErrIncompleteUpload.WithCause(err)
	}
	if sizeBytes > MaxSizeBytes {
		return nil, ErrTooLarge
	}
	return io.NewSectionReader(destination, 0, sizeBytes), nil
}

func detectType(content io.ReaderAt) (string, error) {
	prefix, err := io.ReadAll(io.NewSectionReader(content, 0, sniffBytes))
	if err != nil {
		return "", ErrStorageUnavailable.WithCause(err)
	}
	// Some generators write a byte order mark or blank lines before the header. PDF viewers accept that.
	if bytes.HasPrefix(bytes.TrimLeft(prefix, "\uFEFF \t\r\n"), []byte("%PDF-")) {
		return MIMEPDF, nil
	}
	mimeType := http.DetectContentType(prefix)
	if !slices.Contains(ImageTypes, mimeType) {
		return "", ErrUnsupportedType
	}
	return mimeType, nil
}
