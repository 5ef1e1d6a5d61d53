package migration

import "gorm.io/gorm"

func migrateEmergencies(tx *gorm.DB) error {
	return createTables(tx, nil)
}
