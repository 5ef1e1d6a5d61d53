package emergency

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"riverpost/server/internal/item"
	"riverpost/server/internal/paging"
)

const (
	needHelpCountColumn = `(SELECT count(*) FROM check_ins WHERE item_id = items.id AND check_ins.status = 'need_help')
		AS need_help_count`
	summaryColumns = "items.id, items.title, items.expires_at, items.ended_at, items.check_in_requested, " +
		needHelpCountColumn
	// progressColumns takes the condition for the users who have not answered as its parameter.
	progressColumns = needHelpCountColumn + `,
		(SELECT count(*) FROM check_ins WHERE item_id = items.id AND check_ins.status = 'safe') AS safe_count,
		(SELECT count(*) FROM users WHERE ?) AS no_answer_count,
		(SELECT sent_at FROM check_in_reminders WHERE item_id = items.id) AS reminded_at`
)

var alertOrder = paging.Order[Summary, time.Time]{
	KeyColumn: "items.expires_at", IDColumn: "items.id", Descending: true,
	GetCursor: func(summary Summary) paging.Cursor[time.Time] {
		return paging.Cursor[time.Time]{Key: summary.ExpiresAt, ID: summary.ID}
	},
}

// Summary is an alert in the admins' lists. Its fields are described on item.Item.
type Summary struct {
	ID               uuid.UUID
	Title            string
	ExpiresAt        time.Time
	EndedAt          *time.Time
	CheckInRequested bool
	NeedHelpCount    int64
}

// CheckInProgress counts the respondents of an alert by their answer.
type CheckInProgress struct {
	SafeCount     int64
	NeedHelpCount int64
	NoAnswerCount int64
	// RemindedAt is the time of the latest reminder, if any.
	RemindedAt *time.Time
}

// Detail is an alert as admins manage it.
type Detail struct {
	item.Item
	CheckInProgress
	Updates []item.EmergencyUpdate
}

// ListAlerts returns the alerts of every audience, latest expiry first, so the active ones lead.
func (s *Service) ListAlerts(ctx context.Context, cursor string) (paging.Page[Summary], error) {
	return alertOrder.FindPage(s.selectAlerts(ctx).Select(summaryColumns), cursor)
}

// GetSummary returns the active alerts for the Admin home, newest first.
func (s *Service) GetSummary(ctx context.Context) ([]Summary, error) {
	var summaries []Summary
	err := s.selectAlerts(ctx).Select(summaryColumns).Where("items.expires_at > ?", s.Clock.Now()).
		Order("items.publish_at DESC, items.id DESC").Find(&summaries).Error
	if err != nil {
		return nil, fmt.Errorf("list active alerts: %w", err)
	}
	return summaries, nil
}

// GetDetail returns the alert with itemID, its updates and its check-in counts.
func (s *Service) GetDetail(ctx context.Context, itemID uuid.UUID) (Detail, error) {
	alert, err := s.FindAlert(ctx, itemID)
	if err != nil {
		return Detail{}, err
	}
	detail := Detail{Item: alert}
	// One statement reads one snapshot, so each person is in exactly one count.
	err = s.DB.Session(ctx).Table("items").Select(progressColumns, buildUnansweredCondition(alert)).
		Where("items.id = ?", itemID).Scan(&detail.CheckInProgress).Error
	if err != nil {
		return Detail{}, fmt.Errorf("count check-ins of alert %s: %w", itemID, err)
	}
	detail.Updates, err = s.Items.ListEmergencyUpdates(ctx, itemID)
	return detail, err
}
