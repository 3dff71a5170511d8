package answer

import (
	"context"
	"strings"

	"github.com/shopspring/decimal"

	"sheaf/server/internal/analysis"
	"sheaf/server/internal/assistant/interpret"
	"sheaf/server/internal/calendar"
)

func (c *composer) composeHistory(ctx context.Context) error {
	if len(c.subjects) > 1 {
		return c.comparePastPrices(ctx)
	}
	s, period := c.subjects[0], c.getPastPeriod()
	series, err := c.loadPrices(ctx, s, period.Start)
	if err != nil {
		return err
	}
	c.addForecastSources(s)
	c.addSuggestions(questionForecast, questionNews)
	if period.IsSingleDay() {
		c.addLabelDetail(c.formatPeriod(period))
		c.describePriceOn(s, series, period.Start)
		return nil
	}
	move, isFound := c.findPriceMove(s, series, period)
	if !isFound {
		c.addLabelDetail(c.formatPeriod(period))
		c.describeMissingPrice(s, series, period)
		return nil
	}

	c.setHistoryChart(s, move.prices)
	c.describePeriod(move, period, getLast(series))
	return nil
}

func (c *composer) describePeriod(move priceMove, period interpret.Period, latest analysis.Observation) {
	isOngoing := period.Contains(c.today)
	var opening string
	if isOngoing {
		opening = "Since " + c.formatDate(move.prices[0].Date)
	} else {
		opening = "For " + c.formatPeriod(period)
	}
	c.addLabelDetail(strings.TrimPrefix(opening, "For "))
	s, criterion := move.subject, c.query.Criterion
	low, high := findExtremes(move.prices)

	switch {
	case len(move.prices) == 1:
		c.addSentence("%s, the only %s price is %s.", opening, s.getInlineName(), c.formatKeyObservation(low, s))
		c.addChangeSince(s, low, latest)
	case criterion == interpret.CriterionExtremes:
		c.addSentence("%s, the high for %s was %s, and the low %s.",
			opening, s.getInlineName(), c.formatKeyObservation(high, s), c.formatKeyObservation(low, s))
		distance := c.describeChange(analysis.ComputeChangePct(high.Value, latest.Value), "up", "down", "unchanged")
		c.addSentence("The latest price, %s, is %s from that high.", c.formatObservation(latest, s), distance)
	case criterion == interpret.CriterionAverage, !isOngoing && criterion != interpret.CriterionMovement:
		c.addSentence("%s, the %d published %s prices average %s.",
			opening, len(move.prices), s.getInlineName(), c.formatKeyPrice(computeAverage(move.prices), s))
		c.addPriceMove("The price", move)
	default:
		c.addPriceMove(s.Name, move)
	}
	if len(move.prices) > 2 && criterion != interpret.CriterionExtremes {
		c.addSentence("The high was %s, and the low %s.", c.formatObservation(high, s), c.formatObservation(low, s))
	}
}

func (c *composer) describePriceOn(s subject, series analysis.Series, date calendar.Date) {
	price, isFound := series.FindPriceOn(date)
	if !isFound {
		c.describeMissingPrice(s, series, interpret.Period{Start: date, End: date})
		return
	}
	qualifier := ""
	if price.Date != date {
		qualifier = ", the last price before " + c.formatDate(date)
	}
	c.addSentence("%s %s%s.", appendVerb(s.Name, "was", "were"), c.formatKeyObservation(price, s), qualifier)
	c.addChangeSince(s, price, getLast(series))
	c.setHistoryChart(s, series.SelectRange(price.Date, getLast(series).Date))
}

func (c *composer) describeMissingPrice(s subject, series analysis.Series, period interpret.Period) {
	c.addSentence("There is no %s price for %s.", s.getInlineName(), c.formatPeriod(period))
	if next, isFound := series.FindNext(period.End); isFound {
		c.addSentence("The first one after that was %s.", c.formatKeyObservation(next, s))
	} else if len(series) > 0 {
		c.addSentence("The latest one was %s.", c.formatKeyObservation(getLast(series), s))
	}
}

func (c *composer) addChangeSince(s subject, base, latest analysis.Observation) {
	if latest.Date.After(base.Date) {
		change := c.describeChange(analysis.ComputeChangePct(base.Value, latest.Value), "up", "down", "unchanged")
		c.addSentence("The latest price, %s, is %s since then.", c.formatObservation(latest, s), change)
	}
}

func (c *composer) addPriceMove(noun string, move priceMove) {
	c.addSentence("%s %s from %s to %s.", noun, c.describeChange(move.changePct, "rose", "fell", "ended flat, going"),
		c.formatObservation(move.prices[0], move.subject), c.formatKeyObservation(getLast(move.prices), move.subject))
}

func computeAverage(prices analysis.Series) float64 {
	values := mapSlice(prices, func(price analysis.Observation) decimal.Decimal { return decimal.NewFromFloat(price.Value) })
	return decimal.Avg(values[0], values[1:]...).InexactFloat64()
}
