package api_test

import (
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"riverpost/server/internal/apitest"
)

func TestBodyStringLengthCountsCodePointsAfterNFC(t *testing.T) {
	t.Parallel()
	member := apitest.New(t).SignInMember()

	for _, character := range []string{"ᐊ", "🔥", "e\u0301"} {
		member.Patch("/me", apitest.Object{"displayName": strings.Repeat(character, 100)}).RequireStatus(http.StatusOK)
		member.Patch("/me", apitest.Object{"displayName": strings.Repeat(character, 101)}).RequireFieldError("displayName", "too_long")
	}
}

func TestBodyStringsAreStoredInNFC(t *testing.T) {
	t.Parallel()
	member := apitest.New(t).SignInMember()

	member.Patch("/me", apitest.Object{"displayName": "Rene\u0301 Nəxʷsƛ̕ay̓əmúcən"}).RequireStatus(http.StatusOK)

	assert.Equal(t, "Ren\u00e9 Nəxʷsƛ̕ay̓əmúcən", getMe(member).DisplayName)
}

func TestEveryInvalidBodyFieldIsReported(t *testing.T) {
	t.Parallel()
	f := apitest.New(t)

	response := f.Visitor.Post("/auth/verify", apitest.Object{"code": 4217})

	response.RequireFieldError("email", "required")
	response.RequireFieldError("code", "invalid")
}

func TestBodyKeyInAnotherLetterCaseIsIgnored(t *testing.T) {
	t.Parallel()
	member := apitest.New(t).SignInMember()

	member.Patch("/me", apitest.Object{"DISPLAYNAME": strings.Repeat("a", 500)}).RequireStatus(http.StatusOK)

	assert.Equal(t, member.User.DisplayName, getMe(member).DisplayName)
}

func TestMalformedJSONBodyIsABadRequest(t *testing.T) {
	t.Parallel()
	member := apitest.New(t).SignInMember()

	for _, body := range []string{`{`, `{} {}`, `null`, `[]`, `{"displayName": null}`, strings.Repeat("[", 100_000)} {
		member.Patch("/me", strings.NewReader(body)).RequireStatus(http.StatusBadRequest)
	}
}

func TestNULAnywhereInABodyIsABadRequest(t *testing.T) {
	t.Parallel()
	member := apitest.New(t).SignInMember()

	for _, body := range []apitest.Object{{"displayName": "a\x00"}, {"a\x00": 1}, {"list": []string{"\x00"}}} {
		member.Patch("/me", body).RequireError(http.StatusBadRequest, "bad_request")
	}
}

func TestJSONBodyIsLimitedToOneMebibyte(t *testing.T) {
	t.Parallel()
	member := apitest.New(t).SignInMember()
	largestBody := "{}" + strings.Repeat(" ", 1<<20-2)

	member.Patch("/me", strings.NewReader(largestBody)).RequireStatus(http.StatusOK)
	member.Patch("/me", strings.NewReader(largestBody+" ")).RequireError(http.StatusRequestEntityTooLarge, "body_too_large")
}

func TestBodyLimitAppliesToAChunkedBody(t *testing.T) {
	t.Parallel()
	member := apitest.New(t).SignInMember()
	bodyOfUnknownLength := io.MultiReader(strings.NewReader("{}"), strings.NewReader(strings.Repeat(" ", 2<<20)))

	member.Patch("/me", bodyOfUnknownLength).RequireError(http.StatusRequestEntityTooLarge, "body_too_large")
}

func TestClientReceivesTheRejectionOfALargeBody(t *testing.T) {
	t.Parallel()
	f := apitest.New(t)

	response := f.NewClient("expired").Patch("/me", strings.NewReader(strings.Repeat(" ", 10<<20)))

	response.RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestCompressedRequestBodyIsRejected(t *testing.T) {
	t.Parallel()
	member := apitest.New(t).SignInMember().WithHeader("Content-Encoding", "gzip")

	member.Patch("/me", apitest.Object{}).RequireError(http.StatusUnsupportedMediaType, "unsupported_media_type")
}

func TestFormEncodedBodyIsRejected(t *testing.T) {
	t.Parallel()
	member := apitest.New(t).SignInMember().WithHeader("Content-Type", "application/x-www-form-urlencoded")

	member.Patch("/me", strings.NewReader("displayName=Mary")).RequireError(http.StatusUnsupportedMediaType, "unsupported_media_type")
}
