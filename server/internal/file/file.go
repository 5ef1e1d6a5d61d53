// Package file stores uploaded PDFs and images, and decides who can read them.
package file

import (
	"time"

	"github.com/google/uuid"

	"riverpost/server/internal/apperror"
)

// MaxSizeBytes is the size limit of an upload.
const MaxSizeBytes = 10 * 1024 * 1024

// The accepted media types.
const (
	MIMEPDF  = "application/pdf"
	MIMEJPEG = "image/jpeg"
	MIMEPNG  = "image/png"
)

// Sets of media types for References.AllowedTypes.
var (
	ImageTypes    = []string{MIMEJPEG, MIMEPNG}
	DocumentTypes = []string{MIMEPDF, MIMEJPEG}
	AllTypes      = []string{MIMEPDF, MIMEJPEG, MIMEPNG}
)

// Errors that clients can act on.
var (
	ErrNotFound           = apperror.NotFound("file_not_found", "file does not exist or is not readable")
	ErrTooLarge           = apperror.TooLarge("file_too_large", "file size exceeds maximum %d bytes", MaxSizeBytes)
	ErrUnsupportedType    = apperror.UnsupportedType("unsupported_file_type", "file content is not PDF, JPEG or PNG")
	ErrImageTooLarge      = apperror.TooLarge("image_too_large", "image exceeds maximum %d pixels or edge %d", maxPixelCount, maxImageEdge)
	ErrInvalidImage       = apperror.Invalid("invalid_image", "image content cannot be decoded")
	ErrIncompleteUpload   = apperror.Invalid("incomplete_upload", "request ended before the end of the file")
	ErrStorageUnavailable = apperror.Unavailable("storage_unavailable", "STORAGE_DIRECTORY is full, read-only or inaccessible")
)

// File describes stored content. Neither changes after the upload.
type File struct {
	ID uuid.UUID
	// UploaderID is nil after the uploader's account is deleted.
	UploaderID *uuid.UUID
	MIME       string `gorm:"column:mime"`
	SizeBytes  int64
	FileName   string
	// SHA256 is the hexadecimal digest of the stored content.
	SHA256    string `gorm:"column:sha256"`
	CreatedAt time.Time
	// UnreferencedSince is maintained by RemoveOrphans.
	UnreferencedSince *time.Time
}

// Path returns the URL path of the file's content.
func (f File) Path() string {
	return FormatPath(f.ID)
}

func (f File) isUploadedBy(userID uuid.UUID) bool {
	return f.UploaderID != nil && *f.UploaderID == userID
}
