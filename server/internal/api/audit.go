package api

// AuditHandler serves the audit log.
type AuditHandler struct{}
