// Package usertest creates users and groups for tests.
package usertest

import (
	"cmp"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/database"
	"riverpost/server/internal/user"
)

// Create inserts account as a member of groups and returns it as user.Find does.
// An empty ID, Email or Role gets a default.
func Create(t testing.TB, db *database.DB, account user.User, groups ...user.Group) user.User {
	t.Helper()
	account.ID = cmp.Or(account.ID, uuid.New())
	account.Email = cmp.Or(account.Email, uuid.NewString()+"@example.org")
	account.Role = cmp.Or(account.Role, user.RoleMember)
	account.SearchText = user.BuildSearchText(account.DisplayName, account.Email)
	require.NoError(t, db.Session(t.Context()).Create(&account).Error)
	for _, group := range groups {
		require.NoError(t, db.Session(t.Context()).Create(&user.Membership{UserID: account.ID, GroupID: group.ID}).Error)
	}

	created, err := user.Find(t.Context(), db, account.ID)
	require.NoError(t, err)
	return created
}

// CreateMember inserts an approved member of groups.
func CreateMember(t testing.TB, db *database.DB, groups ...user.Group) user.User {
	t.Helper()
	now := db.Session(t.Context()).NowFunc()
	return Create(t, db, user.User{DisplayName: "Test Member", ApprovedAt: &now}, groups...)
}

// CreateAdmin inserts an admin who is a member of groups.
func CreateAdmin(t testing.TB, db *database.DB, groups ...user.Group) user.User {
	t.Helper()
	now := db.Session(t.Context()).NowFunc()
	return Create(t, db, user.User{DisplayName: "Test Admin", Role: user.RoleAdmin, ApprovedAt: &now}, groups...)
}

// CreateGroup inserts a group called name.
func CreateGroup(t testing.TB, db *database.DB, name string) user.Group {
	t.Helper()
	group := user.Group{ID: uuid.New(), Name: name}
	require.NoError(t, db.Session(t.Context()).Create(&group).Error)
	return group
}

// RequireApproval sets the membership policy to approval. A user.User that was loaded earlier
// keeps its value of IsApprovalPending.
func RequireApproval(t testing.TB, db *database.DB) {
	t.Helper()
	require.NoError(t, db.Session(t.Context()).Exec("UPDATE community SET membership_policy = 'approval'").Error)
}
