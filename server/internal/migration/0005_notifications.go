package migration

import "gorm.io/gorm"

func migrateNotifications(tx *gorm.DB) error {
	return createTables(tx, nil)
}
