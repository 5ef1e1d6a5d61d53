package roster

import (
	"maps"
	"slices"
)

// The lists of a Report are truncated, so that it loads on a slow connection.
const (
	maxListedChanges     = 100
	maxListedSkippedRows = 500
	maxListedNames       = 50
)

// Report describes an import. Its counts are complete, and its lists hold the first rows.
type Report struct {
	CreatedCount   int
	UpdatedCount   int
	UnchangedCount int
	SkippedCount   int
	Created        []Change
	Updated        []Change
	Skipped        []SkippedRow
	NewGroups      []NewGroup
	IgnoredColumns []string
	IgnoredSheets  []string
}

// NewGroup is a group that the import creates.
type NewGroup struct {
	Name        string
	MemberCount int
}

func buildReport(parsed Roster, changes plan) Report {
	report := Report{
		CreatedCount:   len(changes.creations),
		UpdatedCount:   len(changes.updates),
		UnchangedCount: len(parsed.Entries) - len(changes.creations) - len(changes.updates),
		SkippedCount:   len(parsed.Skipped),
		Created:        truncateList(changes.creations, maxListedChanges),
		Updated:        truncateList(changes.updates, maxListedChanges),
		Skipped:        truncateList(parsed.Skipped, maxListedSkippedRows),
		IgnoredColumns: truncateList(parsed.IgnoredColumns, maxListedNames),
		IgnoredSheets:  truncateList(parsed.IgnoredSheets, maxListedNames),
	}
	for _, name := range slices.Sorted(maps.Keys(changes.newGroupSizes)) {
		report.NewGroups = append(report.NewGroups, NewGroup{Name: name, MemberCount: changes.newGroupSizes[name]})
	}
	return report
}

func truncateList[T any](values []T, maxCount int) []T {
	return append([]T{}, values[:min(len(values), maxCount)]...)
}
