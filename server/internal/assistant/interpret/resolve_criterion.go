package interpret

import (
	"slices"

	"sheaf/server/internal/oapi"
)

// findCriterion returns the criterion of the first matching rule for intent.
func findCriterion(request tokenList, intent oapi.Intent) Criterion {
	isInverted := request.hasConcept("least")
	// In "more volatile" and "falls more", "more" states no direction.
	request = slices.DeleteFunc(slices.Clone(request), func(t token) bool { return t.is("more", "less") })
	hasUp, hasDown := request.hasConcept("up", "bullish"), request.hasConcept("down", "bearish")
	switch {
	case intent == oapi.IntentForecast && request.hasConcept("bound", "uncertain", "stable"):
		return CriterionUncertainty
	case intent == oapi.IntentForecast && request.hasConcept("extreme") && request.hasConcept("when", "which_month"),
		intent == oapi.IntentHistory && request.hasConcept("extreme", pricePlaceholder):
		return CriterionExtremes
	case asksForPriceOrder(request, intent) && request.hasWord("cheaper", "cheapest"):
		return CriterionLowestPrice
	case asksForPriceOrder(request, intent):
		return CriterionHighestPrice
	case intent == oapi.IntentHistory && request.hasConcept("average"):
		return CriterionAverage
	case intent != oapi.IntentRanking && request.hasConcept("spread"):
		return CriterionSpread
	case intent == oapi.IntentHistory && (hasUp || hasDown || request.hasConcept("change")):
		return CriterionMovement
	case intent != oapi.IntentRanking:
		return ""
	case request.hasConcept("stable") && !isInverted, request.hasConcept("uncertain") && isInverted:
		return CriterionStability
	case request.hasConcept("uncertain", "stable") && hasUp == hasDown:
		return CriterionUncertainty
	case hasUp != hasDown && hasUp != isInverted:
		return CriterionRise
	case hasUp != hasDown:
		return CriterionFall
	case request.hasConcept("change") && request.hasConcept("superlative"):
		return CriterionMovement
	default:
		return ""
	}
}

// asksForPriceOrder tells "which is cheaper?" from "which is getting cheaper?".
func asksForPriceOrder(request tokenList, intent oapi.Intent) bool {
	if request.hasWord("get", "gets", "getting", "become", "becomes", "becoming", "%") {
		return false
	}
	return intent == oapi.IntentRanking && request.hasConcept("value_extreme") ||
		intent == oapi.IntentComparison && request.hasConcept("value_extreme", "value_comparison") && request.hasWord("than", "as", "or", "which")
}

// findAssessment returns the assessment that request names, if it names only one.
func findAssessment(request tokenList) oapi.Assessment {
	named := slices.DeleteFunc(
		[]oapi.Assessment{oapi.AssessmentBullish, oapi.AssessmentBearish, oapi.AssessmentNeutral},
		func(assessment oapi.Assessment) bool { return !request.hasConcept(string(assessment)) },
	)
	if len(named) != 1 {
		return ""
	}
	return named[0]
}
