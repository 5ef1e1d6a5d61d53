package emergency

import (
	"cmp"
	"context"
	"strings"
	"time"

	"riverpost/server/internal/item"
	"riverpost/server/internal/notification"
	"riverpost/server/internal/text"
)

// EmailAlert is the item.NotifyHook that emails an emergency to its audience.
func (s *Service) EmailAlert(ctx context.Context, notifiedItem item.Item) error {
	if !notifiedItem.IsEmergency {
		return nil
	}
	return s.enqueueMailing(ctx, toAudience, email{
		Alert: notifiedItem, Kind: notification.KindEmergency, Text: notifiedItem.Body, Route: notifiedItem.GetRoute(),
	})
}

func (s *Service) announceUpdate(ctx context.Context, alert item.Item, update item.EmergencyUpdate, notify bool) error {
	if err := s.Notifier.Refresh(ctx, notification.ToAdmins(), item.AdminResources...); err != nil {
		return err
	}
	// An email that a mail outage has delayed must not arrive after the all-clear.
	if update.Kind == item.UpdateKindAllClear {
		if err := s.cancelMailings(ctx, alert.ID); err != nil {
			return err
		}
	}
	if notify {
		return s.notifyAudience(ctx, alert, update)
	}
	return s.Notifier.Refresh(ctx, notification.ToAudience(alert.GetAudience()), item.ContentResources...)
}

func (s *Service) notifyAudience(ctx context.Context, alert item.Item, update item.EmergencyUpdate) error {
	location, err := s.Community.GetLocation(ctx)
	if err != nil {
		return err
	}
	kind, description := describeUpdate(update, location)
	err = s.Notifier.Notify(ctx, notification.Message{
		Recipients: notification.ToAudience(alert.GetAudience()),
		Kind:       kind,
		Title:      alert.Title,
		Body:       kind.GetHeadline() + ": " + text.CollapseSpaces(description),
		Route:      alert.GetRoute(),
		ItemID:     &alert.ID,
		Resources:  item.ContentResources,
	})
	if err != nil {
		return err
	}
	return s.enqueueMailing(ctx, toAudience, email{Alert: alert, Kind: kind, Text: description, Route: alert.GetRoute()})
}

func describeUpdate(update item.EmergencyUpdate, location *time.Location) (kind notification.Kind, description string) {
	switch update.Kind {
	case item.UpdateKindAllClear:
		return notification.KindEmergencyEnded, cmp.Or(update.Text, "This emergency is over.")
	case item.UpdateKindExtension:
		extension := "Extended until " + formatTime(*update.ExpiresAt, location) + "."
		return notification.KindEmergencyUpdate, strings.TrimSpace(extension + "\n\n" + update.Text)
	default:
		return notification.KindEmergencyUpdate, update.Text
	}
}
