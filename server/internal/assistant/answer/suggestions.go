package answer

import (
	"slices"

	"sheaf/server/internal/oapi"
)

// Follow-up questions. The app sends a tapped one back verbatim.
const (
	questionForecast  = "Show the forecast"
	questionDrivers   = "Why?"
	questionHistory   = "Show the price history"
	questionRevision  = "What changed?"
	questionAccuracy  = "How accurate has it been?"
	questionNews      = "Any news?"
	questionKeyDates  = "What’s coming up?"
	questionBriefing  = "Sum up the latest briefing"
	questionTopRiser  = "Which market rises most?"
	questionTopFaller = "Which market falls most?"
	questionUncertain = "Which is most uncertain?"
	questionSpread    = "Show the spread"
)

// questionsByIntent has a question for each intent that can be offered when a
// question was not understood.
var questionsByIntent = map[oapi.Intent]string{
	oapi.IntentForecast:  questionForecast,
	oapi.IntentLastPrice: "What is the last price?",
	oapi.IntentHistory:   questionHistory,
	oapi.IntentDrivers:   "What are the drivers?",
	oapi.IntentRanking:   questionTopRiser,
	oapi.IntentRevision:  questionRevision,
	oapi.IntentAccuracy:  "Show the track record",
	oapi.IntentSeasonal:  "Show the seasonal pattern",
	oapi.IntentAdvice:    "Should I buy or wait?",
	oapi.IntentNews:      questionNews,
	oapi.IntentBriefing:  questionBriefing,
	oapi.IntentKeyDates:  questionKeyDates,
}

func (c *composer) suggestStarters() {
	if len(c.entitled) == 0 {
		return
	}
	c.addSuggestions(c.entitled[0].Name + " forecast")
	if len(c.entitled) > 1 {
		c.addSuggestions(questionTopRiser)
	}
	c.addSuggestions(questionBriefing)
}

// suggestComparison offers another entitled market, of the same category if possible.
func (c *composer) suggestComparison(s subject) {
	others := filterSlice(c.entitled, func(other subject) bool { return other.Code != s.Code && other.hasForecast() })
	related := filterSlice(others, func(other subject) bool { return other.Category == s.Category })
	if candidates := slices.Concat(related, others); len(candidates) > 0 {
		c.addSuggestions("Compare with " + candidates[0].getInlineName())
	}
}

// suggestOtherHorizons offers the horizons of forecast, apart from the one on shownDate.
func (c *composer) suggestOtherHorizons(forecast *oapi.Forecast, shownDate oapi.Date) {
	for _, point := range forecast.HorizonPoints {
		if point.Date != shownDate {
			c.addSuggestions("And in " + formatCount(point.HorizonWeeks, "week") + "?")
		}
	}
}
