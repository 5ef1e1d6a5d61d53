package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"riverpost/server/internal/apperror"
	"riverpost/server/internal/database"
	"riverpost/server/internal/user"
)

const (
	day = 24 * time.Hour
	// sessionLifetime is how long a session lasts without use.
	sessionLifetime = 90 * day
	// renewalInterval limits renewals to one write per session and day.
	renewalInterval = day
	// tokenLifetime is the upper bound of a session in continuous use.
	tokenLifetime = 5 * 365 * day
)

// sessionQuery is the only query that authentication costs.
const sessionQuery = "SELECT " + user.Columns + `, sessions.expires_at
	FROM sessions JOIN users ON users.id = sessions.user_id
	WHERE sessions.id = ? AND users.suspended_at IS NULL`

// ErrUnauthenticated is returned for a token that does not belong to an active session.
var ErrUnauthenticated = apperror.Unauthorized("unauthenticated", "bearer token is missing, expired or revoked")

// Session is a signed-in user on one device. The zero Session is a visitor's.
type Session struct {
	ID        uuid.UUID
	User      user.User
	ExpiresAt time.Time
}

type sessionRow struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	ExpiresAt time.Time
}

func (sessionRow) TableName() string { return "sessions" }

// CreateSession starts a session for userID and returns its token.
func (s *Service) CreateSession(ctx context.Context, userID uuid.UUID) (string, error) {
	now := s.clock.Now()
	row := sessionRow{ID: uuid.New(), UserID: userID, ExpiresAt: now.Add(sessionLifetime)}
	if err := s.db.Session(ctx).Create(&row).Error; err != nil {
		return "", fmt.Errorf("create session: %w", err)
	}
	claims := jwt.RegisteredClaims{ID: row.ID.String(), ExpiresAt: jwt.NewNumericDate(now.Add(tokenLifetime))}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.options.Secret)
}

// Authenticate returns the session of token, with the user's current role and groups, and renews it.
func (s *Service) Authenticate(ctx context.Context, token string) (Session, error) {
	sessionID, err := s.parseToken(token)
	if err != nil {
		return Session{}, ErrUnauthenticated
	}
	var row struct {
		user.User
		ExpiresAt time.Time
	}
	err = s.db.Session(ctx).Raw(sessionQuery, sessionID).Take(&row).Error
	if database.IsNotFound(err) {
		return Session{}, ErrUnauthenticated
	}
	if err != nil {
		return Session{}, fmt.Errorf("load session: %w", err)
	}
	if !s.clock.Now().Before(row.ExpiresAt) {
		return Session{}, ErrUnauthenticated
	}
	return s.renewSession(ctx, Session{ID: sessionID, User: row.User, ExpiresAt: row.ExpiresAt})
}

// RevokeSession ends the session with sessionID.
func (s *Service) RevokeSession(ctx context.Context, sessionID uuid.UUID) error {
	return s.db.Session(ctx).Delete(&sessionRow{}, "id = ?", sessionID).Error
}

// RevokeUserSessions ends every session of userID.
func (s *Service) RevokeUserSessions(ctx context.Context, userID uuid.UUID) error {
	return s.db.Session(ctx).Delete(&sessionRow{}, "user_id = ?", userID).Error
}

func (s *Service) renewSession(ctx context.Context, session Session) (Session, error) {
	expiresAt := s.clock.Now().Add(sessionLifetime)
	if expiresAt.Sub(session.ExpiresAt) < renewalInterval {
		return session, nil
	}
	if err := s.db.Session(ctx).Model(&sessionRow{ID: session.ID}).Update("expires_at", expiresAt).Error; err != nil {
		return Session{}, fmt.Errorf("renew session: %w", err)
	}
	session.ExpiresAt = expiresAt
	return session, nil
}

func (s *Service) parseToken(token string) (uuid.UUID, error) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return s.options.Secret, nil }
	_, err := jwt.ParseWithClaims(token, &claims, getKey,
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.clock.Now))
	if err != nil {
		return uuid.Nil, err
	}
	return uuid.Parse(claims.ID)
}
