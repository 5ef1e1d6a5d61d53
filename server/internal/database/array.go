package database

import (
	"database/sql/driver"
	"fmt"
	"sync"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
)

// typeMaps holds pgx's array codecs. A pgtype.Map is not safe for concurrent use.
var typeMaps = sync.Pool{New: func() any { return pgtype.NewMap() }}

// TextArray is a PostgreSQL text[]. GORM binds it as one parameter, as in "name = ANY(?)", whereas
// it expands a plain slice to one parameter per element. A nil TextArray is an empty array.
type TextArray []string

// GormDataType returns the column type.
func (TextArray) GormDataType() string { return "text[]" }

// Value implements driver.Valuer.
func (a TextArray) Value() (driver.Value, error) {
	if len(a) == 0 {
		return "{}", nil
	}
	typeMap := typeMaps.Get().(*pgtype.Map)
	defer typeMaps.Put(typeMap)
	literal, err := typeMap.Encode(pgtype.TextArrayOID, pgtype.TextFormatCode, []string(a), nil)
	return string(literal), err
}

// Scan implements sql.Scanner. NULL becomes an empty array.
func (a *TextArray) Scan(source any) error {
	if source == nil {
		*a = TextArray{}
		return nil
	}
	literal, ok := source.(string)
	if !ok {
		return fmt.Errorf("cannot scan %T into an array", source)
	}
	typeMap := typeMaps.Get().(*pgtype.Map)
	defer typeMaps.Put(typeMap)
	return typeMap.Scan(pgtype.TextArrayOID, pgtype.TextFormatCode, []byte(literal), (*[]string)(a))
}

// Dimensions implements pgtype.ArrayGetter. Without that interface, pgx calls Value, parses the
// literal and encodes it again.
func (a TextArray) Dimensions() []pgtype.ArrayDimension { return buildDimensions(len(a)) }

// Index implements pgtype.ArrayGetter.
func (a TextArray) Index(index int) any { return a[index] }

// IndexType implements pgtype.ArrayGetter.
func (TextArray) IndexType() any { return "" }

// UUIDArray is a PostgreSQL uuid[], bound and scanned like a TextArray.
type UUIDArray []uuid.UUID

// GormDataType returns the column type.
func (UUIDArray) GormDataType() string { return "uuid[]" }

// Value implements driver.Valuer.
func (a UUIDArray) Value() (driver.Value, error) {
	return TextArray(uuid.UUIDs(a).Strings()).Value()
}

// Scan implements sql.Scanner. NULL becomes an empty array.
func (a *UUIDArray) Scan(source any) error {
	var elements TextArray
	if err := elements.Scan(source); err != nil {
		return err
	}
	ids := make(UUIDArray, len(elements))
	for index, element := range elements {
		if err := ids[index].Scan(element); err != nil {
			return err
		}
	}
	*a = ids
	return nil
}

// Dimensions implements pgtype.ArrayGetter.
func (a UUIDArray) Dimensions() []pgtype.ArrayDimension { return buildDimensions(len(a)) }

// Index implements pgtype.ArrayGetter.
func (a UUIDArray) Index(index int) any { return pgtype.UUID{Bytes: a[index], Valid: true} }

// IndexType implements pgtype.ArrayGetter.
func (UUIDArray) IndexType() any { return pgtype.UUID{} }

func buildDimensions(length int) []pgtype.ArrayDimension {
	return []pgtype.ArrayDimension{{Length: int32(length), LowerBound: 1}}
}
