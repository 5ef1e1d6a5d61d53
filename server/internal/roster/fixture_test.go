package roster_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/notification/notificationtest"
	"riverpost/server/internal/openapi"
	"riverpost/server/internal/roster"
	"riverpost/server/internal/user"
)

const (
	importPath = "/admin/users/import"
	sheetName  = "Sheet1"
	headerLine = "email,name,phone,groups\n"
	cleanCSV   = headerLine +
		"mary@example.org,\"Joe, Mary\",2505550142,\"Elders, Staff\"\n" +
		"rene@example.org,René ᒫᑲᕆᐟ,,\n"
)

// cleanEntries is the content of cleanCSV and of newWorkbook, without row numbers.
var cleanEntries = []roster.Entry{
	{Email: "mary@example.org", DisplayName: "Joe, Mary", Phone: "2505550142", GroupNames: []string{"Elders", "Staff"}},
	{Email: "rene@example.org", DisplayName: "René ᒫᑲᕆᐟ"},
}

func parseContent(t require.TestingT, content string) roster.Roster {
	parsed, err := roster.Parse([]byte(content))
	require.NoError(t, err)
	return parsed
}

// parseEntries requires that no row is skipped, and returns the entries without row numbers.
func parseEntries(t require.TestingT, content string) []roster.Entry {
	parsed := parseContent(t, content)
	require.Empty(t, parsed.Skipped)
	for index := range parsed.Entries {
		parsed.Entries[index].RowNumber = 0
	}
	return parsed.Entries
}

func newWorkbook(t testing.TB) *excelize.File {
	workbook := excelize.NewFile()
	require.NoError(t, workbook.SetSheetRow(sheetName, "A1", &[]any{"Email", "Name", "Phone", "Groups"}))
	require.NoError(t, workbook.SetSheetRow(sheetName, "A2", &[]any{"mary@example.org", "Joe, Mary", "2505550142", "Elders, Staff"}))
	require.NoError(t, workbook.SetSheetRow(sheetName, "A3", &[]any{"rene@example.org", "René ᒫᑲᕆᐟ"}))
	return workbook
}

func encodeWorkbook(t testing.TB, workbook *excelize.File) string {
	buffer, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	return buffer.String()
}

func buildCSV(rowCount int) string {
	var content strings.Builder
	content.WriteString(headerLine)
	for index := range rowCount {
		fmt.Fprintf(&content, "member%d@example.org,Member %d,250-555-%04d,\"Members, Group %d\"\n", index, index, index%10_000, index%10)
	}
	return content.String()
}

type fixture struct {
	*notificationtest.Fixture
	t     testing.TB
	admin *apitest.Client
}

func newFixture(t testing.TB) *fixture {
	f := &fixture{Fixture: notificationtest.New(t), t: t}
	f.admin = f.SignInAdmin()
	return f
}

func (f *fixture) sendRoster(queryString, content string) *apitest.Response {
	return f.admin.Upload(importPath+queryString, "Members.csv", []byte(content))
}

func (f *fixture) importRoster(content string) openapi.RosterReport {
	return apitest.Decode[openapi.RosterReport](f.sendRoster("", content), http.StatusOK)
}

func (f *fixture) previewRoster(content string) openapi.RosterReport {
	return apitest.Decode[openapi.RosterReport](f.sendRoster("?dryRun=true", content), http.StatusOK)
}

func (f *fixture) findAccount(email string) user.User {
	var account user.User
	require.NoError(f.t, f.DB.Session(f.t.Context()).Select(user.Columns).Take(&account, "email = ?", email).Error)
	return account
}
