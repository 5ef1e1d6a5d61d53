package api

// DocumentHandler serves document requests.
type DocumentHandler struct{}
