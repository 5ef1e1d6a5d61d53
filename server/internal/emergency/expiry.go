package emergency

import (
	"context"
	"fmt"

	"riverpost/server/internal/item"
	"riverpost/server/internal/notification"
)

// claimExpiringSQL returns the alerts whose reminder is due, and records one reminder per expiry.
// A reminder is due 12 hours before the expiry. For a short alert or extension it is due later,
// when a quarter of the time between the last change and the expiry remains.
const claimExpiringSQL = `
	WITH claimed AS (
		INSERT INTO expiry_reminders (item_id, expires_at)
		SELECT id, expires_at FROM items
		WHERE ` + alertCondition + ` AND expires_at > @now
			AND expires_at - LEAST(interval '12 hours', (expires_at - GREATEST(updated_at, publish_at)) / 4) <= @now
		ORDER BY id
		ON CONFLICT DO NOTHING
		RETURNING item_id
	)
	SELECT items.* FROM items JOIN claimed ON claimed.item_id = items.id`

// SendExpiryReminders notifies and emails the admins about each alert that is about to expire.
// Replicas may call it at the same time: each expiry is announced once.
func (s *Service) SendExpiryReminders(ctx context.Context) error {
	return s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		var alerts []item.Item
		err := s.DB.Session(ctx).Raw(claimExpiringSQL, map[string]any{"now": s.Clock.Now()}).Scan(&alerts).Error
		if err != nil {
			return fmt.Errorf("claim expiring alerts: %w", err)
		}
		for _, alert := range alerts {
			if err := s.sendExpiryReminder(ctx, alert); err != nil {
				return err
			}
		}
		return nil
	})
}

func (s *Service) sendExpiryReminder(ctx context.Context, alert item.Item) error {
	// ItemID is omitted, because it would hide the entry from the admins outside the audience.
	message := notification.Message{
		Recipients: notification.ToAdmins(),
		Kind:       notification.KindEmergencyExpiring,
		Body:       alert.Title,
		Route:      getAdminRoute(alert),
	}
	if err := s.Notifier.Notify(ctx, message); err != nil {
		return err
	}
	location, err := s.Community.GetLocation(ctx)
	if err != nil {
		return err
	}
	instructions := "This alert leaves the top of the feed on " + formatTime(*alert.ExpiresAt, location) +
		". Extend it if the emergency continues, or end it with an all-clear."
	return s.enqueueMailing(ctx, toAdmins, email{Alert: alert, Kind: message.Kind, Text: instructions, Route: message.Route})
}
