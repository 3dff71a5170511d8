package answer

import (
	"context"
	"math"
	"strings"

	"sheaf/server/internal/oapi"
)

const (
	contributionDecimals = 2
	maxNamedDriverCount  = 3
)

func (c *composer) composeDrivers(context.Context) error {
	c.addForecastSources(c.subjects...)
	c.addSuggestions(questionNews, questionRevision)
	if c.query.IsPast {
		c.addSentence("I have no reasons for past moves, only the drivers of the latest forecast.")
	}
	if len(c.subjects) > 1 {
		c.listStrongestDrivers()
		return nil
	}
	s := c.subjects[0]
	drivers := sortDrivers(s)
	if len(drivers) == 0 {
		c.addSentence("The %s forecast of %s names no drivers.", s.getInlineName(), c.formatDate(s.forecast.AsOfDate))
		return nil
	}

	c.addUnmatchedDriver(s)
	leading := drivers[0]
	if named := findInSlice(drivers, func(driver oapi.Driver) bool { return driver.Name == c.query.Driver }); named != nil {
		leading = *named
	}
	rank := ""
	if leading.Name == drivers[0].Name && len(drivers) > 1 {
		rank = ", the strongest of its " + formatCount(len(drivers), "driver")
	}
	c.addSentence("%s the %s forecast %s with a contribution of %s%s.", appendVerb(leading.Name, "pushes", "push"),
		s.getInlineName(), leading.Direction, emphasize(c.formatContribution(leading.Contribution)), rank)
	c.addOtherDrivers(s, leading)
	c.addAgeWarning()
	t := c.findTarget(s, s.getLongestHorizon())
	c.addOptionalSentence("On balance, the price is forecast to %s by %s.", c.describeMove(t), c.formatDate(t.Date))
	if note := s.forecast.AnalystNote; note != nil && *note != "" {
		c.addOptionalSentence("The analyst’s note: “%s”", truncateText(*note, maxQuoteLength))
	}

	c.answer.Chart = newBarChart(s.Name+" drivers", contributionDecimals, mapSlice(drivers, func(driver oapi.Driver) oapi.ChartPoint {
		return oapi.ChartPoint{X: driver.Name, Y: driver.Contribution}
	}))
	c.suggestShock(leading)
	return nil
}

// addUnmatchedDriver says so if the question mentions a driver that no driver's name contains.
func (c *composer) addUnmatchedDriver(s subject) {
	names := strings.ToLower(joinList(mapSlice(s.forecast.Drivers, getDriverName)))
	if !strings.Contains(names, c.result.UnmatchedDriver) {
		c.addSentence("The %s forecast has no driver called “%s”.", s.getInlineName(), c.result.UnmatchedDriver)
	}
}

// addOtherDrivers names the drivers that support leading, then those that oppose it.
func (c *composer) addOtherDrivers(s subject, leading oapi.Driver) {
	describeDrivers := func(isSameDirection bool, singularVerb, pluralVerb string) []string {
		drivers := takeFirst(filterSlice(sortDrivers(s), func(driver oapi.Driver) bool {
			return driver.Name != leading.Name && (driver.Direction == leading.Direction) == isSameDirection
		}), maxNamedDriverCount)
		switch len(drivers) {
		case 0:
			return nil
		case 1:
			return []string{appendVerb(formatInlineDriver(drivers[0].Name), singularVerb, pluralVerb) + " (" + c.formatContribution(drivers[0].Contribution) + ")"}
		default:
			return []string{joinList(mapSlice(drivers, c.formatDriver)) + " " + pluralVerb}
		}
	}
	clauses := append(describeDrivers(true, "adds to that", "add to that"), describeDrivers(false, "pulls the other way", "pull the other way")...)
	if len(clauses) > 0 {
		c.addSentence("%s.", capitalize(strings.Join(clauses, ", while ")))
	}
}

func (c *composer) listStrongestDrivers() {
	c.addSentence("The strongest driver of each forecast, with its contribution:")
	for _, s := range c.subjects {
		if drivers := sortDrivers(s); len(drivers) > 0 {
			c.addListItem("%s: %s", emphasize(s.Name), c.formatDriver(drivers[0]))
		} else {
			c.addListItem("%s: none named", emphasize(s.Name))
		}
	}
}

func (c *composer) formatContribution(contribution float64) string {
	return c.FormatSignedNumber(contribution, contributionDecimals)
}

func (c *composer) formatDriver(driver oapi.Driver) string {
	return formatInlineDriver(driver.Name) + " (" + c.formatContribution(driver.Contribution) + ")"
}

func getDriverName(driver oapi.Driver) string { return driver.Name }

// sortDrivers returns the drivers of the forecast, strongest first.
func sortDrivers(s subject) []oapi.Driver {
	return sortDescending(s.forecast.Drivers, func(driver oapi.Driver) float64 { return math.Abs(driver.Contribution) })
}

// listDrivers returns the drivers whose contribution has the sign of sign, strongest first.
func listDrivers(s subject, sign float64) []oapi.Driver {
	return filterSlice(sortDrivers(s), func(driver oapi.Driver) bool { return driver.Contribution*sign > 0 })
}
