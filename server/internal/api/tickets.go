package api

// TicketHandler serves support tickets.
type TicketHandler struct{}
