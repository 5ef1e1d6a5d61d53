package application

// PostServices holds the services for items and groups.
type PostServices struct{}

func (a *Application) wirePosts() error {
	return nil
}
