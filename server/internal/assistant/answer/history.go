package answer

import (
	"context"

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
	if period.Start == period.End {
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

	isOngoing := period.Contains(c.today)
	if isOngoing {
		c.addLabelDetail("Since " + c.formatDate(move.prices[0].Date))
	} else {
		c.addLabelDetail(c.formatPeriod(period))
	}
	c.setHistoryChart(s, move.prices)
	switch {
	case len(move.prices) == 1:
		c.addSentence("The only %s price in that period was %s.", s.getInlineName(), c.formatKeyObservation(move.prices[0], s))
		c.addChangeSince(s, move.prices[0], getLast(series))
	case c.query.Criterion == interpret.CriterionExtremes:
		c.addExtremes(move)
		c.addPriceMove(move)
	case c.query.Criterion == interpret.CriterionAverage, !isOngoing && c.query.Criterion != interpret.CriterionMovement:
		c.addAverage(move)
		c.addPriceMove(move)
		c.addExtremes(move)
	default:
		c.addPriceMove(move)
		if len(move.prices) > 2 {
			c.addExtremes(move)
		}
	}
	return nil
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

func (c *composer) addPriceMove(move priceMove) {
	c.addSentence("%s %s from %s to %s.", move.Name, c.describeChange(move.changePct, "rose", "fell", "ended flat, going"),
		c.formatObservation(move.prices[0], move.subject), c.formatKeyObservation(getLast(move.prices), move.subject))
}

func (c *composer) addExtremes(move priceMove) {
	low, high := findExtremes(move.prices)
	formatExtreme := c.formatObservation
	if c.query.Criterion == interpret.CriterionExtremes {
		formatExtreme = c.formatKeyObservation
	}
	c.addSentence("The high of the period was %s, and the low %s.", formatExtreme(high, move.subject), formatExtreme(low, move.subject))
}

func (c *composer) addAverage(move priceMove) {
	values := mapSlice(move.prices, func(price analysis.Observation) decimal.Decimal { return decimal.NewFromFloat(price.Value) })
	c.addSentence("%s averaged %s over the %s of that period.", move.Name,
		c.formatKeyPrice(decimal.Avg(values[0], values[1:]...).InexactFloat64(), move.subject), formatCount(len(values), "published price"))
}
