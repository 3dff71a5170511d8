package interpret

import (
	"cmp"
	"slices"

	"sheaf/server/internal/calendar"
	"sheaf/server/internal/oapi"
)

// NeedsCommodity reports whether intent cannot be answered for "my markets".
func NeedsCommodity(intent oapi.Intent) bool {
	return slices.Contains([]oapi.Intent{
		oapi.IntentForecast, oapi.IntentHistory, oapi.IntentDrivers, oapi.IntentComparison,
		oapi.IntentProbability, oapi.IntentReaction, oapi.IntentSeasonal, oapi.IntentAdvice,
	}, intent)
}

func usesHorizon(intent oapi.Intent) bool {
	return !slices.Contains([]oapi.Intent{
		oapi.IntentLastPrice, oapi.IntentHistory, oapi.IntentSeasonal, oapi.IntentNews, oapi.IntentBriefing,
	}, intent)
}

// buildQuery fills a query of the predicted class from the entities in parsed.
// What a follow-up leaves out comes from input.Previous.
func buildQuery(parsed parsedText, class oapi.Intent, input Input) Query {
	query := Query{Intent: resolveIntent(parsed, class, input)}
	if query.Intent == oapi.IntentHelp || query.Intent == oapi.IntentUnsupported {
		return query
	}
	var inherited Query
	isContinued := query.resolveCommodities(parsed, input.Previous)
	if opener := parsed.getRequest().at(0); isContinued || class == intentFollowUp || opener.hasConcept("continuation") || opener.is("now") {
		inherited = input.Previous
	}
	query.Intent = adjustToCommodityCount(query, parsed)
	query.resolveTime(parsed, class, inherited, input.Today)
	query.Quotation = cmp.Or(findFirstEntity[Quotation](parsed.getRequest()), inherited.Quotation)

	switch query.Intent {
	case oapi.IntentProbability:
		query.resolveThreshold(parsed, inherited, findMarket(input.Markets, query.CommodityCodes))
	case oapi.IntentAdvice:
		if price, isFound := findPrice(parsed); isFound {
			query.Threshold = newThreshold(price, findMarket(input.Markets, query.CommodityCodes))
		}
	case oapi.IntentReaction:
		query.resolveShock(parsed, inherited, listDriverNames(input.Markets, query.CommodityCodes))
	case oapi.IntentDrivers:
		query.Driver = findDriver(parsed.getRequest(), listDriverNames(input.Markets, query.CommodityCodes))
	case oapi.IntentSeasonal:
		query.Years = cmp.Or(findYears(parsed, input.Today), inherited.Years)
	case oapi.IntentForecast, oapi.IntentRanking, oapi.IntentComparison, oapi.IntentHistory:
		query.Criterion = findCriterion(parsed.getRequest(), query.Intent)
		if class == intentFollowUp && query.Intent == inherited.Intent {
			query.Criterion = cmp.Or(query.Criterion, inherited.Criterion)
		}
	case oapi.IntentNews:
		query.Assessment = findAssessment(parsed.getRequest())
	}
	return query
}

// resolveIntent applies what the classifier does not see: today's date and the previous query.
func resolveIntent(parsed parsedText, class oapi.Intent, input Input) oapi.Intent {
	request := parsed.getRequest()
	switch {
	case class == intentFollowUp:
		return resolveFollowUpIntent(parsed, input.Previous)
	case class == oapi.IntentHistory && hasOnlyFutureTime(parsed, input.Today),
		class == oapi.IntentHelp && len(input.Previous.CommodityCodes) > 0 && asksForQuantile(request):
		return oapi.IntentForecast
	case class == oapi.IntentNews && input.Previous.Intent == oapi.IntentBriefing && request.hasConcept("in_document") && !request.hasConcept("news"):
		return oapi.IntentBriefing
	default:
		return class
	}
}

