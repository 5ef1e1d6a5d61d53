package api

// UserHandler serves the administration of accounts.
type UserHandler struct{}
