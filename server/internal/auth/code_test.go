package auth_test

import (
	"bytes"
	"errors"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/apperror"
	"riverpost/server/internal/auth"
)

// generateCodes makes the service generate numbers, in order. rand.Int reads three bytes for each.
func generateCodes(numbers ...int) func(*auth.Options) {
	var source bytes.Buffer
	for _, number := range numbers {
		source.Write([]byte{byte(number >> 16), byte(number >> 8), byte(number)})
	}
	return func(options *auth.Options) { options.Random = &source }
}

func TestCodeWithLeadingZerosSignsInOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t, generateCodes(4217))
	require.Equal(t, "004217", f.sendCode(maryEmail))

	require.NoError(t, f.verifyCode(maryEmail, "004217"))
	assert.ErrorIs(t, f.verifyCode(maryEmail, "004217"), auth.ErrInvalidCode)
}

func TestPastedCodeMayContainSpaces(t *testing.T) {
	t.Parallel()
	f := newFixture(t, generateCodes(4217))
	f.sendCode(maryEmail)

	assert.NoError(t, f.verifyCode(maryEmail, " 004\u00a0217\n"))
}

func TestCodeIsValidOnlyForItsAddress(t *testing.T) {
	t.Parallel()
	f := newFixture(t, generateCodes(111111, 222222))
	maryCode := f.sendCode(maryEmail)
	f.sendCode("joe@example.org")

	assert.ErrorIs(t, f.verifyCode("joe@example.org", maryCode), auth.ErrInvalidCode)
}

func TestNewCodeReplacesTheEarlierOne(t *testing.T) {
	t.Parallel()
	f := newFixture(t, generateCodes(111111, 222222))
	earlierCode, newCode := f.sendCode(maryEmail), f.sendCode(maryEmail)

	require.ErrorIs(t, f.verifyCode(maryEmail, earlierCode), auth.ErrInvalidCode)
	require.NoError(t, f.verifyCode(maryEmail, newCode))
	assert.ErrorIs(t, f.verifyCode(maryEmail, earlierCode), auth.ErrInvalidCode)
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	maryCode, joeCode := f.sendCode(maryEmail), f.sendCode("joe@example.org")

	f.clock.Advance(10*time.Minute - time.Second)
	require.NoError(t, f.verifyCode(maryEmail, maryCode))

	f.clock.Advance(time.Second)
	assert.ErrorIs(t, f.verifyCode("joe@example.org", joeCode), auth.ErrInvalidCode)
}

func TestCodeIsValidAfterFourFailedAttempts(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	code := f.sendCode(maryEmail)

	f.submitIncorrectCodes(maryEmail, 4)

	assert.NoError(t, f.verifyCode(maryEmail, code))
}

func TestAttemptAfterFiveFailedAttemptsIsRateLimited(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	code := f.sendCode(maryEmail)

	f.submitIncorrectCodes(maryEmail, 5)

	assert.Equal(t, time.Minute, getRetryAfter(t, f.verifyCode(maryEmail, code)))
}

func TestFiveFailedAttemptsInvalidateTheCode(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	code := f.sendCode(maryEmail)

	f.submitIncorrectCodes(maryEmail, 5)
	f.clock.Advance(time.Minute)

	assert.ErrorIs(t, f.verifyCode(maryEmail, code), auth.ErrInvalidCode)
}

func TestNewCodeIsValidAfterFiveFailedAttempts(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.sendCode(maryEmail)
	f.submitIncorrectCodes(maryEmail, 5)

	assert.NoError(t, f.verifyCode(maryEmail, f.sendCode(maryEmail)))
}

func TestConcurrentUsesOfACodeCreateOneSession(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	code := f.sendCode(maryEmail)

	var attempts sync.WaitGroup
	for range 8 {
		attempts.Go(func() { _ = f.verifyCode(maryEmail, code) })
	}
	attempts.Wait()

	assert.EqualValues(t, 1, f.countRows("sessions", ""))
}

func TestSixthCodeInTenMinutesIsRateLimited(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for range 5 {
		f.sendCode(maryEmail)
		f.clock.Advance(time.Minute)
	}

	assert.Equal(t, 5*time.Minute, getRetryAfter(t, f.service.SendCode(t.Context(), maryEmail)))
}

func TestTwentyFirstCodeInADayIsRateLimited(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for range 20 {
		f.sendCode(maryEmail)
		f.clock.Advance(time.Hour)
	}

	assert.Equal(t, 4*time.Hour, getRetryAfter(t, f.service.SendCode(t.Context(), maryEmail)))
}

func TestSignInResetsTheCodeLimit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for range 5 {
		f.signIn(maryEmail)
	}

	assert.NoError(t, f.service.SendCode(t.Context(), maryEmail))
}

func TestMailOutageDoesNotConsumeTheCodeLimit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.mailer.SetError(errors.New("connection refused"))
	for range 5 {
		require.ErrorIs(t, f.service.SendCode(t.Context(), maryEmail), auth.ErrMailUnavailable)
	}

	f.mailer.SetError(nil)

	assert.NoError(t, f.service.SendCode(t.Context(), maryEmail))
}

func TestRefusedAddressIsAFieldError(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.mailer.RefuseRecipient(maryEmail)

	fieldErrors := apperror.GetFieldErrors(f.service.SendCode(t.Context(), maryEmail))

	require.Len(t, fieldErrors, 1)
	assert.Equal(t, "email", fieldErrors[0].Field)
}

func TestStoredCodeRevealsNeitherCodeNorAddress(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	code := f.sendCode(maryEmail)

	var stored []byte
	require.NoError(t, f.db.Session(t.Context()).Raw("SELECT email_hash || code_hash FROM sign_in_codes").Row().Scan(&stored))

	assert.NotContains(t, string(stored), code)
	assert.NotContains(t, string(stored), maryEmail)
}

func TestDeleteExpiredRemovesOnlyCodesOlderThanADay(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.sendCode(maryEmail)
	f.clock.Advance(time.Hour)
	f.sendCode(maryEmail)
	f.clock.Advance(23 * time.Hour)

	require.NoError(t, f.service.DeleteExpired(t.Context()))

	assert.EqualValues(t, 1, f.countRows("sign_in_codes", ""))
}
