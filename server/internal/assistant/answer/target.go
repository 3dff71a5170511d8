package answer

import (
	"cmp"
	"fmt"
	"math"
	"slices"

	"sheaf/server/internal/analysis"
	"sheaf/server/internal/market"
)

// maxForecastAgeDays is the age beyond which an answer states the forecast's date.
const maxForecastAgeDays = 14

// target is the point of a forecast that a question asks about.
type target struct {
	subject
	analysis.Point
	changePct float64
	// label is the horizon or the date that was used, for the interpretation label.
	label string
	// caveat is a sentence that says why Point is not the requested one, or "".
	caveat string
}

func (t target) getChangePct() float64 { return t.changePct }

func (s subject) getLongestHorizon() int { return slices.Max(s.forecast.Horizons) }

func (c *composer) hasTime() bool { return c.query.HorizonWeeks > 0 || c.query.Period != nil }

// findTarget returns the point at the query's horizon or date, or else at
// defaultWeeks. If the forecast has none there, it returns the nearest one.
func (c *composer) findTarget(s subject, defaultWeeks int) target {
	forecast := market.ToAnalysisForecast(*s.forecast)
	weeks := cmp.Or(c.query.HorizonWeeks, defaultWeeks)
	date, label := forecast.AsOfDate.AddWeeks(weeks), formatCount(weeks, "week")
	requested := label + " ahead"
	if c.query.Period != nil && !c.query.IsPast {
		date, label = c.query.Period.SelectTargetDate(c.today), c.formatPeriod(*c.query.Period)
		requested = label
	}

	point, isExact := forecast.FindPointNear(date)
	if !isExact {
		point = sortDescending(forecast.Points, func(p analysis.Point) float64 { return -math.Abs(float64(p.Date.DaysSince(date))) })[0]
		label = c.formatDate(point.Date)
	}
	found := target{subject: s, Point: point, changePct: analysis.ComputeChangePct(forecast.LastPrice, point.P50), label: label}
	isInPeriod := c.query.Period != nil && c.query.Period.Contains(point.Date)
	isBeyondEnd := date.After(getLast(forecast.Points).Date)
	switch {
	case isExact || !c.hasTime() || isInPeriod && !isBeyondEnd:
	case isInPeriod:
		found.caveat = fmt.Sprintf("Part of that period is beyond the %s forecast, which ends on %s.", s.getInlineName(), label)
	case isBeyondEnd:
		found.caveat = fmt.Sprintf("%s is beyond the %s forecast, which ends on %s.", requested, s.getInlineName(), label)
	default:
		found.caveat = fmt.Sprintf("The %s forecast has no figure for %s; the nearest is for %s.", s.getInlineName(), requested, label)
	}
	return found
}

// selectTargets returns the target of each subject. It adds the first caveat to
// the text, and the horizon to the label.
func (c *composer) selectTargets(defaultWeeks int) []target {
	targets := mapSlice(c.subjects, func(s subject) target { return c.findTarget(s, defaultWeeks) })
	if inexact := findInSlice(targets, func(t target) bool { return t.caveat != "" }); inexact != nil {
		c.addSentence("%s", inexact.caveat)
	}
	c.addLabelDetail(targets[0].label)
	return targets
}

// selectTarget is selectTargets for one subject, by default at its longest horizon.
func (c *composer) selectTarget() target {
	return c.selectTargets(c.subjects[0].getLongestHorizon())[0]
}

// addNearestHorizon labels the answer with horizonWeeks, and says so if the query asks for another horizon.
func (c *composer) addNearestHorizon(noun string, horizonWeeks int) {
	label := formatCount(horizonWeeks, "week")
	c.addLabelDetail(label)
	if cmp.Or(c.query.HorizonWeeks, horizonWeeks) != horizonWeeks {
		c.addSentence("There is no %s at %s; the nearest is at %s.", noun, formatCount(c.query.HorizonWeeks, "week"), label)
	}
}

func (c *composer) formatRange(t target) string {
	return c.FormatPrice(t.P10, t.Commodity) + " to " + c.FormatPrice(t.P90, t.Commodity)
}

// addAgeWarning names the subjects whose latest forecast is old.
func (c *composer) addAgeWarning() {
	outdated := filterSlice(c.subjects, func(s subject) bool { return c.today.DaysSince(s.forecast.AsOfDate) > maxForecastAgeDays })
	if len(outdated) == 1 {
		c.addSentence("Note that the %s forecast dates from %s.", outdated[0].getInlineName(), c.formatDate(outdated[0].forecast.AsOfDate))
	} else if len(outdated) > 1 {
		c.addSentence("Note that %d of these forecasts are more than two weeks old.", len(outdated))
	}
}
