package api

// SubmissionHandler serves a member's own submissions.
type SubmissionHandler struct{}
