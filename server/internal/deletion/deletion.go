// Package deletion takes members' requests for deletion, and deletes accounts.
//
// Foreign keys to users do most of the work: they cascade to a user's own records, and set the
// author of their posts, replies and decisions to NULL. references.go removes what no foreign key reaches.
package deletion

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/google/uuid"

	"riverpost/server/internal/apperror"
	"riverpost/server/internal/audit"
	"riverpost/server/internal/auth"
	"riverpost/server/internal/clock"
	"riverpost/server/internal/database"
	"riverpost/server/internal/file"
	"riverpost/server/internal/notification"
	"riverpost/server/internal/user"
)

// ActionUserDeleted is the audit action of a deletion.
const ActionUserDeleted audit.Action = "user_deleted"

// ErrNotRequested is returned when a deletion depends on a request that was withdrawn.
var ErrNotRequested = apperror.Conflict("deletion_not_requested", "user has no open deletion request")

// adminResources lists the admin screens that can show a deleted user or their records.
var adminResources = []notification.Resource{
	notification.ResourceAdminUsers, notification.ResourceAdminSummary, notification.ResourceGroups,
	notification.ResourceAdminForms, notification.ResourceAdminSubmissions, notification.ResourceAdminDocuments,
	notification.ResourceTickets, notification.ResourceAdminThreads, notification.ResourceEmergencies,
	notification.ResourceCheckIns, notification.ResourceNotifications, notification.ResourceAuditEvents,
}

// Service stores deletion requests and deletes accounts.
type Service struct {
	DB       *database.DB
	Clock    clock.Clock
	Logger   *slog.Logger
	Auth     *auth.Service
	Files    *file.Service
	Notifier *notification.Notifier
	Audit    *audit.Service
}

// DeleteUser deletes the account with userID, its records and its stored files, and ends its
// sessions. With onlyIfRequested, it returns ErrNotRequested unless the user has an open request.
func (s *Service) DeleteUser(ctx context.Context, actor user.User, userID uuid.UUID, onlyIfRequested bool) error {
	return s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		if err := user.RequireAnotherAdmin(ctx, s.DB, userID); err != nil {
			return err
		}
		account, err := user.FindForUpdate(ctx, s.DB, userID)
		if err != nil {
			return err
		}
		wasRequested := account.DeletionRequestedAt != nil
		if onlyIfRequested && !wasRequested {
			return ErrNotRequested
		}
		if err := s.deleteAccount(ctx, account); err != nil {
			return err
		}
		entry := audit.Entry{Action: ActionUserDeleted, SubjectID: userID, Details: audit.Details{"wasRequested": wasRequested}}
		if err := s.Audit.RecordEvent(ctx, actor, entry); err != nil {
			return err
		}
		return s.Notifier.Refresh(ctx, notification.ToAdmins(), adminResources...)
	})
}

func (s *Service) deleteAccount(ctx context.Context, account user.User) error {
	if err := s.removeIndirectReferences(ctx, account); err != nil {
		return err
	}
	if err := s.DB.Session(ctx).Delete(&account).Error; err != nil {
		return fmt.Errorf("delete user %s: %w", account.ID, err)
	}
	s.DB.RunAfterCommit(ctx, s.removeStoredFiles)
	return nil
}

// removeStoredFiles only logs a failure, because the hourly removal of orphans repeats the work.
func (s *Service) removeStoredFiles(ctx context.Context) {
	if err := s.Files.RemoveOrphans(ctx); err != nil {
		s.Logger.ErrorContext(ctx, "stored files of a deleted user were not removed", "error", err)
	}
}
