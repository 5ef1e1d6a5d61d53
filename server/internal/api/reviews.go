package api

// ReviewHandler serves the review of submissions.
type ReviewHandler struct{}
