package interpret

import (
	"slices"
	"time"

	"sheaf/server/internal/calendar"
	"sheaf/server/internal/oapi"
)

// maxHorizonCount is the largest bare number that a follow-up can mean as a horizon.
const maxHorizonCount = 52

// resolveTime sets IsPast, and HorizonWeeks or Period.
func (q *Query) resolveTime(parsed parsedText, class oapi.Intent, inherited Query, today calendar.Date) {
	if q.Intent == oapi.IntentLastPrice {
		return
	}
	q.IsPast = isAboutPast(parsed.getRequest(), q.Intent, class == intentFollowUp && inherited.IsPast)
	for index, segment := range parsed.segments {
		// A date in the background ("our meeting is on Friday") is rarely the target.
		isRequest := segment.weight >= preambleWeight
		if q.readDuration(segment.tokens, isRequest, today) {
			if class == intentFollowUp && inherited.Period != nil && inherited.Period.IsSingleDay() && q.IsPast && !segment.tokens.hasConcept(pastDurationPlaceholder) {
				q.Period.End = q.Period.Start // "And two years?" after "a year ago".
			}
			return
		}
		if q.Intent == oapi.IntentBriefing && !segment.tokens.hasConcept("iso_week") {
			break // Only "last week" or "week 52" in the request selects an earlier briefing.
		}
		canUseDate := isRequest || NeedsCommodity(q.Intent) && !segment.tokens.hasConcept("this_week")
		isOtherTense := index > 0 && !q.IsPast && segment.tokens.hasConcept("past", "since")
		isRevisionBase := q.Intent == oapi.IntentRevision && segment.tokens.hasConcept("since")
		if canUseDate && !isOtherTense && !isRevisionBase && q.readDates(segment.tokens, today) {
			return
		}
	}
	if q.IsPast && parsed.getRequest().hasConcept("all_time") {
		q.Period = &Period{calendar.NewDate(1900, time.January, 1), today}
		return
	}
	isSameKind := q.Intent == inherited.Intent || usesHorizon(q.Intent) && usesHorizon(inherited.Intent) &&
		q.Intent != oapi.IntentKeyDates && inherited.Intent != oapi.IntentKeyDates
	if q.IsPast == inherited.IsPast && isSameKind {
		q.HorizonWeeks, q.IsHorizonInMonths, q.Period = inherited.HorizonWeeks, inherited.IsHorizonInMonths, inherited.Period
	}
	if class == intentFollowUp {
		q.readHorizonCount(parsed.getRequest())
	}
}

func (q *Query) setHorizon(duration durationEntity) {
	q.HorizonWeeks, q.IsHorizonInMonths = duration.countWeeks(), duration.monthCount > 0
}

// readHorizonCount takes the bare number of "and 26?" as a new horizon, unless
// the intent has another use for a number.
func (q *Query) readHorizonCount(request tokenList) {
	numbers := listEntities[numberEntity](request)
	usesNumber := slices.Contains([]oapi.Intent{oapi.IntentProbability, oapi.IntentReaction, oapi.IntentAdvice}, q.Intent)
	switch {
	case q.HorizonWeeks == 0 || usesNumber || len(numbers) != 1 || numbers[0].value > maxHorizonCount:
	case q.IsHorizonInMonths:
		q.setHorizon(durationEntity{monthCount: numbers[0].value})
	default:
		q.setHorizon(durationEntity{dayCount: 7 * numbers[0].value})
	}
}

func isAboutPast(request tokenList, intent oapi.Intent, continuesPast bool) bool {
	hasPastMarker := request.hasConcept(pastDurationPlaceholder, "past", "since", "history")
	isPastTense := (hasPastMarker || continuesPast) && !request.hasConcept("future", "forecast")
	switch intent {
	case oapi.IntentHistory, oapi.IntentNews, oapi.IntentBriefing:
		return true
	case oapi.IntentComparison, oapi.IntentRanking:
		return isPastTense
	case oapi.IntentDrivers:
		return isPastTense && request.hasConcept("up", "down", "change")
	default:
		return false
	}
}

// readDuration uses the last duration in tokens that fits the query's direction in time.
func (q *Query) readDuration(tokens tokenList, isRequest bool, today calendar.Date) (isFound bool) {
	if q.Intent == oapi.IntentSeasonal {
		return false
	}
	for _, duration := range slices.Backward(listEntities[durationEntity](tokens)) {
		switch {
		case q.IsPast && (isRequest && duration.isPast || (isRequest || duration.isPast) && NeedsCommodity(q.Intent)):
			q.Period = new(duration.resolvePastPeriod(today))
			return true
		case !q.IsPast && !duration.isPast:
			q.setHorizon(duration)
			return true
		}
	}
	return false
}

// readDates uses one date, "since" a date, or the range between two dates.
func (q *Query) readDates(tokens tokenList, today calendar.Date) (isFound bool) {
	dates := listEntities[dateEntity](tokens)
	if len(dates) == 0 {
		return false
	}
	period := dates[len(dates)-1](today, q.IsPast)
	isDeadline := tokens.hasWord("before", "by", "until", "till")
	switch {
	case q.IsPast && len(dates) > 1:
		if first := dates[0](today, true); first.Start.Before(period.Start) {
			period.Start = first.Start
		} else if first = dates[0](period.End, true); first.Start.Before(period.Start) {
			period.Start = first.Start
		}
	case q.IsPast && tokens.hasConcept("since") && period.Start.Before(today):
		period.End = today
	case q.Intent == oapi.IntentKeyDates && isDeadline && period.End.After(today):
		period.Start = today
	}
	q.Period = &period
	return true
}

// findYears returns the length of a seasonal window, or 0. A bare number
// counts, as in the follow-up "make it 5".
func findYears(parsed parsedText, today calendar.Date) int {
	for _, segment := range parsed.segments {
		for _, duration := range listEntities[durationEntity](segment.tokens) {
			if duration.monthCount >= 24 {
				return int(duration.monthCount / 12)
			}
		}
	}
	for _, resolve := range listEntities[dateEntity](parsed.findSegment("since")) {
		if yearCount := today.Time().Year() - resolve(today, true).Start.Time().Year(); yearCount > 1 {
			return yearCount
		}
	}
	if numbers := listEntities[numberEntity](parsed.getRequest()); len(numbers) > 0 && !parsed.hasConcept(commodityPlaceholder) {
		return int(numbers[0].value)
	}
	return 0
}
