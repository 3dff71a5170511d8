// Package calendar provides calendar dates that have no time zone.
package calendar

import (
	"cmp"
	"database/sql/driver"
	"fmt"
	"time"
)

const secondsPerDay = 24 * 60 * 60

// Date is a calendar date. Dates are comparable with ==, and the zero value is
// 1970-01-01.
type Date struct {
	unixDays int32
}

// NewDate returns the given date, normalized like time.Date.
func NewDate(year int, month time.Month, day int) Date {
	midnight := time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
	return Date{unixDays: int32(midnight.Unix() / secondsPerDay)}
}

// DateOf returns the date of timestamp in the timestamp's own location.
func DateOf(timestamp time.Time) Date {
	return NewDate(timestamp.Date())
}

// ParseDate parses a date in the format YYYY-MM-DD. It rejects the year 0000,
// which PostgreSQL cannot store.
func ParseDate(text string) (Date, error) {
	midnight, err := time.Parse(time.DateOnly, text)
	if err != nil || midnight.Year() == 0 {
		return Date{}, fmt.Errorf("%q is not a date in the format YYYY-MM-DD", text)
	}
	return DateOf(midnight), nil
}

// Time returns midnight UTC of the date.
func (d Date) Time() time.Time {
	return time.Unix(int64(d.unixDays)*secondsPerDay, 0).UTC()
}

// AddDays returns the date dayCount days later.
func (d Date) AddDays(dayCount int) Date {
	return Date{unixDays: d.unixDays + int32(dayCount)}
}

// DaysSince returns the number of days from other to d.
func (d Date) DaysSince(other Date) int {
	return int(d.unixDays - other.unixDays)
}

// Before reports whether d is earlier than other.
func (d Date) Before(other Date) bool { return d.unixDays < other.unixDays }

// After reports whether d is later than other.
func (d Date) After(other Date) bool { return d.unixDays > other.unixDays }

// Compare returns -1, 0 or +1 if d is before, equal to or after other.
func (d Date) Compare(other Date) int { return cmp.Compare(d.unixDays, other.unixDays) }

// String returns the date in the format YYYY-MM-DD.
func (d Date) String() string { return d.Time().Format(time.DateOnly) }

// MarshalText implements encoding.TextMarshaler.
func (d Date) MarshalText() ([]byte, error) { return []byte(d.String()), nil }

// UnmarshalText implements encoding.TextUnmarshaler.
func (d *Date) UnmarshalText(text []byte) (err error) {
	*d, err = ParseDate(string(text))
	return err
}

// Bind implements the query parameter binding of the generated server.
func (d *Date) Bind(text string) error { return d.UnmarshalText([]byte(text)) }

// Value implements driver.Valuer.
func (d Date) Value() (driver.Value, error) { return d.String(), nil }

// Scan implements sql.Scanner.
func (d *Date) Scan(source any) error {
	timestamp, ok := source.(time.Time)
	if !ok {
		return fmt.Errorf("cannot scan %T into calendar.Date", source)
	}
	*d = DateOf(timestamp)
	return nil
}
