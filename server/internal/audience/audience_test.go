package audience_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/apperror"
	"riverpost/server/internal/audience"
	"riverpost/server/internal/clock/clocktest"
	"riverpost/server/internal/user"
	"riverpost/server/internal/user/usertest"
)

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

	assert.Equal(t, []uuid.UUID{f.youth.ID}, f.listGroupIDs(noticeID))
}

func TestReplaceGroupsIgnoresGroupsOfAnotherAudience(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	noticeID := f.createNotice("everyone", audience.Members, f.elders.ID)

	assert.Empty(t, f.listGroupIDs(noticeID))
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
