package api

// LikeHandler serves likes.
type LikeHandler struct{}
