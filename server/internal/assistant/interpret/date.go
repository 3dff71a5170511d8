package interpret

import (
	"time"

	"sheaf/server/internal/calendar"
)

const (
	datePlaceholder = "@date"
	minYear         = 1990
	maxYear         = 2049
)

// dateEntity resolves a calendar expression. One without a year is its latest
// occurrence if isPast, and its next occurrence otherwise.
type dateEntity func(today calendar.Date, isPast bool) Period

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

var weekdays = map[string]time.Weekday{
	"sunday": 0, "monday": 1, "tuesday": 2, "wednesday": 3, "thursday": 4, "friday": 5, "saturday": 6,
}

var wholeYear = monthRange{time.January, 12}

func (r monthRange) resolvePeriod(year int) Period {
	return Period{calendar.NewDate(year, r.first, 1), calendar.NewDate(year, r.first+r.count, 0)}
}

func matchDate(tokens tokenList, start int) (token, int) {
	if date, isDate := parseNumericDate(tokens[start].text); isDate {
		return newDateToken(func(calendar.Date, bool) Period { return Period{date, date} }), start + 1
	}
	for _, match := range []matcher{matchMonthRange, matchWeekday, matchCurrentPeriod, matchYear} {
		if date, end := match(tokens, start); end > 0 {
			return date, end
		}
	}
	return token{}, 0
}

func newDateToken(resolve dateEntity, concepts ...string) token {
	date := newPlaceholder(datePlaceholder, resolve)
	date.concepts = append(date.concepts, concepts...)
	return date
}

func parseNumericDate(text string) (calendar.Date, bool) {
	if len(text) < len("1/1/2000") || text[0] > '9' {
		return calendar.Date{}, false
	}
	for _, layout := range []string{time.DateOnly, "2.1.2006", "2/1/2006"} {
		if midnight, err := time.Parse(layout, text); err == nil {
			return calendar.DateOf(midnight), true
		}
	}
	return calendar.Date{}, false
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
			return Period{date, date}
		}
		return months.resolvePeriod(year)
	}
	excludesToday := tokens.at(start-1).is("last", "next")
	return newDateToken(func(today calendar.Date, isPast bool) Period {
		if yearEnd > 0 {
			return resolveInYear(year.resolve(today))
		}
		return findOccurrence(resolveInYear, today, isPast, excludesToday)
	}, year.listConcepts()...), end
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

// parseDay reads "15", "15th" or "15th of". It returns 0 and start if there is none.
func parseDay(tokens tokenList, start int) (day, end int) {
	number, isNumber := tokens.at(start).entity.(numberEntity)
	day = int(number.value)
	if !isNumber || day < 1 || day > 31 || float64(day) != number.value {
		return 0, start
	}
	return day, tokens.skipWords(start+1, "st", "nd", "rd", "th", "of")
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

func (y yearReference) listConcepts() []string {
	switch {
	case y.offset < 0:
		return []string{"past"}
	case y.offset > 0:
		return []string{"future"}
	default:
		return nil
	}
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
	}, year.listConcepts()...), end
}

func matchWeekday(tokens tokenList, start int) (token, int) {
	weekday, isWeekday := weekdays[tokens[start].text]
	if !isWeekday {
		return token{}, 0
	}
	return newDateToken(func(today calendar.Date, isPast bool) Period {
		date := today.AddDays(int(weekday-today.Time().Weekday()+7) % 7)
		if isPast {
			date = date.AddDays(-7)
		}
		return Period{date, date}
	}, "this_week"), start + 1
}

// matchCurrentPeriod matches "this week", "this month" and "this quarter".
func matchCurrentPeriod(tokens tokenList, start int) (token, int) {
	unit := timeUnits[tokens.at(start+1).stem]
	switch {
	case !tokens[start].is("this"):
		return token{}, 0
	case unit.dayCount == 7:
		return newDateToken(func(today calendar.Date, isPast bool) Period {
			if isPast {
				return Period{today.AddDays(-7), today}
			}
			return Period{today, today.AddDays(6)}
		}, "this_week"), start + 2
	case unit.monthCount == 1 || unit.monthCount == 3:
		return newDateToken(func(today calendar.Date, _ bool) Period {
			year, month, _ := today.Time().Date()
			count := time.Month(unit.monthCount)
			return monthRange{month - (month-1)%count, count}.resolvePeriod(year)
		}), start + 2
	default:
		return token{}, 0
	}
}

// matchDatePart narrows a date to its first or last day: "end of March".
func matchDatePart(tokens tokenList, start int) (token, int) {
	isStart, isEnd := tokens[start].is("start", "beginning", "early"), tokens[start].is("end", "late")
	dateIndex := tokens.skipWords(start+1, "of", "the")
	date := tokens.at(dateIndex)
	resolve, isDate := date.entity.(dateEntity)
	if !isDate || !isStart && !isEnd {
		return token{}, 0
	}
	date.entity = dateEntity(func(today calendar.Date, isPast bool) Period {
		period := resolve(today, isPast)
		if isStart {
			return Period{period.Start, period.Start}
		}
		return Period{period.End, period.End}
	})
	return date, dateIndex + 1
}