// hasOnlyFutureTime detects "oats in March": a date with no sign of the past is the
// next one, if that is the nearer one.
func hasOnlyFutureTime(parsed parsedText, today calendar.Date) bool {
	const halfYearWeeks = 26
	dates := listEntities[dateEntity](parsed.findSegment(datePlaceholder))
	return len(dates) > 0 && dates[0](today, false).Start.Before(today.AddWeeks(halfYearWeeks)) &&
		!parsed.hasConcept(pastDurationPlaceholder, "past", "since", "history", "previous", "change", "extreme", "average", "outcome", "now")
}

// asksForQuantile tells "what is the P90?" from "what is P90?" and "what is the P90 for?".
func asksForQuantile(request tokenList) bool {
	return request.at(1).is("is", "are") && request.at(2).is("the") && request.at(3).hasConcept("quantile") && request.at(4).is("", "?")
}

// resolveFollowUpIntent keeps the previous intent unless the fragment has an
// entity that this intent cannot use.
func resolveFollowUpIntent(parsed parsedText, previous Query) oapi.Intent {
	hasTime := parsed.hasConcept(durationPlaceholder, datePlaceholder)
	isPast := parsed.hasConcept(pastDurationPlaceholder) || hasTime && parsed.hasConcept("past", "since")
	number := findFirstEntity[numberEntity](parsed.getRequest())
	isPrevious := func(intents ...oapi.Intent) bool { return slices.Contains(intents, previous.Intent) }
	switch {
	case !hasAnyConcept(parsed.getRequest()):
		return oapi.IntentUnsupported
	case parsed.hasConcept(pricePlaceholder) && !isPrevious(oapi.IntentAdvice, oapi.IntentReaction),
		number.value > maxHorizonCount && isPrevious(oapi.IntentForecast):
		return oapi.IntentProbability
	case parsed.hasConcept(percentPlaceholder) && parsed.hasConcept(driverPlaceholder):
		return oapi.IntentReaction
	case parsed.hasConcept(driverPlaceholder) && !isPrevious(oapi.IntentReaction, oapi.IntentNews, ""):
		return oapi.IntentDrivers
	case parsed.hasConcept(yearsPlaceholder) && isPrevious(oapi.IntentSeasonal):
		return oapi.IntentSeasonal
	case isPast && isPrevious(oapi.IntentForecast, oapi.IntentLastPrice, oapi.IntentDrivers, ""):
		return oapi.IntentHistory
	case hasTime && !isPast && isPrevious(oapi.IntentLastPrice, oapi.IntentDrivers, ""),
		hasTime && !isPast && parsed.hasConcept(commodityPlaceholder) && !parsed.hasConcept("continuation") && len(previous.CommodityCodes) > 0,
		hasTime && parsed.hasConcept("future") && !usesHorizon(previous.Intent):
		return oapi.IntentForecast
	case parsed.hasConcept("now") && !parsed.hasConcept("display") &&
		len(listEntities[any](parsed.getRequest())) == 0 && isPrevious(oapi.IntentHistory, oapi.IntentForecast):
		return oapi.IntentLastPrice
	case parsed.getRequest().at(0).is("just", "only") && isPrevious(oapi.IntentComparison):
		return oapi.IntentForecast
	case previous.Intent != "":
		return previous.Intent
	case parsed.hasConcept(commodityPlaceholder, groupPlaceholder, "display"):
		return oapi.IntentForecast
	default:
		return oapi.IntentUnsupported
	}
}

// adjustToCommodityCount chooses among forecast (one commodity), comparison
// (several) and ranking (all).
func adjustToCommodityCount(query Query, parsed parsedText) oapi.Intent {
	count := len(query.CommodityCodes)
	isForAllMarkets := count == 0 && parsed.hasConcept("all_markets")
	switch {
	case query.Intent == oapi.IntentForecast && count > 1:
		return oapi.IntentComparison
	case (query.Intent == oapi.IntentForecast || query.Intent == oapi.IntentComparison) && isForAllMarkets:
		return oapi.IntentRanking
	case query.Intent == oapi.IntentRanking && count == 1 && !query.IsGroup:
		return oapi.IntentForecast
	default:
		return query.Intent
	}
}
