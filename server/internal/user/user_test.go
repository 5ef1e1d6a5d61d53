package user_test

import (
	"context"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/clock/clocktest"
	"riverpost/server/internal/database"
	"riverpost/server/internal/testdb"
	"riverpost/server/internal/user"
	"riverpost/server/internal/user/usertest"
)

func demoteAdmin(ctx context.Context, db *database.DB, admin user.User) error {
	return db.RunInTransaction(ctx, func(ctx context.Context) error {
		if err := user.RequireAnotherAdmin(ctx, db, admin.ID); err != nil {
			return err
		}
		return db.Session(ctx).Model(&admin).Update("role", user.RoleMember).Error
	})
}

func TestNormalizeEmailTrimsAndLowersTheCase(t *testing.T) {
	email, err := user.NormalizeEmail(" Mary.O'Neil+band@Example.ORG\n")

	require.NoError(t, err)
	assert.Equal(t, "mary.o'neil+band@example.org", email)
}

func TestNormalizeEmailRejectsAnythingButOneBareAddress(t *testing.T) {
	for _, email := range []string{
		"", "mary", "mary@example", "mary@example.", "Mary <mary@example.org>", "a@example.org, b@example.org",
		"a@example.org\r\nBcc: b@example.org", "ma\u200bry@example.org", "mary@[192.0.2.1]", strings.Repeat("a", 250) + "@example.org",
	} {
		_, err := user.NormalizeEmail(email)

		assert.Error(t, err, email)
	}
}

func TestNormalizePhoneAcceptsCommonFormats(t *testing.T) {
	for _, phone := range []string{"5550142", "(250) 555-0142", "+1 250.555.0142", "1-800-555-0142 ext. 12"} {
		normalized, err := user.NormalizePhone(" " + phone + " ")

		require.NoError(t, err, phone)
		assert.Equal(t, &phone, normalized)
	}
}

func TestNormalizePhoneRejectsTextThatCannotBeDialled(t *testing.T) {
	for _, phone := range []string{"555014", "call the office", "2505550142;1", "1234567890123456"} {
		_, err := user.NormalizePhone(phone)

		assert.Error(t, err, phone)
	}
}

func TestFindReportsAnUnknownID(t *testing.T) {
	t.Parallel()

	_, err := user.Find(t.Context(), testdb.New(t, clocktest.New()), uuid.New())

	assert.ErrorIs(t, err, user.ErrNotFound)
}

func TestSuspendedAdminDoesNotCountAsAnotherAdmin(t *testing.T) {
	t.Parallel()
	db := testdb.New(t, clocktest.New())
	admin := usertest.CreateAdmin(t, db)
	usertest.Create(t, db, user.User{Role: user.RoleAdmin, ApprovedAt: &admin.CreatedAt, SuspendedAt: &admin.CreatedAt})

	assert.ErrorIs(t, demoteAdmin(t.Context(), db, admin), user.ErrLastAdmin)
}

func TestConcurrentDemotionsLeaveOneAdmin(t *testing.T) {
	t.Parallel()
	db := testdb.New(t, clocktest.New())
	admins := []user.User{usertest.CreateAdmin(t, db), usertest.CreateAdmin(t, db)}

	results := make(chan error)
	for _, admin := range admins {
		go func() { results <- demoteAdmin(t.Context(), db, admin) }()
	}

	assert.ElementsMatch(t, []error{nil, user.ErrLastAdmin}, []error{<-results, <-results})
}
