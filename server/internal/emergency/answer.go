package emergency

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"riverpost/server/internal/audit"
	"riverpost/server/internal/database"
	"riverpost/server/internal/item"
	"riverpost/server/internal/notification"
	"riverpost/server/internal/user"
)

// GetOwnCheckIn returns the answer of actor to the item with itemID. Its Status is StatusNoAnswer
// if there is none. It returns item.ErrNotFound if actor cannot see the item.
func (s *Service) GetOwnCheckIn(ctx context.Context, actor user.User, itemID uuid.UUID) (CheckIn, error) {
	if _, err := s.Items.GetVisibleItem(ctx, actor, itemID); err != nil {
		return CheckIn{}, err
	}
	return s.findCheckIn(ctx, itemID, actor.ID)
}

// AnswerCheckIn stores the answer of actor. An alert that has expired or ended still accepts it,
// because a request for help may have waited for a connection.
func (s *Service) AnswerCheckIn(
	ctx context.Context, actor user.User, itemID uuid.UUID, input CheckInInput,
) (CheckIn, error) {
	visible, err := s.Items.GetVisibleItem(ctx, actor, itemID)
	if err != nil {
		return CheckIn{}, err
	}
	checkIn := newCheckIn(visible.Item, actor.ID, input, s.Clock.Now())
	return checkIn, s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		return s.saveCheckIn(ctx, actor, visible.Item, checkIn)
	})
}

// RecordCheckIn stores an answer that the user with userID gave to actor, who is an admin.
// It returns user.ErrNotFound unless that user is a respondent of the alert.
func (s *Service) RecordCheckIn(
	ctx context.Context, actor user.User, itemID, userID uuid.UUID, input CheckInInput,
) (CheckIn, error) {
	alert, err := s.FindAlert(ctx, itemID)
	if err != nil {
		return CheckIn{}, err
	}
	if err := s.requireRespondent(ctx, alert, userID); err != nil {
		return CheckIn{}, err
	}
	checkIn := newCheckIn(alert, userID, input, s.Clock.Now())
	checkIn.IsRecordedByAdmin = true
	return checkIn, s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		if err := s.saveCheckIn(ctx, actor, alert, checkIn); err != nil {
			return err
		}
		return s.Audit.RecordEvent(ctx, actor, audit.Entry{Action: ActionCheckInRecorded, TargetID: itemID, SubjectID: userID})
	})
}

func (s *Service) saveCheckIn(ctx context.Context, actor user.User, alert item.Item, checkIn CheckIn) error {
	if !alert.CheckInRequested {
		return ErrCheckInNotRequested
	}
	// A first answer has no row to lock.
	if err := s.DB.Lock(ctx, "check-in:"+checkIn.UserID.String()); err != nil {
		return err
	}
	previous, err := s.findCheckIn(ctx, alert.ID, checkIn.UserID)
	if err != nil {
		return err
	}
	if previous.AnsweredAt.After(checkIn.AnsweredAt) {
		return ErrCheckInSuperseded
	}
	if err := s.DB.Session(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&checkIn).Error; err != nil {
		return fmt.Errorf("store check-in for alert %s: %w", alert.ID, err)
	}

	isChanged := checkIn.Status != previous.Status || checkIn.Note != previous.Note
	if checkIn.Status == StatusNeedHelp && isChanged {
		if err := s.notifyHelpRequested(ctx, actor, alert, checkIn.UserID); err != nil {
			return err
		}
	}
	if err := s.refreshAdmins(ctx); err != nil {
		return err
	}
	return s.Notifier.Refresh(ctx, notification.ToUsers(checkIn.UserID), notification.ResourceCheckIns)
}

func (s *Service) notifyHelpRequested(ctx context.Context, actor user.User, alert item.Item, userID uuid.UUID) error {
	requester, err := user.Find(ctx, s.DB, userID)
	if err != nil {
		return err
	}
	// ItemID is omitted, because it would hide the entry from the admins outside the audience.
	return s.Notifier.Notify(ctx, notification.Message{
		Recipients:    notification.ToAdmins().Except(actor.ID),
		Kind:          notification.KindHelpRequested,
		Body:          requester.GetName(),
		Route:         getAdminRoute(alert) + "/check-in",
		SubjectUserID: &userID,
	})
}

func (s *Service) findCheckIn(ctx context.Context, itemID, userID uuid.UUID) (CheckIn, error) {
	var checkIn CheckIn
	err := s.DB.Session(ctx).Take(&checkIn, "item_id = ? AND user_id = ?", itemID, userID).Error
	if database.IsNotFound(err) {
		return CheckIn{Status: StatusNoAnswer}, nil
	}
	if err != nil {
		return CheckIn{}, fmt.Errorf("find check-in for alert %s: %w", itemID, err)
	}
	return checkIn, nil
}
