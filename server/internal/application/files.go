package application

// FileServices holds the services for stored files.
type FileServices struct{}

func (a *Application) wireFiles() error {
	return nil
}
