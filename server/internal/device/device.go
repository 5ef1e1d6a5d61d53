// Package device stores the tokens to which pushes are addressed.
package device

import (
	"context"
	"crypto/rand"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"riverpost/server/internal/apperror"
	"riverpost/server/internal/clock"
	"riverpost/server/internal/database"
)

// MaxIdleTime is how long a token is kept after its last registration. The app registers at every start.
const MaxIdleTime = 180 * 24 * time.Hour

// ErrUnknownToken is returned for a token that was never registered, or whose session has ended.
var ErrUnknownToken = apperror.Unauthorized("unknown_device_token", "device token is not registered")

// Device is one registration of the app on a phone. The row is deleted with its session.
type Device struct {
	// Token is a secret: it authenticates the device's live connection.
	Token string `gorm:"primaryKey"`
	// SessionID is nil for a visitor.
	SessionID *uuid.UUID
	Platform  string
	// Topics lists the item categories that are pushed to the device.
	Topics database.TextArray
	// TopicAddedAt is when Topics last gained an element.
	TopicAddedAt time.Time `gorm:"autoCreateTime"`
	CreatedAt    time.Time
	UpdatedAt    time.Time

	// UserID is the user of the session. It is read-only, and filled by Authenticate.
	UserID *uuid.UUID `gorm:"->"`
}

// TableName implements GORM's schema.Tabler.
func (Device) TableName() string { return "device_tokens" }

// Service registers devices and resolves recipients to tokens.
type Service struct {
	DB    *database.DB
	Clock clock.Clock
}

var updateOnConflict = clause.OnConflict{
	Columns: []clause.Column{{Name: "token"}},
	DoUpdates: append(
		clause.AssignmentColumns([]string{"session_id", "platform", "topics", "updated_at"}),
		clause.Assignment{
			Column: clause.Column{Name: "topic_added_at"},
			Value: gorm.Expr(`CASE WHEN device_tokens.topics @> excluded.topics
				THEN device_tokens.topic_added_at ELSE excluded.topic_added_at END`),
		},
	),
}

// RegisterDevice stores the Token, SessionID, Platform and Topics of registration, and issues a token
// if Token is empty. It revokes a registration of the same token by another session.
func (s *Service) RegisterDevice(ctx context.Context, registration Device) (Device, error) {
	if registration.Token == "" {
		registration.Token = rand.Text()
	}
	err := s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		const otherSessionCondition = "token = ? AND session_id IS DISTINCT FROM ?"
		revocation := s.DB.Session(ctx).Delete(&Device{}, otherSessionCondition, registration.Token, registration.SessionID)
		if revocation.Error != nil {
			return revocation.Error
		}
		return s.DB.Session(ctx).Clauses(updateOnConflict).Create(&registration).Error
	})
	if database.IsForeignKeyViolation(err) {
		return Device{}, apperror.Unauthorized("unauthenticated", "session was revoked during the request")
	}
	if err != nil {
		return Device{}, fmt.Errorf("register device: %w", err)
	}
	return registration, nil
}

// UnregisterDevice deletes token if it exists. Knowing the token is the authorization.
func (s *Service) UnregisterDevice(ctx context.Context, token string) error {
	if err := s.DB.Session(ctx).Delete(&Device{}, "token = ?", token).Error; err != nil {
		return fmt.Errorf("unregister device: %w", err)
	}
	return nil
}

// RemoveIdleDevices deletes the tokens that were last registered more than MaxIdleTime ago.
func (s *Service) RemoveIdleDevices(ctx context.Context) error {
	if err := s.DB.Session(ctx).Delete(&Device{}, "updated_at < ?", s.Clock.Now().Add(-MaxIdleTime)).Error; err != nil {
		return fmt.Errorf("remove idle devices: %w", err)
	}
	return nil
}
