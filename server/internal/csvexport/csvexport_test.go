package csvexport_test

import (
	"encoding/csv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/csvexport"
)

func exportRow(t *testing.T, cells ...string) string {
	t.Helper()
	var output strings.Builder
	writer, err := csvexport.NewWriter(&output, cells)
	require.NoError(t, err)
	require.NoError(t, writer.Flush())
	return output.String()
}

func parseRow(t *testing.T, content string) []string {
	t.Helper()
	cells, err := csv.NewReader(strings.NewReader(strings.TrimPrefix(content, "\uFEFF"))).Read()
	require.NoError(t, err)
	return cells
}

func TestOutputIsUTF8WithByteOrderMarkAndCRLF(t *testing.T) {
	assert.Equal(t, "\xEF\xBB\xBFName,Nəxʷsƛ̕ay̓əmúcən\r\n", exportRow(t, "Name", "Nəxʷsƛ̕ay̓əmúcən"))
}

func TestFormulaBecomesText(t *testing.T) {
	for _, formula := range []string{"=1+1", "+1+1", "-1+1", "@SUM(A1)", "\t=1+1", "＝1+1"} {
		assert.Equal(t, []string{"'" + formula}, parseRow(t, exportRow(t, formula)))
	}
}

func TestOtherCellsAreUnchanged(t *testing.T) {
	cells := []string{"", "-12.5", `Joe, "Mary"`, "line one\nline two", "a=b"}

	assert.Equal(t, cells, parseRow(t, exportRow(t, cells...)))
}

func TestRowsReachTheOutputBeforeFlush(t *testing.T) {
	var output strings.Builder
	writer, err := csvexport.NewWriter(&output, []string{"Answer"})
	require.NoError(t, err)

	for range 10_000 {
		require.NoError(t, writer.WriteRow([]string{"Ferry"}))
	}

	assert.Greater(t, strings.Count(output.String(), "Ferry"), 9_000)
}
