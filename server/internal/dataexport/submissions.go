package dataexport

import (
	"context"
	"time"

	"github.com/google/uuid"

	"riverpost/server/internal/file"
	"riverpost/server/internal/form"
	"riverpost/server/internal/signature"
	"riverpost/server/internal/submission"
)

// Submission is a draft or a submitted form. DraftAnswers is nil in an admin's copy.
type Submission struct {
	ID              uuid.UUID         `json:"id"`
	FormTitle       string            `json:"formTitle"`
	ReferenceNumber *int64            `json:"referenceNumber"`
	Status          submission.Status `json:"status"`
	DraftAnswers    []Answer          `json:"draftAnswers"`
	Revisions       []Revision        `json:"revisions"`
	History         []Event           `json:"history"`
}

// Revision is what the user sent in one submit.
type Revision struct {
	ReceivedAt time.Time            `json:"receivedAt"`
	Answers    []Answer             `json:"answers"`
	Signature  *signature.Signature `json:"signature"`
	SHA256     string               `json:"sha256"`
}

// Event is a status change, a comment or both.
type Event struct {
	Status    *submission.Status `json:"status"`
	Comment   *string            `json:"comment"`
	CreatedAt time.Time          `json:"createdAt"`
}

// Answer is one answered field. Value is as stored, and Text is for people.
type Answer struct {
	Key    string     `json:"key"`
	Label  string     `json:"label"`
	Value  any        `json:"value"`
	Text   string     `json:"-"`
	FileID *uuid.UUID `json:"fileId,omitempty"`
}

func (c *collector) collectSubmissions(ctx context.Context) error {
	details, err := c.Submissions.ListByUser(ctx, c.actor, c.subject.ID)
	if err != nil {
		return err
	}
	c.export.Submissions = make([]Submission, len(details))
	for index, detail := range details {
		c.export.Submissions[index] = convertSubmission(detail)
		for _, storedFile := range detail.Files {
			c.addFiles(&storedFile.ID)
		}
	}
	return nil
}

func convertSubmission(detail submission.Detail) Submission {
	converted := Submission{
		ID:              detail.ID,
		FormTitle:       detail.Form.Title,
		ReferenceNumber: detail.ReferenceNumber,
		Status:          detail.Status,
		Revisions:       make([]Revision, len(detail.Revisions)),
		History:         make([]Event, len(detail.History)),
	}
	if detail.Draft.Exists() {
		converted.DraftAnswers = convertAnswers(detail.Form.Fields, detail.Answers)
	}
	for index, revision := range detail.Revisions {
		converted.Revisions[index] = Revision{
			ReceivedAt: revision.ReceivedAt,
			Answers:    convertAnswers(revision.Form.Fields, revision.Answers),
			Signature:  revision.Signature,
			SHA256:     revision.SHA256,
		}
	}
	for index, event := range detail.History {
		converted.History[index] = Event{Status: event.Status, Comment: event.Comment, CreatedAt: event.CreatedAt}
	}
	return converted
}

func convertAnswers(fields []form.Field, values form.Answers) []Answer {
	answers := []Answer{}
	for _, field := range fields {
		value, isAnswered := values[field.Key]
		if !isAnswered {
			continue
		}
		answers = append(answers, Answer{
			Key: field.Key, Label: field.Label, Value: value, Text: field.FormatAnswer(value, nil), FileID: getFileID(field, value),
		})
	}
	return answers
}

// getFileID returns nil unless value is the answer to a file or signature field.
func getFileID(field form.Field, value any) *uuid.UUID {
	path, _ := value.(string)
	fileID, err := file.ParsePath(field.Key, path)
	if err != nil || (field.Type != form.TypeFile && field.Type != form.TypeSignature) {
		return nil
	}
	return &fileID
}
