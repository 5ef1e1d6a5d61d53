package item_test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"riverpost/server/internal/item/itemtest"
)

func (f fixture) waitForBlockedQuery(t *testing.T) {
	t.Helper()
	require.EventuallyWithT(t, func(collect *assert.CollectT) {
		var blockedCount int64
		query := f.DB.Session(t.Context()).Table("pg_stat_activity").Where("datname = current_database() AND wait_event = 'transactionid'")
		require.NoError(collect, query.Count(&blockedCount).Error)
		assert.Positive(collect, blockedCount)
	}, time.Minute, 5*time.Millisecond)
}

func TestEditBasedOnTheCurrentItemIsAccepted(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	created := f.createItem()
	f.Clock.Advance(time.Minute)

	edited := f.updateItem(created, fields{"title": "Corrected", "baseUpdatedAt": created.UpdatedAt})

	assert.Equal(t, "Corrected", edited.Title)
}

func TestEditFromBeforeTheAllClearIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	alert := f.createItem(fields{"isEmergency": true})
	outdatedEdit := itemtest.BuildInput(fields{"isEmergency": true, "expiresAt": alert.ExpiresAt, "baseUpdatedAt": alert.UpdatedAt})
	f.Clock.Advance(time.Minute)
	f.admin.Post("/admin/emergencies/"+alert.ID.String()+"/updates", fields{"kind": "all_clear"}).RequireStatus(http.StatusCreated)

	response := f.admin.Put(getAdminPath(alert), outdatedEdit)

	response.RequireError(http.StatusConflict, "item_changed")
}

func TestScheduledItemNotifiesTheGroupsOfAConcurrentEdit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	staff, publishAt := f.CreateGroup("Staff"), f.Clock.Now().Add(time.Hour)
	staffMember := f.SignInMember(staff)
	scheduled := f.createItem(itemtest.AddressToGroups(f.CreateGroup("Elders")), scheduleAt(publishAt), withNotify)
	f.Clock.Set(publishAt)

	var job errgroup.Group
	require.NoError(t, f.DB.RunInTransaction(t.Context(), func(ctx context.Context) error {
		_, err := f.App.Items.LockItem(ctx, scheduled.ID)
		require.NoError(t, err)
		job.Go(func() error { return f.App.Items.PublishDueItems(t.Context()) })
		f.waitForBlockedQuery(t)
		return f.DB.Session(ctx).Exec("UPDATE item_groups SET group_id = ?", staff.ID).Error
	}))
	require.NoError(t, job.Wait())

	assert.Len(t, f.GetInbox(staffMember).Items, 1)
}
