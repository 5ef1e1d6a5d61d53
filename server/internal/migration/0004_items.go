package migration

import "gorm.io/gorm"

func migrateItems(tx *gorm.DB) error {
	return createTables(tx, nil)
}
