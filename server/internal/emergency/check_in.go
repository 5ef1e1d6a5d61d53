package emergency

import (
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"riverpost/server/internal/apperror"
	"riverpost/server/internal/item"
)

// Status is a person's answer to a check-in.
type Status string

// The statuses. StatusNoAnswer is never stored: it means that the person has no CheckIn.
const (
	StatusSafe     Status = "safe"
	StatusNeedHelp Status = "need_help"
	StatusNoAnswer Status = "no_answer"
)

// The errors of answering a check-in.
var (
	ErrCheckInNotRequested = apperror.Conflict("check_in_not_requested", "the item does not request a check-in")
	ErrCheckInSuperseded   = apperror.Conflict("check_in_superseded", "the stored answer has a later answeredAt")
)

// CheckIn is one person's latest answer to one alert.
type CheckIn struct {
	ItemID uuid.UUID `gorm:"primaryKey"`
	UserID uuid.UUID `gorm:"primaryKey"`
	Status Status
	Note   string
	// IsRecordedByAdmin is whether an admin entered the answer. The audit log names that admin.
	IsRecordedByAdmin bool
	// AnsweredAt comes from the person's phone, which may have been offline for hours since.
	AnsweredAt time.Time
}

// CheckInInput is an answer as a request describes it.
type CheckInInput struct {
	Status     Status
	Note       string
	AnsweredAt *time.Time
}

func newCheckIn(alert item.Item, userID uuid.UUID, input CheckInInput, now time.Time) CheckIn {
	return CheckIn{
		ItemID: alert.ID,
		UserID: userID,
		Status: input.Status,
		Note:   strings.TrimSpace(input.Note),
		// The app compares these times, and has no finer precision.
		AnsweredAt: resolveAnsweredAt(input.AnsweredAt, alert.PublishAt, now).UTC().Truncate(time.Millisecond),
	}
}

// resolveAnsweredAt limits the effect of a phone whose clock is wrong.
func resolveAnsweredAt(requested *time.Time, publishAt, now time.Time) time.Time {
	switch {
	case requested == nil || requested.After(now):
		return now
	case requested.Before(publishAt):
		return publishAt
	default:
		return *requested
	}
}

// buildUnansweredCondition returns the SQL condition for the rows of users that are in the
// audience of alert and have not answered.
func buildUnansweredCondition(alert item.Item) clause.Expr {
	return gorm.Expr("(? AND NOT EXISTS (SELECT FROM check_ins WHERE item_id = ? AND user_id = users.id))",
		alert.GetAudience().BuildUserCondition(), alert.ID)
}
