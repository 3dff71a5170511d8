package answer

import (
	"context"
	"strings"

	"sheaf/server/internal/analysis"
)

const defaultAdviceWeeks = 12

func (c *composer) composeAdvice(ctx context.Context) error {
	c.addSentence("I can’t make that decision for you, but here are the facts.")
	if len(c.subjects) > 1 {
		return c.composeComparison(ctx)
	}
	t := c.selectTargets(defaultAdviceWeeks)[0]
	budget, err := c.findBudget(ctx, t.subject)
	if err != nil {
		return err
	}
	c.addOutlook(t)
	c.answer.Chart = newFanChart(t.subject, t.Date)

	describeChance := func(name string, price float64) string {
		return "above " + name + " of " + c.FormatPrice(price, t.Commodity) + " is " + formatChance(t.Point, price, false)
	}
	chances := []string{describeChance("the last price", t.forecast.LastPrice)}
	if price, isUsable := c.convertQuotedPrice(t.subject); isUsable {
		chances = append(chances, describeChance("your price", price))
		c.addReferenceLine("Your price", price, t)
	} else if budget != nil {
		chances = append(chances, describeChance("your budget", budget.Price))
		c.addReferenceLine("Your budget", budget.Price, t)
	}
	c.addSentence("On %s, the chance of being %s.", c.formatDate(t.Date), strings.Join(chances, ", and of being "))
	c.addAgeWarning()
	c.addLeadingDriver(t)
	c.addForecastSources(t.subject)
	c.suggestOtherHorizons(t.forecast, t.Date)
	c.addSuggestions(questionAccuracy, questionKeyDates)
	return nil
}

// convertQuotedPrice returns a number from the question, such as a supplier's
// offer, if it is a plausible price of s.
func (c *composer) convertQuotedPrice(s subject) (float64, bool) {
	price, isConverted := c.convertThreshold(s)
	return price, isConverted && !analysis.IsOutlier(s.forecast.LastPrice, price)
}
