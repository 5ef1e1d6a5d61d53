package api

// LiveHandler serves the WebSocket and the event stream.
type LiveHandler struct{}
