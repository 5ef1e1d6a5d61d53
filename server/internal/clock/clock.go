// Package clock is the server's only source of the current time.
package clock

import "time"

// Clock returns the current time in UTC.
type Clock interface {
	Now() time.Time
}

// System is the operating system's clock.
type System struct{}

// Now returns the current time at PostgreSQL's precision, so that a stored time equals the original.
func (System) Now() time.Time {
	return time.Now().UTC().Truncate(time.Microsecond)
}
