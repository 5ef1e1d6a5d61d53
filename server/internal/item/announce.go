package item

import (
	"context"

	"riverpost/server/internal/audit"
	"riverpost/server/internal/notification"
	"riverpost/server/internal/user"
)

var (
	// ContentResources lists what a reader's device caches of an item.
	ContentResources = []notification.Resource{
		notification.ResourceFeed, notification.ResourceItem, notification.ResourceLikes,
	}
	// AdminResources lists what an admin's device caches of an item.
	AdminResources = []notification.Resource{
		notification.ResourceAdminItems, notification.ResourceEmergencies, notification.ResourceAdminSummary,
	}
	// The Inbox lists only the entries of visible items.
	visibilityResources = append([]notification.Resource{notification.ResourceNotifications}, ContentResources...)
)

// announceChange records itemChange in the audit log, and tells admins and readers about it.
func (s *Service) announceChange(ctx context.Context, actor user.User, itemChange change) error {
	entry := audit.Entry{Action: itemChange.getAuditAction(), TargetID: itemChange.next.ID}
	if err := s.announceToAdmins(ctx, actor, entry); err != nil {
		return err
	}
	if err := s.refreshReaders(ctx, itemChange); err != nil {
		return err
	}
	if itemChange.shouldNotify() {
		return s.notifyAudience(ctx, itemChange.next)
	}
	return nil
}

func (s *Service) announceToAdmins(ctx context.Context, actor user.User, entry audit.Entry) error {
	if err := s.Audit.RecordEvent(ctx, actor, entry); err != nil {
		return err
	}
	return s.Notifier.Refresh(ctx, notification.ToAdmins(), AdminResources...)
}

func (s *Service) refreshReaders(ctx context.Context, itemChange change) error {
	if itemChange.changesReaders() {
		return s.Notifier.Refresh(ctx, notification.ToEveryone(), visibilityResources...)
	}
	// A notification refreshes its recipients by itself.
	if itemChange.next.Status == StatusPublished && !itemChange.shouldNotify() {
		return s.Notifier.Refresh(ctx, notification.ToAudience(itemChange.next.GetAudience()), ContentResources...)
	}
	return nil
}

func (s *Service) notifyAudience(ctx context.Context, publishedItem Item) error {
	err := s.Notifier.Notify(ctx, notification.Message{
		Recipients: notification.ToAudience(publishedItem.GetAudience()),
		Kind:       notification.GetItemKind(string(publishedItem.Category), publishedItem.IsEmergency),
		Title:      publishedItem.Title,
		Route:      publishedItem.GetRoute(),
		ItemID:     &publishedItem.ID,
		Resources:  ContentResources,
	})
	if err != nil {
		return err
	}
	for _, hook := range s.notifyHooks {
		if err := hook(ctx, publishedItem); err != nil {
			return err
		}
	}
	return nil
}
