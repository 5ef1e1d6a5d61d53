package api

// DeviceHandler serves device registration.
type DeviceHandler struct{}
