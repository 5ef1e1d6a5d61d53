package auth_test

import (
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/auth"
)

func TestSessionExpiresAfter90DaysWithoutUse(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	token := f.signIn(maryEmail).Token

	f.clock.Advance(90 * day)

	assert.ErrorIs(t, f.verifyToken(token), auth.ErrUnauthenticated)
}

func TestSessionRenewsWithUse(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	token := f.signIn(maryEmail).Token
	f.clock.Advance(89 * day)
	require.NoError(t, f.verifyToken(token))

	f.clock.Advance(89 * day)

	assert.NoError(t, f.verifyToken(token))
}

func TestSuspensionInvalidatesExistingTokens(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	mary := f.signIn(maryEmail)

	require.NoError(t, f.db.Session(t.Context()).Model(&mary.User).Update("suspended_at", f.clock.Now()).Error)

	assert.ErrorIs(t, f.verifyToken(mary.Token), auth.ErrUnauthenticated)
}

func TestRevokeUserSessionsEndsOnlyThatUsersSessions(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	phone, tablet, otherUser := f.signIn(maryEmail), f.signIn(maryEmail), f.signIn("joe@example.org")

	require.NoError(t, f.service.RevokeUserSessions(t.Context(), phone.User.ID))

	assert.ErrorIs(t, f.verifyToken(phone.Token), auth.ErrUnauthenticated)
	assert.ErrorIs(t, f.verifyToken(tablet.Token), auth.ErrUnauthenticated)
	assert.NoError(t, f.verifyToken(otherUser.Token))
}

func TestTokenRequiresTheServersKeyAndAlgorithm(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	original, _, err := jwt.NewParser().ParseUnverified(f.signIn(maryEmail).Token, jwt.MapClaims{})
	require.NoError(t, err)

	for method, key := range map[jwt.SigningMethod]any{
		jwt.SigningMethodHS256: []byte("another key"),
		jwt.SigningMethodHS512: []byte(signingKey),
		jwt.SigningMethodNone:  jwt.UnsafeAllowNoneSignatureType,
	} {
		token, err := jwt.NewWithClaims(method, original.Claims).SignedString(key)
		require.NoError(t, err)

		assert.ErrorIs(t, f.verifyToken(token), auth.ErrUnauthenticated, method.Alg())
	}
}

func TestDeleteExpiredKeepsActiveSessions(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.signIn(maryEmail)
	f.clock.Advance(90 * day)
	activeToken := f.signIn(maryEmail).Token

	require.NoError(t, f.service.DeleteExpired(t.Context()))

	assert.EqualValues(t, 1, f.countRows("sessions", ""))
	assert.NoError(t, f.verifyToken(activeToken))
}
