package interpret

import (
	"math"

	"sheaf/server/internal/calendar"
)

const (
	durationPlaceholder     = "@duration"
	pastDurationPlaceholder = "@past_duration"
	yearsPlaceholder        = "@years"

	// maxDurationCount keeps dates within four-digit years.
	maxDurationCount = 999
)

// durationEntity is a length of time in either days or months.
type durationEntity struct {
	dayCount, monthCount float64
	// isPast marks "last 4 weeks" and "4 weeks ago"; isPoint marks only the latter.
	isPast, isPoint bool
	// isCalendarUnit marks "last month" and "last quarter", unlike "the last month".
	isCalendarUnit bool
}

var timeUnits = map[string]durationEntity{
	"day": {dayCount: 1}, "d": {dayCount: 1},
	"week": {dayCount: 7}, "w": {dayCount: 7},
	"month": {monthCount: 1}, "m": {monthCount: 1},
	"quarter": {monthCount: 3},
	"year":    {monthCount: 12}, "y": {monthCount: 12},
}

func isTimeUnit(t token) bool {
	_, exists := timeUnits[t.stem]
	return exists
}

// matchDuration matches "12 w", "a month" and the unit of "next quarter".
func matchDuration(tokens tokenList, start int) (token, int) {
	previous := tokens.at(start - 1)
	number, isNumber := tokens[start].entity.(numberEntity)
	unitIndex, count := start+1, min(number.value, maxDurationCount)
	if !isNumber {
		isCalendarYear := tokens[start].is("year") && previous.is("last", "next") && !tokens.at(start-2).is("the")
		isComingPeriod := previous.is("the") && tokens.at(start-2).is("for") && tokens.at(start-3).hasConcept("forecast")
		if isCalendarYear || !isComingPeriod && !previous.is("a", "next", "coming", "upcoming", "following", "last", "past", "previous") {
			return token{}, 0
		}
		unitIndex, count = start, 1
	}
	if upperBound, isRange := tokens.at(unitIndex).entity.(numberEntity); isNumber && isRange && upperBound.sign < 0 {
		unitIndex, count = unitIndex+1, min(upperBound.value, maxDurationCount) // "4-6 weeks" is 6 weeks.
	}
	unit, isUnit := timeUnits[tokens.at(unitIndex).stem]
	if !isUnit {
		return token{}, 0
	}
	duration := durationEntity{dayCount: unit.dayCount * count, monthCount: unit.monthCount * count}
	duration.isPoint = tokens.at(unitIndex+1).is("ago", "back", "earlier") ||
		(previous.is("before") || tokens.at(unitIndex+1).is("before")) && tokens.hasConcept("past")
	duration.isPast = duration.isPoint || previous.is("last", "past", "previous", "trailing", "prior", "recent")
	// "2y chart" and "52 week high" look back.
	duration.isPast = duration.isPast || duration.countWeeks() >= 52 && !tokens.hasConcept("future", "forecast") &&
		tokens.at(tokens.skipWords(unitIndex+1, "price")).hasConcept("display", "extreme")
	duration.isCalendarUnit = !isNumber && unit.monthCount > 0 && previous.is("last") && !tokens.at(start-2).is("the", "since", "than", "versus", "on")

	name := durationPlaceholder
	if unit.monthCount == 12 && count > 2 && !duration.isPoint {
		name = yearsPlaceholder
	} else if duration.isPast {
		name = pastDurationPlaceholder
	}
	return newPlaceholder(name, duration), unitIndex + 1
}

// countWeeks follows the forecasts' horizons: one month is 4 weeks, three
// months are 12, and six months are 26.
func (d durationEntity) countWeeks() int {
	weeksPerMonth := 52.0 / 12
	if d.monthCount <= 3 {
		weeksPerMonth = 4
	}
	return max(1, int(math.Round(d.dayCount/7+d.monthCount*weeksPerMonth)))
}

func (d durationEntity) resolvePastPeriod(today calendar.Date) Period {
	if d.isCalendarUnit {
		return findCalendarPeriod(findCalendarPeriod(today, d.monthCount).Start.AddDays(-1), d.monthCount)
	}
	wholeMonths, monthFraction := math.Modf(d.monthCount)
	start := calendar.DateOf(today.Time().AddDate(0, -int(wholeMonths), -int(d.dayCount+30*monthFraction)))
	if d.isPoint {
		return newDayPeriod(start)
	}
	return Period{start, today}
}
