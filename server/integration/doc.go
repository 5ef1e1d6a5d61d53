// Package integration tests the server as a whole: every operation of openapi.yaml for every role
// and with malformed input, and the behavior under crashes and failures of its dependencies.
//
// A new operation needs an entry in validRequests and a row in accessTable.
package integration
