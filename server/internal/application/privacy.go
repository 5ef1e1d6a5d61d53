package application

// PrivacyServices holds the services for the download and deletion of personal data.
type PrivacyServices struct{}

func (a *Application) wirePrivacy() error {
	return nil
}
