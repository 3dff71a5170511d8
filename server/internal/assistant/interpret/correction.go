package interpret

// matchSelfCorrection reduces "the wheat, no sorry, the corn" to its second
// value. A bare number takes over the unit and currency of the price that it corrects.
func matchSelfCorrection(tokens tokenList, start int) (token, int) {
	original := tokens[start]
	index := findCorrection(tokens, start)
	if index == 0 {
		return token{}, 0
	}
	correction := tokens.at(index)
	price, isPrice := original.entity.(priceEntity)
	if number, isNumber := correction.entity.(numberEntity); isPrice && isNumber {
		price.numberEntity = number
		return newPlaceholder(pricePlaceholder, price), index + 1
	}
	if !canCorrect(original, correction) {
		return token{}, 0
	}
	return correction, index + 1
}

// findCorrection returns the index of the token that follows a marker such as
// "no, make that" after tokens[start], or 0 if there is no marker.
func findCorrection(tokens tokenList, start int) int {
	end := tokens.skipWords(start+1, ",", "-", "no", "sorry", "wait", "actually", "i", "mean", "meant",
		"make", "scratch", "that", "it", "or", "rather", "oops", "uh", "um", "er")
	// In "compare wheat, er, corn" a hesitation separates two subjects instead.
	isHesitation := tokens[start+1:end].hasWord("uh", "um", "er") && !tokens.hasConcept("compare", "spread") && !tokens[end:].hasWord("and")
	if !isHesitation && !tokens[start+1:end].hasWord("no", "sorry", "actually", "mean", "meant", "scratch", "rather", "oops") {
		return 0
	}
	if tokens.at(end).is("not") && tokens.at(end+1).text == tokens[start].text {
		end += 2 // "Cream, no, not cream, gouda" repeats the original.
	}
	return tokens.skipWords(end, ",", "the", "a", "in", "for", "with", "by", "on", "of", "versus")
}

// canCorrect reports whether both tokens are values of the same kind.
func canCorrect(original, correction token) bool {
	for _, concepts := range [][]string{{"up", "down"}, {"above", "below"}, {commodityPlaceholder, groupPlaceholder}} {
		if original.hasConcept(concepts...) && correction.hasConcept(concepts...) {
			return true
		}
	}
	if original.hasConcept(numberPlaceholder) {
		return correction.hasConcept(numberPlaceholder, pricePlaceholder, percentPlaceholder, durationPlaceholder, yearsPlaceholder)
	}
	return original.entity != nil && original.text == correction.text
}
