package application

// PeopleServices holds the services for the administration of accounts.
type PeopleServices struct{}

func (a *Application) wirePeople() error {
	return nil
}
