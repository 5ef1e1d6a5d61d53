package roster_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/audit"
	"riverpost/server/internal/openapi"
	"riverpost/server/internal/roster"
	"riverpost/server/internal/user"
	"riverpost/server/internal/user/usertest"
)

func TestImportedPersonSigningInWithOtherCaseHasOneAccountWithGroups(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	usertest.RequireApproval(t, f.DB)
	f.importRoster("email,groups\nMary@Example.org,Elders; Staff")

	response := f.SignInByEmail("MARY@example.ORG")

	account := apitest.Decode[openapi.Session](response, http.StatusOK).User
	assert.Equal(t, 2, f.CountRows("users"))
	assert.Equal(t, []string{"Elders", "Staff"}, []string{account.Groups[0].Name, account.Groups[1].Name})
	assert.False(t, account.IsApprovalPending)
}

func TestImportUpdatesNameAndPhone(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	usertest.Create(t, f.DB, user.User{Email: "mary@example.org", DisplayName: "Mary", Phone: new("250-555-0100")})

	f.importRoster(cleanCSV)

	account := f.findAccount("mary@example.org")
	assert.Equal(t, "Joe, Mary", account.DisplayName)
	assert.Equal(t, "joe, mary mary@example.org", account.SearchText)
	assert.Equal(t, "2505550142", *account.Phone)
}

func TestImportKeepsRoleSuspensionValuesAndGroups(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	now, staff, elders := f.Clock.Now(), f.CreateGroup("Staff"), f.CreateGroup("Elders")
	expected := usertest.Create(t, f.DB, user.User{
		DisplayName: "Mary", Phone: new("250-555-0100"), Role: user.RoleAdmin, ApprovedAt: &now, SuspendedAt: &now,
	}, staff)

	f.importRoster("email,name,phone,groups,role\n" + expected.Email + ",,,Elders,member")

	account := f.findAccount(expected.Email)
	assert.ElementsMatch(t, []uuid.UUID{staff.ID, elders.ID}, account.GroupIDs)
	expected.GroupIDs = account.GroupIDs
	assert.Equal(t, expected, account)
}

func TestRepeatedImportChangesNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.importRoster(cleanCSV)
	expected := f.findAccount("mary@example.org")

	report := f.importRoster(cleanCSV)

	assert.Equal(t, 2, report.UnchangedCount)
	assert.Empty(t, report.NewGroups)
	assert.Equal(t, expected, f.findAccount("mary@example.org"))
}

func TestImportApprovesAndNotifiesWaitingAccount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	usertest.RequireApproval(t, f.DB)
	waiting := f.SignIn(usertest.Create(t, f.DB, user.User{}))

	f.importRoster("email\n" + waiting.User.Email)

	assert.False(t, f.findAccount(waiting.User.Email).IsApprovalPending)
	assert.Equal(t, "Your account was approved", f.GetInbox(waiting).Items[0].Title)
}

func TestImportIsAuditedWithCounts(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.importRoster(cleanCSV + ",Ann Paul")

	event := f.RequireAuditEvent(roster.ActionImported)
	assert.Equal(t, f.admin.User.ID, *event.ActorID)
	assert.Equal(t, audit.Details{"createdCount": 2.0, "updatedCount": 0.0, "skippedCount": 1.0, "newGroupCount": 2.0}, event.Details)
}

func TestFailedImportWritesNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.ExecuteSQL("ALTER TABLE user_groups ADD CHECK (FALSE)")

	f.sendRoster("", cleanCSV).RequireStatus(http.StatusInternalServerError)

	assert.Equal(t, 1, f.CountRows("users"))
	assert.Zero(t, f.CountRows("groups"))
}

func TestConcurrentImportsCreateEachAccountOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	createdCounts := make([]int, 2)

	var imports sync.WaitGroup
	for index := range createdCounts {
		imports.Go(func() { createdCounts[index] = f.importRoster(buildCSV(200)).CreatedCount })
	}
	imports.Wait()

	assert.ElementsMatch(t, []int{0, 200}, createdCounts)
}
