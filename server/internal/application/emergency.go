package application

// EmergencyServices holds the services for emergency alerts and check-ins.
type EmergencyServices struct{}

func (a *Application) wireEmergency() error {
	return nil
}
