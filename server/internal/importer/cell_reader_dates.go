package importer

import (
	"cmp"
	"regexp"
	"slices"
	"time"

	"sheaf/server/internal/calendar"
	"sheaf/server/internal/importer/notation"
)

const maxDaysPerQuarter = 92

var dateSerialPattern = regexp.MustCompile(`^[2-6]\d{4}(?:[.,]\d+)?$`)

func (r *cellReader) parseDates(source cellRange) []notation.Date {
	dates := make([]notation.Date, len(source.cells))
	for index, cell := range source.cells {
		switch date, isDate := notation.ParseDate(cell.Text); {
		case isDate:
			dates[index] = date
		case dateSerialPattern.MatchString(cell.Text):
			r.reportCell(source.locate(index), "is a number, not a date; format the column as dates in Excel and save the file")
		case !notation.IsMissing(cell.Text):
			r.reportCell(source.locate(index), "is not a date such as 2026-12-31 or 31.12.2026")
		}
	}
	return dates
}

func (r *cellReader) readDates(source cellRange) []*calendar.Date {
	return r.resolveDates(source, r.parseDates(source))
}

func (r *cellReader) resolveDates(source cellRange, dates []notation.Date) []*calendar.Date {
	order := convention[notation.DateOrder]{flag: "--date-order", value: r.options.DateOrder}
	if order.value == "" {
		ambiguousIndex := inferConvention(&order, source, dates, notation.DayFirst, notation.MonthFirst)
		if index := findYearFirstCandidate(dates, order.value); index >= 0 {
			r.problems.Add(source.locate(index), "the two-digit year could be first or last; pass --date-order dmy, mdy or ymd")
			return make([]*calendar.Date, len(dates))
		}
		if index := slices.IndexFunc(dates, notation.Date.NeedsDateOrder); ambiguousIndex >= 0 && index >= 0 {
			dayFirst, _ := dates[index].Resolve(notation.DayFirst)
			monthFirst, _ := dates[index].Resolve(notation.MonthFirst)
			r.problems.Add(source.locate(index),
				"no date in this column shows whether the day or the month is first; pass --date-order dmy for %s or --date-order mdy for %s",
				dayFirst, monthFirst)
		}
	}
	if index := findMonthWithoutYear(dates); index >= 0 {
		r.problems.Add(source.locate(index), "the number could be a day or a year; write the year with four digits")
	}
	return applyConvention(&r.problems, order, source, dates)
}

// readTimestamps reads a date without a time as midnight in Options.TimeZone or
// UTC. The computer's zone is never used, so a file gives the same request everywhere.
func (r *cellReader) readTimestamps(source cellRange) []*time.Time {
	parsedDates := r.parseDates(source)
	timestamps := make([]*time.Time, len(parsedDates))
	for index, date := range r.resolveDates(source, parsedDates) {
		if date != nil {
			clock := parsedDates[index].Time
			year, month, day := date.Time().Date()
			zone := cmp.Or(clock.Zone, r.options.TimeZone, time.UTC)
			timestamps[index] = new(time.Date(year, month, day, clock.Hour, clock.Minute, clock.Second, 0, zone))
		}
	}
	needsZone := func(date notation.Date) bool { return date.Time.Zone == nil && date.Time != notation.TimeOfDay{} }
	if index := slices.IndexFunc(parsedDates, needsZone); index >= 0 && r.options.TimeZone == nil {
		r.problems.Add(source.locate(index), "has a time without a UTC offset; pass its zone, such as --time-zone Europe/Berlin")
	}
	return timestamps
}

// findYearFirstCandidate returns the index of a date such as 26-01-05, if such
// dates form a series that is at least as plausible year-first as under order.
// Otherwise it returns -1.
func findYearFirstCandidate(dates []notation.Date, order notation.DateOrder) int {
	candidateIndex := -1
	var yearFirstDates, yearLastDates []calendar.Date
	for index, date := range dates {
		if !date.HasTwoDigitYear || date.IsDotted {
			continue
		}
		yearFirst, isValid := date.Resolve(notation.YearFirst)
		if !isValid {
			return -1
		}
		yearLast, _ := date.Resolve(order)
		yearFirstDates, yearLastDates = append(yearFirstDates, yearFirst), append(yearLastDates, yearLast)
		if candidateIndex < 0 && yearFirst != yearLast {
			candidateIndex = index
		}
	}
	// A wrong order makes neighboring rows jump by years. One day allows for a leap year.
	if sumGapDays(yearFirstDates) > sumGapDays(yearLastDates)+1 {
		return -1
	}
	return candidateIndex
}

// findMonthWithoutYear returns the index of a date such as Jan-05, unless two
// neighbors show that the column counts months or quarters. Otherwise it returns -1.
func findMonthWithoutYear(dates []notation.Date) int {
	isCandidate := func(date notation.Date) bool { return date.IsMonth && date.HasTwoDigitYear }
	months := mapSlice(filterSlice(dates, isCandidate), func(date notation.Date) calendar.Date {
		month, _ := date.Resolve(notation.DayFirst)
		return month
	})
	months = slices.Compact(months)
	for index := 1; index < len(months); index++ {
		if sumGapDays(months[index-1:index+1]) <= maxDaysPerQuarter {
			return -1
		}
	}
	return slices.IndexFunc(dates, isCandidate)
}

func sumGapDays(dates []calendar.Date) int {
	totalDays := 0
	for index := 1; index < len(dates); index++ {
		gapDays := dates[index].DaysSince(dates[index-1])
		totalDays += max(gapDays, -gapDays)
	}
	return totalDays
}
