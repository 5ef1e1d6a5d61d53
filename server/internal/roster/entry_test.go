package roster_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/roster"
)

func TestInvalidRowIsSkippedWithItsReason(t *testing.T) {
	reasonsByRow := map[string]roster.Reason{
		",Ann Paul,,":                                  roster.ReasonMissingEmail,
		"ann at example.org,,,":                        roster.ReasonInvalidEmail,
		"ann@example.org; bob@example.org,,,":          roster.ReasonInvalidEmail,
		"ann@example.org,,ask her son,":                roster.ReasonInvalidPhone,
		"ann@example.org,,2.50556E+09,":                roster.ReasonInvalidPhone,
		"ann@example.org,Paul, Ann,2505550100,Elders":  roster.ReasonExtraCells,
		"ann@example.org," + strings.Repeat("ᐊ", 101):  roster.ReasonNameTooLong,
		"ann@example.org,,," + strings.Repeat("ᐊ", 61): roster.ReasonGroupNameTooLong,
	}
	for invalidRow, expectedReason := range reasonsByRow {
		t.Run(string(expectedReason), func(t *testing.T) {
			parsed := parseContent(t, cleanCSV+invalidRow)

			require.Len(t, parsed.Skipped, 1)
			assert.Equal(t, expectedReason, parsed.Skipped[0].Reason)
			assert.Equal(t, 4, parsed.Skipped[0].RowNumber)
		})
	}
}

func TestSharedEmailIsReportedOnEachOfItsRows(t *testing.T) {
	parsed := parseContent(t, "email,name\nhome@example.org,Ann\nHOME@example.org,Bob\n")

	assert.Empty(t, parsed.Entries)
	assert.Equal(t, []roster.SkippedRow{
		{RowNumber: 2, Reason: roster.ReasonSharedEmail, DisplayName: "Ann", Value: "home@example.org", OtherRowNumber: 3},
		{RowNumber: 3, Reason: roster.ReasonSharedEmail, DisplayName: "Bob", Value: "home@example.org", OtherRowNumber: 2},
	}, parsed.Skipped)
}

func TestPersonListedTwiceGetsGroupsOfBothRows(t *testing.T) {
	parsed := parseContent(t, "email,name,group\nann@example.org,Ann,Elders\nann@example.org,Ann,Staff\n")

	require.Len(t, parsed.Entries, 1)
	assert.Equal(t, []string{"Elders", "Staff"}, parsed.Entries[0].GroupNames)
	assert.Equal(t, roster.ReasonDuplicateRow, parsed.Skipped[0].Reason)
}

func TestNameColumnsAreCombined(t *testing.T) {
	cellsByHeadings := map[string]string{
		"First name,Last name":           "Ann,Paul",
		"Surname,Given names":            "Paul,Ann",
		"Name,Last name":                 "Ann,Paul",
		"Name,Surname":                   "Ann Paul,Paul",
		"Full name,First name,Last name": "Ann Paul,Annabelle,Paul",
	}
	for headings, cells := range cellsByHeadings {
		t.Run(headings, func(t *testing.T) {
			entries := parseEntries(t, "Email,"+headings+"\nann@example.org,"+cells)

			assert.Equal(t, "Ann Paul", entries[0].DisplayName)
		})
	}
}

func TestUnknownColumnIsReportedAndNotRead(t *testing.T) {
	parsed := parseContent(t, "Email,Emergency contact phone\nann@example.org,2505550100\n")

	assert.Equal(t, []string{"Emergency contact phone"}, parsed.IgnoredColumns)
	assert.Empty(t, parsed.Entries[0].Phone)
}
