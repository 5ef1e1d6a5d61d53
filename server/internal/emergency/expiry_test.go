package emergency_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
)

// countRemindersAt runs the jobs at each of instants, and returns the admin's Inbox size after each.
func (f fixture) countRemindersAt(instants ...time.Time) []int {
	var reminderCounts []int
	for _, instant := range instants {
		f.Clock.Set(instant)
		f.RunJobs()
		reminderCounts = append(reminderCounts, len(f.GetInbox(f.admin).Items))
	}
	return reminderCounts
}

func TestAdminsAreRemindedOnceTwelveHoursBeforeExpiry(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	dueAt := f.createAlert().ExpiresAt.Add(-12 * time.Hour)

	reminderCounts := f.countRemindersAt(dueAt.Add(-time.Second), dueAt, dueAt.Add(time.Hour))

	assert.Equal(t, []int{0, 1, 1}, reminderCounts)
}

func TestShortAlertIsRemindedWhenAQuarterRemains(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	now := f.Clock.Now()
	f.createAlert(fields{"expiresAt": now.Add(time.Hour)})

	reminderCounts := f.countRemindersAt(now.Add(44*time.Minute), now.Add(45*time.Minute))

	assert.Equal(t, []int{0, 1}, reminderCounts)
}

func TestExtensionCausesAnotherExpiryReminder(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	alert := f.createAlert()
	f.countRemindersAt(alert.ExpiresAt.Add(-time.Hour))
	extendedTo := alert.ExpiresAt.Add(6 * time.Hour)

	f.postUpdate(alert, fields{"kind": "extension", "expiresAt": extendedTo})

	assert.Equal(t, []int{1, 2}, f.countRemindersAt(f.Clock.Now(), extendedTo.Add(-time.Hour)))
}

func TestEndedAlertCausesNoExpiryReminder(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	alert := f.createAlert()

	f.postUpdate(alert, allClear)

	assert.Equal(t, []int{0, 0}, f.countRemindersAt(f.Clock.Now(), alert.ExpiresAt.Add(-time.Hour)))
}

func TestExpiryReminderIsEmailedToAdminsOnly(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	resident := f.signInResident("Mary")
	f.Clock.Set(f.createAlert().ExpiresAt.Add(-time.Hour))

	f.RunJobs()

	assert.Equal(t, []string{"An alert is about to expire: Evacuation order"}, f.listSubjects(f.admin))
	assert.Empty(t, f.listSubjects(resident))
}

func TestTwoReplicasSendOneExpiryReminder(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	replica := f.StartReplica()
	f.Clock.Set(f.createAlert().ExpiresAt.Add(-time.Hour))

	var jobs errgroup.Group
	jobs.Go(func() error { return f.App.Emergencies.SendExpiryReminders(t.Context()) })
	jobs.Go(func() error { return replica.App.Emergencies.SendExpiryReminders(t.Context()) })

	require.NoError(t, jobs.Wait())
	assert.Len(t, f.GetInbox(f.admin).Items, 1)
}
