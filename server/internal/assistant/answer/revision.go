package answer

import (
	"cmp"
	"context"
	"math"

	"sheaf/server/internal/analysis"
	"sheaf/server/internal/format"
	"sheaf/server/internal/oapi"
)

func (c *composer) composeRevision(context.Context) error {
	revised := filterSlice(c.subjects, func(s subject) bool { return s.forecast.Revision != nil && len(s.forecast.Revision.Changes) > 0 })
	switch {
	case len(revised) == 0:
		c.addSentence("There is no earlier forecast for %s that covers the same dates, so there is nothing to compare.", c.describeScope())
		c.addForecastSources(c.subjects...)
		c.addSuggestions(questionNews)
	case len(revised) == 1:
		c.describeRevision(revised[0])
	default:
		c.rankRevisions(revised)
	}
	return nil
}

func (c *composer) describeRevision(s subject) {
	revision := s.forecast.Revision
	change := c.findMedianChange(s)
	c.addNearestHorizon("comparison", change.HorizonWeeks)
	c.addSentence("Since the %s forecast of %s, the median for %s %s from %s to %s.",
		s.getInlineName(), c.formatDate(revision.PreviousAsOfDate), c.formatDate(change.Date),
		c.describeChange(change.ChangePct, "has been raised", "has been cut", "has hardly moved, going"),
		c.FormatPrice(change.PreviousP50, s.Commodity), c.formatKeyPrice(change.P50, s))
	others := mapSlice(filterSlice(revision.Changes, func(other oapi.MedianChange) bool { return other != change }), func(other oapi.MedianChange) string {
		return c.FormatSignedPercent(other.ChangePct) + " at " + formatCount(other.HorizonWeeks, "week")
	})
	if len(others) > 0 {
		c.addSentence("The change is %s.", joinList(others))
	}
	c.addLargestDriverChange(revision.DriverChanges)

	c.answer.Chart = newPriceChart(s.Name+" median, latest and previous", s,
		newLine("Forecast of "+format.ShortDate(s.forecast.AsOfDate), oapi.ChartSeriesRoleMedian, convertPath(s.forecast.Path)),
		newLine("Forecast of "+format.ShortDate(revision.PreviousAsOfDate), oapi.ChartSeriesRoleReference, convertPath(revision.PreviousPath)))
	c.addForecastSources(s)
	c.answer.Context.SubjectCode = s.Code
	c.addSuggestions(questionDrivers, questionNews, questionAccuracy)
}

// findMedianChange returns the change nearest to the query's horizon or date.
func (c *composer) findMedianChange(s subject) oapi.MedianChange {
	date := c.findTarget(s, analysis.PathChangeWeeks).Date
	return sortDescending(s.forecast.Revision.Changes, func(change oapi.MedianChange) float64 {
		return -math.Abs(float64(change.Date.DaysSince(date)))
	})[0]
}

func (c *composer) addLargestDriverChange(changes []oapi.DriverChange) {
	if len(changes) == 0 {
		c.addSentence("The drivers are unchanged.")
		return
	}
	getContributions := func(change oapi.DriverChange) (previous, current float64) {
		return *cmp.Or(change.PreviousContribution, new(0.0)), *cmp.Or(change.Contribution, new(0.0))
	}
	largest := sortDescending(changes, func(change oapi.DriverChange) float64 {
		previous, current := getContributions(change)
		return math.Abs(current - previous)
	})[0]
	previous, current := getContributions(largest)
	switch largest.Kind {
	case oapi.DriverChangeKindAdded:
		c.addSentence("%s new among the drivers, at %s.", appendVerb(largest.Name, "is", "are"), c.formatContribution(current))
	case oapi.DriverChangeKindRemoved:
		c.addSentence("%s no longer among the drivers.", appendVerb(largest.Name, "is", "are"))
	default:
		c.addSentence("%s changed most among the drivers, from %s to %s.", largest.Name, c.formatContribution(previous), c.formatContribution(current))
	}
}

func (c *composer) rankRevisions(subjects []subject) {
	entries := sortDescending(mapSlice(subjects, func(s subject) rankingEntry {
		change := c.findMedianChange(s)
		return rankingEntry{s, change.ChangePct, "to " + c.FormatPriceWithUnit(change.P50, s.Commodity) + " for " + c.formatDate(change.Date)}
	}), func(entry rankingEntry) float64 { return math.Abs(entry.valuePct) })
	horizon := formatCount(c.findMedianChange(entries[0].subject).HorizonWeeks, "week")
	c.addLabelDetail(horizon)
	c.addSentence("Against the previous forecasts, the median at %s is higher in %s and lower in %s.",
		horizon, emphasize(formatCount(countEntries(entries, 1), "market")), emphasize(formatCount(countEntries(entries, -1), "market")))
	c.addSentence("%s changed most: %s %s.", entries[0].Name, emphasize(c.FormatSignedPercent(entries[0].valuePct)), entries[0].detail)
	c.addRunnersUp(entries, c.FormatSignedPercent)
	c.setRanking("Change in the median, "+horizon, entries)
	c.addSuggestions("What changed for " + entries[0].getInlineName() + "?")
}
