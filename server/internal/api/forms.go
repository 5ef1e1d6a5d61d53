package api

// FormHandler serves forms.
type FormHandler struct{}
