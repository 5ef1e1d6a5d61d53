package dataexport

import (
	"context"
	"fmt"
	"net/url"
	"path"
	"regexp"
	"strings"

	"github.com/google/uuid"

	"riverpost/server/internal/file"
	"riverpost/server/internal/text"
)

// maxBaseNameLength keeps a name of four-byte characters within the 255 bytes of file systems.
const maxBaseNameLength = 50

// reservedCharacterPattern matches what Windows does not allow in a file name.
var reservedCharacterPattern = regexp.MustCompile(`[<>:"/\\|?*]`)

// File is a stored file that is copied into the archive. Records refer to it by ID.
type File struct {
	ID       uuid.UUID `json:"id"`
	FileName string    `json:"fileName"`
	// Path is relative to the root of the archive.
	Path   string `json:"path"`
	SHA256 string `json:"sha256"`

	source file.File
}

// GetURL returns Path as a relative URL.
func (f File) GetURL() string {
	return (&url.URL{Path: f.Path}).EscapedPath()
}

// IsImage reports whether a page can display f inline.
func (f File) IsImage() bool {
	return f.source.MIME != file.MIMEPDF
}

// addFiles includes files in the export. It ignores nil ids.
func (c *collector) addFiles(fileIDs ...*uuid.UUID) {
	for _, fileID := range fileIDs {
		if fileID != nil {
			c.fileIDs = append(c.fileIDs, *fileID)
		}
	}
}

func (c *collector) collectFiles(ctx context.Context) error {
	if c.export.IsOwnCopy {
		uploads, err := c.Files.ListUploadedFiles(ctx, c.subject.ID)
		if err != nil {
			return err
		}
		for _, upload := range uploads {
			c.addFiles(&upload.ID)
		}
	}
	var storedFiles []file.File
	if err := c.DB.Session(ctx).Order("created_at, id").Find(&storedFiles, "id = ANY(?)", c.fileIDs).Error; err != nil {
		return err
	}
	c.export.Files = make([]File, len(storedFiles))
	for index, storedFile := range storedFiles {
		c.export.Files[index] = File{
			ID:       storedFile.ID,
			FileName: storedFile.FileName,
			Path:     buildArchivePath(index+1, storedFile.FileName),
			SHA256:   storedFile.SHA256,
			source:   storedFile,
		}
	}
	return nil
}

// buildArchivePath starts the name with fileNumber, because uploads can have equal names.
func buildArchivePath(fileNumber int, fileName string) string {
	extension := path.Ext(fileName)
	baseName := reservedCharacterPattern.ReplaceAllString(strings.TrimSuffix(fileName, extension), "_")
	return fmt.Sprintf("files/%d %s%s", fileNumber, text.Truncate(baseName, maxBaseNameLength), extension)
}
