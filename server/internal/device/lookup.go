package device

import (
	"context"
	"fmt"
	"slices"

	"gorm.io/gorm"

	"riverpost/server/internal/database"
	"riverpost/server/internal/notification"
)

// RevocationChannel is the PostgreSQL channel on which a trigger sends every deleted token.
const RevocationChannel = "device_revoked"

// Authenticate returns the device with token. It returns ErrUnknownToken unless the device
// belongs to a visitor or to a valid session of an account that is not suspended.
func (s *Service) Authenticate(ctx context.Context, token string) (Device, error) {
	var found Device
	err := s.selectDevices(ctx, notification.ToEveryone()).
		Select("device_tokens.*, sessions.user_id").
		Take(&found, "device_tokens.token = ?", token).Error
	if database.IsNotFound(err) {
		return Device{}, ErrUnknownToken
	}
	if err != nil {
		return Device{}, fmt.Errorf("find device: %w", err)
	}
	return found, nil
}

// ListTokens returns the tokens of every device of recipients, with one query.
func (s *Service) ListTokens(ctx context.Context, recipients notification.Recipients) ([]string, error) {
	return selectTokens(s.selectDevices(ctx, recipients))
}

// ListPushTokens is like ListTokens, but omits the devices that have switched kind off.
func (s *Service) ListPushTokens(
	ctx context.Context, recipients notification.Recipients, kind notification.Kind,
) ([]string, error) {
	query := s.selectDevices(ctx, recipients)
	if slices.Contains(notification.TopicKinds, kind) {
		query = query.Where("? = ANY(device_tokens.topics)", kind)
	}
	return selectTokens(query)
}

func (s *Service) selectDevices(ctx context.Context, recipients notification.Recipients) *gorm.DB {
	condition := gorm.Expr("(sessions.expires_at > ? AND ?)", s.Clock.Now(), recipients.BuildUserCondition())
	if recipients.IncludesVisitors() {
		condition = gorm.Expr("(device_tokens.session_id IS NULL OR ?)", condition)
	}
	return s.DB.Session(ctx).Model(&Device{}).
		Joins("LEFT JOIN sessions ON sessions.id = device_tokens.session_id").
		Joins("LEFT JOIN users ON users.id = sessions.user_id").
		Where(condition)
}

func selectTokens(query *gorm.DB) ([]string, error) {
	var tokens []string
	if err := query.Pluck("device_tokens.token", &tokens).Error; err != nil {
		return nil, fmt.Errorf("list device tokens: %w", err)
	}
	return tokens, nil
}
