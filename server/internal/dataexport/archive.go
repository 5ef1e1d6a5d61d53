package dataexport

import (
	"archive/zip"
	_ "embed" // Required by go:embed.
	"encoding/json"
	"fmt"
	"html/template"
	"io"
	"strings"
	"time"

	"github.com/google/uuid"

	"riverpost/server/internal/file"
)

// ContentType is the media type of an archive.
const ContentType = "application/zip"

const timeLayout = "January 2, 2006 at 3:04 PM MST"

//go:embed index.html.tmpl
var pageSource string

type archiveEntry struct {
	path         string
	writeContent func(output io.Writer) error
}

// WriteArchive writes export as a ZIP archive. It holds no file in memory.
func (s *Service) WriteArchive(export Export, output io.Writer) error {
	archive := zip.NewWriter(output)
	for _, entry := range s.listEntries(export) {
		header := zip.FileHeader{Name: entry.path, Method: zip.Deflate, Modified: export.ExportedAt.In(export.location)}
		entryOutput, err := archive.CreateHeader(&header)
		if err != nil {
			return fmt.Errorf("create archive entry: %w", err)
		}
		if err := entry.writeContent(entryOutput); err != nil {
			return fmt.Errorf("write archive entry: %w", err)
		}
	}
	return archive.Close()
}

func (s *Service) listEntries(export Export) []archiveEntry {
	entries := []archiveEntry{
		{path: "index.html", writeContent: export.writePage},
		{path: "data.json", writeContent: export.writeJSON},
	}
	for _, exportedFile := range export.Files {
		writeContent := func(output io.Writer) error { return s.copyContent(exportedFile.source, output) }
		entries = append(entries, archiveEntry{path: exportedFile.Path, writeContent: writeContent})
	}
	return entries
}

func (s *Service) copyContent(storedFile file.File, output io.Writer) error {
	content, err := s.Files.OpenContent(storedFile, file.VariantOriginal)
	if err != nil {
		return err
	}
	defer content.Close()
	_, err = io.Copy(output, content)
	return err
}

func (e Export) writeJSON(output io.Writer) error {
	encoder := json.NewEncoder(output)
	encoder.SetEscapeHTML(false)
	encoder.SetIndent("", "  ")
	return encoder.Encode(e)
}

func (e Export) writePage(output io.Writer) error {
	filesByID := make(map[uuid.UUID]*File, len(e.Files))
	for _, exportedFile := range e.Files {
		filesByID[exportedFile.ID] = &exportedFile
	}
	page, err := template.New("index.html").Funcs(template.FuncMap{
		"formatTime": func(instant time.Time) string { return instant.In(e.location).Format(timeLayout) },
		"getFile":    func(fileID uuid.UUID) *File { return filesByID[fileID] },
		"joinText":   strings.Join,
	}).Parse(pageSource)
	if err != nil {
		return err
	}
	return page.Execute(output, e)
}
