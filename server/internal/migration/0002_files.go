package migration

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

func migrateFiles(tx *gorm.DB) error {
	type File struct {
		ID                uuid.UUID  `gorm:"type:uuid;primaryKey"`
		UploaderID        *uuid.UUID `gorm:"type:uuid REFERENCES users ON DELETE SET NULL;index"`
		MIME              string     `gorm:"column:mime;not null;check:mime IN ('application/pdf', 'image/jpeg', 'image/png')"`
		SizeBytes         int64      `gorm:"not null"`
		FileName          string     `gorm:"not null"`
		SHA256            string     `gorm:"column:sha256;not null"`
		CreatedAt         time.Time  `gorm:"not null"`
		UnreferencedSince *time.Time
	}
	return createTables(tx, []any{&File{}})
}
