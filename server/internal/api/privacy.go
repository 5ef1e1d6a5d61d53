package api

// PrivacyHandler serves the download and deletion of personal data.
type PrivacyHandler struct{}
