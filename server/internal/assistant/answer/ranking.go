package answer

import (
	"context"
	"math"

	"sheaf/server/internal/analysis"
	"sheaf/server/internal/assistant/interpret"
	"sheaf/server/internal/oapi"
)

const maxRunnerUpCount = 2

// rankingEntry is a commodity with the percentage by which it is ranked.
type rankingEntry struct {
	subject
	valuePct float64
	// detail follows the percentage in a sentence: "to 209.09 EUR/t by 9 July".
	detail string
}

func (c *composer) composeRanking(ctx context.Context) error {
	if c.query.IsPast {
		return c.rankPastChanges(ctx)
	}
	if !c.keepSubjectsWithForecast() {
		return nil
	}
	if len(c.subjects) == 1 {
		return c.composeForecast(ctx)
	}
	if c.query.Criterion.IsPriceOrder() {
		c.orderByPrice()
		return nil
	}
	targets := c.selectTargets(analysis.PathChangeWeeks)
	if c.ranksByWidth() {
		c.rankBandWidths(targets)
	} else {
		c.rankChanges("forecast ", "Forecast change, "+targets[0].label, mapSlice(targets, func(t target) rankingEntry {
			return rankingEntry{t.subject, t.changePct, "to " + c.FormatPriceWithUnit(t.P50, t.Commodity) + " by " + c.formatDate(t.Date)}
		}))
		c.addSuggestions(questionUncertain)
	}
	c.addAgeWarning()
	c.suggestOtherHorizons(targets[0].forecast, targets[0].Date)
	return nil
}

func (c *composer) rankPastChanges(ctx context.Context) error {
	moves, period, err := c.loadPriceMoves(ctx)
	if err != nil || len(moves) == 0 {
		return err
	}
	if c.ranksByWidth() {
		c.rankPriceRanges(moves, period)
		return nil
	}
	c.rankChanges("", "Price change, "+c.formatPeriod(period), mapSlice(moves, func(move priceMove) rankingEntry {
		closing := getLast(move.prices)
		return rankingEntry{move.subject, move.changePct, "from " + c.formatDate(move.prices[0].Date) +
			" to " + c.FormatPriceWithUnit(closing.Value, move.Commodity) + " on " + c.formatDate(closing.Date)}
	}))
	return nil
}

// rankChanges describes signed changes. nounPrefix precedes "rise" and "fall".
func (c *composer) rankChanges(nounPrefix, chartTitle string, entries []rankingEntry) {
	addLeader := func(entry rankingEntry, superlative string) {
		c.addSentence("%s the %s %s%s: %s %s.", appendVerb(entry.Name, "has", "have"), superlative, nounPrefix,
			selectBySign(entry.valuePct, "rise", "fall", "change"), emphasize(c.FormatSignedPercent(entry.valuePct)), entry.detail)
	}
	sign := 1.0
	if c.query.Criterion == interpret.CriterionFall {
		sign = -1
	}
	entries = sortDescending(entries, func(entry rankingEntry) float64 {
		if c.query.Criterion == interpret.CriterionMovement {
			return math.Abs(entry.valuePct)
		}
		return sign * entry.valuePct
	})
	first, last := entries[0], getLast(entries)

	switch {
	case c.query.Criterion == "":
		c.addSentence("These %s show %s and %s.", formatCount(len(entries), "market"),
			emphasize(formatCount(countEntries(entries, 1), nounPrefix+"rise")), emphasize(formatCount(countEntries(entries, -1), "fall")))
		addLeader(first, selectBySign(first.valuePct, "largest", "smallest", "smallest"))
		addLeader(last, selectBySign(last.valuePct, "smallest", "largest", "smallest"))
	case c.query.Criterion != interpret.CriterionMovement && first.valuePct*sign <= 0:
		c.addSentence("None of these markets has a %s%s.", nounPrefix, c.query.Criterion)
		addLeader(first, "smallest")
	default:
		addLeader(first, "largest")
		c.addRunnersUp(entries, c.FormatSignedPercent)
	}
	c.setRanking(chartTitle, entries)
	c.addSuggestions(selectBySign(sign, questionTopFaller, questionTopRiser, ""))
}

