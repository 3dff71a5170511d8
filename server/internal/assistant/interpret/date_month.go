package interpret

import (
	"math"
	"time"

	"sheaf/server/internal/calendar"
)

// The range of numbers that are read as years.
const (
	minYear = 1990
	maxYear = 2049
)

// monthRange is a month, quarter, half-year or northern season.
type monthRange struct {
	first time.Month
	count time.Month
}

var monthRanges = map[string]monthRange{
	"january": {1, 1}, "february": {2, 1}, "march": {3, 1}, "april": {4, 1}, "may": {5, 1}, "june": {6, 1},
	"july": {7, 1}, "august": {8, 1}, "september": {9, 1}, "october": {10, 1}, "november": {11, 1}, "december": {12, 1},
	"q1": {1, 3}, "q2": {4, 3}, "q3": {7, 3}, "q4": {10, 3}, "h1": {1, 6}, "h2": {7, 6},
	"spring": {3, 3}, "summer": {6, 3}, "autumn": {9, 3}, "winter": {12, 3},
}

var wholeYear = monthRange{time.January, 12}

func (r monthRange) resolvePeriod(year int) Period {
	return Period{calendar.NewDate(year, r.first, 1), calendar.NewDate(year, r.first+r.count, 0)}
}

// findCalendarPeriod returns the month or the quarter that contains date.
func findCalendarPeriod(date calendar.Date, monthCount float64) Period {
	year, month, _ := date.Time().Date()
	count := time.Month(monthCount)
	return monthRange{month - (month-1)%count, count}.resolvePeriod(year)
}

// matchMonthRange matches "March", "15 May 2026", "May 15th" and "Q3 last year".
func matchMonthRange(tokens tokenList, start int) (token, int) {
	day, monthIndex := parseDay(tokens, start)
	months, isMonth := monthRanges[tokens.at(monthIndex).text]
	if !isMonth || day > 0 && months.count > 1 {
		return token{}, 0
	}
	end := monthIndex + 1
	if day == 0 && months.count == 1 {
		day, end = parseDay(tokens, end)
	}
	year, yearEnd := parseYear(tokens, tokens.skipWords(end, "of", ","))
	end = max(end, yearEnd)
	isModalVerb := tokens[start].is("may") && end == start+1 && !tokens.at(start-1).is(
		"in", "by", "since", "until", "till", "to", "of", "for", "from", "through", "before", "last", "next", "early", "mid", "late", "end", "and")
	if isModalVerb {
		return token{}, 0
	}
	resolveInYear := func(year int) Period {
		if date := calendar.NewDate(year, months.first, day); day > 0 {
			return newDayPeriod(date)
		}
		return months.resolvePeriod(year)
	}
	excludesToday := tokens.at(start-1).is("last", "next")
	return newDateToken(func(today calendar.Date, isPast bool) Period {
		if yearEnd > 0 {
			return resolveInYear(year.resolve(today))
		}
		return findOccurrence(resolveInYear, today, isPast, excludesToday)
	}), end
}

// findOccurrence returns the yearly period that is nearest to today in the
// direction of isPast.
func findOccurrence(resolveInYear func(year int) Period, today calendar.Date, isPast, excludesToday bool) Period {
	year, step := today.Time().Year()-1, 1
	if isPast {
		year, step = today.Time().Year(), -1
	}
	for ; ; year += step {
		period := resolveInYear(year)
		if period.Contains(today) && !excludesToday || isPast && period.End.Before(today) || !isPast && period.Start.After(today) {
			return period
		}
	}
}

// parseDay reads "15", "15th of" or "twenty first". It returns 0 and start if there is none.
func parseDay(tokens tokenList, start int) (day, end int) {
	number, isNumber := tokens.at(start).entity.(numberEntity)
	value, end := number.value, start
	if isNumber {
		end++
	}
	if ordinal, isOrdinal := ordinalWords[tokens.at(end).text]; isOrdinal {
		value, end = value+ordinal, end+1
	}
	if value < 1 || value > 31 || value != math.Trunc(value) {
		return 0, start
	}
	return int(value), tokens.skipWords(end, "st", "nd", "rd", "th", "of")
}

// yearReference is an absolute year, or else an offset from the current one.
type yearReference struct{ absolute, offset int }

var yearOffsets = map[string]int{"last": -1, "this": 0, "next": 1}

func (y yearReference) resolve(today calendar.Date) int {
	if y.absolute > 0 {
		return y.absolute
	}
	return today.Time().Year() + y.offset
}

// parseYear reads "2026" or "last year". It returns end == 0 if there is none.
func parseYear(tokens tokenList, start int) (year yearReference, end int) {
	number, isNumber := tokens.at(start).entity.(numberEntity)
	if isNumber && number.decimalValue == 0 && number.value >= minYear && number.value <= maxYear {
		return yearReference{absolute: int(number.value)}, start + 1
	}
	if offset, isRelative := yearOffsets[tokens.at(start).text]; isRelative && tokens.at(start+1).stem == "year" {
		return yearReference{offset: offset}, start + 2
	}
	return yearReference{}, 0
}

func matchYear(tokens tokenList, start int) (token, int) {
	year, end := parseYear(tokens, start)
	if end == 0 {
		return token{}, 0
	}
	return newDateToken(func(today calendar.Date, _ bool) Period {
		return wholeYear.resolvePeriod(year.resolve(today))
	}), end
}
