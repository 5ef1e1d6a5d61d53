package submission

import (
	"context"
	"fmt"
	"io"
	"maps"
	"slices"

	"gorm.io/gorm"

	"riverpost/server/internal/audit"
	"riverpost/server/internal/csvexport"
	"riverpost/server/internal/database"
	"riverpost/server/internal/form"
	"riverpost/server/internal/user"
)

const exportColumns = "submissions.reference_number, submissions.status, submissions.submitted_at, " +
	"submissions.admin_comment, " + user.NameColumn + ` AS user_name, users.email, submissions.form_id,
	submission_revisions.form_version, submission_revisions.answers, submission_revisions.signature,
	(SELECT jsonb_object_agg(files.id, files.file_name)
		FROM submission_files JOIN files ON files.id = submission_files.file_id
		WHERE submission_files.submission_id = submissions.id) AS file_names`

// ExportCSV writes the latest revision of each submission that matches filter among those that
// actor reviews, oldest first. It holds one row in memory at a time. The audit event commits
// before the first byte, so an interrupted download is recorded too.
func (s *Service) ExportCSV(ctx context.Context, actor user.User, filter Filter, output io.Writer) error {
	if err := s.auditExport(ctx, actor, filter); err != nil {
		return err
	}
	return s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		// With one snapshot for the header and the rows, no row has a field without a column.
		if err := s.DB.Session(ctx).Exec("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY").Error; err != nil {
			return fmt.Errorf("set isolation level: %w", err)
		}
		query := filter.addConditions(s.selectReviewable(ctx, actor)).Joins(latestRevisionJoin).Session(&gorm.Session{})
		layout, err := s.loadExportLayout(ctx, query)
		if err != nil {
			return err
		}
		return writeRows(query, layout, output)
	})
}

func (s *Service) auditExport(ctx context.Context, actor user.User, filter Filter) error {
	var rowCount int64
	if err := filter.addConditions(s.selectReviewable(ctx, actor)).Count(&rowCount).Error; err != nil {
		return fmt.Errorf("count submissions to export: %w", err)
	}
	entry := audit.Entry{Action: ActionExported, Details: audit.Details{"rowCount": rowCount}}
	if filter.FormID != nil {
		entry.TargetID = *filter.FormID
	}
	return s.Audit.RecordEvent(ctx, actor, entry)
}

func (s *Service) loadExportLayout(ctx context.Context, query *gorm.DB) (exportLayout, error) {
	var keys []form.VersionKey
	err := query.Select("DISTINCT submissions.form_id, submission_revisions.form_version AS number").Scan(&keys).Error
	if err != nil {
		return exportLayout{}, fmt.Errorf("list form versions to export: %w", err)
	}
	versions, err := s.Forms.GetVersions(ctx, keys)
	if err != nil {
		return exportLayout{}, err
	}
	location, err := s.Community.GetLocation(ctx)
	if err != nil {
		return exportLayout{}, err
	}
	return newExportLayout(slices.Collect(maps.Values(versions)), location), nil
}

func writeRows(query *gorm.DB, layout exportLayout, output io.Writer) error {
	writer, err := csvexport.NewWriter(output, layout.header)
	if err != nil {
		return err
	}
	query = query.Select(exportColumns).Joins(ownerJoin).Order("submissions.reference_number")
	err = database.ForEachRow(query, func(row exportRow) error { return writer.WriteRow(layout.formatRow(row)) })
	if err != nil {
		return fmt.Errorf("export submissions: %w", err)
	}
	return writer.Flush()
}
