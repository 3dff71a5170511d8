package interpret

import (
	"slices"

	"sheaf/server/internal/oapi"
)

const (
	percentPlaceholder = "@percent"
	pricePlaceholder   = "@price"
	unitPlaceholder    = "@unit"
	volumePlaceholder  = "@volume"
)

type percentEntity numberEntity

type priceEntity struct {
	numberEntity
	unit     oapi.Unit
	currency string
}

var fractionPcts = map[string]float64{"half": 50, "third": 33.3, "quarter": 25, "fifth": 20, "tenth": 10, "twentieth": 5}

// matchPercent matches "10 %" and a fraction that states a change: "by a
// fifth", "a quarter lower".
func matchPercent(tokens tokenList, start int) (token, int) {
	number, isNumber := tokens[start].entity.(numberEntity)
	if isNumber && tokens.at(start+1).is("%") {
		if tokens.at(start - 1).hasConcept(numberPlaceholder) {
			number.sign = 0 // The hyphen of the range "10-15 %" is not a sign.
		}
		return newPlaceholder(percentPlaceholder, percentEntity(number)), start + 2
	}
	index, numerator := tokens.skipWords(start, "a"), 1.0
	if isNumber {
		index, numerator = start+1, number.value
	}
	pct, isFraction := fractionPcts[tokens.at(index).stem]
	previous, next := tokens.at(start-1), tokens.at(index+1)
	isChange := previous.is("by", "with") || previous.hasConcept("up", "down") || next.hasConcept("up", "down")
	isNeverDuration := index > start && !tokens.at(index).is("quarter", "quarters", "half")
	if !isFraction || !isChange && !isNeverDuration || next.is("from", "ahead", "out") {
		return token{}, 0
	}
	return newPlaceholder(percentPlaceholder, percentEntity{value: numerator * pct}), index + 1
}

// matchPrice matches a number that has a currency or a unit, or that follows a
// comparison. It also masks a volume ("500 tonnes") and a bare unit ("€/t"),
// so that neither is read as a price or as the driver "euro".
func (v *vocabulary) matchPrice(tokens tokenList, start int) (token, int) {
	var price priceEntity
	end := start
	readCurrency := func() {
		if currencies, next := v.currencies.matchStems(tokens, end); next > 0 {
			price.currency, end = currencies[0], next
		}
	}
	readCurrency()
	number, isNumber := tokens.at(end).entity.(numberEntity)
	if isNumber {
		price.numberEntity, end = number, end+1
		readCurrency()
		if cents, ok := tokens.at(end).entity.(numberEntity); ok && tokens.at(end-1).is("euro", "euros") && cents.value < 100 {
			price.value, end = roundDecimals(price.value+cents.value/100), end+1
		} else if tokens.at(end).is("cents", "cent", "ct") {
			price.value, end = roundDecimals(price.value/100), end+1
		}
	}
	unitStart := tokens.skipWords(end, "/", "per", "a", "the")
	hasPer := unitStart > end
	if units, next := v.units.matchStems(tokens, unitStart); next > 0 {
		price.unit, end = oapi.Unit(units[0]), next
	}

	switch {
	case !isNumber && price.unit != "", !isNumber && price.currency != "" && tokens.at(start-1).is("in", "many"):
		return newPlaceholder(unitPlaceholder, Quotation{price.unit, price.currency}), end
	case !isNumber, end == start+1 && price.value == 25 && tokens.at(end).is("december"): // "Over Christmas" is rewritten to "over 25 december".
		return token{}, 0
	case price.unit != "" && !hasPer && price.currency == "":
		return newPlaceholder(volumePlaceholder, nil), end
	case price.unit != "" || price.currency != "" || tokens.at(start-1).hasConcept("above", "below", "reach"):
		return newPlaceholder(pricePlaceholder, price), end
	default:
		return token{}, 0
	}
}

// newYearLikePriceMatcher keeps the 2000 of "will SMP drop to 2000" from being read as a year.
func newYearLikePriceMatcher(previousQuery Query) matcher {
	return func(tokens tokenList, start int) (token, int) {
		number, isNumber := tokens[start].entity.(numberEntity)
		if _, yearEnd := parseYear(tokens, start); !isNumber || yearEnd == 0 {
			return token{}, 0
		}
		previous, beforePrevious := tokens.at(start-1), tokens.at(start-2)
		isDate := previous.is("in", "by", "during", "since", "until", "before", "for", "from") || beforePrevious.is("end", "start") ||
			slices.ContainsFunc(tokens[max(0, start-4):start], func(t token) bool { return monthRanges[t.text].count > 0 })
		isLevel := previous.is("at") || previous.is("to") && beforePrevious.hasConcept("up", "down")
		expectsPrice := tokens.hasConcept("chance") || previousQuery.Intent == oapi.IntentProbability
		if !isLevel && (isDate || !expectsPrice) {
			return token{}, 0
		}
		return newPlaceholder(pricePlaceholder, priceEntity{numberEntity: number}), start + 1
	}
}

// matchGrade drops the fat or protein content of "gouda 48%", which is not a shock.
func matchGrade(tokens tokenList, start int) (token, int) {
	percent, isPercent := tokens.at(start + 1).entity.(percentEntity)
	if !isPercent || percent.sign != 0 || !isSubject(tokens[start]) ||
		tokens.hasConcept(driverPlaceholder, "up", "down", "above", "below", "continuation", "simulate") {
		return token{}, 0
	}
	return tokens[start], start + 2
}
