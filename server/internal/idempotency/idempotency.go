// Package idempotency runs a write once, however often a client resends it.
package idempotency

import (
	"bytes"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"riverpost/server/internal/apperror"
	"riverpost/server/internal/clock"
	"riverpost/server/internal/database"
)

// retention equals the session lifetime, the longest that a phone can stay offline and still resend.
const retention = 90 * 24 * time.Hour

// ErrKeyReused is returned when a user sends a key again with a different request.
var ErrKeyReused = apperror.Conflict("idempotency_key_reused", "Idempotency-Key was already used for a different request")

// Request identifies a write.
type Request struct {
	UserID uuid.UUID
	Key    string
	// Hash covers everything that determines the write's effect.
	Hash []byte
}

// Response is the result of a successful write.
type Response struct {
	Status int
	Body   []byte
}

type idempotencyKey struct {
	UserID      uuid.UUID `gorm:"primaryKey"`
	Key         string    `gorm:"primaryKey"`
	RequestHash []byte
	Response    Response `gorm:"embedded;embeddedPrefix:response_"`
	CreatedAt   time.Time
}

// Service stores the responses of writes by key.
type Service struct {
	DB    *database.DB
	Clock clock.Clock
}

// RunOnce returns the stored response to request, or else calls write and stores its response.
// The key, the changes of write and the response commit together, so a failure stores nothing.
func (s *Service) RunOnce(
	ctx context.Context, request Request, write func(ctx context.Context) (Response, error),
) (Response, error) {
	row := idempotencyKey{UserID: request.UserID, Key: request.Key, RequestHash: request.Hash}
	err := s.DB.RunInTransaction(ctx, func(ctx context.Context) (err error) {
		// This insert blocks until a concurrent request with the same key commits or rolls back.
		insertion := s.DB.Session(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&row)
		if insertion.Error != nil {
			return fmt.Errorf("insert idempotency key: %w", insertion.Error)
		}
		if insertion.RowsAffected == 0 {
			row.Response, err = s.loadResponse(ctx, request)
			return err
		}
		if row.Response, err = write(ctx); err != nil {
			return err
		}
		return s.DB.Session(ctx).Select("response_status", "response_body").Updates(&row).Error
	})
	return row.Response, err
}

// DeleteExpired deletes the keys that are older than the retention period.
func (s *Service) DeleteExpired(ctx context.Context) error {
	return s.DB.Session(ctx).Delete(&idempotencyKey{}, "created_at <= ?", s.Clock.Now().Add(-retention)).Error
}

func (s *Service) loadResponse(ctx context.Context, request Request) (Response, error) {
	var stored idempotencyKey
	if err := s.DB.Session(ctx).Take(&stored, "user_id = ? AND key = ?", request.UserID, request.Key).Error; err != nil {
		return Response{}, fmt.Errorf("load idempotency key: %w", err)
	}
	if !bytes.Equal(stored.RequestHash, request.Hash) {
		return Response{}, ErrKeyReused
	}
	return stored.Response, nil
}
