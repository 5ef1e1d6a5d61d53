package migration

import "gorm.io/gorm"

func migrateForms(tx *gorm.DB) error {
	return createTables(tx, nil)
}
