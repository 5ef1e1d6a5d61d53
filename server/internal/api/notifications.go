package api

// NotificationHandler serves the Inbox.
type NotificationHandler struct{}
