package file

import (
	"io"
	"os"
)

// Variant selects one rendition of a file.
type Variant string

// Every file has an original, and every image a JPEG thumbnail.
const (
	VariantOriginal  Variant = "original"
	VariantThumbnail Variant = "thumbnail"
)

// Content is an open variant of a file. The caller closes it.
type Content struct {
	io.ReadCloser
	MIME      string
	FileName  string
	SizeBytes int64
}

// OpenContent opens a variant of storedFile, without an access check.
func (s *Service) OpenContent(storedFile File, variant Variant) (Content, error) {
	content := Content{MIME: storedFile.MIME, FileName: storedFile.FileName}
	if variant == VariantThumbnail {
		if storedFile.MIME == MIMEPDF {
			return Content{}, ErrNotFound
		}
		content = Content{MIME: MIMEJPEG, FileName: sanitizeName(storedFile.FileName, MIMEJPEG)}
	}

	path := s.storage.getContentPath(storedFile.ID, variant)
	info, err := os.Stat(path)
	if err != nil {
		return Content{}, ErrStorageUnavailable.WithCause(err)
	}
	content.SizeBytes = info.Size()
	if content.ReadCloser, err = os.Open(path); err != nil {
		return Content{}, ErrStorageUnavailable.WithCause(err)
	}
	return content, nil
}
