package calendar

import "time"

// DaysPerWeek is the length of a week.
const DaysPerWeek = 7

// ISOWeekStart returns the Monday of the given ISO 8601 week.
func ISOWeekStart(isoYear, isoWeek int) Date {
	// Week 1 is the week that contains 4 January.
	return NewDate(isoYear, time.January, 4).WeekStart().AddWeeks(isoWeek - 1)
}

// AddWeeks returns the date weekCount weeks later.
func (d Date) AddWeeks(weekCount int) Date { return d.AddDays(weekCount * DaysPerWeek) }

// ISOWeek returns the ISO 8601 year and week that contain the date.
func (d Date) ISOWeek() (isoYear, isoWeek int) { return d.Time().ISOWeek() }

// WeekStart returns the Monday on or before the date.
func (d Date) WeekStart() Date {
	daysSinceMonday := int(d.Time().Weekday()-time.Monday+DaysPerWeek) % DaysPerWeek
	return d.AddDays(-daysSinceMonday)
}
