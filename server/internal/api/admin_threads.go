package api

// AdminThreadHandler serves messages and approvals between admins.
type AdminThreadHandler struct{}
