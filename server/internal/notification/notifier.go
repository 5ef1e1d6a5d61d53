package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"riverpost/server/internal/database"
	"riverpost/server/internal/outbox"
)

// The Inbox and the push of one notification are separate jobs, so neither waits for the other.
// Emergencies have their own push queue, so they never wait behind a large mailing.
const (
	InboxQueue         outbox.Queue[DeliveryJob] = "inbox"
	PushQueue          outbox.Queue[DeliveryJob] = "push"
	EmergencyPushQueue outbox.Queue[DeliveryJob] = "emergency_push"
	RefreshQueue       outbox.Queue[RefreshJob]  = "refresh"
)

const insertBatchSize = 5000

// DeliveryJob asks for the delivery of one stored Notification.
type DeliveryJob struct {
	NotificationID uuid.UUID  `json:"notificationId"`
	Recipients     Recipients `json:"recipients"`
	Resources      []Resource `json:"resources,omitempty"`
}

// RefreshJob asks the connected devices of Recipients to reload Resources.
type RefreshJob struct {
	Recipients Recipients `json:"recipients"`
	Resources  []Resource `json:"resources"`
}

// Notifier enqueues notifications and refresh events. Its methods join the transaction that their
// context carries, so nothing is delivered for a change that is rolled back.
type Notifier struct {
	db *database.DB
}

// NewNotifier returns a Notifier that writes to db.
func NewNotifier(db *database.DB) *Notifier {
	return &Notifier{db: db}
}

// Notify gives the recipients of each message an Inbox entry and a push.
func (n *Notifier) Notify(ctx context.Context, messages ...Message) error {
	notifications := make([]Notification, len(messages))
	jobsByQueue := map[outbox.Queue[DeliveryJob]][]DeliveryJob{}
	for index, message := range messages {
		created, err := newNotification(message)
		if err != nil {
			return err
		}
		notifications[index] = created
		job := DeliveryJob{NotificationID: created.ID, Recipients: message.Recipients, Resources: message.Resources}
		pushQueue := getPushQueue(message.Kind)
		jobsByQueue[pushQueue] = append(jobsByQueue[pushQueue], job)
		jobsByQueue[InboxQueue] = append(jobsByQueue[InboxQueue], job)
	}

	return n.db.RunInTransaction(ctx, func(ctx context.Context) error {
		if err := n.db.Session(ctx).CreateInBatches(notifications, insertBatchSize).Error; err != nil {
			return fmt.Errorf("insert notifications: %w", err)
		}
		for queue, jobs := range jobsByQueue {
			if err := queue.Enqueue(ctx, n.db, jobs...); err != nil {
				return err
			}
		}
		return nil
	})
}

// Refresh makes the connected devices of recipients reload resources. Nothing is shown to the user.
func (n *Notifier) Refresh(ctx context.Context, recipients Recipients, resources ...Resource) error {
	return RefreshQueue.Enqueue(ctx, n.db, RefreshJob{Recipients: recipients, Resources: resources})
}

func getPushQueue(kind Kind) outbox.Queue[DeliveryJob] {
	if kind.IsEmergency() {
		return EmergencyPushQueue
	}
	return PushQueue
}
