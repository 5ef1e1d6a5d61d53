package submission_test

import (
	"encoding/csv"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/audit"
	"riverpost/server/internal/form"
	"riverpost/server/internal/form/formtest"
	"riverpost/server/internal/submission"
)

// exportColumns returns the cells of an export by heading.
func exportColumns(t *testing.T, admin *apitest.Client, queryString string) map[string][]string {
	t.Helper()
	response := admin.Get("/admin/submissions/export?" + queryString)
	response.RequireStatus(http.StatusOK)
	content, hasByteOrderMark := strings.CutPrefix(string(response.Body), "\uFEFF")
	require.True(t, hasByteOrderMark, "Excel needs a byte-order mark to decode UTF-8")
	rows, err := csv.NewReader(strings.NewReader(content)).ReadAll()
	require.NoError(t, err)

	columns := map[string][]string{}
	for _, row := range rows[1:] {
		for index, heading := range rows[0] {
			columns[heading] = append(columns[heading], row[index])
		}
	}
	return columns
}

func TestExportDescribesASubmissionInTheCommunityTimeZone(t *testing.T) {
	t.Parallel()
	f := newFixture(t, signedForm)
	f.Clock.Set(time.Date(2026, time.July, 2, 3, 30, 0, 0, time.UTC))
	signedAt := apitest.Object{"signedAt": f.Clock.Now().Add(-time.Hour)}
	f.submitForm(withAnswer("letter", f.uploadImage()), withSignature(f.uploadImage()), signedAt)
	f.setStatus(submission.StatusInReview)

	assert.Equal(t, map[string][]string{
		"Number":       {"1001"},
		"Form":         {"Medical travel"},
		"Form version": {"1"},
		"Submitted by": {f.member.User.GetName()},
		"Email":        {f.member.User.Email},
		"Status":       {"In review"},
		"Submitted":    {"2026-07-01 20:30"},
		"Signed":       {"2026-07-01 19:30"},
		"Comment":      {"Please add your letter."},
		"Notes":        {""},
		"Letter":       {"Letter.png"},
	}, exportColumns(t, f.reviewer, ""))
}

func TestRemovedOptionStaysInReviewAndExport(t *testing.T) {
	t.Parallel()
	f := newFixture(t, withFields(newTravelField("Bus", "Ferry")))
	formtest.Submit(f.member, f.formID, apitest.Object{"travel": "Bus"})
	f.submitForm(withAnswer("travel", "Ferry"))

	f.updateForm(withFields(newTravelField("Bus")))

	reviewed := f.getForReview()
	assert.Equal(t, "Ferry", reviewed.Answers["travel"])
	assert.Equal(t, []string{"Bus", "Ferry"}, reviewed.Form.Fields[0].Options)
	assert.Equal(t, []string{"Bus", "Ferry"}, exportColumns(t, f.reviewer, "")["Travel"])
}

func TestExportHasColumnsForRemovedAndAddedFields(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	f.submitForm(withNotes("Walker"))
	f.updateForm(withFields(newTravelField("Bus")))
	formtest.Submit(f.member, f.formID, apitest.Object{"travel": "Bus"})

	columns := exportColumns(t, f.reviewer, "")

	assert.Equal(t, []string{"Walker", ""}, columns["Notes"])
	assert.Equal(t, []string{"", "Bus"}, columns["Travel"])
}

func TestHeadingOfARewordedFieldHasBothLabels(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	f.submitForm(withNotes("Walker"))
	f.updateForm(withFields(form.Field{Key: "notes", Label: "Mobility aids", Type: form.TypeText}))
	formtest.Submit(f.member, f.formID, apitest.Object{"notes": "Cane"})

	assert.Equal(t, []string{"Walker", "Cane"}, exportColumns(t, f.reviewer, "")["Mobility aids (earlier: Notes)"])
}

func TestExportOfSeveralFormsSeparatesTheirColumns(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	f.submitForm(withNotes("Walker"))
	formtest.Submit(f.member, formtest.Create(f.reviewer, apitest.Object{"title": "Housing"}).ID, apitest.Object{"notes": "Roof"})

	columns := exportColumns(t, f.reviewer, "")

	assert.Equal(t, []string{"Walker", ""}, columns["Medical travel: Notes"])
	assert.Equal(t, []string{"", "Roof"}, columns["Housing: Notes"])
}

func TestExportKeepsCombiningMarks(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	f.submitForm(withNotes("Nəxʷsƛ̕ay̓əmúcən"))

	assert.Equal(t, []string{"Nəxʷsƛ̕ay̓əmúcən"}, exportColumns(t, f.reviewer, "")["Notes"])
}

func TestExportWritesAFormulaAsText(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	f.submitForm(withNotes("=1+1"))

	assert.Equal(t, []string{"'=1+1"}, exportColumns(t, f.reviewer, "")["Notes"])
}

func TestExportHasOnlyTheLatestRevision(t *testing.T) {
	t.Parallel()
	f := newFixtureWithStatus(t, submission.StatusReturned)
	f.submitForm(withNotes("Corrected"))

	assert.Equal(t, []string{"Corrected"}, exportColumns(t, f.reviewer, "")["Notes"])
}

func TestExportAppliesTheListFilter(t *testing.T) {
	t.Parallel()
	f := newFixtureWithStatus(t, submission.StatusAccepted)
	f.submitLater(f.member, f.formID)

	assert.Equal(t, []string{"1001"}, exportColumns(t, f.reviewer, "status=accepted")["Number"])
}

func TestExportIsAuditedWithItsRowCount(t *testing.T) {
	t.Parallel()
	f := newFixtureWithStatus(t, submission.StatusSubmitted)

	exportColumns(t, f.reviewer, "formId="+f.formID.String())

	event := f.RequireAuditEvent(submission.ActionExported)
	assert.Equal(t, &f.formID, event.TargetID)
	assert.Equal(t, audit.Details{"rowCount": 1.0}, event.Details)
}
