package item

import (
	"context"

	"riverpost/server/internal/audit"
	"riverpost/server/internal/clock"
	"riverpost/server/internal/community"
	"riverpost/server/internal/database"
	"riverpost/server/internal/file"
	"riverpost/server/internal/notification"
)

// NotifyHook runs in the transaction in which an item notifies its audience.
type NotifyHook func(ctx context.Context, notifiedItem Item) error

// Service reads and writes items.
type Service struct {
	DB          *database.DB
	Clock       clock.Clock
	Files       *file.Service
	Community   *community.Service
	Notifier    *notification.Notifier
	Audit       *audit.Service
	notifyHooks []NotifyHook
}

// RegisterNotifyHook adds hook. Call it before the server starts.
func (s *Service) RegisterNotifyHook(hook NotifyHook) {
	s.notifyHooks = append(s.notifyHooks, hook)
}
