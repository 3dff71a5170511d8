package apitest

import (
	"sync/atomic"
	"time"
)

// StartTime is the initial time of every Clock, a Monday.
var StartTime = time.Date(2026, time.March, 30, 9, 0, 0, 0, time.UTC)

// Clock is a manually advanced clock that is safe for concurrent use.
type Clock struct {
	elapsedNanoseconds atomic.Int64
}

// Now returns the current time.
func (c *Clock) Now() time.Time {
	return StartTime.Add(time.Duration(c.elapsedNanoseconds.Load()))
}

// Set sets the current time.
func (c *Clock) Set(now time.Time) {
	c.elapsedNanoseconds.Store(int64(now.Sub(StartTime)))
}

// Advance adds duration to the current time.
func (c *Clock) Advance(duration time.Duration) {
	c.elapsedNanoseconds.Add(int64(duration))
}
