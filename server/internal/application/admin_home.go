package application

// AdminHomeServices holds the services for Admin home.
type AdminHomeServices struct{}

func (a *Application) wireAdminHome() error {
	return nil
}
