package interpret

import (
	"slices"

	"sheaf/server/internal/oapi"
)

// resolveCommodities sets the commodities that the question names or refers to,
// and reports whether it continues the previous question.
func (q *Query) resolveCommodities(parsed parsedText, previous Query) (isContinued bool) {
	request := parsed.getRequest()
	if request.hasConcept("all_markets") && !request.hasConcept(commodityPlaceholder, groupPlaceholder) && !NeedsCommodity(q.Intent) {
		return false
	}
	q.readNamedCommodities(parsed)

	namedCodes := q.CommodityCodes
	isComparisonEdit := q.Intent == oapi.IntentComparison && len(namedCodes) > 0 && len(previous.CommodityCodes) > 0
	isContinued = true
	switch {
	case isComparisonEdit && request.hasConcept("replace") && previous.Intent == oapi.IntentComparison:
		q.CommodityCodes = toggleCodes(previous.CommodityCodes, namedCodes)
	case isComparisonEdit && (len(namedCodes) == 1 || request.hasConcept("add") || refersToPrevious(request)):
		q.CommodityCodes = appendDistinct(slices.Clone(previous.CommodityCodes), namedCodes...)
	case len(namedCodes) > 0 || request.hasConcept("all_markets") || isGeneralQuestion(request, q.Intent):
		isContinued = false
	case q.Intent == oapi.IntentRanking && len(previous.CommodityCodes) < 2:
	case previous.SubjectCode != "" && NeedsCommodity(q.Intent) && q.Intent != oapi.IntentComparison:
		q.CommodityCodes = []string{previous.SubjectCode}
	default:
		q.CommodityCodes, q.IsGroup = previous.CommodityCodes, previous.IsGroup
	}
	if remaining := removeCodes(q.CommodityCodes, parsed.excludedCodes); len(remaining) > 0 {
		q.CommodityCodes = remaining
	}
	return isContinued
}

// readNamedCommodities takes the commodities of the request, or else of its background.
func (q *Query) readNamedCommodities(parsed parsedText) {
	q.CommodityCodes, q.IsGroup = listNamedCodes(parsed.findSubjects())
	for _, segment := range parsed.segments {
		codes, isGroup := listNamedCodes(segment.tokens)
		if count := len(q.CommodityCodes); len(codes) > 0 && (count == 0 || count == 1 && q.Intent == oapi.IntentComparison) {
			q.CommodityCodes, q.IsGroup = appendDistinct(codes, q.CommodityCodes...), isGroup
		}
	}
}

// findSubjects returns the tokens that name what the question is about, or nil:
// the request, or else the last commodities of its background.
func (p parsedText) findSubjects() tokenList {
	tokens := removeOwnedCommodities(p.findSegment(commodityPlaceholder, groupPlaceholder))
	isBackground := !slices.ContainsFunc(p.getRequest(), isSubject)
	if enumeration := findLastEnumeration(tokens); isBackground && len(enumeration) > 0 && !tokens.hasConcept(groupPlaceholder, "compare") {
		return enumeration
	}
	return tokens
}

// removeOwnedCommodities drops "our pigs" from "soymeal for our pigs", if
// another commodity remains and the two are not enumerated or compared.
func removeOwnedCommodities(tokens tokenList) tokenList {
	var remaining tokenList
	for index, token := range tokens {
		if !isSubject(token) || !tokens.at(index-1).is("our", "my") || isConnector(tokens.at(index+1)) || isConnector(tokens.at(index-2)) {
			remaining = append(remaining, token)
		}
	}
	if !slices.ContainsFunc(remaining, isSubject) || tokens.hasConcept("compare", "spread") {
		return tokens
	}
	return remaining
}

// findLastEnumeration returns the last commodity in tokens, with those that are
// joined to it: "corn and oats".
func findLastEnumeration(tokens tokenList) tokenList {
	end := len(tokens)
	for end > 0 && len(listCodesOf(tokens[end-1])) == 0 {
		end--
	}
	start := end
	for start > 0 && (isSubject(tokens[start-1]) || isConnector(tokens[start-1]) || tokens[start-1].is("the", "some", "also")) {
		start--
	}
	return tokens[start:end]
}

func listCodesOf(t token) []string {
	entity, _ := t.entity.(commodityEntity)
	return entity.codes
}

func isSubject(t token) bool { return t.hasConcept(commodityPlaceholder, groupPlaceholder) }

func isConnector(t token) bool { return t.is("and", "or", ",", "/", "+", "plus") }

// isGeneralQuestion detects "sum up the briefing" and "next WASDE?", which do
// not refer to the commodity of the previous question.
func isGeneralQuestion(request tokenList, intent oapi.Intent) bool {
	return !request.hasConcept("pronoun") &&
		(intent == oapi.IntentBriefing && request.hasConcept("summary") || intent == oapi.IntentKeyDates && request.hasConcept("named_event"))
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
	return slices.Concat(removeCodes(current, named), removeCodes(named, current))
}

func removeCodes(codes, removed []string) []string {
	return slices.DeleteFunc(slices.Clone(codes), func(code string) bool { return slices.Contains(removed, code) })
}
