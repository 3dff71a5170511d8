package answer

import (
	"cmp"
	"context"
	"slices"

	"sheaf/server/internal/analysis"
	"sheaf/server/internal/assistant/interpret"
	"sheaf/server/internal/calendar"
	"sheaf/server/internal/oapi"
)

const defaultHistoryWeeks = 52

// loadPrices returns the prices that can apply to dates from startDate on. The
// forecast supplies them if there is no price series, and its last price if
// that is newer than the series.
func (c *composer) loadPrices(ctx context.Context, s subject, startDate calendar.Date) (analysis.Series, error) {
	// The provider's date can be one day ahead of today, which is in UTC.
	from, to := startDate.AddDays(-analysis.MaxPriceAgeDays), c.today.AddDays(1)
	series, err := c.Market.GetPriceSeries(ctx, c.principal, s.Code, from, to)
	if err != nil || !s.hasForecast() {
		return series, err
	}
	if len(series) == 0 {
		series = s.getHistory()
	}
	if len(series) == 0 || getLast(series).Date.Before(s.forecast.LastPriceDate) {
		series = append(slices.Clone(series), s.getLastPrice())
	}
	return series.SelectRange(from, to), nil
}

func (s subject) getLastPrice() analysis.Observation {
	return analysis.Observation{Date: s.forecast.LastPriceDate, Value: s.forecast.LastPrice}
}

// getPastPeriod returns the query's period, by default the last 52 weeks.
func (c *composer) getPastPeriod() interpret.Period {
	if c.query.Period != nil {
		return *c.query.Period
	}
	return interpret.Period{Start: c.today.AddWeeks(-defaultHistoryWeeks), End: c.today}
}

// priceMove is the development of a price over a period.
type priceMove struct {
	subject
	// prices has at least one observation.
	prices    analysis.Series
	changePct float64
}

// findPriceMove reports false if period has no price. A period that reaches
// today starts with the price that applied on its first day.
func (c *composer) findPriceMove(s subject, series analysis.Series, period interpret.Period) (priceMove, bool) {
	if opening, isFound := series.FindPriceOn(period.Start); isFound && period.Contains(c.today) {
		period.Start = opening.Date
	}
	prices := series.SelectRange(period.Start, period.End)
	if len(prices) == 0 {
		return priceMove{}, false
	}
	return priceMove{s, prices, analysis.ComputeChangePct(prices[0].Value, getLast(prices).Value)}, true
}

// loadPriceMoves returns the subjects' moves over the query's period, or since
// its one date. It names the subjects that have fewer than two prices.
func (c *composer) loadPriceMoves(ctx context.Context) ([]priceMove, interpret.Period, error) {
	period := c.getPastPeriod()
	if period.IsSingleDay() || period.Contains(c.today) {
		period.End = c.today
	}
	c.addLabelDetail(c.formatPeriod(period))
	var moves []priceMove
	var missing []subject
	for _, s := range c.subjects {
		series, err := c.loadPrices(ctx, s, period.Start)
		if err != nil {
			return nil, period, err
		}
		if move, _ := c.findPriceMove(s, series, period); len(move.prices) > 1 {
			moves = append(moves, move)
		} else {
			missing = append(missing, s)
		}
	}
	if len(moves) == 0 {
		c.addSentence("There are too few prices for %s in that period (%s).", c.describeScope(), c.formatPeriod(period))
	} else if len(missing) > 0 {
		c.addSentence("There are too few prices for %s in that period.", joinNames(missing))
	}
	return moves, period, nil
}

// findExtremes requires at least one observation.
func findExtremes(series analysis.Series) (low, high analysis.Observation) {
	compareValues := func(a, b analysis.Observation) int { return cmp.Compare(a.Value, b.Value) }
	return slices.MinFunc(series, compareValues), slices.MaxFunc(series, compareValues)
}

// formatObservation returns "204.19 on 8 January".
func (c *composer) formatObservation(observation analysis.Observation, s subject) string {
	return c.FormatPrice(observation.Value, s.Commodity) + " on " + c.formatDate(observation.Date)
}

// formatKeyObservation returns "**204.19 EUR/t** on 8 January".
func (c *composer) formatKeyObservation(observation analysis.Observation, s subject) string {
	return c.formatKeyPrice(observation.Value, s) + " on " + c.formatDate(observation.Date)
}

func (c *composer) setHistoryChart(s subject, prices analysis.Series) {
	if len(prices) > 1 {
		c.answer.Chart = newPriceChart(s.Name+" price history", s, newLine("History", oapi.ChartSeriesRoleHistory, downsamplePrices(prices)))
	}
}

// downsamplePrices reduces a long series to its first price and then one a week.
func downsamplePrices(prices analysis.Series) analysis.Series {
	const maxDailyPointCount = 400
	if len(prices) <= maxDailyPointCount {
		return prices
	}
	return slices.Concat(prices[:1], prices[1:].SampleWeekly())
}
