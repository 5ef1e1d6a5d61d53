package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestOnlyLoopbackOriginsAreAllowed(t *testing.T) {
	for origin, isAllowed := range map[string]bool{
		"http://localhost:5173":         true,
		"http://127.0.0.1:5173":         true,
		"http://[::1]:5173":             true,
		"https://localhost.example.org": false,
		"null":                          false,
	} {
		assert.Equal(t, isAllowed, isLoopbackOrigin(origin), origin)
	}
}
