package answer

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"sheaf/server/internal/markdown"
	"sheaf/server/internal/oapi"
)

const maxListedSectionCount = 5

func (c *composer) composeBriefing(ctx context.Context) error {
	briefing, isFound, err := c.findBriefing(ctx)
	if err != nil {
		return err
	}
	c.addSuggestions(questionKeyDates, questionNews)
	if !isFound {
		c.addSentence("There is no briefing on %s yet.", c.describeScope())
		return nil
	}
	c.addLabelDetail(fmt.Sprintf("Week %d", briefing.IsoWeek))
	c.addSource(oapi.AnswerSource{Kind: oapi.AnswerSourceKindBriefing, ID: &briefing.ID, Label: fmt.Sprintf("Briefing for week %d", briefing.IsoWeek)})
	heading := fmt.Sprintf("The briefing for %s (from %s)", emphasize(fmt.Sprintf("week %d", briefing.IsoWeek)), c.formatDate(briefing.WeekStart))

	sections := *briefing.Sections
	if overview := quoteMarkdown(briefing.GeneralOverview); len(c.query.CommodityCodes) == 0 && overview != "" {
		c.addSentence("%s opens: “%s”", heading, overview)
	} else {
		c.addSentence("%s says:", heading)
	}
	for _, section := range takeFirst(sections, maxListedSectionCount) {
		text := truncateText(section.ForecastSummary, maxQuoteLength)
		if len(sections) <= 2 || text == "" {
			text = strings.TrimSpace(quoteMarkdown(section.Overview) + " " + text)
		}
		name := c.findSubjects([]string{section.CommodityCode})[0].Name
		if remainder, startsWithName := strings.CutPrefix(text, name+" "); startsWithName {
			c.addListItem("%s %s", emphasize(name), remainder)
		} else {
			c.addListItem("%s: %s", emphasize(name), text)
		}
	}
	if omittedCount := len(sections) - maxListedSectionCount; omittedCount > 0 {
		c.addSentence("The full briefing covers %s.", formatCount(omittedCount, "more market"))
	}
	missing := filterSlice(c.subjects, func(s subject) bool { return !slices.Contains(briefing.CommodityCodes, s.Code) })
	if len(missing) > 0 && len(c.query.CommodityCodes) > 0 {
		c.addSentence("It has no section on %s.", joinNames(missing))
	}
	return nil
}

// findBriefing returns the recent briefing of the week that the question names,
// or else the latest one with a section on a subject.
func (c *composer) findBriefing(ctx context.Context) (oapi.Briefing, bool, error) {
	principal := c.narrowPrincipal()
	if c.query.Period != nil {
		list, err := c.Briefings.ListBriefings(ctx, principal, nil)
		if err != nil {
			return oapi.Briefing{}, false, err
		}
		weekStart := c.query.Period.Start.WeekStart()
		if listed := findInSlice(list.Items, func(briefing oapi.Briefing) bool { return briefing.WeekStart == weekStart }); listed != nil {
			briefing, err := c.Briefings.GetBriefing(ctx, principal, listed.ID)
			return briefing, true, err
		}
		if len(list.Items) > 0 {
			c.addSentence("None of the recent briefings is for the week of %s, so this is the latest one.", c.formatDate(weekStart))
		}
	}
	return c.Briefings.FindLatestBriefing(ctx, principal)
}

func quoteMarkdown(source string) string {
	return truncateText(markdown.ExtractFirstParagraph([]byte(source)), maxQuoteLength)
}
