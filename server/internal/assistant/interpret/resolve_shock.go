package interpret

import (
	"cmp"
	"math"
	"slices"

	"github.com/kljensen/snowball/english"

	"sheaf/server/internal/analysis"
)

// genericTermWeight is the weight of a word that many driver names share, such
// as "demand". Alone, it matches a driver only if no other has it.
const genericTermWeight = 0.25

// resolveShock sets Driver, which is one of driverNames or empty, and ShockPct.
func (q *Query) resolveShock(parsed parsedText, inherited Query, driverNames []string) {
	tokens := findShockTokens(parsed)
	q.Driver = cmp.Or(findDriver(tokens, driverNames), findDriver(parsed.findSegment(driverPlaceholder), driverNames))
	if q.Driver == "" && !parsed.hasConcept(driverPlaceholder) && slices.Contains(driverNames, inherited.Driver) {
		q.Driver = inherited.Driver
	}

	index := slices.IndexFunc(tokens, func(t token) bool { return t.hasConcept(percentPlaceholder) })
	percent, isFound := tokens.at(index).entity.(percentEntity)
	if numbers := listEntities[numberEntity](tokens); !isFound && len(numbers) > 0 {
		percent, isFound = percentEntity(numbers[0]), true
	}
	inheritedSign := 0.0
	if inherited.ShockPct != nil && (!isFound || q.Driver == inherited.Driver) {
		inheritedSign = math.Copysign(1, *inherited.ShockPct)
		if tokens.hasConcept("opposite") {
			inheritedSign = -inheritedSign
		}
		if !isFound {
			percent.value, isFound = math.Abs(*inherited.ShockPct), true
		}
	}
	sign := cmp.Or(percent.sign, findShockSign(tokens, index), inheritedSign, inherited.ShockSign)
	shockPct := cmp.Or(sign, 1) * percent.value
	if isBaseCurrency(tokens, q.Driver) && shockPct > -100 {
		sign, shockPct = -sign, analysis.ComputeChangePct(100+shockPct, 100)
	}
	if isFound {
		q.ShockPct = &shockPct
	} else {
		q.ShockSign = sign
	}
}

// isBaseCurrency reports whether driverName is the euro of "the dollar rises 10%
// against the euro", which falls 9.1%.
func isBaseCurrency(tokens tokenList, driverName string) bool {
	index := slices.IndexFunc(tokens, func(t token) bool { return t.is("against", "versus") })
	return index > 0 && tokens[:index].hasConcept(driverPlaceholder) &&
		findDriver(tokens[:index], []string{driverName}) == "" && findDriver(tokens[index:], []string{driverName}) != ""
}

// hasSeveralShocks detects "if stocks fall 20% and energy rises 10%".
func (p parsedText) hasSeveralShocks() bool {
	tokens := p.findSegment(percentPlaceholder)
	return len(listEntities[driverEntity](tokens)) > 1 && tokens.hasWord("and", "while", ",") && !tokens.hasWord("against", "versus")
}

// findUnmatchedDriver returns the only driver that the request mentions if query has none, or "".
func (p parsedText) findUnmatchedDriver(query Query) string {
	if drivers := listEntities[driverEntity](p.getRequest()); len(drivers) == 1 && query.Driver == "" {
		return drivers[0].text
	}
	return ""
}

// findShockTokens returns the segment that states the shock. If that has several
// percentages, it returns the first clause that has one together with a driver.
func findShockTokens(parsed parsedText) tokenList {
	tokens := parsed.findSegment(percentPlaceholder)
	switch len(listEntities[percentEntity](tokens)) {
	case 0:
		return parsed.getRequest()
	case 1:
		return tokens
	}
	start := 0
	for index, token := range tokens {
		if token.is("and", "or", "but", "while", ",") || index == len(tokens)-1 {
			if clause := tokens[start : index+1]; clause.hasConcept(percentPlaceholder) && clause.hasConcept(driverPlaceholder) {
				return clause
			}
			start = index + 1
		}
	}
	return tokens
}

// findShockSign returns the sign of the direction word that is nearest to the
// percentage and the driver, or 0. In "would wheat fall if stocks rise 10%" it is 1.
func findShockSign(tokens tokenList, percentIndex int) (sign float64) {
	driverIndex := slices.IndexFunc(tokens, func(t token) bool { return t.hasConcept(driverPlaceholder) })
	minDistance := math.MaxInt
	for index, token := range tokens {
		distance := 2*measureDistance(index, percentIndex) + measureDistance(index, driverIndex)
		if token.hasConcept("up", "down", "above", "below", "minus_sign") && distance < minDistance && !token.is("over", "under") {
			minDistance, sign = distance, 1
			if token.hasConcept("down", "below", "minus_sign") {
				sign = -1
			}
		}
	}
	if sign == 0 && tokens.at(percentIndex-1).is("-") {
		return -1
	}
	return sign
}

// measureDistance returns the token count between index and anchorIndex, or 0
// if anchorIndex is negative.
func measureDistance(index, anchorIndex int) int {
	if anchorIndex < 0 {
		return 0
	}
	return max(index-anchorIndex, anchorIndex-index)
}

// findDriver returns the one of driverNames that shares the most stems and
// topics with tokens, or "" if none does or two tie.
func findDriver(tokens tokenList, driverNames []string) (bestName string) {
	vocabulary := loadModel().vocabulary
	var mentionedTerms []string
	for _, token := range tokens {
		switch entity := token.entity.(type) {
		case driverEntity:
			mentionedTerms = append(mentionedTerms, entity.terms...)
		case commodityEntity:
			if len(entity.codes) == 0 {
				mentionedTerms = append(mentionedTerms, vocabulary.stemWords(splitWords(entity.text))...)
			}
		case nil:
			if len(token.concepts) == 0 && !english.IsStopWord(token.text) {
				mentionedTerms = append(mentionedTerms, token.stem)
			}
		}
	}
	hasSpecificTopic := slices.ContainsFunc(mentionedTerms, func(term string) bool { return term[0] == '#' && !isGenericTerm(term) })
	bestScore := 0.0
	for _, driverName := range driverNames {
		score, terms := 0.0, vocabulary.listDriverTerms(vocabulary.tokenizeName(driverName))
		for _, term := range terms {
			if slices.Contains(mentionedTerms, term) && isGenericTerm(term) {
				score += genericTermWeight
			} else if slices.Contains(mentionedTerms, term) {
				score += 1 + genericTermWeight/float64(len(terms))
			}
		}
		if score < 1 && hasSpecificTopic {
			continue // "Freight costs" is not "Energy costs".
		}
		if score > bestScore {
			bestName, bestScore = driverName, score
		} else if score == bestScore {
			bestName = ""
		}
	}
	return bestName
}

func isGenericTerm(term string) bool {
	return slices.Contains([]string{"price", "cost", "rate", "demand", "#demand", "suppli", "#supply", "volum", "number", "level"}, term)
}

// listDriverTerms returns the stems of tokens, and "#topic" for each phrase of
// drivers.yaml among them.
func (v *vocabulary) listDriverTerms(tokens tokenList) []string {
	var terms []string
	for index, token := range tokens {
		terms = appendDistinct(terms, token.stem)
		if names, end := v.names.matchStems(tokens, index); end > 0 && names[0].kind == nameDriver {
			terms = appendDistinct(terms, "#"+names[0].key)
		}
	}
	return terms
}
