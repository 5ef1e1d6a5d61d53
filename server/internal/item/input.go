package item

import (
	"strings"
	"time"

	"github.com/google/uuid"

	"riverpost/server/internal/audience"
	"riverpost/server/internal/text"
)

// DefaultEmergencyDuration is how long an emergency without an expiry stays pinned.
const DefaultEmergencyDuration = 72 * time.Hour

// Input is what an admin enters. Its fields are described on Item.
type Input struct {
	Category         Category
	Title            string
	Body             string
	ImageIDs         []uuid.UUID
	AttachmentIDs    []uuid.UUID
	Audience         audience.Selection
	Status           Status
	PublishAt        *time.Time
	Notify           bool
	IsEmergency      bool
	ExpiresAt        *time.Time
	CheckInRequested bool
	EventStart       *time.Time
	EventEnd         *time.Time
	EventLocation    string
	JobClosesAt      *time.Time
	FormID           *uuid.UUID
	// NotifyAgain notifies the audience of an edit to a published item.
	NotifyAgain bool
	// BaseUpdatedAt, if set in an update, must equal the stored UpdatedAt.
	BaseUpdatedAt *time.Time
}

// applyInput returns previous with its content replaced, leaving out the fields that do not apply.
func applyInput(previous Item, input Input, now time.Time) Item {
	bodyBlocks := extractTextBlocks(input.Body)
	next := Item{
		ID:            previous.ID,
		AuthorID:      previous.AuthorID,
		Category:      input.Category,
		Title:         text.CollapseSpaces(input.Title),
		Body:          input.Body,
		Excerpt:       buildExcerpt(bodyBlocks),
		ImageIDs:      input.ImageIDs,
		AttachmentIDs: input.AttachmentIDs,
		Audience:      input.Audience.Audience,
		Status:        input.Status,
		PublishAt:     resolvePublishAt(previous, input, now),
		Notify:        input.Notify,
		FormID:        input.FormID,
		UpdatedAt:     now,
	}
	if next.Status == StatusPublished && !previous.hasBeenPublished() && next.PublishAt.After(now) {
		next.Status = StatusScheduled
	}
	if len(input.ImageIDs) > 0 {
		next.CoverImageID = &input.ImageIDs[0]
	}
	if next.Audience == audience.Groups {
		next.GroupIDs = input.Audience.GroupIDs
	}
	if input.IsEmergency {
		next.IsEmergency, next.CheckInRequested = true, input.CheckInRequested
		next.ExpiresAt = resolveExpiresAt(previous, next, input.ExpiresAt)
		// An edit that sets an expiry after the all-clear reopens the emergency.
		if previous.EndedAt != nil && next.ExpiresAt != nil && !next.ExpiresAt.After(*previous.EndedAt) {
			next.EndedAt = previous.EndedAt
		}
	}
	if input.Category == CategoryJob {
		next.JobClosesAt = input.JobClosesAt
	}
	searchText := next.Title + " " + strings.Join(bodyBlocks, " ")
	if input.Category == CategoryEvent {
		next.EventStart, next.EventEnd = input.EventStart, input.EventEnd
		if location := strings.TrimSpace(input.EventLocation); location != "" {
			next.EventLocation = &location
			searchText += " " + location
		}
	}
	next.SearchText = text.Fold(searchText)
	return next
}

func resolvePublishAt(previous Item, input Input, now time.Time) time.Time {
	switch {
	case previous.hasBeenPublished():
		return previous.PublishAt
	case input.Status == StatusDraft || input.PublishAt == nil:
		return now
	case previous.Status == StatusDraft && input.PublishAt.Equal(previous.PublishAt):
		// The client returned the time of the draft's last save, which is not a request to backdate.
		return now
	default:
		return *input.PublishAt
	}
}

func resolveExpiresAt(previous, next Item, requested *time.Time) *time.Time {
	switch {
	case requested != nil || !next.hasBeenPublished():
		return requested
	case !previous.hasBeenPublished():
		return new(next.PublishAt.Add(DefaultEmergencyDuration))
	case previous.IsEmergency:
		return previous.ExpiresAt
	default:
		// The item was published earlier, and this edit makes it an emergency.
		return new(next.UpdatedAt.Add(DefaultEmergencyDuration))
	}
}
