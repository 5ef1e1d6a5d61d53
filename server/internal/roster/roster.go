// Package roster creates and updates accounts from a spreadsheet of the community's members.
//
// Parse converts a file to entries, a plan compares those with the database, and ImportRoster writes the
// plan. An import only adds: it never changes a role, clears a value or removes anything.
package roster

import (
	"context"
	"io"
	"slices"

	"github.com/google/uuid"

	"riverpost/server/internal/audit"
	"riverpost/server/internal/clock"
	"riverpost/server/internal/database"
	"riverpost/server/internal/file"
	"riverpost/server/internal/notification"
	"riverpost/server/internal/user"
)

// ActionImported is the audit action of an import that changed something.
const ActionImported audit.Action = "roster_imported"

// Service previews and imports rosters.
type Service struct {
	DB       *database.DB
	Clock    clock.Clock
	Notifier *notification.Notifier
	Audit    *audit.Service
}

// PreviewImport returns the report that ImportRoster would return, and changes nothing.
func (s *Service) PreviewImport(ctx context.Context, upload io.Reader) (Report, error) {
	parsed, err := parseUpload(upload)
	if err != nil {
		return Report{}, err
	}
	changes, err := s.buildPlan(ctx, parsed.Entries)
	return buildReport(parsed, changes), err
}

// ImportRoster applies the valid rows of upload in one transaction.
func (s *Service) ImportRoster(ctx context.Context, actor user.User, upload io.Reader) (Report, error) {
	parsed, err := parseUpload(upload)
	if err != nil {
		return Report{}, err
	}
	var changes plan
	err = s.DB.RunInTransaction(ctx, func(ctx context.Context) (err error) {
		// Concurrent imports would lock the same accounts in different orders.
		if err := s.DB.Lock(ctx, "roster"); err != nil {
			return err
		}
		if changes, err = s.buildPlan(ctx, parsed.Entries); err != nil {
			return err
		}
		return s.applyPlan(ctx, actor, changes, len(parsed.Skipped))
	})
	return buildReport(parsed, changes), err
}

func parseUpload(upload io.Reader) (Roster, error) {
	content, err := io.ReadAll(io.LimitReader(upload, file.MaxSizeBytes+1))
	if err != nil {
		return Roster{}, file.ErrIncompleteUpload.WithCause(err)
	}
	if len(content) > file.MaxSizeBytes {
		return Roster{}, file.ErrTooLarge
	}
	return Parse(content)
}

func (s *Service) applyPlan(ctx context.Context, actor user.User, changes plan, skippedCount int) error {
	allChanges := slices.Concat(changes.creations, changes.updates)
	if len(allChanges) == 0 {
		return nil
	}
	if err := s.writeAccounts(ctx, allChanges); err != nil {
		return err
	}
	if err := s.writeGroups(ctx, changes.newGroupSizes); err != nil {
		return err
	}
	if err := s.writeMemberships(ctx, allChanges); err != nil {
		return err
	}
	if err := s.announceChanges(ctx, changes.updates); err != nil {
		return err
	}
	return s.Audit.RecordEvent(ctx, actor, audit.Entry{Action: ActionImported, Details: audit.Details{
		"createdCount":  len(changes.creations),
		"updatedCount":  len(changes.updates),
		"skippedCount":  skippedCount,
		"newGroupCount": len(changes.newGroupSizes),
	}})
}

func (s *Service) announceChanges(ctx context.Context, updates []Change) error {
	var updatedIDs, approvedIDs []uuid.UUID
	for _, update := range updates {
		updatedIDs = append(updatedIDs, update.Account.ID)
		if update.Account.IsApprovalPending {
			approvedIDs = append(approvedIDs, update.Account.ID)
		}
	}
	if len(approvedIDs) > 0 {
		message := notification.Message{
			Recipients: notification.ToUsers(approvedIDs...), Kind: notification.KindMembershipApproved, Route: "/feed",
		}
		if err := s.Notifier.Notify(ctx, message); err != nil {
			return err
		}
	}
	if err := s.Notifier.Refresh(ctx, notification.ToUsers(updatedIDs...), notification.AccessResources...); err != nil {
		return err
	}
	return s.Notifier.Refresh(ctx, notification.ToAdmins(),
		notification.ResourceAdminUsers, notification.ResourceGroups, notification.ResourceAdminSummary)
}
