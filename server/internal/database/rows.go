package database

import (
	"errors"

	"gorm.io/gorm"
)

// ForEachRow calls visit with each row of query, and holds one row in memory at a time.
func ForEachRow[T any](query *gorm.DB, visit func(row T) error) (err error) {
	rows, err := query.Rows()
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, rows.Close()) }()

	for rows.Next() {
		var row T
		if err := query.ScanRows(rows, &row); err != nil {
			return err
		}
		if err := visit(row); err != nil {
			return err
		}
	}
	return rows.Err()
}
