package interpret

import (
	"time"

	"sheaf/server/internal/calendar"
)

const datePlaceholder = "@date"

// dateEntity resolves a calendar expression. One without a year is its latest
// occurrence if isPast, and its next occurrence otherwise.
type dateEntity func(today calendar.Date, isPast bool) Period

var weekdays = map[string]time.Weekday{
	"sunday": 0, "monday": 1, "tuesday": 2, "wednesday": 3, "thursday": 4, "friday": 5, "saturday": 6,
}

// newDateMatcher returns matchDate, extended to tag a date that can only be in
// the past or only in the future.
func newDateMatcher(today calendar.Date) matcher {
	return func(tokens tokenList, start int) (token, int) {
		date, end := matchDate(tokens, start)
		resolve, isDate := date.entity.(dateEntity)
		switch {
		case !isDate:
		case tokens.at(start-1).is("last") || resolve(today, false).End.Before(today):
			date.concepts = append(date.concepts, "past")
		case resolve(today, true).Start.After(today):
			date.concepts = append(date.concepts, "future")
		}
		return date, end
	}
}

func matchDate(tokens tokenList, start int) (token, int) {
	if date, isDate := parseNumericDate(tokens[start].text); isDate {
		return newDateToken(func(calendar.Date, bool) Period { return newDayPeriod(date) }), start + 1
	}
	if tokens[start].is("tomorrow") {
		return newDateToken(func(today calendar.Date, _ bool) Period { return newDayPeriod(today.AddDays(1)) }, "this_week"), start + 1
	}
	for _, match := range []matcher{matchMonthRange, matchWeekday, matchISOWeek, matchCurrentPeriod, matchYear} {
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
		if midnight, err := time.Parse(layout, text); err == nil && midnight.Year() >= minYear && midnight.Year() <= maxYear {
			return calendar.DateOf(midnight), true
		}
	}
	return calendar.Date{}, false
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
		return newDayPeriod(date)
	}, "this_week"), start + 1
}

// matchISOWeek matches "week 12" and "CW 12".
func matchISOWeek(tokens tokenList, start int) (token, int) {
	number, isNumber := tokens.at(start + 1).entity.(numberEntity)
	if !tokens[start].is("week", "cw", "kw") || !isNumber || number.value < 1 || number.value > 53 {
		return token{}, 0
	}
	return newDateToken(func(today calendar.Date, isPast bool) Period {
		return findOccurrence(func(year int) Period {
			monday := calendar.ISOWeekStart(year, int(number.value))
			return Period{monday, monday.AddDays(6)}
		}, today, isPast, false)
	}, "iso_week"), start + 2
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
		return newDateToken(func(today calendar.Date, _ bool) Period { return findCalendarPeriod(today, unit.monthCount) }), start + 2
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
			return newDayPeriod(period.Start)
		}
		return newDayPeriod(period.End)
	})
	return date, dateIndex + 1
}
