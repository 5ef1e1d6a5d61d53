package api

// GroupHandler serves groups.
type GroupHandler struct{}
