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
	db          *database.DB
	clock       clock.Clock
	files       *file.Service
	community   *community.Service
	notifier    *notification.Notifier
	audit       *audit.Service
	notifyHooks []NotifyHook
}

// NewService returns a Service.
func NewService(
	db *database.DB, clk clock.Clock, files *file.Service, communityService *community.Service,
	notifier *notification.Notifier, auditService *audit.Service,
) *Service {
	return &Service{
		db: db, clock: clk, files: files, community: communityService, notifier: notifier, audit: auditService,
	}
}

// RegisterNotifyHook adds hook. Call it before the server starts.
func (s *Service) RegisterNotifyHook(hook NotifyHook) {
	s.notifyHooks = append(s.notifyHooks, hook)
}
