package application

import (
	"riverpost/server/internal/adminhome"
	"riverpost/server/internal/api"
)

func (a *Application) wireAdminHome() error {
	a.handlers.AdminHomeHandler = api.AdminHomeHandler{AdminHome: &adminhome.Service{
		AdminThreads: a.AdminThreads,
		Deletions:    a.Deletions,
		Documents:    a.Documents,
		Emergencies:  a.Emergencies,
		Forms:        a.Forms,
		Items:        a.Items,
		Submissions:  a.Submissions,
		Tickets:      a.Tickets,
		Users:        a.Users,
	}}
	return nil
}
