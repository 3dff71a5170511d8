package answer

import (
	"cmp"
	"context"
	"fmt"
	"math"

	"sheaf/server/internal/analysis"
	"sheaf/server/internal/oapi"
)

// minOutcomeCount is the number of outcomes below which a track record says too little.
const minOutcomeCount = 8

// trackRecord is a commodity's accuracy at one horizon.
type trackRecord struct {
	subject
	oapi.HorizonAccuracy
	backfilledCount, withdrawnCount int
}

func (c *composer) composeAccuracy(ctx context.Context) error {
	horizonWeeks := cmp.Or(c.query.HorizonWeeks, analysis.PathChangeWeeks)
	var records []trackRecord
	for _, s := range c.subjects {
		accuracy, err := c.Market.GetForecastAccuracy(ctx, c.principal, s.Code)
		if err != nil {
			return err
		}
		for _, horizon := range accuracy.Horizons {
			records = append(records, trackRecord{s, horizon, accuracy.BackfilledCount, accuracy.WithdrawnCount})
		}
	}
	if len(records) > 0 {
		horizonWeeks = sortDescending(records, func(r trackRecord) float64 { return -math.Abs(float64(r.HorizonWeeks - horizonWeeks)) })[0].HorizonWeeks
	}
	c.addNearestHorizon("track record", horizonWeeks)
	records = filterSlice(records, func(r trackRecord) bool { return r.HorizonWeeks == horizonWeeks && r.OutcomeCount >= minOutcomeCount })

	switch len(records) {
	case 0:
		c.addSentence("There are too few past %d-week forecasts for %s to judge: it takes at least %d with a known outcome.",
			horizonWeeks, c.describeScope(), minOutcomeCount)
		c.addAccuracySource(c.subjects[0])
	case 1:
		c.describeTrackRecord(records[0])
	default:
		c.compareTrackRecords(records)
	}
	c.addRecordCaveats(records)
	if s := c.subjects[0]; s.hasForecast() {
		for _, weeks := range filterSlice(s.forecast.Horizons, func(weeks int) bool { return weeks != horizonWeeks }) {
			c.addSuggestions("And at " + formatCount(weeks, "week") + "?")
		}
	}
	return nil
}

func (c *composer) describeTrackRecord(r trackRecord) {
	c.addSentence("The %d-week %s forecasts missed the price by %s on average, %s the %s of assuming no change.",
		r.HorizonWeeks, r.getInlineName(), emphasize(c.FormatPercent(*r.MapePct)),
		selectBySign(r.getAdvantage(), "better than", "worse than", "the same as"), emphasize(c.FormatPercent(*r.NaiveMapePct)))
	c.addSentence("The price ended inside the 80%% range %s times, and inside the 50%% range %d times.",
		emphasize(fmt.Sprintf("%d of %d", r.P10P90CoverageCount, r.OutcomeCount)), r.P25P75CoverageCount)

	var actuals, medians analysis.Series
	for _, outcome := range r.Outcomes {
		actuals = append(actuals, analysis.Observation{Date: outcome.TargetDate, Value: outcome.Actual})
		medians = append(medians, analysis.Observation{Date: outcome.TargetDate, Value: outcome.P50})
	}
	c.answer.Chart = newPriceChart(r.Name+" forecasts and outcomes", r.subject, newLine("Actual", oapi.ChartSeriesRoleHistory, actuals),
		newLine("Forecast "+formatCount(r.HorizonWeeks, "week")+" before", oapi.ChartSeriesRoleMedian, medians))
	c.addAccuracySource(r.subject)
}

func (c *composer) compareTrackRecords(records []trackRecord) {
	records = sortDescending(records, func(r trackRecord) float64 { return -*r.MapePct })
	var betterCount, insideCount, outcomeCount int
	for _, r := range records {
		insideCount, outcomeCount = insideCount+r.P10P90CoverageCount, outcomeCount+r.OutcomeCount
		if r.getAdvantage() > 0 {
			betterCount++
		}
	}
	describeError := func(r trackRecord) string {
		c.addAccuracySource(r.subject)
		return fmt.Sprintf("%s (%s, against %s for no change)", r.getInlineName(), c.FormatPercent(*r.MapePct), c.FormatPercent(*r.NaiveMapePct))
	}
	c.addSentence("The %d-week forecasts had a smaller average error than assuming no change in %s markets.",
		records[0].HorizonWeeks, emphasize(fmt.Sprintf("%d of %d", betterCount, len(records))))
	c.addSentence("The error was lowest for %s and highest for %s.", describeError(records[0]), describeError(getLast(records)))
	c.addSentence("Prices ended inside the 80%% range %s times.",
		emphasize(c.FormatNumber(float64(insideCount), 0)+" of "+c.FormatNumber(float64(outcomeCount), 0)))
	c.answer.Chart = newPercentBarChart("Average error, "+formatCount(records[0].HorizonWeeks, "week"),
		mapSlice(records, func(r trackRecord) oapi.ChartPoint { return oapi.ChartPoint{X: r.Name, Y: *r.MapePct} }))
}

// getAdvantage is positive if the forecasts' displayed error is below that of assuming no change.
func (r trackRecord) getAdvantage() float64 {
	return analysis.ComputeDifference(*r.MapePct, *r.NaiveMapePct, 1)
}

func (c *composer) addRecordCaveats(records []trackRecord) {
	var backfilledCount, withdrawnCount int
	for _, r := range records {
		backfilledCount, withdrawnCount = backfilledCount+r.backfilledCount, withdrawnCount+r.withdrawnCount
	}
	var clauses []string
	if backfilledCount > 0 {
		clauses = append(clauses, appendVerb(formatCount(backfilledCount, "forecast"), "was", "were")+" back-filled (published over a week late)")
	}
	if withdrawnCount > 0 {
		clauses = append(clauses, appendVerb(formatCount(withdrawnCount, "withdrawn forecast"), "is", "are")+" left out")
	}
	if len(clauses) > 0 {
		c.addSentence("Across the whole record, %s.", joinList(clauses))
	}
}

func (c *composer) addAccuracySource(s subject) {
	c.addSource(oapi.AnswerSource{Kind: oapi.AnswerSourceKindAccuracy, CommodityCode: &s.Code, Label: s.Name + " track record"})
}
