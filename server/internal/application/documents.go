package application

import (
	"riverpost/server/internal/api"
	"riverpost/server/internal/document"
	"riverpost/server/internal/signature"
)

// DocumentServices holds the services for document requests and printable records.
type DocumentServices struct {
	Documents *document.Service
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
	a.Files.RegisterReaderCheck(a.Documents.CanReadFile)

	a.handlers.DocumentHandler = api.DocumentHandler{Documents: a.Documents}
	return nil
}
