package submission

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"riverpost/server/internal/database"
	"riverpost/server/internal/file"
	"riverpost/server/internal/form"
	"riverpost/server/internal/signature"
	"riverpost/server/internal/user"
)

// Detail is a Submission with everything that is needed to display it.
type Detail struct {
	Submission
	// Form and Answers are those of the draft if there is one, and else of the latest revision.
	Form    form.Version
	Answers form.Answers
	// Files are those that Answers and Revisions refer to.
	Files []file.File
	// Revisions and History are ordered oldest first.
	Revisions []Revision
	History   []Event
}

// GetSignature returns the signature block that signs d.Answers, or nil. A draft has none.
func (d Detail) GetSignature() *signature.Signature {
	if d.Draft.Exists() {
		return nil
	}
	return d.Revisions[len(d.Revisions)-1].Signature
}

// loadDetails costs four queries, whatever the length of submissions.
func (s *Service) loadDetails(ctx context.Context, submissions []Submission) ([]Detail, error) {
	ids := make(database.UUIDArray, len(submissions))
	for index, row := range submissions {
		ids[index] = row.ID
	}
	revisions, err := s.loadRevisions(ctx, ids)
	if err != nil {
		return nil, err
	}
	events, err := s.loadEvents(ctx, ids)
	if err != nil {
		return nil, err
	}

	details := make([]Detail, len(submissions))
	for index, row := range submissions {
		details[index] = Detail{Submission: row, Revisions: revisions[row.ID], History: events[row.ID]}
	}
	if err := s.loadFormVersions(ctx, details); err != nil {
		return nil, err
	}
	return details, s.loadFiles(ctx, details)
}

func (s *Service) loadRevisions(ctx context.Context, submissionIDs database.UUIDArray) (map[uuid.UUID][]Revision, error) {
	var revisions []Revision
	if err := s.DB.Session(ctx).Order("number").Find(&revisions, "submission_id = ANY(?)", submissionIDs).Error; err != nil {
		return nil, fmt.Errorf("load revisions: %w", err)
	}
	return groupByID(revisions, func(revision Revision) uuid.UUID { return revision.SubmissionID }), nil
}

func (s *Service) loadEvents(ctx context.Context, submissionIDs database.UUIDArray) (map[uuid.UUID][]Event, error) {
	var events []Event
	err := s.DB.Session(ctx).Select("submission_events.*, "+user.NameColumn+" AS author_name").
		Joins("LEFT JOIN users ON users.id = submission_events.author_id").
		Order("submission_events.id").Find(&events, "submission_id = ANY(?)", submissionIDs).Error
	if err != nil {
		return nil, fmt.Errorf("load history: %w", err)
	}
	return groupByID(events, func(event Event) uuid.UUID { return event.SubmissionID }), nil
}

// loadFormVersions sets Form and Answers of details, and Form of their revisions.
func (s *Service) loadFormVersions(ctx context.Context, details []Detail) error {
	var keys []form.VersionKey
	for _, detail := range details {
		currentKey, _ := detail.getCurrentAnswers()
		keys = append(keys, currentKey)
		for _, revision := range detail.Revisions {
			keys = append(keys, revision.getVersionKey())
		}
	}
	versions, err := s.Forms.GetVersions(ctx, keys)
	if err != nil {
		return err
	}
	for index, detail := range details {
		currentKey, answers := detail.getCurrentAnswers()
		details[index].Form, details[index].Answers = versions[currentKey], answers
		for revisionIndex, revision := range detail.Revisions {
			detail.Revisions[revisionIndex].Form = versions[revision.getVersionKey()]
		}
	}
	return nil
}

func (s *Service) loadFiles(ctx context.Context, details []Detail) error {
	var fileIDs []uuid.UUID
	for _, detail := range details {
		fileIDs = append(fileIDs, detail.listFileIDs()...)
	}
	files, err := s.Files.GetFiles(ctx, fileIDs)
	if err != nil {
		return err
	}
	for index, detail := range details {
		for _, fileID := range detail.listFileIDs() {
			details[index].Files = append(details[index].Files, files[fileID])
		}
	}
	return nil
}

func (d Detail) getCurrentAnswers() (form.VersionKey, form.Answers) {
	if d.Draft.Exists() {
		return form.VersionKey{FormID: d.FormID, Number: *d.Draft.FormVersion}, d.Draft.Answers
	}
	latest := d.Revisions[len(d.Revisions)-1]
	return latest.getVersionKey(), latest.Answers
}

// listFileIDs returns distinct ids in a stable order, which keeps the ETag of a response stable.
func (d Detail) listFileIDs() []uuid.UUID {
	fileIDs := listAttachmentIDs(d.Form.Fields, d.Answers)
	for _, revision := range d.Revisions {
		fileIDs = append(fileIDs, revision.listFileIDs()...)
	}
	slices.SortFunc(fileIDs, func(first, second uuid.UUID) int { return slices.Compare(first[:], second[:]) })
	return slices.Compact(fileIDs)
}

func groupByID[T any](rows []T, getID func(T) uuid.UUID) map[uuid.UUID][]T {
	groups := map[uuid.UUID][]T{}
	for _, row := range rows {
		groups[getID(row)] = append(groups[getID(row)], row)
	}
	return groups
}
