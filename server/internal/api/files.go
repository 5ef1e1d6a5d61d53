package api

// FileHandler serves uploads and downloads.
type FileHandler struct{}
