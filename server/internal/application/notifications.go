package application

import (
	"context"
	"time"

	"riverpost/server/internal/api"
	"riverpost/server/internal/device"
	"riverpost/server/internal/inbox"
	"riverpost/server/internal/live"
	"riverpost/server/internal/notification"
	"riverpost/server/internal/outbox"
	"riverpost/server/internal/pubsub"
	"riverpost/server/internal/push"
)

// NotificationOptions lists the dependencies of notifications that an entry point chooses.
type NotificationOptions struct {
	// WrapPushGateway, if not nil, returns the gateway to use in place of liveGateway, which
	// delivers over the server's own connections. Refresh events always use those connections.
	WrapPushGateway func(liveGateway push.Gateway) push.Gateway
}

// NotificationServices holds the services for notifications and live updates.
type NotificationServices struct {
	Notifier *notification.Notifier
	Outbox   *outbox.Worker
	Inbox    *inbox.Service
	Devices  *device.Service
}

func (a *Application) wireNotifications() error {
	a.Notifier = notification.NewNotifier(a.DB)
	a.Outbox = outbox.NewWorker(a.DB, a.Clock, a.Logger)
	a.Inbox = &inbox.Service{DB: a.DB, Clock: a.Clock, Notifier: a.Notifier}
	a.Devices = &device.Service{DB: a.DB, Clock: a.Clock}
	hub := live.NewHub()
	liveGateway := live.NewGateway(a.DB, a.Clock, a.Logger, a.Devices, hub)

	a.handlers.NotificationHandler = api.NotificationHandler{Inbox: a.Inbox}
	a.handlers.DeviceHandler = api.DeviceHandler{Devices: a.Devices, Inbox: a.Inbox}
	a.handlers.LiveHandler = api.LiveHandler{Devices: a.Devices, Hub: hub}

	a.Auth.AddAccountListener(a.Notifier.AnnounceAccount)
	a.Community.AddChangeListener(a.Notifier.RefreshCommunity)
	a.wireOutbox(liveGateway)
	a.wireListener(hub, liveGateway)
	a.addStopHook(hub.Shutdown)
	a.addJob("remove idle devices", time.Hour, a.Devices.RemoveIdleDevices)
	a.addJob("remove old broadcasts", live.BroadcastRetention, liveGateway.RemoveOldBroadcasts)
	a.addJob("send heartbeats", live.HeartbeatInterval, func(context.Context) error {
		hub.SendHeartbeats()
		return nil
	})
	return nil
}

func (a *Application) wireOutbox(liveGateway *live.Gateway) {
	var pushGateway push.Gateway = liveGateway
	if a.WrapPushGateway != nil {
		pushGateway = a.WrapPushGateway(liveGateway)
	}
	dispatcher := push.NewDispatcher(a.DB, a.Devices, pushGateway)

	notification.EmergencyPushQueue.Register(a.Outbox, dispatcher.SendPush)
	notification.PushQueue.Register(a.Outbox, dispatcher.SendPush)
	notification.InboxQueue.Register(a.Outbox, a.Inbox.AddEntries)
	notification.RefreshQueue.Register(a.Outbox, liveGateway.SendRefresh)

	a.addWorker(a.Outbox.Run)
	a.addJob("poll outbox", outbox.PollInterval, func(context.Context) error {
		a.Outbox.WakeQueues()
		return nil
	})
}

func (a *Application) wireListener(hub *live.Hub, liveGateway *live.Gateway) {
	listener := pubsub.NewListener(a.DB, a.Logger)
	listener.Subscribe(outbox.Channel, func(_ context.Context, queue string) { a.Outbox.WakeQueue(queue) })
	listener.Subscribe(device.RevocationChannel, func(_ context.Context, token string) { hub.Disconnect(token) })
	listener.Subscribe(live.BroadcastChannel, liveGateway.ReceiveBroadcast)
	listener.OnConnect(a.Outbox.WakeQueues)
	// Broadcasts and revocations may have been missed. A client that reconnects is authenticated
	// again and catches up.
	listener.OnConnect(hub.DisconnectAll)

	a.addStartHook(listener.Connect)
	a.addWorker(listener.Run)
}
