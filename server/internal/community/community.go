// Package community stores the settings of the one community that an installation serves.
package community

import (
	"context"
	"fmt"
	"time"
	_ "time/tzdata" // The fallback for a host without time zone files.

	"riverpost/server/internal/apperror"
	"riverpost/server/internal/audit"
	"riverpost/server/internal/clock"
	"riverpost/server/internal/database"
)

// MembershipPolicy decides which signed-in accounts are members.
type MembershipPolicy string

// The membership policies.
const (
	PolicyOpen     MembershipPolicy = "open"
	PolicyApproval MembershipPolicy = "approval"
)

// ErrNotSetUp is returned for an action that needs the settings before an admin has entered them.
var ErrNotSetUp = apperror.Conflict("community_not_set_up", "an admin must set up the community first")

// Settings is the single row of the community table.
type Settings struct {
	ID               int
	Name             string
	TimeZone         string
	OfficePhone      *string
	MembershipPolicy MembershipPolicy
	// SetUpAt is nil until the first UpdateSettings.
	SetUpAt *time.Time
}

// TableName implements GORM's schema.Tabler.
func (Settings) TableName() string { return "community" }

// Service reads and changes the settings.
type Service struct {
	DB              *database.DB
	Clock           clock.Clock
	Audit           *audit.Service
	changeListeners []ChangeListener
}

// GetSettings returns the current settings.
func (s *Service) GetSettings(ctx context.Context) (Settings, error) {
	var settings Settings
	if err := s.DB.Session(ctx).Take(&settings).Error; err != nil {
		return Settings{}, fmt.Errorf("load community settings: %w", err)
	}
	return settings, nil
}

// RequireSetUp returns ErrNotSetUp until an admin has entered the settings.
func (s *Service) RequireSetUp(ctx context.Context) error {
	settings, err := s.GetSettings(ctx)
	if err != nil {
		return err
	}
	if settings.SetUpAt == nil {
		return ErrNotSetUp
	}
	return nil
}

// GetLocation returns the community's time zone.
func (s *Service) GetLocation(ctx context.Context) (*time.Location, error) {
	settings, err := s.GetSettings(ctx)
	if err != nil {
		return nil, err
	}
	return time.LoadLocation(settings.TimeZone)
}
