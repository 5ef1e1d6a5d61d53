package application

// FormServices holds the services for forms and submissions.
type FormServices struct{}

func (a *Application) wireForms() error {
	return nil
}
