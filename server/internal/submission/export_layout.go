package submission

import (
	"cmp"
	"fmt"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"

	"riverpost/server/internal/csvexport"
	"riverpost/server/internal/file"
	"riverpost/server/internal/form"
	"riverpost/server/internal/signature"
)

var fixedHeadings = []string{
	"Number", "Form", "Form version", "Submitted by", "Email", "Status", "Submitted", "Signed", "Comment",
}

type exportRow struct {
	ReferenceNumber int64
	Status          Status
	SubmittedAt     time.Time
	AdminComment    string
	UserName        string
	Email           string
	FormID          uuid.UUID
	FormVersion     int
	Answers         form.Answers         `gorm:"serializer:json"`
	Signature       *signature.Signature `gorm:"serializer:json"`
	FileNames       map[uuid.UUID]string `gorm:"serializer:json"`
}

// columnKey identifies a field across the versions of its form.
type columnKey struct {
	formID   uuid.UUID
	fieldKey string
}

// exportLayout assigns each field of the exported versions to a column.
type exportLayout struct {
	header        []string
	columnIndexes map[columnKey]int
	versions      map[form.VersionKey]form.Version
	location      *time.Location
}

// newExportLayout orders each form's columns like its latest version, followed by the fields that
// only earlier versions have.
func newExportLayout(versions []form.Version, location *time.Location) exportLayout {
	slices.SortFunc(versions, func(first, second form.Version) int {
		return cmp.Or(slices.Compare(first.FormID[:], second.FormID[:]), cmp.Compare(second.Number, first.Number))
	})
	layout := exportLayout{
		header:        slices.Clone(fixedHeadings),
		columnIndexes: map[columnKey]int{},
		versions:      map[form.VersionKey]form.Version{},
		location:      location,
	}
	titles := map[uuid.UUID]string{}
	for _, version := range versions {
		layout.versions[version.VersionKey] = version
		titles[version.FormID] = cmp.Or(titles[version.FormID], version.Title)
	}

	keys, labels := collectLabels(versions)
	for _, key := range keys {
		heading := formatHeading(labels[key])
		if len(titles) > 1 {
			heading = titles[key.formID] + ": " + heading
		}
		layout.columnIndexes[key] = len(layout.header)
		layout.header = append(layout.header, heading)
	}
	return layout
}

// collectLabels returns the distinct fields of versions in order, and the distinct labels of each.
func collectLabels(versions []form.Version) ([]columnKey, map[columnKey][]string) {
	var keys []columnKey
	labels := map[columnKey][]string{}
	for _, version := range versions {
		for _, field := range version.Fields {
			key := columnKey{formID: version.FormID, fieldKey: field.Key}
			if labels[key] == nil {
				keys = append(keys, key)
			}
			if !slices.Contains(labels[key], field.Label) {
				labels[key] = append(labels[key], field.Label)
			}
		}
	}
	return keys, labels
}

// formatHeading names every wording of a question, because some rows answer an earlier one.
func formatHeading(labels []string) string {
	if len(labels) == 1 {
		return labels[0]
	}
	return fmt.Sprintf("%s (earlier: %s)", labels[0], strings.Join(labels[1:], "; "))
}

func (l exportLayout) formatRow(row exportRow) []string {
	version := l.versions[form.VersionKey{FormID: row.FormID, Number: row.FormVersion}]
	signedAt := ""
	if row.Signature != nil {
		signedAt = row.Signature.SignedAt.In(l.location).Format(csvexport.TimeLayout)
	}
	cells := make([]string, len(l.header))
	copy(cells, []string{
		strconv.FormatInt(row.ReferenceNumber, 10), version.Title, strconv.Itoa(version.Number), row.UserName, row.Email,
		row.Status.GetLabel(), row.SubmittedAt.In(l.location).Format(csvexport.TimeLayout), signedAt, row.AdminComment,
	})

	fileNames := make(map[string]string, len(row.FileNames))
	for fileID, name := range row.FileNames {
		fileNames[file.FormatPath(fileID)] = name
	}
	for _, field := range version.Fields {
		index := l.columnIndexes[columnKey{formID: row.FormID, fieldKey: field.Key}]
		cells[index] = field.FormatAnswer(row.Answers[field.Key], fileNames)
	}
	return cells
}
