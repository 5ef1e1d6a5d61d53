package migration

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

func migrateItems(tx *gorm.DB) error {
	if err := createItemTables(tx); err != nil {
		return err
	}
	return createItemGroupTable(tx)
}

func createItemTables(tx *gorm.DB) error {
	type Item struct {
		ID               uuid.UUID `gorm:"type:uuid;primaryKey"`
		Category         string    `gorm:"not null;check:category IN ('news', 'event', 'job', 'document', 'form', 'press')"`
		Title            string    `gorm:"not null;check:char_length(title) BETWEEN 1 AND 120"`
		Excerpt          string    `gorm:"not null"`
		Audience         string    `gorm:"not null;check:audience IN ('public', 'members', 'groups')"`
		Status           string    `gorm:"not null;check:status IN ('draft', 'scheduled', 'published', 'archived')"`
		PublishAt        time.Time `gorm:"not null"`
		Notify           bool      `gorm:"not null"`
		IsEmergency      bool      `gorm:"not null"`
		ExpiresAt        *time.Time
		EndedAt          *time.Time
		CheckInRequested bool `gorm:"not null"`
		EventStart       *time.Time
		EventEnd         *time.Time
		EventLocation    *string
		JobClosesAt      *time.Time `gorm:"type:date"`
		FormID           *uuid.UUID `gorm:"type:uuid REFERENCES forms;index"`
		CoverImageID     *uuid.UUID `gorm:"type:uuid REFERENCES files;index"`
		AuthorID         *uuid.UUID `gorm:"type:uuid REFERENCES users ON DELETE SET NULL;index"`
		UpdatedAt        time.Time  `gorm:"not null"`
		Body             string     `gorm:"not null"`
		SearchText       string     `gorm:"not null"`
	}
	type ItemFile struct {
		ItemID   uuid.UUID `gorm:"type:uuid REFERENCES items ON DELETE CASCADE;primaryKey"`
		Kind     string    `gorm:"primaryKey;check:kind IN ('image', 'attachment')"`
		Position int       `gorm:"primaryKey;autoIncrement:false"`
		FileID   uuid.UUID `gorm:"type:uuid REFERENCES files;not null;index"`
	}
	type Like struct {
		UserID    uuid.UUID `gorm:"type:uuid REFERENCES users ON DELETE CASCADE;primaryKey"`
		ItemID    uuid.UUID `gorm:"type:uuid REFERENCES items ON DELETE CASCADE;primaryKey;index"`
		CreatedAt time.Time `gorm:"not null"`
	}
	return createTables(tx, []any{&Item{}, &ItemFile{}, &Like{}},
		`CREATE INDEX idx_items_order ON items (publish_at, id)`,
		// Unique, and with category, so that item_groups can refer to these four columns.
		`CREATE UNIQUE INDEX idx_items_status ON items (status, publish_at, id, category)`,
		`CREATE INDEX idx_items_feed ON items (audience, publish_at, id) WHERE status = 'published'`,
		`CREATE INDEX idx_items_category_feed ON items (audience, category, publish_at, id)
			WHERE status = 'published'`,
		`CREATE INDEX idx_items_emergencies ON items (expires_at, id) WHERE is_emergency AND status = 'published'`,
		`CREATE INDEX idx_items_search ON items USING gin (search_text gin_trgm_ops)`,
		`CREATE INDEX idx_likes_order ON likes (user_id, created_at, item_id)`,
	)
}

// item_groups repeats the item's sort and filter columns, so that one group's feed is one index
// range. A trigger fills the copies, and the foreign key's cascade keeps them equal.
func createItemGroupTable(tx *gorm.DB) error {
	type ItemGroup struct {
		ItemID    uuid.UUID `gorm:"type:uuid;primaryKey"`
		GroupID   uuid.UUID `gorm:"type:uuid REFERENCES groups;primaryKey"`
		Status    string    `gorm:"not null"`
		PublishAt time.Time `gorm:"not null"`
		Category  string    `gorm:"not null"`
	}
	return createTables(tx, []any{&ItemGroup{}},
		`ALTER TABLE item_groups ADD FOREIGN KEY (status, publish_at, item_id, category)
			REFERENCES items (status, publish_at, id, category) ON UPDATE CASCADE ON DELETE CASCADE`,
		`CREATE FUNCTION copy_item_columns() RETURNS trigger LANGUAGE plpgsql AS $$
			BEGIN
				SELECT status, publish_at, category INTO NEW.status, NEW.publish_at, NEW.category
				FROM items WHERE id = NEW.item_id;
				RETURN NEW;
			END $$`,
		`CREATE TRIGGER copy_item_columns BEFORE INSERT ON item_groups
			FOR EACH ROW EXECUTE FUNCTION copy_item_columns()`,
		`CREATE INDEX idx_item_groups_feed ON item_groups (group_id, status, publish_at, item_id)`,
		`CREATE INDEX idx_item_groups_category_feed ON item_groups (group_id, category, publish_at, item_id)
			WHERE status = 'published'`,
	)
}
