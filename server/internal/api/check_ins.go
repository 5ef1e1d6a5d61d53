package api

// CheckInHandler serves emergency check-ins.
type CheckInHandler struct{}
