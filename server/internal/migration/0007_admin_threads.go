package migration

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

func migrateAdminThreads(tx *gorm.DB) error {
	type AdminThread struct {
		ID        uuid.UUID `gorm:"type:uuid;primaryKey"`
		Subject   string    `gorm:"not null"`
		Version   int64     `gorm:"not null"`
		UpdatedAt time.Time `gorm:"not null"`
	}
	type AdminThreadMember struct {
		ThreadID    uuid.UUID `gorm:"type:uuid REFERENCES admin_threads ON DELETE CASCADE;primaryKey"`
		UserID      uuid.UUID `gorm:"type:uuid REFERENCES users ON DELETE CASCADE;primaryKey;index"`
		ReadVersion int64     `gorm:"not null"`
	}
	type AdminMessage struct {
		ID        uuid.UUID  `gorm:"type:uuid;primaryKey"`
		ThreadID  uuid.UUID  `gorm:"type:uuid REFERENCES admin_threads ON DELETE CASCADE;not null"`
		Version   int64      `gorm:"not null"`
		AuthorID  *uuid.UUID `gorm:"type:uuid REFERENCES users ON DELETE SET NULL;index"`
		Text      string     `gorm:"not null"`
		Approval  string     `gorm:"not null;check:approval IN ('none', 'requested', 'approved', 'declined')"`
		DecidedBy *uuid.UUID `gorm:"type:uuid REFERENCES users ON DELETE SET NULL;index"`
		DecidedAt *time.Time
		Note      *string
		CreatedAt time.Time `gorm:"not null"`
	}
	return createTables(tx, []any{&AdminThread{}, &AdminThreadMember{}, &AdminMessage{}},
		`ALTER TABLE admin_messages
			ADD CHECK ((approval IN ('approved', 'declined')) = (decided_at IS NOT NULL)),
			ADD CHECK (decided_by <> author_id)`,
		`CREATE INDEX idx_admin_threads_order ON admin_threads (updated_at, id)`,
		`CREATE INDEX idx_admin_messages_order ON admin_messages (thread_id, version, id)`,
		`CREATE INDEX idx_admin_messages_requested ON admin_messages (thread_id, version) WHERE approval = 'requested'`,
	)
}
