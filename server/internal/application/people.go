package application

import (
	"riverpost/server/internal/api"
	"riverpost/server/internal/auditquery"
	"riverpost/server/internal/useradmin"
)

// PeopleServices holds the services for the administration of accounts.
type PeopleServices struct {
	Users *useradmin.Service
}

func (a *Application) wirePeople() error {
	a.Users = &useradmin.Service{
		DB:       a.DB,
		Clock:    a.Clock,
		Auth:     a.Auth,
		Forms:    a.Forms,
		Profiles: a.Profiles,
		Notifier: a.Notifier,
		Audit:    a.Audit,
	}

	a.handlers.UserHandler = api.UserHandler{Users: a.Users}
	a.handlers.AuditHandler = api.AuditHandler{Events: &auditquery.Service{DB: a.DB}}
	return nil
}
