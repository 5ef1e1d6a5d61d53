package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/apitest"
)

func TestETagMatchesUntilTheResponseChanges(t *testing.T) {
	t.Parallel()
	member := apitest.New(t).SignInMember()
	conditionalClient := member.WithHeader("If-None-Match", member.Get("/me").Header.Get("ETag"))
	conditionalClient.Get("/me").RequireStatus(http.StatusNotModified)

	member.Patch("/me", apitest.Object{"displayName": "Mary Joe"}).RequireStatus(http.StatusOK)

	conditionalClient.Get("/me").RequireStatus(http.StatusOK)
}

func TestJSONResponseIsCompressed(t *testing.T) {
	t.Parallel()
	f := apitest.New(t)
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, f.URL+"/me", nil)
	require.NoError(t, err)
	request.Header.Set("Authorization", "Bearer "+f.SignInMember().Token)

	response, err := http.DefaultClient.Do(request)

	require.NoError(t, err)
	defer response.Body.Close()
	assert.True(t, response.Uncompressed, "expected the transport to decompress a gzip response")
}

func TestPersonalResponseIsNotCacheable(t *testing.T) {
	t.Parallel()
	member := apitest.New(t).SignInMember()

	assert.Equal(t, "no-store", member.Get("/me").Header.Get("Cache-Control"))
}
