package useradmin

import (
	"context"
	"reflect"

	"riverpost/server/internal/audit"
	"riverpost/server/internal/notification"
	"riverpost/server/internal/user"
)

// transition is one account before and after a write.
type transition struct {
	previous user.User
	next     user.User
}

// announceTransition records what differs, and tells the admins and the account's owner.
func (s *Service) announceTransition(ctx context.Context, actor user.User, change transition) error {
	entries := append(change.listAccountEntries(), change.listMembershipEntries()...)
	if len(entries) == 0 {
		return nil
	}
	if err := s.recordEntries(ctx, actor, entries); err != nil {
		return err
	}
	owner := notification.ToUsers(change.next.ID)
	if kind, route := change.getNotification(); kind != "" && actor.ID != change.next.ID {
		if err := s.Notifier.Notify(ctx, notification.Message{Recipients: owner, Kind: kind, Route: route}); err != nil {
			return err
		}
	}
	return s.Notifier.Refresh(ctx, owner, notification.AccessResources...)
}

// recordEntries appends entries to the audit log and refreshes the admins' screens.
func (s *Service) recordEntries(ctx context.Context, actor user.User, entries []audit.Entry) error {
	for _, entry := range entries {
		if err := s.Audit.RecordEvent(ctx, actor, entry); err != nil {
			return err
		}
	}
	return s.Notifier.Refresh(ctx, notification.ToAdmins(), notification.ResourceAdminUsers,
		notification.ResourceGroups, notification.ResourceAuditEvents, notification.ResourceAdminSummary)
}

func (t transition) listAccountEntries() []audit.Entry {
	var entries []audit.Entry
	addEntryIf := func(hasOccurred bool, action audit.Action) {
		if hasOccurred {
			entries = append(entries, audit.Entry{Action: action, SubjectID: t.next.ID})
		}
	}
	previous, next := t.previous, t.next
	addEntryIf(previous.DisplayName != next.DisplayName || !reflect.DeepEqual(previous.Phone, next.Phone), ActionProfileUpdated)
	addEntryIf(previous.IsApprovalPending && !next.IsApprovalPending, ActionApproved)
	addEntryIf(!previous.IsAdmin() && next.IsAdmin(), ActionPromoted)
	addEntryIf(previous.IsAdmin() && !next.IsAdmin(), ActionDemoted)
	addEntryIf(previous.SuspendedAt == nil && next.SuspendedAt != nil, ActionSuspended)
	addEntryIf(previous.SuspendedAt != nil && next.SuspendedAt == nil, ActionRestored)
	return entries
}

func (t transition) listMembershipEntries() []audit.Entry {
	var entries []audit.Entry
	for _, groupID := range subtractIDs(t.previous.GroupIDs, t.next.GroupIDs) {
		entries = append(entries, audit.Entry{Action: ActionMemberRemoved, TargetID: groupID, SubjectID: t.next.ID})
	}
	for _, groupID := range subtractIDs(t.next.GroupIDs, t.previous.GroupIDs) {
		entries = append(entries, audit.Entry{Action: ActionMemberAdded, TargetID: groupID, SubjectID: t.next.ID})
	}
	return entries
}

// getNotification returns the one notification that t requires. kind is "" if there is none.
func (t transition) getNotification() (kind notification.Kind, route string) {
	switch {
	case !t.previous.IsAdmin() && t.next.IsAdmin():
		return notification.KindAdminGranted, "/admin"
	case t.previous.IsAdmin() && !t.next.IsAdmin():
		return notification.KindAdminRevoked, "/settings"
	case t.previous.IsApprovalPending && !t.next.IsApprovalPending:
		return notification.KindMembershipApproved, "/feed"
	case len(t.listMembershipEntries()) > 0:
		return notification.KindGroupsChanged, "/settings"
	default:
		return "", ""
	}
}
