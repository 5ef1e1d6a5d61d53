package deletion

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"riverpost/server/internal/paging"
	"riverpost/server/internal/user"
)

const countsQuery = `
	SELECT
		(SELECT count(*) FROM submissions WHERE user_id = @id) AS submission_count,
		(SELECT count(*) FROM document_requests WHERE recipient_user_id = @id) AS document_request_count,
		(SELECT count(*) FROM tickets WHERE user_id = @id) AS ticket_count,
		(SELECT count(*) FROM check_ins WHERE user_id = @id) AS check_in_count,
		(SELECT count(*) FROM likes WHERE user_id = @id) AS like_count,
		(SELECT count(*) FROM notification_logs WHERE user_id = @id) AS notification_count,
		(SELECT count(*) FROM files WHERE uploader_id = @id
			AND NOT EXISTS (SELECT FROM item_files WHERE file_id = files.id)
			AND NOT EXISTS (SELECT FROM documents JOIN document_requests ON document_id = documents.id
				WHERE attachment_id = files.id AND recipient_user_id <> @id)
			AND NOT EXISTS (SELECT FROM ticket_messages JOIN tickets ON tickets.id = ticket_id
				WHERE image_id = files.id AND user_id <> @id)) AS file_count`

var requestOrder = paging.Order[user.User, time.Time]{
	KeyColumn: "deletion_requested_at", IDColumn: "id",
	GetCursor: func(requester user.User) paging.Cursor[time.Time] {
		return paging.Cursor[time.Time]{Key: *requester.DeletionRequestedAt, ID: requester.ID}
	},
}

// Counts is the number of records of each kind that a deletion removes.
type Counts struct {
	CheckInCount         int
	DocumentRequestCount int
	FileCount            int
	LikeCount            int
	NotificationCount    int
	// SubmissionCount includes drafts, so it does not reveal a submission that the admin cannot read.
	SubmissionCount int
	TicketCount     int
}

// Preview describes the deletion of one account.
type Preview struct {
	Account     user.User
	IsLastAdmin bool
	Counts      Counts
}

// Summary is what Admin home shows of this package.
type Summary struct {
	RequestCount int64
}

// ListRequests returns a page of the users who have an open request, oldest request first.
func (s *Service) ListRequests(ctx context.Context, cursor string) (paging.Page[user.User], error) {
	return requestOrder.FindPage(s.selectRequesters(ctx), cursor)
}

// GetSummary counts the open requests.
func (s *Service) GetSummary(ctx context.Context) (Summary, error) {
	var summary Summary
	if err := s.selectRequesters(ctx).Count(&summary.RequestCount).Error; err != nil {
		return Summary{}, fmt.Errorf("count deletion requests: %w", err)
	}
	return summary, nil
}

// PreviewDeletion returns what DeleteUser would remove for userID.
func (s *Service) PreviewDeletion(ctx context.Context, userID uuid.UUID) (Preview, error) {
	account, err := user.Find(ctx, s.DB, userID)
	if err != nil {
		return Preview{}, err
	}
	preview := Preview{Account: account}
	if err := s.DB.Session(ctx).Raw(countsQuery, sql.Named("id", userID)).Scan(&preview.Counts).Error; err != nil {
		return Preview{}, fmt.Errorf("count records of user %s: %w", userID, err)
	}
	err = s.DB.RunInTransaction(ctx, func(ctx context.Context) error { return user.RequireAnotherAdmin(ctx, s.DB, userID) })
	if errors.Is(err, user.ErrLastAdmin) {
		preview.IsLastAdmin = true
		return preview, nil
	}
	return preview, err
}

func (s *Service) selectRequesters(ctx context.Context) *gorm.DB {
	return s.DB.Session(ctx).Model(&user.User{}).Where("deletion_requested_at IS NOT NULL")
}
