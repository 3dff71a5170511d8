package interpret

import (
	"slices"

	"sheaf/server/internal/oapi"
)

// resolveCommodities sets the commodities that the question names or refers to,
// and reports whether it continues the previous question.
func (q *Query) resolveCommodities(parsed parsedText, class oapi.Intent, previous Query) (isContinued bool) {
	request := parsed.getRequest()
	if request.hasConcept("all_markets") && !request.hasConcept(commodityPlaceholder, groupPlaceholder) && !NeedsCommodity(q.Intent) {
		return false
	}
	minCount := 1
	if q.Intent == oapi.IntentComparison {
		minCount = 2
	}
	for _, segment := range parsed.segments {
		if codes, isGroup := listNamedCodes(segment.tokens); len(codes) > 0 && len(q.CommodityCodes) < minCount {
			q.CommodityCodes, q.IsGroup = appendDistinct(codes, q.CommodityCodes...), isGroup
		}
	}

	namedCount := len(q.CommodityCodes)
	isComparisonEdit := q.Intent == oapi.IntentComparison && namedCount > 0 && len(previous.CommodityCodes) > 0
	switch {
	case isComparisonEdit && request.hasConcept("replace") && class == intentFollowUp:
		q.CommodityCodes = toggleCodes(previous.CommodityCodes, q.CommodityCodes)
	case isComparisonEdit && (namedCount == 1 || request.hasConcept("add") || refersToPrevious(request)):
		q.CommodityCodes = appendDistinct(slices.Clone(previous.CommodityCodes), q.CommodityCodes...)
		q.IsGroup = q.IsGroup || previous.IsGroup
	case namedCount > 0 || request.hasConcept("all_markets"):
		return false
	case q.Intent == oapi.IntentRanking && len(previous.CommodityCodes) < 2:
	case previous.SubjectCode != "" && NeedsCommodity(q.Intent) && q.Intent != oapi.IntentComparison:
		q.CommodityCodes = []string{previous.SubjectCode}
	default:
		q.CommodityCodes, q.IsGroup = previous.CommodityCodes, previous.IsGroup
	}
	return true
}

// listNamedCodes returns the commodities in tokens. A group next to one of its
// members only describes that member ("the dairy quoted cream"), and is ignored
// unless the two are compared.
func listNamedCodes(tokens tokenList) (codes []string, isGroup bool) {
	entities := listEntities[commodityEntity](tokens)
	for _, entity := range entities {
		hasNamedMember := entity.isGroup && slices.ContainsFunc(entities, func(other commodityEntity) bool {
			return len(other.codes) > 0 && len(other.codes) < len(entity.codes) && slices.Contains(entity.codes, other.codes[0])
		})
		if !hasNamedMember || tokens.hasConcept("other") {
			codes, isGroup = appendDistinct(codes, entity.codes...), isGroup || entity.isGroup
		}
	}
	return codes, isGroup
}

// refersToPrevious detects "compare it with corn and oats".
func refersToPrevious(request tokenList) bool {
	for index, token := range request {
		if next := request.at(index + 1); token.is("it", "that", "this") && (next.is("with", "to") || next.hasConcept("compare")) {
			return true
		}
	}
	return false
}

// toggleCodes removes the named codes that current has and adds the others.
func toggleCodes(current, named []string) []string {
	return slices.DeleteFunc(slices.Concat(current, named), func(code string) bool {
		return slices.Contains(current, code) && slices.Contains(named, code)
	})
}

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
		if token.isUnknown && (!canInherit || token.isRare && isSubjectPosition) && !request.hasConcept("pronoun") {
			return true
		}
	}
	return false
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

// findSubjects returns the highest-weighted segment that names a commodity or a group.
func (p parsedText) findSubjects() tokenList {
	return p.findSegment(commodityPlaceholder, groupPlaceholder)
}
