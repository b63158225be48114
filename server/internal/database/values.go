package database

import (
	"database/sql/driver"
	"encoding/json"
	"fmt"

	"github.com/jackc/pgx/v5/pgtype"
	"gorm.io/gorm"
)

// Scope is a reusable part of a GORM query.
type Scope = func(*gorm.DB) *gorm.DB

// WhereSet applies condition, which has one placeholder, unless value is nil.
func WhereSet[T any](condition string, value *T) Scope {
	return func(query *gorm.DB) *gorm.DB {
		if value == nil {
			return query
		}
		return query.Where(condition, *value)
	}
}

// Array binds elements as one array parameter. GORM would expand a plain slice into a list.
func Array[T any](elements []T) pgtype.Array[T] {
	dimension := pgtype.ArrayDimension{Length: int32(len(elements)), LowerBound: 1} //nolint:gosec // Body limits bound the length.
	return pgtype.Array[T]{Elements: elements, Dims: []pgtype.ArrayDimension{dimension}, Valid: true}
}

// JSON binds Content to a json parameter, or scans a json column into the pointer Content.
type JSON struct{ Content any }

// Value implements driver.Valuer. Nil content becomes SQL NULL.
func (j JSON) Value() (driver.Value, error) {
	encoded, err := json.Marshal(j.Content)
	if err != nil || string(encoded) == "null" {
		return nil, err
	}
	return string(encoded), nil
}

// Scan implements sql.Scanner. SQL NULL leaves Content unchanged.
func (j JSON) Scan(source any) error {
	switch encoded := source.(type) {
	case nil:
		return nil
	case []byte:
		return json.Unmarshal(encoded, j.Content)
	default:
		return fmt.Errorf("cannot scan %T as JSON", source)
	}
}
