package api

// RosterHandler serves the roster import.
type RosterHandler struct{}
