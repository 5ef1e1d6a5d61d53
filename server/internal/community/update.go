package community

import (
	"context"
	"fmt"
	"time"

	"riverpost/server/internal/apperror"
	"riverpost/server/internal/audit"
	"riverpost/server/internal/text"
	"riverpost/server/internal/user"
)

// ActionUpdated is the audit action of UpdateSettings.
const ActionUpdated audit.Action = "community_updated"

// Changes lists new values for Settings. A nil field keeps its value.
type Changes struct {
	Name     *string
	TimeZone *string
	// OfficePhone removes the number if it is blank.
	OfficePhone      *string
	MembershipPolicy *MembershipPolicy
}

// ChangeListener is called in the transaction that changes the settings. An error rolls it back.
type ChangeListener func(ctx context.Context) error

// AddChangeListener registers listener for UpdateSettings. Call it before serving.
func (s *Service) AddChangeListener(listener ChangeListener) {
	s.changeListeners = append(s.changeListeners, listener)
}

// UpdateSettings applies changes. The first call sets up the community, and requires Name,
// TimeZone and MembershipPolicy.
func (s *Service) UpdateSettings(ctx context.Context, actor user.User, changes Changes) (Settings, error) {
	var settings Settings
	err := s.DB.RunInTransaction(ctx, func(ctx context.Context) (err error) {
		if err := s.DB.Lock(ctx, "community"); err != nil {
			return err
		}
		if settings, err = s.GetSettings(ctx); err != nil {
			return err
		}
		if settings.SetUpAt == nil {
			if err := changes.requireSetUpFields(); err != nil {
				return err
			}
			settings.SetUpAt = new(s.Clock.Now())
		}
		if err := changes.applyTo(&settings); err != nil {
			return err
		}
		return s.saveSettings(ctx, actor, settings)
	})
	return settings, err
}

func (s *Service) saveSettings(ctx context.Context, actor user.User, settings Settings) error {
	if err := s.DB.Session(ctx).Select("*").Updates(&settings).Error; err != nil {
		return fmt.Errorf("update community settings: %w", err)
	}
	for _, listener := range s.changeListeners {
		if err := listener(ctx); err != nil {
			return err
		}
	}
	details := audit.Details{"membershipPolicy": settings.MembershipPolicy}
	return s.Audit.RecordEvent(ctx, actor, audit.Entry{Action: ActionUpdated, Details: details})
}

func (c Changes) requireSetUpFields() error {
	const message = "value is required to set up the community"
	switch {
	case c.Name == nil:
		return apperror.InvalidField("name", "required", message)
	case c.TimeZone == nil:
		return apperror.InvalidField("timeZone", "required", message)
	case c.MembershipPolicy == nil:
		return apperror.InvalidField("membershipPolicy", "required", message)
	default:
		return nil
	}
}

func (c Changes) applyTo(settings *Settings) (err error) {
	if c.Name != nil {
		if settings.Name, err = text.RequireSingleLine("name", *c.Name); err != nil {
			return err
		}
	}
	if c.TimeZone != nil {
		if _, err := time.LoadLocation(*c.TimeZone); err != nil {
			return apperror.InvalidField("timeZone", "invalid", "value %q is not an IANA time zone", *c.TimeZone)
		}
		settings.TimeZone = *c.TimeZone
	}
	if c.OfficePhone != nil {
		if settings.OfficePhone, err = user.NormalizePhone(*c.OfficePhone); err != nil {
			return apperror.InvalidField("officePhone", "invalid", "value is not a phone number")
		}
	}
	if c.MembershipPolicy != nil {
		settings.MembershipPolicy = *c.MembershipPolicy
	}
	return nil
}
