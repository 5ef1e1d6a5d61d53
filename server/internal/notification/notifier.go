package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"riverpost/server/internal/database"
	"riverpost/server/internal/outbox"
)

// The Inbox and the push of one notification are separate jobs, so neither waits for the other.
// Emergencies have their own push lane, so they never wait behind a large mailing.
const (
	InboxLane         outbox.Lane[DeliveryJob] = "inbox"
	PushLane          outbox.Lane[DeliveryJob] = "push"
	EmergencyPushLane outbox.Lane[DeliveryJob] = "emergency_push"
	RefreshLane       outbox.Lane[RefreshJob]  = "refresh"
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
	jobsByLane := map[outbox.Lane[DeliveryJob]][]DeliveryJob{}
	for index, message := range messages {
		created, err := newNotification(message)
		if err != nil {
			return err
		}
		notifications[index] = created
		job := DeliveryJob{NotificationID: created.ID, Recipients: message.Recipients, Resources: message.Resources}
		pushLane := getPushLane(message.Kind)
		jobsByLane[pushLane] = append(jobsByLane[pushLane], job)
		jobsByLane[InboxLane] = append(jobsByLane[InboxLane], job)
	}

	return n.db.RunInTransaction(ctx, func(ctx context.Context) error {
		if err := n.db.Session(ctx).CreateInBatches(notifications, insertBatchSize).Error; err != nil {
			return fmt.Errorf("insert notifications: %w", err)
		}
		for lane, jobs := range jobsByLane {
			if err := lane.Enqueue(ctx, n.db, jobs...); err != nil {
				return err
			}
		}
		return nil
	})
}

// Refresh makes the connected devices of recipients reload resources. Nothing is shown to the user.
func (n *Notifier) Refresh(ctx context.Context, recipients Recipients, resources ...Resource) error {
	return RefreshLane.Enqueue(ctx, n.db, RefreshJob{Recipients: recipients, Resources: resources})
}

func getPushLane(kind Kind) outbox.Lane[DeliveryJob] {
	if kind.IsEmergency() {
		return EmergencyPushLane
	}
	return PushLane
}
