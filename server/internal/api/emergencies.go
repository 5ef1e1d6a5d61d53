package api

// EmergencyHandler serves emergency alerts.
type EmergencyHandler struct{}
