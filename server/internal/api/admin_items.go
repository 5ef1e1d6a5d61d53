package api

// AdminItemHandler serves the items that admins write.
type AdminItemHandler struct{}
