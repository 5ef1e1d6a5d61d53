package database

import (
	"database/sql"
	"database/sql/driver"
	"errors"
	"io"
	"net"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"
)

// IsNotFound reports whether err means that a query for one row returned none.
func IsNotFound(err error) bool {
	return errors.Is(err, gorm.ErrRecordNotFound) || errors.Is(err, sql.ErrNoRows)
}

// IsUniqueViolation reports whether err is the violation of a unique index.
func IsUniqueViolation(err error) bool {
	return getSQLState(err) == pgerrcode.UniqueViolation
}

// IsForeignKeyViolation reports whether err is the violation of a foreign key.
func IsForeignKeyViolation(err error) bool {
	state := getSQLState(err)
	return state == pgerrcode.ForeignKeyViolation || state == pgerrcode.RestrictViolation
}

// IsUnavailable reports whether err is a temporary failure: the database is unreachable, closed
// the connection, lacks resources, or rolled the transaction back to resolve a deadlock.
func IsUnavailable(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if _, ok := errors.AsType[*net.OpError](err); ok {
		return true
	}
	if errors.Is(err, driver.ErrBadConn) || errors.Is(err, pgconn.ErrConnClosed) || errors.Is(err, io.ErrUnexpectedEOF) {
		return true
	}
	state := getSQLState(err)
	return pgerrcode.IsConnectionException(state) ||
		pgerrcode.IsInsufficientResources(state) ||
		pgerrcode.IsOperatorIntervention(state) ||
		pgerrcode.IsTransactionRollback(state)
}

func getSQLState(err error) string {
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return postgresError.Code
	}
	return ""
}
