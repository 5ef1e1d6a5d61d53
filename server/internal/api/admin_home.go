package api

// AdminHomeHandler serves the summary on Admin home.
type AdminHomeHandler struct{}
