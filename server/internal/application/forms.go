package application

import (
	"riverpost/server/internal/api"
	"riverpost/server/internal/form"
	"riverpost/server/internal/signature"
	"riverpost/server/internal/submission"
)

// FormServices holds the services for forms and submissions.
type FormServices struct {
	Forms       *form.Service
	Submissions *submission.Service
}

func (a *Application) wireForms() error {
	a.Forms = &form.Service{DB: a.DB, Clock: a.Clock, Notifier: a.Notifier, Audit: a.Audit}
	a.Submissions = &submission.Service{
		DB:         a.DB,
		Clock:      a.Clock,
		Forms:      a.Forms,
		Files:      a.Files,
		Signatures: signature.NewVerifier(a.Files, a.Clock),
		Notifier:   a.Notifier,
		Audit:      a.Audit,
		Community:  a.Community,
	}
	a.Files.RegisterReaderCheck(a.Submissions.CanReadFile)

	a.handlers.FormHandler = api.FormHandler{Forms: a.Forms}
	a.handlers.SubmissionHandler = api.SubmissionHandler{Submissions: a.Submissions}
	a.handlers.ReviewHandler = api.ReviewHandler{Submissions: a.Submissions}
	return nil
}
