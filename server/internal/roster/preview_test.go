package roster_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/file"
	"riverpost/server/internal/openapi"
	"riverpost/server/internal/roster"
	"riverpost/server/internal/user"
	"riverpost/server/internal/user/usertest"
)

func TestDryRunWritesNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, queryString := range []string{"?dryRun", "?dryRun=true", "?dryRun=1"} {
		f.sendRoster(queryString, cleanCSV).RequireStatus(http.StatusOK)
	}

	assert.Equal(t, 1, f.CountRows("users"))
	assert.Zero(t, f.CountRows("groups"))
}

func TestPreviewEqualsReportOfImport(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	content := cleanCSV + ",Ann Paul\n" + f.admin.User.Email + ",Dana"

	preview := f.previewRoster(content)

	assert.Equal(t, []int{2, 1, 1}, []int{preview.CreatedCount, preview.UpdatedCount, preview.SkippedCount})
	assert.Equal(t, preview, f.importRoster(content))
}

func TestTypeIsDetectedFromContent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	assert.Equal(t, f.previewRoster(cleanCSV), f.previewRoster(encodeWorkbook(t, newWorkbook(t))))
}

func TestPreviewListsEachNewGroupOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	preview := f.previewRoster("email,groups\nann@example.org,Youth; YOUTH\nbob@example.org,youth.; Ｙｏｕｔｈ")

	assert.Equal(t, []openapi.RosterNewGroup{{Name: "Youth", MemberCount: 2}}, preview.NewGroups)
}

func TestExistingGroupMatchesDespiteCaseApostropheAndComma(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.CreateGroup("Elders’ circle")
	f.CreateGroup("Health, Wellness")

	preview := f.previewRoster("email;groups\nann@example.org;ELDERS' CIRCLE, health, wellness")

	assert.Equal(t, []string{"Elders’ circle", "Health, Wellness"}, preview.Created[0].AddedGroups)
}

func TestGroupsWithSimilarNamesStayDistinct(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.CreateGroup("Admin")
	f.CreateGroup("Admin.")

	preview := f.previewRoster("email,groups\nann@example.org,admin; admin.")

	assert.Equal(t, []string{"Admin", "Admin."}, preview.Created[0].AddedGroups)
}

func TestPhoneWithOtherPunctuationIsUnchanged(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	account := usertest.Create(t, f.DB, user.User{Phone: new("250-555-0142"), ApprovedAt: new(f.Clock.Now())})

	assert.Equal(t, 1, f.previewRoster("email,phone\n"+account.Email+",2505550142").UnchangedCount)
}

func TestPreviewOfLargestRosterIsSmall(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.sendRoster("?dryRun", buildCSV(roster.MaxRowCount/2)+strings.Repeat(",Ann Paul\n", roster.MaxRowCount/2))

	preview := apitest.Decode[openapi.RosterReport](response, http.StatusOK)
	assert.Equal(t, roster.MaxRowCount, preview.CreatedCount+preview.SkippedCount)
	assert.Less(t, len(response.Body), 64<<10)
}

func TestFileOverSizeLimitIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.sendRoster("", strings.Repeat("x", file.MaxSizeBytes+1))

	response.RequireError(http.StatusRequestEntityTooLarge, "file_too_large")
}

func TestTooManyNewGroupsAreRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	content := "email,groups\n"
	for index := range roster.MaxNewGroupCount + 1 {
		content += fmt.Sprintf("member%d@example.org,House %d\n", index, index)
	}

	f.sendRoster("", content).RequireError(http.StatusBadRequest, "roster_too_many_groups")
}
