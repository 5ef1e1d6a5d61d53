package audit_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/audit"
	"riverpost/server/internal/clock/clocktest"
	"riverpost/server/internal/database"
	"riverpost/server/internal/testdb"
	"riverpost/server/internal/user"
	"riverpost/server/internal/user/usertest"
)

func getEvent(t *testing.T, db *database.DB) audit.Event {
	t.Helper()
	var event audit.Event
	require.NoError(t, db.Session(t.Context()).Take(&event).Error)
	return event
}

func TestEventKeepsItsIDsAfterTheUsersAreDeleted(t *testing.T) {
	t.Parallel()
	db := testdb.New(t, clocktest.New())
	service := audit.Service{DB: db}
	admin, member := usertest.CreateAdmin(t, db), usertest.CreateMember(t, db)
	entry := audit.Entry{Action: "submission_viewed", TargetID: uuid.New(), SubjectID: member.ID}
	require.NoError(t, service.RecordEvent(t.Context(), admin, entry))

	require.NoError(t, db.Session(t.Context()).Exec("DELETE FROM users").Error)

	event := getEvent(t, db)
	assert.Equal(t, &admin.ID, event.ActorID)
	assert.Equal(t, &entry.TargetID, event.TargetID)
	assert.Equal(t, &member.ID, event.SubjectID)
}

func TestActionOfTheServerHasNoActor(t *testing.T) {
	t.Parallel()
	db := testdb.New(t, clocktest.New())
	service := audit.Service{DB: db}

	require.NoError(t, service.RecordEvent(t.Context(), user.User{}, audit.Entry{Action: "item_published"}))

	assert.Nil(t, getEvent(t, db).ActorID)
}

func TestEventsCannotBeChangedOrDeleted(t *testing.T) {
	t.Parallel()
	db := testdb.New(t, clocktest.New())

	for _, statement := range []string{"UPDATE audit_events SET action = ''", "DELETE FROM audit_events", "TRUNCATE audit_events"} {
		assert.ErrorContains(t, db.Session(t.Context()).Exec(statement).Error, "append-only", statement)
	}
}
