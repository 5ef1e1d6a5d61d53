package application

import (
	"riverpost/server/internal/api"
	"riverpost/server/internal/roster"
)

// RosterServices holds the service for the roster import.
type RosterServices struct {
	Roster *roster.Service
}

func (a *Application) wireRoster() error {
	a.Roster = &roster.Service{DB: a.DB, Clock: a.Clock, Notifier: a.Notifier, Audit: a.Audit}
	a.handlers.RosterHandler = api.RosterHandler{Roster: a.Roster}
	return nil
}
