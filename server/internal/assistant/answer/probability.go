package answer

import (
	"context"
	"fmt"
	"slices"

	"sheaf/server/internal/analysis"
	"sheaf/server/internal/oapi"
)

func (c *composer) composeProbability(ctx context.Context) error {
	s := c.subjects[0]
	level, isResolved, err := c.resolveLevel(ctx, s)
	if err != nil || !isResolved {
		return err
	}
	c.addLabelDetail(capitalize(c.getOperator()) + " " + level.priceText)

	var targets []target
	if c.hasTime() {
		targets = []target{c.selectTarget()}
	} else {
		targets = mapSlice(slices.Sorted(slices.Values(s.forecast.Horizons)), func(weeks int) target { return c.findTarget(s, weeks) })
	}
	last := getLast(targets)
	c.addSentence("The chance that %s %s %s%s is %s.",
		appendVerb(s.getInlineName(), "is", "are"), c.getOperator(), level.priceText, level.origin, c.describeChances(targets, level.price))
	c.addSentence("The median for %s is %s, with an 80%% range of %s.",
		c.formatDate(last.Date), c.FormatPrice(last.P50, s.Commodity), c.formatRange(last))
	c.addSentence("This is the chance on the date itself, not of touching that price before it.")
	c.addAgeWarning()

	c.answer.Chart = newFanChart(s, last.Date)
	c.addReferenceLine(level.priceText, level.price, last)
	c.addForecastSources(s)
	if c.hasTime() {
		c.suggestOtherHorizons(s.forecast, last.Date)
	}
	c.addSuggestions(questionDrivers, questionAccuracy)
	return nil
}

func (c *composer) describeChances(targets []target, price float64) string {
	getChance := func(t target) string { return formatChance(t.Point, price, c.query.Threshold.IsBelow) }
	if chances := slices.Compact(mapSlice(targets, getChance)); len(chances) == 1 {
		return chances[0] + " on " + joinList(mapSlice(targets, func(t target) string { return c.formatDate(t.Date) }))
	}
	return joinList(mapSlice(targets, func(t target) string { return getChance(t) + " on " + c.formatDate(t.Date) }))
}

func (c *composer) getOperator() string {
	if c.query.Threshold.IsBelow {
		return "below"
	}
	return "above"
}

// formatChance returns "**about 35%**".
func formatChance(point analysis.Point, price float64, isBelow bool) string {
	probability := analysis.ComputeProbabilityAbove(point, price)
	if isBelow {
		probability = analysis.ComputeProbabilityBelow(point, price)
	}
	return emphasize(fmt.Sprintf("%s %d%%", probability.Qualifier, probability.Percent))
}

// addReferenceLine draws price across the forecast in the fan chart, unless it
// is so far away that it would flatten the fan.
func (c *composer) addReferenceLine(name string, price float64, t target) {
	if !analysis.IsOutlier(t.P50, price) {
		line := analysis.Series{{Date: t.forecast.LastPriceDate, Value: price}, {Date: t.Date, Value: price}}
		c.answer.Chart.Series = append(c.answer.Chart.Series, newLine(name, oapi.ChartSeriesRoleReference, line))
	}
}
