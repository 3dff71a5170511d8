package interpret

import (
	"slices"
	"strings"

	"sheaf/server/internal/calendar"
)

// parsedText is a question after entity extraction.
type parsedText struct {
	// segments are in descending order of weight; the first is the request itself.
	segments      []segment
	excludedCodes []string
	helpTopic     string
}

func (v *vocabulary) parseText(text string, markets *marketIndex, today calendar.Date) parsedText {
	var words []string
	for _, word := range splitWords(text) {
		words = append(words, v.speller.correctWord(word, markets.newWords)...)
	}
	return v.parseWords(words, markets, today)
}

func (v *vocabulary) parseWords(words []string, markets *marketIndex, today calendar.Date) parsedText {
	tokens := v.applyRewrites(v.newTokens(words))
	v.tagConcepts(tokens)
	helpTopic := v.findHelpTopic(tokens)
	for _, match := range []matcher{
		markets.matchNameExceptCurrency, matchNumber, matchPercent, matchDuration, v.matchPrice,
		newYearLikePriceMatcher(markets.previous), newDateMatcher(today), matchDatePart, markets.matchName, matchOrdinal, matchGrade,
	} {
		tokens = tokens.replaceMatches(match)
	}
	v.markRareWords(tokens)
	tokens, negated := splitNegatedClauses(tokens.replaceMatches(matchSelfCorrection))
	excludedCodes, _ := listNamedCodes(negated)
	return parsedText{splitSegments(tokens), excludedCodes, helpTopic}
}

func (v *vocabulary) newTokens(words []string) tokenList {
	tokens := make(tokenList, len(words))
	for index, word := range words {
		tokens[index] = v.newToken(word)
	}
	return tokens
}

func (v *vocabulary) applyRewrites(tokens tokenList) tokenList {
	rewritten := make(tokenList, 0, len(tokens))
	for start := 0; start < len(tokens); {
		if replacements, end := v.rewrites.matchTexts(tokens, start); end > 0 {
			rewritten, start = append(rewritten, v.newTokens(replacements[0])...), end
		} else {
			rewritten, start = append(rewritten, tokens[start]), start+1
		}
	}
	return rewritten
}

// tagConcepts assigns the concepts of each longest phrase to all its tokens.
func (v *vocabulary) tagConcepts(tokens tokenList) {
	for start := 0; start < len(tokens); {
		concepts, end := v.concepts.matchStems(tokens, start)
		for index := start; index < end; index++ {
			tokens[index].concepts, tokens[index].isInPhrase, tokens[index].isUnknown = concepts, end > start+1, false
		}
		if tokens[start].hasConcept("up", "down", "change") && strings.HasSuffix(tokens[start].text, "ed") {
			tokens[start].concepts = append(slices.Clone(concepts), "past")
		}
		start = max(end, start+1)
	}
}

// markRareWords treats a word that only one example has like an unknown word, so
// that the classifier learns what unknown words imply.
func (v *vocabulary) markRareWords(tokens tokenList) {
	for index, token := range tokens {
		tokens[index].isRare = len(token.concepts) == 0 && isAlphabetic(token.text) && v.stemPriorities[token.stem] <= examplePriority
	}
}

// findHelpTopic returns the first glossary term in tokens, or else a greeting
// or thanks.
func (v *vocabulary) findHelpTopic(tokens tokenList) (topic string) {
	for start := range tokens {
		if topics, end := v.helpTopics.matchStems(tokens, start); end > 0 {
			if topic = topics[0]; topic != "greeting" && topic != "thanks" {
				return topic
			}
		}
	}
	if tokens.hasConcept("define") {
		return HelpTopicUnknownTerm
	}
	return topic
}

// findSegment returns the tokens of the highest-weighted segment that has one of
// concepts, or nil.
func (p parsedText) findSegment(concepts ...string) tokenList {
	for _, segment := range p.segments {
		if segment.tokens.hasConcept(concepts...) {
			return segment.tokens
		}
	}
	return nil
}

func (p parsedText) hasConcept(concepts ...string) bool { return p.findSegment(concepts...) != nil }

// getRequest returns the tokens of the highest-weighted segment.
func (p parsedText) getRequest() tokenList {
	if len(p.segments) == 0 {
		return nil
	}
	return p.segments[0].tokens
}

// listEntities returns the entities of type E in tokens, in order.
func listEntities[E any](tokens tokenList) []E {
	var entities []E
	for _, token := range tokens {
		if entity, ok := token.entity.(E); ok {
			entities = append(entities, entity)
		}
	}
	return entities
}

// findFirstEntity returns the first entity of type E in tokens, or the zero value.
func findFirstEntity[E any](tokens tokenList) (entity E) {
	if entities := listEntities[E](tokens); len(entities) > 0 {
		return entities[0]
	}
	return entity
}
