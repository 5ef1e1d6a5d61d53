package emergency

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"riverpost/server/internal/item"
	"riverpost/server/internal/paging"
	"riverpost/server/internal/search"
	"riverpost/server/internal/user"
)

const respondentColumns = `users.id AS user_id, users.display_name, users.email, users.phone, users.search_text,
	COALESCE(check_ins.status, 'no_answer') AS status, check_ins.note, check_ins.is_recorded_by_admin,
	check_ins.answered_at`

var nameOrder = paging.Order[Respondent, string]{
	KeyColumn: "users.search_text", IDColumn: "users.id",
	GetCursor: func(respondent Respondent) paging.Cursor[string] {
		return paging.Cursor[string]{Key: respondent.SearchText, ID: respondent.UserID}
	},
}

var answerTimeOrder = paging.Order[Respondent, time.Time]{
	KeyColumn: "check_ins.answered_at", IDColumn: "check_ins.user_id",
	GetCursor: func(respondent Respondent) paging.Cursor[time.Time] {
		return paging.Cursor[time.Time]{Key: respondent.AnsweredAt, ID: respondent.UserID}
	},
}

// Respondent is a person on the check-in list of an alert, with their answer. The list holds the
// audience and everyone who has answered, so a change of groups never hides a request for help.
type Respondent struct {
	CheckIn
	DisplayName string
	Email       string
	Phone       *string
	SearchText  string
}

// RespondentFilter selects a page of respondents. Every field is optional.
type RespondentFilter struct {
	Status Status
	Query  string
	Cursor string
}

// ListRespondents returns a page of the check-in list of the alert with itemID. With
// StatusNeedHelp the oldest answer is first; otherwise the order is by name.
func (s *Service) ListRespondents(
	ctx context.Context, itemID uuid.UUID, filter RespondentFilter,
) (paging.Page[Respondent], error) {
	alert, err := s.FindAlert(ctx, itemID)
	if err != nil {
		return paging.Page[Respondent]{}, err
	}
	query := s.selectRespondents(ctx, alert).Select(respondentColumns)
	query = search.Filter(query, "users.search_text LIKE ?", filter.Query)
	switch filter.Status {
	case StatusNeedHelp:
		return answerTimeOrder.FindPage(query.Where("check_ins.status = ?", filter.Status), filter.Cursor)
	case StatusSafe:
		query = query.Where("check_ins.status = ?", filter.Status)
	case StatusNoAnswer:
		query = query.Where("check_ins.user_id IS NULL")
	}
	return nameOrder.FindPage(query, filter.Cursor)
}

func (s *Service) requireRespondent(ctx context.Context, alert item.Item, userID uuid.UUID) error {
	var matchCount int64
	if err := s.selectRespondents(ctx, alert).Where("users.id = ?", userID).Count(&matchCount).Error; err != nil {
		return fmt.Errorf("find respondent %s: %w", userID, err)
	}
	if matchCount == 0 {
		return user.ErrNotFound
	}
	return nil
}

func (s *Service) selectRespondents(ctx context.Context, alert item.Item) *gorm.DB {
	return s.DB.Session(ctx).Table("users").
		Joins("LEFT JOIN check_ins ON check_ins.user_id = users.id AND check_ins.item_id = ?", alert.ID).
		Where("(check_ins.user_id IS NOT NULL OR ?)", alert.GetAudience().BuildUserCondition())
}
