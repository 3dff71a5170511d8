package database

import (
	"database/sql"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

// The SQLSTATE prefixes of connection exceptions, insufficient resources and
// server shutdowns.
var unavailableStatePrefixes = []string{"08", "53", "57P"}

// IsUnavailable reports whether err means that the database is unreachable, as
// opposed to a query that it refused.
func IsUnavailable(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if _, ok := errors.AsType[*net.OpError](err); ok {
		return true
	}
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok {
		for _, prefix := range unavailableStatePrefixes {
			if strings.HasPrefix(postgresError.Code, prefix) {
				return true
			}
		}
	}
	return errors.Is(err, driver.ErrBadConn) || errors.Is(err, sql.ErrConnDone) ||
		errors.Is(err, pgconn.ErrConnClosed) || errors.Is(err, io.ErrUnexpectedEOF)
}
