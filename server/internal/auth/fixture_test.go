package auth_test

import (
	"crypto/rand"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"riverpost/server/internal/apperror"
	"riverpost/server/internal/auth"
	"riverpost/server/internal/clock/clocktest"
	"riverpost/server/internal/database"
	"riverpost/server/internal/mail/mailtest"
	"riverpost/server/internal/testdb"
)

const (
	day        = 24 * time.Hour
	maryEmail  = "mary@example.org"
	signingKey = "0123456789abcdef0123456789abcdef"
)

type fixture struct {
	t       *testing.T
	db      *database.DB
	clock   *clocktest.Clock
	mailer  *mailtest.Recorder
	service *auth.Service
}

func newFixture(t *testing.T, overrides ...func(*auth.Options)) fixture {
	t.Helper()
	options := auth.Options{Secret: []byte(signingKey), Random: rand.Reader}
	for _, override := range overrides {
		override(&options)
	}
	f := fixture{t: t, clock: clocktest.New(), mailer: &mailtest.Recorder{}}
	f.db = testdb.New(t, f.clock)
	f.service = auth.NewService(f.db, f.clock, f.mailer, options)
	return f
}

// sendCode returns the code that email received.
func (f fixture) sendCode(email string) string {
	f.t.Helper()
	require.NoError(f.t, f.service.SendCode(f.t.Context(), email))
	return mailtest.FindSignInCode(f.mailer.ListMessages(email)[0])
}

func (f fixture) verifyCode(email, code string) error {
	_, err := f.service.SignIn(f.t.Context(), email, code)
	return err
}

func (f fixture) signIn(email string) auth.SignInResult {
	f.t.Helper()
	result, err := f.service.SignIn(f.t.Context(), email, f.sendCode(email))
	require.NoError(f.t, err)
	return result
}

func (f fixture) submitIncorrectCodes(email string, attemptCount int) {
	f.t.Helper()
	for range attemptCount {
		require.ErrorIs(f.t, f.verifyCode(email, "wrong"), auth.ErrInvalidCode)
	}
}

func (f fixture) verifyToken(token string) error {
	_, err := f.service.Authenticate(f.t.Context(), token)
	return err
}

func (f fixture) countRows(table, condition string) int64 {
	f.t.Helper()
	var rowCount int64
	require.NoError(f.t, f.db.Session(f.t.Context()).Table(table).Where(condition).Count(&rowCount).Error)
	return rowCount
}

func getRetryAfter(t *testing.T, err error) time.Duration {
	t.Helper()
	var appError *apperror.Error
	require.ErrorAs(t, err, &appError)
	return appError.RetryAfter
}
