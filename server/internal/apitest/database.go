package apitest

import (
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/audit"
)

// ExecuteSQL runs statement on the fixture's database.
func (f *Fixture) ExecuteSQL(statement string, values ...any) {
	f.t.Helper()
	require.NoError(f.t, f.DB.Session(f.t.Context()).Exec(statement, values...).Error)
}

// CountRows returns the number of rows in table.
func (f *Fixture) CountRows(table string) int {
	f.t.Helper()
	var rowCount int64
	require.NoError(f.t, f.DB.Session(f.t.Context()).Table(table).Count(&rowCount).Error)
	return int(rowCount)
}

// SuspendUser marks the user of client as suspended, without revoking sessions or notifying.
func (f *Fixture) SuspendUser(client *Client) {
	f.t.Helper()
	f.ExecuteSQL("UPDATE users SET suspended_at = ? WHERE id = ?", f.Clock.Now(), client.User.ID)
}

// RequireAuditEvent returns the event with action, and fails the test unless there is exactly one.
func (f *Fixture) RequireAuditEvent(action audit.Action) audit.Event {
	f.t.Helper()
	var events []audit.Event
	require.NoError(f.t, f.DB.Session(f.t.Context()).Find(&events, "action = ?", action).Error)
	require.Len(f.t, events, 1)
	return events[0]
}
