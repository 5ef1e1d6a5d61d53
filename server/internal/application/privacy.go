package application

import (
	"riverpost/server/internal/api"
	"riverpost/server/internal/dataexport"
	"riverpost/server/internal/deletion"
)

// PrivacyServices holds the services for the download and deletion of personal data.
type PrivacyServices struct {
	DataExports *dataexport.Service
	Deletions   *deletion.Service
}

func (a *Application) wirePrivacy() error {
	a.DataExports = &dataexport.Service{
		DB:          a.DB,
		Clock:       a.Clock,
		Community:   a.Community,
		Profiles:    a.Profiles,
		Submissions: a.Submissions,
		Documents:   a.Documents,
		Files:       a.Files,
		Audit:       a.Audit,
	}
	a.Deletions = &deletion.Service{
		DB: a.DB, Clock: a.Clock, Logger: a.Logger, Auth: a.Auth, Files: a.Files, Notifier: a.Notifier, Audit: a.Audit,
	}
	a.handlers.PrivacyHandler = api.PrivacyHandler{DataExports: a.DataExports, Deletions: a.Deletions, Profiles: a.Profiles}
	return nil
}
