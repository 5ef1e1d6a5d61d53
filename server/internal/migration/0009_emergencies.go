package migration

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

func migrateEmergencies(tx *gorm.DB) error {
	if err := createEmergencyTables(tx); err != nil {
		return err
	}
	return createCheckInTables(tx)
}

func createEmergencyTables(tx *gorm.DB) error {
	type EmergencyUpdate struct {
		ID        uuid.UUID  `gorm:"type:uuid;primaryKey"`
		ItemID    uuid.UUID  `gorm:"type:uuid REFERENCES items ON DELETE CASCADE;not null;index"`
		Kind      string     `gorm:"not null;check:kind IN ('update', 'extension', 'all_clear')"`
		Text      string     `gorm:"not null"`
		ExpiresAt *time.Time `gorm:"check:(expires_at IS NOT NULL) = (kind = 'extension')"`
		CreatedAt time.Time  `gorm:"not null"`
	}
	type ExpiryReminder struct {
		ItemID    uuid.UUID `gorm:"type:uuid REFERENCES items ON DELETE CASCADE;primaryKey"`
		ExpiresAt time.Time `gorm:"primaryKey"`
	}
	type Mailing struct {
		ID         uuid.UUID `gorm:"type:uuid;primaryKey"`
		ItemID     uuid.UUID `gorm:"type:uuid REFERENCES items ON DELETE CASCADE;not null;index"`
		Recipients string    `gorm:"not null;check:recipients IN ('audience', 'unanswered', 'admins')"`
		Subject    string    `gorm:"not null"`
		Body       string    `gorm:"not null"`
	}
	return createTables(tx, []any{&EmergencyUpdate{}, &ExpiryReminder{}, &Mailing{}})
}

func createCheckInTables(tx *gorm.DB) error {
	type CheckIn struct {
		ItemID            uuid.UUID `gorm:"type:uuid REFERENCES items ON DELETE CASCADE;primaryKey"`
		UserID            uuid.UUID `gorm:"type:uuid REFERENCES users ON DELETE CASCADE;primaryKey;index"`
		Status            string    `gorm:"not null;check:status IN ('safe', 'need_help')"`
		Note              string    `gorm:"not null"`
		IsRecordedByAdmin bool      `gorm:"not null"`
		AnsweredAt        time.Time `gorm:"not null"`
	}
	type CheckInReminder struct {
		ItemID uuid.UUID `gorm:"type:uuid REFERENCES items ON DELETE CASCADE;primaryKey"`
		SentAt time.Time `gorm:"not null"`
	}
	return createTables(tx, []any{&CheckIn{}, &CheckInReminder{}},
		`CREATE INDEX idx_check_ins_status ON check_ins (item_id, status, answered_at, user_id)`,
	)
}
