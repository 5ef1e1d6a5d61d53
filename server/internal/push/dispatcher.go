package push

import (
	"context"
	"fmt"

	"riverpost/server/internal/database"
	"riverpost/server/internal/device"
	"riverpost/server/internal/item"
	"riverpost/server/internal/notification"
)

// Dispatcher is the outbox handler of the push queues.
type Dispatcher struct {
	db      *database.DB
	devices *device.Service
	gateway Gateway
}

// NewDispatcher returns a Dispatcher that sends through gateway.
func NewDispatcher(db *database.DB, devices *device.Service, gateway Gateway) *Dispatcher {
	return &Dispatcher{db: db, devices: devices, gateway: gateway}
}

// SendPush sends the notification of job to the devices that are eligible now. A retry can run
// much later than the request, so it sends nothing for a deleted notification or an archived item.
func (d *Dispatcher) SendPush(ctx context.Context, job notification.DeliveryJob) error {
	source, recipients, err := d.loadDelivery(ctx, job)
	if database.IsNotFound(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("load notification %s: %w", job.NotificationID, err)
	}
	tokens, err := d.devices.ListPushTokens(ctx, recipients, source.Kind)
	if err != nil || len(tokens) == 0 {
		return err
	}
	return d.gateway.Send(ctx, tokens, NewPayload(source))
}

func (d *Dispatcher) loadDelivery(
	ctx context.Context, job notification.DeliveryJob,
) (source notification.Notification, recipients notification.Recipients, err error) {
	recipients = job.Recipients
	err = d.db.Session(ctx).Take(&source, "id = ?", job.NotificationID).Error
	if err != nil || source.ItemID == nil || recipients.Audience == nil {
		return source, recipients, err
	}
	var published item.Item
	err = d.db.Session(ctx).Select(item.Columns).
		Take(&published, "id = ? AND status = ?", source.ItemID, item.StatusPublished).Error
	recipients.Audience = new(published.GetAudience())
	return source, recipients, err
}
