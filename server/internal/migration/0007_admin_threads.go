package migration

import "gorm.io/gorm"

func migrateAdminThreads(tx *gorm.DB) error {
	return createTables(tx, nil)
}
