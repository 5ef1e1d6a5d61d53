package migration

import "gorm.io/gorm"

func migrateTickets(tx *gorm.DB) error {
	return createTables(tx, nil)
}
