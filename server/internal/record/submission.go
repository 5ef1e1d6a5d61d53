package record

import (
	"bytes"
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"riverpost/server/internal/file"
	"riverpost/server/internal/form"
	"riverpost/server/internal/submission"
	"riverpost/server/internal/user"
)

// RenderSubmission returns the record of a submission that actor owns or reviews. It has every
// revision, the latest first.
func (s *Service) RenderSubmission(ctx context.Context, actor user.User, id uuid.UUID) (*bytes.Buffer, error) {
	detail, err := s.Submissions.GetSubmitted(ctx, actor, id)
	if err != nil {
		return nil, err
	}
	owner, err := user.Find(ctx, s.DB, detail.UserID)
	if err != nil {
		return nil, err
	}
	b, err := s.newBuilder(ctx)
	if err != nil {
		return nil, err
	}

	sections := []section{{Rows: []row{
		{Label: "Reference", Text: fmt.Sprintf("No. %d", *detail.ReferenceNumber)},
		buildPersonRow("Submitted by", owner),
		{Label: "Status", Text: detail.Status.GetLabel()},
	}}}
	for _, revision := range slices.Backward(detail.Revisions) {
		rows, err := b.buildRevisionRows(ctx, revision, detail.Files)
		if err != nil {
			return nil, err
		}
		heading := formatRevisionHeading(revision, len(detail.Revisions))
		sections = append(sections, section{Heading: heading, Description: revision.Form.Description, Rows: rows})
	}
	sections = append(sections, b.buildSubmissionHistory(detail.History))
	return s.renderPage(ctx, b, page{Kind: "Record of a submitted form", Title: detail.Form.Title, Sections: sections})
}

func formatRevisionHeading(revision submission.Revision, revisionCount int) string {
	switch {
	case revisionCount == 1:
		return "Answers"
	case revision.Number == revisionCount:
		return fmt.Sprintf("Latest answers (version %d)", revision.Number)
	default:
		return fmt.Sprintf("Earlier answers (version %d): %s", revision.Number, revision.Form.Title)
	}
}

func (b builder) buildRevisionRows(ctx context.Context, revision submission.Revision, files []file.File) ([]row, error) {
	var rows []row
	for _, field := range form.ListShownFields(revision.Form.Fields, revision.Answers) {
		answerRow, err := b.buildAnswerRow(ctx, field, revision, files)
		if err != nil {
			return nil, err
		}
		answerRow.HelpText = field.HelpText
		rows = append(rows, answerRow)
	}
	signatureRow, err := b.buildSignatureRow(ctx, "Signature", revision.Signature)
	if err != nil {
		return nil, err
	}
	return append(rows,
		signatureRow,
		row{Label: "Received", Text: b.formatTime(revision.ReceivedAt)},
		row{Label: "Fingerprint", Note: "Covers the questions, answers, attached files and signatures.", SHA256: revision.SHA256},
	), nil
}

func (b builder) buildAnswerRow(ctx context.Context, field form.Field, revision submission.Revision, files []file.File) (row, error) {
	answer, isAnswered := revision.Answers[field.Key]
	switch {
	case !isAnswered:
		return row{Label: field.Label, Note: "No answer"}, nil
	case field.Type == form.TypeSignature:
		return b.buildSignatureRow(ctx, field.Label, new(revision.FieldSignatures[field.Key]))
	case field.Type == form.TypeFile:
		index := slices.IndexFunc(files, func(storedFile file.File) bool { return storedFile.Path() == answer })
		return b.buildFileRow(field.Label, files[index])
	case field.Type == form.TypeDate:
		date, err := time.Parse(time.DateOnly, field.FormatAnswer(answer, nil))
		return row{Label: field.Label, Text: date.Format(dateLayout)}, err
	default:
		return row{Label: field.Label, Text: field.FormatAnswer(answer, nil)}, nil
	}
}

func (b builder) buildSubmissionHistory(events []submission.Event) section {
	rows := make([]row, len(events))
	for index, event := range events {
		var lines []string
		if event.Status != nil {
			lines = append(lines, event.Status.GetLabel())
		}
		if event.Comment != nil {
			lines = append(lines, "Comment: "+*event.Comment)
		}
		rows[index] = row{Label: b.formatTime(event.CreatedAt), Text: strings.Join(lines, "\n"), Note: formatAuthor(event.AuthorName)}
	}
	return section{Heading: "History", Rows: rows}
}
