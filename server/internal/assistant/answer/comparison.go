package answer

import (
	"context"
	"math"
	"slices"

	"sheaf/server/internal/analysis"
	"sheaf/server/internal/assistant/interpret"
)

func (c *composer) composeComparison(ctx context.Context) error {
	if len(c.subjects) == 1 && !c.query.IsGroup && len(c.entitled) > 1 {
		others := filterSlice(c.entitled, func(other subject) bool { return other.Code != c.subjects[0].Code })
		c.askQuestion("Which market should I compare "+c.subjects[0].getInlineName()+" with?", mapSlice(others, subject.getName)...)
		return nil
	}
	if c.query.IsPast {
		return c.composeHistory(ctx)
	}
	if !c.keepSubjectsWithForecast() {
		return nil
	}
	if len(c.subjects) == 1 {
		return c.composeForecast(ctx)
	}
	if c.query.Criterion.IsPriceOrder() && !hasSpread(c.subjects) {
		c.orderByPrice()
		return nil
	}

	targets := c.selectTargets(slices.Min(mapSlice(c.subjects, subject.getLongestHorizon)))
	medians := mapSlice(targets, func(t target) analysis.Series { return t.getMedianUntil(t.Date) })
	c.answer.Chart = newComparisonChart(c.subjects, medians)
	switch {
	case !hasSpread(c.subjects):
		c.explainMissingSpread(c.subjects)
		c.addForecastMoves(targets)
	case c.asksForSpread():
		c.addForecastSpread(targets[0], targets[1])
		c.addForecastMoves(targets)
		c.setSpreadChart(c.subjects, mapSlice(c.subjects, subject.getRecentHistory), medians)
	default:
		c.addForecastMoves(targets)
		c.addForecastSpread(targets[0], targets[1])
		c.addSuggestions(questionSpread)
	}
	c.addAgeWarning()
	c.addForecastSources(c.subjects...)
	c.suggestOtherHorizons(targets[0].forecast, targets[0].Date)
	c.addSuggestions(questionDrivers)
	return nil
}

func (c *composer) asksForSpread() bool {
	return c.query.Criterion == interpret.CriterionSpread || c.query.Criterion.IsPriceOrder()
}

func (c *composer) addForecastMoves(targets []target) {
	if len(targets) == 2 {
		c.addOutlook(targets[0])
		c.addOutlook(targets[1])
		return
	}
	targets = sortDescending(targets, target.getChangePct)
	c.addSentence("The median forecasts, from the firmest to the softest:")
	for _, t := range targets {
		c.addListItem("%s: %s to %s by %s", t.Name, emphasize(c.FormatSignedPercent(t.changePct)),
			c.FormatPriceWithUnit(t.P50, t.Commodity), c.formatDate(t.Date))
	}
}

func (c *composer) addForecastSpread(first, second target) {
	c.addSentence("%s %s %s at the last prices, and forecast to be %s it on %s.",
		appendVerb(first.Name, "is", "are"), c.describeSpread(first.subject, first.forecast.LastPrice, second.forecast.LastPrice),
		second.getInlineName(), c.describeSpread(first.subject, first.P50, second.P50), c.formatDate(first.Date))
}

// describeSpread returns "**15.00 EUR/t** above".
func (c *composer) describeSpread(s subject, price, otherPrice float64) string {
	spread := analysis.ComputeDifference(otherPrice, price, s.PriceDecimals)
	size := c.formatKeyPrice(math.Abs(spread), s)
	return selectBySign(spread, size+" above", size+" below", "level with")
}

func (c *composer) explainMissingSpread(subjects []subject) {
	if c.asksForSpread() && len(subjects) == 2 {
		c.addSentence("%s quoted in %s and %s in %s, so I compare their changes instead of a spread.",
			appendVerb(subjects[0].Name, "is", "are"), subjects[0].formatUnit(), subjects[1].getInlineName(), subjects[1].formatUnit())
	}
}

func (c *composer) comparePastPrices(ctx context.Context) error {
	moves, _, err := c.loadPriceMoves(ctx)
	if err != nil || len(moves) == 0 {
		return err
	}
	subjects := mapSlice(moves, func(move priceMove) subject { return move.subject })
	histories := mapSlice(moves, func(move priceMove) analysis.Series { return downsamplePrices(move.prices) })
	c.answer.Chart = newComparisonChart(subjects, histories)
	if !hasSpread(subjects) {
		c.explainMissingSpread(subjects)
	} else if first, second := moves[0], moves[1]; c.asksForSpread() {
		c.addSentence("%s ended the period %s %s, after starting %s it.", first.Name,
			c.describeSpread(first.subject, getLast(first.prices).Value, getLast(second.prices).Value), second.getInlineName(),
			c.describeSpread(first.subject, first.prices[0].Value, second.prices[0].Value))
		c.setSpreadChart(subjects, histories, make([]analysis.Series, 2))
	}

	if len(moves) <= 2 {
		for _, move := range moves {
			c.addPriceMove(move.Name, move)
		}
	} else {
		c.addSentence("The price changes, from the firmest to the softest:")
		for _, move := range sortDescending(moves, func(move priceMove) float64 { return move.changePct }) {
			c.addListItem("%s: %s since %s, to %s", move.Name, emphasize(c.FormatSignedPercent(move.changePct)),
				c.formatDate(move.prices[0].Date), c.FormatPriceWithUnit(getLast(move.prices).Value, move.Commodity))
		}
	}
	c.addForecastSources(subjects...)
	c.addSuggestions(questionForecast, questionNews)
	return nil
}

func haveSameUnit(subjects []subject) bool {
	return !slices.ContainsFunc(subjects, func(s subject) bool { return s.formatUnit() != subjects[0].formatUnit() })
}

func hasSpread(subjects []subject) bool { return len(subjects) == 2 && haveSameUnit(subjects) }
