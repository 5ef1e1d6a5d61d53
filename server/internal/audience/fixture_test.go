package audience_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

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

func (f fixture) listGroupIDs(noticeID uuid.UUID) (groupIDs []uuid.UUID) {
	query := f.db.Session(f.t.Context()).Table("notice_groups").Where("notice_id = ?", noticeID)
	require.NoError(f.t, query.Pluck("group_id", &groupIDs).Error)
	return groupIDs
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
		selection := audience.Selection{Audience: row.Audience, GroupIDs: f.listGroupIDs(row.ID)}
		recipients := f.db.Session(f.t.Context()).Model(&user.User{}).Where(selection.BuildUserCondition())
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
