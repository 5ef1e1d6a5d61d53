package auth_test

import (
	"context"
	"fmt"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/auth"
	"riverpost/server/internal/user"
	"riverpost/server/internal/user/usertest"
)

func TestOnlyTheFirstAccountBecomesAdmin(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	assert.Equal(t, user.RoleAdmin, f.signIn("chief@example.org").User.Role)
	assert.Equal(t, user.RoleMember, f.signIn(maryEmail).User.Role)
}

func TestConcurrentFirstSignInsProduceOneAdmin(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	codeByEmail := map[string]string{}
	for index := range 8 {
		email := fmt.Sprintf("person%d@example.org", index)
		codeByEmail[email] = f.sendCode(email)
	}

	var signIns sync.WaitGroup
	for email, code := range codeByEmail {
		signIns.Go(func() { assert.NoError(t, f.verifyCode(email, code)) })
	}
	signIns.Wait()

	assert.EqualValues(t, 1, f.countRows("users", "role = 'admin'"))
}

func TestBootstrapAdminEmailRestrictsOnlyAnEmptyInstallation(t *testing.T) {
	t.Parallel()
	f := newFixture(t, func(options *auth.Options) { options.BootstrapAdminEmail = "chief@example.org" })
	require.ErrorIs(t, f.verifyCode(maryEmail, f.sendCode(maryEmail)), auth.ErrBootstrapRestricted)

	f.signIn("chief@example.org")

	assert.NoError(t, f.verifyCode(maryEmail, f.sendCode(maryEmail)))
}

func TestAddressInAnotherLetterCaseIsTheSameAccount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	assert.Equal(t, f.signIn(maryEmail).User.ID, f.signIn(" Mary@Example.ORG ").User.ID)
}

func TestSuspendedAccountCannotSignIn(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	usertest.Create(t, f.db, user.User{Email: maryEmail, SuspendedAt: new(f.clock.Now())})

	assert.ErrorIs(t, f.verifyCode(maryEmail, f.sendCode(maryEmail)), auth.ErrAccountSuspended)
}

func TestAccountListenerIsCalledOncePerNewAccount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	var createdEmails []string
	f.service.AddAccountListener(func(_ context.Context, account user.User) error {
		createdEmails = append(createdEmails, account.Email)
		return nil
	})

	f.signIn(maryEmail)
	f.signIn(maryEmail)

	assert.Equal(t, []string{maryEmail}, createdEmails)
}
