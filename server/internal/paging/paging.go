// Package paging splits lists into pages by keyset, so that a deep page costs the same as the first.
package paging

import (
	"fmt"

	"gorm.io/gorm"
)

// PageSize is the number of rows in every page but the last.
const PageSize = 20

// Page is one page of a list.
type Page[T any] struct {
	Items []T
	// NextCursor is nil on the last page.
	NextCursor *string
}

// NewPage builds a page from the result of a query with LIMIT PageSize+1. The extra row shows
// that a next page exists.
func NewPage[T any, K Key](rows []T, getCursor func(T) Cursor[K]) Page[T] {
	if len(rows) <= PageSize {
		return Page[T]{Items: rows}
	}
	nextCursor := EncodeCursor(getCursor(rows[PageSize-1]))
	return Page[T]{Items: rows[:PageSize], NextCursor: &nextCursor}
}

// Order is the sort order of a list of T. The table needs an index that ends in (KeyColumn, IDColumn).
type Order[T any, K Key] struct {
	// KeyColumn and IDColumn are SQL expressions that are never NULL. They must not come from a request.
	KeyColumn  string
	IDColumn   string
	Descending bool
	// GetCursor returns a row's values of KeyColumn and IDColumn.
	GetCursor func(T) Cursor[K]
}

// FindPage returns the rows of query that follow encodedCursor, which is "" for the first page.
func (o Order[T, K]) FindPage(query *gorm.DB, encodedCursor string) (Page[T], error) {
	operator, direction := ">", "ASC"
	if o.Descending {
		operator, direction = "<", "DESC"
	}
	if encodedCursor != "" {
		cursor, err := DecodeCursor[K](encodedCursor)
		if err != nil {
			return Page[T]{}, err
		}
		query = query.Where(fmt.Sprintf("(%s, %s) %s (?, ?)", o.KeyColumn, o.IDColumn, operator), cursor.Key, cursor.ID)
	}

	var rows []T
	ordering := fmt.Sprintf("%s %s, %s %s", o.KeyColumn, direction, o.IDColumn, direction)
	if err := query.Order(ordering).Limit(PageSize + 1).Find(&rows).Error; err != nil {
		return Page[T]{}, fmt.Errorf("find page ordered by %s: %w", o.KeyColumn, err)
	}
	return NewPage(rows, o.GetCursor), nil
}
