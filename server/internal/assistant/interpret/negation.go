package interpret

import "slices"

// splitNegatedClauses separates what the user excludes: "skip the news, …",
// "meal, not rapeseed". It keeps a message that is nothing but a negation.
func splitNegatedClauses(tokens tokenList) (remaining, negated tokenList) {
	isNegated := false
	for index, token := range tokens {
		switch {
		case startsNegation(tokens, index):
			isNegated = true
		case token.endsClause() || token.is("but", "just", "only", "i"),
			token.hasConcept("question_word") && isAuxiliary(tokens.at(index+1)),
			tokens.at(index-1).hasConcept(commodityPlaceholder) && !negated.hasConcept("question_word") && (token.entity != nil || opensQuestion(tokens, index)):
			isNegated = false
		}
		if isNegated {
			negated = append(negated, token)
		} else {
			remaining = append(remaining, token)
		}
	}
	if !hasAnyConcept(remaining) {
		return tokens, nil
	}
	if negatesIntentOnly(remaining, negated) {
		return slices.Concat(findLastEnumeration(negated), tokenList{{text: "."}}, remaining), nil
	}
	return remaining, negated
}

// negatesIntentOnly detects "not the wheat forecast, the history", in which
// wheat remains the subject.
func negatesIntentOnly(remaining, negated tokenList) bool {
	return slices.ContainsFunc(negated, isSubject) &&
		negated.hasConcept("forecast", "price", "history", "news", "briefing", "seasonal", "cause", "display", "question_word") &&
		!remaining.hasConcept(commodityPlaceholder, groupPlaceholder, "all_markets", "which")
}

func startsNegation(tokens tokenList, index int) bool {
	next := tokens.at(index + 1)
	isClauseStart := index == 0 || tokens[index-1].endsClause() || tokens[index-1].is("no")
	return tokens[index].hasConcept("negation") ||
		tokens[index].is("leave", "leaving") && isSubject(next) && tokens.at(index+2).is("out", "aside") ||
		tokens[index].is("not") && (next.entity != nil || next.is("the") || isClauseStart && !next.is("sure"))
}

// isNegatedAt detects the "below" of "will not fall below".
func isNegatedAt(tokens tokenList, index int) bool {
	return tokens.at(index-1).is("not", "no", "never") || tokens.at(index-2).is("not", "never")
}
