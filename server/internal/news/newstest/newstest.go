// Package newstest builds valid provider input for tests.
package newstest

import (
	"net/url"
	"time"

	"sheaf/server/internal/oapi"
)

// NewItem returns a bullish item whose URL derives from headline.
func NewItem(headline string, publishedAt time.Time, commodityCodes ...string) oapi.NewsItemInput {
	return oapi.NewsItemInput{
		Headline:       headline,
		Source:         "Test Wire",
		PublishedAt:    publishedAt,
		URL:            "https://news.example.com/" + url.PathEscape(headline),
		CommodityCodes: commodityCodes,
		Assessment:     oapi.AssessmentBullish,
		Rationale:      "Demand draws down stocks.",
	}
}

// NewBatch returns a batch of items.
func NewBatch(items ...oapi.NewsItemInput) oapi.NewsBatch {
	return oapi.NewsBatch{Items: items}
}

// GetHeadlines returns the headlines of items, in order.
func GetHeadlines(items []oapi.NewsItem) []string {
	headlines := make([]string, len(items))
	for index, item := range items {
		headlines[index] = item.Headline
	}
	return headlines
}
