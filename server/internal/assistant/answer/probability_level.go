package answer

import (
	"context"
	"math"
	"slices"

	"sheaf/server/internal/analysis"
	"sheaf/server/internal/format"
	"sheaf/server/internal/oapi"
)

// priceLevel is a threshold in the commodity's own unit and currency.
type priceLevel struct {
	price     float64
	priceText string
	// origin says how price was derived, as in " (7.20 EUR/kg)". It may be empty.
	origin string
}

// resolveLevel converts the query's threshold. If it cannot, it asks for
// another one and reports false.
func (c *composer) resolveLevel(ctx context.Context, s subject) (priceLevel, bool, error) {
	threshold := c.query.Threshold
	switch {
	case threshold.Price > 0:
		level, isResolved := c.resolveTypedPrice(s)
		return level, isResolved, nil
	case threshold.ChangePct != nil && *threshold.ChangePct > -100:
		changePct := *threshold.ChangePct
		size := c.formatTypedNumber(math.Abs(changePct), 0) + "%"
		origin := selectBySign(changePct, size+" over the last price", size+" under the last price", "the last price")
		return c.newDerivedLevel(s, analysis.Round(s.forecast.LastPrice*(1+changePct/100), chartDecimals), origin), true, nil
	case threshold.IsBudget:
		budget, err := c.findBudget(ctx, s)
		if err != nil {
			return priceLevel{}, false, err
		}
		if budget != nil {
			return c.newDerivedLevel(s, budget.Price, "your budget"), true, nil
		}
		c.addSentence("You haven’t set a budget price for %s.", s.getInlineName())
	}
	c.askForLevel(s)
	return priceLevel{}, false, nil
}

func (c *composer) resolveTypedPrice(s subject) (priceLevel, bool) {
	threshold := c.query.Threshold
	price, isConverted := c.convertThreshold(s)
	if !isConverted {
		c.askForLevel(s)
		return priceLevel{}, false
	}
	if unit, isFound := findIntendedUnit(threshold.Price, s); isFound && threshold.Unit == "" {
		c.addSentence("%s, and the last price was %s.", s.describeQuotation(), c.formatObservation(s.getLastPrice(), s))
		c.askQuestion("Which unit do you mean?", c.formatLevelOption(threshold.Price, s, unit), c.formatLevelOption(threshold.Price, s, s.Unit))
		return priceLevel{}, false
	}
	shownPrice, origin := price, ""
	if price != threshold.Price {
		shownPrice, origin = analysis.Round(price, s.PriceDecimals+1), " ("+c.formatTypedPrice(threshold.Price, s, threshold.Unit)+")"
	}
	return priceLevel{price, c.formatTypedNumber(shownPrice, s.PriceDecimals) + " " + s.formatUnit(), origin}, true
}

func (c *composer) newDerivedLevel(s subject, price float64, origin string) priceLevel {
	return priceLevel{price, c.FormatPriceWithUnit(price, s.Commodity), " (" + origin + ")"}
}

// findIntendedUnit returns the metric unit in which price is plausible, if it is
// implausible in the commodity's own: 7.20 for beef at 650 EUR/100 kg.
func findIntendedUnit(price float64, s subject) (oapi.Unit, bool) {
	for _, unit := range []oapi.Unit{s.Unit, oapi.UnitKg, oapi.UnitN100Kg, oapi.UnitT} {
		if converted, isConverted := analysis.ConvertPrice(price, unit, s.Unit); isConverted && !analysis.IsOutlier(s.forecast.LastPrice, converted) {
			return unit, unit != s.Unit
		}
	}
	return "", false
}

// askForLevel offers round prices near the last price, in the direction of the question.
func (c *composer) askForLevel(s subject) {
	step := 0.05
	if c.query.Threshold.IsBelow {
		step = -step
	}
	// Multiples of 5 in the third significant digit: 215, 4,250, 1.95.
	decimalCount := 1 - int(math.Floor(math.Log10(s.forecast.LastPrice)))
	options := mapSlice([]float64{1, 1 + step, 1 + 2*step}, func(factor float64) string {
		return c.formatLevelOption(analysis.Round(2*factor*s.forecast.LastPrice, decimalCount)/2, s, s.Unit)
	})
	c.askQuestion("Which price in "+s.formatUnit()+" should I check?", slices.Compact(options)...)
}

func (c *composer) formatLevelOption(price float64, s subject, unit oapi.Unit) string {
	return capitalize(c.getOperator()) + " " + c.formatTypedPrice(price, s, unit)
}

// formatTypedPrice returns "230 EUR/t" or "7.20 EUR/kg".
func (c *composer) formatTypedPrice(price float64, s subject, unit oapi.Unit) string {
	minDecimalCount := 2
	if price == math.Trunc(price) {
		minDecimalCount = 0
	}
	return c.formatTypedNumber(price, minDecimalCount) + " " + format.PriceUnit(s.Currency, unit)
}

// findBudget returns the user's budget for s, or nil.
func (c *composer) findBudget(ctx context.Context, s subject) (*oapi.Budget, error) {
	budgets, err := c.Market.ListBudgets(ctx, c.principal)
	return findInSlice(budgets, func(budget oapi.Budget) bool { return budget.CommodityCode == s.Code }), err
}
