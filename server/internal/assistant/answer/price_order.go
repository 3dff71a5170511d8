package answer

import (
	"sheaf/server/internal/analysis"
	"sheaf/server/internal/assistant/interpret"
	"sheaf/server/internal/oapi"
)

// orderByPrice answers "which is cheaper?" with the last prices, or with the
// medians at the query's time. It converts them to the unit of the first subject.
func (c *composer) orderByPrice() {
	base, basis := c.subjects[0], "The last prices"
	prices := mapSlice(c.subjects, func(s subject) float64 { return s.forecast.LastPrice })
	if c.hasTime() {
		targets := c.selectTargets(analysis.PathChangeWeeks)
		basis, prices = "The median forecasts for "+c.formatDate(targets[0].Date), mapSlice(targets, func(t target) float64 { return t.P50 })
	}
	var bars []oapi.ChartPoint
	for index, s := range c.subjects {
		price, isConverted := analysis.ConvertPrice(analysis.Round(prices[index], s.PriceDecimals), s.Unit, base.Unit)
		if isConverted && s.Currency == base.Currency {
			bars = append(bars, oapi.ChartPoint{X: s.Name, Y: price})
		} else {
			c.addSentence("%s, which I can’t compare with %s.", s.describeQuotation(), base.formatUnit())
		}
	}
	sign, order := 1.0, "most to the least"
	if c.query.Criterion == interpret.CriterionLowestPrice {
		sign, order = -1, "least to the most"
	}
	bars = sortDescending(bars, func(bar oapi.ChartPoint) float64 { return sign * bar.Y })

	c.addSentence("%s, from the %s expensive:", basis, order)
	for _, bar := range bars {
		c.addListItem("%s: %s", bar.X, c.formatKeyPrice(bar.Y, base))
	}
	c.addAgeWarning()
	c.answer.Chart = newBarChart("Prices compared", base.PriceDecimals, bars)
	c.answer.Chart.Unit = new(base.formatUnit())
	c.addForecastSources(c.subjects...)
	c.addSuggestions(questionForecast)
}
