package answer

import (
	"context"
	"slices"

	"sheaf/server/internal/assistant/interpret"
	"sheaf/server/internal/oapi"
)

const maxListedDateCount = 6

func (c *composer) composeKeyDates(ctx context.Context) error {
	dates, err := c.Briefings.ListKeyDates(ctx, c.principal)
	if err != nil {
		return err
	}
	isSubject := c.narrowPrincipal().HasEntitlement
	dates = filterSlice(dates, func(date oapi.KeyDate) bool {
		return len(date.CommodityCodes) == 0 || slices.ContainsFunc(date.CommodityCodes, isSubject)
	})
	c.addSuggestions(questionBriefing, questionNews)
	if len(dates) == 0 {
		c.addSentence("The briefings list no upcoming dates for %s.", c.describeScope())
		return nil
	}
	dates = c.narrowKeyDates(dates)
	for _, date := range takeFirst(dates, maxListedDateCount) {
		tags := ""
		if codes := filterSlice(date.CommodityCodes, isSubject); len(codes) > 0 && len(codes) < len(c.subjects) {
			tags = " (" + summarizeNames(c.findSubjects(codes)) + ")"
		}
		c.addListItem("%s: %s%s", emphasize(date.Date.Time().Format("Mon ")+c.formatDate(date.Date)), truncateText(date.Label, maxQuoteLength), tags)
	}
	if omittedCount := len(dates) - maxListedDateCount; omittedCount > 0 {
		c.addSentence("The briefings list %s, up to %s.", formatCount(omittedCount, "more date"), c.formatDate(getLast(dates).Date))
	}
	c.addSource(oapi.AnswerSource{Kind: oapi.AnswerSourceKindKeyDates, ID: &dates[0].BriefingID, Label: "Dates in the briefing"})
	return nil
}

// narrowKeyDates applies the question's keywords, or else its period, and
// introduces the list. If nothing matches, it says so and keeps all dates.
func (c *composer) narrowKeyDates(dates []oapi.KeyDate) []oapi.KeyDate {
	period := c.query.Period
	if c.query.HorizonWeeks > 0 {
		// "Next week" lasts until that week's Sunday.
		period = &interpret.Period{Start: c.today, End: c.today.WeekStart().AddWeeks(c.query.HorizonWeeks).AddDays(6)}
	}
	switch {
	case len(c.result.Keywords) > 0:
		if matching := filterSlice(dates, func(date oapi.KeyDate) bool { return c.result.Keywords.Match(date.Label) }); len(matching) > 0 {
			c.addSentence("I found %s in the briefings:", formatCount(len(matching), "matching date"))
			return matching
		}
		c.addSentence("The briefings list no date under that name. These are coming up for %s:", c.describeScope())
	case period != nil:
		c.addLabelDetail(c.formatPeriod(*period))
		if matching := filterSlice(dates, func(date oapi.KeyDate) bool { return period.Contains(date.Date) }); len(matching) > 0 {
			c.addSentence("Coming up for %s, %s:", c.describeScope(), c.formatPeriod(*period))
			return matching
		}
		c.addSentence("Nothing is listed for %s. These are coming up for %s:", c.formatPeriod(*period), c.describeScope())
	default:
		c.addSentence("Coming up for %s:", c.describeScope())
	}
	return dates
}
