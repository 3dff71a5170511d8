package answer

import (
	"context"
	"math"
	"slices"

	"sheaf/server/internal/account"
	"sheaf/server/internal/analysis"
	"sheaf/server/internal/market"
	"sheaf/server/internal/oapi"
)

func (c *composer) composeReaction(ctx context.Context) error {
	s := c.subjects[0]
	driverNames := mapSlice(filterSlice(s.forecast.Drivers, canShock), getDriverName)
	if !c.requireDriver(s, driverNames) || !c.requireShock() {
		return nil
	}
	result, err := c.Market.ComputeReaction(ctx, c.principal, oapi.ReactionRequest{
		CommodityCode: s.Code, Driver: c.query.Driver, ShockPct: *c.query.ShockPct,
	})
	if err != nil {
		return err
	}
	c.addLabelDetail(result.Driver + " " + c.formatShock(result.ShockPct))
	t := c.selectTarget()
	shock := analysis.Shock{Percent: result.ShockPct, Elasticity: result.Elasticity, HalfLifeWeeks: result.HalfLifeWeeks}
	effect := shock.ComputeEffect(t.P50, t.Date.DaysSince(s.forecast.AsOfDate), s.PriceDecimals)

	c.addSentence("If %s %s %s%%, %s would be at %s on %s instead of %s, a difference of %s (%s).",
		addArticle(formatInlineDriver(result.Driver)), selectBySign(result.ShockPct, "rose", "fell", "changed"),
		c.formatTypedNumber(math.Abs(result.ShockPct), 0), s.getInlineName(), c.formatKeyPrice(effect.Shifted, s), c.formatDate(t.Date),
		c.FormatPrice(effect.Baseline, s.Commodity), c.FormatSignedNumber(effect.Difference, s.PriceDecimals),
		emphasize(c.FormatSignedPercent(effect.DifferencePct)))
	c.addSentence("The effect builds toward %s, and half of it arrives within %s.",
		c.FormatSignedPercent(result.FullEffectPct), formatCount(int(math.Ceil(result.HalfLifeWeeks)), "week"))
	if c.result.HasSeveralShocks {
		c.addSentence("I test one lasting shock at a time, so this leaves out the other change that you named.")
	} else {
		c.addSentence("This assumes one lasting shock, with all else unchanged.")
	}
	c.addAgeWarning()

	baseline := s.getMedianUntil(t.Date)
	shifted := slices.Concat(baseline[:1], convertPath(result.Shifted).SelectRange(baseline[0].Date.AddDays(1), t.Date))
	c.answer.Chart = newPriceChart(s.Name+" with "+formatInlineDriver(result.Driver)+" "+c.formatShock(result.ShockPct), s,
		newLine("With shock", oapi.ChartSeriesRoleHighlight, shifted), newLine("Baseline", oapi.ChartSeriesRoleReference, baseline))
	c.addSource(oapi.AnswerSource{
		Kind: oapi.AnswerSourceKindReaction, Label: s.Name + " in the Reaction Lab",
		CommodityCode: &s.Code, Driver: &result.Driver, ShockPct: &result.ShockPct,
	})
	c.addForecastSources(s)
	c.addSuggestions("And " + c.formatShock(-result.ShockPct) + "?")
	for _, name := range takeFirst(filterSlice(driverNames, func(name string) bool { return name != result.Driver }), 2) {
		c.addSuggestions(name + " " + c.formatShock(result.ShockPct))
	}
	return nil
}

func canShock(driver oapi.Driver) bool {
	return driver.Elasticity != nil && driver.HalfLifeWeeks != nil
}

// requireDriver reports whether the query names one of driverNames, and otherwise asks for one.
func (c *composer) requireDriver(s subject, driverNames []string) bool {
	switch {
	case slices.Contains(driverNames, c.query.Driver):
		return true
	case len(driverNames) == 0:
		c.addSentence("Your provider hasn’t published how the %s price reacts to its drivers, so I can’t test a shock.", s.getInlineName())
		c.addSuggestions(questionForecast)
		return false
	case c.query.Driver != "":
		c.addSentence("Your provider hasn’t published how the %s price reacts to %s.", s.getInlineName(), formatInlineDriver(c.query.Driver))
	default:
		c.addUnmatchedDriver(s)
	}
	c.askQuestion("For "+s.getInlineName()+" I can change "+joinList(mapSlice(driverNames, formatInlineDriver))+". Which driver do you mean?", driverNames...)
	return false
}

// requireShock reports whether the query has a valid shock, and otherwise asks for one.
func (c *composer) requireShock() bool {
	shockPct, sign := c.query.ShockPct, c.query.ShockSign
	if shockPct != nil && math.Abs(*shockPct) <= market.MaxShockPct {
		return true
	}
	if shockPct != nil {
		sign = math.Copysign(1, *shockPct)
		c.addSentence("I can test a shock between %s and %s.", c.formatShock(-market.MaxShockPct), c.formatShock(market.MaxShockPct))
	}
	options := []float64{10, 20, -10, -20}
	if sign != 0 {
		options = []float64{10 * sign, 20 * sign, market.MaxShockPct * sign}
	}
	c.askQuestion("By how much should "+addArticle(formatInlineDriver(c.query.Driver))+" change?", mapSlice(options, c.formatShock)...)
	return false
}

func (c *composer) formatShock(shockPct float64) string {
	return selectBySign(shockPct, "+", "", "") + c.formatTypedNumber(shockPct, 0) + "%"
}

func (c *composer) suggestShock(driver oapi.Driver) {
	if canShock(driver) && c.principal.HasEntitlement(account.EntitlementReactionLab) {
		c.addSuggestions("What if " + appendVerb(addArticle(formatInlineDriver(driver.Name)), "rises", "rise") + " 10%?")
	}
}
