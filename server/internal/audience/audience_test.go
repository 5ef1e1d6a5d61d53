package audience_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/apperror"
	"riverpost/server/internal/audience"
	"riverpost/server/internal/clock/clocktest"
	"riverpost/server/internal/database"
	"riverpost/server/internal/testdb"
	"riverpost/server/internal/user"
	"riverpost/server/internal/user/usertest"
)

var noticeTable = audience.Table{Name: "notices", GroupTable: "notice_groups", ForeignKey: "notice_id"}

type notice struct {
	ID       uuid.UUID
	Title    string
	Audience audience.Audience
}

// fixture has one notice per audience, titled "public", "members", "elders" and "youth".
type fixture struct {
	t      *testing.T
	db     *database.DB
	elders user.Group
	youth  user.Group
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	db := testdb.New(t, clocktest.New())
	require.NoError(t, db.Session(t.Context()).Exec(`
		CREATE TABLE notices (id uuid PRIMARY KEY, title text, audience text);
		CREATE TABLE notice_groups (notice_id uuid, group_id uuid REFERENCES groups, PRIMARY KEY (notice_id, group_id))`).Error)
	f := fixture{t: t, db: db, elders: usertest.CreateGroup(t, db, "Elders"), youth: usertest.CreateGroup(t, db, "Youth")}
	f.createNotice("public", audience.Public)
	f.createNotice("members", audience.Members)
	f.createNotice("elders", audience.Groups, f.elders.ID)
	f.createNotice("youth", audience.Groups, f.youth.ID)
	return f
}

func (f fixture) createNotice(title string, kind audience.Audience, groupIDs ...uuid.UUID) uuid.UUID {
	row := notice{ID: uuid.New(), Title: title, Audience: kind}
	require.NoError(f.t, f.db.Session(f.t.Context()).Create(&row).Error)
	require.NoError(f.t, f.replaceGroups(row.ID, kind, groupIDs...))
	return row.ID
}

func (f fixture) replaceGroups(noticeID uuid.UUID, kind audience.Audience, groupIDs ...uuid.UUID) error {
	return noticeTable.ReplaceGroups(f.t.Context(), f.db, noticeID, audience.Selection{Audience: kind, GroupIDs: groupIDs})
}

func (f fixture) loadSelection(noticeID uuid.UUID) audience.Selection {
	selection, err := noticeTable.LoadSelection(f.t.Context(), f.db, noticeID)
	require.NoError(f.t, err)
	return selection
}

func (f fixture) listVisibleTitles(account user.User) []string {
	var titles []string
	condition := noticeTable.BuildVisibleCondition(audience.NewViewer(account))
	require.NoError(f.t, f.db.Session(f.t.Context()).Model(&notice{}).Where(condition).Pluck("title", &titles).Error)
	return titles
}

func (f fixture) listAddressedTitles(account user.User) []string {
	var notices []notice
	require.NoError(f.t, f.db.Session(f.t.Context()).Find(&notices).Error)
	var titles []string
	for _, row := range notices {
		var matchCount int64
		recipients := f.db.Session(f.t.Context()).Model(&user.User{}).Where(f.loadSelection(row.ID).BuildUserCondition())
		require.NoError(f.t, recipients.Where("id = ?", account.ID).Count(&matchCount).Error)
		if matchCount > 0 {
			titles = append(titles, row.Title)
		}
	}
	return titles
}

// assertVisibility checks both directions of the rule.
func (f fixture) assertVisibility(account user.User, expectedTitles ...string) {
	f.t.Helper()
	assert.ElementsMatch(f.t, expectedTitles, f.listVisibleTitles(account), "BuildVisibleCondition")
	assert.ElementsMatch(f.t, expectedTitles, f.listAddressedTitles(account), "BuildUserCondition")
}

func TestVisitorSeesOnlyPublicRows(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	assert.Equal(t, []string{"public"}, f.listVisibleTitles(user.User{}))
}

func TestMemberSeesRowsOfOwnGroupsOnly(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.assertVisibility(usertest.CreateMember(t, f.db, f.elders), "public", "members", "elders")
}

func TestRowForTwoOfAMembersGroupsAppearsOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createNotice("both", audience.Groups, f.elders.ID, f.youth.ID)

	f.assertVisibility(usertest.CreateMember(t, f.db, f.elders, f.youth), "public", "members", "elders", "youth", "both")
}

func TestAdminRoleGrantsNoGroupVisibility(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.assertVisibility(usertest.CreateAdmin(t, f.db), "public", "members")
}

func TestUnapprovedAccountIsAMemberUnderOpenPolicy(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.assertVisibility(usertest.Create(t, f.db, user.User{}), "public", "members")
}

func TestUnapprovedAccountSeesOnlyPublicRowsUnderApprovalPolicy(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	usertest.RequireApproval(t, f.db)

	f.assertVisibility(usertest.Create(t, f.db, user.User{}), "public")
}

func TestApprovedAccountIsAMemberUnderApprovalPolicy(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	usertest.RequireApproval(t, f.db)

	f.assertVisibility(usertest.CreateMember(t, f.db), "public", "members")
}

func TestSuspendedAccountIsNeverARecipient(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	suspended := usertest.Create(t, f.db, user.User{SuspendedAt: new(clocktest.New().Now())}, f.elders)

	assert.Empty(t, f.listAddressedTitles(suspended))
}

func TestSuspendedAccountSeesOnlyPublicRows(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	suspended := usertest.Create(t, f.db, user.User{SuspendedAt: new(clocktest.New().Now())}, f.elders)

	assert.Equal(t, []string{"public"}, f.listVisibleTitles(suspended))
}

func TestReplaceGroupsStoresEachNewGroupOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	noticeID := f.createNotice("moved", audience.Groups, f.elders.ID)

	require.NoError(t, f.replaceGroups(noticeID, audience.Groups, f.youth.ID, f.youth.ID))

	assert.Equal(t, []uuid.UUID{f.youth.ID}, f.loadSelection(noticeID).GroupIDs)
}

func TestReplaceGroupsIgnoresGroupsOfAnotherAudience(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	noticeID := f.createNotice("everyone", audience.Members, f.elders.ID)

	assert.Empty(t, f.loadSelection(noticeID).GroupIDs)
}

func TestReplaceGroupsRejectsAnEmptyOrUnknownGroupList(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for expectedCode, groupIDs := range map[string][]uuid.UUID{"required": nil, "invalid": {uuid.New()}} {
		fieldErrors := apperror.GetFieldErrors(f.replaceGroups(uuid.New(), audience.Groups, groupIDs...))

		require.Len(t, fieldErrors, 1)
		assert.Equal(t, expectedCode, fieldErrors[0].Code)
	}
}
