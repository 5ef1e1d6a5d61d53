package migration

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

func migrateNotifications(tx *gorm.DB) error {
	if err := createOutboxTable(tx); err != nil {
		return err
	}
	if err := createNotificationTables(tx); err != nil {
		return err
	}
	return createDeviceTables(tx)
}

func createOutboxTable(tx *gorm.DB) error {
	type OutboxJob struct {
		ID           int64
		Queue        string    `gorm:"not null"`
		Payload      string    `gorm:"type:jsonb;not null"`
		FailureCount int       `gorm:"not null"`
		AvailableAt  time.Time `gorm:"not null"`
		CreatedAt    time.Time `gorm:"not null"`
	}
	return createTables(tx, []any{&OutboxJob{}},
		`CREATE INDEX idx_outbox_jobs_order ON outbox_jobs (queue, available_at, id)`,
	)
}

func createNotificationTables(tx *gorm.DB) error {
	type Notification struct {
		ID               uuid.UUID  `gorm:"type:uuid;primaryKey"`
		Kind             string     `gorm:"not null"`
		Title            string     `gorm:"not null"`
		Body             string     `gorm:"not null"`
		Route            string     `gorm:"not null"`
		ItemID           *uuid.UUID `gorm:"type:uuid REFERENCES items ON DELETE CASCADE;index"`
		SubjectUserID    *uuid.UUID `gorm:"type:uuid REFERENCES users ON DELETE CASCADE;index"`
		IncludesVisitors bool       `gorm:"not null"`
		CreatedAt        time.Time  `gorm:"not null"`
	}
	type NotificationLog struct {
		NotificationID uuid.UUID `gorm:"type:uuid REFERENCES notifications ON DELETE CASCADE;primaryKey"`
		UserID         uuid.UUID `gorm:"type:uuid REFERENCES users ON DELETE CASCADE;primaryKey"`
		ReadAt         *time.Time
		CreatedAt      time.Time `gorm:"not null"`
	}
	return createTables(tx, []any{&Notification{}, &NotificationLog{}},
		`CREATE INDEX idx_notifications_visitors ON notifications (created_at) WHERE includes_visitors`,
		`CREATE INDEX idx_notification_logs_order ON notification_logs (user_id, created_at, notification_id)`,
		`CREATE INDEX idx_notification_logs_unread ON notification_logs (user_id) WHERE read_at IS NULL`,
	)
}

func createDeviceTables(tx *gorm.DB) error {
	type DeviceToken struct {
		Token        string     `gorm:"primaryKey"`
		SessionID    *uuid.UUID `gorm:"type:uuid REFERENCES sessions ON DELETE CASCADE;index"`
		Platform     string     `gorm:"not null;check:platform IN ('ios', 'android')"`
		Topics       string     `gorm:"type:text[];not null"`
		TopicAddedAt time.Time  `gorm:"not null"`
		CreatedAt    time.Time  `gorm:"not null"`
		UpdatedAt    time.Time  `gorm:"not null"`
	}
	type LiveBroadcast struct {
		ID        int64
		Tokens    string    `gorm:"type:text[];not null"`
		Frame     []byte    `gorm:"not null"`
		CreatedAt time.Time `gorm:"not null"`
	}
	return createTables(tx, []any{&DeviceToken{}, &LiveBroadcast{}},
		// Random tokens do not compress.
		`ALTER TABLE live_broadcasts ALTER COLUMN tokens SET STORAGE EXTERNAL`,
		// A trigger also covers the tokens that the deletion of a session removes by cascade.
		`CREATE FUNCTION notify_device_revoked() RETURNS trigger LANGUAGE plpgsql AS $$
			BEGIN
				PERFORM pg_notify('device_revoked', OLD.token);
				RETURN NULL;
			END $$`,
		`CREATE TRIGGER device_revoked AFTER DELETE ON device_tokens
			FOR EACH ROW EXECUTE FUNCTION notify_device_revoked()`,
	)
}
