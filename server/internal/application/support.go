package application

import (
	"riverpost/server/internal/adminthread"
	"riverpost/server/internal/api"
	"riverpost/server/internal/ticket"
)

// SupportServices holds the services for tickets and admin threads.
type SupportServices struct {
	Tickets      *ticket.Service
	AdminThreads *adminthread.Service
}

func (a *Application) wireSupport() error {
	a.Tickets = &ticket.Service{DB: a.DB, Files: a.Files, Notifier: a.Notifier, Audit: a.Audit}
	a.AdminThreads = &adminthread.Service{DB: a.DB, Clock: a.Clock, Notifier: a.Notifier, Audit: a.Audit}
	a.Files.RegisterReaderCheck(a.Tickets.CanReadFile)

	a.handlers.TicketHandler = api.TicketHandler{Tickets: a.Tickets}
	a.handlers.AdminThreadHandler = api.AdminThreadHandler{AdminThreads: a.AdminThreads}
	return nil
}
