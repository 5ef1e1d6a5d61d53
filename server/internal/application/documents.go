package application

import (
	"riverpost/server/internal/api"
	"riverpost/server/internal/document"
	"riverpost/server/internal/record"
	"riverpost/server/internal/signature"
)

// DocumentServices holds the services for document requests and printable records.
type DocumentServices struct {
	Documents *document.Service
	Records   *record.Service
}

func (a *Application) wireDocuments() error {
	a.Documents = &document.Service{
		DB:         a.DB,
		Clock:      a.Clock,
		Files:      a.Files,
		Signatures: signature.NewVerifier(a.Files, a.Clock),
		Notifier:   a.Notifier,
		Audit:      a.Audit,
		Community:  a.Community,
	}
	a.Records = &record.Service{
		DB:          a.DB,
		Clock:       a.Clock,
		Community:   a.Community,
		Files:       a.Files,
		Submissions: a.Submissions,
		Documents:   a.Documents,
	}
	a.Files.RegisterReaderCheck(a.Documents.CanReadFile)

	a.handlers.DocumentHandler = api.DocumentHandler{Documents: a.Documents}
	a.handlers.RecordHandler = api.RecordHandler{Records: a.Records}
	return nil
}
