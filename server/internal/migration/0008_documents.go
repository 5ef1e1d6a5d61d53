package migration

import "gorm.io/gorm"

func migrateDocuments(tx *gorm.DB) error {
	return createTables(tx, nil)
}
