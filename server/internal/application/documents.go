package application

// DocumentServices holds the services for document requests and printable records.
type DocumentServices struct{}

func (a *Application) wireDocuments() error {
	return nil
}
