package emergency

import (
	"context"
	"fmt"
	"io"
	"time"

	"riverpost/server/internal/audit"
	"riverpost/server/internal/csvexport"
	"riverpost/server/internal/database"
	"riverpost/server/internal/item"
	"riverpost/server/internal/user"
)

const exportOrder = "CASE check_ins.status WHEN 'need_help' THEN 0 WHEN 'safe' THEN 2 ELSE 1 END, users.search_text"

var exportHeader = []string{"Name", "Email", "Phone", "Answer", "Note", "Answered at", "Recorded by staff"}

var statusLabels = map[Status]string{StatusSafe: "Safe", StatusNeedHelp: "Needs help", StatusNoAnswer: "No answer"}

// ExportCSV writes the check-in list of alert: those who need help, those who have not answered,
// then those who are safe. It holds one row in memory at a time. The audit event commits before
// the first byte, so an interrupted download is recorded too.
func (s *Service) ExportCSV(ctx context.Context, actor user.User, alert item.Item, output io.Writer) error {
	var rowCount int64
	if err := s.selectRespondents(ctx, alert).Count(&rowCount).Error; err != nil {
		return fmt.Errorf("count respondents to export: %w", err)
	}
	entry := audit.Entry{Action: ActionCheckInsExported, TargetID: alert.ID, Details: audit.Details{"rowCount": rowCount}}
	if err := s.Audit.RecordEvent(ctx, actor, entry); err != nil {
		return err
	}
	writer, err := csvexport.NewWriter(output, exportHeader)
	if err != nil {
		return err
	}
	if err := s.writeRespondents(ctx, alert, writer); err != nil {
		return fmt.Errorf("export respondents of alert %s: %w", alert.ID, err)
	}
	return writer.Flush()
}

func (s *Service) writeRespondents(ctx context.Context, alert item.Item, writer *csvexport.Writer) error {
	location, err := s.Community.GetLocation(ctx)
	if err != nil {
		return err
	}
	query := s.selectRespondents(ctx, alert).Select(respondentColumns).Order(exportOrder)
	return database.ForEachRow(query, func(respondent Respondent) error {
		return writer.WriteRow(formatExportRow(respondent, location))
	})
}

func formatExportRow(respondent Respondent, location *time.Location) []string {
	var phone, answeredAt, recordedByStaff string
	if respondent.Phone != nil {
		phone = *respondent.Phone
	}
	if respondent.Status != StatusNoAnswer {
		answeredAt = respondent.AnsweredAt.In(location).Format(csvexport.TimeLayout)
	}
	if respondent.IsRecordedByAdmin {
		recordedByStaff = "Yes"
	}
	return []string{
		respondent.DisplayName, respondent.Email, phone,
		statusLabels[respondent.Status], respondent.Note, answeredAt, recordedByStaff,
	}
}
