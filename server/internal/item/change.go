package item

import (
	"slices"

	"github.com/google/uuid"

	"riverpost/server/internal/audit"
)

// The audit actions of items.
const (
	ActionDrafted   audit.Action = "item_drafted"
	ActionScheduled audit.Action = "item_scheduled"
	ActionPublished audit.Action = "item_published"
	ActionEdited    audit.Action = "item_edited"
	ActionArchived  audit.Action = "item_archived"
	ActionRestored  audit.Action = "item_restored"
	ActionDeleted   audit.Action = "item_deleted"
)

// change is an item before and after one write.
type change struct {
	previous    Item
	next        Item
	notifyAgain bool
}

func (c change) getAuditAction() audit.Action {
	switch {
	case c.next.Status == StatusDraft:
		return ActionDrafted
	case c.next.Status == StatusScheduled:
		return ActionScheduled
	case c.next.Status == c.previous.Status:
		return ActionEdited
	case c.next.Status == StatusArchived:
		return ActionArchived
	case c.previous.Status == StatusArchived:
		return ActionRestored
	default:
		return ActionPublished
	}
}

func (c change) shouldNotify() bool {
	if c.next.Status != StatusPublished {
		return false
	}
	if c.previous.hasBeenPublished() {
		return c.notifyAgain
	}
	return c.next.Notify
}

// changesReaders reports whether an item that was published before has gained or lost readers.
func (c change) changesReaders() bool {
	return c.previous.hasBeenPublished() && (c.previous.Status != c.next.Status ||
		c.previous.Audience != c.next.Audience ||
		!slices.Equal(sortIDs(c.previous.GroupIDs), sortIDs(c.next.GroupIDs)))
}

func sortIDs(ids []uuid.UUID) []string {
	return slices.Sorted(slices.Values(uuid.UUIDs(ids).Strings()))
}
