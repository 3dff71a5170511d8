package answer

import "context"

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
	budgetClause := ""
	if budget != nil {
		budgetClause = ", and above your budget of " + c.FormatPrice(budget.Price, t.Commodity) + " it is " + formatChance(t.Point, budget.Price, false)
		c.addReferenceLine("Your budget", budget.Price, t)
	}
	c.addSentence("The chance of being above the last price of %s on that date is %s%s.",
		c.FormatPrice(t.forecast.LastPrice, t.Commodity), formatChance(t.Point, t.forecast.LastPrice, false), budgetClause)
	c.addLeadingDriver(t)
	c.addAgeWarning()
	c.addForecastSources(t.subject)
	c.suggestOtherHorizons(t.forecast, t.Date)
	c.addSuggestions(questionAccuracy, questionKeyDates)
	return nil
}
