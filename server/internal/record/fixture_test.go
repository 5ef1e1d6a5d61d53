package record_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/form/formtest"
)

type fixture struct {
	*apitest.Fixture
	t      *testing.T
	admin  *apitest.Client
	member *apitest.Client
	// recordPath is the URL path of member's record.
	recordPath string
}

func newFixture(t *testing.T) *fixture {
	f := &fixture{Fixture: apitest.New(t), t: t}
	f.admin, f.member = f.SignInAdmin(), f.SignInMember()
	return f
}

func (f *fixture) uploadImage() string {
	return formtest.UploadPNG(f.t, f.member, "Image.png")
}

func (f *fixture) getRecord(reader *apitest.Client) string {
	response := reader.Get(f.recordPath)
	response.RequireStatus(http.StatusOK)
	return string(response.Body)
}

func assertContainsAll(t *testing.T, record string, expectedTexts ...string) {
	t.Helper()
	for _, expected := range expectedTexts {
		assert.Contains(t, record, expected)
	}
}
