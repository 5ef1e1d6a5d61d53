package api

// FeedHandler serves the feed and its items.
type FeedHandler struct{}
