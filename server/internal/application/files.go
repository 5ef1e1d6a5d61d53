package application

import (
	"time"

	"riverpost/server/internal/api"
	"riverpost/server/internal/file"
)

// FileServices holds the services for stored files.
type FileServices struct {
	Files *file.Service
}

func (a *Application) wireFiles() error {
	a.Files = file.NewService(a.DB, a.Clock, a.Config.StorageDirectory)
	a.handlers.FileHandler = api.FileHandler{Files: a.Files}
	a.addJob("remove orphaned files", time.Hour, a.Files.RemoveOrphans)
	return nil
}
