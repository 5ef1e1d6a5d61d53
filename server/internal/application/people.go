package application

import (
	"riverpost/server/internal/api"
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
		Profiles: a.Profiles,
		Notifier: a.Notifier,
		Audit:    a.Audit,
	}

	a.handlers.UserHandler = api.UserHandler{Users: a.Users}
	return nil
}
