package item

import (
	"time"

	"github.com/google/uuid"

	"riverpost/server/internal/paging"
)

const summaryColumns = `items.id, items.category, items.title, items.excerpt, items.cover_image_id,
	items.is_emergency, items.expires_at, items.ended_at, items.check_in_requested,
	items.event_start, items.event_end, items.job_closes_at, items.publish_at, items.updated_at`

// likedColumn takes the reader's user id as its parameter. OFFSET 0 keeps it an index lookup per
// item, instead of a hash of all the reader's likes.
const likedColumn = "EXISTS (SELECT FROM likes WHERE likes.item_id = items.id AND likes.user_id = ? OFFSET 0) AS liked"

// Summary is the part of an Item that a feed card shows.
type Summary struct {
	ID               uuid.UUID
	Category         Category
	Title            string
	Excerpt          string
	CoverImageID     *uuid.UUID
	IsEmergency      bool
	ExpiresAt        *time.Time
	EndedAt          *time.Time
	CheckInRequested bool
	EventStart       *time.Time
	EventEnd         *time.Time
	JobClosesAt      *time.Time
	PublishAt        time.Time
	UpdatedAt        time.Time
	Liked            bool
}

func (s Summary) isPinned(now time.Time) bool {
	return s.IsEmergency && s.ExpiresAt != nil && now.Before(*s.ExpiresAt)
}

func (s Summary) getCursor() paging.Cursor[time.Time] {
	return paging.Cursor[time.Time]{Key: s.PublishAt, ID: s.ID}
}
