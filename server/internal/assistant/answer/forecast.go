package answer

import (
	"context"

	"sheaf/server/internal/analysis"
	"sheaf/server/internal/assistant/interpret"
)

// minTurnPct is how far the median must pass both its ends for a peak or a low to be named.
const minTurnPct = 1

func (c *composer) composeForecast(context.Context) error {
	t := c.selectTarget()
	turn := ""
	switch c.query.Criterion {
	case interpret.CriterionUncertainty:
		c.addQuantiles(t)
	case interpret.CriterionExtremes:
		c.addMedianExtremes(t)
		c.addOutlook(t)
	default:
		c.addOutlook(t)
		turn = c.describeTurn(t)
	}
	c.addQuotation(t.subject, "median", t.P50)
	c.addAgeWarning()
	c.addOptionalSentence("The last price was %s%s.", c.formatObservation(t.getLastPrice(), t.subject), turn)
	c.addLeadingDriver(t)
	c.answer.Chart = newFanChart(t.subject, t.Date)
	c.addForecastSources(t.subject)
	c.addSuggestions(questionDrivers)
	c.suggestComparison(t.subject)
	c.addSuggestions(questionRevision)
	return nil
}

func (c *composer) addOutlook(t target) {
	c.addSentence("%s forecast to %s by %s, with an 80%% range of %s.",
		appendVerb(t.Name, "is", "are"), c.describeMove(t), c.formatDate(t.Date), c.formatRange(t))
}

func (c *composer) addQuantiles(t target) {
	c.addSentence("On %s, %s an 80%% chance of being between %s (P10) and %s (P90), and a 50%% chance of being between %s (P25) and %s (P75).",
		c.formatDate(t.Date), appendVerb(t.getInlineName(), "has", "have"), emphasize(c.FormatPrice(t.P10, t.Commodity)),
		c.formatKeyPrice(t.P90, t.subject), c.FormatPrice(t.P25, t.Commodity), c.FormatPrice(t.P75, t.Commodity))
	c.addSentence("The median forecast is for the price to %s.", c.describeMove(t))
}

func (c *composer) addMedianExtremes(t target) {
	low, high := findExtremes(t.getMedianUntil(t.Date))
	c.addSentence("From the last price on, the %s median is highest at %s and lowest at %s.",
		t.getInlineName(), c.formatKeyObservation(high, t.subject), c.formatKeyObservation(low, t.subject))
}

// describeMove returns "rise **2.4%** to **209.09 EUR/t**".
func (c *composer) describeMove(t target) string {
	return c.describeChange(t.changePct, "rise", "fall", "be unchanged") +
		selectBySign(t.changePct, " to ", " to ", " at ") + c.formatKeyPrice(t.P50, t.subject)
}

// describeTurn returns a clause on the median's peak or low before the target, or "".
func (c *composer) describeTurn(t target) string {
	low, high := findExtremes(t.getMedianUntil(t.Date))
	switch {
	case analysis.ComputeChangePct(max(t.forecast.LastPrice, t.P50), high.Value) >= minTurnPct:
		return ", and the median peaks at " + c.formatObservation(high, t.subject)
	case analysis.ComputeChangePct(min(t.forecast.LastPrice, t.P50), low.Value) <= -minTurnPct:
		return ", and the median bottoms out at " + c.formatObservation(low, t.subject)
	default:
		return ""
	}
}

// addLeadingDriver names the strongest driver in the direction of the forecast.
func (c *composer) addLeadingDriver(t target) {
	if drivers := listDrivers(t.subject, t.changePct); len(drivers) > 0 {
		c.addOptionalSentence("%s the price %s most.", appendVerb(drivers[0].Name, "pushes", "push"), drivers[0].Direction)
	}
}
