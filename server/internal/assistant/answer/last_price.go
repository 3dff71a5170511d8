package answer

import (
	"context"
	"strings"

	"sheaf/server/internal/analysis"
)

const maxBenchmarkLength = 200

func (c *composer) composeLastPrice(ctx context.Context) error {
	c.addForecastSources(c.subjects...)
	if len(c.subjects) > 1 {
		return c.listLastPrices(ctx)
	}
	s := c.subjects[0]
	latest, isFound, err := c.findLatestPrice(ctx, s)
	if err != nil {
		return err
	}
	if !isFound {
		c.addSentence("There is no price for %s yet.", s.getInlineName())
		return nil
	}
	prices, err := c.loadPrices(ctx, s, latest.Date.AddWeeks(-chartHistoryWeeks))
	if err != nil {
		return err
	}

	c.addSentence("The last price of %s was %s.", s.getInlineName(), c.formatKeyObservation(latest, s))
	if previous, isFound := prices.FindLatest(latest.Date.AddWeeks(-1)); isFound {
		change := c.describeChange(analysis.ComputeChangePct(previous.Value, latest.Value), "up", "down", "unchanged")
		c.addSentence("That is %s from %s.", change, c.formatObservation(previous, s))
	}
	c.addQuotation(s, "last price", latest.Value)
	if s.hasForecast() && latest != s.getLastPrice() {
		c.addSentence("The latest forecast starts from %s.", c.formatObservation(s.getLastPrice(), s))
	}
	if s.Benchmark != "" {
		c.addOptionalSentence("Benchmark: %s.", strings.TrimSuffix(truncateText(s.Benchmark, maxBenchmarkLength), "."))
	}
	c.setHistoryChart(s, prices)
	c.addSuggestions(questionForecast, "And a year ago?", questionNews)
	return nil
}

func (c *composer) listLastPrices(ctx context.Context) error {
	c.addSentence("The last prices for %s:", c.describeScope())
	for _, s := range c.subjects {
		latest, isFound, err := c.findLatestPrice(ctx, s)
		if err != nil {
			return err
		}
		if isFound {
			c.addListItem("%s: %s", s.Name, c.formatKeyObservation(latest, s))
		} else {
			c.addListItem("%s: no price yet", s.Name)
		}
	}
	c.addSuggestions(questionTopRiser, questionNews)
	return nil
}

// findLatestPrice returns the forecast's last price, which the screens show,
// unless the price series has a newer one.
func (c *composer) findLatestPrice(ctx context.Context, s subject) (analysis.Observation, bool, error) {
	latest, isFound, err := c.Market.FindLatestPrice(ctx, c.principal, s.Code)
	if s.hasForecast() && (!isFound || !latest.Date.After(s.forecast.LastPriceDate)) {
		return s.getLastPrice(), true, err
	}
	return latest, isFound, err
}
