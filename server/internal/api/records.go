package api

// RecordHandler serves printable records.
type RecordHandler struct{}
