package briefing

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"sheaf/server/internal/oapi"
)

func TestSummarizeSection(t *testing.T) {
	for overview, expectedSummary := range map[string]string{
		"### Market\n\nWheat is **firm**. Stocks are ample.": "Wheat is firm.",
		"Wheat closed at 228.50 EUR/t. Stocks are ample.":    "Wheat closed at 228.50 EUR/t.",
		"U.S. No. 2 Yellow rose 1.5%. Stocks are ample.":     "U.S. No. 2 Yellow rose 1.5%.",
		"":                          "A rise is expected.",
		strings.Repeat("été ", 100): strings.Repeat("été ", 48) + "été…",
		strings.Repeat("é", 300):    strings.Repeat("é", 199) + "…",
	} {
		assert.Equal(t, expectedSummary, summarizeSection(oapi.BriefingSectionInput{Overview: overview, ForecastSummary: "A rise is expected."}))
	}
}

func TestJoinSummaries_StopsBeforeMaxJoinedSummaryLength(t *testing.T) {
	sections := []section{{Summary: "First."}, {}, {Summary: "Second."}, {Summary: strings.Repeat("x", 80)}, {Summary: "Last."}}

	assert.Equal(t, "First. Second.", joinSummaries(sections))
}

func TestJoinSummaries_KeepsLongFirstSummary(t *testing.T) {
	longSummary := strings.Repeat("x", maxSummaryLength)

	assert.Equal(t, longSummary, joinSummaries([]section{{}, {Summary: longSummary}, {Summary: "Last."}}))
}