func (c *composer) ranksByWidth() bool {
	return c.query.Criterion == interpret.CriterionUncertainty || c.query.Criterion == interpret.CriterionStability
}

// sortByWidth returns entries with the "most" or the "least" wide one first.
func (c *composer) sortByWidth(entries []rankingEntry) (sorted []rankingEntry, adverb string) {
	sign, adverb := 1.0, "most"
	if c.query.Criterion == interpret.CriterionStability {
		sign, adverb = -1, "least"
	}
	return sortDescending(entries, func(entry rankingEntry) float64 { return sign * entry.valuePct }), adverb
}

func (c *composer) rankPriceRanges(moves []priceMove, period interpret.Period) {
	entries, adverb := c.sortByWidth(mapSlice(moves, func(move priceMove) rankingEntry {
		low, high := findExtremes(move.prices)
		detail := "its high of " + c.FormatPriceWithUnit(high.Value, move.Commodity) + " exceeded its low of " + c.FormatPrice(low.Value, move.Commodity)
		return rankingEntry{move.subject, analysis.ComputeChangePct(low.Value, high.Value), detail}
	}))
	c.addSentence("%s swung %s (%s): %s by %s.", entries[0].Name, adverb, c.formatPeriod(period), entries[0].detail, emphasize(c.FormatPercent(entries[0].valuePct)))
	c.addRunnersUp(entries, c.FormatPercent)
	c.setRanking("High over low, "+c.formatPeriod(period), entries)
}

func (c *composer) rankBandWidths(targets []target) {
	entries, adverb := c.sortByWidth(mapSlice(targets, func(t target) rankingEntry {
		widthPct := analysis.ComputeChangePct(t.P50, t.P50+t.P90-t.P10)
		return rankingEntry{t.subject, widthPct, "for " + c.formatDate(t.Date) + " is " + c.formatRange(t) + " " + t.formatUnit()}
	}))
	c.addSentence("%s the %s uncertain forecast: the 80%% range %s, a width of %s of the median.",
		appendVerb(entries[0].Name, "has", "have"), adverb, entries[0].detail, emphasize(c.FormatPercent(entries[0].valuePct)))
	c.addRunnersUp(entries, c.FormatPercent)
	c.setRanking("Width of the 80% range, "+targets[0].label, entries)
	c.addSuggestions(questionTopRiser)
}

func (c *composer) addRunnersUp(entries []rankingEntry, formatValue func(float64) string) {
	runnersUp := mapSlice(takeFirst(entries[1:], maxRunnerUpCount), func(entry rankingEntry) string {
		return entry.getInlineName() + " (" + formatValue(entry.valuePct) + ")"
	})
	if len(runnersUp) > 0 {
		c.addSentence("Next in line: %s.", joinList(runnersUp))
	}
}

// setRanking charts the sorted entries and makes the first the subject of follow-ups.
func (c *composer) setRanking(chartTitle string, entries []rankingEntry) {
	c.answer.Chart = newPercentBarChart(chartTitle, mapSlice(entries, func(entry rankingEntry) oapi.ChartPoint {
		return oapi.ChartPoint{X: entry.Name, Y: entry.valuePct}
	}))
	c.answer.Context.SubjectCode = entries[0].Code
	c.addForecastSources(entries[0].subject)
	c.addSuggestions("What drives " + entries[0].getInlineName() + "?")
}

// countEntries returns the number of entries whose value has the sign of sign.
func countEntries(entries []rankingEntry, sign float64) int {
	return len(filterSlice(entries, func(entry rankingEntry) bool { return entry.valuePct*sign > 0 }))
}
