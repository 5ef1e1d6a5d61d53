package application

import (
	"time"

	"riverpost/server/internal/api"
	"riverpost/server/internal/group"
	"riverpost/server/internal/item"
)

// The job is one index lookup unless an item is due.
const scheduledPublishingInterval = time.Second

// PostServices holds the services of items and groups.
type PostServices struct {
	Items  *item.Service
	Groups *group.Service
}

func (a *Application) wirePosts() error {
	a.Items = &item.Service{
		DB:        a.DB,
		Clock:     a.Clock,
		Files:     a.Files,
		Community: a.Community,
		Notifier:  a.Notifier,
		Audit:     a.Audit,
	}
	a.Groups = &group.Service{DB: a.DB, Notifier: a.Notifier, Audit: a.Audit}

	a.handlers.FeedHandler = api.FeedHandler{Items: a.Items}
	a.handlers.LikeHandler = api.LikeHandler{Items: a.Items}
	a.handlers.AdminItemHandler = api.AdminItemHandler{Items: a.Items}
	a.handlers.GroupHandler = api.GroupHandler{Groups: a.Groups}
	a.Files.RegisterReaderCheck(a.Items.CanReadFile)
	a.addJob("publish due items", scheduledPublishingInterval, a.Items.PublishDueItems)
	return nil
}
