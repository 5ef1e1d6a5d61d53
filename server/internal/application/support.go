package application

// SupportServices holds the services for tickets and admin threads.
type SupportServices struct{}

func (a *Application) wireSupport() error {
	return nil
}
