package apitest

import (
	"encoding/json"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"riverpost/server/internal/openapi"
)

// Response is a completely read HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// Decode requires expectedStatus and returns the JSON body of response as a T.
func Decode[T any](response *Response, expectedStatus int) T {
	response.t.Helper()
	response.RequireStatus(expectedStatus)
	var value T
	require.NoError(response.t, json.Unmarshal(response.Body, &value))
	return value
}

// RequireStatus fails the test unless the status is expectedStatus.
func (r *Response) RequireStatus(expectedStatus int) {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "response body: %.500s", r.Body)
}

// RequireError fails the test unless the response is an error with expectedStatus and expectedCode.
func (r *Response) RequireError(expectedStatus int, expectedCode string) {
	r.t.Helper()
	require.Equal(r.t, expectedCode, Decode[openapi.APIError](r, expectedStatus).Code, "response body: %s", r.Body)
}

// RequireFieldError fails the test unless the response is a 400 that reports expectedCode for field.
func (r *Response) RequireFieldError(field, expectedCode string) {
	r.t.Helper()
	fieldErrors := Decode[openapi.APIError](r, http.StatusBadRequest).FieldErrors
	isExpected := func(fieldError openapi.FieldError) bool {
		return fieldError.Field == field && fieldError.Code == expectedCode
	}
	require.True(r.t, slices.ContainsFunc(fieldErrors, isExpected),
		"expected code %q for field %q in response body: %s", expectedCode, field, r.Body)
}
