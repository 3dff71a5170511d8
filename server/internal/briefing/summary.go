package briefing

import (
	"cmp"
	"regexp"
	"strings"
	"unicode/utf8"

	"sheaf/server/internal/markdown"
	"sheaf/server/internal/oapi"
)

const (
	maxSummaryLength = 200
	// maxJoinedSummaryLength is about two lines of the app's briefing list.
	maxJoinedSummaryLength = 90
)

// firstSentencePattern needs three characters that are not capitals before the
// terminator, so that "U.S. Gulf" and "No. 2 Yellow" do not end a sentence.
var firstSentencePattern = regexp.MustCompile(`^(.*?(?:[^\p{Lu}\s]{3}|/t|%|\d)[.!?]) \p{Lu}`)

// summarizeSection returns the first sentence of the overview or, without one,
// of the forecast summary.
func summarizeSection(input oapi.BriefingSectionInput) string {
	text := cmp.Or(markdown.ExtractFirstParagraph([]byte(input.Overview)), input.ForecastSummary)
	text = strings.Join(strings.Fields(text), " ")
	if match := firstSentencePattern.FindStringSubmatch(text); match != nil {
		text = match[1]
	}
	if runes := []rune(text); len(runes) > maxSummaryLength {
		text = string(runes[:maxSummaryLength-1])
		if spaceIndex := strings.LastIndex(text, " "); spaceIndex > 0 {
			text = text[:spaceIndex]
		}
		return text + "…"
	}
	return text
}

// joinSummaries returns the first section summary, followed by as many more as
// fit maxJoinedSummaryLength.
func joinSummaries(sections []section) string {
	var summary string
	for _, section := range sections {
		extended := strings.TrimSpace(summary + " " + section.Summary)
		if summary != "" && utf8.RuneCountInString(extended) > maxJoinedSummaryLength {
			break
		}
		summary = extended
	}
	return summary
}
