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
			tokens.at(index-1).hasConcept(commodityPlaceholder) && (token.entity != nil || opensQuestion(tokens, index)):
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
	return remaining, negated
}

func startsNegation(tokens tokenList, index int) bool {
	next := tokens.at(index + 1)
	isClauseStart := index == 0 || tokens[index-1].endsClause() || tokens[index-1].is("no")
	return tokens[index].hasConcept("negation") ||
		tokens[index].is("not") && (next.entity != nil || next.is("the") || isClauseStart && !next.is("sure"))
}

// matchSelfCorrection reduces "wheat, no sorry, corn" to its second entity.
func matchSelfCorrection(tokens tokenList, start int) (token, int) {
	if tokens[start].entity == nil {
		return token{}, 0
	}
	end := tokens.skipWords(start+1, ",", "-", "no", "sorry", "wait", "actually", "i", "mean", "meant", "make", "that", "rather", "uh", "um", "er")
	hasMarker := slices.ContainsFunc(tokens[start+1:end], func(t token) bool { return t.is("no", "sorry", "actually", "mean", "meant") })
	if !hasMarker || tokens.at(end).text != tokens[start].text {
		return token{}, 0
	}
	return tokens[end], end + 1
}

// isNegatedAt detects the "below" of "will not fall below".
func isNegatedAt(tokens tokenList, index int) bool {
	return tokens.at(index-1).is("not", "no", "never") || tokens.at(index-2).is("not", "never")
}
