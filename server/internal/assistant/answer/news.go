package answer

import (
	"context"
	"fmt"

	"sheaf/server/internal/calendar"
	"sheaf/server/internal/oapi"
)

const (
	maxAssessedNewsCount = 10
	maxListedNewsCount   = 3
	maxQuoteLength       = 500
)

func (c *composer) composeNews(ctx context.Context) error {
	var params oapi.ListNewsParams
	kind := "news"
	if c.query.Assessment != "" {
		params.Assessment, kind = &c.query.Assessment, string(c.query.Assessment)+" news"
		c.addLabelDetail(capitalize(string(c.query.Assessment)))
	}
	list, err := c.News.ListNews(ctx, c.narrowPrincipal(), params)
	if err != nil {
		return err
	}
	if len(list.Items) == 0 {
		c.addSentence("There is no %s for %s.", kind, c.describeScope())
		c.addSuggestions(questionKeyDates, questionBriefing)
		return nil
	}

	items := takeFirst(c.narrowNews(list.Items, kind), maxAssessedNewsCount)
	if c.query.Assessment == "" && len(items) > 1 {
		c.addSentence("Your provider rates the latest %s on %s as %s. The newest:",
			formatCount(len(items), "item"), c.describeScope(), countAssessments(items))
		c.addSuggestions("Only the bullish ones", "Only the bearish ones")
	} else {
		c.addSentence("The latest %s on %s:", kind, c.describeScope())
	}
	for _, item := range takeFirst(items, maxListedNewsCount) {
		c.addListItem("%s (%s, %s). %s: %s", emphasize(truncateText(item.Headline, maxQuoteLength)), truncateText(item.Source, maxQuoteLength),
			c.formatDate(calendar.DateOf(item.PublishedAt)), capitalize(string(item.Assessment)), truncateText(item.Rationale, maxQuoteLength))
		c.addSource(oapi.AnswerSource{Kind: oapi.AnswerSourceKindNews, ID: &item.ID, URL: &item.URL, Label: item.Headline})
	}
	c.addSuggestions(questionKeyDates)
	return nil
}

// narrowNews applies the question's keywords and period. Where nothing matches,
// it says so and keeps the items.
func (c *composer) narrowNews(items []oapi.NewsItem, kind string) []oapi.NewsItem {
	if keywords := c.result.Keywords; len(keywords) > 0 {
		if matching := filterSlice(items, func(item oapi.NewsItem) bool { return keywords.Match(item.Headline + " " + item.Rationale) }); len(matching) > 0 {
			items = matching
			c.addSentence("I looked for that topic in the recent %s.", kind)
		} else {
			c.addSentence("I found nothing on that topic in the recent %s.", kind)
		}
	}
	if period := c.query.Period; period != nil {
		if matching := filterSlice(items, func(item oapi.NewsItem) bool { return period.Contains(calendar.DateOf(item.PublishedAt)) }); len(matching) > 0 {
			c.addLabelDetail(c.formatPeriod(*period))
			return matching
		}
		c.addSentence("None of the recent items is dated %s.", c.formatPeriod(*period))
	}
	return items
}

// countAssessments returns "**4 bullish** and **2 neutral**".
func countAssessments(items []oapi.NewsItem) string {
	var counts []string
	for _, assessment := range []oapi.Assessment{oapi.AssessmentBullish, oapi.AssessmentBearish, oapi.AssessmentNeutral} {
		if count := len(filterSlice(items, func(item oapi.NewsItem) bool { return item.Assessment == assessment })); count > 0 {
			counts = append(counts, emphasize(fmt.Sprintf("%d %s", count, assessment)))
		}
	}
	return joinList(counts)
}
