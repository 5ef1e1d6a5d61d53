// Package apperror defines the errors that services report to API clients.
// Package api maps each Kind to an HTTP status; any other error is a 500.
package apperror

import (
	"errors"
	"fmt"
	"time"
)

// Kind is the class of an Error.
type Kind int

// The kinds of Error.
const (
	KindInvalid Kind = iota + 1
	KindUnauthorized
	KindForbidden
	KindNotFound
	KindConflict
	KindTooLarge
	KindUnsupportedType
	KindRateLimited
	KindUnavailable
)

// Error is a failure that a client can act on.
type Error struct {
	Kind Kind
	// Code is a stable snake_case identifier, which the app maps to the user's words.
	Code string
	// Message is technical English for developers.
	Message     string
	FieldErrors []FieldError
	// RetryAfter is set for KindRateLimited.
	RetryAfter time.Duration

	cause error
}

// Error returns the code, the message and the cause, if any.
func (e *Error) Error() string {
	if e.cause != nil {
		return fmt.Sprintf("%s: %s: %v", e.Code, e.Message, e.cause)
	}
	return e.Code + ": " + e.Message
}

// Is reports whether target is an Error with the same Kind and Code.
func (e *Error) Is(target error) bool {
	other, ok := target.(*Error)
	return ok && e.Kind == other.Kind && e.Code == other.Code
}

// Unwrap returns the error given to WithCause.
func (e *Error) Unwrap() error { return e.cause }

// WithCause returns a copy of e that wraps cause. The cause is never sent to the client.
func (e *Error) WithCause(cause error) *Error {
	wrapper := *e
	wrapper.cause = cause
	return &wrapper
}

// GetCode returns the Code of the Error in err's chain, or "" if there is none.
func GetCode(err error) string {
	if appError, ok := errors.AsType[*Error](err); ok {
		return appError.Code
	}
	return ""
}

// Invalid reports a malformed request.
func Invalid(code, format string, args ...any) *Error {
	return newError(KindInvalid, code, format, args...)
}

// Unauthorized reports missing or invalid credentials.
func Unauthorized(code, format string, args ...any) *Error {
	return newError(KindUnauthorized, code, format, args...)
}

// Forbidden reports an action that the actor may not perform.
func Forbidden(code, format string, args ...any) *Error {
	return newError(KindForbidden, code, format, args...)
}

// NotFound reports a record that does not exist or is hidden from the actor.
func NotFound(code, format string, args ...any) *Error {
	return newError(KindNotFound, code, format, args...)
}

// Conflict reports an action that the record's current state does not allow.
func Conflict(code, format string, args ...any) *Error {
	return newError(KindConflict, code, format, args...)
}

// TooLarge reports content that exceeds a size limit.
func TooLarge(code, format string, args ...any) *Error {
	return newError(KindTooLarge, code, format, args...)
}

// UnsupportedType reports content of a media type or encoding that is not accepted.
func UnsupportedType(code, format string, args ...any) *Error {
	return newError(KindUnsupportedType, code, format, args...)
}

// Unavailable reports a temporary failure of a dependency. The client may retry.
func Unavailable(code, format string, args ...any) *Error {
	return newError(KindUnavailable, code, format, args...)
}

// RateLimited reports that the client must wait for retryAfter before its next attempt.
func RateLimited(retryAfter time.Duration) *Error {
	return &Error{Kind: KindRateLimited, Code: "rate_limited", Message: "rate limit exceeded", RetryAfter: retryAfter}
}

func newError(kind Kind, code, format string, args ...any) *Error {
	return &Error{Kind: kind, Code: code, Message: fmt.Sprintf(format, args...)}
}
