package interpret

import (
	"slices"
	"strings"

	"sheaf/server/internal/oapi"
)

// isAboutOtherSubject reports whether a market question is about something that
// the provider does not publish, so that no other commodity may stand in for it.
func isAboutOtherSubject(parsed parsedText, query Query, class oapi.Intent) bool {
	request := parsed.getRequest()
	subjects := parsed.findSubjects()
	codes, _ := listNamedCodes(subjects)
	isAboutPrice := NeedsCommodity(query.Intent) || query.Intent == oapi.IntentLastPrice
	switch {
	case query.Intent == oapi.IntentComparison && len(codes) == 1:
		return findUncoveredName(subjects) != ""
	case len(codes) > 0 || request.hasConcept("all_markets"):
		return false
	case query.Driver != "" && !parsed.hasConcept(driverPlaceholder):
		return false // "What if butter rises 10%?" names the driver "Butter price".
	case subjects != nil:
		return isAboutPrice || request.hasConcept(commodityPlaceholder, "pronoun")
	case query.Intent == oapi.IntentReaction:
		return false
	case request.hasConcept(driverPlaceholder) && query.Intent != oapi.IntentDrivers:
		return isAboutPrice && !request.hasConcept("pronoun")
	default:
		return (isAboutPrice || class == intentFollowUp) && hasUnknownSubject(request, len(query.CommodityCodes) > 0)
	}
}

// hasUnknownSubject looks for an unknown word. If a commodity could be
// inherited, the word must stand where the name of a commodity would.
func hasUnknownSubject(request tokenList, canInherit bool) bool {
	for index, token := range request {
		isSubjectPosition := request.at(index-1).is("of", "for", "about", "on", "and") ||
			request.at(index+1).hasConcept("price", "forecast") || len(request) <= 2
		isOtherSubject := token.isUnknown && token.isRare && isSubjectPosition && !request.hasConcept("pronoun")
		if isOtherSubject || !canInherit && (token.isUnknown || token.hasConcept("off_topic")) {
			return true
		}
	}
	return false
}

// isDerivedProduct reports whether the word at index turns the commodity before it
// into another product: "wheat straw". In "wheat oil +10%" it is a driver instead.
func isDerivedProduct(tokens tokenList, index int) bool {
	return tokens.at(index).hasConcept("derived_product") && !mentionsShock(tokens)
}

// findUncoveredName returns the first uncovered commodity in tokens, or "".
func findUncoveredName(tokens tokenList) string {
	for _, entity := range listEntities[commodityEntity](tokens) {
		if len(entity.codes) == 0 {
			return entity.text
		}
	}
	return ""
}

// findPricedDriver returns "natural gas" for "natural gas forecast", where a
// driver stands in the position of a commodity, and otherwise "".
func findPricedDriver(request tokenList) string {
	drivers := listEntities[driverEntity](request)
	if len(drivers) != 1 || slices.ContainsFunc(request, isSubject) {
		return ""
	}
	name, _, hasPriceSuffix := strings.Cut(drivers[0].text, " price")
	if !hasPriceSuffix && !request.hasConcept("price", "forecast") {
		return ""
	}
	return name
}
