// Package item implements posts: writing, scheduling and publishing them, the feed, and likes.
package item

import (
	"time"

	"github.com/google/uuid"

	"riverpost/server/internal/apperror"
	"riverpost/server/internal/audience"
	"riverpost/server/internal/database"
)

// Category is the feed tab, and the notification topic, of an item.
type Category string

// The categories.
const (
	CategoryNews     Category = "news"
	CategoryEvent    Category = "event"
	CategoryJob      Category = "job"
	CategoryDocument Category = "document"
	CategoryForm     Category = "form"
	CategoryPress    Category = "press"
)

// Status is the publication state of an item.
type Status string

// The statuses.
const (
	StatusDraft     Status = "draft"
	StatusScheduled Status = "scheduled"
	StatusPublished Status = "published"
	StatusArchived  Status = "archived"
)

// Columns is the select list that fills every field of Item, the read-only ones included.
const Columns = `items.*,
	ARRAY(SELECT group_id FROM item_groups WHERE item_id = items.id ORDER BY group_id) AS group_ids,
	ARRAY(SELECT file_id FROM item_files WHERE item_id = items.id AND kind = 'image' ORDER BY position) AS image_ids,
	ARRAY(SELECT file_id FROM item_files WHERE item_id = items.id AND kind = 'attachment' ORDER BY position)
		AS attachment_ids`

// Errors that clients can act on.
var (
	ErrNotFound = apperror.NotFound("item_not_found", "item does not exist or is not visible")
	ErrChanged  = apperror.Conflict("item_changed", "item was updated after baseUpdatedAt")
)

// Item is a post.
type Item struct {
	ID       uuid.UUID
	Category Category
	Title    string
	// Body is Markdown.
	Body     string
	Audience audience.Audience
	Status   Status
	// PublishAt of a draft is the time of its last save.
	PublishAt time.Time
	// Notify is whether the audience is notified when the item is first published.
	Notify      bool
	IsEmergency bool
	// ExpiresAt is set for every emergency that has been published.
	ExpiresAt *time.Time
	// EndedAt is the time of an emergency's all-clear. ExpiresAt is then no later than it.
	EndedAt          *time.Time
	CheckInRequested bool
	EventStart       *time.Time
	EventEnd         *time.Time
	EventLocation    *string
	// JobClosesAt is a date, represented as midnight UTC.
	JobClosesAt *time.Time
	FormID      *uuid.UUID
	// AuthorID is nil once the author's account is deleted.
	AuthorID  *uuid.UUID
	UpdatedAt time.Time

	// Excerpt, SearchText and CoverImageID are derived on every save, so that lists need not.
	Excerpt      string
	SearchText   string
	CoverImageID *uuid.UUID

	// These are stored in join tables, and filled by a query that selects Columns.
	GroupIDs      database.UUIDArray `gorm:"->"`
	ImageIDs      database.UUIDArray `gorm:"->"`
	AttachmentIDs database.UUIDArray `gorm:"->"`
}

// GetAudience returns the readers that i is addressed to.
func (i Item) GetAudience() audience.Selection {
	return audience.Selection{Audience: i.Audience, GroupIDs: i.GroupIDs}
}

// GetRoute returns the app's link to i.
func (i Item) GetRoute() string {
	return "/items/" + i.ID.String()
}

func (i Item) hasBeenPublished() bool {
	return i.Status == StatusPublished || i.Status == StatusArchived
}
