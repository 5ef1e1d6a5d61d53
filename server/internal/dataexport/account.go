package dataexport

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"riverpost/server/internal/audience"
	"riverpost/server/internal/database"
	"riverpost/server/internal/item"
	"riverpost/server/internal/user"
)

// Account is the user's profile.
type Account struct {
	ID                  uuid.UUID  `json:"id"`
	Email               string     `json:"email"`
	DisplayName         string     `json:"displayName"`
	Phone               *string    `json:"phone"`
	Role                user.Role  `json:"role"`
	Groups              []string   `json:"groups"`
	CreatedAt           time.Time  `json:"createdAt"`
	ApprovedAt          *time.Time `json:"approvedAt"`
	SuspendedAt         *time.Time `json:"suspendedAt"`
	DeletionRequestedAt *time.Time `json:"deletionRequestedAt"`
}

// PrivateRecords are those that no admin can read.
type PrivateRecords struct {
	Likes         []Like         `json:"likes,omitzero"`
	Notifications []Notification `json:"notifications,omitzero"`
	Devices       []Device       `json:"devices,omitzero"`
	AdminMessages []AdminMessage `json:"adminMessages,omitzero"`
}

// Like is a liked item. ItemTitle is nil if the user can no longer see the item.
type Like struct {
	ItemID    uuid.UUID `json:"itemId"`
	ItemTitle *string   `json:"itemTitle"`
	CreatedAt time.Time `json:"createdAt"`
}

// Notification is an Inbox entry that is about neither an item nor another user.
type Notification struct {
	Title     string     `json:"title"`
	Body      string     `json:"body"`
	CreatedAt time.Time  `json:"createdAt"`
	ReadAt    *time.Time `json:"readAt"`
}

// Device is a signed-in phone, without its secret token.
type Device struct {
	Platform  string             `json:"platform"`
	Topics    database.TextArray `json:"topics"`
	UpdatedAt time.Time          `json:"updatedAt"`
}

// AdminMessage is a message that the user wrote in an admin thread.
type AdminMessage struct {
	Subject   string    `json:"subject"`
	Text      string    `json:"text"`
	CreatedAt time.Time `json:"createdAt"`
}

func (c *collector) collectAccount(ctx context.Context) error {
	subjectProfile, err := c.Profiles.GetProfile(ctx, c.subject)
	if err != nil {
		return err
	}
	groupNames := make([]string, len(subjectProfile.Groups))
	for index, group := range subjectProfile.Groups {
		groupNames[index] = group.Name
	}
	c.export.Account = Account{
		ID:                  c.subject.ID,
		Email:               c.subject.Email,
		DisplayName:         c.subject.DisplayName,
		Phone:               c.subject.Phone,
		Role:                c.subject.Role,
		Groups:              groupNames,
		CreatedAt:           c.subject.CreatedAt,
		ApprovedAt:          c.subject.ApprovedAt,
		SuspendedAt:         c.subject.SuspendedAt,
		DeletionRequestedAt: c.subject.DeletionRequestedAt,
	}
	return nil
}

func (c *collector) collectPrivateRecords(ctx context.Context) error {
	if !c.export.IsOwnCopy {
		return nil
	}
	session, userID := c.DB.Session(ctx), c.subject.ID
	isItemVisible := item.BuildVisibleCondition(audience.NewViewer(c.subject), c.Clock.Now())
	return errors.Join(
		session.Table("likes").Select("likes.item_id, items.title AS item_title, likes.created_at").
			Joins("LEFT JOIN items ON items.id = likes.item_id AND ?", isItemVisible).
			Order("likes.created_at").Find(&c.export.Likes, "likes.user_id = ?", userID).Error,
		session.Table("notification_logs").Select("title, body, notifications.created_at, read_at").
			Joins("JOIN notifications ON notifications.id = notification_id").
			Where("item_id IS NULL AND (subject_user_id IS NULL OR subject_user_id = user_id)").
			Order("notifications.id").Find(&c.export.Notifications, "user_id = ?", userID).Error,
		session.Table("device_tokens").Select("platform, topics, updated_at").
			Joins("JOIN sessions ON sessions.id = session_id").
			Order("updated_at").Find(&c.export.Devices, "user_id = ?", userID).Error,
		session.Table("admin_messages").Select("subject, text, created_at").
			Joins("JOIN admin_threads ON admin_threads.id = thread_id").
			Order("created_at, admin_messages.version").Find(&c.export.AdminMessages, "author_id = ?", userID).Error,
	)
}
