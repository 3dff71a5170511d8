package interpret

import (
	"cmp"
	"slices"

	"sheaf/server/internal/analysis"
	"sheaf/server/internal/oapi"
)

// resolveThreshold sets the price level of a probability question and its direction.
func (q *Query) resolveThreshold(parsed parsedText, inherited Query, market Market) {
	request := parsed.getRequest()
	isBelow, hasDirection := findThresholdDirection(parsed)
	percents := listEntities[percentEntity](request)
	price, hasPrice := findPrice(parsed)
	// A price level of one commodity means nothing for another.
	canInherit := len(inherited.CommodityCodes) != 1 || inherited.Threshold.Price == 0 ||
		slices.Equal(inherited.CommodityCodes, q.CommodityCodes) || request.hasConcept("same")

	switch {
	case request.hasWord("between") && !request.hasConcept("above", "below"):
		// A range is not a threshold, so the answer asks for one.
	case hasPrice:
		q.Threshold = newThreshold(price, market)
	case len(percents) > 0:
		isBelow, hasDirection = percents[0].sign < 0 || request.hasConcept("down") || isBelow && !request.hasConcept("up"), true
		q.Threshold.ChangePct = new(percents[0].value)
		if isBelow {
			q.Threshold.ChangePct = new(-percents[0].value)
		}
	case request.hasConcept("budget") && inherited.Threshold.Price == 0:
		q.Threshold.IsBudget = true
	case request.hasConcept("up", "down") && !request.hasConcept("above", "below"), hasDirection && request.hasConcept("now"):
		q.Threshold.ChangePct = new(0.0)
	case canInherit:
		q.Threshold = inherited.Threshold
	}
	switch {
	case hasDirection:
		q.Threshold.IsBelow = isBelow
	case inherited.Intent == oapi.IntentProbability && !request.hasConcept("reach"):
		q.Threshold.IsBelow = inherited.Threshold.IsBelow
	default:
		q.Threshold.IsBelow = isUnderLastPrice(q.Threshold, market) // "Will it hit 180?" from 200 asks about a fall.
	}
}

func isUnderLastPrice(threshold Threshold, market Market) bool {
	price, isConverted := analysis.ConvertPrice(threshold.Price, cmp.Or(threshold.Unit, market.Unit), market.Unit)
	return isConverted && price > 0 && price < market.LastPrice
}

// findMarket returns the first of markets whose code is in codes, or the zero Market.
func findMarket(markets []Market, codes []string) Market {
	if index := slices.IndexFunc(markets, func(m Market) bool { return slices.Contains(codes, m.Code) }); index >= 0 {
		return markets[index]
	}
	return Market{}
}

// findPrice prefers a price that follows a comparison, then any other price,
// then a bare number, in the highest-weighted segment that has one.
func findPrice(parsed parsedText) (priceEntity, bool) {
	tokens := parsed.findSegment(pricePlaceholder)
	for index, token := range tokens {
		if price, isPrice := token.entity.(priceEntity); isPrice && tokens.at(index-1).hasConcept("above", "below", "reach") {
			return price, price.value > 0
		}
	}
	if prices := listEntities[priceEntity](tokens); len(prices) > 0 {
		return prices[len(prices)-1], prices[len(prices)-1].value > 0
	}
	if numbers := listEntities[numberEntity](parsed.findSegment(numberPlaceholder)); len(numbers) > 0 {
		return priceEntity{numberEntity: numbers[0]}, numbers[0].value > 0
	}
	return priceEntity{}, false
}

func findThresholdDirection(parsed parsedText) (isBelow, isFound bool) {
	for _, segment := range parsed.segments {
		for _, concepts := range [][2]string{{"above", "below"}, {"up", "down"}} {
			for index, token := range segment.tokens {
				next := segment.tokens.at(segment.tokens.skipWords(index+1, "the", "next", "coming"))
				if token.hasConcept(concepts[:]...) && (!token.is("over") || !next.hasConcept(durationPlaceholder, datePlaceholder)) {
					return token.hasConcept(concepts[1]) != isNegatedAt(segment.tokens, index), true
				}
			}
		}
	}
	return false, false
}

// newThreshold decides whether "1.850" is 1850 or 1.85. The reading near the
// commodity's last price wins; otherwise a price per kg, lb or bu is the small one.
func newThreshold(price priceEntity, market Market) Threshold {
	unit := cmp.Or(price.unit, market.Unit)
	isPlausible := func(value float64) bool { return unit == market.Unit && !analysis.IsOutlier(market.LastPrice, value) }
	isSmallUnit := unit == oapi.UnitKg || unit == oapi.UnitLb || unit == oapi.UnitBu
	isDecimal := isPlausible(price.decimalValue) || isSmallUnit && !isPlausible(price.value)
	if isDecimal && price.decimalValue > 0 {
		price.value = price.decimalValue
	}
	return Threshold{Price: price.value, Unit: price.unit, Currency: price.currency}
}
