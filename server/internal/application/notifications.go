package application

// NotificationOptions lists the dependencies of notifications that an entry point chooses.
type NotificationOptions struct{}

// NotificationServices holds the services for notifications and live updates.
type NotificationServices struct{}

func (a *Application) wireNotifications() error {
	return nil
}
