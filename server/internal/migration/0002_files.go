package migration

import "gorm.io/gorm"

func migrateFiles(tx *gorm.DB) error {
	return createTables(tx, nil)
}
