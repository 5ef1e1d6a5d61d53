package migration

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

func migrateTickets(tx *gorm.DB) error {
	type Ticket struct {
		ID               uuid.UUID `gorm:"type:uuid;primaryKey"`
		UserID           uuid.UUID `gorm:"type:uuid REFERENCES users ON DELETE CASCADE;not null"`
		Subject          string    `gorm:"not null"`
		State            string    `gorm:"not null;check:state IN ('open', 'answered', 'closed')"`
		Version          int64     `gorm:"not null"`
		OwnerReadVersion int64     `gorm:"not null"`
		CreatedAt        time.Time `gorm:"not null"`
		UpdatedAt        time.Time `gorm:"not null"`
	}
	type TicketMessage struct {
		ID        uuid.UUID  `gorm:"type:uuid;primaryKey"`
		TicketID  uuid.UUID  `gorm:"type:uuid REFERENCES tickets ON DELETE CASCADE;not null"`
		Version   int64      `gorm:"not null"`
		AuthorID  *uuid.UUID `gorm:"type:uuid REFERENCES users ON DELETE SET NULL;index"`
		Text      string     `gorm:"not null;check:text <> '' OR image_id IS NOT NULL"`
		ImageID   *uuid.UUID `gorm:"type:uuid REFERENCES files;index"`
		CreatedAt time.Time  `gorm:"not null"`
	}
	return createTables(tx, []any{&Ticket{}, &TicketMessage{}},
		`CREATE INDEX idx_tickets_user ON tickets (user_id, updated_at, id)`,
		`CREATE INDEX idx_tickets_order ON tickets (updated_at, id)`,
		`CREATE INDEX idx_tickets_state ON tickets (state, updated_at, id)`,
		`CREATE INDEX idx_tickets_open ON tickets (created_at, id) WHERE state = 'open'`,
		`CREATE INDEX idx_ticket_messages_order ON ticket_messages (ticket_id, version, id)`,
	)
}
